import { ignoreApiError } from '../../../apiClient/ApiError';
import { selectCorruptKeys } from '../../../store/storageSlice';
import { TABLES } from '../../../store/tables/tableSchemas';
import { selectPartitions } from '../../../store/tables/tablesSlice';
import { selectSessionId } from '../../account/accountSlice';
import { selectIsForeground, selectIsOnline } from '../../device/deviceSlice';
import { refreshEntitlement } from '../../subscription/entitlementThunks';
import { selectSendableCount } from '../engine/collections';
import { runSync } from '../engine/runSync';
import { selectRequestCount } from '../syncRunSlice';
import { selectSyncMode } from '../syncSelectors';
import { COLLECTION_NAMES, resetCursors, selectHasConsent } from '../syncSlice';
import { createScheduler } from './createScheduler';
import { watchServerEvents } from './watchServerEvents';

const LOCAL_CHANGE_DELAY_MS = 1500;
const POLL_INTERVAL_MS = 30_000;

const selectModes = (state) => COLLECTION_NAMES.map((name) => selectSyncMode(state, name)).join();

/** Selects the id of the session that should have a WebSocket, or null. */
function selectSocketSessionId(state) {
  const needsSocket = selectHasConsent(state) && selectIsForeground(state) && selectIsOnline(state);
  return needsSocket ? selectSessionId(state) : null;
}

function subscribeToValue(store, selectValue, onChange) {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}

/** Syncs `store` now and on every trigger, until the returned function is called. */
export function startSync(store, services) {
  const { dispatch, getState } = store;
  const scheduler = createScheduler(() => dispatch(runSync()));
  let serverEvents = null;
  let localChangeTimer = null;

  function scheduleLocalChanges() {
    localChangeTimer ??= setTimeout(sendLocalChanges, LOCAL_CHANGE_DELAY_MS);
  }

  // A run changes the tables too, so this trigger waits for the scheduler and never cuts a backoff short.
  function sendLocalChanges() {
    clearTimeout(localChangeTimer);
    localChangeTimer = null;
    if (!scheduler.isIdle()) scheduleLocalChanges();
    else if (selectSendableCount(getState()) > 0) scheduler.requestRun();
  }

  // Timers stop in the background, so queued changes leave at once.
  function handleForegroundChange(isForeground) {
    if (isForeground) scheduler.requestRun();
    else sendLocalChanges();
  }

  function handleServerEvent(type) {
    if (type === 'ready' || type === 'sync') scheduler.requestRun();
    // After 'sessionEnded' the answer is a 401, which signs the device out.
    else dispatch(refreshEntitlement()).catch(ignoreApiError);
  }

  function connectSession(sessionId) {
    serverEvents?.close();
    serverEvents = sessionId === null ? null : watchServerEvents(services, handleServerEvent);
  }

  function pollServer() {
    if (serverEvents && !serverEvents.isConnected() && scheduler.isIdle()) scheduler.requestRun();
  }

  // The server still has the synced rows of a corrupt value.
  function restoreLostRows() {
    dispatch(resetCursors());
    scheduler.requestRun();
  }

  const unsubscribeFunctions = [
    ...TABLES.map((schema) =>
      subscribeToValue(store, (state) => selectPartitions(state, schema), scheduleLocalChanges),
    ),
    subscribeToValue(store, selectModes, scheduler.requestRun),
    subscribeToValue(store, selectRequestCount, scheduler.requestRun),
    subscribeToValue(store, selectIsOnline, scheduler.requestRun),
    subscribeToValue(store, selectIsForeground, handleForegroundChange),
    subscribeToValue(store, selectSocketSessionId, connectSession),
    subscribeToValue(store, selectCorruptKeys, restoreLostRows),
  ];
  const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
  connectSession(selectSocketSessionId(getState()));
  if (selectCorruptKeys(getState()).length > 0) restoreLostRows();
  else scheduler.requestRun();

  return function stopSync() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearInterval(pollTimer);
    clearTimeout(localChangeTimer);
    serverEvents?.close();
    scheduler.stop();
  };
}
