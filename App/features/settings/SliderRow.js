import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/tokens';

/** A row that picks an integer in `range`, `{ min, max }`. */
export function SliderRow({ label, range, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText aria-hidden maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      <Slider
        aria-label={label}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <AppText color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  label: { minWidth: '23%' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
