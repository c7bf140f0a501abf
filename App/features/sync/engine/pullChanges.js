import { flushStorage } from '../../../store/storageThunks';
import { setProgress } from '../syncRunSlice';
import { selectSyncMode } from '../syncSelectors';
import { selectCursor, setCursor } from '../syncSlice';
import { MAX_PULL_ROW_COUNT, REQUEST_TIMEOUT_MS } from './limits';
import { fetchWithClockCheck } from './serverClock';
import { SyncInterruptedError } from './SyncInterruptedError';

function pullPage(collection) {
  return async (dispatch, getState) => {
    const { name } = collection;
    const since = selectCursor(getState(), name);

    function assertPageApplies() {
      if (selectSyncMode(getState(), name) !== 'full' || selectCursor(getState(), name) !== since) {
        throw new SyncInterruptedError(name);
      }
    }

    assertPageApplies();
    const params = { query: { since, limit: MAX_PULL_ROW_COUNT, collection: name } };
    const page = await dispatch(fetchWithClockCheck('/sync', { params, timeoutMs: REQUEST_TIMEOUT_MS }));
    assertPageApplies();
    const newRowCount = dispatch(collection.applyPage(page));
    // If the cursor were stored first, a kill in between would skip these rows for good.
    await dispatch(flushStorage());
    assertPageApplies();
    dispatch(setCursor({ name, cursor: page.cursor }));
    return { newRowCount, hasMore: page.hasMore };
  };
}

/** Applies every change that the server has after the cursor of `collection`. */
export function pullChanges(collection) {
  return async (dispatch) => {
    let receivedCount = 0;
    let page;
    do {
      if (receivedCount > 0) dispatch(setProgress({ receivedCount }));
      page = await dispatch(pullPage(collection));
      receivedCount += page.newRowCount;
    } while (page.hasMore);
  };
}
