import type {Viewport} from '../../../src/map/types';

/** True when every tile that `viewport` draws is on disk. */
export function useIsViewportStored(_viewport: Viewport | null): boolean {
  return false;
}
