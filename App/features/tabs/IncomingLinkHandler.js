import { useEffect, useEffectEvent } from 'react';
import { normalizeWebUrl } from '../../network/webUrl';
import { useServices } from '../../services/ServicesContext';
import { useTabActions } from './useTabActions';

/** Opens each http or https link from another app in a new tab, including the link that launched the app. */
export function IncomingLinkHandler() {
  const { linking } = useServices();
  const { openNewTab } = useTabActions();

  const openIncomingLink = useEffectEvent((link) => {
    const url = link ? normalizeWebUrl(link) : null;
    if (url !== null) openNewTab({ url });
  });

  useEffect(() => {
    linking.getInitialURL().then((link) => openIncomingLink(link));
    const subscription = linking.addEventListener('url', ({ url }) => openIncomingLink(url));
    return () => subscription.remove();
  }, [linking]);

  return null;
}
