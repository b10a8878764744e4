import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {cameraCollection} from '../map/camera';
import type {StoredCamera} from '../map/camera';
import {saveRecords} from '../storage/records';
import type {AppThunk} from './store';

const initialState: {lastCamera?: StoredCamera} = {};

const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    lastCameraChanged(state, action: PayloadAction<StoredCamera | undefined>) {
      state.lastCamera = action.payload;
    },
  },
  selectors: {selectLastCamera: state => state.lastCamera},
});

export const mapReducer = mapSlice.reducer;
export const {lastCameraChanged} = mapSlice.actions;
export const {selectLastCamera} = mapSlice.selectors;

/** Never rejects: after a failed write, the map opens at an earlier position. */
export function saveLastCamera({center, zoom}: StoredCamera): AppThunk {
  return async (dispatch, _getState, {services}) => {
    dispatch(lastCameraChanged({center, zoom}));
    await saveRecords(services.keyValueStore, cameraCollection, [
      {center, zoom},
    ]).catch(() => undefined);
  };
}
