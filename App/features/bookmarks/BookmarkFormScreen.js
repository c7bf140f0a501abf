import { FORM_ERROR } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { BookmarkForm } from './BookmarkForm';
import { normalizeBookmark, validateBookmark } from './bookmarkRules';
import { selectBookmark, selectBookmarkTree } from './bookmarkSelectors';
import { addBookmark, editBookmark, MAX_BOOKMARK_COUNT, moveBookmark } from './bookmarkThunks';

function getHeading(t, { isFolder, isNew }) {
  if (isFolder) return isNew ? t('bookmarks.newFolder') : t('bookmarks.editFolder');
  return isNew ? t('bookmarks.addBookmark') : t('bookmarks.editBookmark');
}

/** `route.params` is `{ bookmarkId }` to edit, or `{ parentId, isFolder }` to add. The folder picker sets `parentId`. */
export function BookmarkFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const tree = useSelector(selectBookmarkTree);
  const row = useSelector((state) => selectBookmark(state, params.bookmarkId));
  // Fixed on opening, so that a change from another device never resets what is being typed.
  const [original] = useState(() => ({
    isNew: row === undefined,
    isFolder: row?.isFolder ?? params.isFolder ?? false,
    parentId: row ? tree.getParentId(row) : (params.parentId ?? null),
    values: { title: row?.title ?? '', url: row?.url ?? '' },
  }));
  const folder = tree.foldersById.get(params.parentId === undefined ? original.parentId : params.parentId);
  const parentId = folder?.id ?? null;

  // A row that another device deleted meanwhile is saved as a new one.
  function saveValues(values) {
    if (row) {
      dispatch(editBookmark(row.id, normalizeBookmark(values)));
      if (parentId !== original.parentId) dispatch(moveBookmark(row.id, parentId));
    } else if (dispatch(addBookmark({ ...normalizeBookmark(values), parentId })) === null) {
      return { [FORM_ERROR]: t('bookmarks.limitReached', { limit: MAX_BOOKMARK_COUNT }) };
    }
    return undefined;
  }

  return (
    <Form
      component={BookmarkForm}
      initialValues={original.values}
      validate={(values) => validateBookmark(values, { isFolder: original.isFolder, t })}
      onSubmit={saveValues}
      heading={getHeading(t, original)}
      isFolder={original.isFolder}
      autoFocus={original.isNew || original.isFolder}
      folderTitle={folder?.title ?? t('bookmarks.title')}
      hasFolderChanged={parentId !== original.parentId}
      onChooseFolder={() => navigation.navigate('ChooseFolder', { parentId, bookmarkId: params.bookmarkId })}
    />
  );
}
