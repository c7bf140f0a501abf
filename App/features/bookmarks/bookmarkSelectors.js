import { createSelector } from '@reduxjs/toolkit';
import { memoizeByPartition } from '../../store/tables/partitions';
import { BOOKMARKS } from '../../store/tables/tableSchemas';
import { selectPartitions, selectRow } from '../../store/tables/tablesSlice';
import { selectHiddenIds } from '../../store/undoableDeletionsSlice';
import { buildBookmarkTree } from './bookmarkTree';
import { findTopItems } from './findTopItems';
import { searchBookmarks } from './searchBookmarks';

const RECENT_BOOKMARK_COUNT = 5;

const omitTombstones = memoizeByPartition((rows) => ({ rows: rows.filter((row) => !row.deleted) }));

/** Selects the `table` argument of `searchBookmarks`. */
export const selectBookmarkTable = createSelector(
  [(state) => selectPartitions(state, BOOKMARKS), (state) => selectHiddenIds(state, BOOKMARKS)],
  (partitions, hiddenIds) => ({ livePartitions: partitions.map(omitTombstones), hiddenIds }),
);

const selectVisibleRows = createSelector([selectBookmarkTable], (table) => searchBookmarks(table, []));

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
  return row && !row.deleted && !selectHiddenIds(state, BOOKMARKS).includes(id) ? row : undefined;
}

/** For one URL, a scan costs less than rebuilding the Map of `selectBookmarksByUrl` after each edit. */
export const selectBookmarkByUrl = createSelector(
  [selectPageBookmarks, (state, url) => url],
  (bookmarks, url) => bookmarks.find((bookmark) => bookmark.url === url),
);

export const selectBookmarksByUrl = createSelector(
  [selectPageBookmarks],
  (bookmarks) => new Map(bookmarks.map((bookmark) => [bookmark.url, bookmark])),
);
