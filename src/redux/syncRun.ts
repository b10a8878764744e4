import {buildFileIndex} from '../sync/fileIndex';
import {createGuardedStore, SyncStoreError} from '../sync/guardedStore';
import {mergeClaims} from '../sync/mergeClaims';
import {readDirectory} from '../sync/readDirectory';
import type {SyncDirectory, SyncStore} from '../sync/services';
import type {IndexedFile} from '../sync/syncRecord';
import {uploadClaims} from '../sync/uploadClaims';
import {selectClaimRecords} from './claimsSlice';
import {writeClaims} from './claimThunks';
import {updateSettings} from './settingsSlice';
import type {AppThunk} from './store';
import {
  selectActiveDirectory,
  selectFileIndex,
  selectIsSyncRunning,
  selectPendingClaims,
  syncFinished,
  syncStarted,
  updateSyncRecord,
} from './syncSlice';
import type {SyncFailure} from './syncSlice';

/** A transaction holds at most 999 keys before Android 12, and one version can write several. */
const MERGE_BATCH_SIZE = 100;

/** Discards `files` if the user has picked another directory since they were listed. */
function saveFileIndex(
  directory: SyncDirectory,
  files: IndexedFile[],
): AppThunk {
  return async (dispatch, getState) => {
    const index = selectFileIndex(getState());
    const hasChanged =
      files.length !== index.size ||
      files.some(file => file !== index.get(file.name));
    if (hasChanged) {
      await dispatch(
        updateSyncRecord(record =>
          record.directory === directory ? {files} : {},
        ),
      );
    }
  };
}

/** Saves the claims before the index, so a crash in between only repeats reads. */
function downloadChanges(directory: SyncDirectory, store: SyncStore): AppThunk {
  return async (dispatch, getState) => {
    const readings = await readDirectory(
      store,
      selectFileIndex(getState()),
      new Set(getState().claims.ids),
    );
    const versions = readings.flatMap(({claim}) => claim ?? []);
    const files = readings.map(({file}) => file);
    for (let start = 0; start < versions.length; start += MERGE_BATCH_SIZE) {
      const batch = versions.slice(start, start + MERGE_BATCH_SIZE);
      await dispatch(
        writeClaims(state => mergeClaims(selectClaimRecords(state), batch)),
      );
    }
    await dispatch(saveFileIndex(directory, files));
  };
}

function uploadChanges(directory: SyncDirectory, store: SyncStore): AppThunk {
  return async (dispatch, getState) => {
    const index = selectFileIndex(getState());
    const {files, errors} = await uploadClaims(
      store,
      index,
      selectPendingClaims(getState()),
    );
    const updatedIndex = buildFileIndex([...index.values(), ...files]);
    await dispatch(saveFileIndex(directory, [...updatedIndex.values()]));
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}

function classifyError(error: unknown): SyncFailure {
  return error instanceof SyncStoreError ? error.code : 'localWriteFailed';
}

/** Syncs once, unless sync is inactive or already running. Never rejects. */
export function runSync(): AppThunk {
  return async (dispatch, getState, {services}) => {
    const directory = selectActiveDirectory(getState());
    if (!directory || selectIsSyncRunning(getState())) {
      return;
    }
    const isActive = () => selectActiveDirectory(getState()) === directory;

    dispatch(syncStarted());
    try {
      const store = createGuardedStore(
        services.openSyncStore(directory.handle),
        isActive,
      );
      await dispatch(downloadChanges(directory, store));
      await dispatch(uploadChanges(directory, store));
      if (isActive()) {
        await dispatch(updateSettings({lastSyncAt: new Date().toISOString()}));
      }
      dispatch(syncFinished());
    } catch (error) {
      dispatch(syncFinished(isActive() ? classifyError(error) : undefined));
    }
  };
}
