import { addBookmark, editBookmark } from '../features/bookmarks/bookmarkThunks';
import { recordVisit } from '../features/history/recordVisit';
import { selectSavedPages, upsertSavedPage } from '../features/savedPages/savedPagesSlice';
import { selectSettings, updateSettings } from '../features/settings/settingsSlice';
import { selectCursor } from '../features/sync/syncSlice';
import { createEntry, selectActiveTab, selectTabs, showEntry } from '../features/tabs/tabsSlice';
import { addTab, discardTabs } from '../features/tabs/tabThunks';
import { createFault, createMemoryKeyValueStore } from '../testing/createMemoryKeyValueStore';
import {
  createBookmarkRow,
  createHistoryEntry,
  getBookmarkTitles,
  getHistoryTitles,
  getKeysWrittenBy,
  getStoredText,
  openStore,
  reopenStore,
} from '../testing/openStore';
import formatVersion1 from './fixtures/formatVersion1.json';
import { selectLaunchStatus } from './storageSlice';
import { flushStorage } from './storageThunks';
import { TABLES } from './tables/tableSchemas';
import { selectPendingRows } from './tables/tablesSlice';

const VISIT = { url: 'https://new.example/', title: 'New' };

// JSON doubles each backslash, and writes each control character in 6 bytes.
const LARGEST_URL = 'https://a.example/?'.padEnd(8192, '\\');
const LARGEST_PAGE = { url: LARGEST_URL, title: '\u0001'.repeat(200) };

const createRows = (count, createRow) =>
  Array.from({ length: count }, (_, index) => createRow(`Row${index}`));
const getTabUrls = (store) => selectTabs(store.getState()).map((tab) => tab.entry.url);

function showPage(page) {
  return (dispatch, getState) =>
    dispatch(showEntry({ tabId: selectActiveTab(getState()).id, entry: createEntry(page) }));
}

beforeEach(() => jest.useFakeTimers());

describe('format version 1', () => {
  function openFixture() {
    const values = Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]);
    return openStore({ keyValueStore: createMemoryKeyValueStore(new Map(values)) });
  }

  test('opens the slices', async () => {
    const state = (await openFixture()).getState();

    expect(selectSettings(state)).toMatchObject({ textSize: 21, appearance: 'dark' });
    expect(selectActiveTab(state)).toMatchObject({ entry: { title: 'Moon' }, backStack: [{ url: null }] });
    expect(selectSavedPages(state)).toMatchObject([{ title: 'Bread' }]);
    expect(selectCursor(state, 'bookmarks')).toBe(12);
  });

  test('opens the tables', async () => {
    const store = await openFixture();

    expect(getBookmarkTitles(store, '0b6c1f6e-58a4-4a53-9c0e-1d2f3a4b5c01')).toEqual(['Tides']);
    expect(getHistoryTitles(store)).toEqual(['Moon']);
    expect(TABLES.map((schema) => selectPendingRows(store.getState(), schema).length)).toEqual([2, 1, 1, 1]);
  });
});

describe('tabs', () => {
  test('restores their order and the active tab', async () => {
    const store = await openStore();
    store.dispatch(addTab({ url: 'https://a.example/' }));
    store.dispatch(addTab({ url: 'https://b.example/', isInBackground: true }));

    const restartedStore = await reopenStore(store);

    expect(getTabUrls(restartedStore)).toEqual([null, 'https://a.example/', 'https://b.example/']);
    expect(selectActiveTab(restartedStore.getState()).entry.url).toBe('https://a.example/');
  });

  test('removes a closed tab from storage', async () => {
    const store = await openStore();
    const tabId = store.dispatch(addTab({ url: 'https://closed.example/' }));

    await getKeysWrittenBy(store, discardTabs([tabId]));

    expect(getStoredText(store)).not.toContain('closed.example');
  });

  test('writes nothing for an active incognito tab', async () => {
    const store = await openStore();

    expect(await getKeysWrittenBy(store, addTab({ url: 'https://a.example/', isIncognito: true }))).toEqual(
      [],
    );
  });

  test('restores one blank tab when only incognito tabs were open', async () => {
    const store = await openStore();
    const normalTab = selectActiveTab(store.getState());
    store.dispatch(addTab({ url: 'https://a.example/', isIncognito: true }));
    store.dispatch(discardTabs([normalTab.id]));

    const state = (await reopenStore(store)).getState();

    expect(selectActiveTab(state)).toMatchObject({ isIncognito: false, entry: { url: null } });
  });
});

describe('amount read and written', () => {
  const openFilledStore = () =>
    openStore({
      bookmarks: createRows(300, createBookmarkRow),
      historyEntries: createRows(300, createHistoryEntry),
    });

  test.each([
    ['a visit', () => recordVisit(VISIT)],
    ['a new bookmark', () => addBookmark(VISIT)],
    ['a bookmark edit', () => editBookmark('Row7', { title: 'Renamed' })],
    ['a navigation', () => showPage(VISIT)],
    ['a setting', () => updateSettings({ textSize: 20 })],
  ])('writes one value for %s', async (_name, createAction) => {
    const store = await openFilledStore();
    store.dispatch(addTab());

    expect(await getKeysWrittenBy(store, createAction())).toHaveLength(1);
  });

  test('rewrites nothing at launch', async () => {
    const store = await openFilledStore();
    store.keyValueStore.writes = [];

    await reopenStore(store);

    expect(store.keyValueStore.writes).toEqual([]);
  });

  test('reads no history before the first screen', async () => {
    const store = await openFilledStore();
    store.keyValueStore.onRead = createFault('history');

    const restartedStore = await reopenStore(store, { loadsHistory: false });

    expect(selectLaunchStatus(restartedStore.getState())).toBe('ready');
  });

  test.each([
    ['visits', () => recordVisit({ url: LARGEST_URL, title: '\u0001'.repeat(500) })],
    ['edited bookmarks', (index) => editBookmark(`Row${index}`, LARGEST_PAGE)],
    ['tab entries', () => showPage(LARGEST_PAGE)],
    ['saved pages', (index) => upsertSavedPage({ ...LARGEST_PAGE, id: `page${index}`, savedAt: index })],
  ])('keeps every value under 512 KB with 120 of the largest %s', async (_name, createAction) => {
    const store = await openFilledStore();

    for (let index = 0; index < 120; index += 1) store.dispatch(createAction(index));
    await store.dispatch(flushStorage());

    const maxByteCount = Math.max(
      ...[...store.keyValueStore.values.values()].map((value) => Buffer.byteLength(value)),
    );
    expect(maxByteCount).toBeGreaterThan(16_000);
    expect(maxByteCount).toBeLessThan(512_000);
  });
});
