import { isUnspacedCharacter } from '../blocks/wordBoundaries';

/** A block with this much text outside links reads as a sentence, and not as a label. */
const MIN_PROSE_LENGTH = 50;
/** A Chinese or Japanese character says about as much as this many letters. */
const UNSPACED_CHARACTER_WEIGHT = 3;

function addContent(measures, { text, runs }) {
  const weight = isUnspacedCharacter(text[text.length >> 1]) ? UNSPACED_CHARACTER_WEIGHT : 1;
  measures.textLength += text.length * weight;
  for (let index = 0; index < runs.length; index += 1) {
    const { start, end, href } = runs[index];
    if (href === null) continue;
    measures.linkLength += (end - start) * weight;
    if (href !== measures.lastHref) measures.linkCount += 1;
    measures.lastHref = href;
  }
}

function getProseLength({ type }, textLength, linkLength) {
  const plainLength = textLength - linkLength;
  if (type === 'code' || type === 'tableRow') return plainLength;
  return type === 'paragraph' && plainLength >= MIN_PROSE_LENGTH ? plainLength : 0;
}

/** Running totals over a page's blocks, so that any range `{ start, end }` is measured in constant time. */
export class BlockTotals {
  constructor(blocks) {
    const size = blocks.length + 1;
    this.textLengths = new Int32Array(size);
    this.linkLengths = new Int32Array(size);
    this.linkCounts = new Int32Array(size);
    this.proseLengths = new Int32Array(size);

    const measures = { textLength: 0, linkLength: 0, linkCount: 0, lastHref: null };
    for (let index = 0; index < blocks.length; index += 1) {
      const block = blocks[index];
      const { textLength, linkLength } = measures;
      if (block.type === 'tableRow') block.cells.forEach((cell) => addContent(measures, cell));
      else addContent(measures, block);
      this.textLengths[index + 1] = measures.textLength;
      this.linkLengths[index + 1] = measures.linkLength;
      this.linkCounts[index + 1] = measures.linkCount;
      this.proseLengths[index + 1] =
        this.proseLengths[index] +
        getProseLength(block, measures.textLength - textLength, measures.linkLength - linkLength);
    }
  }

  /** Leaves the collapsed blocks out of all lengths. Link counts stay. */
  excludeCollapsed(kinds) {
    for (const totals of [this.textLengths, this.linkLengths, this.proseLengths]) {
      let previousTotal = 0;
      for (let index = 0; index < kinds.length; index += 1) {
        const total = totals[index + 1];
        totals[index + 1] = totals[index] + (kinds[index] === null ? total - previousTotal : 0);
        previousTotal = total;
      }
    }
  }

  getTextLength({ start, end }) {
    return this.textLengths[end] - this.textLengths[start];
  }

  getProseLength({ start, end }) {
    return this.proseLengths[end] - this.proseLengths[start];
  }

  getLinkCount({ start, end }) {
    return this.linkCounts[end] - this.linkCounts[start];
  }

  getLinkDensity(range) {
    return (this.linkLengths[range.end] - this.linkLengths[range.start]) / (this.getTextLength(range) || 1);
  }
}
