import pLimit from 'p-limit';
import {v4 as createUuid} from 'uuid';
import type {Tile} from '../geometry/tile';
import {getTileKey} from '../geometry/tile';
import {runWithTimeout} from '../../util/cancellation';
import type {TileSource} from '../services';
import type {TileStorageServices} from '../storage/columnStore';
import type {TileStore} from '../storage/tileStore';
import {isWholeImage} from '../storage/wholeImage';
import {fillTileTemplate, TEMPORARY_TILE_DIRECTORY} from '../tilePaths';
import {Backoff, getRetryAfterMs} from './backoff';

/** Android's HTTP client queues any further request to the same host. */
export const CONNECTION_COUNT = 5;
const MAX_RATE_LIMIT_RETRY_COUNT = 4;

const DEFAULT_TIMING = {timeoutMs: 30_000, initialBackoffMs: 1000};
const STATUS_OK = 200;
const STATUS_TOO_MANY_REQUESTS = 429;
const NO_IMAGERY_STATUSES = [204, 404];

export interface FetchContext {
  services: TileStorageServices & {tileSource: TileSource};
  store: TileStore;
  urlTemplate: string;
  signal: AbortSignal;
  timing?: typeof DEFAULT_TIMING;
}

/**
 * Returns a function that fetches and stores one tile. It resolves to the size
 * in bytes, or to null if the provider has no such tile, and otherwise rejects.
 */
export function createTileFetcher({
  services: {tileSource, fileStore},
  store,
  urlTemplate,
  signal,
  timing: {timeoutMs, initialBackoffMs} = DEFAULT_TIMING,
}: FetchContext): (tile: Tile) => Promise<number | null> {
  const limitConnections = pLimit(CONNECTION_COUNT);
  const backoff = new Backoff();
  // An aborted native request of an earlier run may still write to its file.
  const pathPrefix = `${TEMPORARY_TILE_DIRECTORY}/${createUuid()}`;

  /** Returns the status of the last attempt. */
  async function requestWithBackoff(url: string, path: string) {
    for (let retryCount = 0; ; retryCount++) {
      await backoff.waitForResume();
      const response = await runWithTimeout(
        requestSignal => tileSource.download(url, path, requestSignal),
        timeoutMs,
        signal,
      );
      if (
        response.status !== STATUS_TOO_MANY_REQUESTS ||
        retryCount === MAX_RATE_LIMIT_RETRY_COUNT
      ) {
        return response.status;
      }
      backoff.extendPause(
        Math.max(getRetryAfterMs(response), initialBackoffMs * 2 ** retryCount),
        signal,
      );
    }
  }

  return async function fetchTile(tile) {
    const url = fillTileTemplate(urlTemplate, tile);
    const path = `${pathPrefix}-${getTileKey(tile)}`;
    const status = await limitConnections(requestWithBackoff, url, path);
    if (NO_IMAGERY_STATUSES.includes(status)) {
      return null;
    }
    if (status !== STATUS_OK) {
      throw new Error(`Expected status ${STATUS_OK}; received ${status}`);
    }
    const bytes = await fileStore.readBytes(path);
    if (!isWholeImage(bytes)) {
      throw new Error(`The body of ${bytes.length} bytes is not a whole image`);
    }
    await store.addTile(tile, path, bytes.length);
    return bytes.length;
  };
}
