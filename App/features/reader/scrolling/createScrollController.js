import { findRowIndex, getRowKey } from '../rows';
import { createDirectionDetector } from './createDirectionDetector';
import { getRowFrame, getScrollOffset, getScrollPosition, TOP_POSITION } from './scrollPosition';

const SETTLE_TIMEOUT_MS = 250;
const MATCH_VIEWPORT_FRACTION = 0.3;
const MAX_VISIBLE_VIEWPORT_FRACTION = 0.7;

/**
 * Keeps a FlashList and the current tab entry's item of `scrollPositions` in step. Normally the position follows the
 * list. After a jump or a layout change the list follows the position, until its rows have been measured and stop
 * moving, or the user drags it.
 */
export function createScrollController(scrollPositions) {
  const detectDirection = createDirectionDetector();
  let list = null;
  let onJumpChange = null;
  let entryId = null;
  let settleTimer = null;
  /** Null unless the list is following the position. */
  let targetOffset = null;

  const getPosition = () => scrollPositions.get(entryId) ?? TOP_POSITION;

  function isRowVisible(rowKey) {
    const rowIndex = findRowIndex(list.props.data, rowKey);
    const { startIndex, endIndex } = list.computeVisibleIndices();
    return rowIndex >= startIndex && rowIndex <= endIndex && list.props.data[rowIndex].key >= rowKey;
  }

  function stopFollowing() {
    clearTimeout(settleTimer);
    targetOffset = null;
    onJumpChange?.(null);
  }

  function startFollowing() {
    clearTimeout(settleTimer);
    settleTimer = setTimeout(stopFollowing, SETTLE_TIMEOUT_MS);
    targetOffset = getScrollOffset(list, getPosition());
  }

  function followPosition() {
    if (getScrollOffset(list, getPosition()) !== targetOffset) startFollowing();
    list.scrollToOffset({ offset: targetOffset, animated: false });
  }

  function restorePosition() {
    if (list === null) return;
    const { rowKey } = getPosition();
    startFollowing();
    if (isRowVisible(rowKey)) followPosition();
    else onJumpChange({ rowKey });
  }

  function scrollToMatch(rowKey, rowFraction) {
    scrollPositions.set(entryId, { rowKey, rowFraction, viewportFraction: MATCH_VIEWPORT_FRACTION });
    restorePosition();
  }

  return {
    restorePosition,
    stopFollowing,

    /**
     * Takes the FlashList ref once the list has its first layout. `handleJumpChange` receives `{ rowKey }` when the
     * position is off screen, and null once the list has settled. Answer the former with `completeJump`.
     */
    attachList(loadedList, handleJumpChange) {
      list = loadedList;
      onJumpChange = handleJumpChange;
      if (getPosition() === TOP_POSITION) stopFollowing();
      else restorePosition();
    },

    detachList() {
      stopFollowing();
      list = null;
    },

    /** The offset of a distant row is an estimate. `scrollToIndex` measures the rows around it before it scrolls. */
    completeJump() {
      if (list === null) return;
      const { rowKey, viewportFraction } = getPosition();
      const viewOffset = -list.getWindowSize().height * viewportFraction;
      list.scrollToIndex({ index: findRowIndex(list.props.data, rowKey), viewOffset, animated: false });
      followPosition();
    },

    /** An entry that has no position yet takes over that of the previous entry. */
    setEntryId(nextEntryId) {
      if (!scrollPositions.has(nextEntryId)) scrollPositions.set(nextEntryId, getPosition());
      entryId = nextEntryId;
    },

    /** Mounts the block, so that it can report its line to `revealLine`. */
    revealBlock(blockIndex) {
      if (list !== null && !isRowVisible(getRowKey(blockIndex))) scrollToMatch(getRowKey(blockIndex), 0);
    },

    /** Scrolls to the line `lineTop` points down the block, unless it is in plain view. */
    revealLine(blockIndex, lineTop) {
      if (list === null) return;
      const rowKey = getRowKey(blockIndex);
      const { top, height } = getRowFrame(list, rowKey);
      const fraction = (top + lineTop - getScrollOffset(list, getPosition())) / list.getWindowSize().height;
      if (fraction < 0 || fraction > MAX_VISIBLE_VIEWPORT_FRACTION) scrollToMatch(rowKey, lineTop / height);
    },

    handleLayoutChange() {
      if (targetOffset !== null) followPosition();
    },

    /** Takes a native scroll event. Returns the direction of the user's own scrolling, or null. */
    handleScroll({ contentOffset, contentSize, layoutMeasurement }) {
      if (list === null) return null;
      // Offsets outside the content come from the bounce at either end.
      const clampOffset = (value) =>
        Math.max(0, Math.min(value, contentSize.height - layoutMeasurement.height));
      const offset = clampOffset(contentOffset.y);
      // Measured from the position, because the list shifts its own offset when rows above the viewport change size.
      const distance = offset - clampOffset(getScrollOffset(list, getPosition()));
      if (Math.abs(distance) < 1) return null;
      if (targetOffset !== null) {
        followPosition();
        return null;
      }
      scrollPositions.set(entryId, getScrollPosition(list, offset) ?? getPosition());
      return offset === 0 ? 'up' : detectDirection(distance);
    },
  };
}
