import { addBookmark, deleteFolder, moveBookmark } from '../features/bookmarks/bookmarkThunks';
import { clearHistory } from '../features/history/historyThunks';
import { recordVisit } from '../features/history/recordVisit';
import { selectSettings, updateSettings } from '../features/settings/settingsSlice';
import { selectTabs } from '../features/tabs/tabsSlice';
import { addTab } from '../features/tabs/tabThunks';
import { createFault, createMemoryKeyValueStore } from '../testing/createMemoryKeyValueStore';
import {
  createBookmarkRow,
  createFolderRow,
  createHistoryEntry,
  getBookmarkTitles,
  getHistoryTitles,
  getKeysWrittenBy,
  getStoredText,
  openStore,
  reopenStore,
} from '../testing/openStore';
import { selectHasWriteFailed, selectLaunchStatus } from './storageSlice';
import { closeStorage, flushStorage, loadHistory, openStorage } from './storageThunks';
import { DAY_MS } from './tables/tableSchemas';

const VISIT = { url: 'https://new.example/', title: 'New' };

const createRows = (count, createRow) =>
  Array.from({ length: count }, (_, index) => createRow(`Row${index}`));
const getTabUrls = (store) => selectTabs(store.getState()).map((tab) => tab.entry.url);
const findKey = (store, text) => [...store.keyValueStore.values].find(([, value]) => value.includes(text))[0];

beforeEach(() => jest.useFakeTimers());

describe('a failed read', () => {
  async function openUnreadableStore(keyPrefix) {
    const store = await openStore({
      bookmarks: [createBookmarkRow('Tides')],
      historyEntries: [createHistoryEntry('Old')],
    });
    await getKeysWrittenBy(store, updateSettings({ textSize: 25 }));
    Object.assign(store.keyValueStore, { writes: [], onRead: createFault(keyPrefix) });
    jest.advanceTimersByTime(1000);
    return reopenStore(store);
  }

  test.each(['settings', 'tabs/', 'bookmarks/'])('of %s is followed by no write', async (keyPrefix) => {
    const store = await openUnreadableStore(keyPrefix);

    store.dispatch(updateSettings({ textSize: 12 }));
    store.dispatch(addBookmark(VISIT));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectLaunchStatus(store.getState())).toBe('failed');
    expect(store.keyValueStore.writes).toEqual([]);
  });

  test('of history loses neither stored entries nor new visits', async () => {
    const store = await openUnreadableStore('historyEntries/');
    await getKeysWrittenBy(store, recordVisit(VISIT));

    store.keyValueStore.onRead = null;
    await store.dispatch(loadHistory());

    expect(getHistoryTitles(store)).toEqual(['New', 'Old']);
    expect(getHistoryTitles(await reopenStore(store))).toEqual(['New', 'Old']);
  });

  test('is not assumed when a read takes a minute', async () => {
    const store = await openUnreadableStore('settings');
    store.keyValueStore.onRead = () => new Promise((resolve) => setTimeout(resolve, 60_000));

    store.dispatch(openStorage());
    await jest.advanceTimersByTimeAsync(600_000);

    expect(selectSettings(store.getState()).textSize).toBe(25);
  });

  test('is reported for a newer format, which stays as it is', async () => {
    const store = await openStore();
    store.keyValueStore.values.set('settings', '{"version":2,"data":{}}');

    const restartedStore = await reopenStore(store);

    expect(selectLaunchStatus(restartedStore.getState())).toBe('failed');
    expect(store.keyValueStore.values.get('settings')).toBe('{"version":2,"data":{}}');
  });
});

