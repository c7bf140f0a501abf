import { createSlice, nanoid } from '@reduxjs/toolkit';

const CLOSED_STATE = { isOpen: false, pageViewId: null, query: '', currentMatch: null };

/**
 * `currentMatch` is null or `{ index, blockIndex, selectionId }`. `selectionId` is new each time, so that stepping to
 * a page's only match scrolls back to it.
 */
export const findSlice = createSlice({
  name: 'find',
  initialState: CLOSED_STATE,
  reducers: {
    openFind(state) {
      state.isOpen = true;
    },
    closeFind: () => CLOSED_STATE,
    showMatch: {
      prepare: ({ pageViewId, query, match }) => ({
        payload: { pageViewId, query, currentMatch: match && { ...match, selectionId: nanoid() } },
      }),
      reducer(state, { payload }) {
        Object.assign(state, payload);
      },
    },
  },
  selectors: {
    selectIsFindOpen: (state) => state.isOpen,
    selectFindQuery: (state) => state.query,
    // Another page can render before Find has closed.
    selectCurrentMatch: (state, pageViewId) => (state.pageViewId === pageViewId ? state.currentMatch : null),
  },
});

export const { openFind, closeFind, showMatch } = findSlice.actions;
export const { selectIsFindOpen, selectFindQuery, selectCurrentMatch } = findSlice.selectors;
