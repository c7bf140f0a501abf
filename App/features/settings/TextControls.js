import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SampleTile } from '../../components/SampleTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';
import {
  FREE_FAMILY_IDS,
  READING_WIDTH_RANGE,
  selectSettings,
  TEXT_SIZE_RANGE,
  updateSettings,
} from './settingsSlice';
import { SliderRow } from './SliderRow';

const APPEARANCES = ['auto', 'light', 'dark'];

/** The controls for family, size, width and appearance. `onNavigate` runs before they open another screen. */
export function TextControls({ onNavigate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  const isPlusActive = useSelector(selectIsPlusActive);
  const hasPremiumPalette = settings.vibe !== null || settings.theme !== 'default';

  function openPremiumOptions() {
    onNavigate?.();
    navigation.navigate(isPlusActive ? 'FontsAndVibes' : 'Paywall');
  }

  function changeAppearance(appearance) {
    // A vibe or the Space theme would hide the choice, so it is turned off.
    dispatch(
      updateSettings(hasPremiumPalette ? { appearance, vibe: null, theme: 'default' } : { appearance }),
    );
  }

  return (
    <View style={styles.controls}>
      <View role="radiogroup" aria-label={t('settings.font')} style={styles.families}>
        {FREE_FAMILY_IDS.map((family) => (
          <SampleTile
            key={family}
            label={t(`settings.families.${family}`)}
            familyId={family}
            isSelected={family === settings.family}
            onPress={() => dispatch(updateSettings({ family }))}
          />
        ))}
      </View>
      <Card>
        <SliderRow
          label={t('settings.size')}
          range={TEXT_SIZE_RANGE}
          value={settings.textSize}
          onChange={(textSize) => dispatch(updateSettings({ textSize }))}
        />
        <SliderRow
          label={t('settings.width')}
          range={READING_WIDTH_RANGE}
          value={settings.readingWidth}
          onChange={(readingWidth) => dispatch(updateSettings({ readingWidth }))}
        />
        <Row
          title={t('settings.moreFonts')}
          trailingIcon={isPlusActive ? ChevronRight : Lock}
          onPress={openPremiumOptions}
        />
      </Card>
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={hasPremiumPalette ? null : settings.appearance}
        onChange={changeAppearance}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12 },
  families: { flexDirection: 'row', gap: 8 },
});
