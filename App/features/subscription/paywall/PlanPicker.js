import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../device/deviceSlice';
import { PlanOption, PlanOptionSkeleton } from './PlanOption';
import { StatusCard } from './StatusCard';

/** The plans on sale, or why there are none. */
export function PlanPicker({ offers, selectedPlanId, isLoading, disabled, onChange }) {
  const { t } = useTranslation();
  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('subscription.loadingPrices')} style={styles.options}>
        <PlanOptionSkeleton />
        <PlanOptionSkeleton />
      </View>
    );
  }
  if (offers.length === 0) return <StoreUnavailableCard />;
  return (
    <View role="radiogroup" aria-label={t('account.plan')} style={styles.options}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.id}
          offer={offer}
          isSelected={offer.id === selectedPlanId}
          disabled={disabled}
          onPress={() => onChange(offer.id)}
        />
      ))}
    </View>
  );
}

function StoreUnavailableCard() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const messageKey = isOnline ? 'subscription.storeUnavailable' : 'subscription.storeOffline';
  return (
    <StatusCard
      icon={isOnline ? Store : WifiOff}
      title={t(`${messageKey}.title`)}
      text={t(`${messageKey}.text`)}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
