import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/useFormatters';
import { getHost } from '../../network/displayUrl';
import { useServices } from '../../services/ServicesContext';
import { goBack, openUrl, reloadPage } from '../tabs/navigationThunks';
import { getErrorTitle } from './errorLabels';

/** The icon and the next steps of each error kind. The first step is the primary button. */
const PRESENTATIONS = {
  offline: { icon: WifiOff, actionNames: ['retry'] },
  siteNotFound: { icon: SearchX, actionNames: ['editAddress', 'retry'] },
  connection: { icon: Unplug, actionNames: ['retry'] },
  timeout: { icon: Hourglass, actionNames: ['retry'] },
  tls: { icon: ShieldAlert, actionNames: ['leave'] },
  tooManyRedirects: { icon: Repeat, actionNames: ['retry', 'share'] },
  invalidAddress: { icon: Unlink, actionNames: ['editAddress'] },
  invalidRedirect: { icon: Unlink, actionNames: ['leave', 'share'] },
  unsupportedType: { icon: FileX, actionNames: ['share', 'leave'] },
  httpStatus: { icon: TriangleAlert, actionNames: ['retry', 'leave'] },
  emptyPage: { icon: File, actionNames: ['retry', 'share'] },
  stopped: { icon: CircleStop, actionNames: ['retry'] },
  savedCopyUnreadable: { icon: FileX, actionNames: ['openOnline'] },
  unexpected: { icon: TriangleAlert, actionNames: ['retry'] },
};

function useErrorActions(url, canGoBack) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { shareLink } = useServices();
  const editAddress = { label: t('loadError.editAddress'), onPress: () => navigation.navigate('Address') };
  return {
    editAddress,
    retry: { label: t('common.retry'), onPress: () => dispatch(reloadPage()) },
    leave: canGoBack ? { label: t('loadError.goBack'), onPress: () => dispatch(goBack()) } : editAddress,
    share: { label: t('loadError.shareLink'), onPress: () => shareLink({ url }) },
    openOnline: { label: t('loadError.openOnline'), onPress: () => dispatch(openUrl(url)) },
  };
}

export function LoadErrorView({ error, canGoBack }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const actions = useErrorActions(error.url, canGoBack);
  const { icon, actionNames } = PRESENTATIONS[error.kind];
  const title = getErrorTitle(error, t);
  const size = error.byteCount === undefined ? '' : formatByteCount(error.byteCount);
  const message = t(`loadError.${error.kind}.message`, {
    host: getHost(error.url),
    mediaType: error.mediaType,
    size: error.isByteCountPartial ? t('loadError.minimumSize', { size }) : size,
  });
  useAnnouncement(title);

  return (
    <MessageView icon={icon} title={title} message={message}>
      {actionNames.map((actionName, index) => (
        <Button key={actionName} variant={index === 0 ? 'primary' : 'secondary'} {...actions[actionName]} />
      ))}
    </MessageView>
  );
}
