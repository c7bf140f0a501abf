import { createSelector } from '@reduxjs/toolkit';
import { selectIsSignedIn } from '../account/accountSlice';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';
import { selectEnabledCollections, selectHasConsent } from './syncSlice';

/** Selects `{ bookmarks, history }`, each true if a deletion made now will reach the account's other devices. */
export const selectSyncedCollections = createSelector(
  [selectHasConsent, selectEnabledCollections],
  (hasConsent, isEnabled) => ({
    bookmarks: hasConsent && isEnabled.bookmarks,
    history: hasConsent && isEnabled.history,
  }),
);

/**
 * Selects what a run may do with the collection `name`. Queued deletions outlast a lapse and a switch that is turned
 * off, because the user was told that they would reach the other devices.
 *
 * @returns {'full' | 'deletionsOnly' | 'off'}
 */
export function selectSyncMode(state, name) {
  if (!selectIsSignedIn(state) || !selectHasConsent(state)) return 'off';
  return selectIsPlusActive(state) && selectEnabledCollections(state)[name] ? 'full' : 'deletionsOnly';
}

export function selectNeedsSetup(state) {
  return selectIsSignedIn(state) && selectIsPlusActive(state) && !selectHasConsent(state);
}
