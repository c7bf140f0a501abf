import { filterRows } from '../../../store/tables/partitions';
import {
  HISTORY_CLEARS,
  HISTORY_ENTRIES,
  HISTORY_TABLES,
  HISTORY_TOMBSTONES,
} from '../../../store/tables/tableSchemas';
import {
  removeRows,
  selectPartitions,
  selectPendingRows,
  selectRow,
  upsertRows,
} from '../../../store/tables/tablesSlice';
import { removeEntriesInRange } from '../../history/historyThunks';
import { pruneHistory } from '../../history/pruneHistory';
import { markAsSent } from './markAsSent';

const getIds = (rows) => rows.map((row) => row.id);
const getDeletedIds = (entries) => getIds(entries.filter((entry) => entry.deleted));

function storeServerEntries(entries) {
  return (dispatch) => {
    const liveEntries = entries.filter((entry) => !entry.deleted);
    dispatch(upsertRows(HISTORY_ENTRIES, liveEntries));
    dispatch(removeRows(HISTORY_ENTRIES, getDeletedIds(entries)));
  };
}

/** Clears and tombstones go first, so that a long upload does not delay a deletion. */
function selectQueue(state) {
  return HISTORY_TABLES.flatMap((schema) => selectPendingRows(state, schema).map((row) => ({ schema, row })));
}

/** Whether a tombstone or Clear is queued or sent, as opposed to made while history did not sync. */
const isShared = (deletion) => deletion?.isPending || deletion?.version !== undefined;

/** Selects the pulled `entries` that the device neither has nor has deleted. */
function selectNewEntries(state, entries) {
  const clears = filterRows(selectPartitions(state, HISTORY_CLEARS), isShared);
  const isDeleted = ({ id, visitedAt }) =>
    isShared(selectRow(state, HISTORY_TOMBSTONES, id)) ||
    clears.some(({ startAt, endAt }) => visitedAt >= startAt && visitedAt <= endAt);
  const isStored = ({ id, version }) => selectRow(state, HISTORY_ENTRIES, id)?.version === version;
  return entries.filter((entry) => entry.deleted || !(isStored(entry) || isDeleted(entry)));
}

function applyPage({ historyEntries, historyClears }) {
  return (dispatch, getState) => {
    historyClears.forEach((clear) => dispatch(removeEntriesInRange(clear)));
    dispatch(removeRows(HISTORY_CLEARS, getIds(historyClears)));
    dispatch(removeRows(HISTORY_TOMBSTONES, getDeletedIds(historyEntries)));
    const newEntries = selectNewEntries(getState(), historyEntries);
    dispatch(storeServerEntries(newEntries));
    dispatch(pruneHistory());
    return newEntries.length;
  };
}

function applyResults(results) {
  return (dispatch) => {
    const getRows = (table) =>
      results.filter(({ schema }) => schema === table).map(({ row, winner }) => markAsSent(row, winner));
    dispatch(storeServerEntries(getRows(HISTORY_ENTRIES)));
    dispatch(upsertRows(HISTORY_TOMBSTONES, getRows(HISTORY_TOMBSTONES)));
    dispatch(upsertRows(HISTORY_CLEARS, getRows(HISTORY_CLEARS)));
  };
}

/** @type {import('./collections').Collection} */
export const historyCollection = { name: 'history', selectQueue, applyPage, applyResults };
