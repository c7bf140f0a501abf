import { LoadError } from '../../network/LoadError';
import { loadPage } from '../../network/loadPage';
import { selectIsOnline } from '../device/deviceSlice';
import { recordVisit } from '../history/recordVisit';
import { readSavedPage } from '../savedPages/savedPageFile';
import { selectSavedPage } from '../savedPages/savedPagesSlice';
import { parseHtmlPage } from '../search/parseHtmlPage';
import { countPageRead } from '../start/readingTotalsSlice';
import { getShortTitle, getSkippedTotal } from './pageSummary';
import { cachePageLoad } from './pageViewThunks';
import { clearLoad, failLoad, setLoadProgress, startLoad } from './tabLoadsSlice';
import { createEntry, selectTab, showEntry } from './tabsSlice';

const PROGRESS_STEP_COUNT = 20;
const ERROR_KINDS_CAUSED_BY_OFFLINE = new Set(['connection', 'siteNotFound', 'timeout']);

/** Ends the tab's download and shows what has arrived. */
export function stopLoad(tabId) {
  return (dispatch, getState, { loadControllers }) => {
    loadControllers.get(tabId)?.abort();
  };
}

/** Ends the tab's load, whose result never appears, and clears its error. */
export function cancelLoad(tabId) {
  return (dispatch, getState, { loadControllers }) => {
    dispatch(stopLoad(tabId));
    loadControllers.delete(tabId);
    dispatch(clearLoad(tabId));
  };
}

function showPageLoad(pageLoad, { tabId, savedPageId, replacesEntry, isNewVisit }) {
  return (dispatch, getState) => {
    const { id: pageViewId, excerpt } = dispatch(cachePageLoad(pageLoad));
    const visit = { url: pageLoad.finalUrl, title: getShortTitle(pageLoad.page) };
    dispatch(
      showEntry({ tabId, entry: createEntry({ ...visit, pageViewId, savedPageId }), excerpt, replacesEntry }),
    );
    dispatch(clearLoad(tabId));
    if (!isNewVisit || selectTab(getState(), tabId).isIncognito) return;
    dispatch(recordVisit(visit));
    dispatch(countPageRead({ skippedCount: getSkippedTotal(pageLoad.page) }));
  };
}

function describeError(error, isOnline) {
  if (!(error instanceof LoadError)) {
    console.error('load page:', error);
    return { kind: 'unexpected' };
  }
  const kind = !isOnline && ERROR_KINDS_CAUSED_BY_OFFLINE.has(error.kind) ? 'offline' : error.kind;
  return { ...error.details, kind };
}

function showLoadError(error, { tabId, url, replacesEntry }) {
  return (dispatch, getState, { pageCache }) => {
    const { entry } = selectTab(getState(), tabId);
    const hasContentOnScreen = entry.url === null || pageCache.getPageView(entry.pageViewId) !== null;
    if (error.kind === 'stopped' && hasContentOnScreen) {
      dispatch(clearLoad(tabId));
      return;
    }
    dispatch(failLoad({ tabId, error: { url, ...describeError(error, selectIsOnline(getState())) } }));
    // After a failed reload the page stays readable, and the screen reports the error in a toast.
    if (replacesEntry && hasContentOnScreen) return;
    dispatch(showEntry({ tabId, entry: createEntry({ url }), replacesEntry }));
  };
}

/**
 * Loads `url`, or the copy `savedPageId` while that exists, and shows it in the tab. The tab keeps its current page
 * until then, and a newer load cancels this one.
 */
export function loadIntoTab({ tabId, url, savedPageId, replacesEntry = false, isNewVisit = true }) {
  return async (dispatch, getState, { loadControllers, pageFetch, fileStore }) => {
    dispatch(stopLoad(tabId));
    const controller = new AbortController();
    loadControllers.set(tabId, controller);
    const isCurrentLoad = () => loadControllers.get(tabId) === controller;
    dispatch(startLoad({ tabId, url }));

    function reportProgress(fraction) {
      const progress = Math.round(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (isCurrentLoad()) dispatch(setLoadProgress({ tabId, progress }));
    }

    const savedPage = selectSavedPage(getState(), savedPageId);
    const target = { tabId, url, savedPageId: savedPage?.id, replacesEntry, isNewVisit };
    let showResult;
    try {
      const pageLoad = savedPage
        ? await readSavedPage(savedPage, fileStore)
        : await loadPage(url, {
            fetch: pageFetch,
            stopSignal: controller.signal,
            onProgress: reportProgress,
            parseHtml: parseHtmlPage,
          });
      showResult = showPageLoad(pageLoad, target);
    } catch (error) {
      showResult = showLoadError(error, target);
    }

    if (!isCurrentLoad()) return;
    loadControllers.delete(tabId);
    dispatch(showResult);
  };
}
