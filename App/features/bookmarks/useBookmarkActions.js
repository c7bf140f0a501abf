import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { BOOKMARKS } from '../../store/tables/tableSchemas';
import { useUndoableDeletion } from '../../store/useUndoableDeletion';
import { useTabActions } from '../tabs/useTabActions';
import { reorderBookmark } from './bookmarkThunks';

/** Returns `reorderRow(id, targetIndex)` for a folder of `rowCount` rows. */
export function useReorder(rowCount) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { screenReader, triggerHaptic } = useServices();
  return useCallback(
    (id, targetIndex) => {
      dispatch(reorderBookmark(id, targetIndex));
      triggerHaptic();
      screenReader.announceMessage(t('bookmarks.reordered', { position: targetIndex + 1, total: rowCount }));
    },
    [dispatch, rowCount, screenReader, t, triggerHaptic],
  );
}

/** Returns the menu actions of the bookmark or folder `row`, which is at `index` in a list of `rowCount` rows. */
export function useBookmarkActions({ row, index, rowCount, isReorderable, onDeleteFolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPageInNewTab } = useTabActions();
  const reorderRow = useReorder(rowCount);
  const deleteBookmark = useUndoableDeletion(BOOKMARKS, t('bookmarks.deleted'));
  const { id, isFolder, url } = row;

  return [
    !isFolder && { icon: Plus, label: t('bookmarks.openInNewTab'), onPress: () => openPageInNewTab(url) },
    {
      icon: Pencil,
      label: isFolder ? t('bookmarks.rename') : t('bookmarks.edit'),
      onPress: () => navigation.navigate('BookmarkForm', { bookmarkId: id }),
    },
    {
      icon: FolderInput,
      label: t('bookmarks.move'),
      onPress: () => navigation.navigate('MoveBookmark', { bookmarkId: id }),
    },
    isReorderable &&
      index > 0 && { icon: ArrowUp, label: t('bookmarks.moveUp'), onPress: () => reorderRow(id, index - 1) },
    isReorderable &&
      index < rowCount - 1 && {
        icon: ArrowDown,
        label: t('bookmarks.moveDown'),
        onPress: () => reorderRow(id, index + 1),
      },
    {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: isFolder ? onDeleteFolder : () => deleteBookmark(id),
    },
  ].filter(Boolean);
}
