import { createSlice } from '@reduxjs/toolkit';

/**
 * Each tab's load state, by tab id and in memory only: `{ status: 'loading', url, progress }`,
 * `{ status: 'failed', error }`, or nothing. `error` holds a `LoadError`'s `kind` and `details`.
 */
export const tabLoadsSlice = createSlice({
  name: 'tabLoads',
  initialState: {},
  reducers: {
    startLoad(state, { payload: { tabId, url } }) {
      state[tabId] = { status: 'loading', url, progress: 0 };
    },
    setLoadProgress(state, { payload: { tabId, progress } }) {
      if (state[tabId]?.status === 'loading') state[tabId].progress = progress;
    },
    failLoad(state, { payload: { tabId, error } }) {
      state[tabId] = { status: 'failed', error };
    },
    clearLoad(state, { payload: tabId }) {
      delete state[tabId];
    },
  },
  selectors: {
    selectPendingUrl: (state, tabId) => state[tabId]?.url ?? null,
    selectLoadProgress: (state, tabId) => state[tabId]?.progress ?? 0,
    selectLoadError: (state, tabId) => state[tabId]?.error ?? null,
  },
});

export const { startLoad, setLoadProgress, failLoad, clearLoad } = tabLoadsSlice.actions;
export const { selectPendingUrl, selectLoadProgress, selectLoadError } = tabLoadsSlice.selectors;
