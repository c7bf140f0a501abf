import { RunStyle } from '../../../page/pageModel';

const MAX_FRAGMENT_LENGTH = 48;
const SENTENCE_END = /[.!?…。！？]["'”’»」)]?$/;
const PARAGRAPH_GAP_EM = 0.85;
const TIGHT_GAP_EM = 0.3;
const INDENT_EM = 1.45;
const MAX_INDENT_COLUMN_SHARE = 0.09;
const FULL_INDENT_COUNT = 3;

export const QUOTE_INDENT = 18;

function continuesPreviousBlock(block, previousBlock) {
  if (block.type === 'code') return block.listing === previousBlock.listing;
  if (block.type === 'tableRow') return block.table === previousBlock.table;
  return block.isContinuation === true;
}

/** Pages lay out bylines, prices and labels as boxes, each of which becomes a paragraph that is no sentence. */
function isFragment({ text }) {
  return text.length <= MAX_FRAGMENT_LENGTH && !SENTENCE_END.test(text);
}

/** A term, or the author of a post, belongs to the text after it. */
function isLabel(block) {
  const [firstRun] = block.runs;
  return isFragment(block) && firstRun?.start === 0 && Boolean(firstRun.style & RunStyle.BOLD);
}

function getParagraphGap(block, previousBlock) {
  if (block.marker !== null && previousBlock.marker !== null) {
    return previousBlock.text.length > 2 * MAX_FRAGMENT_LENGTH ? 0.6 : TIGHT_GAP_EM;
  }
  if (isLabel(previousBlock)) return TIGHT_GAP_EM;
  if (isLabel(block) && block.marker === null) return 1.1;
  return isFragment(block) && isFragment(previousBlock) ? TIGHT_GAP_EM : PARAGRAPH_GAP_EM;
}

/** Returns the space between two blocks, in em. `previousBlock` is null at the edge of a region or of the page. */
export function getSpaceAbove(block, previousBlock) {
  // A summary has its own padding, and consecutive ones form an accordion.
  if (block.type === 'summary') return previousBlock === null ? 0 : TIGHT_GAP_EM;
  if (previousBlock === null) return block.type === 'heading' ? 1.1 : PARAGRAPH_GAP_EM;
  if (continuesPreviousBlock(block, previousBlock)) return 0;
  if (previousBlock.type === 'heading') return block.type === 'paragraph' ? 0.45 : 0.65;
  if (block.type === 'heading' || block.type === 'rule' || previousBlock.type === 'rule') return 1.3;
  if (block.type === 'caption' && previousBlock.type === 'media') return 0.45;
  if (block.type === 'tableRow' && previousBlock.type === 'caption') return 0.2;
  const areParagraphs = block.type === 'paragraph' && previousBlock.type === 'paragraph';
  return areParagraphs ? getParagraphGap(block, previousBlock) : PARAGRAPH_GAP_EM;
}

/** Returns the indent at `depth`, in points. Deep levels take half steps, so that a phone keeps room for the text. */
export function getIndentWidth(depth, { em, columnWidth }) {
  const stepCount = depth <= FULL_INDENT_COUNT ? depth : (depth + FULL_INDENT_COUNT) / 2;
  return Math.round(stepCount * Math.min(em * INDENT_EM, columnWidth * MAX_INDENT_COLUMN_SHARE));
}

/** Returns the style that lays children out in the block's reading direction. */
export function getRowDirectionStyle(block) {
  return { flexDirection: block.direction === 'rtl' ? 'row-reverse' : 'row' };
}
