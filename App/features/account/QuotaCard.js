import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../i18n/useFormatters';
import { selectEntitlement } from '../subscription/subscriptionSlice';
import { selectQuota } from './accountSlice';
import { FigureCard } from './FigureCard';

/** The media views that are left, and when that changes. */
export function QuotaCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const quota = useSelector(selectQuota);
  const entitlement = useSelector(selectEntitlement);
  const label = t('account.quota.label');

  if (entitlement?.plusActive) {
    const note = t('subscription.paidUntil', { date: formatDate(entitlement.expiresAt) });
    return <FigureCard label={label} figureKey="account.quota.unlimited" note={note} />;
  }
  if (quota === null) {
    return <FigureCard label={label} figureKey="account.unknownFigure" note={t('account.quota.unknown')} />;
  }
  return (
    <FigureCard
      label={label}
      figureKey="account.quota.remaining"
      figureValues={{ count: quota.remaining, limit: quota.limit }}
      note={t('account.quota.resetsOn', { date: formatDate(quota.resetsAt) })}
    >
      <ProgressBar fraction={quota.remaining / quota.limit} style={styles.bar} />
    </FigureCard>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: 4, marginBottom: 8 } });
