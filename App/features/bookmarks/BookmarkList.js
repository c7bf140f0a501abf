import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { SectionNote } from '../../components/SectionLabel';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { BookmarkRow, DRAG_DELAY_MS } from './BookmarkRow';
import { useReorder } from './useBookmarkActions';

// By default a dragged row is translucent, and the text under it shows through.
const CELL_ANIMATIONS = { opacity: 1 };

const getRowKey = (row) => row.id;

/** The rows of one folder, or search results. `header` scrolls with them, which leaves room in landscape. */
export function BookmarkList({ rows, isSearching, header, emptyView }) {
  const { t } = useTranslation();
  const reorderRow = useReorder(rows.length);
  const isReorderable = !isSearching && rows.length > 1;
  // A pan that activates at once would block scrolling on Android and the back swipe on iOS.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  return (
    <ReorderableList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <BookmarkRow row={item} index={index} rowCount={rows.length} isReorderable={isReorderable} />
      )}
      onReorder={({ from, to }) => reorderRow(rows[from].id, to)}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      initialNumToRender={14}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={isReorderable ? <SectionNote>{t('bookmarks.reorderHint')}</SectionNote> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
