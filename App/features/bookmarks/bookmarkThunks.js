import { v4 as createUuid } from 'uuid';
import { tombstoneBookmarks } from '../../store/deletionThunks';
import { createTimestamp } from '../../store/replicaSlice';
import { flushStorage, removeCorruptValues } from '../../store/storageThunks';
import { filterRows } from '../../store/tables/partitions';
import { BOOKMARKS } from '../../store/tables/tableSchemas';
import { insertRows, selectPartitions, upsertRows } from '../../store/tables/tablesSlice';
import { selectBookmark, selectBookmarkCount, selectBookmarkTree } from './bookmarkSelectors';
import { getChildren, getDescendants, getFolderPath, getUnsortedChildren } from './bookmarkTree';
import { getEndPosition, getInsertionPositions } from './positions';

export const MAX_BOOKMARK_COUNT = 20_000;

/** Returns `row` with `changes`, marked as a local edit. */
export function reviseRow(row, changes) {
  return (dispatch) => ({
    ...row,
    ...changes,
    updatedAt: dispatch(createTimestamp(row.updatedAt)),
    isPending: true,
  });
}

function selectEndPosition(state, folderId) {
  return getEndPosition(getUnsortedChildren(selectBookmarkTree(state), folderId));
}

/** Adds a bookmark, or a folder if `url` is null, at the end of a folder. Returns its id, or null at the limit. */
export function addBookmark({ title, url = null, parentId = null }) {
  return (dispatch, getState) => {
    const isFolder = url === null;
    if (!isFolder && selectBookmarkCount(getState()) >= MAX_BOOKMARK_COUNT) return null;
    const createdAt = dispatch(createTimestamp());
    const row = {
      id: createUuid(),
      parentId,
      isFolder,
      title,
      url,
      position: selectEndPosition(getState(), parentId),
      createdAt,
      updatedAt: createdAt,
      deleted: false,
      isPending: true,
    };
    dispatch(insertRows(BOOKMARKS, [row]));
    return row.id;
  };
}

/** Stores `changes`, unless they equal the row's values. Use `moveBookmark` to change the folder. */
export function editBookmark(id, changes) {
  return (dispatch, getState) => {
    const row = selectBookmark(getState(), id);
    if (!row || Object.keys(changes).every((name) => changes[name] === row[name])) return;
    dispatch(upsertRows(BOOKMARKS, [dispatch(reviseRow(row, changes))]));
  };
}

/** Moves a row to the end of the folder `parentId`. A move into the row itself or a descendant does nothing. */
export function moveBookmark(id, parentId) {
  return (dispatch, getState) => {
    const tree = selectBookmarkTree(getState());
    const row = selectBookmark(getState(), id);
    if (!row || tree.getParentId(row) === parentId || getFolderPath(tree, parentId).includes(row)) return;
    dispatch(editBookmark(id, { parentId, position: selectEndPosition(getState(), parentId) }));
  };
}

/** Moves a row to `targetIndex` within its folder. */
export function reorderBookmark(id, targetIndex) {
  return (dispatch, getState) => {
    const tree = selectBookmarkTree(getState());
    const movedRow = selectBookmark(getState(), id);
    if (!movedRow) return;
    const children = getChildren(tree, tree.getParentId(movedRow));
    if (children[targetIndex] === undefined || children[targetIndex] === movedRow) return;
    const siblings = children.filter((row) => row !== movedRow);
    const rows = getInsertionPositions(siblings, movedRow, targetIndex).map(({ row, position }) =>
      dispatch(reviseRow(row, { position })),
    );
    dispatch(upsertRows(BOOKMARKS, rows));
  };
}

/** Deletes a folder and everything in it, with no Undo. */
export function deleteFolder(folderId) {
  return (dispatch, getState) => {
    const descendantIds = getDescendants(selectBookmarkTree(getState()), folderId).map((row) => row.id);
    dispatch(tombstoneBookmarks([folderId, ...descendantIds]));
  };
}

/** Resolves once the bookmarks are gone from storage, and rejects if storage fails. */
export function deleteAllBookmarks() {
  return async (dispatch, getState) => {
    const liveRows = filterRows(selectPartitions(getState(), BOOKMARKS), (row) => !row.deleted);
    dispatch(tombstoneBookmarks(liveRows.map((row) => row.id)));
    await dispatch(removeCorruptValues([BOOKMARKS.name]));
    await dispatch(flushStorage());
  };
}
