const MAX_CACHED_PAGE_COUNT = 40;
const MAX_CACHED_BYTES = 16_000_000;

/**
 * @typedef {object} PageView
 * @property {string} id
 * @property {import('../../network/loadPage').PageLoad} pageLoad
 * @property {string} excerpt
 * @property {Map<string, object>} scrollPositions The Reader's position for each tab entry id that shows this page.
 */

/** Keeps the most recently used page views in memory, bounded by count and by the size of their documents. */
export function createPageCache() {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const pageViews = new Map();

  function isOverLimit() {
    const byteCount = [...pageViews.values()].reduce((total, { pageLoad }) => total + pageLoad.byteCount, 0);
    return pageViews.size > MAX_CACHED_PAGE_COUNT || byteCount > MAX_CACHED_BYTES;
  }

  return {
    /** @returns {PageView | null} */
    getPageView: (pageViewId) => pageViews.get(pageViewId) ?? null,

    getPageViewIds: () => [...pageViews.keys()],

    markUsed(pageViewId) {
      const pageView = pageViews.get(pageViewId);
      if (pageViews.delete(pageViewId)) pageViews.set(pageViewId, pageView);
    },

    /** Returns the ids of the page views that were evicted to make room. */
    addPageView(pageView) {
      pageViews.set(pageView.id, pageView);
      const evictedIds = [];
      while (isOverLimit()) {
        const [oldestId] = pageViews.keys();
        pageViews.delete(oldestId);
        evictedIds.push(oldestId);
      }
      return evictedIds;
    },

    deletePageView: (pageViewId) => pageViews.delete(pageViewId),
  };
}
