import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, settingsCollection} from '../settings/settings';
import type {Settings} from '../settings/settings';
import {saveRecords} from '../storage/records';
import type {AppThunk} from './store';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_state, action: PayloadAction<Settings>) =>
      action.payload,
  },
  selectors: {selectSettings: state => state},
});

export const settingsReducer = settingsSlice.reducer;
export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;

/** Stores the changes, then applies them. Rejects if the write fails. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const settings = {...selectSettings(getState()), ...changes};
      await saveRecords(services.keyValueStore, settingsCollection, [settings]);
      dispatch(settingsChanged(settings));
    });
}
