import Ban from 'lucide-react-native/icons/ban';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

const BENEFIT_ICONS = { media: InfinityIcon, sync: RefreshCw, appearance: Palette, banner: Ban };

export function BenefitList({ hasDetails }) {
  const { t } = useTranslation();
  return (
    <View style={hasDetails ? styles.list : styles.compactList}>
      {Object.entries(BENEFIT_ICONS).map(([benefitId, icon]) => (
        <View key={benefitId} accessible style={styles.benefit}>
          <Icon icon={icon} color="accent" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`subscription.benefits.${benefitId}.title`)}</AppText>
            {hasDetails && (
              <AppText variant="caption" color="textSecondary">
                {t(`subscription.benefits.${benefitId}.text`)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingBottom: 20 },
  compactList: { gap: 8, paddingBottom: 16 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
