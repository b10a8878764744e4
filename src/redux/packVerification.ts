import {inspectPack} from '../tiles/download/downloadPack';
import {getTileKey} from '../tiles/geometry/tile';
import {listViewTiles} from '../tiles/geometry/viewTiles';
import type {CameraView} from '../tiles/geometry/viewTiles';
import {NO_FAILURE} from '../tiles/pack';
import type {TilePack} from '../tiles/pack';
import type {TileStore} from '../tiles/storage/tileStore';
import {retryPacks} from './packDownloads';
import {updatePackRecord} from './packRecords';
import {
  packVerified,
  selectPack,
  selectPackCount,
  selectPacks,
  tilesChanged,
} from './packsSlice';
import type {AppThunk} from './store';

/** A pack whose tiles cannot be read counts as empty. */
async function countStoredTiles(pack: TilePack, store: TileStore) {
  try {
    return (await inspectPack(pack, store)).counts;
  } catch {
    return {tileCount: pack.tileCount, doneCount: 0, bytes: 0};
  }
}

function getVerifiedState(
  {state}: TilePack,
  missingCount: number,
): TilePack['state'] {
  // A pending pack is left to the queue, which waits for a running deletion.
  if (missingCount === 0 && state !== 'pending') {
    return 'complete';
  }
  return state === 'complete' ? 'stale' : state;
}

function verifyPack(pack: TilePack): AppThunk {
  return async (dispatch, getState, {tiles}) => {
    const counts = await countStoredTiles(pack, tiles.store);
    if (selectPack(getState(), pack.id)?.state !== pack.state) {
      return;
    }
    const missingCount = counts.tileCount - counts.doneCount;
    if (counts.doneCount < pack.doneCount) {
      dispatch(tilesChanged());
    }
    await dispatch(
      updatePackRecord(pack.id, {
        ...counts,
        ...(missingCount === 0 && NO_FAILURE),
        state: getVerifiedState(pack, missingCount),
        failedCount: pack.state === 'failed' ? missingCount : 0,
      }),
    );
  };
}

/**
 * Recounts each pack's tiles on disk. A complete pack with a missing or
 * wrong-sized file becomes stale, and a pack that lacks nothing becomes
 * complete. Never rejects.
 */
export function verifyPacks(packIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const packId of packIds) {
      const pack = selectPack(getState(), packId);
      if (pack && pack.state !== 'downloading' && pack.state !== 'cancelled') {
        await dispatch(verifyPack(pack));
      }
      dispatch(packVerified(packId));
    }
  };
}

/** Verifies the packs and queues the stale ones. Resolves to the ids of those. */
export function repairPacks(packIds: string[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    await dispatch(verifyPacks(packIds));
    const staleIds = packIds.filter(
      packId => selectPack(getState(), packId)?.state === 'stale',
    );
    if (staleIds.length > 0) {
      // Packs overlap, so the lost tile may belong to others too.
      const allIds = selectPacks(getState()).map(pack => pack.id);
      await dispatch(verifyPacks(allIds.filter(id => !packIds.includes(id))));
      await dispatch(retryPacks(staleIds));
    }
    return staleIds;
  };
}

/** Resolves to true if the map can draw all of `view` from disk. Never rejects. */
export function checkViewStored(view: CameraView): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, {services: {imagery}, tiles}) => {
    if (!imagery || selectPackCount(getState()) === 0) {
      return false;
    }
    const viewTiles = listViewTiles(view, imagery.maxZoom);
    if (
      viewTiles.some(tile => tiles.downloadingTileKeys.has(getTileKey(tile)))
    ) {
      return false;
    }
    return tiles.store.lookUpTiles(viewTiles).then(
      ({missingTiles}) => missingTiles.length === 0,
      () => false,
    );
  };
}
