import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/showToast';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getDisplayHost, getPageName } from '../../network/displayUrl';
import { reloadPage } from '../tabs/navigationThunks';
import { clearLoad, selectLoadError, selectPendingUrl } from '../tabs/tabLoadsSlice';
import { getErrorTitle } from './errorLabels';

/** Tells screen readers when the tab starts to load and when it shows a page, and reports a failed reload. */
export function useLoadFeedback({ id: tabId, entry }, hasPage) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pendingUrl = useSelector((state) => selectPendingUrl(state, tabId));
  const reloadError = useSelector((state) => (hasPage ? selectLoadError(state, tabId) : null));

  useAnnouncement(pendingUrl && t('browser.loading', { host: getDisplayHost(pendingUrl) }));
  useAnnouncement(hasPage && pendingUrl === null && t('browser.loaded', { title: getPageName(entry) }));

  useEffect(() => {
    if (reloadError === null) return;
    showToast(getErrorTitle(reloadError, t), {
      label: t('common.retry'),
      onPress: () => dispatch(reloadPage()),
    });
    dispatch(clearLoad(tabId));
  }, [dispatch, reloadError, t, tabId]);
}
