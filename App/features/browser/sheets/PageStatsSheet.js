import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { getDisplayPath, getHost } from '../../../network/displayUrl';
import { createStylesHook } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';
import { getSkippedTotal } from '../../tabs/pageSummary';

const SKIPPED_KINDS = ['images', 'scripts', 'stylesheets', 'fonts', 'media', 'other'];
const KIND_LABEL_WIDTH = 116;

export function PageStatsSheet({ pageLoad, onClose }) {
  const { t } = useTranslation();
  const { formatByteCount, formatDuration, formatNumber } = useFormatters();
  const styles = useStyles();
  const { finalUrl, byteCount, loadMs, requestCount, page } = pageLoad;
  const largestCount = Math.max(1, ...Object.values(page.skippedCounts));

  return (
    <Sheet
      title={t('pageStats.title')}
      subtitle={getHost(finalUrl) + getDisplayPath(finalUrl)}
      onClose={onClose}
    >
      <View style={styles.figures}>
        <Figure label={t('pageStats.size')} value={formatByteCount(byteCount)} />
        <Figure label={t('pageStats.loadTime')} value={formatDuration(loadMs)} />
        <Figure label={t('pageStats.requests', { count: requestCount })} value={formatNumber(requestCount)} />
      </View>
      <View>
        <SectionLabel style={styles.sectionLabel}>
          {t('pageStats.requestsSkipped', { count: getSkippedTotal(page) })}
        </SectionLabel>
        <Card>
          {SKIPPED_KINDS.map((kind) => (
            <SkippedRow
              key={kind}
              label={t(`pageStats.kinds.${kind}`)}
              count={page.skippedCounts[kind]}
              largestCount={largestCount}
            />
          ))}
        </Card>
      </View>
    </Sheet>
  );
}

function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="sheetTitle" style={styles.figureValue}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function SkippedRow({ label, count, largestCount }) {
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${formatNumber(count)}`} style={styles.row}>
      <AppText style={[styles.kindLabel, { width: KIND_LABEL_WIDTH * fontScale }]}>{label}</AppText>
      <View style={styles.barTrack}>
        {count > 0 && <View style={[styles.bar, { width: `${(100 * count) / largestCount}%` }]} />}
      </View>
      <AppText color={count > 0 ? 'text' : 'textSecondary'} style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: {
    flexGrow: 1,
    minWidth: '29%',
    alignItems: 'center',
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  figureValue: { fontSize: 24, lineHeight: 32 },
  sectionLabel: { paddingTop: 8 },
  row: {
    minHeight: 41,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  kindLabel: { flexShrink: 1 },
  barTrack: { flex: 1 },
  bar: { minWidth: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  count: { minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
