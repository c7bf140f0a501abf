import { createSlice } from '@reduxjs/toolkit';
import { endSession } from '../features/account/accountSlice';

/** How this device's clock relates to the server's. */
export const replicaSlice = createSlice({
  name: 'replica',
  initialState: { clockOffsetMs: 0, clockCheckedAt: null },
  reducers: {
    /** The payload is the server's time minus the device's. */
    setClockOffset(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
    /** The payload is the server's time at which the offset was last known to be right. */
    setClockCheckedAt(state, { payload: clockCheckedAt }) {
      state.clockCheckedAt = clockCheckedAt;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(endSession, (state, { payload: endReason }) => {
      // A device that stops syncing would never learn that its clock has been set right.
      if (endReason !== 'expired') state.clockOffsetMs = 0;
    }),
  selectors: {
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectClockCheckedAt: (state) => state.clockCheckedAt,
  },
});

export const { setClockOffset, setClockCheckedAt } = replicaSlice.actions;
export const { selectClockOffsetMs, selectClockCheckedAt } = replicaSlice.selectors;

/** The source of every time in a row. Returns the corrected time, raised if necessary to pass `previousTimestamp`. */
export function createTimestamp(previousTimestamp = -1) {
  return (dispatch, getState, { getTime }) =>
    Math.max(Math.round(getTime() + selectClockOffsetMs(getState())), previousTimestamp + 1);
}
