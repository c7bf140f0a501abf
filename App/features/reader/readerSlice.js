import { createSlice } from '@reduxjs/toolkit';
import { releasePageViews } from '../tabs/pageViewThunks';

/**
 * @typedef {object} Expansion Which regions of a page view are expanded.
 * @property {boolean} isWholePageShown The state of every region that has no override.
 * @property {Record<number, boolean>} overrides By region index.
 * @property {number} matchRegionIndex The region of Find's latest match, or -1. It collapses again when the match
 *   moves on, so that typing a word does not leave open every region that holds its first letters.
 */

function createViewState() {
  return { expansion: { isWholePageShown: false, overrides: {}, matchRegionIndex: -1 }, formFields: {} };
}

const INITIAL_VIEW_STATE = createViewState();

function getViewState(state, pageViewId) {
  return state[pageViewId] ?? INITIAL_VIEW_STATE;
}

function ensureViewState(state, pageViewId) {
  state[pageViewId] ??= createViewState();
  return state[pageViewId];
}

/** @param {Expansion} expansion */
export function isRegionExpanded({ isWholePageShown, overrides, matchRegionIndex }, regionIndex) {
  return regionIndex === matchRegionIndex || (overrides[regionIndex] ?? isWholePageShown);
}

/** What the user has expanded and typed, by page view id and in memory only. */
export const readerSlice = createSlice({
  name: 'reader',
  initialState: {},
  reducers: {
    setWholePageShown(state, { payload: { pageViewId, isShown } }) {
      ensureViewState(state, pageViewId).expansion = {
        ...createViewState().expansion,
        isWholePageShown: isShown,
      };
    },
    setRegionExpanded(state, { payload: { pageViewId, regionIndex, isExpanded } }) {
      const { expansion } = ensureViewState(state, pageViewId);
      expansion.overrides[regionIndex] = isExpanded;
      if (expansion.matchRegionIndex === regionIndex) expansion.matchRegionIndex = -1;
    },
    setMatchRegion(state, { payload: { pageViewId, regionIndex } }) {
      ensureViewState(state, pageViewId).expansion.matchRegionIndex = regionIndex;
    },
    setFormFields(state, { payload: { pageViewId, blockIndex, fields } }) {
      ensureViewState(state, pageViewId).formFields[blockIndex] = fields;
    },
  },
  extraReducers(builder) {
    builder.addCase(releasePageViews, (state, { payload: pageViewIds }) => {
      for (const pageViewId of pageViewIds) delete state[pageViewId];
    });
  },
  selectors: {
    selectExpansion: (state, pageViewId) => getViewState(state, pageViewId).expansion,
    selectIsWholePageShown: (state, pageViewId) => getViewState(state, pageViewId).expansion.isWholePageShown,
    selectFormFields: (state, pageViewId, blockIndex) =>
      getViewState(state, pageViewId).formFields[blockIndex],
  },
});

export const { setWholePageShown, setRegionExpanded, setMatchRegion, setFormFields } = readerSlice.actions;
export const { selectExpansion, selectIsWholePageShown, selectFormFields } = readerSlice.selectors;
