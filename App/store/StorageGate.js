import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { MessageView } from '../components/MessageView';
import { ScreenFrame } from '../components/ScreenFrame';
import { showToast } from '../components/showToast';
import { selectIsForeground } from '../features/device/deviceSlice';
import { selectCorruptKeys, selectHasWriteFailed, selectLaunchStatus } from './storageSlice';
import { closeStorage, flushStorage, loadHistory, openStorage } from './storageThunks';

/** Renders `children` once the stored state has been read, and keeps storage open while it is mounted. */
export function StorageGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector(selectLaunchStatus);

  useEffect(() => {
    dispatch(openStorage());
    return () => dispatch(closeStorage());
  }, [dispatch]);

  if (status === 'loading') return null;
  if (status === 'failed') return <ReadFailureView />;
  return (
    <>
      {children}
      <StorageMonitor />
    </>
  );
}

function ReadFailureView() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [retryStatus, setRetryStatus] = useState('idle');

  async function retryRead() {
    setRetryStatus('running');
    await dispatch(openStorage());
    // After a success, this view is no longer mounted.
    setRetryStatus('failed');
  }

  return (
    <ScreenFrame>
      <MessageView
        icon={HardDrive}
        title={t('storage.readFailedTitle')}
        message={t('storage.readFailedMessage')}
      >
        <Button label={t('common.retry')} isBusy={retryStatus === 'running'} onPress={retryRead} />
        <ErrorText
          message={retryStatus === 'failed' ? t('storage.retryFailed') : null}
          style={styles.error}
        />
      </MessageView>
    </ScreenFrame>
  );
}

/** Loads history after the first screen, flushes when the app leaves the foreground, and reports storage problems. */
function StorageMonitor() {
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

const styles = StyleSheet.create({ error: { textAlign: 'center' } });
