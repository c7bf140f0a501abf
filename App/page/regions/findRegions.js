import { BlockTotals } from './BlockTotals';
import { collapseArticleEdges } from './collapseArticleEdges';
import { collapseBeforeContent, expandByline } from './contentStart';
import { collapseLandmarks, collapseNamedSections } from './collapseBoilerplate';
import { collapseRepeats } from './collapseRepeats';
import { collapseTeasers } from './collapseTeasers';
import { findContent } from './findContent';
import { findHeadline } from './findHeadline';
import { collapseRange, containsIndex } from './layout';
import { mergeRegions } from './mergeRegions';
import { tidyCollapsedRanges } from './tidyCollapsedRanges';

/** The guesses are undone when they leave less text than this, and less than this share of it. */
const MIN_EXPANDED_LENGTH = 800;
const MIN_EXPANDED_ARTICLE_LENGTH = 300;
const MIN_EXPANDED_SHARE = 0.2;
/** A page with less text than this fits a screen or two, and is not searched for a main part. */
const MIN_DIVISIBLE_LENGTH = 1000;

const MIN_HIDDEN_PAGE_LENGTH = 2000;
const MIN_HIDDEN_TEXT_SHARE = 0.6;
const MIN_HIDDEN_PROSE_SHARE = 0.95;

/** Some pages hide all their content until a script has loaded. That content is shown. */
function isHiddenPage(range, { totals, rootSection, headlineIndex }) {
  if (containsIndex(range, headlineIndex)) return true;
  if (totals.getTextLength(range) < MIN_HIDDEN_PAGE_LENGTH) return false;
  return headlineIndex === -1
    ? totals.getTextLength(range) > MIN_HIDDEN_TEXT_SHARE * totals.getTextLength(rootSection)
    : totals.getProseLength(range) > MIN_HIDDEN_PROSE_SHARE * totals.getProseLength(rootSection);
}

function collapseDeclaredParts(layout, hiddenRanges) {
  for (const range of hiddenRanges) {
    if (!isHiddenPage(range, layout)) layout.kinds.fill('hidden', range.start, range.end);
  }
  collapseLandmarks(layout);
  layout.totals.excludeCollapsed(layout.kinds);
}

function collapseAroundContent(layout, isShortPage) {
  const { totals, kinds } = layout;
  collapseNamedSections(layout);
  totals.excludeCollapsed(kinds);

  if (isShortPage) {
    collapseBeforeContent(layout, layout.rootSection);
    return;
  }
  const content = findContent(layout);
  const { section } = content;
  collapseBeforeContent(layout, section);
  collapseRange(layout, 'other', { start: section.end, end: kinds.length });
  totals.excludeCollapsed(kinds);

  collapseTeasers(layout, content);
  if (content.isArticle) collapseArticleEdges(layout, section);
  else if (!layout.isDeclaredArticle) collapseRepeats(layout);
  totals.excludeCollapsed(kinds);
}

/** Applies the rules that guess from names and text, and undoes them when they leave too little. */
function collapseGuessedParts(layout, isShortPage) {
  const { totals, rootSection, isDeclaredArticle } = layout;
  const declaredKinds = layout.kinds.slice();
  const minLength = Math.min(
    isDeclaredArticle ? MIN_EXPANDED_ARTICLE_LENGTH : MIN_EXPANDED_LENGTH,
    MIN_EXPANDED_SHARE * totals.getTextLength(rootSection),
  );
  collapseAroundContent(layout, isShortPage);
  if (totals.getTextLength(rootSection) >= minLength) return;

  layout.kinds = declaredKinds;
  collapseBeforeContent(layout, rootSection);
  totals.excludeCollapsed(declaredKinds);
}

/**
 * Decides which blocks start collapsed, so that the page starts at its content. Nothing is removed.
 *
 * @param {ReturnType<import('../blocks/buildBlocks').buildBlocks>} content
 * @param {ReturnType<import('../metadata/readMetadata').readMetadata>} metadata
 * @returns {{ regions: import('../pageModel').Region[], headlineIndex: number }}
 */
export function findRegions({ blocks, rootSection, closedRanges }, metadata) {
  const totals = new BlockTotals(blocks);
  const hiddenRanges = closedRanges.filter(({ kind }) => kind === 'hidden');
  const kinds = new Array(blocks.length).fill(null);
  const layout = {
    blocks,
    rootSection,
    totals,
    kinds,
    headlineIndex: -1,
    nameCache: new Map(),
    isDeclaredArticle: metadata.isDeclaredArticle,
    isDiscussion: metadata.hasForumUrl,
  };
  const headlineIndex = findHeadline(layout, hiddenRanges, metadata);
  layout.headlineIndex = headlineIndex;

  const isShortPage = totals.getTextLength(rootSection) < MIN_DIVISIBLE_LENGTH;
  collapseDeclaredParts(layout, hiddenRanges);
  collapseGuessedParts(layout, isShortPage);
  // A page of nothing but navigation is shown as it is, unless a script would add its content.
  if (!metadata.hasScripts && !layout.kinds.includes(null)) {
    layout.kinds = layout.kinds.map((kind) => (kind === 'hidden' ? kind : null));
  }
  tidyCollapsedRanges(layout);
  expandByline(layout);

  const detailsRanges = closedRanges.filter(
    (range) => range.kind === 'details' && !containsIndex(range, headlineIndex),
  );
  return { headlineIndex, regions: mergeRegions(layout, detailsRanges) };
}
