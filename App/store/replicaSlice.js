import { createSlice } from '@reduxjs/toolkit';

/** How this device's copy of bookmarks and history relates to the server's. */
export const replicaSlice = createSlice({
  name: 'replica',
  initialState: { clockOffsetMs: 0, hasSynced: false },
  reducers: {
    /** The payload is the server's time minus the device's. */
    setClockOffset(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
    /** While true, tombstones do not expire, because the server may hold the rows that they delete. */
    setHasSynced(state, { payload: hasSynced }) {
      state.hasSynced = hasSynced;
    },
  },
  selectors: {
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectHasSynced: (state) => state.hasSynced,
  },
});

export const { setClockOffset, setHasSynced } = replicaSlice.actions;
export const { selectClockOffsetMs, selectHasSynced } = replicaSlice.selectors;

/** The source of every time in a row. Returns the corrected time, raised if necessary to pass `previousTimestamp`. */
export function createTimestamp(previousTimestamp = -1) {
  return (dispatch, getState, { getTime }) =>
    Math.max(Math.round(getTime() + selectClockOffsetMs(getState())), previousTimestamp + 1);
}
