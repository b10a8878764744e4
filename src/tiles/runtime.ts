import pLimit from 'p-limit';
import type {LimitFunction} from 'p-limit';
import type {TileStorageServices} from './storage/columnStore';
import {TileStore} from './storage/tileStore';

/** State of the offline maps that is not serializable, one instance a store. */
export interface TileRuntime {
  store: TileStore;
  /** Serializes downloads and deletions. Not reentrant. */
  runExclusive: LimitFunction;
  /** Aborts the running download, whose pack then returns to the queue. */
  downloadController: AbortController | null;
  /** The running download's tiles, which the map may have cached as missing. */
  downloadingTileKeys: Set<number>;
  isQueueRunning: boolean;
  /** True from the end of the background grace period until the app returns. */
  isSuspended: boolean;
}

export function createTileRuntime(services: TileStorageServices): TileRuntime {
  return {
    store: new TileStore(services),
    runExclusive: pLimit(1),
    downloadController: null,
    downloadingTileKeys: new Set(),
    isQueueRunning: false,
    isSuspended: false,
  };
}
