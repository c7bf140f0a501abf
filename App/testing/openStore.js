import { createRuntime } from '../createRuntime';
import { selectBookmarkTree } from '../features/bookmarks/bookmarkSelectors';
import { getChildren } from '../features/bookmarks/bookmarkTree';
import { selectHistory } from '../features/history/historySelectors';
import { searchHistory } from '../features/history/searchHistory';
import { closeStorage, flushStorage, loadHistory, openStorage } from '../store/storageThunks';
import { BOOKMARKS, HISTORY_ENTRIES } from '../store/tables/tableSchemas';
import { insertRows } from '../store/tables/tablesSlice';
import { createFakeServices } from './createFakeServices';

/** Returns a synced bookmark row, or a folder row if `fields.isFolder`. Its id is its title. */
export function createBookmarkRow(title, fields = {}) {
  const url = fields.isFolder ? null : `https://${title.toLowerCase()}.example/`;
  return {
    id: title,
    parentId: null,
    isFolder: false,
    title,
    url,
    position: 0,
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
}

export function createFolderRow(title, fields) {
  return createBookmarkRow(title, { ...fields, isFolder: true });
}

/** Returns a synced history entry. Its id is its title. */
export function createHistoryEntry(title, fields) {
  const url = `https://${title.toLowerCase()}.example/`;
  return { id: title, url, title, visitedAt: Date.now(), deleted: false, ...fields };
}

/**
 * Starts the app's store without any screen, and adds `bookmarks` and `historyEntries`. The other options are those
 * of `createFakeServices`. Returns the store, plus `services` and `keyValueStore`.
 */
export async function openStore({
  bookmarks = [],
  historyEntries = [],
  loadsHistory = true,
  ...options
} = {}) {
  const { store, services } = createRuntime(createFakeServices(options));
  await store.dispatch(openStorage());
  if (loadsHistory) await store.dispatch(loadHistory());
  store.dispatch(insertRows(BOOKMARKS, bookmarks));
  store.dispatch(insertRows(HISTORY_ENTRIES, historyEntries));
  await store.dispatch(flushStorage());
  return { ...store, services, keyValueStore: services.keyValueStore };
}

/** Closes `store`, and opens a new one on the same storage. */
export function reopenStore(store, options) {
  store.dispatch(closeStorage());
  return openStore({ ...store.services, ...options });
}

/** Dispatches `action`, and returns the keys that it wrote or removed. */
export async function getKeysWrittenBy(store, action) {
  await store.dispatch(flushStorage());
  const earlierWriteCount = store.keyValueStore.writes.length;
  store.dispatch(action);
  await store.dispatch(flushStorage());
  return store.keyValueStore.writes.slice(earlierWriteCount).map((write) => write.key);
}

export function getStoredText({ keyValueStore }) {
  return [...keyValueStore.values].flat().join('\n');
}

export function getBookmarkTitles(store, folderId = null) {
  return getChildren(selectBookmarkTree(store.getState()), folderId).map((row) => row.title);
}

export function getHistoryTitles(store, query = '') {
  return searchHistory(selectHistory(store.getState()), query, Infinity).map((entry) => entry.title);
}
