import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupItems } from '../../store/tables/partitions';

/**
 * The folder tree as it is shown. The root's id is null. A kill between writes or an unfinished sync can leave a row
 * without its parent, or folders in a cycle. Such a row, and one folder of each cycle, appear in the root.
 *
 * @typedef {object} BookmarkTree
 * @property {Map<string, object>} foldersById
 * @property {Map<string | null, object[]>} childrenByParentId In no order.
 * @property {(row: object) => string | null} getParentId The id of the folder in which `row` appears.
 */

/** Returns the smallest id of each cycle, so that the choice does not depend on row order. */
function findCycleRootIds(foldersById) {
  const cycleRootIds = new Set();
  const visitedIds = new Set();
  foldersById.forEach((folder) => {
    const pathIds = [];
    let { id } = folder;
    while (foldersById.has(id) && !visitedIds.has(id)) {
      visitedIds.add(id);
      pathIds.push(id);
      id = foldersById.get(id).parentId;
    }
    if (pathIds.includes(id)) cycleRootIds.add(pathIds.slice(pathIds.indexOf(id)).sort()[0]);
  });
  return cycleRootIds;
}

/** @returns {BookmarkTree} */
export function buildBookmarkTree(rows) {
  const foldersById = new Map(rows.filter((row) => row.isFolder).map((folder) => [folder.id, folder]));
  const cycleRootIds = findCycleRootIds(foldersById);

  function getParentId(row) {
    const isCycleRoot = row.isFolder && cycleRootIds.has(row.id);
    return !isCycleRoot && foldersById.has(row.parentId) ? row.parentId : null;
  }

  return { foldersById, childrenByParentId: groupItems(rows, getParentId), getParentId };
}

function compareSiblings(first, second) {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

export function getUnsortedChildren(tree, folderId) {
  return tree.childrenByParentId.get(folderId) ?? [];
}

/** Sorts a folder only when it is needed, and once for each tree. */
export const getChildren = weakMapMemoize((tree, folderId) =>
  getUnsortedChildren(tree, folderId).slice().sort(compareSiblings),
);

export function getDescendants(tree, folderId) {
  const descendants = getUnsortedChildren(tree, folderId).slice();
  for (let index = 0; index < descendants.length; index += 1) {
    getUnsortedChildren(tree, descendants[index].id).forEach((child) => descendants.push(child));
  }
  return descendants;
}

/** Returns the folders from the top level down to `folderId`. It is empty for the root and for an unknown id. */
export function getFolderPath(tree, folderId) {
  const path = [];
  for (
    let folder = tree.foldersById.get(folderId);
    folder;
    folder = tree.foldersById.get(tree.getParentId(folder))
  ) {
    path.push(folder);
  }
  return path.reverse();
}

/** Lists the folders in outline order as `{ id, title, depth }`, without `excludedId` and its descendants. */
export function listFolders(tree, excludedId) {
  const outline = [];
  const stack = [];

  function pushSubfolders(parentId, depth) {
    getUnsortedChildren(tree, parentId)
      .filter((row) => row.isFolder && row.id !== excludedId)
      .sort(compareSiblings)
      .reverse()
      .forEach(({ id, title }) => stack.push({ id, title, depth }));
  }

  pushSubfolders(null, 1);
  while (stack.length > 0) {
    const folder = stack.pop();
    outline.push(folder);
    pushSubfolders(folder.id, folder.depth + 1);
  }
  return outline;
}
