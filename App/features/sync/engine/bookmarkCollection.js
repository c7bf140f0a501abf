import { BOOKMARKS } from '../../../store/tables/tableSchemas';
import { removeRows, selectPendingRows, selectRow, upsertRows } from '../../../store/tables/tablesSlice';
import { selectBookmarkTree } from '../../bookmarks/bookmarkSelectors';
import { listFolders } from '../../bookmarks/bookmarkTree';

/** Replaces local rows with the server's. A confirmed tombstone is not kept, because the server keeps it. */
function storeServerRows(serverRows) {
  return (dispatch, getState) => {
    const liveRows = serverRows
      .filter((row) => !row.deleted)
      .map((row) => ({
        ...row,
        serverUpdatedAt: row.updatedAt,
        createdAt: selectRow(getState(), BOOKMARKS, row.id)?.createdAt ?? row.updatedAt,
      }));
    const deletedIds = serverRows.filter((row) => row.deleted).map((row) => row.id);
    dispatch(upsertRows(BOOKMARKS, liveRows));
    dispatch(removeRows(BOOKMARKS, deletedIds));
  };
}

/** Folders go first, each after its parent, so that no push names a parent that the server lacks. */
function selectQueue(state) {
  const pendingRows = selectPendingRows(state, BOOKMARKS);
  if (pendingRows.length === 0) return [];
  const tree = selectBookmarkTree(state);
  const folders = listFolders(tree)
    .map(({ id }) => tree.foldersById.get(id))
    .filter((folder) => folder.isPending);
  const otherRows = pendingRows.filter((row) => !tree.foldersById.has(row.id));
  return folders.concat(otherRows).map((row) => ({ schema: BOOKMARKS, row }));
}

function applyPage({ bookmarks }) {
  return (dispatch, getState) => {
    const newerRows = [];
    const conflictingRows = [];
    for (const serverRow of bookmarks) {
      const localRow = selectRow(getState(), BOOKMARKS, serverRow.id);
      // A queued change stays. Its push returns the winner, which is at least as new as this version.
      if (localRow?.isPending) conflictingRows.push({ ...localRow, version: serverRow.version });
      else if (localRow?.deleted || localRow?.version !== serverRow.version) newerRows.push(serverRow);
    }
    dispatch(upsertRows(BOOKMARKS, conflictingRows));
    dispatch(storeServerRows(newerRows));
    return newerRows.length;
  };
}

function applyResults(results) {
  const isStale = ({ row, winner }) => winner?.version < row.version;
  return storeServerRows(
    results
      .filter((result) => !isStale(result))
      .map(({ row, winner }) => winner ?? { ...row, isPending: false }),
  );
}

/** @type {import('./collections').Collection} */
export const bookmarkCollection = { name: 'bookmarks', selectQueue, applyPage, applyResults };
