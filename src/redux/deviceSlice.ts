import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {isOnline: false, isForeground: true},
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const {networkChanged, foregroundChanged} = deviceSlice.actions;
export const {selectIsOnline, selectIsForeground} = deviceSlice.selectors;
