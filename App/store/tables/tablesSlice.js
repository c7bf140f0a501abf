import { createAction } from '@reduxjs/toolkit';
import { addRows, assembleTable, findRow, memoizeByPartition, mergeRows, omitRows } from './partitions';
import { countRows } from './tableCaches';
import { TABLES } from './tableSchemas';

const INITIAL_STATE = Object.fromEntries(TABLES.map((schema) => [schema.name, []]));

const setPartitions = createAction('tables/setPartitions');

// Not `createSlice`, because Immer would visit and freeze every row.
export function tablesReducer(state = INITIAL_STATE, action) {
  return setPartitions.match(action) ? { ...state, [action.payload.name]: action.payload.partitions } : state;
}

export function selectPartitions(state, schema) {
  return state.tables[schema.name];
}

/** Rows are immutable, so a row is unchanged for as long as this returns the same object. */
export function selectRow(state, schema, id) {
  return findRow(selectPartitions(state, schema), id);
}

export function selectRowCount(state, schema) {
  return countRows(selectPartitions(state, schema));
}

const getPendingRows = memoizeByPartition((rows) => rows.filter((row) => row.isPending));

/** Returns up to `maxRowCount` rows that the server has not confirmed. It scans only partitions that have changed. */
export function selectPendingRows(state, schema, maxRowCount = Infinity) {
  const pendingRows = [];
  for (const partition of selectPartitions(state, schema)) {
    if (pendingRows.length >= maxRowCount) break;
    pendingRows.push(...getPendingRows(partition));
  }
  return pendingRows.slice(0, maxRowCount);
}

function createTableThunk(updateTable) {
  return (schema, argument) => (dispatch, getState) => {
    const partitions = selectPartitions(getState(), schema);
    const nextPartitions = updateTable(schema, partitions, argument);
    if (nextPartitions !== partitions)
      dispatch(setPartitions({ name: schema.name, partitions: nextPartitions }));
  };
}

/** `insertRows(schema, rows)` adds rows with new ids. Unlike the next two, it also works before the table has loaded. */
export const insertRows = createTableThunk(addRows);

/** `upsertRows(schema, rows)` stores rows exactly as given, in place of any with the same ids. */
export const upsertRows = createTableThunk(mergeRows);

/** `removeRows(schema, ids)` drops rows and leaves no tombstones. It ignores unknown ids. */
export const removeRows = createTableThunk(omitRows);

/** `restorePartitions(schema, storedPartitions)` adds what was read from storage to the rows inserted meanwhile. */
export const restorePartitions = createTableThunk((schema, partitions, storedPartitions) =>
  assembleTable(schema, storedPartitions.concat(partitions)),
);
