import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SampleTile } from '../../components/SampleTile';
import { SectionLabel } from '../../components/SectionLabel';
import { getFontStyle } from '../../theme/fonts';
import { PALETTES } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { useLoadedFamily } from '../../theme/useLoadedFamily';
import { FREE_FAMILY_IDS, selectSettings, updateSettings } from '../settings/settingsSlice';
import { TextSample } from '../settings/TextSample';
import { getVibeChanges, PREMIUM_FAMILY_IDS, VIBE_FAMILY_IDS } from './premiumOptions';
import { PremiumScreen } from './PremiumScreen';
import { SpaceThemeRow } from './SpaceThemeRow';

const VIBE_CHOICES = [null, ...Object.keys(VIBE_FAMILY_IDS)];
const VIBE_ROWS = [VIBE_CHOICES.slice(0, 3), VIBE_CHOICES.slice(3)];

export function FontsAndVibesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  return (
    <PremiumScreen isModal title={t('premium.fontsAndVibes')}>
      <TextSample />
      <SectionLabel>{t('premium.vibe')}</SectionLabel>
      <View role="radiogroup" aria-label={t('premium.vibe')} style={styles.grid}>
        {VIBE_ROWS.map((vibes, rowIndex) => (
          <View key={rowIndex} style={styles.gridRow}>
            {vibes.map((vibe) => (
              <VibeTile
                key={vibe ?? 'none'}
                vibe={vibe}
                isSelected={vibe === settings.vibe}
                onPress={() => dispatch(updateSettings(getVibeChanges(settings, vibe)))}
              />
            ))}
          </View>
        ))}
      </View>
      <Card>
        <SpaceThemeRow />
      </Card>
      <SectionLabel>{t('settings.font')}</SectionLabel>
      <Card role="radiogroup" aria-label={t('settings.font')}>
        {[...PREMIUM_FAMILY_IDS, ...FREE_FAMILY_IDS].map((family) => (
          <FontRow
            key={family}
            family={family}
            isSelected={family === settings.family}
            onPress={() => dispatch(updateSettings({ family }))}
          />
        ))}
      </Card>
    </PremiumScreen>
  );
}

function VibeTile({ vibe, ...tileProps }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { appearance } = useSelector(selectSettings);
  // A vibe overrides the system's color scheme, so the automatic appearance is estimated from the current palette.
  const isDefaultDark = appearance === 'auto' ? isDark : appearance === 'dark';
  const { colors } = PALETTES[vibe ?? (isDefaultDark ? 'dark' : 'light')];
  return (
    <SampleTile
      label={t(`premium.vibes.${vibe ?? 'none'}`)}
      familyId={VIBE_FAMILY_IDS[vibe] ?? 'system'}
      backgroundColor={vibe === null ? colors.surface : colors.background}
      textColor={colors.text}
      {...tileProps}
    />
  );
}

function FontRow({ family, ...rowProps }) {
  const { t } = useTranslation();
  const fontStyle = getFontStyle(useLoadedFamily(family));
  const title = <AppText style={[styles.fontName, fontStyle]}>{t(`settings.families.${family}`)}</AppText>;
  return <ChoiceRow title={title} {...rowProps} />;
}

const styles = StyleSheet.create({
  grid: { gap: 8, paddingBottom: 12 },
  gridRow: { flexDirection: 'row', gap: 8 },
  fontName: { fontSize: 17 },
});
