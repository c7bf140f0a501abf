import { findPartitionPoint } from '../reader/findPartitionPoint';
import { foldText, getTextIndex } from './textIndex';

// The Find bar and every mounted block ask for the same query, so each page keeps its latest result.
const latestSearches = new WeakMap();

const INITIAL_CAPACITY = 256;

/** One letter matches 400,000 times in a 5 MB page. On Hermes, `push` to a plain array would triple the time. */
function scanText(text, pattern) {
  const { length } = pattern;
  let capacity = INITIAL_CAPACITY;
  let offsets = new Uint32Array(capacity);
  let count = 0;
  for (let offset = text.indexOf(pattern); offset !== -1; offset = text.indexOf(pattern, offset + length)) {
    if (count === capacity) {
      capacity *= 2;
      const grownOffsets = new Uint32Array(capacity);
      grownOffsets.set(offsets);
      offsets = grownOffsets;
    }
    offsets[count] = offset;
    count += 1;
  }
  return offsets.subarray(0, count);
}

/** Returns the offset in the page's text index of each match. Every match is as long as `query`. */
export function findMatches(page, query) {
  if (query === '') return [];
  if (latestSearches.get(page)?.query !== query) {
    // Tabs and line ends separate cells and blocks in the index.
    const pattern = foldText(query).replace(/[\t\r\n]/g, ' ');
    latestSearches.set(page, { query, offsets: scanText(getTextIndex(page).text, pattern) });
  }
  return latestSearches.get(page).offsets;
}

/** Returns `{ index, blockIndex }` of the match at `matchIndex`, which wraps around, or null without matches. */
export function getMatch(page, query, matchIndex) {
  const offsets = findMatches(page, query);
  if (offsets.length === 0) return null;
  const index = (matchIndex + offsets.length) % offsets.length;
  const { blockOffsets } = getTextIndex(page);
  return { index, blockIndex: findPartitionPoint(blockOffsets, (offset) => offset <= offsets[index]) - 1 };
}

/** Returns the first match in or after the block at `blockIndex`, else the page's first match, else null. */
export function getMatchFromBlock(page, query, blockIndex) {
  const blockOffset = getTextIndex(page).blockOffsets[blockIndex];
  const matchIndex = findPartitionPoint(findMatches(page, query), (offset) => offset < blockOffset);
  return getMatch(page, query, matchIndex);
}

/**
 * Returns `{ start, end, matchIndex }` of the matches that overlap `length` characters at `textOffset` in a block's
 * text. `start` and `end` are relative to `textOffset`, and clipped.
 */
export function getMatchRanges(page, query, { blockIndex, textOffset, length }) {
  const offsets = findMatches(page, query);
  const start = getTextIndex(page).blockOffsets[blockIndex] + textOffset;
  const firstIndex = findPartitionPoint(offsets, (offset) => offset + query.length <= start);
  const endIndex = findPartitionPoint(offsets, (offset) => offset < start + length);
  return Array.from(offsets.slice(firstIndex, endIndex), (offset, index) => ({
    start: Math.max(offset - start, 0),
    end: Math.min(offset - start + query.length, length),
    matchIndex: firstIndex + index,
  }));
}
