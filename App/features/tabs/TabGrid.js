import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/showToast';
import { useServices } from '../../services/ServicesContext';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { buildGridRows } from './buildGridRows';
import { TabCard } from './TabCard';
import { selectActiveTabId, selectTabs } from './tabsSlice';
import { closeTab, discardTabs, reopenTab } from './tabThunks';
import { useTabActions } from './useTabActions';

const TARGET_COLUMN_WIDTH = 200;
const MIN_ROW_HEIGHT = 192;

export function TabGrid() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const { showTab } = useTabActions();
  const tabs = useSelector(selectTabs);
  const activeTabId = useSelector(selectActiveTabId);
  const { width, height, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.round(width / (TARGET_COLUMN_WIDTH * fontScale)));
  const rows = useMemo(() => buildGridRows(tabs, columnCount), [tabs, columnCount]);
  const activeRowIndex = rows.findIndex((row) => row.tabs.some((tab) => tab.id === activeTabId));
  const isActiveRowBelowScreen = (activeRowIndex + 2) * MIN_ROW_HEIGHT > height;

  const handleClose = useCallback(
    (tab) => {
      triggerHaptic();
      if (tab.isIncognito) {
        dispatch(discardTabs([tab.id]));
        return;
      }
      const closedTab = dispatch(closeTab(tab.id));
      showToast(t('tabs.closed'), { label: t('common.undo'), onPress: () => dispatch(reopenTab(closedTab)) });
    },
    [dispatch, t, triggerHaptic],
  );

  function renderRow({ item: row }) {
    if (row.type === 'incognitoLabel')
      return <SectionLabel style={styles.label}>{t('tabs.incognito')}</SectionLabel>;
    return (
      <View style={styles.row}>
        {row.tabs.map((tab, columnIndex) => (
          <View key={columnIndex} style={[styles.column, { width: `${100 / columnCount}%` }]}>
            <TabCard tab={tab} isActive={tab.id === activeTabId} onSelect={showTab} onClose={handleClose} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={isActiveRowBelowScreen ? activeRowIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - 6, paddingBottom: 12 },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'row', padding: 6 },
  label: { paddingTop: 14, paddingBottom: 2, paddingHorizontal: 10 },
});
