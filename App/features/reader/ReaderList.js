import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTypography } from './ReaderContext';
import { ReaderRow } from './ReaderRow';
import { isRegionExpanded, selectExpansion } from './readerSlice';
import { buildRows, findRowIndex } from './rows';
import { positionEntryAtFragment } from './scrolling/positionThunks';

const END_PADDING = 40;
const ROW_COUNT_AFTER_JUMP = 200;

const getItemKey = (row) => String(row.key);
const getItemType = (row) => row.type;
const renderItem = ({ item }) => <ReaderRow row={item} />;

function useExpandedRows({ id, pageLoad: { page } }) {
  const expansion = useSelector((state) => selectExpansion(state, id));
  const rows = useMemo(() => buildRows(page), [page]);
  return useMemo(
    () =>
      rows.filter(
        ({ parentRegionIndex }) => parentRegionIndex === -1 || isRegionExpanded(expansion, parentRegionIndex),
      ),
    [rows, expansion],
  );
}

/**
 * FlashList corrects its estimated offsets 250 rows per render, so after a jump it would render its way through all
 * the rows that follow. They are left out until the list has settled, which also keeps the first screen fast.
 */
function truncateRows(rows, jump) {
  const end = jump === null ? rows.length : findRowIndex(rows, jump.rowKey) + ROW_COUNT_AFTER_JUMP;
  return end < rows.length ? rows.slice(0, end) : rows;
}

/** The virtualized rows of a page, scrolled to the position of `entry`. */
export function ReaderList({
  pageView,
  entry,
  header,
  bottomInset,
  scrollController,
  onScrollDirectionChange,
}) {
  const dispatch = useDispatch();
  const typography = useTypography();
  const rows = useExpandedRows(pageView);
  const [jump, setJump] = useState({ rowKey: 0 });
  const listedRows = useMemo(() => truncateRows(rows, jump), [rows, jump]);
  const listRef = useRef(null);
  // The list lays out its top first, which must not flash by on the way to another position.
  const [isHidden, setIsHidden] = useState(
    () => pageView.scrollPositions.has(entry.id) || entry.url.includes('#'),
  );

  useLayoutEffect(() => {
    dispatch(positionEntryAtFragment(pageView, entry));
    scrollController.setEntryId(entry.id);
    scrollController.restorePosition();
  }, [dispatch, scrollController, pageView, entry, rows, typography]);
  useLayoutEffect(() => {
    if (jump !== null) scrollController.completeJump();
  }, [scrollController, jump]);
  useLayoutEffect(() => scrollController.detachList, [scrollController]);

  function handleLoad() {
    scrollController.attachList(listRef.current, setJump);
    setIsHidden(false);
  }

  function handleDragStart() {
    scrollController.stopFollowing();
    Keyboard.dismiss();
  }

  function handleScroll({ nativeEvent }) {
    const direction = scrollController.handleScroll(nativeEvent);
    if (direction !== null) onScrollDirectionChange(direction);
  }

  return (
    <View style={[styles.list, isHidden && styles.hidden]}>
      <FlashList
        ref={listRef}
        testID="reader"
        data={listedRows}
        extraData={typography}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: bottomInset + END_PADDING }}
        scrollIndicatorInsets={{ bottom: bottomInset }}
        keyboardShouldPersistTaps="handled"
        onLoad={handleLoad}
        onCommitLayoutEffect={scrollController.handleLayoutChange}
        // The native view clamps a scroll that arrives before its content has grown.
        onContentSizeChange={scrollController.handleLayoutChange}
        onScrollBeginDrag={handleDragStart}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, hidden: { opacity: 0 } });
