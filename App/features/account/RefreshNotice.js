import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { PendingPurchaseNotice } from '../subscription/PendingPurchaseNotice';
import { selectHasPendingPurchase } from '../subscription/subscriptionSlice';
import { useAccountRefresh } from './useAccountRefresh';

/** Refreshes the account, and explains why the figures on screen may be out of date. */
export function RefreshNotice({ isPurchasing = false }) {
  const hasPendingPurchase = useSelector(selectHasPendingPurchase);
  return hasPendingPurchase && !isPurchasing ? <PendingPurchaseNotice /> : <StaleAccountNotice />;
}

function StaleAccountNotice() {
  const { t } = useTranslation();
  const { error, reloadValue } = useAccountRefresh();
  if (!error?.isTransient) return null;
  return (
    <Notice
      icon={CloudOff}
      message={t(error.code === 'offline' ? 'account.staleOffline' : 'account.staleUnreachable')}
      action={{ label: t('common.retry'), onPress: reloadValue }}
    />
  );
}
