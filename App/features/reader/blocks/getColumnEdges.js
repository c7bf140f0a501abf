export const CELL_GAP = 14;

/** A column that wraps keeps at least this many characters on a line. */
const MIN_WRAPPED_COLUMN_WIDTH = 12;
/** In a table that scrolls, each column leaves room to see that another follows. */
const MAX_COLUMN_VIEWPORT_SHARE = 0.62;

const sumWidths = (widths) => widths.reduce((total, width) => total + width, 0);

function fitColumns(columnWidths, characterWidth, availableWidth) {
  // The extra character allows for short cells of wide letters, and for bold headers.
  const toPoints = (characterCount) => (characterCount + 1) * characterWidth + CELL_GAP;
  const fullWidths = columnWidths.map(toPoints);
  const fullTotal = sumWidths(fullWidths);
  if (fullTotal <= availableWidth) return fullWidths.map((width) => (width * availableWidth) / fullTotal);

  const minWidths = columnWidths.map((width) => toPoints(Math.min(width, MIN_WRAPPED_COLUMN_WIDTH)));
  const minTotal = sumWidths(minWidths);
  if (minTotal > availableWidth) {
    const maxWidth = availableWidth * MAX_COLUMN_VIEWPORT_SHARE;
    return fullWidths.map((width, index) => Math.max(minWidths[index], Math.min(width, maxWidth)));
  }
  const growthShare = (availableWidth - minTotal) / (fullTotal - minTotal);
  return minWidths.map((width, index) => width + (fullWidths[index] - width) * growthShare);
}

/**
 * Returns the x coordinate of each column's edge, from 0 to the table's width. A table fills `availableWidth` if
 * wrapping its widest columns makes it fit, and is wider otherwise.
 *
 * @param {number[]} columnWidths In characters.
 */
export function getColumnEdges(columnWidths, { characterWidth, availableWidth }) {
  const edges = [0];
  fitColumns(columnWidths, characterWidth, availableWidth).forEach((width, index) =>
    edges.push(edges[index] + width),
  );
  return edges.map((edge) => Math.round(edge));
}
