import { createSelector } from '@reduxjs/toolkit';
import { filterRows } from '../../store/tables/partitions';
import { BOOKMARKS } from '../../store/tables/tableSchemas';
import { selectPartitions, selectRow } from '../../store/tables/tablesSlice';
import { selectHiddenIds } from '../../store/undoableDeletionsSlice';
import { buildBookmarkTree } from './bookmarkTree';
import { findTopItems } from './findTopItems';

const RECENT_BOOKMARK_COUNT = 5;

/** Selects `{ partitions, isVisible }`. `isVisible(row)` is false for a tombstone and while Undo is offered. */
export const selectBookmarkTable = createSelector(
  [(state) => selectPartitions(state, BOOKMARKS), (state) => selectHiddenIds(state, BOOKMARKS)],
  (partitions, hiddenIds) => ({
    partitions,
    isVisible: (row) => !row.deleted && !hiddenIds.includes(row.id),
  }),
);

const selectVisibleRows = createSelector([selectBookmarkTable], ({ partitions, isVisible }) =>
  filterRows(partitions, isVisible),
);

const selectPageBookmarks = createSelector([selectVisibleRows], (rows) =>
  rows.filter((row) => !row.isFolder),
);

export const selectBookmarkTree = createSelector([selectVisibleRows], buildBookmarkTree);

/** Counts bookmarks, without folders. */
export function selectBookmarkCount(state) {
  return selectPageBookmarks(state).length;
}

/** A row from another device has no `createdAt`. */
export function getCreationTime(bookmark) {
  return bookmark.createdAt ?? bookmark.updatedAt;
}

export const selectRecentBookmarks = createSelector([selectPageBookmarks], (bookmarks) =>
  findTopItems(bookmarks, RECENT_BOOKMARK_COUNT, getCreationTime),
);

/** Selects a visible bookmark or folder, or undefined. */
export function selectBookmark(state, id) {
  const row = selectRow(state, BOOKMARKS, id);
  return row && selectBookmarkTable(state).isVisible(row) ? row : undefined;
}

export const selectBookmarkByUrl = createSelector(
  [selectPageBookmarks, (state, url) => url],
  (bookmarks, url) => bookmarks.find((bookmark) => bookmark.url === url),
);

export const selectBookmarkedUrls = createSelector(
  [selectPageBookmarks],
  (bookmarks) => new Set(bookmarks.map((bookmark) => bookmark.url)),
);
