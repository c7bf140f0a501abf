import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CardSegment } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Screen, ScreenTitle } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { selectBookmark, selectBookmarkTree } from './bookmarkSelectors';
import { moveBookmark } from './bookmarkThunks';
import { listFolders } from './bookmarkTree';

const ROW_PADDING = 14;
const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 6;

/** Moves `route.params.bookmarkId` to the chosen folder. */
export function MoveBookmarkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { bookmarkId } = route.params;
  const tree = useSelector(selectBookmarkTree);
  const row = useSelector((state) => selectBookmark(state, bookmarkId));
  const parentId = row && tree.getParentId(row);

  function moveToFolder(folder) {
    if (row && folder.id !== parentId) {
      dispatch(moveBookmark(bookmarkId, folder.id));
      showToast(t('bookmarks.moved', { title: folder.title }));
    }
    navigation.goBack();
  }

  return (
    <FolderPicker
      title={t('bookmarks.move')}
      selectedId={parentId}
      excludedId={bookmarkId}
      onSelect={moveToFolder}
    />
  );
}

/** Returns the chosen folder to the form, as its `parentId` parameter. */
export function ChooseFolderScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <FolderPicker
      title={t('bookmarks.chooseFolder')}
      selectedId={route.params.parentId}
      excludedId={route.params.bookmarkId}
      onSelect={(folder) => navigation.popTo('BookmarkForm', { parentId: folder.id }, { merge: true })}
    />
  );
}

function FolderPicker({ title, selectedId, excludedId, onSelect }) {
  const { t } = useTranslation();
  const tree = useSelector(selectBookmarkTree);
  const folders = useMemo(
    () => [{ id: null, title: t('bookmarks.title'), depth: 0 }, ...listFolders(tree, excludedId)],
    [excludedId, t, tree],
  );

  function renderFolder({ item: folder, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === folders.length - 1}>
        <ChoiceRow
          icon={folder.id === null ? BookOpen : Folder}
          title={folder.title}
          lineCount={1}
          isSelected={folder.id === selectedId}
          onPress={() => onSelect(folder)}
          style={{ paddingLeft: ROW_PADDING + INDENT_WIDTH * Math.min(folder.depth, MAX_INDENT_DEPTH) }}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <FlashList
        data={folders}
        renderItem={renderFolder}
        keyExtractor={(folder) => folder.id ?? 'root'}
        ListHeaderComponent={<ScreenTitle>{title}</ScreenTitle>}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
