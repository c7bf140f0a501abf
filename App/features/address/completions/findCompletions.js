import { createSelector } from '@reduxjs/toolkit';
import { parseSearchTerms } from '../../../store/tables/searchRows';
import { DAY_MS } from '../../../store/tables/tableSchemas';
import {
  getCreationTime,
  selectBookmarksByUrl,
  selectBookmarkTable,
} from '../../bookmarks/bookmarkSelectors';
import { findTopItems } from '../../bookmarks/findTopItems';
import { searchBookmarks } from '../../bookmarks/searchBookmarks';
import { selectHistory } from '../../history/historySelectors';
import { findRecentMatches } from '../../history/searchHistory';

const MAX_COMPLETION_COUNT = 6;

// A short query matches most of history. Visits older than this many matches are not counted.
const SAMPLED_VISIT_COUNT = 1000;

// A visit scores 1 when it is new, and half of that at this age.
const HALF_SCORE_AGE_MS = 7 * DAY_MS;
const BOOKMARK_SCORE = 1;

/** Selects the `sources` argument of `findCompletions`. */
export const selectCompletionSources = createSelector(
  [selectHistory, selectBookmarkTable, selectBookmarksByUrl],
  (history, bookmarkTable, bookmarksByUrl) => ({ history, bookmarkTable, bookmarksByUrl }),
);

function getRecencyScore(ageMs) {
  return ageMs > 0 ? HALF_SCORE_AGE_MS / (HALF_SCORE_AGE_MS + ageMs) : 1;
}

/** Returns a Map of `{ url, title, score }` by URL, with the title of the newest visit. */
function scoreVisits(entries, timeMs) {
  const candidates = new Map();
  entries.forEach(({ url, title, visitedAt }) => {
    const score = getRecencyScore(timeMs - visitedAt);
    const candidate = candidates.get(url);
    if (!candidate) {
      candidates.set(url, { url, title, visitedAt, score });
      return;
    }
    candidate.score += score;
    if (visitedAt >= candidate.visitedAt) {
      candidate.title = title;
      candidate.visitedAt = visitedAt;
    }
  });
  return candidates;
}

/** Returns the best matches for `query` as `{ url, title, isBookmark }`, one per URL, by frequency and recency. */
export function findCompletions({ history, bookmarkTable, bookmarksByUrl }, query, timeMs) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const candidates = scoreVisits(findRecentMatches(history, terms, SAMPLED_VISIT_COUNT), timeMs);
  // A bookmark without a matching visit counts as visited once, when it was made. Only the newest can rank.
  const bookmarks = searchBookmarks(bookmarkTable, terms).filter((row) => !row.isFolder);
  findTopItems(bookmarks, MAX_COMPLETION_COUNT, getCreationTime).forEach((bookmark) => {
    const score = getRecencyScore(timeMs - getCreationTime(bookmark));
    if (!candidates.has(bookmark.url)) candidates.set(bookmark.url, { url: bookmark.url, score });
  });

  const getTotalScore = ({ url, score }) => score + (bookmarksByUrl.has(url) ? BOOKMARK_SCORE : 0);
  const candidatesOldestFirst = Array.from(candidates.values()).reverse();
  return findTopItems(candidatesOldestFirst, MAX_COMPLETION_COUNT, getTotalScore).map(({ url, title }) => {
    const bookmark = bookmarksByUrl.get(url);
    return { url, title: bookmark?.title ?? title, isBookmark: bookmark !== undefined };
  });
}
