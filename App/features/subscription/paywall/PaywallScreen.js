import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PilcrowMark } from '../../../components/PilcrowMark';
import { ScreenTitle, ScrollScreen } from '../../../components/Screen';
import { ScreenSubtitle } from '../../../components/ScreenSubtitle';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectQuota } from '../../account/accountSlice';
import { selectEntitlement } from '../subscriptionSlice';
import { ActivePlan } from './ActivePlan';
import { BenefitList } from './BenefitList';
import { PlanCheckout } from './PlanCheckout';

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useSelector(selectEntitlement);
  const quota = useSelector(selectQuota);

  function getTagline() {
    if (entitlement?.plusActive) return t('subscription.activeTagline');
    if (quota?.remaining === 0) return t('subscription.quotaTagline', { date: formatDate(quota.resetsAt) });
    return t('subscription.tagline');
  }

  return (
    <ScrollScreen isModal>
      <PilcrowMark size={44} />
      <ScreenTitle>{t('subscription.name')}</ScreenTitle>
      <ScreenSubtitle>{getTagline()}</ScreenSubtitle>
      <BenefitList />
      {entitlement?.plusActive ? (
        <ActivePlan entitlement={entitlement} onDone={navigation.goBack} />
      ) : (
        <PlanCheckout />
      )}
    </ScrollScreen>
  );
}
