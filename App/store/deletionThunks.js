import { UNDO_TIMEOUT_MS } from '../components/undoTimeout';
import { selectSyncedCollections } from '../features/sync/syncSelectors';
import { createTimestamp } from './replicaSlice';
import { filterRows } from './tables/partitions';
import {
  BOOKMARKS,
  DAY_MS,
  HISTORY_CLEARS,
  HISTORY_ENTRIES,
  HISTORY_TOMBSTONES,
} from './tables/tableSchemas';
import { removeRows, selectPartitions, selectRow, upsertRows } from './tables/tablesSlice';
import { hideRow, selectHiddenIds, unhideRow } from './undoableDeletionsSlice';

const UNSYNCED_TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

// The toast starts its own timer only once it has rendered, and its Undo must work until it hides.
const COMMIT_DELAY_MS = UNDO_TIMEOUT_MS + 500;

export function tombstoneBookmarks(ids) {
  return (dispatch, getState) => {
    const rows = ids.map((id) => selectRow(getState(), BOOKMARKS, id)).filter((row) => row && !row.deleted);
    const tombstones = rows.map((row) => ({
      ...row,
      title: '',
      url: null,
      deleted: true,
      updatedAt: dispatch(createTimestamp(row.updatedAt)),
      isPending: selectSyncedCollections(getState()).bookmarks,
    }));
    dispatch(upsertRows(BOOKMARKS, tombstones));
  };
}

function tombstoneHistoryEntries(ids) {
  return (dispatch, getState) => {
    const updatedAt = dispatch(createTimestamp());
    const isPending = selectSyncedCollections(getState()).history;
    const tombstones = ids.map((id) => ({ id, deleted: true, updatedAt, isPending }));
    dispatch(upsertRows(HISTORY_TOMBSTONES, tombstones));
    dispatch(removeRows(HISTORY_ENTRIES, ids));
  };
}

function commitDeletion(schema, id) {
  return (dispatch, getState) => {
    if (!selectHiddenIds(getState(), schema).includes(id)) return;
    dispatch(schema === BOOKMARKS ? tombstoneBookmarks([id]) : tombstoneHistoryEntries([id]));
    dispatch(unhideRow({ tableName: schema.name, id }));
  };
}

/** Hides a bookmark or history entry, which becomes a tombstone when Undo expires. Returns the function that undoes. */
export function deleteRowWithUndo(schema, id) {
  return (dispatch) => {
    dispatch(hideRow({ tableName: schema.name, id }));
    const commitTimer = setTimeout(() => dispatch(commitDeletion(schema, id)), COMMIT_DELAY_MS);
    return function undoDeletion() {
      clearTimeout(commitTimer);
      dispatch(unhideRow({ tableName: schema.name, id }));
    };
  };
}

/** Completes the deletions whose Undo was on offer when the app last ended. */
export function commitInterruptedDeletions(schema) {
  return (dispatch, getState) => {
    selectHiddenIds(getState(), schema).forEach((id) => dispatch(commitDeletion(schema, id)));
  };
}

/** Drops the old tombstones or Clear ranges that are not queued for sync. */
export function pruneTombstones(schema) {
  return (dispatch, getState) => {
    const cutoffTime = dispatch(createTimestamp()) - UNSYNCED_TOMBSTONE_RETENTION_MS;

    const isExpired = (row) =>
      (row.deleted || schema === HISTORY_CLEARS) && !row.isPending && row.updatedAt < cutoffTime;
    const expiredIds = filterRows(selectPartitions(getState(), schema), isExpired).map((row) => row.id);
    dispatch(removeRows(schema, expiredIds));
  };
}
