import { isValidTab, limitTabSize } from './storedTabs';

function isValidSavedPage({ url, title }) {
  return typeof url === 'string' && typeof title === 'string';
}

/**
 * The slices that redux-persist stores, each under its `name`. `list` describes an array field that can outgrow one
 * value: each of its items is stored under `<name>/<item id>`, after the optional `prepareItem`.
 */
export const PERSISTED_SLICES = [
  { name: 'account' },
  { name: 'readingTotals' },
  { name: 'replica' },
  { name: 'savedPages', list: { field: 'pages', isValidItem: isValidSavedPage } },
  { name: 'settings' },
  { name: 'subscription' },
  { name: 'sync' },
  { name: 'tabs', list: { field: 'tabs', isValidItem: isValidTab, prepareItem: limitTabSize } },
  { name: 'undoableDeletions' },
];
