import { shallowEqual, useSelector } from 'react-redux';
import { useReader } from '../reader/ReaderContext';
import { getMatchRanges } from './findMatches';
import { selectCurrentMatch, selectFindQuery } from './findSlice';

/**
 * @typedef {object} Highlight
 * @property {number} start
 * @property {number} end
 * @property {string | null} selectionId Set on the current match only.
 */

const NO_HIGHLIGHTS = [];

function selectHighlights(state, { pageViewId, page }, textRange) {
  const currentMatch = selectCurrentMatch(state, pageViewId);
  if (currentMatch === null) return NO_HIGHLIGHTS;
  return getMatchRanges(page, selectFindQuery(state), textRange).map(({ start, end, matchIndex }) => ({
    start,
    end,
    selectionId: matchIndex === currentMatch.index ? currentMatch.selectionId : null,
  }));
}

function areHighlightsEqual(left, right) {
  return (
    left.length === right.length && left.every((highlight, index) => shallowEqual(highlight, right[index]))
  );
}

/**
 * Returns the matches in `textRange`, as `getMatchRanges` takes it. The caller renders again only when they change.
 *
 * @returns {Highlight[]}
 */
export function useHighlights(textRange) {
  const reader = useReader();
  return useSelector((state) => selectHighlights(state, reader, textRange), areHighlightsEqual);
}
