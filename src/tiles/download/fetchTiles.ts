import pLimit from 'p-limit';
import type {Tile} from '../geometry/tile';
import {isDiskFull} from './diskSpace';
import {CONNECTION_COUNT, createTileFetcher} from './tileFetcher';
import type {FetchContext} from './tileFetcher';

/** Ends a run on a dead link, where each of 20,000 tiles would wait for its timeout. */
export const MAX_CONSECUTIVE_FAILURE_COUNT = 15;
/** Keeps every connection busy while other workers validate and move files. */
export const WORKER_COUNT = 2 * CONNECTION_COUNT;
/** Sizes are saved and free space is checked once in this many tiles. */
const CHECKPOINT_INTERVAL = 100;

/**
 * Tries each tile once. Stops early on an abort, a full disk or a dead link.
 * Resolves, after all requests have ended, to the tiles that the provider lacks.
 */
export async function fetchTiles(
  tiles: readonly Tile[],
  context: FetchContext,
  onTileStored: (sizeBytes: number) => void,
): Promise<Tile[]> {
  const {services, store, signal} = context;
  const fetchTile = createTileFetcher(context);
  const unavailableTiles: Tile[] = [];
  let consecutiveFailureCount = 0;
  let isStopped = await isDiskFull(services.tileDisk);

  async function processTile(tile: Tile, index: number) {
    const sizeBytes = await fetchTile(tile);
    consecutiveFailureCount = 0;
    if (sizeBytes === null) {
      unavailableTiles.push(tile);
    } else {
      onTileStored(sizeBytes);
    }
    if ((index + 1) % CHECKPOINT_INTERVAL === 0) {
      await store.saveSizes();
      if (await isDiskFull(services.tileDisk)) {
        isStopped = true;
      }
    }
  }

  function countFailure() {
    consecutiveFailureCount++;
    isStopped ||= consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
  }

  await pLimit(WORKER_COUNT).map(tiles, async (tile, index) => {
    if (!isStopped && !signal.aborted) {
      await processTile(tile, index).catch(countFailure);
    }
  });
  await store.saveSizes();
  return unavailableTiles;
}
