import { createSlice } from '@reduxjs/toolkit';

export const readingTotalsSlice = createSlice({
  name: 'readingTotals',
  initialState: { pageCount: 0, skippedCount: 0, hasReadPage: false },
  reducers: {
    countPageRead(state, { payload: { skippedCount } }) {
      state.pageCount += 1;
      state.skippedCount += skippedCount;
      state.hasReadPage = true;
    },
    resetReadingTotals(state) {
      state.pageCount = 0;
      state.skippedCount = 0;
    },
  },
  selectors: {
    selectHasReadPage: (state) => state.hasReadPage,
  },
});

export const { countPageRead, resetReadingTotals } = readingTotalsSlice.actions;
export const { selectHasReadPage } = readingTotalsSlice.selectors;
export const selectReadingTotals = readingTotalsSlice.selectSlice;
