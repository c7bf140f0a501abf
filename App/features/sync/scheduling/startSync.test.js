import { createErrorResponse } from '../../../testing/createFakeApi';
import { createBookmarkRow, getBookmarkTitles, reopenStore } from '../../../testing/openStore';
import { getPushedTitles, interceptNextReply, openSyncedStore } from '../../../testing/syncSteps';
import { selectEndReason } from '../../account/accountSlice';
import { signOut } from '../../account/accountThunks';
import { addBookmark } from '../../bookmarks/bookmarkThunks';
import { setForeground, setOnline } from '../../device/deviceSlice';
import { selectIsPlusActive } from '../../subscription/subscriptionSlice';
import { requestSync } from '../syncRunSlice';
import { getBackoffDelayMs } from './getBackoffDelayMs';
import { startSync } from './startSync';

const PAGE = { title: 'Moon', url: 'https://moon.example/' };

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getSocket = ({ services }) => services.connectWebSocket.mock.results.at(-1).value;
const sendEvent = (store, type) => getSocket(store).onmessage({ data: JSON.stringify({ type }) });

/** A run that has nothing to push pulls bookmarks once. */
function countRuns({ api }) {
  return api.getRequests('GET /sync').filter(({ url }) => url.includes('collection=bookmarks')).length;
}

/** Starts sync, and leaves its first run out of `api.requests`. */
async function startSyncedStore() {
  const store = await openSyncedStore({ connectWebSocket: jest.fn(() => ({ close: jest.fn() })) });
  const stopSync = startSync(store, store.services);
  await advanceTimers();
  store.api.requests.length = 0;
  return { ...store, stopSync };
}

