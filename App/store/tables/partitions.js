import { nanoid } from '@reduxjs/toolkit';
import { findPartition, transferCaches } from './tableCaches';

/**
 * A table is an immutable array of partitions in ascending `group` order. Each partition is one stored value.
 *
 * @typedef {{ key: string, group: number, reservedBytes: number, rows: object[] }} Partition
 */

export const MAX_VALUE_BYTES = 500_000;

/** Applies `replacements`, each `{ previous, next }`. One without `previous` adds, and one without `next` removes. */
function replacePartitions(partitions, replacements) {
  if (replacements.length === 0) return partitions;
  const nextPartitions = partitions.slice();
  for (const { previous, next } of replacements) {
    if (previous && next) nextPartitions[nextPartitions.lastIndexOf(previous)] = next;
    else if (previous) nextPartitions.splice(nextPartitions.indexOf(previous), 1);
    else nextPartitions.splice(findGroupEnd(nextPartitions, next.group), 0, next);
  }
  transferCaches(partitions, nextPartitions, replacements);
  return nextPartitions;
}

function findGroupEnd(partitions, group) {
  let endIndex = partitions.length;
  while (endIndex > 0 && partitions[endIndex - 1].group > group) endIndex -= 1;
  return endIndex;
}

function findPartitionWithCapacity(partitions, group, byteCount) {
  for (let index = findGroupEnd(partitions, group) - 1; partitions[index]?.group === group; index -= 1) {
    if (partitions[index].reservedBytes + byteCount <= MAX_VALUE_BYTES) return partitions[index];
  }
  return undefined;
}

function splitByCapacity(schema, rows) {
  const chunks = [];
  let freeBytes = 0;
  rows.forEach((row) => {
    const byteCount = schema.getReservedBytes(row);
    if (byteCount > freeBytes) {
      chunks.push([]);
      freeBytes = MAX_VALUE_BYTES;
    }
    chunks[chunks.length - 1].push(row);
    freeBytes -= byteCount;
  });
  return chunks;
}

/** Returns a Map from each result of `getKey` to its items. Hermes has no `Map.groupBy`. */
export function groupItems(items, getKey) {
  const groups = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** A new partition gets a random key, so writing it never overwrites a value that has not been read. */
export function createPartition(schema, rows, key) {
  const group = schema.getGroup(rows[0]);
  const reservedBytes = rows.reduce((total, row) => total + schema.getReservedBytes(row), 0);
  return { key: key ?? `${schema.name}/${group}.${nanoid(12)}`, group, reservedBytes, rows };
}

function createReplacement(schema, previous, rows) {
  return { previous, next: rows.length > 0 ? createPartition(schema, rows, previous?.key) : undefined };
}

export function findRow(partitions, id) {
  return findPartition(partitions, id)?.rows.find((row) => row.id === id);
}

/** Adds `rows`, whose ids must be new to the table. */
export function addRows(schema, partitions, rows) {
  const replacements = [...groupItems(rows, schema.getGroup)].flatMap(([group, groupRows]) => {
    const openPartition = findPartitionWithCapacity(partitions, group, schema.getReservedBytes(groupRows[0]));
    const chunks = splitByCapacity(schema, (openPartition?.rows ?? []).concat(groupRows));
    return chunks.map((chunk, index) =>
      createReplacement(schema, index === 0 ? openPartition : undefined, chunk),
    );
  });
  return replacePartitions(partitions, replacements);
}

/** Replaces the rows of each partition that holds one of `ids` with `transformRows(rows)`. */
function rewritePartitions(schema, partitions, ids, transformRows) {
  const affectedPartitions = new Set(ids.map((id) => findPartition(partitions, id)).filter(Boolean));
  return replacePartitions(
    partitions,
    [...affectedPartitions].map((partition) =>
      createReplacement(schema, partition, transformRows(partition.rows)),
    ),
  );
}

export function omitRows(schema, partitions, ids) {
  const omittedIds = new Set(ids);
  return rewritePartitions(schema, partitions, ids, (rows) => rows.filter((row) => !omittedIds.has(row.id)));
}

/** Adds or replaces `rows`. A replaced row stays in its partition, unless its group changes or its reservation grows. */
export function mergeRows(schema, partitions, rows) {
  const unplacedRows = new Map(rows.map((row) => [row.id, row]));

  function replaceRow(storedRow) {
    const row = unplacedRows.get(storedRow.id);
    if (!row) return storedRow;
    const mustMove =
      schema.getGroup(row) !== schema.getGroup(storedRow) ||
      schema.getReservedBytes(row) > schema.getReservedBytes(storedRow);
    if (mustMove) return null;
    unplacedRows.delete(row.id);
    return row;
  }

  const nextPartitions = rewritePartitions(schema, partitions, [...unplacedRows.keys()], (storedRows) =>
    storedRows.map(replaceRow).filter(Boolean),
  );
  return addRows(schema, nextPartitions, [...unplacedRows.values()]);
}

/** Orders partitions from storage into a table. A kill while a row moved can leave two copies, of which one stays. */
export function assembleTable(schema, partitions) {
  const seenIds = new Set();
  const isFirstCopy = (row) => !seenIds.has(row.id) && seenIds.add(row.id);
  const sortedPartitions = [...partitions].sort((first, second) => first.group - second.group);
  const replacements = sortedPartitions.flatMap((partition) => {
    const rows = partition.rows.filter(isFirstCopy);
    return rows.length < partition.rows.length ? [createReplacement(schema, partition, rows)] : [];
  });
  return replacePartitions(sortedPartitions, replacements);
}

/** Concatenates `getRows(partition)` over a table. On Hermes this is faster than `flatMap`. */
export function collectRows(partitions, getRows) {
  return [].concat(...partitions.map(getRows));
}

export function filterRows(partitions, isMatch) {
  return collectRows(partitions, (partition) => partition.rows.filter(isMatch));
}

/** Returns a function of a partition that computes `deriveValue(rows)` once for each partition. */
export function memoizeByPartition(deriveValue) {
  const valuesByPartition = new WeakMap();
  return (partition) => {
    if (!valuesByPartition.has(partition)) valuesByPartition.set(partition, deriveValue(partition.rows));
    return valuesByPartition.get(partition);
  };
}
