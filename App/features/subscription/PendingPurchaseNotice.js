import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAsyncAction } from '../../components/useAsyncAction';
import { sendPendingReceipts } from './entitlementThunks';

/** Says that a paid purchase is stored and waiting for the server. */
export function PendingPurchaseNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isBusy, runAction } = useAsyncAction(() => dispatch(sendPendingReceipts()));
  const message = t('subscription.pending');
  useAnnouncement(message);
  return (
    <Notice
      icon={Clock}
      message={message}
      action={{ label: t('common.retry'), disabled: isBusy, onPress: runAction }}
    />
  );
}
