import { filterRows } from '../../store/tables/partitions';
import { HISTORY_ENTRIES } from '../../store/tables/tableSchemas';

const HOUR_MS = 60 * 60 * 1000;

/** Returns the time at which the local day of `timeMs` starts. */
export function getDayStart(timeMs) {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** @param {'lastHour' | 'today' | 'all'} range */
export function getRangeStart(range, timeMs) {
  if (range === 'all') return 0;
  return Math.max(0, range === 'today' ? getDayStart(timeMs) : timeMs - HOUR_MS);
}

/** Returns the entries with `startAt <= visitedAt <= endAt`, including those whose Undo is on offer. */
export function findEntriesInRange({ partitionsNewestFirst }, { startAt, endAt }) {
  const [firstDay, lastDay] = [startAt, endAt].map((visitedAt) => HISTORY_ENTRIES.getGroup({ visitedAt }));
  const partitions = partitionsNewestFirst.filter(({ group }) => group >= firstDay && group <= lastDay);
  return filterRows(partitions, ({ visitedAt }) => visitedAt >= startAt && visitedAt <= endAt);
}
