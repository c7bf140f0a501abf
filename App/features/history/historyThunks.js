import { v4 as createUuid } from 'uuid';
import { createTimestamp } from '../../store/replicaSlice';
import { flushStorage, loadHistory, removeCorruptValues } from '../../store/storageThunks';
import { HISTORY_CLEARS, HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { insertRows, removeRows } from '../../store/tables/tablesSlice';
import { selectSyncedCollections } from '../sync/syncSelectors';
import { clearNavigationData } from '../tabs/tabThunks';
import { selectHistory } from './historySelectors';
import { searchHistory } from './searchHistory';
import { findEntriesInRange, getRangeStart } from './timeRanges';

/** Removes the loaded entries of `{ startAt, endAt }`, and leaves no tombstones. */
export function removeEntriesInRange(timeRange) {
  return (dispatch, getState) => {
    const entries = findEntriesInRange(selectHistory(getState()), timeRange);
    dispatch(
      removeRows(
        HISTORY_ENTRIES,
        entries.map((entry) => entry.id),
      ),
    );
  };
}

/**
 * Resolves once the entries are gone from storage, and rejects if storage fails.
 *
 * @param {'lastHour' | 'today' | 'all'} range
 */
export function clearHistory(range) {
  return async (dispatch, getState) => {
    const requestedAt = dispatch(createTimestamp());
    dispatch(clearNavigationData());
    if (!(await dispatch(loadHistory()))) throw new Error(`clear history for range=${range}: read failed`);

    // The range extends over entries from a clock that ran ahead, but not over visits made while history loaded.
    const [newestEntry] = searchHistory(selectHistory(getState()), '', 1);
    const endAt = newestEntry?.visitedAt > dispatch(createTimestamp()) ? newestEntry.visitedAt : requestedAt;
    const startAt = getRangeStart(range, requestedAt);
    const isPending = selectSyncedCollections(getState()).history;
    const clear = { id: createUuid(), startAt, endAt, updatedAt: requestedAt, isPending };
    dispatch(insertRows(HISTORY_CLEARS, [clear]));
    dispatch(removeEntriesInRange(clear));
    if (range === 'all') await dispatch(removeCorruptValues([HISTORY_ENTRIES.name, 'tabs']));
    await dispatch(flushStorage());
  };
}
