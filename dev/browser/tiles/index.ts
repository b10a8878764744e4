import type {BuildConfig} from '../../../app/config/buildConfig';
import type {TileServices} from '../../../src/tiles/services';

export function createBrowserTileServices(_config: BuildConfig): TileServices {
  return {};
}
