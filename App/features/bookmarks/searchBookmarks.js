import { collectRows } from '../../store/tables/partitions';
import { searchRows } from '../../store/tables/searchRows';
import { omitHiddenRows } from '../../store/undoableDeletionsSlice';

/** Returns the visible bookmarks and folders that match `terms`, or all of them if `terms` is empty. */
export function searchBookmarks(table, terms) {
  const matches = collectRows(table.livePartitions, (partition) => searchRows(partition, terms));
  return omitHiddenRows(matches, table.hiddenIds);
}
