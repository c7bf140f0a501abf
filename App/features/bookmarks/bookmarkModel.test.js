import { validate as isUuid } from 'uuid';
import { UNDO_TIMEOUT_MS } from '../../components/undoTimeout';
import { deleteRowWithUndo } from '../../store/deletionThunks';
import { setClockOffset } from '../../store/replicaSlice';
import { filterRows } from '../../store/tables/partitions';
import { BOOKMARKS, DAY_MS } from '../../store/tables/tableSchemas';
import { selectPartitions, selectPendingRows, selectRow } from '../../store/tables/tablesSlice';
import {
  createBookmarkRow,
  createFolderRow,
  getBookmarkTitles,
  getStoredText,
  openStore,
  reopenStore,
} from '../../testing/openStore';
import { grantConsent } from '../sync/syncSlice';
import { selectBookmarkCount, selectRecentBookmarks } from './bookmarkSelectors';
import {
  addBookmark,
  deleteAllBookmarks,
  deleteFolder,
  editBookmark,
  moveBookmark,
  reorderBookmark,
} from './bookmarkThunks';

const NOW = Date.UTC(2027, 0, 15);
const PAGE = { title: 'New', url: 'https://new.example/' };
const TREE = [
  createFolderRow('Science'),
  createFolderRow('Oceans', { parentId: 'Science' }),
  createBookmarkRow('Tides', { parentId: 'Oceans' }),
  createBookmarkRow('Bread', { position: 1 }),
];

const getPendingRows = (store) => selectPendingRows(store.getState(), BOOKMARKS);
const getTombstones = (store) =>
  filterRows(selectPartitions(store.getState(), BOOKMARKS), (row) => row.deleted);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('adding', () => {
  test('creates a pending row with a UUID that survives a restart', async () => {
    const store = await openStore();

    const id = store.dispatch(addBookmark(PAGE));

    expect(isUuid(id)).toBe(true);
    expect(getPendingRows(await reopenStore(store))).toMatchObject([
      { ...PAGE, id, parentId: null, isFolder: false, updatedAt: NOW, deleted: false },
    ]);
  });

  test('refuses the 20,001st bookmark', async () => {
    const store = await openStore({
      bookmarks: Array.from({ length: 19_999 }, (_, index) => createBookmarkRow(`B${index}`)),
    });

    expect(store.dispatch(addBookmark(PAGE))).not.toBeNull();
    expect(store.dispatch(addBookmark(PAGE))).toBeNull();
    expect(selectBookmarkCount(store.getState())).toBe(20_000);
  });

  test('lists the five newest as recent, whatever was edited since', async () => {
    const store = await openStore();
    const ids = [...'ABCDEF'].map((title) => {
      jest.advanceTimersByTime(1000);
      return store.dispatch(addBookmark({ ...PAGE, title }));
    });

    store.dispatch(reorderBookmark(ids[0], 3));

    expect(selectRecentBookmarks(store.getState()).map((row) => row.title)).toEqual([...'FEDCB']);
  });
});

describe('updatedAt', () => {
  test.each([
    ['includes the clock offset', 1, NOW + 5000],
    ['passes a previous value from the future', NOW + DAY_MS, NOW + DAY_MS + 1],
  ])('%s', async (_name, updatedAt, expectedUpdatedAt) => {
    const store = await openStore({ bookmarks: [createBookmarkRow('Tides', { updatedAt })] });
    store.dispatch(setClockOffset(5000));

    store.dispatch(editBookmark('Tides', { title: 'Waves' }));

    expect(selectRow(store.getState(), BOOKMARKS, 'Tides').updatedAt).toBe(expectedUpdatedAt);
  });
});

