import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/showToast';
import { getPageName } from '../../network/displayUrl';
import { useServices } from '../../services/ServicesContext';
import { BOOKMARKS } from '../../store/tables/tableSchemas';
import { useUndoableDeletion } from '../../store/useUndoableDeletion';
import { selectBookmarkByUrl } from './bookmarkSelectors';
import { addBookmark, MAX_BOOKMARK_COUNT } from './bookmarkThunks';

/** The toolbar button. One tap bookmarks the page; on a bookmarked page it offers Edit and Remove. */
export function BookmarkButton({ title, url }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { triggerHaptic } = useServices();
  const deleteBookmark = useUndoableDeletion(BOOKMARKS, t('bookmarks.deleted'));
  const bookmark = useSelector((state) => selectBookmarkByUrl(state, url));
  const [menuBookmark, setMenuBookmark] = useState(null);

  const openForm = (bookmarkId) => navigation.navigate('BookmarkForm', { bookmarkId });

  function bookmarkPage() {
    const bookmarkId = dispatch(addBookmark({ title: getPageName({ title, url }), url }));
    if (bookmarkId === null) {
      showToast(t('bookmarks.limitReached', { limit: MAX_BOOKMARK_COUNT }));
      return;
    }
    triggerHaptic();
    showToast(t('bookmarks.added'), { label: t('bookmarks.edit'), onPress: () => openForm(bookmarkId) });
  }

  return (
    <>
      <IconButton
        icon={Bookmark}
        isFilled={Boolean(bookmark)}
        color={bookmark ? 'accent' : 'text'}
        label={bookmark ? t('bookmarks.pageIsBookmarked') : t('bookmarks.bookmarkPage')}
        onPress={bookmark ? () => setMenuBookmark(bookmark) : bookmarkPage}
      />
      {menuBookmark && (
        <ActionSheet
          title={menuBookmark.title}
          subtitle={menuBookmark.url}
          actions={[
            { icon: Pencil, label: t('bookmarks.editBookmark'), onPress: () => openForm(menuBookmark.id) },
            {
              icon: Trash,
              label: t('bookmarks.remove'),
              isDestructive: true,
              onPress: () => deleteBookmark(menuBookmark.id),
            },
          ]}
          onClose={() => setMenuBookmark(null)}
        />
      )}
    </>
  );
}
