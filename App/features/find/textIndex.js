import { getBlockText } from '../../page/getPageText';

/**
 * @typedef {object} TextIndex
 * @property {string} text The folded text of every block, collapsed or not.
 * @property {number[]} blockOffsets Where each block starts in `text`.
 */

// Pages and keyboards disagree about these. On Hermes, a search for each string is faster than one regular expression.
const EQUIVALENT_CHARACTERS = [
  ['ı', 'i'],
  ['ς', 'σ'],
  ['\u00a0', ' '],
  ['\u202f', ' '],
  ['‘', "'"],
  ['’', "'"],
  ['“', '"'],
  ['”', '"'],
];

const textIndexes = new WeakMap();

/** Removes the differences that Find ignores. The result has the length of `text`, so offsets apply to both. */
export function foldText(text) {
  // İ is the only character whose lower-case form is longer.
  const lowerCaseText = text.replaceAll('İ', 'i').toLowerCase();
  return EQUIVALENT_CHARACTERS.reduce((result, [from, to]) => result.replaceAll(from, to), lowerCaseText);
}

/** A match may continue into the next chunk of a split paragraph or line of code, and into no other block. */
function getSeparator(block, nextBlock) {
  if (block.endsLine === false) return '';
  return nextBlock?.isContinuation ? ' ' : '\n';
}

function buildTextIndex({ blocks }) {
  const blockOffsets = [];
  let offset = 0;
  const texts = blocks.map((block, blockIndex) => {
    const text = getBlockText(block) + getSeparator(block, blocks[blockIndex + 1]);
    blockOffsets.push(offset);
    offset += text.length;
    return text;
  });
  return { text: foldText(texts.join('')), blockOffsets };
}

/** @returns {TextIndex} Built on first use, and kept as long as the page. */
export function getTextIndex(page) {
  if (!textIndexes.has(page)) textIndexes.set(page, buildTextIndex(page));
  return textIndexes.get(page);
}
