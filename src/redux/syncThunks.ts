import type {SyncConflict} from '../sync/conflicts';
import {mayBecomeReadable} from '../sync/fileIndex';
import {EMPTY_SYNC_RECORD, syncCollection} from '../sync/syncRecord';
import {selectIsForeground} from './deviceSlice';
import {addAppListener} from './listeners';
import {updateSettings} from './settingsSlice';
import {loadCollection} from './storageSlice';
import type {AppThunk, RootState} from './store';
import {runSync} from './syncRun';
import {
  selectActiveDirectory,
  selectIndexedFiles,
  selectIsSyncRunning,
  selectSyncDirectory,
  selectSyncFailure,
  syncFinished,
  syncRecordChanged,
  syncRequested,
  updateSyncRecord,
} from './syncSlice';

export const DEBOUNCE_MS = 500;
export const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The active directory changes on start, on reconnecting and when sync is switched on. */
function isSyncTrigger(state: RootState, previous: RootState): boolean {
  return (
    selectActiveDirectory(state) !== selectActiveDirectory(previous) ||
    state.claims !== previous.claims ||
    (selectIsForeground(state) && !selectIsForeground(previous))
  );
}

function shouldRetry(state: RootState): boolean {
  const isIncomplete =
    selectSyncFailure(state) !== undefined ||
    selectIndexedFiles(state).some(mayBecomeReadable);
  return isIncomplete && selectIsForeground(state);
}

/** Each trigger cancels the timers of earlier ones, and waits for a run in progress. */
const syncScheduler = addAppListener({
  predicate: (action, state, previous) =>
    syncRequested.match(action) || isSyncTrigger(state, previous),
  async effect(action, listener) {
    listener.cancelActiveListeners();
    if (!selectActiveDirectory(listener.getState())) {
      return;
    }
    await listener.delay(syncRequested.match(action) ? 0 : DEBOUNCE_MS);
    if (selectIsSyncRunning(listener.getState())) {
      await listener.condition(syncFinished.match);
    }
    await listener.dispatch(runSync());

    let delayMs = FIRST_RETRY_DELAY_MS;
    while (shouldRetry(listener.getState())) {
      await listener.delay(delayMs);
      await listener.dispatch(runSync());
      delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    }
  },
});

/** Resolves without waiting for the directory. */
export function startSync(): AppThunk {
  return async dispatch => {
    const records = await dispatch(loadCollection(syncCollection));
    dispatch(syncScheduler);
    dispatch(syncRecordChanged(records.at(0) ?? EMPTY_SYNC_RECORD));
  };
}

/** Shows the directory picker, and switches sync on unless the user cancels. */
export function chooseSyncDirectory(): AppThunk {
  return async (dispatch, _getState, {services}) => {
    const directory = await services.pickSyncDirectory();
    if (directory) {
      await dispatch(updateSyncRecord(() => ({directory, files: []})));
      await dispatch(
        updateSettings({syncEnabled: true, lastSyncAt: undefined}),
      );
    }
  };
}

/** Asks for a directory the first time that sync is switched on. */
export function setSyncEnabled(syncEnabled: boolean): AppThunk {
  return (dispatch, getState) =>
    syncEnabled && !selectSyncDirectory(getState())
      ? dispatch(chooseSyncDirectory())
      : dispatch(updateSettings({syncEnabled}));
}

export function dismissConflict({copyIds}: SyncConflict): AppThunk {
  return updateSyncRecord(({dismissedCopyIds}) => ({
    dismissedCopyIds: [...dismissedCopyIds, ...copyIds],
  }));
}
