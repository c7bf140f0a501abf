// 30 insertions at one index fit in a gap, and 8 million gaps fit in a safe integer.
const POSITION_GAP = 2 ** 30;

export function getEndPosition(siblings) {
  return siblings.reduce((maxPosition, { position }) => Math.max(maxPosition, position), 0) + POSITION_GAP;
}

/**
 * Returns the `{ row, position }` changes that insert `row` at `index` of `siblings`, which are sorted and not empty.
 * Only `row` changes while there is a gap. Otherwise the following siblings shift, as few as necessary.
 */
export function getInsertionPositions(siblings, row, index) {
  const lowerBound = index > 0 ? siblings[index - 1].position : siblings[0].position - 2 * POSITION_GAP;
  const rows = [row];
  let nextIndex = index;
  while (nextIndex < siblings.length && siblings[nextIndex].position - lowerBound <= rows.length) {
    rows.push(siblings[nextIndex]);
    nextIndex += 1;
  }
  const step =
    nextIndex < siblings.length
      ? Math.floor((siblings[nextIndex].position - lowerBound) / (rows.length + 1))
      : POSITION_GAP;
  return rows.map((changedRow, offset) => ({ row: changedRow, position: lowerBound + (offset + 1) * step }));
}
