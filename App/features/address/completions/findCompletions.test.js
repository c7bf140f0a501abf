import { deleteRowWithUndo } from '../../../store/deletionThunks';
import { BOOKMARKS, DAY_MS, HISTORY_ENTRIES } from '../../../store/tables/tableSchemas';
import {
  createBookmarkRow,
  createFolderRow,
  createHistoryEntry,
  openStore,
} from '../../../testing/openStore';
import { findCompletions, selectCompletionSources } from './findCompletions';

/** Returns one visit to the page `title` for each age in `agesInDays`. */
function createVisits(title, agesInDays, fields) {
  return agesInDays.map((ageInDays, index) =>
    createHistoryEntry(title, {
      id: `${title}${index}`,
      visitedAt: Date.now() - ageInDays * DAY_MS,
      ...fields,
    }),
  );
}

const getCompletions = (store, query) =>
  findCompletions(selectCompletionSources(store.getState()), query, Date.now());
const getTitles = (store, query = 'example') => getCompletions(store, query).map(({ title }) => title);

beforeEach(() => jest.useFakeTimers());

test.each([
  ['frequent visits above one newer visit', [1, 2, 3], [0]],
  ['one new visit above several old ones', [0], [200, 201, 202]],
])('ranks %s', async (_name, firstAges, secondAges) => {
  const store = await openStore({
    historyEntries: [...createVisits('Second', secondAges), ...createVisits('First', firstAges)],
  });

  expect(getTitles(store)).toEqual(['First', 'Second']);
});

test('ranks a bookmark above a page that was visited once', async () => {
  const store = await openStore({
    bookmarks: [createBookmarkRow('Kept')],
    historyEntries: createVisits('Seen', [1]),
  });

  expect(getTitles(store)).toEqual(['Kept', 'Seen']);
});

test('gives one row for a URL that is bookmarked and visited', async () => {
  const url = 'https://tides.example/';
  const store = await openStore({
    bookmarks: [createBookmarkRow('Mine', { url })],
    historyEntries: createVisits('Tides', [0, 1]),
  });

  expect(getCompletions(store, 'tides')).toEqual([{ url, title: 'Mine', isBookmark: true }]);
});

test('uses the title of the newest visit', async () => {
  const url = 'https://news.example/';
  const store = await openStore({
    historyEntries: [...createVisits('Old', [2], { url }), ...createVisits('New', [1], { url })],
  });

  expect(getTitles(store)).toEqual(['New']);
});

test('gives the best six rows', async () => {
  const store = await openStore({
    historyEntries: [...'ABCDEFGH'].flatMap((title, index) => createVisits(title, [index])),
  });

  expect(getTitles(store)).toEqual([...'ABCDEF']);
});

test('gives no rows for an empty query', async () => {
  const store = await openStore({ historyEntries: createVisits('Tides', [0]) });

  expect(getTitles(store, ' ')).toEqual([]);
});

test('leaves out folders and rows that are being deleted', async () => {
  const store = await openStore({
    bookmarks: [createFolderRow('Tide folder'), createBookmarkRow('Tides')],
    historyEntries: [createHistoryEntry('Tides')],
  });

  store.dispatch(deleteRowWithUndo(BOOKMARKS, 'Tides'));
  store.dispatch(deleteRowWithUndo(HISTORY_ENTRIES, 'Tides'));

  expect(getTitles(store, 'tide')).toEqual([]);
});