describe('a corrupt value', () => {
  async function openWithCorruptDay(text) {
    const historyEntries = [
      createHistoryEntry('Today'),
      createHistoryEntry('Earlier', { visitedAt: Date.now() - DAY_MS }),
    ];
    const store = await openStore({ historyEntries });
    store.keyValueStore.values.set(findKey(store, 'Earlier'), text);
    return reopenStore(store);
  }

  test.each([
    '{"version":1,"data":[{"id":"a","url":"ht',
    '',
    'null',
    '{"version":1,"data":[null]}',
    '{"version":1,"data":[{"id":"a"}]}',
  ])('%j costs only its own rows, and is kept', async (text) => {
    const store = await openWithCorruptDay(text);

    expect(getHistoryTitles(store)).toEqual(['Today']);
    expect([...store.keyValueStore.values.values()]).toContain(text);
  });

  test('of history is deleted by clearing all history', async () => {
    const store = await openWithCorruptDay('[{"url":"https://private.example');

    await store.dispatch(clearHistory('all'));

    expect(getStoredText(store)).not.toContain('private.example');
  });

  test('of a slice is kept after the slice is written again', async () => {
    const store = await openStore();
    store.keyValueStore.values.set('settings', 'damaged settings');

    await getKeysWrittenBy(await reopenStore(store), updateSettings({ textSize: 20 }));

    expect(getStoredText(store)).toContain('damaged settings');
  });

  test.each([
    ['one tab costs only that tab', 'a.example', [null]],
    ['the tab order costs no tab', 'activeTabId', [null, 'https://a.example/']],
  ])('of %s', async (_name, storedText, expectedUrls) => {
    const store = await openStore();
    await getKeysWrittenBy(store, addTab({ url: 'https://a.example/' }));
    store.keyValueStore.values.set(findKey(store, storedText), '{"version":1,"data":{}}');

    expect(getTabUrls(await reopenStore(store))).toEqual(expectedUrls);
  });
});

describe('a failed write', () => {
  async function openUnwritableStore() {
    const store = await openStore();
    store.keyValueStore.onWrite = createFault();
    store.dispatch(addBookmark(VISIT));
    store.dispatch(updateSettings({ textSize: 25 }));
    await jest.advanceTimersByTimeAsync(10);
    return store;
  }

  test('rejects a flush', async () => {
    const store = await openUnwritableStore();

    await expect(store.dispatch(flushStorage())).rejects.toThrow('injected I/O error');
  });

  test('is retried until it succeeds', async () => {
    const store = await openUnwritableStore();
    await jest.advanceTimersByTimeAsync(120_000);

    store.keyValueStore.onWrite = null;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getStoredText(store)).toContain('new.example');
    expect(getStoredText(store)).toContain('"textSize":25');
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });

  test('is not retried after storage is closed', async () => {
    const store = await openUnwritableStore();
    store.dispatch(closeStorage());
    await jest.advanceTimersByTimeAsync(10);

    store.keyValueStore.onWrite = null;
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getStoredText(store)).not.toContain('new.example');
  });
});

describe('a kill between two writes', () => {
  /** Restarts as if the app had been killed before `action` wrote the value that holds `lostRowTitle`. */
  async function interruptAction(action, lostRowTitle) {
    const fillerRows = createRows(24, (title) => createBookmarkRow(title, { deleted: true }));
    const store = await openStore({
      bookmarks: [
        createBookmarkRow('Tides', { parentId: 'Oceans' }),
        ...fillerRows,
        createFolderRow('Oceans'),
      ],
    });
    store.keyValueStore.onWrite = createFault(findKey(store, `"title":"${lostRowTitle}"`));
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(10);
    return openStore({ keyValueStore: createMemoryKeyValueStore(new Map(store.keyValueStore.values)) });
  }

  test('shows a bookmark whose new folder was not written', async () => {
    const moveToNewFolder = (dispatch) =>
      dispatch(moveBookmark('Tides', dispatch(addBookmark({ title: 'Sea' }))));

    expect(getBookmarkTitles(await interruptAction(moveToNewFolder, 'Oceans'))).toEqual(['Oceans', 'Tides']);
  });

  test('shows a bookmark that outlived its folder', async () => {
    expect(getBookmarkTitles(await interruptAction(deleteFolder('Oceans'), 'Tides'))).toEqual(['Tides']);
  });
});

describe('closing', () => {
  test('ends all writing', async () => {
    const store = await openStore();
    store.dispatch(closeStorage());
    store.keyValueStore.writes = [];

    store.dispatch(recordVisit(VISIT));
    store.dispatch(updateSettings({ textSize: 25 }));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.keyValueStore.writes).toEqual([]);
  });

  test('makes the next store wait for slow final writes', async () => {
    const store = await openStore();
    store.keyValueStore.onWrite = () => new Promise((resolve) => setTimeout(resolve, 1000));
    store.dispatch(addBookmark(VISIT));

    const restartedStore = reopenStore(store);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getBookmarkTitles(await restartedStore)).toEqual(['New']);
  });
});
