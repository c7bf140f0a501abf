import { createSlice } from '@reduxjs/toolkit';

export const readerSlice = createSlice({ name: 'reader', initialState: {}, reducers: {} });
export const selectIsWholePageShown = () => false;
export const setWholePageShown = (payload) => ({ type: 'reader/setWholePageShown', payload });
