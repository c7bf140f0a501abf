import { tombstoneBookmarks } from '../../../store/deletionThunks';
import { createErrorResponse } from '../../../testing/createFakeApi';
import {
  createBookmarkRow,
  createFolderRow,
  createHistoryEntry,
  getBookmarkTitles,
  getHistoryTitles,
} from '../../../testing/openStore';
import {
  getPushedRows,
  getPushedTitles,
  interceptNextReply,
  openSubscriberStore,
  openSyncedStore,
  signInStore,
} from '../../../testing/syncSteps';
import { signOut } from '../../account/accountThunks';
import { addBookmark, deleteAllBookmarks } from '../../bookmarks/bookmarkThunks';
import { clearHistory } from '../../history/historyThunks';
import { recordVisit } from '../../history/recordVisit';
import { refreshEntitlement } from '../../subscription/entitlementThunks';
import { selectIsPlusActive } from '../../subscription/subscriptionSlice';
import { confirmSync } from '../setupThunks';
import { setCollectionEnabled } from '../syncSlice';
import { selectSendableCount } from './collections';
import { runSync } from './runSync';

const PAGE = { title: 'Moon', url: 'https://moon.example/' };
const LIBRARY = {
  bookmarks: [createBookmarkRow('Tides')],
  historyEntries: [createHistoryEntry('Harbour', { visitedAt: 1000 })],
};

const setSwitch = (store, name, isEnabled) => store.dispatch(setCollectionEnabled({ name, isEnabled }));

function setPlusActive(store, isPlusActive) {
  store.api.account.expiresAt = Date.now() + (isPlusActive ? 60_000 : -1);
  return store.dispatch(refreshEntitlement());
}

async function switchAccount(store) {
  await store.dispatch(signOut());
  await signInStore(store, 'other@example.com');
}

beforeEach(() => jest.useFakeTimers());

describe('the first sync', () => {
  const SERVER_TREE = [
    createFolderRow('Science'),
    createFolderRow('Oceans', { parentId: 'Science' }),
    createBookmarkRow('Tides', { parentId: 'Oceans' }),
  ];
  const LOCAL_FOLDERS = [
    createFolderRow('Science', { id: 'localScience' }),
    createFolderRow('Oceans', { id: 'localOceans', parentId: 'localScience' }),
  ];
  const createLocalCopy = (fields) =>
    createBookmarkRow('Tides', { id: 'localTides', parentId: 'localOceans', ...fields });

  async function mergeWithServerTree(localRows) {
    const store = await openSubscriberStore({ bookmarks: [...LOCAL_FOLDERS, ...localRows] });
    store.api.syncServer.addRows('bookmarks', SERVER_TREE);
    await store.dispatch(runSync());
    return store;
  }

  test('sends what the device already has', async () => {
    const store = await openSubscriberStore(LIBRARY);

    await store.dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['Tides', 'Harbour']);
  });

  test('makes no second copy of nested folders and their bookmark', async () => {
    const store = await mergeWithServerTree([createLocalCopy()]);

    const titlesByLevel = [null, 'Science', 'Oceans'].map((id) => getBookmarkTitles(store, id));
    expect(titlesByLevel).toEqual([['Science'], ['Oceans'], ['Tides']]);
    expect(getPushedRows(store.api)).toEqual([]);
  });

  test.each([
    ['title', { title: 'Spring tides' }, 'Oceans'],
    ['URL', { url: 'https://other.example/' }, 'Oceans'],
    ['parent', { parentId: 'localScience' }, 'Science'],
  ])('puts a bookmark with another %s into the account’s folder', async (_name, fields, parentId) => {
    const store = await mergeWithServerTree([createLocalCopy(fields)]);

    expect(getPushedRows(store.api)).toMatchObject([{ id: 'localTides', parentId }]);
  });

  test('is the only run that drops a duplicate', async () => {
    const store = await mergeWithServerTree([]);
    store.dispatch(addBookmark({ title: 'Science' }));

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual(['Science', 'Science']);
  });
});

describe('after a lapse', () => {
  test('no request is made for a new row', async () => {
    const store = await openSyncedStore();
    await setPlusActive(store, false);
    store.dispatch(addBookmark(PAGE));

    await store.dispatch(runSync());

    expect(store.api.requests.map(({ route }) => route)).toEqual(['GET /entitlement']);
  });

  test('deletions and Clears are still sent', async () => {
    const store = await openSyncedStore(LIBRARY);
    await setPlusActive(store, false);
    store.dispatch(addBookmark(PAGE));
    store.dispatch(tombstoneBookmarks(['Tides']));
    await store.dispatch(clearHistory('all'));

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([{ id: 'Tides', deleted: true }, { startAt: 0 }]);
    expect(selectSendableCount(store.getState())).toBe(0);
  });

  test('a renewal sends what was queued', async () => {
    const store = await openSyncedStore();
    await setPlusActive(store, false);
    store.dispatch(addBookmark(PAGE));
    await store.dispatch(runSync());

    await setPlusActive(store, true);
    await store.dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['Moon']);
  });

  test('that only the server knows of, a refused row stays queued', async () => {
    const store = await openSyncedStore();
    store.dispatch(addBookmark(PAGE));
    interceptNextReply(store.api, 'GET /sync', () => Object.assign(store.api.account, { expiresAt: 1 }));
    await expect(store.dispatch(runSync())).rejects.toThrow('code=subscription_required');
    expect(selectIsPlusActive(store.getState())).toBe(false);

    await setPlusActive(store, true);
    await store.dispatch(runSync());

    expect(store.api.syncServer.getRows('bookmarks')).toMatchObject([PAGE]);
  });
});

