import {getTileKey} from '../tiles/geometry/tile';
import {listPackTiles} from '../tiles/pack';
import type {TilePack} from '../tiles/pack';
import {cancelPacks} from './packDownloads';
import {removePackRecords} from './packRecords';
import {selectPacks, tilesChanged} from './packsSlice';
import type {AppThunk, RootState} from './store';

function isOrphaned(state: RootState, {claimId}: TilePack): boolean {
  return (
    claimId !== undefined && state.claims.entities[claimId]?.deleted === true
  );
}

/** Deletes the tiles of `orphans` that no remaining pack lists. */
function removeUnsharedTiles(orphans: TilePack[]): AppThunk {
  return async (_dispatch, getState, {tiles}) => {
    const state = getState();
    const tilesByKey = new Map(
      orphans.flatMap(listPackTiles).map(tile => [getTileKey(tile), tile]),
    );
    for (const pack of selectPacks(state)) {
      if (!isOrphaned(state, pack)) {
        listPackTiles(pack).forEach(tile =>
          tilesByKey.delete(getTileKey(tile)),
        );
      }
    }
    await tiles.store.removeTiles([...tilesByKey.values()]);
  };
}

/**
 * Removes the packs of deleted claims. Never rejects: the records are removed
 * last, so the next start-up repeats a removal that failed or was interrupted.
 */
export function removeOrphanedPacks(): AppThunk {
  return async (dispatch, getState, {tiles}) => {
    const state = getState();
    const orphans = selectPacks(state).filter(pack => isOrphaned(state, pack));
    if (orphans.length === 0) {
      return;
    }
    await dispatch(cancelPacks(orphans.map(pack => pack.id)));
    tiles.downloadController?.abort();
    await tiles
      .runExclusive(async () => {
        await dispatch(removeUnsharedTiles(orphans));
        await dispatch(removePackRecords(orphans));
      })
      .catch(() => undefined);
    dispatch(tilesChanged());
  };
}

/** Removes the records first, so that no pack is complete without its tiles. */
export function clearTiles(): AppThunk {
  return (dispatch, getState, {tiles}) => {
    tiles.downloadController?.abort();
    return tiles
      .runExclusive(async () => {
        await dispatch(removePackRecords(selectPacks(getState())));
        await tiles.store.removeAllTiles();
      })
      .finally(() => dispatch(tilesChanged()));
  };
}

export function measureTileBytes(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, {tiles}) => tiles.store.measureStoredBytes();
}
