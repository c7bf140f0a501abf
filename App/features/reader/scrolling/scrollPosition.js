import { findRowIndex, getBlockIndex } from '../rows';

/**
 * @typedef {object} ScrollPosition Independent of the layout, so it survives a change of font, size or width.
 * @property {number} rowKey
 * @property {number} rowFraction A point in the row, from 0 at its top to 1 at its bottom.
 * @property {number} viewportFraction Where that point is in the viewport.
 */

/** Above the list's header. */
export const TOP_POSITION = { rowKey: 0, rowFraction: 0, viewportFraction: 0 };

/** Returns the index of the block that a tab entry is scrolled to. */
export function getReadingBlockIndex({ scrollPositions }, entryId) {
  return getBlockIndex((scrollPositions.get(entryId) ?? TOP_POSITION).rowKey);
}

/** Returns `{ top, height }` of a row in the content of `list`, a FlashList ref. */
export function getRowFrame(list, rowKey) {
  const { y, height } = list.getLayout(findRowIndex(list.props.data, rowKey));
  return { top: list.getFirstItemOffset() + y, height };
}

/** Converts a `ScrollPosition` to the scroll offset that it has in the current layout. */
export function getScrollOffset(list, position) {
  if (position === TOP_POSITION) return 0;
  const { top, height } = getRowFrame(list, position.rowKey);
  return Math.max(
    0,
    top + height * position.rowFraction - list.getWindowSize().height * position.viewportFraction,
  );
}

/** @returns {ScrollPosition | null} Of a list that is scrolled to `offset`. Null while it shows no row. */
export function getScrollPosition(list, offset) {
  if (offset === 0) return TOP_POSITION;
  const row = list.props.data[list.getFirstVisibleIndex()];
  if (row === undefined) return null;
  const { top, height } = getRowFrame(list, row.key);
  return { rowKey: row.key, rowFraction: (offset - top) / Math.max(height, 1), viewportFraction: 0 };
}
