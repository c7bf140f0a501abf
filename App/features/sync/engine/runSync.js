import { ApiError, ignoreApiError } from '../../../apiClient/ApiError';
import { loadHistory } from '../../../store/storageThunks';
import { selectIsOnline } from '../../device/deviceSlice';
import { refreshSubscription } from '../../subscription/entitlementThunks';
import { beginRun, endRun } from '../syncRunSlice';
import { selectSyncMode } from '../syncSelectors';
import {
  COLLECTION_NAMES,
  finishBookmarkMerge,
  selectNeedsBookmarkMerge,
  setLastSyncedAt,
} from '../syncSlice';
import { bookmarkCollection } from './bookmarkCollection';
import { selectSendableChanges } from './collections';
import { historyCollection } from './historyCollection';
import { mergeDuplicateBookmarks } from './mergeDuplicateBookmarks';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { fetchWithClockCheck, selectIsClockSkewed } from './serverClock';
import { SyncInterruptedError } from './SyncInterruptedError';

const SESSION_END_CODES = ['unauthorized', 'session_changed'];

function exchangeChanges(collection) {
  return async (dispatch, getState) => {
    await dispatch(pullChanges(collection));
    const isMerging = collection === bookmarkCollection && selectNeedsBookmarkMerge(getState());
    if (isMerging) await dispatch(mergeDuplicateBookmarks());
    const hasPushed = await dispatch(pushChanges(collection, 'full'));
    if (isMerging) dispatch(finishBookmarkMerge());
    // A push can make the server change other rows, such as a deleted folder's children, and it notifies no sender.
    if (hasPushed) await dispatch(pullChanges(collection));
  };
}

function sendDeletions(collection) {
  return async (dispatch, getState) => {
    const hasDeletions = selectSendableChanges(getState(), collection).length > 0;
    // No pull checks the clock in this mode, and an offset must not outlast the wrong clock that it corrects.
    if (hasDeletions || selectIsClockSkewed(getState())) await dispatch(fetchWithClockCheck('/entitlement'));
    await dispatch(pushChanges(collection, 'deletionsOnly'));
  };
}

function syncCollection(collection) {
  return async (dispatch, getState) => {
    const mode = selectSyncMode(getState(), collection.name);
    if (mode === 'full') await dispatch(exchangeChanges(collection));
    if (mode === 'deletionsOnly') await dispatch(sendDeletions(collection));
  };
}

function syncCollections() {
  return async (dispatch) => {
    // History loads first, because the first reply can correct the times in its queue.
    const isHistoryLoaded = await dispatch(loadHistory());
    await dispatch(syncCollection(bookmarkCollection));
    if (!isHistoryLoaded) throw new Error('sync collection=history: read failed');
    await dispatch(syncCollection(historyCollection));
  };
}

function getProblem(error) {
  if (error instanceof SyncInterruptedError || SESSION_END_CODES.includes(error.code)) return null;
  if (!(error instanceof ApiError)) return 'storage';
  return error.retryAfterMs ? 'busy' : 'server';
}

/** Syncs once, and rejects if that needs a retry. Runs must not overlap. */
export function runSync() {
  return async (dispatch, getState, { getTime }) => {
    const modes = COLLECTION_NAMES.map((name) => selectSyncMode(getState(), name));
    if (modes.includes('off') || !selectIsOnline(getState())) return;

    dispatch(beginRun());
    try {
      await dispatch(syncCollections());
      if (modes.includes('full')) dispatch(setLastSyncedAt(getTime()));
      dispatch(endRun(null));
    } catch (error) {
      // The cached entitlement is out of date. Its change starts the run that sends only deletions.
      if (error.code === 'subscription_required') await dispatch(refreshSubscription()).catch(ignoreApiError);
      const problem = getProblem(error);
      dispatch(endRun(problem));
      if (problem) throw error;
    }
  };
}
