import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

/** A row that is a switch as a whole, so that the touch target and the screen-reader label cover the title. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} {...rowProps} />
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { width: 50, padding: 2, borderRadius: 15, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: isDark ? colors.textSecondary : colors.surface,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.25)',
  },
  thumbOn: { backgroundColor: colors.surface },
}));
