import type {CoreServices} from '../services';

/** State of the offline maps that is not serializable, one instance a store. */
export type TileRuntime = object;

export function createTileRuntime(_services: CoreServices): TileRuntime {
  return {};
}
