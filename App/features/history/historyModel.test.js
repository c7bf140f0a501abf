import { deleteRowWithUndo } from '../../store/deletionThunks';
import { DAY_MS, HISTORY_CLEARS, HISTORY_ENTRIES, HISTORY_TOMBSTONES } from '../../store/tables/tableSchemas';
import { selectPendingRows } from '../../store/tables/tablesSlice';
import { createFault } from '../../testing/createMemoryKeyValueStore';
import {
  createHistoryEntry,
  getHistoryTitles,
  getStoredText,
  openStore,
  reopenStore,
} from '../../testing/openStore';
import { countPageRead, selectReadingTotals } from '../start/readingTotalsSlice';
import { grantConsent } from '../sync/syncSlice';
import { clearHistory } from './historyThunks';
import { recordVisit } from './recordVisit';

const NOW = new Date(2027, 0, 15, 12).getTime();
const MIDNIGHT = new Date(2027, 0, 15).getTime();
const VISIT = { url: 'https://new.example/', title: 'New' };
const historyEntries = [
  createHistoryEntry('Recent', { visitedAt: NOW - 59 * 60_000 }),
  createHistoryEntry('Midnight', { visitedAt: MIDNIGHT }),
  createHistoryEntry('Yesterday', { visitedAt: MIDNIGHT - 1 }),
];

async function openSyncingStore(options) {
  const store = await openStore(options);
  store.dispatch(grantConsent('user'));
  return store;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('records a visit as a pending entry', async () => {
  const store = await openStore({ historyEntries });

  store.dispatch(recordVisit(VISIT));

  expect(selectPendingRows(store.getState(), HISTORY_ENTRIES)).toMatchObject([
    { ...VISIT, visitedAt: NOW, deleted: false },
  ]);
});

test('replaces a deleted entry with a tombstone that has no URL or title', async () => {
  const store = await openSyncingStore({ historyEntries });

  store.dispatch(deleteRowWithUndo(HISTORY_ENTRIES, 'Recent'));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectPendingRows(store.getState(), HISTORY_TOMBSTONES)).toMatchObject([
    { id: 'Recent', deleted: true },
  ]);
  expect(getStoredText(store)).not.toMatch(/recent\.example|"title":"Recent"/);
});

test('prunes to the newest 50,000 entries, with no tombstones', async () => {
  const store = await openSyncingStore({
    historyEntries: Array.from({ length: 50_099 }, (_, index) =>
      createHistoryEntry(`E${index}`, { visitedAt: NOW - (index + 1) * 60_000 }),
    ),
  });

  store.dispatch(recordVisit(VISIT));

  const titles = getHistoryTitles(store);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([50_000, 'New', 'E49998']);
  expect(selectPendingRows(store.getState(), HISTORY_TOMBSTONES)).toEqual([]);
});

describe('searching', () => {
  test.each([
    ['a title in another case', 'WORLD’S', ['The world’s café']],
    ['text without its accent or curly apostrophe', "world's cafe", ['The world’s café']],
    ['words in any order, across title and URL', 'menu  the', ['The world’s café']],
    ['a pasted URL', 'https://food.example/menu', ['The world’s café']],
    ['full-width letters', 'ｆｏｏｄ', ['The world’s café']],
    ['a percent-encoded path', '潮汐', ['Wiki']],
    ['nothing for the letters of the scheme', 'ttp', []],
    ['nothing for a regular expression', '.*', []],
  ])('finds %s', async (_name, query, expectedTitles) => {
    const store = await openStore({
      historyEntries: [
        createHistoryEntry('The world’s café', { url: 'https://food.example/menu' }),
        createHistoryEntry('Wiki', { url: 'https://wiki.example/%E6%BD%AE%E6%B1%90' }),
      ],
    });

    expect(getHistoryTitles(store, query)).toEqual(expectedTitles);
  });
});

describe('clearing', () => {
  test.each([
    ['lastHour', ['Midnight', 'Yesterday'], NOW - 3_600_000],
    ['today', ['Yesterday'], MIDNIGHT],
    ['all', [], 0],
  ])('%s leaves %j and one pending range', async (range, expectedTitles, startAt) => {
    const store = await openSyncingStore({ historyEntries });

    await store.dispatch(clearHistory(range));

    const restartedStore = await reopenStore(store);
    expect(getHistoryTitles(restartedStore)).toEqual(expectedTitles);
    expect(selectPendingRows(restartedStore.getState(), HISTORY_CLEARS)).toMatchObject([
      { startAt, endAt: NOW },
    ]);
  });

  test('includes an entry dated in the future', async () => {
    const store = await openStore({
      historyEntries: [createHistoryEntry('Ahead', { visitedAt: NOW + DAY_MS })],
    });

    await store.dispatch(clearHistory('all'));

    expect(getHistoryTitles(store)).toEqual([]);
  });

  test('resets the reading totals', async () => {
    const store = await openStore();
    store.dispatch(countPageRead({ skippedCount: 8 }));

    await store.dispatch(clearHistory('lastHour'));

    expect(selectReadingTotals(store.getState())).toMatchObject({ pageCount: 0, skippedCount: 0 });
  });

  test('before history has loaded removes stored entries, and keeps a later visit', async () => {
    const store = await reopenStore(await openStore({ historyEntries }), { loadsHistory: false });
    store.keyValueStore.onRead = () => new Promise((resolve) => setTimeout(resolve, 1000));

    const clearing = store.dispatch(clearHistory('all'));
    await jest.advanceTimersByTimeAsync(500);
    store.dispatch(recordVisit(VISIT));
    await jest.advanceTimersByTimeAsync(500);
    await clearing;

    expect(getHistoryTitles(store)).toEqual(['New']);
  });

  test('rejects while history cannot be read', async () => {
    const store = await reopenStore(await openStore({ historyEntries }), { loadsHistory: false });
    store.keyValueStore.onRead = createFault();

    await expect(store.dispatch(clearHistory('all'))).rejects.toThrow('read failed');
  });
});
