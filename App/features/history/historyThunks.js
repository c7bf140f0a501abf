import { v4 as createUuid } from 'uuid';
import { createTimestamp } from '../../store/replicaSlice';
import { flushStorage, loadHistory, removeCorruptValues } from '../../store/storageThunks';
import { filterRows } from '../../store/tables/partitions';
import { HISTORY_CLEARS, HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { insertRows, removeRows, selectPartitions } from '../../store/tables/tablesSlice';
import { clearNavigationData } from '../tabs/tabThunks';
import { selectHistory } from './historySelectors';
import { getDayStart } from './localDay';
import { searchHistory } from './searchHistory';

const HOUR_MS = 60 * 60 * 1000;

function getRangeStart(range, timeMs) {
  if (range === 'all') return 0;
  return Math.max(0, range === 'today' ? getDayStart(timeMs) : timeMs - HOUR_MS);
}

/** Removes the loaded entries with `startAt <= visitedAt <= endAt`, and leaves no tombstones. */
export function removeEntriesInRange({ startAt, endAt }) {
  return (dispatch, getState) => {
    const [firstDay, lastDay] = [startAt, endAt].map((visitedAt) => HISTORY_ENTRIES.getGroup({ visitedAt }));
    const partitions = selectPartitions(getState(), HISTORY_ENTRIES).filter(
      ({ group }) => group >= firstDay && group <= lastDay,
    );
    const isInRange = ({ visitedAt }) => visitedAt >= startAt && visitedAt <= endAt;
    const ids = filterRows(partitions, isInRange).map((entry) => entry.id);
    dispatch(removeRows(HISTORY_ENTRIES, ids));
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
    const clear = { id: createUuid(), startAt, endAt, updatedAt: requestedAt, isPending: true };
    dispatch(insertRows(HISTORY_CLEARS, [clear]));
    dispatch(removeEntriesInRange(clear));
    if (range === 'all') await dispatch(removeCorruptValues([HISTORY_ENTRIES.name, 'tabs']));
    await dispatch(flushStorage());
  };
}
