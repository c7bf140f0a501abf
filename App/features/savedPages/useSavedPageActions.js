import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/showToast';
import { useServices } from '../../services/ServicesContext';
import { MAX_SAVED_PAGE_COUNT } from './savedPagesSlice';
import { deleteSavedPage, refreshSavedPage, savePage, writeSavedPage } from './savedPageThunks';

const SAVE_MESSAGE_KEYS = {
  saved: 'savedPages.saved',
  limitReached: 'savedPages.limitReached',
  earlierCopyKept: 'savedPages.refreshFailed',
};

/** Returns the user's actions on saved pages. Each reports its outcome in a toast. */
export function useSavedPageActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const [refreshingId, setRefreshingId] = useState(null);
  const reportWriteFailure = () => showToast(t('savedPages.saveFailed'));

  async function saveCopy(pageLoad) {
    try {
      const outcome = await dispatch(savePage(pageLoad));
      showToast(t(SAVE_MESSAGE_KEYS[outcome], { limit: MAX_SAVED_PAGE_COUNT }));
    } catch {
      reportWriteFailure();
    }
  }

  async function refreshCopy(savedPage) {
    setRefreshingId(savedPage.id);
    try {
      await dispatch(refreshSavedPage(savedPage));
      showToast(t('savedPages.refreshed'));
    } catch {
      showToast(t('savedPages.refreshFailed'));
    }
    setRefreshingId(null);
  }

  async function removeCopy(savedPage) {
    triggerHaptic();
    try {
      const removedCopy = await dispatch(deleteSavedPage(savedPage));
      const restoreCopy = () => dispatch(writeSavedPage(removedCopy)).catch(reportWriteFailure);
      showToast(t('savedPages.removed'), { label: t('common.undo'), onPress: restoreCopy });
    } catch {
      showToast(t('savedPages.removeFailed'));
    }
  }

  return { saveCopy, refreshCopy, removeCopy, refreshingId };
}
