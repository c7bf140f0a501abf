// A table's id index and row count are computed on first use, then passed from each version of the table to the next.
const indexesByTable = new WeakMap();
const rowCountsByTable = new WeakMap();

function updateIndex({ keysById, partitionsByKey }, { previous, next }) {
  const previousRows = previous?.rows ?? [];
  const nextRows = next?.rows ?? [];
  let start = 0;
  while (start < previousRows.length && previousRows[start].id === nextRows[start]?.id) start += 1;
  previousRows.slice(start).forEach((row) => keysById.delete(row.id));
  nextRows.slice(start).forEach((row) => keysById.set(row.id, next.key));
  if (next) partitionsByKey.set(next.key, next);
  else partitionsByKey.delete(previous.key);
}

/** Returns the partition that holds the row `id`, or undefined. */
export function findPartition(partitions, id) {
  if (!indexesByTable.has(partitions)) {
    const index = { keysById: new Map(), partitionsByKey: new Map() };
    partitions.forEach((next) => updateIndex(index, { next }));
    indexesByTable.set(partitions, index);
  }
  const { keysById, partitionsByKey } = indexesByTable.get(partitions);
  return partitionsByKey.get(keysById.get(id));
}

export function countRows(partitions) {
  if (!rowCountsByTable.has(partitions)) {
    const rowCount = partitions.reduce((total, partition) => total + partition.rows.length, 0);
    rowCountsByTable.set(partitions, rowCount);
  }
  return rowCountsByTable.get(partitions);
}

/** Gives the caches of `partitions` to `nextPartitions`, which is the result of `replacements`. */
export function transferCaches(partitions, nextPartitions, replacements) {
  const rowCount = replacements.reduce(
    (total, { previous, next }) => total + (next?.rows.length ?? 0) - (previous?.rows.length ?? 0),
    countRows(partitions),
  );
  rowCountsByTable.set(nextPartitions, rowCount);

  const index = indexesByTable.get(partitions);
  if (!index) return;
  replacements.forEach((replacement) => updateIndex(index, replacement));
  indexesByTable.delete(partitions);
  indexesByTable.set(nextPartitions, index);
}
