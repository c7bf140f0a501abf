import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getDisplayHost } from '../../network/displayUrl';
import { normalizeWebUrl } from '../../network/webUrl';
import { useReader } from './ReaderContext';

/** Offers the target of the page's meta refresh as a link. */
export function MetaRefreshNotice() {
  const { t } = useTranslation();
  const { page, openLink } = useReader();
  const url = normalizeWebUrl(page.refreshUrl, page.baseUrl);
  if (url === null) return null;
  return (
    <Notice
      icon={CornerUpRight}
      message={t('reader.refresh.message', { host: getDisplayHost(url) })}
      action={{ role: 'link', label: t('reader.refresh.follow'), onPress: () => openLink(url) }}
    />
  );
}
