import {downloadPack} from '../tiles/download/downloadPack';
import type {PackProgress} from '../tiles/download/downloadPack';
import {getTileKey} from '../tiles/geometry/tile';
import {isPackQueued} from '../tiles/pack';
import type {TilePack} from '../tiles/pack';
import {selectIsOnline} from './deviceSlice';
import {updatePackRecord} from './packRecords';
import {packUpdated, selectPack, selectPacks, tilesChanged} from './packsSlice';
import type {AppDispatch, AppThunk} from './store';

const PROGRESS_INTERVAL_MS = 200;

function createProgressReporter(packId: string, dispatch: AppDispatch) {
  let reportedAtMs = 0;
  return (changes: PackProgress) => {
    if (Math.abs(Date.now() - reportedAtMs) >= PROGRESS_INTERVAL_MS) {
      reportedAtMs = Date.now();
      dispatch(packUpdated({id: packId, changes}));
    }
  };
}

function runDownload(pack: TilePack, urlTemplate: string): AppThunk {
  return async (dispatch, getState, {services, tiles}) => {
    tiles.downloadController = new AbortController();
    dispatch(packUpdated({id: pack.id, changes: {state: 'downloading'}}));
    const changes = await downloadPack(pack, {
      services,
      store: tiles.store,
      urlTemplate,
      signal: tiles.downloadController.signal,
      onStart(missingTiles) {
        tiles.downloadingTileKeys = new Set(missingTiles.map(getTileKey));
      },
      onProgress: createProgressReporter(pack.id, dispatch),
    });
    tiles.downloadController = null;
    tiles.downloadingTileKeys.clear();
    dispatch(tilesChanged());
    if (selectPack(getState(), pack.id)?.state === 'downloading') {
      await dispatch(updatePackRecord(pack.id, changes));
    }
  };
}

/** Returns the oldest queued pack, unless downloads are paused. */
function findNextPack(): AppThunk<TilePack | undefined> {
  return (_dispatch, getState, {tiles}) =>
    selectIsOnline(getState()) && !tiles.isSuspended
      ? selectPacks(getState()).find(isPackQueued)
      : undefined;
}

/**
 * Downloads the queued packs in the background, oldest first. Idempotent. The
 * lock is released between packs, so that a deletion can run there.
 */
export function processPackQueue(): AppThunk<void> {
  return (dispatch, _getState, {services, tiles}) => {
    async function drainQueue(urlTemplate: string) {
      tiles.isQueueRunning = true;
      services.backgroundTask.beginTask();
      try {
        while (dispatch(findNextPack())) {
          await tiles.runExclusive(() => {
            const pack = dispatch(findNextPack());
            return pack && dispatch(runDownload(pack, urlTemplate));
          });
        }
      } finally {
        tiles.isQueueRunning = false;
        services.backgroundTask.endTask();
      }
    }

    if (!tiles.isQueueRunning && services.imagery && dispatch(findNextPack())) {
      void drainQueue(services.imagery.urlTemplate);
    }
  };
}
