/**
 * @typedef {object} TableSchema
 * @property {string} name The table's key in the state, and the prefix of its storage keys.
 * @property {(row: object) => number} getGroup Rows of different groups never share a partition.
 * @property {(row: object) => number} getReservedBytes An upper bound of the row's stored size.
 * @property {(row: object) => boolean} isValidRow Checks a row that was read from storage.
 *
 * @typedef {import('../../apiClient/schema').components['schemas']} ApiSchemas
 * @typedef {{ isPending?: boolean }} Pending True while the server has not confirmed the row's latest change.
 * @typedef {ApiSchemas['Bookmark'] & Pending & { createdAt?: number }} Bookmark
 * @typedef {ApiSchemas['HistoryEntry'] & Pending} HistoryEntry
 */

export const DAY_MS = 24 * 60 * 60 * 1000;

// A partition holds 500,000 reserved bytes, so 100 small rows or 25 rows of the largest size.
const SMALL_ROW_BYTES = 5000;
const LARGEST_ROW_BYTES = 20_000;

/** Bounds the stored size of a record. JSON can double a URL's backslashes, and writes a control character in 6 bytes. */
export function getMaxRecordBytes({ url, title }) {
  return 2 * (url?.length ?? 0) + 6 * title.length + 300;
}

const isString = (value) => typeof value === 'string';

/** Bookmarks, folders and their tombstones. Each reserves the largest size, so no edit moves it to another partition. */
export const BOOKMARKS = {
  name: 'bookmarks',
  getGroup: () => 0,
  getReservedBytes: () => LARGEST_ROW_BYTES,
  isValidRow: (row) => isString(row.title) && (row.isFolder || row.deleted || isString(row.url)),
};

/** Live history entries, grouped by UTC day. */
export const HISTORY_ENTRIES = {
  name: 'historyEntries',
  getGroup: (row) => Math.floor(row.visitedAt / DAY_MS),
  getReservedBytes: (row) => Math.max(SMALL_ROW_BYTES, getMaxRecordBytes(row)),
  isValidRow: (row) => isString(row.title) && isString(row.url) && Number.isInteger(row.visitedAt),
};

/** Deleted history entries, as `{ id, deleted, updatedAt, isPending }`. */
export const HISTORY_TOMBSTONES = {
  name: 'historyTombstones',
  getGroup: () => 0,
  getReservedBytes: () => SMALL_ROW_BYTES,
  isValidRow: (row) => row.deleted === true,
};

/** Cleared time ranges, as `{ id, startAt, endAt, updatedAt, isPending }`. */
export const HISTORY_CLEARS = {
  name: 'historyClears',
  getGroup: () => 0,
  getReservedBytes: () => SMALL_ROW_BYTES,
  isValidRow: (row) => Number.isInteger(row.startAt) && Number.isInteger(row.endAt),
};

export const HISTORY_TABLES = [HISTORY_CLEARS, HISTORY_TOMBSTONES, HISTORY_ENTRIES];
export const TABLES = [BOOKMARKS, ...HISTORY_TABLES];
