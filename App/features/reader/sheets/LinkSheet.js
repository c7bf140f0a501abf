import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Sheet } from '../../../components/Sheet';
import { resolveLink } from '../../../network/webUrl';
import { useServices } from '../../../services/ServicesContext';
import { useTabActions } from '../../tabs/useTabActions';
import { useReader } from '../ReaderContext';
import { useCopyText } from '../useCopyText';

/** Shows where a link leads, and the ways to open, copy and share it. */
export function LinkSheet({ href, text, isIncognito, onClose }) {
  const { t } = useTranslation();
  const { shareLink } = useServices();
  const { page, openLink } = useReader();
  const { openNewTab } = useTabActions();
  const copyLink = useCopyText('link');
  const title = text.trim() || t('reader.link.open');
  const link = resolveLink(href, page.baseUrl);
  if (link === null) return <Sheet title={title} subtitle={t('reader.link.blocked')} onClose={onClose} />;

  const { kind, url } = link;
  const tabActions = [
    {
      label: t('reader.link.openInNewTab'),
      icon: Plus,
      onPress: () => openNewTab({ url, isIncognito, isInBackground: true }),
    },
    {
      label: t('reader.link.openInIncognito'),
      icon: HatGlasses,
      onPress: () => openNewTab({ url, isIncognito: true }),
    },
  ];
  const appActions = [
    { label: t('reader.link.openInApp'), icon: ExternalLink, onPress: () => openLink(url) },
  ];
  const actions = [
    ...(kind === 'web' ? tabActions : appActions),
    { label: t('reader.link.copy'), icon: Copy, onPress: () => copyLink(url) },
    { label: t('common.share'), icon: Share, onPress: () => shareLink({ title: text, url }) },
  ];
  return <ActionSheet title={title} subtitle={url} actions={actions} onClose={onClose} />;
}
