import {createOsrmRouter} from '../../../src/tiles/routing/osrmRouter';
import type {TileServices} from '../../../src/tiles/services';
import type {BuildConfig} from '../../config/buildConfig';
import NativeBackgroundTask from '../specs/NativeBackgroundTask';
import {phoneTileDisk} from './tileDisk';
import {phoneTileSource} from './tileSource';

export function createPhoneTileServices({
  routeServerUrl,
}: BuildConfig): TileServices {
  return {
    tileSource: phoneTileSource,
    tileDisk: phoneTileDisk,
    router: routeServerUrl ? createOsrmRouter(routeServerUrl) : null,
    backgroundTask: NativeBackgroundTask,
  };
}
