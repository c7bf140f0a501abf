import { getLandmarkKind, getNamedKind } from './classifyElement';
import { containsIndex, getEnclosingSections } from './layout';

const MAX_HEADLINE_LENGTH = 300;
const MIN_PARAGRAPH_HEADLINE_LENGTH = 15;
const MIN_DISTINCT_TITLE_LENGTH = 40;
const MIN_SHARED_WORD_SHARE = 0.65;
const MIN_TITLE_SHARE = 0.5;
/** How many blocks after a candidate are searched for the prose that it heads. */
const LEAD_BLOCK_COUNT = 12;
const FULL_LEAD_LENGTH = 300;
const MAX_CANDIDATE_COUNT = 20;
const SITE_NAME = / (?:[|•·»–—-]|::) .*/;
const HOME_HREF = /^(?:https?:\/\/[^/]+|\.)?\/?(?:index\.\w+)?(?:\?sid=.*)?$/;

const SCORES = {
  topLevel: 2,
  wholeTitle: 3,
  exactTitle: 1,
  shortParagraph: 2,
  longParagraph: 4,
  fullLead: 0.5,
  allProseBefore: -4,
  link: -0.3,
  homeLink: -2.5,
  listItem: -1,
  repeat: 0.5,
  hidden: -3,
  inBoilerplate: -1.5,
};
const MIN_SCORE = 1.8;

/** Headlines are typeset with no-break spaces and curly apostrophes, and titles often are not. */
function foldText(text) {
  const lowercaseText = text.toLowerCase();
  const isTypeset = text.includes('\u00a0') || text.includes('’');
  return isTypeset ? lowercaseText.replaceAll('\u00a0', ' ').replaceAll('’', "'") : lowercaseText;
}

/** The share of `title` that `words` make up, or 0 when many of them are not in the title. */
function getTitleShare(words, textLength, title) {
  let sharedLength = 0;
  for (let index = 0; index < words.length; index += 1) {
    if (title.includes(words[index])) sharedLength += words[index].length + 1;
  }
  return sharedLength >= MIN_SHARED_WORD_SHARE * textLength ? Math.min(sharedLength / title.length, 1) : 0;
}

/** Whether a paragraph is most of `title`, or `title` with a little more, such as its source. */
function repeatsTitle(text, title) {
  if (text.length <= title.length) {
    return text.length * 2 > title.length && text[1] === title[1] && title.startsWith(foldText(text));
  }
  return (
    title.length >= MIN_DISTINCT_TITLE_LENGTH &&
    text.length < title.length * 1.5 &&
    foldText(text).includes(title)
  );
}

function scoreText({ type, level, text }, titles) {
  if (type === 'heading') {
    if (level > 1 && titles.every((title) => text.length + 1 < title.length * MIN_TITLE_SHARE)) return 0;
    const foldedText = foldText(text);
    const words = foldedText.split(' ');
    const share = titles.reduce((best, title) => Math.max(best, getTitleShare(words, text.length, title)), 0);
    if (level > 1 && share < MIN_TITLE_SHARE) return 0;
    return (
      (level === 1 ? SCORES.topLevel : 0) +
      share * SCORES.wholeTitle +
      (titles.includes(foldedText) ? SCORES.exactTitle : 0)
    );
  }
  if (!titles.some((title) => repeatsTitle(text, title))) return 0;
  return text.length >= MIN_DISTINCT_TITLE_LENGTH ? SCORES.longParagraph : SCORES.shortParagraph;
}

function scoreContext(blocks, index, totals) {
  const { marker, runs } = blocks[index];
  const leadLength = totals.getProseLength({
    start: index + 1,
    end: Math.min(index + LEAD_BLOCK_COUNT, blocks.length),
  });
  const precedingLength = totals.getProseLength({ start: 0, end: index });
  const pageLength = totals.getProseLength({ start: 0, end: blocks.length });
  const href = runs[0]?.href;
  return (
    Math.min(leadLength / FULL_LEAD_LENGTH, 1) * SCORES.fullLead +
    (precedingLength / (pageLength + FULL_LEAD_LENGTH)) * SCORES.allProseBefore +
    (href ? SCORES[HOME_HREF.test(href) ? 'homeLink' : 'link'] : 0) +
    (marker === null ? 0 : SCORES.listItem)
  );
}

/** Dialogs, cookie notices and sidebars have headings too. */
function scoreAncestors(index, { rootSection, totals, nameCache }, hiddenRanges) {
  const isMinorPart = (range) =>
    totals.getTextLength(range) * 3 < totals.getTextLength(rootSection) &&
    totals.getProseLength(range) * 2 <= totals.getProseLength(rootSection);
  if (hiddenRanges.some((range) => containsIndex(range, index) && isMinorPart(range))) return SCORES.hidden;
  const isInBoilerplate = getEnclosingSections(rootSection, index)
    .filter(isMinorPart)
    .some(
      ({ element }) => ![null, 'menu'].includes(getLandmarkKind(element) ?? getNamedKind(element, nameCache)),
    );
  return isInBoilerplate ? SCORES.inBoilerplate : 0;
}

/** The page's titles in lower case, with and without the site's name. */
function getTitles({ title, socialTitle }) {
  const firstPart = title.replace(SITE_NAME, '');
  const titles = [title, socialTitle, firstPart.length >= 20 ? firstPart : ''];
  return [...new Set(titles.map(foldText))].filter((text) => text !== '');
}

function isCandidate({ type, text: { length } }) {
  const isLongEnough =
    type === 'heading' || (type === 'paragraph' && length >= MIN_PARAGRAPH_HEADLINE_LENGTH);
  return isLongEnough && length <= MAX_HEADLINE_LENGTH;
}

/**
 * Finds the block that heads the content: an h1, or text that repeats the title, with prose after it.
 *
 * @returns {number} Its index, or -1.
 */
export function findHeadline(layout, hiddenRanges, metadata) {
  const { blocks, totals } = layout;
  const titles = getTitles(metadata);
  let best = { index: -1, score: MIN_SCORE };
  let candidateCount = 0;
  for (let index = 0; index < blocks.length && candidateCount < MAX_CANDIDATE_COUNT; index += 1) {
    const textScore = isCandidate(blocks[index]) ? scoreText(blocks[index], titles) : 0;
    if (textScore === 0) continue;
    candidateCount += 1;
    const score =
      textScore + scoreContext(blocks, index, totals) + scoreAncestors(index, layout, hiddenRanges);
    // A sticky bar or a banner repeats the headline above the real one.
    const isRepeat =
      blocks[index].text === blocks[best.index]?.text &&
      totals.getProseLength({ start: best.index + 1, end: index }) === 0;
    if (score + (isRepeat ? SCORES.repeat : 0) > best.score) best = { index, score };
  }
  return best.index;
}
