import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {saveRecords} from '../storage/records';
import {findConflicts} from '../sync/conflicts';
import {buildFileIndex, needsUpload} from '../sync/fileIndex';
import type {SyncStoreError} from '../sync/guardedStore';
import {EMPTY_SYNC_RECORD, syncCollection} from '../sync/syncRecord';
import type {SyncRecord} from '../sync/syncRecord';
import {selectClaimRecords} from './claimsSlice';
import type {AppThunk, RootState} from './store';

export type SyncFailure = SyncStoreError['code'] | 'localWriteFailed';

interface SyncState {
  record: SyncRecord;
  isRunning: boolean;
  /** The outcome of the latest run. */
  failure?: SyncFailure;
}

const initialState: SyncState = {record: EMPTY_SYNC_RECORD, isRunning: false};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRecordChanged(state, action: PayloadAction<SyncRecord>) {
      state.record = action.payload;
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    syncFinished(state, action: PayloadAction<SyncFailure | undefined>) {
      state.isRunning = false;
      state.failure = action.payload;
    },
  },
  selectors: {
    selectSyncDirectory: state => state.record.directory,
    selectIndexedFiles: state => state.record.files,
    selectIsSyncRunning: state => state.isRunning,
    selectSyncFailure: state => state.failure,
  },
});

export const syncRequested = createAction('sync/syncRequested');

export const syncReducer = syncSlice.reducer;
export const {syncRecordChanged, syncStarted, syncFinished} = syncSlice.actions;
export const {
  selectSyncDirectory,
  selectIndexedFiles,
  selectIsSyncRunning,
  selectSyncFailure,
} = syncSlice.selectors;

/** Returns undefined while sync is switched off or the device is offline. */
export function selectActiveDirectory(
  state: RootState,
): SyncRecord['directory'] {
  return state.settings.syncEnabled && state.device.isOnline
    ? selectSyncDirectory(state)
    : undefined;
}

export const selectFileIndex = createSelector(
  selectIndexedFiles,
  buildFileIndex,
);

/** The upload queue. It is derived, so no crash can separate it from the edits. */
export const selectPendingClaims = createSelector(
  [selectClaimRecords, selectFileIndex],
  (records, index) => records.filter(claim => needsUpload(claim, index)),
);

export const selectSyncConflicts = createSelector(
  [
    selectClaimRecords,
    (state: RootState) => state.sync.record.dismissedCopyIds,
  ],
  findConflicts,
);

/** Stores the changes, then applies them. `buildChanges` runs under the write lock. */
export function updateSyncRecord(
  buildChanges: (record: SyncRecord) => Partial<SyncRecord>,
): AppThunk {
  return (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const previous = getState().sync.record;
      const record = {...previous, ...buildChanges(previous)};
      await saveRecords(services.keyValueStore, syncCollection, [record]);
      dispatch(syncRecordChanged(record));
    });
}
