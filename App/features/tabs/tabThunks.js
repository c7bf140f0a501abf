import { selectSettings } from '../settings/settingsSlice';
import { resetReadingTotals } from '../start/readingTotalsSlice';
import { cancelLoad } from './loadThunks';
import { discardPageViews } from './pageViewThunks';
import {
  activateTab,
  clearEntryStacks,
  createTab,
  insertTab,
  MAX_TAB_COUNT,
  removeTabs,
  selectActiveTab,
  selectActiveTabId,
  selectTabCount,
  selectTabs,
} from './tabsSlice';

/** Adds a tab, which loads `url` or the custom new-tab page when it is shown. Returns its id, or null at the limit. */
export function addTab({ url, isIncognito = false, isInBackground = false } = {}) {
  return (dispatch, getState) => {
    if (selectTabCount(getState()) >= MAX_TAB_COUNT) return null;
    const defaultUrl = isIncognito ? null : selectSettings(getState()).newTabUrl;
    const tab = createTab({ url: url ?? defaultUrl, isIncognito });
    dispatch(insertTab({ tab }));
    if (!isInBackground) dispatch(activateTab(tab.id));
    return tab.id;
  };
}

function removeTabsWithLoads(tabIds) {
  return (dispatch, getState) => {
    const fallbackTab = createTab({ url: selectSettings(getState()).newTabUrl });
    dispatch(removeTabs({ tabIds, fallbackTab }));
    for (const tabId of tabIds) dispatch(cancelLoad(tabId));
  };
}

/** Closes tabs for good, and discards every cached page that no remaining tab can show. */
export function discardTabs(tabIds) {
  return (dispatch, getState, { pageCache }) => {
    dispatch(removeTabsWithLoads(tabIds));
    const entries = selectTabs(getState()).flatMap((tab) => [
      ...tab.backStack,
      tab.entry,
      ...tab.forwardStack,
    ]);
    const reachableIds = new Set(entries.map((entry) => entry.pageViewId));
    dispatch(
      discardPageViews(pageCache.getPageViewIds().filter((pageViewId) => !reachableIds.has(pageViewId))),
    );
  };
}

export function discardAllTabs() {
  return (dispatch, getState) => dispatch(discardTabs(selectTabs(getState()).map((tab) => tab.id)));
}

/** Closes a tab, keeps its cached pages, and returns the argument for `reopenTab`. */
export function closeTab(tabId) {
  return (dispatch, getState) => {
    const tabs = selectTabs(getState());
    const index = tabs.findIndex((tab) => tab.id === tabId);
    const wasActive = selectActiveTabId(getState()) === tabId;
    dispatch(removeTabsWithLoads([tabId]));
    const fallbackTab = tabs.length === 1 ? selectActiveTab(getState()) : null;
    return { tab: tabs[index], index, wasActive, fallbackTab };
  };
}

export function reopenTab({ tab, index, wasActive, fallbackTab }) {
  return (dispatch, getState) => {
    dispatch(insertTab({ tab, index }));
    if (wasActive) dispatch(activateTab(tab.id));
    // The blank tab that replaced the last tab goes again, unless it has been used.
    if (selectTabs(getState()).includes(fallbackTab)) dispatch(removeTabsWithLoads([fallbackTab.id]));
  };
}

/** Clears what reveals browsing outside history. Only the page on screen stays cached. */
export function clearNavigationData() {
  return (dispatch, getState, { pageCache }) => {
    const visibleId = selectActiveTab(getState()).entry.pageViewId;
    dispatch(clearEntryStacks());
    dispatch(discardPageViews(pageCache.getPageViewIds().filter((pageViewId) => pageViewId !== visibleId)));
    dispatch(resetReadingTotals());
  };
}
