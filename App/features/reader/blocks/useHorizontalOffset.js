import { makeMutable } from 'react-native-reanimated';
import { useReader } from '../ReaderContext';

const MAX_VISIBLE_VIEWPORT_FRACTION = 0.7;

function ensureOffset(offsets, groupId, initialOffset) {
  if (!offsets.has(groupId)) offsets.set(groupId, makeMutable(initialOffset));
  return offsets.get(groupId);
}

/**
 * Returns the scroll offset that all rows of one table or listing share, as a Reanimated shared value that outlives
 * the rows, and `revealX`, which scrolls them to an x coordinate of their content.
 */
export function useHorizontalOffset({ groupId, viewportWidth, contentWidth, direction }) {
  const maxOffset = Math.max(0, contentWidth - viewportWidth);
  const sharedOffset = ensureOffset(
    useReader().horizontalOffsets,
    groupId,
    direction === 'rtl' ? maxOffset : 0,
  );

  function revealX(x) {
    const fraction = (x - sharedOffset.get()) / viewportWidth;
    if (fraction >= 0 && fraction <= MAX_VISIBLE_VIEWPORT_FRACTION) return;
    sharedOffset.set(Math.max(0, Math.min(x - viewportWidth / 3, maxOffset)));
  }

  return { sharedOffset, revealX };
}
