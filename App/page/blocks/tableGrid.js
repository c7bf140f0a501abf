import { MAX_BLOCK_LENGTH } from '../pageModel';
import { getKeyword } from '../tree/element';
import { BLOCK, HEADING, PREFORMATTED, TABLE_PART } from '../tree/tags';
import { getVisibility } from './visibility';

export const MAX_COLUMN_COUNT = 64;
const MAX_CELL_LENGTH = MAX_BLOCK_LENGTH / 2;
const MAX_HEADERLESS_CELL_LENGTH = 400;
const MIN_REGULAR_ROW_SHARE = 0.7;

/**
 * @typedef {{ element: object, columnIndex: number, columnSpan: number }} GridCell
 * @typedef {{ element: object, cells: GridCell[] }} GridRow
 */

/** Sorts what is below `element` into rows of cells, and the other nodes such as the caption. */
function collectRows(element, table, row) {
  for (const child of element.children) {
    if (
      typeof child === 'string' ||
      !((child.flags | child.descendantFlags) & TABLE_PART) ||
      child.name === 'caption'
    ) {
      table.otherNodes.push(child);
    } else if (child.name === 'td' || child.name === 'th') {
      row ??= table.rows[table.rows.push({ element, cells: [] }) - 1];
      if (getVisibility(child, false) === 'visible')
        row.cells.push({ element: child, columnIndex: 0, columnSpan: 1 });
    } else if (getVisibility(child, false) !== 'visible') {
      table.hiddenNodes.push(child);
    } else {
      collectRows(child, table, child.name === 'tr' ? null : row);
    }
  }
}

function parseSpan(value, maxSpan) {
  if (value === undefined) return 1;
  return Math.min(Math.max(Number.parseInt(value, 10) || 1, 1), maxSpan);
}

/** Gives each cell its column, past the cells that span down from earlier rows. */
function assignColumns(rows) {
  const maxColumnSpan = rows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    MAX_COLUMN_COUNT / 4,
  );
  const firstFreeRows = [];
  return rows.every(({ cells }, rowIndex) => {
    let columnIndex = 0;
    return cells.every((cell) => {
      const { colspan, rowspan } = cell.element.attributes;
      while (firstFreeRows[columnIndex] > rowIndex) columnIndex += 1;
      cell.columnIndex = columnIndex;
      cell.columnSpan = parseSpan(colspan, maxColumnSpan);
      const firstFreeRow = rowspan === '0' ? rows.length : rowIndex + parseSpan(rowspan, rows.length);
      const end = columnIndex + cell.columnSpan;
      for (; columnIndex < end; columnIndex += 1) firstFreeRows[columnIndex] = firstFreeRow;
      return end <= MAX_COLUMN_COUNT;
    });
  });
}

function countFilledCells({ cells }) {
  return cells.filter(({ element }) => element.textLength > 0).length;
}

function holdsData(rows) {
  const cells = rows.flatMap((row) => row.cells).map((cell) => cell.element);
  const fitsGrid = ({ descendantFlags, textLength }) =>
    !(descendantFlags & (TABLE_PART | PREFORMATTED)) && textLength <= MAX_CELL_LENGTH;
  if (!cells.every(fitsGrid) || !rows.some((row) => countFilledCells(row) >= 2)) return false;
  if (cells.some(({ name, parent }) => name === 'th' || parent.parent?.name === 'thead')) return true;

  const isPageArea = ({ descendantFlags, textLength }) =>
    descendantFlags & BLOCK && textLength > MAX_HEADERLESS_CELL_LENGTH / (descendantFlags & HEADING ? 4 : 1);
  const filledCounts = rows.map(countFilledCells).filter((count) => count > 0);
  const regularRowCount = filledCounts.filter((count) => count >= 2).length;
  const isRegular =
    regularRowCount >= 2 && regularRowCount >= (filledCounts.length - 1) * MIN_REGULAR_ROW_SHARE;
  return isRegular && !cells.some(isPageArea);
}

/**
 * @param {import('../tree/element').Element} element
 * @returns {{ rows: GridRow[], otherNodes: unknown[], hiddenNodes: unknown[] } | null} Null for a
 *   table that only lays out the page, or that no phone could show as a grid.
 */
export function readTableGrid(element) {
  if (['presentation', 'none'].includes(getKeyword(element, 'role'))) return null;
  const table = { rows: [], otherNodes: [], hiddenNodes: [] };
  collectRows(element, table, null);
  return holdsData(table.rows) && assignColumns(table.rows) ? table : null;
}
