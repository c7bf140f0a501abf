import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Initial';
import { Row } from '../../../components/Row';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormatters } from '../../../i18n/useFormatters';
import { LegalLinks } from '../../account/LegalLinks';
import { PaywallActions } from './PaywallActions';

/** What a subscriber sees in place of the plans, which also confirms a purchase. */
export function ActivePlan({ entitlement, onDone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  useAnnouncement(t('subscription.activeTagline'));
  return (
    <>
      <Card>
        <Row
          leading={<IconTile icon={Check} color="accent" />}
          title={t(`subscription.plans.${entitlement.plan}`)}
          subtitle={t('subscription.paidUntil', { date: formatDate(entitlement.expiresAt) })}
          style={styles.plan}
        />
      </Card>
      <PaywallActions note={t('subscription.manageNote')}>
        <Button label={t('common.done')} onPress={onDone} />
      </PaywallActions>
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({ plan: { paddingVertical: 14 } });
