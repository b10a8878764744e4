import pLimit from 'p-limit';
import type {Tile} from '../geometry/tile';
import {isDiskFull} from './diskSpace';
import {CONNECTION_COUNT, createTileFetcher} from './tileFetcher';
import type {FetchContext} from './tileFetcher';

/** Ends a run on a dead link, where each of 20,000 tiles would wait for its timeout. */
export const MAX_CONSECUTIVE_FAILURE_COUNT = 15;
/** Keeps every connection busy while other workers validate and move files. */
export const WORKER_COUNT = 4 * CONNECTION_COUNT;
/** Sizes are saved and free space is checked once in this many tiles. */
const CHECKPOINT_INTERVAL = 100;

function createLinkedController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  parentSignal.addEventListener('abort', () => controller.abort());
  if (parentSignal.aborted) {
    controller.abort();
  }
  return controller;
}

/**
 * Tries each tile once. Stops early on an abort, a full disk or a dead link.
 * Resolves, after all requests have ended, to the tiles that the provider lacks.
 */
export async function fetchTiles(
  tiles: readonly Tile[],
  context: FetchContext,
  onTileStored: (sizeBytes: number) => void,
): Promise<Tile[]> {
  const {services, store} = context;
  const controller = createLinkedController(context.signal);
  const {signal} = controller;
  const fetchTile = createTileFetcher({...context, signal});
  const unavailableTiles: Tile[] = [];
  let consecutiveFailureCount = 0;

  async function runCheckpoint() {
    await store.saveSizes();
    if (await isDiskFull(services.tileDisk)) {
      controller.abort();
    }
  }

  function recordResponse(tile: Tile, sizeBytes: number | null) {
    consecutiveFailureCount = 0;
    if (sizeBytes === null) {
      unavailableTiles.push(tile);
    } else {
      onTileStored(sizeBytes);
    }
  }

  function recordFailure() {
    consecutiveFailureCount++;
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      controller.abort();
    }
  }

  await runCheckpoint();
  await pLimit(WORKER_COUNT).map(tiles, async (tile, index) => {
    if (signal.aborted) {
      return;
    }
    await fetchTile(tile).then(
      size => recordResponse(tile, size),
      recordFailure,
    );
    if ((index + 1) % CHECKPOINT_INTERVAL === 0) {
      await runCheckpoint();
    }
  });
  await store.saveSizes();
  return unavailableTiles;
}
