import { createAction, nanoid } from '@reduxjs/toolkit';
import { getExcerpt } from './pageSummary';
import { selectActiveTab } from './tabsSlice';

/** Carries the ids of page views that left the cache, so that slices drop their state for them. */
export const releasePageViews = createAction('tabs/releasePageViews');

/** Adds `pageLoad` to the page cache and returns its page view. */
export function cachePageLoad(pageLoad) {
  return (dispatch, getState, { pageCache }) => {
    const pageView = {
      id: nanoid(),
      pageLoad,
      excerpt: getExcerpt(pageLoad.page),
      scrollPositions: new Map(),
    };
    // A load in a background tab must not evict the page on screen.
    pageCache.markUsed(selectActiveTab(getState()).entry.pageViewId);
    const evictedIds = pageCache.addPageView(pageView);
    if (evictedIds.length > 0) dispatch(releasePageViews(evictedIds));
    return pageView;
  };
}

export function discardPageViews(pageViewIds) {
  return (dispatch, getState, { pageCache }) => {
    for (const pageViewId of pageViewIds) pageCache.deletePageView(pageViewId);
    dispatch(releasePageViews(pageViewIds));
  };
}
