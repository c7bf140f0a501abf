import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    setOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    setForeground(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { setOnline, setForeground } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
