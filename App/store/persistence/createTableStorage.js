import { createPartition } from '../tables/partitions';
import { restorePartitions, selectPartitions } from '../tables/tablesSlice';
import { TABLES } from '../tables/tableSchemas';
import { filterChildKeys } from './storedValues';

/** Mirrors the tables of `store` in storage, one value per partition. */
export function createTableStorage({ store, readValues, writeQueue }) {
  // The partitions that storage holds once the queue is empty, apart from those not read yet.
  const storedTables = new Map(TABLES.map((schema) => [schema, selectPartitions(store.getState(), schema)]));

  function writeDifference(storedPartitions, partitions) {
    // Most changes are near the end of a table, so the common start is skipped.
    const commonLength = Math.min(storedPartitions.length, partitions.length);
    let start = 0;
    while (start < commonLength && partitions[start] === storedPartitions[start]) start += 1;

    const obsoletePartitions = new Map(
      storedPartitions.slice(start).map((partition) => [partition.key, partition]),
    );
    partitions.slice(start).forEach((partition) => {
      if (obsoletePartitions.get(partition.key) !== partition)
        writeQueue.enqueueWrite(partition.key, partition.rows);
      obsoletePartitions.delete(partition.key);
    });
    obsoletePartitions.forEach(({ key }) => writeQueue.enqueueRemoval(key));
  }

  async function readPartitions(schema, keys) {
    const isValidRow = (row) => typeof row?.id === 'string' && schema.isValidRow(row);
    const rowsByKey = await readValues(
      keys,
      (rows) => Array.isArray(rows) && rows.length > 0 && rows.every(isValidRow),
    );
    return [...rowsByKey].map(([key, rows]) => createPartition(schema, rows, key));
  }

  return {
    /** Adds the stored rows of all `schemas` to the store, or of none if a read fails. */
    async loadTables(schemas, storedKeys) {
      const tables = await Promise.all(
        schemas.map((schema) => readPartitions(schema, filterChildKeys(storedKeys, schema.name))),
      );
      schemas.forEach((schema, index) => {
        storedTables.set(schema, tables[index].concat(storedTables.get(schema)));
        store.dispatch(restorePartitions(schema, tables[index]));
      });
    },

    writeChangedPartitions() {
      storedTables.forEach((storedPartitions, schema) => {
        const partitions = selectPartitions(store.getState(), schema);
        if (partitions === storedPartitions) return;
        storedTables.set(schema, partitions);
        writeDifference(storedPartitions, partitions);
      });
    },
  };
}
