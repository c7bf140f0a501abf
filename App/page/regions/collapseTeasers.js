import { LIST, TABLE_PART } from '../tree/tags';
import { getHeadingKind } from './getHeadingKind';
import { collapseRange, findRanges, visitSections } from './layout';

const MIN_LINK_COUNT = 3;
const MIN_LINK_DENSITY = 0.7;
const MAX_TEASER_LENGTH = 300;
const MAX_TEASER_BLOCK_COUNT = 10;
const MIN_TEASER_LINK_DENSITY = 0.3;
const MIN_TEASER_SHARE = 0.6;
/** A section with more than this share of the content's text is content, whatever it looks like. */
const MAX_CLUTTER_SHARE = 0.25;
const MIN_GALLERY_BLOCK_COUNT = 5;
const IMAGE_HREF = /\.(?:jpe?g|png|webp|gif)/i;
const GALLERY_CLASS = /gallery|slideshow/i;

/** A plain list after a colon or a heading of its own is the author's: sources, downloads, further reading. */
function isIntroduced({ element, start }, { blocks, kinds, headlineIndex }) {
  const previous = blocks[start - 1];
  const isPlainList = (element.flags & LIST) !== 0 && !element.attributes.class;
  if (!isPlainList || start - 1 <= headlineIndex || kinds[start - 1] !== null) return false;
  return (previous.type === 'heading' || previous.text.endsWith(':')) && getHeadingKind(previous) === null;
}

function isLinkList(section, layout) {
  const { totals } = layout;
  const { element, start, end } = section;
  return (
    end - start >= 2 &&
    totals.getLinkCount(section) >= MIN_LINK_COUNT &&
    totals.getLinkDensity(section) > MIN_LINK_DENSITY &&
    element.name !== 'p' &&
    !(element.flags & TABLE_PART) &&
    !isIntroduced(section, layout)
  );
}

function leadsToOtherPage({ type, text, runs, media }) {
  if (type === 'media') return media.href !== null && !IMAGE_HREF.test(media.href);
  const lastRun = runs[runs.length - 1];
  return (
    type === 'heading' &&
    lastRun?.end === text.length &&
    runs[0].start === 0 &&
    /^[^#]/.test(lastRun.href ?? '')
  );
}

/** A card that leads to another page: a linked heading or picture, and a line or two. */
function isTeaser(section, { blocks, totals }) {
  const blockCount = section.end - section.start;
  return (
    blockCount >= 2 &&
    blockCount <= MAX_TEASER_BLOCK_COUNT &&
    totals.getTextLength(section) <= MAX_TEASER_LENGTH &&
    totals.getLinkDensity(section) >= MIN_TEASER_LINK_DENSITY &&
    blocks.slice(section.start, section.end).some(leadsToOtherPage)
  );
}

function isTeaserGroup({ children }, layout) {
  if (children.length < 2) return false;
  const teaserCount = children.filter((child) => isTeaser(child, layout)).length;
  return teaserCount >= 2 && teaserCount >= children.length * MIN_TEASER_SHARE;
}

/** Returns the part of a gallery after its first picture and caption, or null for another section. */
function getGalleryRest({ element, start, end }, { blocks }) {
  if (end - start < MIN_GALLERY_BLOCK_COUNT || !GALLERY_CLASS.test(element.attributes.class ?? ''))
    return null;
  const offset = blocks
    .slice(start, start + MIN_GALLERY_BLOCK_COUNT)
    .findIndex(({ type }) => type === 'media');
  if (offset === -1) return null;
  const restStart = start + offset + 1;
  return { start: blocks[restStart]?.type === 'caption' ? restStart + 1 : restStart, end };
}

/** A sign-up or contact form, whose labels are all that could be shown. */
function isInertForm({ element, start, end }, { blocks }) {
  return element.name === 'form' && !blocks.slice(start, end).some(({ type }) => type === 'form');
}

/** A heading such as "Related stories" is surer evidence than the look of a section. */
function isAnnounced({ start }, { blocks }) {
  return blocks.slice(Math.max(start - 1, 0), start + 1).some((block) => getHeadingKind(block) === 'related');
}

function getClutterKind(section, layout, isArticle) {
  const headingKind = getHeadingKind(layout.blocks[section.start]);
  if (headingKind !== null) return headingKind;
  if (isArticle && isInertForm(section, layout)) return 'other';
  if (isArticle && isLinkList(section, layout)) {
    const isTableOfContents = layout.blocks[section.end - 1].runs[0]?.href?.startsWith('#');
    return isTableOfContents ? 'other' : 'related';
  }
  // Many teasers can be the very reason that no body was found in a declared article.
  const mayBeArticle = isArticle || (layout.isDeclaredArticle && !layout.isDiscussion);
  return mayBeArticle && isTeaserGroup(section, layout) ? 'related' : null;
}

/** Links to other stories that stand between an article's paragraphs with no wrapper of their own. */
function collapseLooseLinks(layout, maxLength) {
  const { blocks, totals, headlineIndex } = layout;
  const isLink = (index) =>
    index > headlineIndex && totals.getLinkDensity({ start: index, end: index + 1 }) > MIN_LINK_DENSITY;
  for (const range of findRanges(blocks.length, isLink)) {
    const { start, end } = range;
    if (end - start < 2 || totals.getTextLength(range) > maxLength) continue;
    const isLabelled = start > 0 && getHeadingKind(blocks[start - 1]) === 'related';
    if (isLabelled || blocks.slice(start, end).every(leadsToOtherPage)) {
      collapseRange(layout, 'related', range);
    }
  }
}

/** Collapses the small sections within the content that lead away from it. */
export function collapseTeasers(layout, content) {
  const { isArticle } = content;
  const { totals, headlineIndex } = layout;
  const maxLength = MAX_CLUTTER_SHARE * totals.getTextLength(content.section);
  visitSections(layout.rootSection, (section) => {
    const textLength = totals.getTextLength(section);
    if (textLength === 0 || section.end - section.start < 2) return true;
    const isMinor = textLength <= maxLength || (textLength <= maxLength * 2 && isAnnounced(section, layout));
    if (section.start <= headlineIndex || (!isMinor && section.end > content.section.start)) return false;
    const galleryRest = isArticle ? getGalleryRest(section, layout) : null;
    const kind = galleryRest === null ? getClutterKind(section, layout, isArticle) : 'media';
    if (kind !== null) collapseRange(layout, kind, galleryRest ?? section);
    return kind !== null;
  });
  if (isArticle) collapseLooseLinks(layout, maxLength);
}
