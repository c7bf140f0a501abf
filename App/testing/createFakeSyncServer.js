const DEFAULT_AUTHORIZATION = 'Bearer token-reader@example.com';
const ARRAY_NAMES = ['bookmarks', 'historyEntries', 'historyClears'];

const mapArrayNames = (getRows) => Object.fromEntries(ARRAY_NAMES.map((name) => [name, getRows(name)]));

/**
 * The rows behind the fake API's `/sync`, for each account. Its only conflict rule is that a bookmark's greater
 * `updatedAt` wins. e2e/syncConvergence.spec.js tests the app against the real server's rules.
 */
export function createFakeSyncServer() {
  const recordsByKey = new Map();
  let lastVersion = 0;

  const getRecords = (authorization) =>
    [...recordsByKey.values()].filter((record) => record.authorization === authorization);

  function storeRow(authorization, arrayName, pushedRow) {
    const { id } = pushedRow;
    const key = `${authorization} ${id}`;
    const storedRow = recordsByKey.get(key)?.row;
    if (storedRow?.updatedAt >= pushedRow.updatedAt) return { id, status: 'superseded', row: storedRow };
    lastVersion += 1;
    const row = { ...pushedRow, version: lastVersion };
    recordsByKey.delete(key);
    recordsByKey.set(key, { authorization, arrayName, row });
    return { id, status: 'accepted', row };
  }

  return {
    pullChanges({ url, headers }) {
      const { since, limit, collection } = Object.fromEntries(new URL(url).searchParams);
      const records = getRecords(headers.get('Authorization')).filter(
        ({ arrayName, row }) => arrayName.startsWith(collection) && row.version > Number(since),
      );
      const page = records.slice(0, Number(limit));
      return {
        ...mapArrayNames((name) => page.filter(({ arrayName }) => arrayName === name).map(({ row }) => row)),
        cursor: page.at(-1)?.row.version ?? Number(since),
        hasMore: records.length > page.length,
        serverTime: Date.now(),
      };
    },

    pushChanges({ headers, body }, isPlusActive) {
      const pushRow = (arrayName, row) =>
        isPlusActive || row.deleted || arrayName === 'historyClears'
          ? storeRow(headers.get('Authorization'), arrayName, row)
          : { id: row.id, status: 'rejected', reason: 'subscription_required' };
      return {
        ...mapArrayNames((name) => (body[name] ?? []).map((row) => pushRow(name, row))),
        serverTime: Date.now(),
      };
    },

    /** Stores `rows` for reader@example.com, as another device would. */
    addRows: (arrayName, rows) => rows.forEach((row) => storeRow(DEFAULT_AUTHORIZATION, arrayName, row)),

    getRows: (arrayName) =>
      getRecords(DEFAULT_AUTHORIZATION)
        .filter((record) => record.arrayName === arrayName)
        .map(({ row }) => row),
  };
}
