import { HISTORY_ENTRIES } from '../../store/tables/tableSchemas';
import { removeRows, selectPartitions, selectRowCount } from '../../store/tables/tablesSlice';
import { collectWholeDays } from './collectWholeDays';

const MAX_HISTORY_ENTRY_COUNT = 50_000;

// Pruning in batches keeps a visit at the limit to one write.
const PRUNE_BATCH_SIZE = 100;

/** Drops the oldest entries beyond the limit. It leaves no tombstones, so other devices keep them. */
export function pruneHistory() {
  return (dispatch, getState) => {
    const excessCount = selectRowCount(getState(), HISTORY_ENTRIES) - MAX_HISTORY_ENTRY_COUNT;
    if (excessCount < PRUNE_BATCH_SIZE) return;
    const partitions = selectPartitions(getState(), HISTORY_ENTRIES);
    const oldestIds = collectWholeDays(partitions, excessCount, (partition) => partition.rows)
      .sort((first, second) => first.visitedAt - second.visitedAt)
      .slice(0, excessCount)
      .map((entry) => entry.id);
    dispatch(removeRows(HISTORY_ENTRIES, oldestIds));
  };
}