async function startFailingStore(headers) {
  const store = await startSyncedStore();
  store.api.overrideRoute('GET /sync', () => createErrorResponse(503, 'service_unavailable', headers));
  store.dispatch(requestSync());
  await advanceTimers();
  return store;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('triggers', () => {
  test.each([
    ['Sync now', (store) => store.dispatch(requestSync())],
    [
      'a return to the foreground',
      (store) => [false, true].forEach((value) => store.dispatch(setForeground(value))),
    ],
    [
      'a return to the network',
      (store) => [false, true].forEach((value) => store.dispatch(setOnline(value))),
    ],
    ['the server’s notice', (store) => sendEvent(store, 'sync')],
    ['a WebSocket that becomes ready', (store) => sendEvent(store, 'ready')],
  ])('%s starts one run', async (_name, sendTrigger) => {
    const store = await startSyncedStore();

    sendTrigger(store);
    await advanceTimers();

    expect(countRuns(store)).toBe(1);
  });

  test('a launch starts one run', async () => {
    const store = await openSyncedStore();

    startSync(store, store.services);
    await advanceTimers(10_000);

    expect(countRuns(store)).toBe(1);
  });

  test('local changes go out together, 1.5 seconds after the first', async () => {
    const store = await startSyncedStore();

    store.dispatch(addBookmark(PAGE));
    await advanceTimers(1499);
    store.dispatch(addBookmark({ title: 'Folder' }));
    await advanceTimers(1);

    expect(store.api.getRequests('POST /sync').map(({ body }) => body.bookmarks.length)).toEqual([2]);
  });

  test('a change during a run goes out after it', async () => {
    const store = await startSyncedStore();
    interceptNextReply(store.api, 'POST /sync', () => store.dispatch(addBookmark({ title: 'Folder' })));

    store.dispatch(addBookmark(PAGE));
    await advanceTimers(3000);

    expect(getPushedTitles(store.api)).toEqual(['Moon', 'Folder']);
  });

  test('leaving the foreground sends a change at once', async () => {
    const store = await startSyncedStore();
    store.dispatch(addBookmark(PAGE));

    store.dispatch(setForeground(false));
    await advanceTimers();

    expect(getPushedTitles(store.api)).toEqual(['Moon']);
  });

  test('nothing is requested offline', async () => {
    const store = await startSyncedStore();
    store.dispatch(setOnline(false));

    store.dispatch(addBookmark(PAGE));
    await advanceTimers(60_000);

    expect(store.api.requests).toEqual([]);
  });

  test('requests during a run become one run after it', async () => {
    const store = await startSyncedStore();
    store.api.delayNextReply('GET /sync', 5000);

    [1, 2, 3].forEach(() => store.dispatch(requestSync()));
    await advanceTimers(4999);
    expect(countRuns(store)).toBe(1);
    await advanceTimers(5000);

    expect(countRuns(store)).toBe(2);
  });

  test('the rows of a corrupt value are pulled again', async () => {
    const earlierStore = await openSyncedStore({ bookmarks: [createBookmarkRow('Tides')] });
    const { values } = earlierStore.keyValueStore;
    const partitionKey = [...values.keys()].find((key) => key.startsWith('bookmarks/'));
    values.set(partitionKey, '{"version":1,"da');
    const store = await reopenStore(earlierStore);
    expect(getBookmarkTitles(store)).toEqual([]);

    startSync(store, store.services);
    await advanceTimers();

    expect(getBookmarkTitles(store)).toEqual(['Tides']);
  });
});

describe('retries', () => {
  test.each([
    { random: 0, expectedDelays: [1000, 2000, 4000, 150_000] },
    { random: 1, expectedDelays: [2000, 4000, 8000, 300_000] },
  ])('the delay doubles up to a limit, with a jitter of $random', ({ random, expectedDelays }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    const delays = [1, 2, 3, 50].map(getBackoffDelayMs);
    jest.restoreAllMocks();

    expect(delays).toEqual(expectedDelays);
  });

  // The third retry comes after 7 to 14 seconds, and the fourth after at least 15.
  test('failing runs back off, whatever changes locally', async () => {
    const store = await startFailingStore();

    for (let second = 0; second < 14; second++) {
      store.dispatch(addBookmark(PAGE));
      await advanceTimers(1000);
    }

    expect(countRuns(store)).toBe(4);
  });

  test('a retry sends the queue once the server is back', async () => {
    const store = await startFailingStore();
    store.dispatch(addBookmark(PAGE));

    store.api.restoreRoute('GET /sync');
    await advanceTimers(2000);

    expect(getPushedTitles(store.api)).toEqual(['Moon']);
  });

  test('no trigger starts a run before Retry-After has passed', async () => {
    const store = await startFailingStore({ 'Retry-After': '120' });

    store.dispatch(requestSync());
    sendEvent(store, 'sync');
    await advanceTimers(120_000);
    expect(countRuns(store)).toBe(1);
    await advanceTimers(2000);

    expect(countRuns(store)).toBe(2);
  });

  test('stopping cancels the retry', async () => {
    const store = await startFailingStore();

    store.stopSync();
    await advanceTimers(60_000);

    expect(countRuns(store)).toBe(1);
  });
});

describe('the WebSocket', () => {
  test('connects to /events with the session token', async () => {
    const { services } = await startSyncedStore();

    expect(services.connectWebSocket.mock.calls).toEqual([
      ['wss://api.example/events', 'token-reader@example.com'],
    ]);
  });

  test.each([
    { isReady: false, expectedRunCount: 2 },
    { isReady: true, expectedRunCount: 1 },
  ])(
    'leads to $expectedRunCount runs in a minute when isReady is $isReady',
    async ({ isReady, expectedRunCount }) => {
      const store = await startSyncedStore();

      if (isReady) sendEvent(store, 'ready');
      await advanceTimers(60_000);

      expect(countRuns(store)).toBe(expectedRunCount);
    },
  );

  test('reconnects after it closes', async () => {
    const store = await startSyncedStore();

    getSocket(store).onclose({ code: 1006 });
    await advanceTimers(2000);

    expect(store.services.connectWebSocket).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['in the background', setForeground(false)],
    ['on sign-out', signOut()],
  ])('is closed %s', async (_name, action) => {
    const store = await startSyncedStore();

    await store.dispatch(action);

    expect(getSocket(store).close).toHaveBeenCalled();
  });

  test('refreshes the entitlement on the server’s notice', async () => {
    const store = await startSyncedStore();
    store.api.account.expiresAt = 1;

    sendEvent(store, 'entitlement');
    await advanceTimers();

    expect(selectIsPlusActive(store.getState())).toBe(false);
  });

  test('signs the device out when the server ends the session', async () => {
    const store = await startSyncedStore();
    store.api.overrideRoute('GET /entitlement', () => createErrorResponse(401, 'unauthorized'));

    getSocket(store).onclose({ code: 4401 });
    await advanceTimers(2000);

    expect(selectEndReason(store.getState())).toBe('expired');
  });
});
