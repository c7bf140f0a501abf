import { FlashList } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTypography } from './ReaderContext';
import { ReaderRow } from './ReaderRow';
import { isRegionExpanded, selectExpansion } from './readerSlice';
import { buildRows } from './rows';
import { positionEntryAtFragment } from './scrolling/positionThunks';

const END_PADDING = 40;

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
  useEffect(() => scrollController.stopFollowing, [scrollController]);

  function handleLoad() {
    scrollController.attachList(listRef.current);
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
        data={rows}
        extraData={typography}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: bottomInset + END_PADDING }}
        scrollIndicatorInsets={{ bottom: bottomInset }}
        keyboardShouldPersistTaps="handled"
        onLoad={handleLoad}
        onCommitLayoutEffect={scrollController.handleLayoutCommit}
        onScrollBeginDrag={handleDragStart}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, hidden: { opacity: 0 } });
