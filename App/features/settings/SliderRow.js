import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/tokens';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A row that picks an integer in `range`, `{ min, max }`. */
export function SliderRow({ label, range, value, onChange }) {
  const { colors } = useTheme();

  function adjustValue({ nativeEvent: { actionName } }) {
    const nextValue = actionName === 'increment' ? value + 1 : value - 1;
    if (nextValue >= range.min && nextValue <= range.max) onChange(nextValue);
  }

  // Screen readers adjust the row, because the native slider gets neither a label nor the adjustable trait.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={String(value)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={styles.row}
    >
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      <Slider
        importantForAccessibility="no"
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
