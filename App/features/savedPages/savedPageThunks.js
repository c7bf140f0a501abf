import { v4 as createUuid } from 'uuid';
import { getDisplayHost, getDisplayPath } from '../../network/displayUrl';
import { loadPage } from '../../network/loadPage';
import { splitFragment } from '../../network/webUrl';
import { parseHtmlPage } from '../search/parseHtmlPage';
import { reloadPage } from '../tabs/navigationThunks';
import { getShortTitle } from '../tabs/pageSummary';
import { selectActiveTab } from '../tabs/tabsSlice';
import { getFileName, serializePageLoad } from './savedPageFile';
import {
  MAX_SAVED_PAGE_COUNT,
  selectSavedPage,
  selectSavedPages,
  unlistAllSavedPages,
  unlistSavedPage,
  upsertSavedPage,
} from './savedPagesSlice';

/** Writes the file before listing the page, so that the list never names a missing file. */
export function writeSavedPage({ savedPage, fileText }) {
  return async (dispatch, getState, { fileStore }) => {
    await fileStore.writeText(getFileName(savedPage.id), fileText);
    dispatch(upsertSavedPage(savedPage));
  };
}

function storePageLoad({ id, url }, pageLoad) {
  return (dispatch, getState, { getTime }) => {
    const savedPage = { id, url, title: getShortTitle(pageLoad.page), savedAt: getTime() };
    return dispatch(writeSavedPage({ savedPage, fileText: serializePageLoad(pageLoad) }));
  };
}

function isCompletePage({ status, truncation, page }) {
  return status === 200 && !page.needsScripts && (truncation === null || truncation === 'sizeLimit');
}

/** Ignores the scheme and `www.`. Any other redirect is usually a sign-in page or a Wi-Fi portal. */
function isSameAddress(firstUrl, secondUrl) {
  return (
    getDisplayHost(firstUrl) === getDisplayHost(secondUrl) &&
    getDisplayPath(firstUrl) === getDisplayPath(secondUrl)
  );
}

/**
 * Saves a page. Only a complete page replaces an earlier copy of its URL.
 *
 * @returns A thunk that resolves to 'saved', 'limitReached' or 'earlierCopyKept'.
 */
export function savePage(pageLoad) {
  return async (dispatch, getState) => {
    const url = splitFragment(pageLoad.finalUrl).documentUrl;
    const savedPages = selectSavedPages(getState());
    const earlierCopy = savedPages.find((savedPage) => savedPage.url === url);
    if (!earlierCopy && savedPages.length >= MAX_SAVED_PAGE_COUNT) return 'limitReached';
    if (earlierCopy && !isCompletePage(pageLoad)) return 'earlierCopyKept';
    await dispatch(storePageLoad({ id: earlierCopy?.id ?? createUuid(), url }, pageLoad));
    return 'saved';
  };
}

/** Downloads a saved page again. Rejects, and keeps the old copy, unless a complete and successful page arrives. */
export function refreshSavedPage({ id, url }) {
  return async (dispatch, getState, { pageFetch }) => {
    const pageLoad = await loadPage(url, { fetch: pageFetch, parseHtml: parseHtmlPage });
    const { status, finalUrl } = pageLoad;
    if (!isCompletePage(pageLoad) || !isSameAddress(finalUrl, url)) {
      throw new Error(`refresh saved page id=${id}: unusable response with status=${status}`);
    }
    if (!selectSavedPage(getState(), id)) return;
    await dispatch(storePageLoad({ id, url: finalUrl }, pageLoad));
    if (selectActiveTab(getState()).entry.savedPageId === id) await dispatch(reloadPage());
  };
}

/** Deletes a saved page at once, and returns the argument of `writeSavedPage` that undoes it. */
export function deleteSavedPage(savedPage) {
  return async (dispatch, getState, { fileStore }) => {
    const fileName = getFileName(savedPage.id);
    // An unreadable copy must still be removable.
    const fileText = await fileStore.readText(fileName).catch(() => '');
    await fileStore.deleteFile(fileName);
    dispatch(unlistSavedPage(savedPage.id));
    return { savedPage, fileText };
  };
}

export function deleteAllSavedPages() {
  return async (dispatch, getState, { fileStore }) => {
    for (const fileName of await fileStore.listFileNames()) await fileStore.deleteFile(fileName);
    dispatch(unlistAllSavedPages());
  };
}
