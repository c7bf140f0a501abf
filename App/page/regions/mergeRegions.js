import { sliceContent } from '../blocks/splitContent';
import { getHeadingKind } from './getHeadingKind';
import { findRanges } from './layout';

/** Kinds that say little name a merged region only when they far outnumber the rest. */
const VAGUE_KIND_WEIGHTS = { other: 0.1, hidden: 0.2, media: 0.2 };

/** A reader looks for comments, so this many name a region whatever else it holds. */
const MIN_COMMENT_BLOCK_COUNT = 12;

const MAX_PANEL_TITLE_LENGTH = 150;
const MIN_PANEL_COUNT = 3;
const DISCLOSURE_SIGN = /^(?:[►▶▸▼▾›]\s*|\+\s+)(?=\S)/;

function getDominantKind({ kinds, blocks }, { start, end }) {
  const weights = new Map();
  for (let index = start; index < end; index += 1) {
    const kind = kinds[index];
    weights.set(kind, (weights.get(kind) ?? 0) + (VAGUE_KIND_WEIGHTS[kind] ?? 1));
  }
  if (start === 0 && weights.has('menu')) return 'menu';
  if (kinds[start] === 'media' && end < kinds.length) return 'media';
  if (weights.get('comments') >= MIN_COMMENT_BLOCK_COUNT) return 'comments';
  if (end === kinds.length && weights.has('footer')) weights.delete('menu');
  const [kind] = [...weights].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  // A table of contents or a card's last line is not the site's menu or footer.
  const isMisplaced = (kind === 'menu' || kind === 'footer') && start > 0 && end < kinds.length;
  if (isMisplaced) return 'other';
  return kind === 'other' ? (getHeadingKind(blocks[start]) ?? kind) : kind;
}

function createRegion(kind, range, { blocks, totals }) {
  let mediaCount = 0;
  for (let index = range.start; index < range.end; index += 1) {
    if (blocks[index].type === 'media') mediaCount += 1;
  }
  return { kind, start: range.start, end: range.end, linkCount: totals.getLinkCount(range), mediaCount };
}

/** The hidden panels of an accordion, each under a short title that can serve as its row. */
function findAccordionPanels({ blocks, kinds, headlineIndex }) {
  const isTitle = ({ type, text, runs }) =>
    (type === 'heading' || type === 'paragraph') &&
    text.length <= MAX_PANEL_TITLE_LENGTH &&
    runs.every(({ href }) => href === null || href[0] === '#');
  const panels = findRanges(kinds.length, (index) => kinds[index] === 'hidden').filter(
    ({ start }) => start - 1 > headlineIndex && kinds[start - 1] === null && isTitle(blocks[start - 1]),
  );
  return panels.length >= MIN_PANEL_COUNT ? panels : [];
}

/** The Reader draws its own disclosure sign, so the page's is removed. */
function convertToSummary(block) {
  const signLength = DISCLOSURE_SIGN.exec(block.text)?.[0].length ?? 0;
  Object.assign(block, { type: 'summary' }, sliceContent(block, signLength, block.text.length));
}

/** Keeps the outermost `details` whose summary is expanded, because regions don't nest. */
function selectDetails(detailsRanges, kinds) {
  let previousEnd = 0;
  return detailsRanges
    .sort((first, second) => first.start - second.start)
    .filter(({ start, end }) => {
      if (start <= previousEnd || kinds[start - 1] !== null) return false;
      previousEnd = end;
      return true;
    });
}

/**
 * Turns each stretch of marked blocks into one region, and gives each `details` its summary block.
 *
 * @param {import('./layout').Layout} layout
 * @param {{ start: number, end: number }[]} detailsRanges
 * @returns {import('../pageModel').Region[]}
 */
export function mergeRegions(layout, detailsRanges) {
  const { kinds, blocks } = layout;
  const detailsRegions = selectDetails([...detailsRanges, ...findAccordionPanels(layout)], kinds).map(
    (range) => createRegion('details', range, layout),
  );
  for (const { start, end } of detailsRegions) {
    convertToSummary(blocks[start - 1]);
    kinds.fill(null, start, end);
  }
  return findRanges(kinds.length, (index) => kinds[index] !== null)
    .map((range) => createRegion(getDominantKind(layout, range), range, layout))
    .concat(detailsRegions)
    .sort((first, second) => first.start - second.start);
}
