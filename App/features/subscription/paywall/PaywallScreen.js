import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

// Window sizes at a text scale of 1. The compact layout keeps the plans and Subscribe in view in a shorter window.
const MIN_FULL_LAYOUT_HEIGHT = 700;
const MIN_TWO_COLUMN_WIDTH = 560;

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useSelector(selectEntitlement);
  const quota = useSelector(selectQuota);
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const hasTwoColumns = isCompact && width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  function getTagline() {
    if (entitlement?.plusActive) return t('subscription.activeTagline');
    if (quota?.remaining === 0) return t('subscription.quotaTagline', { date: formatDate(quota.resetsAt) });
    return t('subscription.tagline');
  }

  return (
    <ScrollScreen isModal>
      <View style={[styles.layout, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.column}>
          {!isCompact && <PilcrowMark size={44} />}
          <ScreenTitle>{t('subscription.name')}</ScreenTitle>
          <ScreenSubtitle>{getTagline()}</ScreenSubtitle>
          <BenefitList hasDetails={!isCompact} />
        </View>
        <View style={hasTwoColumns ? styles.column : styles.layout}>
          {entitlement?.plusActive ? (
            <ActivePlan entitlement={entitlement} onDone={navigation.goBack} />
          ) : (
            <PlanCheckout />
          )}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: 24 },
  column: { flex: 1 },
});
