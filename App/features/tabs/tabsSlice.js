import { createSlice, nanoid } from '@reduxjs/toolkit';

export const MAX_TAB_COUNT = 500;
const MAX_BACK_STACK_LENGTH = 50;

/**
 * @typedef {object} TabEntry One step of a tab's back and forward list.
 * @property {string} id
 * @property {string | null} url Null for the Start page.
 * @property {string} title
 * @property {string | null} pageViewId Key into the page cache. Entries made by same-page links share it.
 * @property {string} [savedPageId] Set when the entry shows a saved copy.
 *
 * @typedef {object} Tab
 * @property {string} id
 * @property {boolean} isIncognito
 * @property {TabEntry} entry
 * @property {TabEntry[]} backStack The nearest entry is last, as in `forwardStack`.
 * @property {TabEntry[]} forwardStack
 * @property {string} excerpt The first words of the current page, for the tab's card.
 */

export function createEntry(fields) {
  return { url: null, title: '', pageViewId: null, ...fields, id: nanoid() };
}

export function createTab({ url = null, isIncognito = false } = {}) {
  return {
    id: nanoid(),
    isIncognito,
    entry: createEntry({ url }),
    backStack: [],
    forwardStack: [],
    excerpt: '',
  };
}

function createInitialState() {
  const tab = createTab();
  return { tabs: [tab], activeTabId: tab.id };
}

function findTab(state, tabId) {
  return state.tabs.find((tab) => tab.id === tabId);
}

/** Returns the remaining tab after, or else before, the active tab in its section of the grid. */
function findNeighborTab(state, removedIds) {
  const activeIndex = state.tabs.findIndex((tab) => tab.id === state.activeTabId);
  const { isIncognito } = state.tabs[activeIndex];
  const isCandidate = (tab) => tab.isIncognito === isIncognito && !removedIds.has(tab.id);
  return state.tabs.slice(activeIndex).find(isCandidate) ?? state.tabs.filter(isCandidate).pop();
}

/** Holds at least one tab, and `activeTabId` always names one of them. */
export const tabsSlice = createSlice({
  name: 'tabs',
  initialState: createInitialState,
  reducers: {
    insertTab(state, { payload: { tab, index = state.tabs.length } }) {
      state.tabs.splice(index, 0, tab);
    },
    activateTab(state, { payload: tabId }) {
      if (findTab(state, tabId)) state.activeTabId = tabId;
    },
    removeTabs(state, { payload: { tabIds, fallbackTab } }) {
      const removedIds = new Set(tabIds);
      const neighborTab = findNeighborTab(state, removedIds);
      const remainingTabs = state.tabs.filter((tab) => !removedIds.has(tab.id));
      state.tabs = remainingTabs.length > 0 ? remainingTabs : [fallbackTab];
      if (removedIds.has(state.activeTabId)) {
        state.activeTabId = (neighborTab ?? state.tabs[state.tabs.length - 1]).id;
      }
    },
    showEntry(state, { payload: { tabId, entry, excerpt = '', replacesEntry = false } }) {
      const tab = findTab(state, tabId);
      if (!replacesEntry) {
        tab.backStack = [...tab.backStack, tab.entry].slice(-MAX_BACK_STACK_LENGTH);
        tab.forwardStack = [];
      }
      tab.entry = entry;
      tab.excerpt = excerpt;
    },
    traverseEntries(state, { payload: { tabId, direction, excerpt = '' } }) {
      const tab = findTab(state, tabId);
      const [sourceStack, targetStack] =
        direction === 'back' ? [tab.backStack, tab.forwardStack] : [tab.forwardStack, tab.backStack];
      targetStack.push(tab.entry);
      tab.entry = sourceStack.pop();
      tab.excerpt = excerpt;
    },
    clearEntryStacks(state) {
      for (const tab of state.tabs) {
        tab.backStack = [];
        tab.forwardStack = [];
        tab.excerpt = '';
      }
    },
  },
  selectors: {
    selectTabs: (state) => state.tabs,
    selectTabCount: (state) => state.tabs.length,
    selectTab: findTab,
    selectActiveTabId: (state) => state.activeTabId,
    selectActiveTab: (state) => findTab(state, state.activeTabId),
  },
});

export const { insertTab, activateTab, removeTabs, showEntry, traverseEntries, clearEntryStacks } =
  tabsSlice.actions;
export const { selectTabs, selectTabCount, selectTab, selectActiveTabId, selectActiveTab } =
  tabsSlice.selectors;
