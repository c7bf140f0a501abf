import { createSlice } from '@reduxjs/toolkit';

/**
 * The current or last run. `progress` is null, `{ receivedCount }` or `{ sentCount, totalCount }`. `problem` is null,
 * 'server', 'busy' (the server sent `Retry-After`) or 'storage'. `requestCount` counts the runs that the user asked for.
 */
export const syncRunSlice = createSlice({
  name: 'syncRun',
  initialState: { isRunning: false, progress: null, problem: null, requestCount: 0 },
  reducers: {
    requestSync(state) {
      state.requestCount += 1;
    },
    beginRun(state) {
      state.isRunning = true;
    },
    setProgress(state, { payload: progress }) {
      state.progress = progress;
    },
    endRun(state, { payload: problem }) {
      Object.assign(state, { isRunning: false, progress: null, problem });
    },
  },
  selectors: {
    selectSyncRun: (state) => state,
    selectRequestCount: (state) => state.requestCount,
  },
});

export const { requestSync, beginRun, setProgress, endRun } = syncRunSlice.actions;
export const { selectSyncRun, selectRequestCount } = syncRunSlice.selectors;
