import { MAX_INDENT_DEPTH } from '../pageModel';
import { getIconLabel, getIconSymbol } from './getIconLabel';
import { layOutColumns } from './tableColumns';
import { readTableGrid } from './tableGrid';
import { Gap } from './wordBoundaries';

/** The width in pixels of the spacer image that indents a reply by one level. */
const SPACER_INDENT_WIDTH = 40;

function renderCell(element, writer, renderChildren) {
  const mediaCount = writer.pendingMedia.length;
  renderChildren(element, writer);
  // In a table an icon is the datum, such as a tick for "Yes".
  if (writer.inline.text === '' && writer.pendingMedia.length === mediaCount) {
    writer.inline.addText(getIconSymbol(element) || getIconLabel(element));
  }
}

function addRow({ element: row, cells: gridCells }, table, writer, renderChildren) {
  if (row.attributes.id) writer.addAnchor(row.attributes.id);
  const cells = [];
  gridCells.forEach(({ element, columnIndex, columnSpan }) => {
    if (element.attributes.id) writer.addAnchor(element.attributes.id);
    const { text, runs } = writer.captureContent(() => renderCell(element, writer, renderChildren));
    const isHeader = element.name === 'th' || row.parent.name === 'thead';
    if (text !== '') cells.push({ text, runs, columnIndex, columnSpan, isHeader });
  });
  if (cells.length === 0) return;

  const block = writer.addBlock('tableRow');
  block.table = table;
  block.rowIndex = table.rowCount;
  block.isHeader = cells.every((cell) => cell.isHeader);
  block.cells = cells;
  table.rowCount += 1;
}

export function renderTable(element, writer, renderChildren) {
  const grid = writer.isSingleBlock ? null : readTableGrid(element);
  if (grid === null) {
    renderChildren(element, writer);
    return;
  }
  renderChildren({ children: grid.otherNodes }, writer);
  writer.endBlock();

  const start = writer.blocks.length;
  const table = { id: writer.nextGroupId++, rowCount: 0, columnWidths: [] };
  grid.rows.forEach((row) => addRow(row, table, writer, renderChildren));
  table.columnWidths = layOutColumns(writer.blocks.slice(start));
  renderChildren({ children: grid.hiddenNodes }, writer);
}

function getSpacerIndent(row) {
  const firstCell = row.children.find((child) => child.name === 'td');
  const spacer =
    firstCell?.textLength === 0 ? firstCell.children.find((child) => child.name === 'img') : undefined;
  if (spacer === undefined || !(Number(spacer.attributes.height) <= 1)) return 0;
  const levelCount = Math.round(Number(spacer.attributes.width) / SPACER_INDENT_WIDTH);
  return levelCount > 0 ? Math.min(levelCount, MAX_INDENT_DEPTH) : 0;
}

export function renderLayoutRow(element, writer, renderChildren) {
  const indent = getSpacerIndent(element);
  writer.indentDepth += indent;
  renderChildren(element, writer);
  writer.endBlock();
  writer.indentDepth -= indent;
}

export function renderLayoutCell(element, writer, renderChildren) {
  writer.inline.addGap(Gap.SPACE);
  renderChildren(element, writer);
  writer.inline.addGap(Gap.SPACE);
}
