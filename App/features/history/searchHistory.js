import { parseSearchTerms, searchRows } from '../../store/tables/searchRows';
import { omitHiddenRows } from '../../store/undoableDeletionsSlice';
import { collectWholeDays } from './collectWholeDays';

export const FIRST_PAGE_ENTRY_COUNT = 100;

/** Returns entries that match `terms`, in no order. They include the newest `minEntryCount` matches. */
export function findRecentMatches({ partitionsNewestFirst, hiddenIds }, terms, minEntryCount) {
  return collectWholeDays(partitionsNewestFirst, minEntryCount, (partition) =>
    omitHiddenRows(searchRows(partition, terms), hiddenIds),
  );
}

/** Returns the newest `maxEntryCount` entries that match `query`, newest first. An empty query matches every entry. */
export function searchHistory(history, query, maxEntryCount) {
  return findRecentMatches(history, parseSearchTerms(query), maxEntryCount)
    .sort((first, second) => second.visitedAt - first.visitedAt)
    .slice(0, maxEntryCount);
}
