import { collapseRange } from './layout';

/** Returns the end of the blocks from `start` on that repeat those from `originalStart` on. */
function findRepeatEnd({ blocks }, originalStart, start) {
  let length = 1;
  while (
    originalStart + length < start &&
    blocks[start + length]?.text === blocks[originalStart + length].text
  ) {
    if (blocks[start + length].type === 'tableRow') break;
    length += 1;
  }
  while (blocks[start + length - 1].text === '') length -= 1;
  return start + length;
}

/** Collapses the copies of a heading and its prose that pages hold for other screen sizes and for carousels. */
export function collapseRepeats(layout) {
  const { blocks, kinds, totals, headlineIndex } = layout;
  // Reference manuals repeat whole sections on purpose.
  if (blocks.some(({ type }) => type === 'code')) return;

  const firstIndexes = new Map();
  for (let index = Math.max(headlineIndex, 0); index < blocks.length; index += 1) {
    const { type, text } = blocks[index];
    if (type !== 'heading' || kinds[index] !== null) continue;
    if (firstIndexes.has(text)) {
      const repeat = { start: index, end: findRepeatEnd(layout, firstIndexes.get(text), index) };
      if (totals.getProseLength(repeat) > 0) collapseRange(layout, 'other', repeat);
      index = repeat.end - 1;
    } else {
      firstIndexes.set(text, index);
    }
  }
}
