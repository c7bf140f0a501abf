import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/showToast';
import { resolveLink } from '../../network/webUrl';
import { useServices } from '../../services/ServicesContext';
import { openUrl } from '../tabs/navigationThunks';

/** Returns a function that follows an `href` of the page: in this tab, in another app, or nowhere. */
export function useOpenLink(baseUrl) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = useServices();
  return useCallback(
    (href) => {
      const link = resolveLink(href, baseUrl);
      if (link === null) showToast(t('reader.link.blocked'));
      else if (link.kind === 'web') dispatch(openUrl(link.url));
      else linking.openURL(link.url).catch(() => showToast(t('reader.link.noApp')));
    },
    [baseUrl, dispatch, linking, t],
  );
}
