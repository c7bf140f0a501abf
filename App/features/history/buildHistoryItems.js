import { getDayStart } from './timeRanges';

/** Turns entries, newest first, into list items: a `day` item for each local day, then its `entry` items. */
export function buildHistoryItems(entries) {
  const items = [];
  let dayStart = Infinity;
  entries.forEach((entry, index) => {
    const isFirst = entry.visitedAt < dayStart;
    if (isFirst) {
      dayStart = getDayStart(entry.visitedAt);
      items.push({ type: 'day', key: String(dayStart), dayStart });
    }
    const isLast = index === entries.length - 1 || entries[index + 1].visitedAt < dayStart;
    items.push({ type: 'entry', key: entry.id, entry, isFirst, isLast });
  });
  return items;
}
