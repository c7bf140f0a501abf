import { createTimestamp } from '../../../store/replicaSlice';
import { createBookmarkRow, getBookmarkTitles } from '../../../testing/openStore';
import { getPushedRows, openSubscriberStore, openSyncedStore } from '../../../testing/syncSteps';
import { signOut } from '../../account/accountThunks';
import { addBookmark, editBookmark } from '../../bookmarks/bookmarkThunks';
import { clearHistory } from '../../history/historyThunks';
import { recordVisit } from '../../history/recordVisit';
import { expireEntitlement } from '../../subscription/subscriptionSlice';
import { runSync } from './runSync';

const NOW = Date.UTC(2027, 0, 15, 12);
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const PAGE = { title: 'Moon', url: 'https://moon.example/' };
const bookmarks = [createBookmarkRow('Tides')];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each([3 * HOUR_MS, -3 * HOUR_MS])('a device clock that is off by %d ms', (skewMs) => {
  const getSkewedTime = () => Date.now() + skewMs;

  async function openStoreAndSetClock(options) {
    const getTime = jest.fn(() => Date.now());
    const store = await openSyncedStore({ getTime, ...options });
    jest.advanceTimersByTime(MINUTE_MS);
    getTime.mockImplementation(getSkewedTime);
    return store;
  }

  test.each([
    ['an edit', editBookmark('Tides', { title: 'Edited' }), { updatedAt: NOW }],
    ['a visit', recordVisit(PAGE), { visitedAt: NOW }],
    ['a Clear', clearHistory('lastHour'), { startAt: NOW - HOUR_MS, endAt: NOW }],
  ])('gives %s the server’s time', async (_name, action, expectedRow) => {
    const store = await openSyncedStore({ bookmarks, getTime: getSkewedTime });
    await store.dispatch(action);

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([expectedRow]);
  });

  test('is corrected in a visit from before the first sync', async () => {
    const store = await openSubscriberStore({ getTime: getSkewedTime });
    store.dispatch(recordVisit(PAGE));

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([{ visitedAt: NOW }]);
  });

  test.each([
    ['a visit', recordVisit(PAGE), { visitedAt: NOW + MINUTE_MS }],
    ['a new bookmark', addBookmark(PAGE), { updatedAt: NOW + MINUTE_MS }],
    ['a Clear', clearHistory('all'), { startAt: 0, endAt: NOW + MINUTE_MS }],
  ])('since the last sync is corrected in %s', async (_name, action, expectedRow) => {
    const store = await openStoreAndSetClock();
    await store.dispatch(action);
    jest.advanceTimersByTime(MINUTE_MS);

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([expectedRow]);
  });

  test('does not lose the edit of a row that is dated after the server’s time', async () => {
    const store = await openStoreAndSetClock({
      bookmarks: [{ ...bookmarks[0], updatedAt: NOW + 2 * MINUTE_MS }],
    });
    store.dispatch(editBookmark('Tides', { title: 'Edited' }));

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual(['Edited']);
  });
});

test('a slow reply does not change a clock that is right', async () => {
  const store = await openSyncedStore();
  store.api.overrideRoute('GET /sync', (respondNormally) => {
    const response = respondNormally();
    jest.advanceTimersByTime(20_000);
    return response;
  });
  await store.dispatch(runSync());
  store.dispatch(recordVisit(PAGE));

  await store.dispatch(runSync());

  expect(getPushedRows(store.api)).toMatchObject([{ visitedAt: NOW + 40_000 }]);
});

test.each([
  ['a lapse', expireEntitlement()],
  ['signing out', signOut()],
])('a clock that is set right after %s is no longer corrected', async (_name, action) => {
  const getTime = jest.fn(() => NOW + HOUR_MS);
  const store = await openSyncedStore({ getTime });
  await store.dispatch(action);

  getTime.mockReturnValue(NOW);
  await store.dispatch(runSync());

  expect(store.dispatch(createTimestamp())).toBe(NOW);
});
