import { getLongestLineWidth } from '../../../page/blocks/textMetrics';
import { MONO_CHARACTER_WIDTH_EM } from '../typography';

/**
 * @typedef {object} ColumnSize Estimated widths of a column's text, in em.
 * @property {number} min Breaks no word.
 * @property {number} max Wraps only cells that are longer than a line of prose.
 */

const MAX_SAMPLED_ROW_COUNT = 100;
const MAX_LINE_LENGTH = 80;
const MAX_WORD_LENGTH = 24;
/** A column of sentences keeps at least this many characters on a line. */
const MIN_WRAPPED_LENGTH = 12;
const CHARACTER_WIDTH_EM = 0.54;
const WIDE_CHARACTER_EXTRA_EM = 0.22;
const BOLD_SCALE = 1.06;
const COLUMN_PADDING_EM = 0.3;

// A line can break at a space, after a hyphen, and between any two Chinese or Japanese characters.
const WORD_SEPARATOR = /[\s\-\u2e80-\u9fff]+/;
const WIDE_CHARACTERS = /[A-Zmw%@]/g;

const sizesByTable = new WeakMap();

function estimateWordWidth(word, isBold) {
  const wideCount = word.match(WIDE_CHARACTERS)?.length ?? 0;
  const width =
    (word.length * CHARACTER_WIDTH_EM + wideCount * WIDE_CHARACTER_EXTRA_EM) * (isBold ? BOLD_SCALE : 1);
  return Math.max(width, word.length * MONO_CHARACTER_WIDTH_EM);
}

function measureRows(rows, columnWidths) {
  const wordWidths = columnWidths.map(() => 0);
  const lineLengths = [...columnWidths];
  for (const { text, columnIndex, columnSpan, isHeader } of rows.flatMap((row) => row.cells)) {
    if (columnSpan > 1) continue;
    const longestWord = text
      .split(WORD_SEPARATOR)
      .reduce((longest, word) => (word.length > longest.length ? word : longest));
    const width = estimateWordWidth(longestWord.slice(0, MAX_WORD_LENGTH), isHeader);
    wordWidths[columnIndex] = Math.max(wordWidths[columnIndex], width);
    lineLengths[columnIndex] = Math.max(
      lineLengths[columnIndex],
      Math.min(getLongestLineWidth(text), MAX_LINE_LENGTH),
    );
  }
  return lineLengths.map((length, index) => ({
    min:
      Math.max(wordWidths[index], Math.min(length, MIN_WRAPPED_LENGTH) * CHARACTER_WIDTH_EM) +
      COLUMN_PADDING_EM,
    max: Math.max(wordWidths[index], length * CHARACTER_WIDTH_EM) + COLUMN_PADDING_EM,
  }));
}

/**
 * Sizes the columns of the table that has a row at `blockIndex`. Rows mount one by one, so no layout can do it.
 *
 * @returns {ColumnSize[]}
 */
export function measureColumns(blocks, blockIndex) {
  const { table, rowIndex } = blocks[blockIndex];
  if (!sizesByTable.has(table)) {
    const start = blockIndex - rowIndex;
    const rows = blocks.slice(start, start + Math.min(table.rowCount, MAX_SAMPLED_ROW_COUNT));
    sizesByTable.set(table, measureRows(rows, table.columnWidths));
  }
  return sizesByTable.get(table);
}
