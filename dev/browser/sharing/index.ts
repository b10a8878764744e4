import type {ScannerServices} from '../../../app/components/share/scannerServices';
import type {ExchangeServices} from '../../../src/exchange/services';
import type {SyncServices} from '../../../src/sync/services';

export function createBrowserSharingServices(): ExchangeServices &
  ScannerServices &
  SyncServices {
  return {};
}
