import { BOOKMARKS } from '../../../store/tables/tableSchemas';
import { removeRows, selectPendingRows, selectRow, upsertRows } from '../../../store/tables/tablesSlice';
import { selectBookmarkTree } from '../../bookmarks/bookmarkSelectors';
import { listFolders } from '../../bookmarks/bookmarkTree';
import { markAsSent } from './markAsSent';

/** `serverUpdatedAt` is the value that a later edit must pass, also after a correction of the clock. */
function createLocalRow(serverRow, localRow) {
  const { updatedAt } = serverRow;
  return { ...serverRow, serverUpdatedAt: updatedAt, createdAt: localRow?.createdAt ?? updatedAt };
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

/** A tombstone that is not queued gives way to its own version too: the server's copy of it, or the row that it hid. */
function shouldReplaceRow(localRow, { version }) {
  const localVersion = localRow?.version ?? 0;
  return version > localVersion || (version === localVersion && localRow.deleted);
}

function applyPage({ bookmarks }) {
  return (dispatch, getState) => {
    const queuedRows = [];
    const newRows = [];
    for (const serverRow of bookmarks) {
      const localRow = selectRow(getState(), BOOKMARKS, serverRow.id);
      // A queued change stays. Its push returns the winner, which is at least as new as this version.
      if (localRow?.isPending) queuedRows.push({ ...localRow, version: serverRow.version });
      else if (shouldReplaceRow(localRow, serverRow)) newRows.push(createLocalRow(serverRow, localRow));
    }
    const deletedIds = newRows.filter((row) => row.deleted).map((row) => row.id);
    dispatch(upsertRows(BOOKMARKS, queuedRows.concat(newRows.filter((row) => !row.deleted))));
    dispatch(removeRows(BOOKMARKS, deletedIds));
    return newRows.length;
  };
}

function applyResults(results) {
  const isStale = ({ row, winner }) => winner?.version < row.version;
  const rows = results
    .filter((result) => !isStale(result))
    .map(({ row, winner }) => markAsSent(row, winner && createLocalRow(winner, row)));
  return upsertRows(BOOKMARKS, rows);
}

/** @type {import('./collections').Collection} */
export const bookmarkCollection = { name: 'bookmarks', selectQueue, applyPage, applyResults };
