import { findDescendant } from '../tree/element';
import { HEADING, MAIN, NAVIGATION, PREFORMATTED } from '../tree/tags';
import { getLandmarkKind, getNamedKind } from './classifyElement';
import { collapseRange, containsIndex, visitSections } from './layout';

/** A marked element with more than this share of the page is its content, whatever the mark says. */
const MAX_LANDMARK_SHARE = 0.7;
const MAX_NAMED_SHARE = 0.35;
const MIN_CONTENT_LENGTH = 400;
const MAX_FOOTER_LENGTH = 4000;
/** Comments follow at least this much prose. After less, they are a discussion and so the content. */
const MIN_ARTICLE_LENGTH = 500;
/** These kinds are made of links and labels, so a class name alone does not collapse much prose. */
const MAX_PROSE_LENGTHS = { menu: 600, sidebar: 1000, share: 200, other: 2000 };

const MAX_PROSE_LINK_DENSITY = 0.25;

const FORUM_TYPE = /schema\.org\/(?:DiscussionForumPosting|QAPage)/i;

function holdsContent(section, { headlineIndex }) {
  const { flags, descendantFlags } = section.element;
  return containsIndex(section, headlineIndex) || ((flags | descendantFlags) & MAIN) !== 0;
}

function getLead({ start }, { headlineIndex }) {
  return { start: Math.min(Math.max(headlineIndex, 0), start), end: start };
}

function holdsMostProse(section, kind, maxShare, layout) {
  const { totals, rootSection } = layout;
  const proseLength = totals.getProseLength(section);
  // The legal text of a cookie notice or a footer can outweigh a short page.
  const followsContent =
    layout.headlineIndex !== -1 && totals.getTextLength(getLead(section, layout)) >= MIN_CONTENT_LENGTH / 2;
  if (followsContent && (kind === 'cookieNotice' || (kind === 'footer' && proseLength < MAX_FOOTER_LENGTH)))
    return false;
  return proseLength > MIN_CONTENT_LENGTH && proseLength > maxShare * totals.getProseLength(rootSection);
}

/** Collapses what tags and roles declare to be navigation, asides, footers and dialogs. */
export function collapseLandmarks(layout) {
  visitSections(layout.rootSection, (section) => {
    const isSiteHeader =
      section.element.name === 'header' &&
      (section.end <= layout.headlineIndex || section.element.descendantFlags & NAVIGATION);
    const kind = isSiteHeader ? 'menu' : getLandmarkKind(section.element);
    if (kind === null || holdsContent(section, layout)) return false;
    if (holdsMostProse(section, kind, MAX_LANDMARK_SHARE, layout)) return false;
    collapseRange(layout, kind, section);
    return true;
  });
}

/** Some forums call the line that names a post's author its signature. */
function isPostAuthor(element) {
  const namesAuthor = ({ attributes }) =>
    /author|user-?(?:info|details)/i.test(`${attributes.class} ${attributes.itemprop}`);
  return (
    /signature/i.test(element.attributes.class ?? '') && findDescendant(element, namesAuthor) !== undefined
  );
}

/** A product stays a product when it is on promotion or sold by subscription. */
function isProductCard({ attributes, descendantFlags }) {
  return (descendantFlags & HEADING) !== 0 && /product[-_]?(?:card|tile|item)/i.test(attributes.class ?? '');
}

function isMisnamed(section, kind, layout) {
  const { totals, headlineIndex, blocks } = layout;
  if (section.end <= headlineIndex) return false;
  // Manuals name their sections and listings after the subject: `#cookies`, `.code-toolbar`.
  if (kind !== 'hidden' && section.element.descendantFlags & PREFORMATTED) return true;
  const isProse =
    totals.getProseLength(section) > (MAX_PROSE_LENGTHS[kind] ?? Infinity) &&
    totals.getLinkDensity(section) < MAX_PROSE_LINK_DENSITY;
  // Quoted posts are embedded in wrappers named after social media.
  if (isProse || (kind === 'share' && blocks[section.start].quoteDepth > 0)) return true;
  if (kind === 'other' && (isPostAuthor(section.element) || isProductCard(section.element))) return true;
  return holdsMostProse(section, kind, MAX_NAMED_SHARE, layout);
}

/** Replies under a question or a link, as opposed to comments under an article. */
function startsDiscussion(section, layout) {
  const { totals, headlineIndex, isDeclaredArticle } = layout;
  if (section.start < headlineIndex || totals.getProseLength(getLead(section, layout)) >= MIN_ARTICLE_LENGTH)
    return false;
  const isShortReply = section.end - section.start >= 2 && totals.getLinkDensity(section) < 0.5;
  return totals.getProseLength(section) > 0 || (isShortReply && !isDeclaredArticle);
}

/** Collapses what class names and ids call menus, share bars, comments and the like. */
export function collapseNamedSections(layout) {
  const { totals, kinds } = layout;

  visitSections(layout.rootSection, (section) => {
    const { element, start } = section;
    if (kinds[start] !== null && totals.getTextLength(section) === 0) return true;
    if (element.attributes.itemtype && FORUM_TYPE.test(element.attributes.itemtype))
      layout.isDiscussion = true;
    const kind = element.flags & HEADING ? null : getNamedKind(element, layout.nameCache);
    if (kind === null || holdsContent(section, layout)) return false;
    if (kind === 'comments') layout.isDiscussion ||= startsDiscussion(section, layout);
    if (kind === 'comments' ? layout.isDiscussion : isMisnamed(section, kind, layout)) return false;
    collapseRange(layout, kind, section);
    return true;
  });
}
