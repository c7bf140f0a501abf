import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useHasOpenSheet } from '../../components/SheetContext';
import { useBackButton } from '../../components/useBackButton';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { FindBar } from '../find/FindBar';
import { closeFind, selectIsFindOpen } from '../find/findSlice';
import { ensurePageLoaded, goBack } from '../tabs/navigationThunks';
import { selectActiveTab } from '../tabs/tabsSlice';
import { BrowserSheets } from './sheets/BrowserSheets';
import { EdgeSwipeBack } from './EdgeSwipeBack';
import { TabContent } from './TabContent';
import { BottomToolbar, TOOLBAR_OVERLAP } from './toolbar/BottomToolbar';
import { BrowserHeader } from './toolbar/BrowserHeader';
import { useToolbarCollapse } from './toolbar/useToolbarCollapse';
import { useLoadFeedback } from './useLoadFeedback';

const MIN_TOP_TOOLBAR_WIDTH = 600;

/** Shows the active tab, with its toolbar at the bottom on a phone and at the top in a wide window. */
export function BrowserScreen() {
  const dispatch = useDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const { pageCache } = useServices();
  const hasTopToolbar = useWindowDimensions().width >= MIN_TOP_TOOLBAR_WIDTH;
  const tab = useSelector(selectActiveTab);
  const isFindOpen = useSelector(selectIsFindOpen);
  const [openSheetName, setOpenSheetName] = useState(null);
  const { isCollapsed, expandToolbar, handleScrollDirection } = useToolbarCollapse(tab.entry.id);

  const pageView = pageCache.getPageView(tab.entry.pageViewId);
  const canGoBack = tab.backStack.length > 0;
  const toolbarProps = { tab, pageView, onOpenMenu: () => setOpenSheetName('menu') };
  const coveredHeight = hasTopToolbar ? insets.bottom : TOOLBAR_OVERLAP;

  useEffect(() => {
    dispatch(ensurePageLoaded());
  }, [dispatch, tab.entry.id]);
  useEffect(() => {
    dispatch(closeFind());
  }, [dispatch, pageView]);
  useBackButton(
    () => dispatch(isFindOpen ? closeFind() : goBack()),
    isFocused && !hasOpenSheet && (isFindOpen || canGoBack),
  );
  useLoadFeedback(tab, pageView !== null);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.screen}>
      <BrowserHeader hasToolbar={hasTopToolbar} {...toolbarProps} />
      <View style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}>
        <EdgeSwipeBack isEnabled={canGoBack} onBack={() => dispatch(goBack())}>
          <TabContent
            key={pageView?.id ?? tab.entry.id}
            tab={tab}
            pageView={pageView}
            bottomInset={isFindOpen ? 0 : coveredHeight}
            onScrollDirectionChange={handleScrollDirection}
          />
        </EdgeSwipeBack>
      </View>
      {isFindOpen && pageView && <FindBar pageView={pageView} />}
      {!isFindOpen && !hasTopToolbar && (
        <BottomToolbar isCollapsed={isCollapsed} onExpand={expandToolbar} {...toolbarProps} />
      )}
      <BrowserSheets
        openSheetName={openSheetName}
        onChange={setOpenSheetName}
        tab={tab}
        pageView={pageView}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
