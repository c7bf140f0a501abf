import { createSlice } from '@reduxjs/toolkit';

export const MAX_SAVED_PAGE_COUNT = 500;

/** Lists the saved pages, newest first, as `{ id, url, title, savedAt }`. Each one's document is a file. */
export const savedPagesSlice = createSlice({
  name: 'savedPages',
  initialState: { pages: [] },
  reducers: {
    upsertSavedPage(state, { payload: savedPage }) {
      const otherPages = state.pages.filter((page) => page.id !== savedPage.id);
      state.pages = [savedPage, ...otherPages].sort((first, second) => second.savedAt - first.savedAt);
    },
    unlistSavedPage(state, { payload: savedPageId }) {
      state.pages = state.pages.filter((page) => page.id !== savedPageId);
    },
    unlistAllSavedPages(state) {
      state.pages = [];
    },
  },
  selectors: {
    selectSavedPages: (state) => state.pages,
    selectSavedPage: (state, savedPageId) => state.pages.find((page) => page.id === savedPageId),
  },
});

export const { upsertSavedPage, unlistSavedPage, unlistAllSavedPages } = savedPagesSlice.actions;
export const { selectSavedPages, selectSavedPage } = savedPagesSlice.selectors;
