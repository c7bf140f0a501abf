import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormatters } from '../../../i18n/useFormatters';
import { LegalLinks } from '../../account/LegalLinks';
import { PaywallActions } from './PaywallActions';
import { StatusCard } from './StatusCard';

/** What a subscriber sees in place of the plans, which also confirms a purchase. */
export function ActivePlan({ entitlement, onDone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <StatusCard
        icon={Check}
        iconColor="accent"
        title={t(`subscription.plans.${entitlement.plan}`)}
        text={t('subscription.paidUntil', { date: formatDate(entitlement.expiresAt) })}
      />
      <PaywallActions note={t('subscription.manageNote')}>
        <Button label={t('common.done')} onPress={onDone} />
      </PaywallActions>
      <LegalLinks />
    </>
  );
}
