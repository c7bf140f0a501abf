import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { MessageView } from '../../components/MessageView';
import { ScreenTitle } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { getPageName } from '../../network/displayUrl';
import { useSearchPreparation } from '../../store/tables/useSearchPreparation';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { buildHistoryItems } from './buildHistoryItems';
import { DayLabel } from './DayLabel';
import { HistoryRow } from './HistoryRow';
import { selectHistory } from './historySelectors';
import { FIRST_PAGE_ENTRY_COUNT, searchHistory } from './searchHistory';
import { useHistoryActions } from './useHistoryActions';

/** The searchable list. It finds and groups only the newest matches, and doubles their count at the end of the list. */
export function HistoryList() {
  const { t } = useTranslation();
  const history = useSelector(selectHistory);
  const { getMenuActions } = useHistoryActions();
  const [query, setQuery] = useState('');
  const [maxEntryCount, setMaxEntryCount] = useState(FIRST_PAGE_ENTRY_COUNT);
  const [menuEntry, setMenuEntry] = useState(null);
  const lastSwipedRef = useRef(null);
  const searchQuery = useDeferredValue(query);
  useSearchPreparation(history.partitionsNewestFirst);

  const entries = useMemo(
    () => searchHistory(history, searchQuery, maxEntryCount),
    [history, maxEntryCount, searchQuery],
  );
  const items = useMemo(() => buildHistoryItems(entries), [entries]);

  function changeQuery(text) {
    setQuery(text);
    setMaxEntryCount(FIRST_PAGE_ENTRY_COUNT);
  }

  function showMoreEntries() {
    if (entries.length === maxEntryCount) setMaxEntryCount(2 * maxEntryCount);
  }

  const closeOtherRow = useCallback((swipeableRef) => {
    if (lastSwipedRef.current !== swipeableRef) lastSwipedRef.current?.current?.close();
    lastSwipedRef.current = swipeableRef;
  }, []);

  function renderItem({ item: { type, dayStart, entry, isFirst, isLast } }) {
    if (type === 'day') return <DayLabel dayStart={dayStart} />;
    return (
      <HistoryRow
        entry={entry}
        isFirst={isFirst}
        isLast={isLast}
        onOpenMenu={setMenuEntry}
        onSwipeStart={closeOtherRow}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        onEndReached={showMoreEntries}
        onEndReachedThreshold={3}
        ListHeaderComponent={
          <View>
            <ScreenTitle>{t('history.title')}</ScreenTitle>
            <SearchField label={t('history.search')} value={query} onChangeText={changeQuery} />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <MessageView
              icon={SearchX}
              title={t('history.noMatchTitle')}
              message={t('history.noMatchMessage')}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {menuEntry && (
        <ActionSheet
          title={getPageName(menuEntry)}
          subtitle={menuEntry.url}
          actions={getMenuActions(menuEntry)}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  noMatch: { marginTop: 32 },
});
