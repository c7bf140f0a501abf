export const CELL_GAP = 14;

/** In a table that scrolls, each column leaves room to see that another follows. */
const MAX_COLUMN_VIEWPORT_SHARE = 0.62;

const sumWidths = (widths) => widths.reduce((total, width) => total + width, 0);

function fitColumns(minWidths, maxWidths, availableWidth) {
  const minTotal = sumWidths(minWidths);
  const maxTotal = sumWidths(maxWidths);
  if (maxTotal <= availableWidth) return maxWidths.map((width) => (width * availableWidth) / maxTotal);
  if (minTotal > availableWidth) {
    const widthLimit = availableWidth * MAX_COLUMN_VIEWPORT_SHARE;
    return minWidths.map((width, index) => Math.max(width, Math.min(maxWidths[index], widthLimit)));
  }
  const growthShare = (availableWidth - minTotal) / (maxTotal - minTotal);
  return minWidths.map((width, index) => width + (maxWidths[index] - width) * growthShare);
}

/**
 * Returns the x coordinate at which each column starts, and then that of the table's end plus one `CELL_GAP`. A table
 * fills `availableWidth` if wrapping its widest columns makes it fit, and is wider otherwise.
 *
 * @param {import('./measureColumns').ColumnSize[]} columnSizes
 */
export function getColumnEdges(columnSizes, { em, availableWidth }) {
  const widths = fitColumns(
    columnSizes.map(({ min }) => min * em + CELL_GAP),
    columnSizes.map(({ max }) => max * em + CELL_GAP),
    availableWidth + CELL_GAP,
  );
  const edges = [0];
  widths.forEach((width, index) => edges.push(edges[index] + width));
  return edges.map((edge) => Math.round(edge));
}
