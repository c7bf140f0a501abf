import { searchRows } from '../../store/tables/searchRows';

/** Returns the bookmarks and folders that match `terms`. The first argument comes from `selectBookmarkTable`. */
export function searchBookmarks({ partitions, isVisible }, terms) {
  return partitions.flatMap((partition) => searchRows(partition, terms).filter(isVisible));
}
