import { createSlice } from '@reduxjs/toolkit';

/** The state of storage in this run of the app. Each status is 'loading', 'ready' or 'failed'. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: { launchStatus: 'loading', historyStatus: 'loading', hasWriteFailed: false, corruptKeys: [] },
  reducers: {
    setLaunchStatus(state, { payload: status }) {
      state.launchStatus = status;
    },
    setHistoryStatus(state, { payload: status }) {
      state.historyStatus = status;
    },
    setWriteFailed(state, { payload: hasWriteFailed }) {
      state.hasWriteFailed = hasWriteFailed;
    },
    reportCorruptValue(state, { payload: key }) {
      state.corruptKeys.push(key);
    },
  },
  selectors: {
    selectLaunchStatus: (state) => state.launchStatus,
    selectHistoryStatus: (state) => state.historyStatus,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
    selectCorruptKeys: (state) => state.corruptKeys,
  },
});

export const { setLaunchStatus, setHistoryStatus, setWriteFailed, reportCorruptValue } = storageSlice.actions;
export const { selectLaunchStatus, selectHistoryStatus, selectHasWriteFailed, selectCorruptKeys } =
  storageSlice.selectors;
