import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../components/showToast';
import { selectIsForeground } from '../features/device/deviceSlice';
import { selectCorruptKeys, selectHasWriteFailed } from './storageSlice';
import { flushStorage, loadHistory } from './storageThunks';

/** Loads history after the first screen, flushes when the app leaves the foreground, and reports storage problems. */
export function StorageMonitor() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const hasCorruptValues = useSelector(selectCorruptKeys).length > 0;

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  useEffect(() => {
    // A failure sets `hasWriteFailed`, which is reported on return to the foreground.
    if (!isForeground) dispatch(flushStorage()).catch(() => {});
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (hasWriteFailed && isForeground) showToast(t('storage.writeFailed'), createDismissAction(t));
  }, [hasWriteFailed, isForeground, t]);

  useEffect(() => {
    if (hasCorruptValues) showToast(t('storage.corruptData'), createDismissAction(t));
  }, [hasCorruptValues, t]);

  return null;
}

// A toast with an action stays long enough for these messages to be read.
function createDismissAction(t) {
  return { label: t('common.close'), onPress: () => {} };
}
