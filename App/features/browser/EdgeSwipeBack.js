import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../../theme/tokens';

const EDGE_WIDTH = 24;
const COMMIT_DISTANCE = 80;
const INDICATOR_SIZE = 48;

/** Calls `onBack` after a swipe from the left edge on iOS. Android reports its own edge gesture as the back button. */
export function EdgeSwipeBack(props) {
  return Platform.OS === 'ios' ? <EdgeSwipeDetector {...props} /> : props.children;
}

function EdgeSwipeDetector({ isEnabled, onBack, children }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: progress.get() * (INDICATOR_SIZE + 12) }],
  }));

  const swipe = Gesture.Pan()
    .withTestId('edgeSwipeBack')
    .enabled(isEnabled)
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(12)
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => progress.set(Math.max(0, Math.min(1, translationX / COMMIT_DISTANCE))))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && translationX >= COMMIT_DISTANCE) onBack();
    })
    .onFinalize(() => progress.set(withTiming(0, { duration: MOTION_DURATION_MS })));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.area}>
        {children}
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <Icon icon={ChevronLeft} size={26} color="background" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  area: { flex: 1 },
  indicator: {
    position: 'absolute',
    top: '45%',
    left: -INDICATOR_SIZE,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: INDICATOR_SIZE / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
