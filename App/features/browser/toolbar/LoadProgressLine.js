import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../../../theme/tokens';
import { selectLoadProgress } from '../../tabs/tabLoadsSlice';

// The share of the line that stands for connecting, before any byte of the document arrives.
const CONNECTING_PERCENT = 15;

export function LoadProgressLine({ tabId, label }) {
  const styles = useStyles();
  const progress = useSelector((state) => selectLoadProgress(state, tabId));
  const percent = Math.round(CONNECTING_PERCENT + progress * (100 - CONNECTING_PERCENT));
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.line, widthStyle]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { position: 'absolute', left: 0, bottom: 0, height: 2.5, backgroundColor: colors.accent },
}));
