/**
 * Collects `getEntries(partition)` from the start of `partitions` until it has `minEntryCount` entries. It completes
 * the last day, because the entries of one day are in no order.
 */
export function collectWholeDays(partitions, minEntryCount, getEntries) {
  const entries = [];
  let day = null;
  for (const partition of partitions) {
    if (partition.group !== day && entries.length >= minEntryCount) break;
    day = partition.group;
    entries.push(...getEntries(partition));
  }
  return entries;
}
