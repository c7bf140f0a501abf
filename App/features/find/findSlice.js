import { createSlice } from '@reduxjs/toolkit';

export const findSlice = createSlice({ name: 'find', initialState: {}, reducers: {} });
export const selectIsFindOpen = () => false;
export const openFind = () => ({ type: 'find/openFind' });
export const closeFind = () => ({ type: 'find/closeFind' });
