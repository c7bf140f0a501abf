import * as fc from 'fast-check';
import {
  assembleTable,
  createPartition,
  filterRows,
  findRow,
  MAX_VALUE_BYTES,
  mergeRows,
  omitRows,
} from './partitions';
import { countRows } from './tableCaches';

const SCHEMA = { name: 'rows', getGroup: (row) => row.group, getReservedBytes: (row) => row.byteCount };

const idArbitrary = fc.nat(30).map(String);
const rowArbitrary = fc.record({
  id: idArbitrary,
  group: fc.nat(2),
  byteCount: fc.constantFrom(100_000, 240_000),
});
const stepsArbitrary = fc.array(
  fc.record({ rows: fc.array(rowArbitrary), omittedIds: fc.array(idArbitrary) }),
);

/** Returns every version of a table, each with the Map of rows that it should hold. */
function applySteps(steps) {
  const expectedRows = new Map();
  let partitions = [];
  return steps.map(({ rows, omittedIds }) => {
    partitions = omitRows(SCHEMA, mergeRows(SCHEMA, partitions, rows), omittedIds);
    rows.forEach((row) => expectedRows.set(row.id, row));
    omittedIds.forEach((id) => expectedRows.delete(id));
    return { partitions, expectedRows: new Map(expectedRows) };
  });
}

function checkEveryVersion(checkVersion) {
  fc.assert(fc.property(stepsArbitrary, (steps) => applySteps(steps).forEach(checkVersion)));
}

test('holds the same rows as a Map after any changes', () => {
  checkEveryVersion(({ partitions, expectedRows }) => {
    expect(filterRows(partitions, () => true)).toHaveLength(expectedRows.size);
    expect(countRows(partitions)).toBe(expectedRows.size);
    expectedRows.forEach((row, id) => expect(findRow(partitions, id)).toBe(row));
  });
});

test('keeps rows in group order after any changes', () => {
  checkEveryVersion(({ partitions }) => {
    const groups = filterRows(partitions, () => true).map((row) => row.group);
    expect(groups).toEqual([...groups].sort());
  });
});

test('keeps partitions within their capacity after any changes', () => {
  checkEveryVersion(({ partitions }) => {
    expect(partitions.filter((partition) => partition.reservedBytes > MAX_VALUE_BYTES)).toEqual([]);
  });
});

test('reads the same rows for an upsert, whatever the size of the table', () => {
  function countIdReads(rowCount) {
    let readCount = 0;
    const createRow = (index) => ({
      get id() {
        readCount += 1;
        return String(index);
      },
      group: 0,
      byteCount: 5000,
    });
    const rows = Array.from({ length: rowCount }, (_, index) => createRow(index));
    const partitions = mergeRows(SCHEMA, [], rows);
    readCount = 0;
    mergeRows(SCHEMA, partitions, [createRow(7), createRow(-1)]);
    return readCount;
  }

  expect(countIdReads(20_000)).toBe(countIdReads(200));
});

test('keeps one copy of a row that storage holds twice', () => {
  const storedPartitions = [1, 0].map((group) => createPartition(SCHEMA, [{ id: 'a', group, byteCount: 1 }]));

  expect(assembleTable(SCHEMA, storedPartitions)).toMatchObject([{ rows: [{ id: 'a', group: 0 }] }]);
});
