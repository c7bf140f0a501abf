import { splitFragment } from '../../network/webUrl';
import { selectSettings } from '../settings/settingsSlice';
import { cancelLoad, loadIntoTab } from './loadThunks';
import { selectLoadError, selectPendingUrl } from './tabLoadsSlice';
import { createEntry, selectActiveTab, showEntry, traverseEntries } from './tabsSlice';

// Every thunk here acts on the active tab.

/** Adds an entry for another position in the page on screen, so that Back returns. Returns the new entry. */
export function pushSamePageEntry(url) {
  return (dispatch, getState) => {
    const tab = selectActiveTab(getState());
    const entry = createEntry({ ...tab.entry, url });
    dispatch(cancelLoad(tab.id));
    dispatch(showEntry({ tabId: tab.id, entry, excerpt: tab.excerpt }));
    return entry;
  };
}

/** Opens a normalized web URL. A fragment of the page on screen makes no request. */
export function openUrl(url, { savedPageId } = {}) {
  return async (dispatch, getState, { pageCache }) => {
    const { id: tabId, entry } = selectActiveTab(getState());
    const { documentUrl, fragment } = splitFragment(url);
    const isPageOnScreen =
      pageCache.getPageView(entry.pageViewId) !== null &&
      splitFragment(entry.url).documentUrl === documentUrl;
    if (isPageOnScreen && fragment !== null) dispatch(pushSamePageEntry(url));
    else await dispatch(loadIntoTab({ tabId, url, savedPageId, replacesEntry: url === entry.url }));
  };
}

export function reloadPage({ isNewVisit = true } = {}) {
  return (dispatch, getState) => {
    const { id: tabId, entry } = selectActiveTab(getState());
    return dispatch(
      loadIntoTab({ tabId, url: entry.url, savedPageId: entry.savedPageId, replacesEntry: true, isNewVisit }),
    );
  };
}

/** Loads the current entry if its page is not in memory: after a restart or an eviction, or in a new tab. */
export function ensurePageLoaded() {
  return (dispatch, getState, { pageCache }) => {
    const { id: tabId, entry } = selectActiveTab(getState());
    pageCache.markUsed(entry.pageViewId);
    const isIdle =
      selectPendingUrl(getState(), tabId) === null && selectLoadError(getState(), tabId) === null;
    if (!isIdle || entry.url === null || pageCache.getPageView(entry.pageViewId) !== null) return;
    // Restoring a page that was shown before is not a visit. Otherwise open tabs would refill cleared history.
    dispatch(reloadPage({ isNewVisit: entry.pageViewId === null }));
  };
}

function traverseTab(direction) {
  return (dispatch, getState, { pageCache }) => {
    const tab = selectActiveTab(getState());
    const stack = direction === 'back' ? tab.backStack : tab.forwardStack;
    if (stack.length === 0) return;
    const excerpt = pageCache.getPageView(stack[stack.length - 1].pageViewId)?.excerpt;
    dispatch(traverseEntries({ tabId: tab.id, direction, excerpt }));
    dispatch(cancelLoad(tab.id));
  };
}

export const goBack = () => traverseTab('back');
export const goForward = () => traverseTab('forward');

/** Opens the custom home page, or Start. */
export function goHome() {
  return (dispatch, getState) => {
    const { homeUrl } = selectSettings(getState());
    if (homeUrl !== null) {
      dispatch(openUrl(homeUrl));
      return;
    }
    const { id: tabId, entry } = selectActiveTab(getState());
    dispatch(showEntry({ tabId, entry: createEntry(), replacesEntry: entry.url === null }));
    dispatch(cancelLoad(tabId));
  };
}
