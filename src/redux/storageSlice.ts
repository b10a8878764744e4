import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {loadRecords} from '../storage/records';
import type {Collection} from '../storage/records';
import type {AppThunk} from './store';

const initialState: {unreadableKeys: string[]} = {unreadableKeys: []};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    unreadableRecordsFound(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = [
        ...new Set([...state.unreadableKeys, ...action.payload]),
      ];
    },
  },
  selectors: {
    selectUnreadableRecordCount: state => state.unreadableKeys.length,
  },
});

export const storageReducer = storageSlice.reducer;
export const {selectUnreadableRecordCount} = storageSlice.selectors;

/** Returns the collection's readable records, and reports the others. */
export function loadCollection<Data>(
  collection: Collection<Data>,
): AppThunk<Promise<Data[]>> {
  return async (dispatch, _getState, {services}) => {
    const {records, unreadableKeys} = await loadRecords(
      services.keyValueStore,
      collection,
    );
    dispatch(storageSlice.actions.unreadableRecordsFound(unreadableKeys));
    return records;
  };
}
