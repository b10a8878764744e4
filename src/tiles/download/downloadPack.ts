import type {Tile} from '../geometry/tile';
import {listPackTiles} from '../pack';
import type {PackFailure, TilePack} from '../pack';
import type {TileStore} from '../storage/tileStore';
import {TEMPORARY_TILE_DIRECTORY, TILE_DIRECTORY} from '../tilePaths';
import {isDiskFull} from './diskSpace';
import {fetchTiles} from './fetchTiles';
import type {FetchContext} from './tileFetcher';

export type PackProgress = Pick<TilePack, 'doneCount' | 'bytes'>;

interface DownloadContext extends FetchContext {
  /** Called with the tiles that are not on disk, before the first request. */
  onStart(missingTiles: Tile[]): void;
  onProgress(progress: PackProgress): void;
}

/** Compares the pack with the disk. */
export async function inspectPack(pack: TilePack, store: TileStore) {
  const tiles = listPackTiles(pack);
  const {missingTiles, storedBytes} = await store.verifyTiles(tiles);
  return {
    missingTiles,
    counts: {
      tileCount: tiles.length,
      doneCount: tiles.length - missingTiles.length,
      bytes: storedBytes,
      verifiedAt: new Date().toISOString(),
    },
  };
}

/**
 * Returns the zoom above which the provider lacks tiles at every zoom of the
 * pack, provided that no tile is missing up to that zoom.
 */
function findAvailableZoom(
  {minZoom, maxZoom}: TilePack,
  missingTiles: Tile[],
  unavailableTiles: Tile[],
): number | undefined {
  const unavailableZooms = new Set(unavailableTiles.map(({z}) => z));
  let zoom = maxZoom;
  while (unavailableZooms.has(zoom)) {
    zoom--;
  }
  const isWhole = zoom >= minZoom && missingTiles.every(({z}) => z > zoom);
  return isWhole ? zoom : undefined;
}

/** Resolves to the tiles that the provider lacks. */
async function fetchMissingTiles(pack: TilePack, context: DownloadContext) {
  const {services, store, onStart, onProgress} = context;
  const {missingTiles, counts} = await inspectPack(pack, store);
  let {doneCount, bytes} = counts;
  onStart(missingTiles);
  onProgress({doneCount, bytes});

  await services.tileDisk.excludeFromBackup(TILE_DIRECTORY);
  const unavailableTiles = await fetchTiles(missingTiles, context, size => {
    doneCount += 1;
    bytes += size;
    onProgress({doneCount, bytes});
  });
  // The next run deletes whatever this call leaves.
  await services.fileStore
    .deletePath(TEMPORARY_TILE_DIRECTORY)
    .catch(() => undefined);
  return unavailableTiles;
}

/**
 * Fetches the tiles that are not on disk, and returns the changes to the pack.
 * The disk decides whether it is complete, not the responses. Never rejects.
 */
export async function downloadPack(
  pack: TilePack,
  context: DownloadContext,
): Promise<Partial<TilePack>> {
  const {services, store, signal} = context;
  const getFailure = async (fallback: PackFailure) =>
    (await isDiskFull(services.tileDisk)) ? 'diskFull' : fallback;

  try {
    const unavailableTiles = await fetchMissingTiles(pack, context);
    const {missingTiles, counts} = await inspectPack(pack, store);
    if (missingTiles.length === 0) {
      return {...counts, state: 'complete'};
    }
    if (signal.aborted) {
      return {...counts, state: 'pending'};
    }
    return {
      ...counts,
      state: 'failed',
      failedCount: missingTiles.length,
      failure: await getFailure('tiles'),
      availableZoom: findAvailableZoom(pack, missingTiles, unavailableTiles),
    };
  } catch {
    return {state: 'failed', failure: await getFailure('storage')};
  }
}
