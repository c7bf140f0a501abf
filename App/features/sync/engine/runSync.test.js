import { deleteRowWithUndo, tombstoneBookmarks } from '../../../store/deletionThunks';
import { HISTORY_ENTRIES, TABLES } from '../../../store/tables/tableSchemas';
import { selectRowCount } from '../../../store/tables/tablesSlice';
import { createErrorResponse, createJsonResponse } from '../../../testing/createFakeApi';
import { createFault } from '../../../testing/createMemoryKeyValueStore';
import {
  createBookmarkRow,
  createFolderRow,
  createHistoryEntry,
  getBookmarkTitles,
  getHistoryTitles,
  reopenStore,
} from '../../../testing/openStore';
import {
  getPushedRows,
  getPushedTitles,
  interceptNextReply,
  openSubscriberStore,
  openSyncedStore,
} from '../../../testing/syncSteps';
import { addBookmark, editBookmark } from '../../bookmarks/bookmarkThunks';
import { clearHistory } from '../../history/historyThunks';
import { selectCursor } from '../syncSlice';
import { selectSendableCount } from './collections';
import { runSync } from './runSync';

const NOW = Date.UTC(2027, 0, 15, 12);
const MINUTE_MS = 60_000;
const PAGE = { title: 'Moon', url: 'https://moon.example/' };
const bookmarks = [createBookmarkRow('Tides'), createBookmarkRow('Waves')];

const createEntries = (count, fields) =>
  Array.from({ length: count }, (_, index) =>
    createHistoryEntry(`E${index}`, { visitedAt: NOW - index * MINUTE_MS, ...fields }),
  );

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('pushing', () => {
  test('one edit sends one row, with only the properties of the API', async () => {
    const store = await openSyncedStore({ bookmarks });
    store.dispatch(editBookmark('Tides', { title: 'Neap tides' }));

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toEqual([{ ...bookmarks[0], title: 'Neap tides', updatedAt: NOW }]);
  });

  test('the queue survives a restart', async () => {
    const store = await openSyncedStore();
    store.dispatch(addBookmark(PAGE));

    await (await reopenStore(store)).dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['Moon']);
  });

  test('a failed push leaves its rows queued', async () => {
    const store = await openSubscriberStore({ bookmarks });
    store.api.overrideRoute('POST /sync', () => createErrorResponse(500, 'internal_error'));

    await expect(store.dispatch(runSync())).rejects.toThrow('code=internal_error');

    expect(selectSendableCount(store.getState())).toBe(2);
  });

  test('a row that changes during the request is sent again', async () => {
    const store = await openSyncedStore({ bookmarks });
    store.dispatch(editBookmark('Tides', { title: 'First' }));
    interceptNextReply(store.api, 'POST /sync', () =>
      store.dispatch(editBookmark('Tides', { title: 'Second' })),
    );

    await store.dispatch(runSync());
    await store.dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['First', 'Second']);
  });

  test.each([
    { remoteUpdatedAt: NOW + 1, expectedTitle: 'Remote' },
    { remoteUpdatedAt: NOW - 1, expectedTitle: 'Local' },
  ])('the later of two edits wins: $expectedTitle', async ({ remoteUpdatedAt, expectedTitle }) => {
    const store = await openSyncedStore({ bookmarks });
    store.dispatch(editBookmark('Tides', { title: 'Local' }));
    store.api.syncServer.addRows('bookmarks', [
      { ...bookmarks[0], title: 'Remote', updatedAt: remoteUpdatedAt },
    ]);

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual([expectedTitle, 'Waves']);
  });

  test('a repeated reply that is older than the pulled row does not win', async () => {
    const store = await openSyncedStore({ bookmarks });
    store.dispatch(editBookmark('Tides', { title: 'Local' }));
    const staleResult = { id: 'Tides', status: 'accepted', row: { ...bookmarks[0], version: 1 } };
    store.api.syncServer.addRows('bookmarks', [{ ...bookmarks[0], title: 'Remote', updatedAt: NOW + 1 }]);
    store.api.overrideRoute('POST /sync', () => createJsonResponse({ bookmarks: [staleResult] }));
    await store.dispatch(runSync());

    store.api.restoreRoute('POST /sync');
    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual(['Remote', 'Waves']);
  });

  test('sends parents before their children', async () => {
    const store = await openSubscriberStore({
      bookmarks: [
        createBookmarkRow('Tides', { parentId: 'Oceans' }),
        createFolderRow('Oceans', { parentId: 'Science' }),
        createFolderRow('Science'),
      ],
    });

    await store.dispatch(runSync());

    expect(getPushedTitles(store.api)).toEqual(['Science', 'Oceans', 'Tides']);
  });

  test.each([
    { limit: 'row', rowCount: 501, urlLength: 30, expectedCounts: [500, 1] },
    { limit: 'byte', rowCount: 40, urlLength: 8192, expectedCounts: [29, 11] },
  ])('splits a queue at the $limit limit', async ({ rowCount, urlLength, expectedCounts }) => {
    const url = 'https://a.example/'.padEnd(urlLength, 'a');
    const store = await openSubscriberStore({ historyEntries: createEntries(rowCount, { url }) });

    await store.dispatch(runSync());

    expect(store.api.getRequests('POST /sync').map(({ body }) => body.historyEntries.length)).toEqual(
      expectedCounts,
    );
  });

  test('a row that the server calls invalid stays on the device and leaves the queue', async () => {
    const store = await openSubscriberStore({ bookmarks: [bookmarks[0]] });
    const result = { id: 'Tides', status: 'rejected', reason: 'invalid_row' };
    store.api.overrideRoute('POST /sync', () => createJsonResponse({ bookmarks: [result] }));

    await store.dispatch(runSync());

    expect([getBookmarkTitles(store), selectSendableCount(store.getState())]).toEqual([['Tides'], 0]);
  });
});

