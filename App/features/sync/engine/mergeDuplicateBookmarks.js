import { flushStorage } from '../../../store/storageThunks';
import { BOOKMARKS } from '../../../store/tables/tableSchemas';
import { removeRows, upsertRows } from '../../../store/tables/tablesSlice';
import { selectBookmarkTree } from '../../bookmarks/bookmarkSelectors';
import { reviseRow } from '../../bookmarks/bookmarkThunks';
import { getUnsortedChildren } from '../../bookmarks/bookmarkTree';

const isOnServer = (row) => row.version !== undefined;

// A URL has no space, and a folder's is null.
const getMatchKey = (row) => `${row.url} ${row.title}`;

/** Finds each row that only this device has, and that equals a sibling which the server has. */
function findDuplicates(tree) {
  return [...tree.childrenByParentId.values()].flatMap((siblings) => {
    const originalIdsByKey = new Map(siblings.filter(isOnServer).map((row) => [getMatchKey(row), row.id]));
    return siblings
      .filter((row) => !isOnServer(row) && originalIdsByKey.has(getMatchKey(row)))
      .map((row) => ({ duplicateId: row.id, originalId: originalIdsByKey.get(getMatchKey(row)) }));
  });
}

/** Removes the duplicates that have no children, and moves the children of the others. Returns whether it found any. */
function mergeOneLevel() {
  return (dispatch, getState) => {
    const tree = selectBookmarkTree(getState());
    const duplicates = findDuplicates(tree);
    const emptyIds = duplicates
      .map(({ duplicateId }) => duplicateId)
      .filter((id) => getUnsortedChildren(tree, id).length === 0);
    const movedRows = duplicates.flatMap(({ duplicateId, originalId }) =>
      getUnsortedChildren(tree, duplicateId).map((row) => dispatch(reviseRow(row, { parentId: originalId }))),
    );
    dispatch(removeRows(BOOKMARKS, emptyIds));
    dispatch(upsertRows(BOOKMARKS, movedRows));
    return duplicates.length > 0;
  };
}

/**
 * Drops this device's copies of the folders and bookmarks that the account has under the same parent, title and URL.
 * It must follow a complete pull. A folder goes only once the move of its children is stored, so a kill orphans none.
 */
export function mergeDuplicateBookmarks() {
  return async (dispatch) => {
    while (dispatch(mergeOneLevel())) await dispatch(flushStorage());
  };
}
