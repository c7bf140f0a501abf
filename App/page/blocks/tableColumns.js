import { NO_RUNS } from './InlineBuffer';
import { MAX_COLUMN_COUNT } from './tableGrid';
import { getLongestLineWidth } from './textMetrics';

const MIN_COLUMN_WIDTH = 2;
const MAX_COLUMN_WIDTH = 32;

function createEmptyCell(columnIndex, end) {
  return { text: '', runs: NO_RUNS, columnIndex, columnSpan: end - columnIndex, isHeader: false };
}

/** Maps each column edge to its index once the columns in which no text starts are removed. */
function mapColumnEdges(rows) {
  const isUsed = new Array(MAX_COLUMN_COUNT).fill(false);
  rows.forEach((row) => row.cells.forEach((cell) => (isUsed[cell.columnIndex] = true)));
  const edges = [0];
  isUsed.forEach((isColumnUsed, index) => edges.push(edges[index] + (isColumnUsed ? 1 : 0)));
  return edges;
}

function fillRow(cells, edges) {
  const filledCells = [];
  let nextIndex = 0;
  cells.forEach((cell) => {
    const end = edges[cell.columnIndex + cell.columnSpan];
    cell.columnIndex = edges[cell.columnIndex];
    cell.columnSpan = end - cell.columnIndex;
    if (cell.columnIndex > nextIndex) filledCells.push(createEmptyCell(nextIndex, cell.columnIndex));
    filledCells.push(cell);
    nextIndex = end;
  });
  if (nextIndex < edges[MAX_COLUMN_COUNT])
    filledCells.push(createEmptyCell(nextIndex, edges[MAX_COLUMN_COUNT]));
  return filledCells;
}

function widenColumns(widths, { text, columnIndex, columnSpan }) {
  const end = columnIndex + columnSpan;
  let currentWidth = 0;
  for (let index = columnIndex; index < end; index += 1) currentWidth += widths[index];
  if (currentWidth >= MAX_COLUMN_WIDTH || currentWidth >= text.length * 2) return;
  const missingWidth = Math.min(getLongestLineWidth(text), MAX_COLUMN_WIDTH) - currentWidth;
  if (missingWidth <= 0) return;
  for (let index = columnIndex; index < end; index += 1)
    widths[index] += Math.ceil(missingWidth / columnSpan);
}

/**
 * Removes the empty columns of `rows`, fills the gaps between their cells, and sizes the columns.
 *
 * @param {import('../pageModel').TableRowBlock[]} rows Holding only the cells that have text.
 * @returns {number[]} The column widths, in characters.
 */
export function layOutColumns(rows) {
  const edges = mapColumnEdges(rows);
  const widths = new Array(edges[MAX_COLUMN_COUNT]).fill(MIN_COLUMN_WIDTH);
  const spanningCells = [];
  rows.forEach((row) => {
    row.cells = fillRow(row.cells, edges);
    row.cells.forEach((cell) =>
      cell.columnSpan > 1 ? spanningCells.push(cell) : widenColumns(widths, cell),
    );
  });
  spanningCells.forEach((cell) => widenColumns(widths, cell));
  return widths;
}
