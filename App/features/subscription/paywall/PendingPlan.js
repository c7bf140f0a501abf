import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { sendPendingReceipts } from '../entitlementThunks';
import { PaywallActions } from './PaywallActions';
import { StatusCard } from './StatusCard';

/** A plan that is paid for, and whose receipt has not reached the server. */
export function PendingPlan() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isBusy, error, runAction } = useAsyncAction(() => dispatch(sendPendingReceipts()));
  return (
    <>
      <StatusCard
        icon={Clock}
        iconColor="accent"
        title={t('subscription.pendingTitle')}
        text={t('subscription.pending')}
      />
      <PaywallActions error={error}>
        <Button label={t('common.retry')} isBusy={isBusy} onPress={runAction} />
      </PaywallActions>
    </>
  );
}
