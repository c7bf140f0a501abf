import {
  HISTORY_CLEARS,
  HISTORY_ENTRIES,
  HISTORY_TABLES,
  HISTORY_TOMBSTONES,
} from '../../../store/tables/tableSchemas';
import { removeRows, selectPendingRows, selectRow, upsertRows } from '../../../store/tables/tablesSlice';
import { removeEntriesInRange } from '../../history/historyThunks';
import { pruneHistory } from '../../history/pruneHistory';

const getIds = (rows) => rows.map((row) => row.id);

function storeServerEntries(entries) {
  return (dispatch) => {
    const liveEntries = entries.filter((entry) => !entry.deleted);
    const deletedIds = getIds(entries.filter((entry) => entry.deleted));
    dispatch(upsertRows(HISTORY_ENTRIES, liveEntries));
    dispatch(removeRows(HISTORY_ENTRIES, deletedIds));
    dispatch(removeRows(HISTORY_TOMBSTONES, deletedIds));
  };
}

function storeServerClears(clears) {
  return (dispatch) => {
    clears.forEach((clear) => dispatch(removeEntriesInRange(clear)));
    dispatch(removeRows(HISTORY_CLEARS, getIds(clears)));
  };
}

/** Clears and tombstones go first, so that a long upload does not delay a deletion. */
function selectQueue(state) {
  return HISTORY_TABLES.flatMap((schema) => selectPendingRows(state, schema).map((row) => ({ schema, row })));
}

/** Selects the pulled `entries` that the device neither has nor has queued a deletion for. */
function selectNewEntries(state, entries) {
  const queuedClears = selectPendingRows(state, HISTORY_CLEARS);
  const isDeletionQueued = ({ id, visitedAt }) =>
    selectRow(state, HISTORY_TOMBSTONES, id)?.isPending ||
    queuedClears.some(({ startAt, endAt }) => visitedAt >= startAt && visitedAt <= endAt);
  const isStored = ({ id, version }) => selectRow(state, HISTORY_ENTRIES, id)?.version === version;
  return entries.filter((entry) => entry.deleted || !(isStored(entry) || isDeletionQueued(entry)));
}

function applyPage({ historyEntries, historyClears }) {
  return (dispatch, getState) => {
    dispatch(storeServerClears(historyClears));
    const newEntries = selectNewEntries(getState(), historyEntries);
    dispatch(storeServerEntries(newEntries));
    dispatch(pruneHistory());
    return newEntries.length;
  };
}

function applyResults(results) {
  return (dispatch) => {
    const getWinner = ({ row, winner }) => winner ?? { ...row, isPending: false };
    dispatch(storeServerEntries(results.filter(({ schema }) => schema !== HISTORY_CLEARS).map(getWinner)));
    dispatch(storeServerClears(results.filter(({ schema }) => schema === HISTORY_CLEARS).map(getWinner)));
  };
}

/** @type {import('./collections').Collection} */
export const historyCollection = { name: 'history', selectQueue, applyPage, applyResults };
