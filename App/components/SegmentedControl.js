import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among a few `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.fill },
  target: { flexGrow: 1, minWidth: '28%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 11,
  },
  selected: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { fontSize: 14, fontWeight: '500' },
}));
