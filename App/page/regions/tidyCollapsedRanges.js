import { getHeadingKind } from './getHeadingKind';
import { collapseRange, containsIndex, findRanges } from './layout';

const MAX_ABSORBED_BLOCK_COUNT = 2;
const MAX_ISLAND_LENGTH = 100;
const MIN_CONTENT_LENGTH = 300;
const MIN_FOOTER_BLOCK_COUNT = 10;
const MAX_TINY_BLOCK_COUNT = 3;
const MAX_TINY_LENGTH = 150;
const MAX_LINE_LENGTH = 45;
const MIN_MEDIA_RUN_LENGTH = 4;

function findCollapsedRanges({ kinds }) {
  return findRanges(kinds.length, (index) => kinds[index] !== null);
}

/** A rule, or a heading such as "More stories", would be left with nothing under it. */
function introducesRange(block, kind, nextBlock) {
  if (block.type === 'rule') return true;
  if (kind === 'hidden' || kind === 'media') return false;
  const isSectionEmpty =
    nextBlock === undefined || (nextBlock.type === 'heading' && nextBlock.level <= block.level);
  const isOrphan = block.type === 'heading' && isSectionEmpty && kind !== 'related' && !block.runs[0]?.href;
  return isOrphan || getHeadingKind(block) !== null;
}

function absorbEdges(layout) {
  const { blocks, kinds, headlineIndex } = layout;
  for (const { start, end } of findCollapsedRanges(layout)) {
    if (blocks[end]?.type === 'rule') kinds[end] = kinds[end - 1];
    const minIndex = Math.max(start - MAX_ABSORBED_BLOCK_COUNT, headlineIndex + 2);
    for (let index = start - 1; index >= minIndex; index -= 1) {
      if (!introducesRange(blocks[index], kinds[start], blocks[end])) break;
      kinds[index] ??= kinds[start];
    }
  }
}

/** Stray labels before the first menu, or between collapsed ranges once the prose has ended. */
function isIsland(range, { kinds, totals, headlineIndex }) {
  const { start, end } = range;
  const isBoilerplate = (kind) => kind !== undefined && kind !== 'hidden' && kind !== 'media';
  if (containsIndex(range, headlineIndex) || !isBoilerplate(kinds[end])) return false;
  if (totals.getTextLength(range) > MAX_ISLAND_LENGTH || totals.getProseLength(range) > 0) return false;
  const followingLength = totals.getTextLength({ start: end, end: kinds.length });
  if (start === 0) return kinds[end] === 'menu' && followingLength > MAX_ISLAND_LENGTH;
  const precedingLength = totals.getProseLength({ start: 0, end: start });
  return (
    isBoilerplate(kinds[start - 1]) &&
    followingLength <= MAX_ISLAND_LENGTH &&
    precedingLength > MIN_CONTENT_LENGTH
  );
}

/** Dialogs, trackers' leftovers and small print that follow the site's footer. */
function followsFooter(range, { kinds, totals }) {
  const { start } = range;
  const footerKinds = kinds
    .slice(Math.max(start - MIN_FOOTER_BLOCK_COUNT, 0), start)
    .filter((kind) => kind === 'footer');
  return (
    footerKinds.length === MIN_FOOTER_BLOCK_COUNT &&
    totals.getTextLength({ start, end: kinds.length }) * 2 < totals.getTextLength({ start: 0, end: start })
  );
}

function collapseLeftovers(layout) {
  const { kinds, headlineIndex, isDiscussion } = layout;
  for (const range of findRanges(kinds.length, (index) => kinds[index] === null)) {
    if (isIsland(range, layout)) collapseRange(layout, 'other', range);
    if (
      range.end === kinds.length &&
      range.start > headlineIndex &&
      !isDiscussion &&
      followsFooter(range, layout)
    ) {
      collapseRange(layout, 'footer', range);
    }
  }
}

/** A row saves nothing in place of one short line, an attribution, or a little text of no known kind. */
function isTiny({ start, end }, { blocks, kinds, totals, rootSection }) {
  if (end - start > MAX_TINY_BLOCK_COUNT) return false;
  const rangeKinds = kinds.slice(start, end);
  const textLength = blocks.slice(start, end).reduce((length, { text }) => length + text.length, 0);
  if (rangeKinds.includes('hidden') || textLength > MAX_TINY_LENGTH) return false;
  const isAtEdge = start === 0 || end === blocks.length;
  if (
    start === 0 &&
    totals.getProseLength(rootSection) > MIN_CONTENT_LENGTH &&
    blocks[end]?.type === 'heading'
  )
    return false;
  if (isAtEdge) return rangeKinds.every((kind) => kind === 'other');
  return (
    rangeKinds.every((kind) => kind === 'footer') || (end - start === 1 && textLength <= MAX_LINE_LENGTH)
  );
}

function expandTinyRanges(layout) {
  for (const range of findCollapsedRanges(layout)) {
    if (isTiny(range, layout)) layout.kinds.fill(null, range.start, range.end);
  }
}

function collapseMediaRuns(layout) {
  const { blocks, kinds } = layout;
  for (const range of findRanges(
    blocks.length,
    (index) => kinds[index] === null && blocks[index].type === 'media',
  )) {
    if (range.end - range.start >= MIN_MEDIA_RUN_LENGTH) collapseRange(layout, 'media', range);
  }
}

/** Adjusts the marks so that the page has few rows and no leftovers between them. */
export function tidyCollapsedRanges(layout) {
  collapseLeftovers(layout);
  expandTinyRanges(layout);
  absorbEdges(layout);
  collapseMediaRuns(layout);
}
