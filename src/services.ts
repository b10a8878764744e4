import type {CaptureServices} from './capture/services';
import type {DeviceServices} from './device/services';
import type {ExchangeServices} from './exchange/services';
import type {MapServices} from './map/types';
import type {FileStore} from './storage/fileStore';
import type {KeyValueStore} from './storage/keyValueStore';
import type {SyncServices} from './sync/services';
import type {TileServices} from './tiles/services';

/** Everything platform-specific that src/ needs. The entry point supplies it. */
export interface CoreServices
  extends
    CaptureServices,
    DeviceServices,
    ExchangeServices,
    MapServices,
    SyncServices,
    TileServices {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
}
