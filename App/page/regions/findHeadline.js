const WORD_SEPARATOR = /[\s!-/:-@[-`{-~\u2010-\u2027\u3001\u3002\uff5c]+/;
const MAX_HEADLINE_LENGTH = 300;
/** How many blocks after a candidate are searched for the prose that it heads. */
const LEAD_BLOCK_COUNT = 25;

function getWords(text) {
  return text
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}

/** The share of `title` that `text` makes up, or 0 when much of `text` is not in the title. */
function getTitleShare(text, title) {
  const words = getWords(text);
  const sharedLength = words.reduce(
    (length, word) => length + (title.includes(word) ? word.length + 1 : 0),
    0,
  );
  return sharedLength >= 0.7 * words.join(' ').length ? Math.min(sharedLength / title.length, 1) : 0;
}

function scoreTitleMatch({ type, level, text }, titles) {
  if (type === 'heading') {
    const share = Math.max(0, ...titles.map((title) => getTitleShare(text, title)));
    return (level === 1 ? 2 : 0) + (share >= (level === 1 ? 0.2 : 0.45) ? 1 + share * 1.5 : 0);
  }
  if (type !== 'paragraph' || text.length < 15) return 0;
  return titles.some(
    (title) =>
      text.length * 2 > title.length && text.length <= title.length && title.startsWith(text.toLowerCase()),
  )
    ? 1.6
    : 0;
}

/**
 * Finds the block that heads the content: an h1, or text that repeats the title, with prose after it.
 *
 * @returns {number} Its index, or -1.
 */
export function findHeadline(blocks, totals, { title, socialTitle }) {
  const titles = [...new Set([title.toLowerCase(), socialTitle.toLowerCase()])].filter((text) => text !== '');
  const pageProseLength = totals.getProseLength({ start: 0, end: blocks.length }) || 1;
  let bestIndex = -1;
  let bestScore = 0;
  blocks.forEach((block, index) => {
    const matchScore = block.text.length <= MAX_HEADLINE_LENGTH ? scoreTitleMatch(block, titles) : 0;
    if (matchScore === 0) return;
    const lead = { start: index, end: Math.min(index + LEAD_BLOCK_COUNT, blocks.length) };
    const leadScore = Math.min(totals.getProseLength(lead) / 300, 1);
    const precedingProseShare = totals.getProseLength({ start: 0, end: index }) / pageProseLength;
    const linkDensity = totals.getLinkDensity({ start: index, end: index + 1 });
    const score =
      matchScore +
      leadScore * 0.7 -
      precedingProseShare * 2.5 -
      linkDensity * 0.7 -
      (block.marker === null ? 0 : 1);
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  });
  return bestScore >= 1.2 ? bestIndex : -1;
}
