import { createSelector } from '@reduxjs/toolkit';
import { HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { selectPartitions, selectRowCount } from '../../store/tables/tablesSlice';
import { selectHiddenIds } from '../../store/undoableDeletionsSlice';

/** Selects the `history` argument of `searchHistory` and `findRecentMatches`. */
export const selectHistory = createSelector(
  [(state) => selectPartitions(state, HISTORY_ENTRIES), (state) => selectHiddenIds(state, HISTORY_ENTRIES)],
  (partitions, hiddenIds) => ({ partitionsNewestFirst: [...partitions].reverse(), hiddenIds }),
);

export function selectHistoryEntryCount(state) {
  return Math.max(0, selectRowCount(state, HISTORY_ENTRIES) - selectHiddenIds(state, HISTORY_ENTRIES).length);
}