describe('reordering', () => {
  const openWithPositions = (positions) =>
    openStore({
      bookmarks: positions.map((position, index) => createBookmarkRow('ABCD'[index], { position })),
    });

  test.each([
    ['C', 0, 'CABD'],
    ['A', 2, 'BCAD'],
    ['B', 3, 'ACDB'],
  ])('moves %s to index %i by changing one row', async (id, targetIndex, expectedOrder) => {
    const store = await openWithPositions([100, 200, 300, 400]);

    store.dispatch(reorderBookmark(id, targetIndex));

    expect(getBookmarkTitles(store)).toEqual([...expectedOrder]);
    expect(getPendingRows(store)).toMatchObject([{ id }]);
  });

  test('moves a row between siblings that share a position', async () => {
    const store = await openWithPositions([5, 5, 5, 5]);

    store.dispatch(reorderBookmark('D', 1));

    expect(getBookmarkTitles(store)).toEqual([...'ADBC']);
  });

  test('keeps the order once a gap is used up', async () => {
    const store = await openWithPositions([100, 200, 300, 400]);

    for (let moveIndex = 0; moveIndex < 50; moveIndex += 1) {
      const id = moveIndex % 2 === 0 ? 'C' : 'B';
      store.dispatch(reorderBookmark(id, 1));
      expect(getBookmarkTitles(store)[1]).toBe(id);
    }
  });
});

describe('moving', () => {
  test('puts a row at the end of its new folder', async () => {
    const store = await openStore({ bookmarks: TREE });

    store.dispatch(moveBookmark('Bread', 'Oceans'));

    expect(getBookmarkTitles(store, 'Oceans')).toEqual(['Tides', 'Bread']);
  });

  test.each(['Science', 'Oceans'])('refuses to put Science into %s', async (parentId) => {
    const store = await openStore({ bookmarks: TREE });

    store.dispatch(moveBookmark('Science', parentId));

    expect(getPendingRows(store)).toEqual([]);
  });
});

describe('the tree', () => {
  test.each([
    ['missing', []],
    ['deleted', [createFolderRow('Parent', { deleted: true })]],
    ['not a folder', [createBookmarkRow('Parent')]],
  ])('shows a row in the root when its parent is %s', async (_name, parentRows) => {
    const store = await openStore({
      bookmarks: [createBookmarkRow('Child', { parentId: 'Parent' }), ...parentRows],
    });

    expect(getBookmarkTitles(store)).toContain('Child');
  });

  test('shows every folder of a cycle', async () => {
    const store = await openStore({
      bookmarks: [
        createFolderRow('A', { parentId: 'C' }),
        createFolderRow('B', { parentId: 'C' }),
        createFolderRow('C', { parentId: 'B' }),
      ],
    });

    expect([null, 'B', 'C'].map((id) => getBookmarkTitles(store, id))).toEqual([['B'], ['C'], ['A']]);
  });
});

describe('deleting', () => {
  test('leaves an erased tombstone for a folder and each descendant', async () => {
    const store = await openStore({ bookmarks: TREE });

    store.dispatch(deleteFolder('Science'));

    expect(getTombstones(store)).toMatchObject(
      ['Science', 'Oceans', 'Tides'].map((id) => ({ id, deleted: true, title: '', url: null })),
    );
  });

  test('leaves a tombstone only once Undo has expired', async () => {
    const store = await openStore({ bookmarks: TREE });

    store.dispatch(deleteRowWithUndo(BOOKMARKS, 'Bread'));
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1);
    expect(getTombstones(store)).toEqual([]);
    jest.advanceTimersByTime(2000);

    expect(getTombstones(store)).toMatchObject([{ id: 'Bread', deleted: true }]);
  });

  test('completes at the next launch if the app ends during Undo', async () => {
    const store = await openStore({ bookmarks: TREE });

    store.dispatch(deleteRowWithUndo(BOOKMARKS, 'Bread'));

    expect(getTombstones(await reopenStore(store))).toMatchObject([{ id: 'Bread', deleted: true }]);
  });

  test('everything leaves no URL in storage', async () => {
    const store = await openStore({ bookmarks: TREE });

    await store.dispatch(deleteAllBookmarks());

    expect(getStoredText(store)).not.toContain('.example');
  });

  test.each([
    { isSynced: false, dayCount: 29, expectedCount: 4 },
    { isSynced: false, dayCount: 31, expectedCount: 0 },
    { isSynced: true, dayCount: 400, expectedCount: 4 },
  ])(
    'keeps $expectedCount tombstones after $dayCount days when isSynced is $isSynced',
    async ({ isSynced, dayCount, expectedCount }) => {
      const store = await openStore({ bookmarks: TREE });
      if (isSynced) store.dispatch(grantConsent('user'));
      await store.dispatch(deleteAllBookmarks());

      jest.setSystemTime(NOW + dayCount * DAY_MS);

      expect(getTombstones(await reopenStore(store))).toHaveLength(expectedCount);
    },
  );
});