describe('pulling', () => {
  test('reads every page', async () => {
    const store = await openSyncedStore();
    store.api.syncServer.addRows('historyEntries', createEntries(1001));

    await store.dispatch(runSync());

    expect(getHistoryTitles(store)).toHaveLength(1001);
  });

  test('the cursor does not advance until the rows are stored', async () => {
    const store = await openSyncedStore();
    store.api.syncServer.addRows('bookmarks', bookmarks);
    store.keyValueStore.onWrite = createFault('bookmarks/');

    await expect(store.dispatch(runSync())).rejects.toThrow('injected I/O error');
    expect(selectCursor(store.getState(), 'bookmarks')).toBe(0);
    store.keyValueStore.onWrite = null;
    await store.dispatch(runSync());

    expect(selectCursor(store.getState(), 'bookmarks')).toBe(2);
  });

  test('a pulled row does not undo a queued deletion', async () => {
    const store = await openSyncedStore({ bookmarks });
    store.api.syncServer.addRows('bookmarks', [{ ...bookmarks[0], updatedAt: 2 }]);
    store.dispatch(tombstoneBookmarks(['Tides']));

    await store.dispatch(runSync());

    expect(getBookmarkTitles(store)).toEqual(['Waves']);
  });

  test('sent deletions leave storage once the pull returns them', async () => {
    const store = await openSyncedStore({ bookmarks, historyEntries: createEntries(1) });
    store.dispatch(tombstoneBookmarks(['Tides', 'Waves']));
    store.dispatch(deleteRowWithUndo(HISTORY_ENTRIES, 'E0'));
    await jest.advanceTimersByTimeAsync(10_000);
    await store.dispatch(clearHistory('all'));

    await store.dispatch(runSync());

    expect(TABLES.map((schema) => selectRowCount(store.getState(), schema))).toEqual([0, 0, 0, 0]);
  });

  test('bookmarks sync while history cannot be read', async () => {
    const { api, ...earlierStore } = await openSyncedStore({ historyEntries: createEntries(1) });
    const store = await reopenStore(earlierStore, { loadsHistory: false });
    store.keyValueStore.onRead = createFault('historyEntries/');
    api.syncServer.addRows('bookmarks', bookmarks);

    await expect(store.dispatch(runSync())).rejects.toThrow('read failed');

    expect(getBookmarkTitles(store)).toEqual(['Tides', 'Waves']);
  });
});

describe('history', () => {
  test('Clear sends one range', async () => {
    const store = await openSyncedStore({ historyEntries: createEntries(3) });
    await store.dispatch(clearHistory('all'));

    await store.dispatch(runSync());

    expect(getPushedRows(store.api)).toEqual([{ id: expect.any(String), startAt: 0, endAt: NOW }]);
  });

  test('another device’s Clear removes the entries in its range', async () => {
    const store = await openSyncedStore({ historyEntries: createEntries(3) });
    store.api.syncServer.addRows('historyClears', [{ id: 'clear', startAt: 0, endAt: NOW - MINUTE_MS }]);

    await store.dispatch(runSync());

    expect(getHistoryTitles(store)).toEqual(['E0']);
  });

  test.each([
    ['Clear', clearHistory('all')],
    ['deletion', deleteRowWithUndo(HISTORY_ENTRIES, 'E0')],
  ])('a pull does not bring back an entry while its %s is queued', async (_name, action) => {
    const store = await openSyncedStore({ historyEntries: createEntries(1) });
    store.api.syncServer.addRows('historyEntries', createEntries(1));
    store.api.overrideRoute('POST /sync', () => createErrorResponse(500, 'internal_error'));
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(store.dispatch(runSync())).rejects.toThrow('code=internal_error');

    expect(getHistoryTitles(store)).toEqual([]);
  });

  test('entries dropped at the device’s limit are not deleted on the server', async () => {
    const store = await openSyncedStore();
    store.api.syncServer.addRows('historyEntries', createEntries(50_100));

    await store.dispatch(runSync());
    await store.dispatch(runSync());

    expect([getHistoryTitles(store).length, getPushedRows(store.api)]).toEqual([50_000, []]);
  });
});
