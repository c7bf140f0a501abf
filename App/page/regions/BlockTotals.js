import { isUnspacedCharacter } from '../blocks/wordBoundaries';

/** A block with this much text outside links reads as a sentence, and not as a label. */
const MIN_PROSE_LENGTH = 50;
/** A Chinese or Japanese character says about as much as this many letters. */
const UNSPACED_CHARACTER_WEIGHT = 3;
const NO_MEASURES = { textLength: 0, linkLength: 0, proseLength: 0, linkCount: 0 };

function addContent(measures, { text, runs }) {
  const weight = isUnspacedCharacter(text[text.length >> 1]) ? UNSPACED_CHARACTER_WEIGHT : 1;
  measures.textLength += text.length * weight;
  for (let index = 0; index < runs.length; index += 1) {
    const { start, end, href } = runs[index];
    if (href === null) continue;
    measures.linkLength += (end - start) * weight;
    if (index === 0 || href !== runs[index - 1].href) measures.linkCount += 1;
  }
}

function measureBlock(block) {
  const { type } = block;
  const measures = { textLength: 0, linkLength: 0, proseLength: 0, linkCount: 0 };
  if (type === 'tableRow') block.cells.forEach((cell) => addContent(measures, cell));
  else addContent(measures, block);

  const plainLength = measures.textLength - measures.linkLength;
  const isProse =
    type === 'paragraph' ? plainLength >= MIN_PROSE_LENGTH : type === 'code' || type === 'tableRow';
  if (isProse) measures.proseLength = plainLength;
  return measures;
}

/** Running totals over a page's blocks, so that any range `{ start, end }` is measured in constant time. */
export class BlockTotals {
  constructor(blocks) {
    this.blockMeasures = blocks.map(measureBlock);
    this.textLengths = new Int32Array(blocks.length + 1);
    this.linkLengths = this.textLengths.slice();
    this.linkCounts = this.textLengths.slice();
    this.proseLengths = this.textLengths.slice();
    this.excludeCollapsed([]);
  }

  /** Leaves the blocks that have a kind out of all lengths. Link counts include every block. */
  excludeCollapsed(kinds) {
    const { blockMeasures, textLengths, linkLengths, linkCounts, proseLengths } = this;
    for (let index = 0; index < blockMeasures.length; index += 1) {
      const measures = kinds[index] ? NO_MEASURES : blockMeasures[index];
      textLengths[index + 1] = textLengths[index] + measures.textLength;
      linkLengths[index + 1] = linkLengths[index] + measures.linkLength;
      proseLengths[index + 1] = proseLengths[index] + measures.proseLength;
      linkCounts[index + 1] = linkCounts[index] + blockMeasures[index].linkCount;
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
