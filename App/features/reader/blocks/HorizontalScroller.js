import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

/**
 * One row of a wide table or listing. The list virtualizes rows, so each has its own scroll view, and they follow
 * `sharedOffset` on the UI thread to move in the same frame. Give it the id of its table or listing as `key`.
 */
export function HorizontalScroller({ sharedOffset, ...scrollViewProps }) {
  const scrollRef = useAnimatedRef();
  const ownOffset = useSharedValue(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    // A row that follows reports the offset that it was given, which must not pull the dragged row back.
    if (Math.abs(x - ownOffset.get()) < 1) return;
    ownOffset.set(x);
    sharedOffset.set(x);
  });

  useAnimatedReaction(
    () => sharedOffset.get(),
    (x) => {
      if (x === ownOffset.get()) return;
      ownOffset.set(x);
      scrollTo(scrollRef, x, 0, false);
    },
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: sharedOffset.get(), animated: false })}
      {...scrollViewProps}
    />
  );
}
