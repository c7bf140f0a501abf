/**
 * @typedef {{ title: string, text: string, actionLabel: string, url: string }} Ad
 *
 * @typedef {object} AdService
 * @property {() => Promise<Ad | null>} requestAd Takes no arguments, so it gets no browsing data. Null is no fill.
 */

/** @returns {AdService} The service of a build that has no ad network. */
export function createNoFillAds() {
  return { requestAd: async () => null };
}
