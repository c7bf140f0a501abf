import {
  addBookmark,
  deleteFolder,
  editBookmark,
  moveBookmark,
  reorderBookmark,
} from '../../App/features/bookmarks/bookmarkThunks';
import { clearHistory } from '../../App/features/history/historyThunks';
import { recordVisit } from '../../App/features/history/recordVisit';
import { commitInterruptedDeletions } from '../../App/store/deletionThunks';
import { BOOKMARKS, HISTORY_ENTRIES } from '../../App/store/tables/tableSchemas';
import { hideRow } from '../../App/store/undoableDeletionsSlice';

function deleteWithoutUndo(schema, { id }) {
  return (dispatch) => {
    dispatch(hideRow({ tableName: schema.name, id }));
    dispatch(commitInterruptedDeletions(schema));
  };
}

const ACTION_CREATORS = {
  addBookmark: ({ title, url, parentId }) => addBookmark({ title, url, parentId }),
  addFolder: ({ title, parentId }) => addBookmark({ title, parentId }),
  renameRow: ({ row, title }) => row && editBookmark(row.id, { title }),
  moveRow: ({ row, parentId }) => row && moveBookmark(row.id, parentId),
  moveFolder: ({ folder, parentId }) => folder && moveBookmark(folder.id, parentId),
  reorderRow: ({ row }) => row && reorderBookmark(row.id, 0),
  deleteBookmark: ({ bookmark }) => bookmark && deleteWithoutUndo(BOOKMARKS, bookmark),
  deleteFolder: ({ folder }) => folder && deleteFolder(folder.id),
  recordVisit: ({ title, url }) => recordVisit({ title, url }),
  deleteVisit: ({ visit }) => visit && deleteWithoutUndo(HISTORY_ENTRIES, visit),
  clearLastHour: () => clearHistory('lastHour'),
  clearAllHistory: () => clearHistory('all'),
};

// Titles count the edits. Unlike ids and times, they are the same in each run of a seed.
const sortNewestFirst = (rows) => rows.toSorted((first, second) => (first.title < second.title ? 1 : -1));
const pickItem = (items, index) => items[index % items.length];

/** Returns the action of an edit step, or undefined if `replica` has no row for it. `title` must be unique. */
export function createEditAction(replica, { editName, rowIndex, targetIndex }, title) {
  const rows = sortNewestFirst(replica.getLiveRows(BOOKMARKS));
  const folders = rows.filter((row) => row.isFolder);
  const bookmarks = rows.filter((row) => !row.isFolder);
  return ACTION_CREATORS[editName]({
    title,
    url: `https://pages.example/${title}`,
    parentId: pickItem([null, ...folders.map((folder) => folder.id)], targetIndex),
    row: pickItem(rows, rowIndex),
    folder: pickItem(folders, rowIndex),
    bookmark: pickItem(bookmarks, rowIndex),
    visit: pickItem(sortNewestFirst(replica.getLiveRows(HISTORY_ENTRIES)), rowIndex),
  });
}

/** Adds the folders and the bookmark that every device has before its first sync. */
export function addCommonBookmarks() {
  return (dispatch) => {
    const outerId = dispatch(addBookmark({ title: 'Reading' }));
    const innerId = dispatch(addBookmark({ title: 'Science', parentId: outerId }));
    dispatch(addBookmark({ title: 'Tides', url: 'https://tides.example/', parentId: innerId }));
  };
}
