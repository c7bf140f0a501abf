import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../services/ServicesContext';
import { selectBookmarkTree } from './bookmarkSelectors';
import { deleteFolder } from './bookmarkThunks';
import { getDescendants } from './bookmarkTree';

export function DeleteFolderSheet({ folder, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const tree = useSelector(selectBookmarkTree);
  const count = getDescendants(tree, folder.id).filter((row) => !row.isFolder).length;

  function confirmDeletion() {
    onClose();
    triggerHaptic();
    dispatch(deleteFolder(folder.id));
  }

  return (
    <ConfirmSheet
      title={t('bookmarks.deleteFolder.title', { title: folder.title })}
      message={
        count > 0
          ? t('bookmarks.deleteFolder.message', { count })
          : t('bookmarks.deleteFolder.noBookmarksMessage')
      }
      confirmLabel={t('bookmarks.deleteFolder.confirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
