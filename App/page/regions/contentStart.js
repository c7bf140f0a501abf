import { collapseRange, getEnclosingSections, visitSections } from './layout';

const BYLINE_CLASS = /byline|dateline|author(?![-_]*(?:bio|desc))|publish/i;
const BYLINE_LABEL = /^by:?$/i;
const MAX_BYLINE_LENGTH = 120;
/** How many blocks after the headline a byline can be. */
const MAX_BYLINE_DISTANCE = 15;
const MIN_INTRODUCTION_LENGTH = 400;
const MAX_HEADER_BLOCK_COUNT = 4;

/** A date, a byline or a picture above the headline, as opposed to a row of links. */
function belongsToHeader(index, { blocks, totals }) {
  const { type, text, marker, media } = blocks[index];
  if (type === 'media') return media.href === null;
  const isLink = totals.getLinkDensity({ start: index, end: index + 1 }) > 0.9;
  return (
    type === 'caption' ||
    (marker === null &&
      !isLink &&
      text.length <= MAX_BYLINE_LENGTH &&
      /^by\b|\b\d{4}(?:$|[\s,年])/i.test(text))
  );
}

function findStartAboveHeadline(layout, content) {
  const { kinds, totals, headlineIndex, rootSection } = layout;
  const article = getEnclosingSections(rootSection, headlineIndex).find(
    ({ element }) => element.name === 'article' || element.name === 'main',
  );
  const articleStart = article?.start ?? headlineIndex;
  const minStart = Math.min(content.start, articleStart);
  const above = { start: headlineIndex, end: headlineIndex };
  while (above.start > minStart && kinds[above.start - 1] === null) above.start -= 1;

  const proseLength = totals.getProseLength(above);
  if (proseLength >= MIN_INTRODUCTION_LENGTH && proseLength * 1.25 >= totals.getTextLength(above))
    return above.start;
  let start = headlineIndex;
  const headerStart = Math.max(above.start, articleStart, headlineIndex - MAX_HEADER_BLOCK_COUNT);
  while (start > headerStart && belongsToHeader(start - 1, layout)) start -= 1;
  return start;
}

/** Collapses all that precedes the section `content` or the headline, so that it takes one row. */
export function collapseBeforeContent(layout, content) {
  const end = layout.headlineIndex === -1 ? content.start : findStartAboveHeadline(layout, content);
  collapseRange(layout, 'other', { start: 0, end });
}

/** The name after a lone "By" often opens a menu of the author's links, and is marked up as that menu. */
function expandAuthorName({ blocks, kinds, headlineIndex }) {
  const end = Math.min(headlineIndex + MAX_BYLINE_DISTANCE, blocks.length - 1);
  for (let index = headlineIndex + 1; index < end; index += 1) {
    if (kinds[index] === null && BYLINE_LABEL.test(blocks[index].text)) kinds[index + 1] = null;
  }
}

function expandNamedByline({ blocks, kinds, headlineIndex, rootSection }) {
  let isFound = headlineIndex === -1;
  visitSections(rootSection, ({ element, start, end }) => {
    if (isFound || end <= headlineIndex + 1 || start > headlineIndex + MAX_BYLINE_DISTANCE) return true;
    isFound =
      start > headlineIndex &&
      end - start <= MAX_HEADER_BLOCK_COUNT &&
      BYLINE_CLASS.test(element.attributes.class ?? '') &&
      !kinds.slice(start, end).includes('hidden') &&
      blocks.slice(start, end).reduce((length, { text }) => length + text.length, 0) <= MAX_BYLINE_LENGTH;
    if (isFound) kinds.fill(null, start, end);
    return isFound;
  });
}

/** Keeps the byline visible when it shares a wrapper with a share bar or a menu, or sits in an aside. */
export function expandByline(layout) {
  expandNamedByline(layout);
  expandAuthorName(layout);
}
