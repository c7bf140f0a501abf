import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getDisplayHost } from '../../network/displayUrl';
import { selectPendingUrl } from '../tabs/tabLoadsSlice';

/** Tells screen readers when the tab starts to load and when it shows a page. */
export function useLoadAnnouncements({ id: tabId, entry }) {
  const { t } = useTranslation();
  const pendingUrl = useSelector((state) => selectPendingUrl(state, tabId));
  const isPageShown = pendingUrl === null && entry.pageViewId !== null;
  useAnnouncement(pendingUrl && t('browser.loading', { host: getDisplayHost(pendingUrl) }));
  useAnnouncement(isPageShown && t('browser.loaded', { title: entry.title || getDisplayHost(entry.url) }));
}
