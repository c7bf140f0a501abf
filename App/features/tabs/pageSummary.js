import { getPageText } from '../../page/getPageText';

const MAX_TITLE_LENGTH = 200;
const MAX_EXCERPT_LENGTH = 160;
const MIN_PROSE_LINE_LENGTH = 60;
const CHARACTERS_PER_MINUTE = 1300;
const CJK_CHARACTERS_PER_MINUTE = 500;

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

export function getShortTitle(page) {
  return truncateText(page.title, MAX_TITLE_LENGTH);
}

/** Returns the start of the page's first line of prose, or of its text if it has no prose. */
export function getExcerpt(page) {
  const lines = getPageText(page, { includeCollapsed: false })
    .split('\n', 100)
    .filter((line) => !page.title.includes(line));
  const proseLine = lines.find((line) => line.length >= MIN_PROSE_LINE_LENGTH);
  return truncateText(proseLine ?? lines.join(' '), MAX_EXCERPT_LENGTH);
}

export function getReadingMinutes(page) {
  const characterCount = getPageText(page, { includeCollapsed: false }).length;
  const isCjk = /^(zh|ja|ko)\b/i.test(page.language ?? '');
  return Math.max(
    1,
    Math.round(characterCount / (isCjk ? CJK_CHARACTERS_PER_MINUTE : CHARACTERS_PER_MINUTE)),
  );
}

export function getSkippedTotal(page) {
  return Object.values(page.skippedCounts).reduce((total, count) => total + count, 0);
}
