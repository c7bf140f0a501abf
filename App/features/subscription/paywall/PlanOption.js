import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';
import { formatPrice } from '../products';

/** One entry of `getPlanOffers`, as a radio button. */
export function PlanOption({ offer, isSelected, ...touchableProps }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { id, monthCount, monthlyPrice, savingPercent, currencyCode } = offer;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      {...touchableProps}
    >
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">{t(`subscription.periods.${id}`)}</AppText>
          {savingPercent > 0 && (
            <AppText variant="captionStrong" color="accent" style={styles.badge}>
              {t('subscription.saving', { percent: savingPercent })}
            </AppText>
          )}
        </View>
        {monthCount > 1 && (
          <AppText variant="caption" color="textSecondary">
            {t('subscription.monthlyPrice', {
              price: formatPrice({ price: monthlyPrice, currencyCode }, i18n.language),
            })}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong">{formatPrice(offer, i18n.language)}</AppText>
    </Touchable>
  );
}

/** Reserves the space of a `PlanOption` while prices load. */
export function PlanOptionSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.option}>
      <View style={[styles.skeletonText, styles.skeletonTitle]} />
      <View style={styles.skeletonText} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: { paddingHorizontal: 15, paddingVertical: 9, borderWidth: 2, borderColor: colors.text },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  skeletonText: { width: 48, height: 14, borderRadius: 7, backgroundColor: colors.fill },
  skeletonTitle: { width: 120 },
}));
