import type {BuildConfig} from '../../../app/config/buildConfig';
import {createOsrmRouter} from '../../../src/tiles/routing/osrmRouter';
import type {TileDisk, TileServices} from '../../../src/tiles/services';
import {createStraightLineRouter} from '../../tiles/straightLineRouter';
import {writeBrowserFile} from '../fileStore';
import {getSimulation} from '../simulation';
import {browserTileSource} from './tileSource';

const browserTileDisk: TileDisk = {
  excludeFromBackup: async () => {},
  writeBytes: (path, bytes) => writeBrowserFile(path, bytes.slice().buffer),
  getFreeBytes: async () => (getSimulation().isDiskFull ? 0 : Infinity),
};

export function createBrowserTileServices({
  routeServerUrl,
}: BuildConfig): TileServices {
  return {
    tileSource: browserTileSource,
    tileDisk: browserTileDisk,
    router: routeServerUrl
      ? createOsrmRouter(routeServerUrl)
      : createStraightLineRouter(() => getSimulation().isRouterFailing),
    // A hidden tab keeps running without a background task.
    backgroundTask: {beginTask() {}, endTask() {}},
  };
}
