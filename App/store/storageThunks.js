import { commitInterruptedDeletions, pruneTombstones } from './deletionThunks';
import { selectHistoryStatus, selectLaunchStatus, setHistoryStatus, setLaunchStatus } from './storageSlice';
import { BOOKMARKS, HISTORY_CLEARS, HISTORY_ENTRIES, HISTORY_TOMBSTONES } from './tables/tableSchemas';

/** Reads everything but history, then starts writing changes. `selectLaunchStatus` gives the outcome. */
export function openStorage() {
  return async (dispatch, getState, { persistence }) => {
    try {
      await persistence.openStorage();
    } catch {
      dispatch(setLaunchStatus('failed'));
      return;
    }
    if (selectLaunchStatus(getState()) === 'ready') return;
    dispatch(commitInterruptedDeletions(BOOKMARKS));
    dispatch(pruneTombstones(BOOKMARKS));
    dispatch(setLaunchStatus('ready'));
  };
}

/** Reads history, unless it has been read, and resolves to whether it is now loaded. */
export function loadHistory() {
  return async (dispatch, getState, { persistence }) => {
    if (selectHistoryStatus(getState()) === 'failed') dispatch(setHistoryStatus('loading'));
    try {
      await persistence.loadHistoryTables();
    } catch {
      dispatch(setHistoryStatus('failed'));
      return false;
    }
    if (selectHistoryStatus(getState()) === 'ready') return true;
    dispatch(commitInterruptedDeletions(HISTORY_ENTRIES));
    dispatch(pruneTombstones(HISTORY_TOMBSTONES));
    dispatch(pruneTombstones(HISTORY_CLEARS));
    dispatch(setHistoryStatus('ready'));
    return true;
  };
}

/** Resolves once every change so far is stored. Rejects if a write fails, which stays queued, or storage is closed. */
export function flushStorage() {
  return (dispatch, getState, { persistence }) => persistence.flushWrites();
}

/** Deletes the corrupt values that were kept from the slices or tables in `names`. */
export function removeCorruptValues(names) {
  return (dispatch, getState, { persistence }) => persistence.removeCorruptValues(names);
}

/** Writes the changes so far, and none after them. */
export function closeStorage() {
  return (dispatch, getState, { persistence }) => persistence.closeStorage();
}