describe('after a 401', () => {
  async function openExpiredStore() {
    const store = await openSyncedStore(LIBRARY);
    store.dispatch(addBookmark(PAGE));
    store.api.overrideRoute('GET /sync', () => createErrorResponse(401, 'unauthorized'));
    await store.dispatch(runSync());
    store.api.restoreRoute('GET /sync');
    return store;
  }

  test('sync pauses and the device keeps everything', async () => {
    const store = await openExpiredStore();

    await store.dispatch(runSync());

    expect(store.api.requests).toHaveLength(1);
    expect([getBookmarkTitles(store), getHistoryTitles(store)]).toEqual([['Tides', 'Moon'], ['Harbour']]);
  });

  test('signing in again sends the queue', async () => {
    const store = await openExpiredStore();
    await store.dispatch(clearHistory('all'));

    await signInStore(store);
    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([PAGE, { startAt: 0 }]);
  });
});

describe('another account', () => {
  test('gets nothing before the user chooses', async () => {
    const store = await openSubscriberStore(LIBRARY);
    await switchAccount(store);

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toEqual([]);
  });

  test('gets the live rows after a merge, and none of the queued deletions', async () => {
    const store = await openSyncedStore(LIBRARY);
    await store.dispatch(clearHistory('lastHour'));
    await switchAccount(store);

    await store.dispatch(confirmSync());
    await store.dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['Tides', 'Harbour']);
  });

  test('does not get a reply that was in flight for the previous one', async () => {
    const store = await openSyncedStore();
    store.api.syncServer.addRows('bookmarks', LIBRARY.bookmarks);
    interceptNextReply(store.api, 'GET /sync', async () => {
      await switchAccount(store);
      await store.dispatch(confirmSync());
    });

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual([]);
  });
});

test('data cleared while signed out returns from the account, and is not deleted there', async () => {
  const store = await openSyncedStore(LIBRARY);
  await store.dispatch(signOut());
  await store.dispatch(deleteAllBookmarks());
  await store.dispatch(clearHistory('all'));

  await signInStore(store);
  await store.dispatch(confirmSync());
  await store.dispatch(runSync());

  expect([getBookmarkTitles(store), getHistoryTitles(store)]).toEqual([['Tides'], ['Harbour']]);
  expect(getPushedRows(store.api)).toEqual([]);
});

describe('a switch that is off', () => {
  test.each([
    { name: 'bookmarks', expectedArrayName: 'historyEntries' },
    { name: 'history', expectedArrayName: 'bookmarks' },
  ])('stops the upload of $name only', async ({ name, expectedArrayName }) => {
    const store = await openSubscriberStore(LIBRARY);
    setSwitch(store, name, false);

    await store.dispatch(runSync());

    expect(store.api.getRequests('POST /sync').flatMap(({ body }) => Object.keys(body))).toEqual([
      expectedArrayName,
    ]);
  });

  test('discards the page that was in flight', async () => {
    const store = await openSyncedStore();
    store.api.syncServer.addRows('bookmarks', LIBRARY.bookmarks);
    interceptNextReply(store.api, 'GET /sync', () => setSwitch(store, 'bookmarks', false));

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual([]);
  });

  test('stops a long upload after the current request', async () => {
    const historyEntries = Array.from({ length: 501 }, (_, index) => createHistoryEntry(`E${index}`));
    const store = await openSubscriberStore({ historyEntries });
    interceptNextReply(store.api, 'POST /sync', () => setSwitch(store, 'history', false));

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toHaveLength(500);
  });

  test('does not hold back a Clear from before', async () => {
    const store = await openSyncedStore(LIBRARY);
    await store.dispatch(clearHistory('all'));
    setSwitch(store, 'history', false);

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([{ startAt: 0 }]);
  });

  test('keeps a Clear on this device, also once it is on again', async () => {
    const store = await openSyncedStore(LIBRARY);
    setSwitch(store, 'history', false);
    await store.dispatch(clearHistory('all'));
    store.dispatch(recordVisit(PAGE));

    setSwitch(store, 'history', true);
    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toMatchObject([PAGE]);
  });
});
