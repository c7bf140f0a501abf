/**
 * @typedef {object} Promotion What the banner shows when the ad network has no fill. It has `routeName` or `url`.
 * @property {string} messageKey Names a group of messages: `title`, `text` and `actionLabel`.
 * @property {string} [routeName] A screen of this app.
 * @property {string} [url] The store page of another app, or a partner's offer. The system opens it.
 */

/** @type {Promotion[]} Never empty. The entries take turns. */
export const PROMOTIONS = [{ messageKey: 'banner.plus', routeName: 'Paywall' }];
