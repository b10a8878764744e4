import type {ScannerServices} from '../../../app/components/share/scannerServices';
import type {
  ExchangeServices,
  ExportFile,
} from '../../../src/exchange/services';
import type {SyncServices} from '../../../src/sync/services';
import {assertDiskHasSpace, getSimulation} from '../simulation';
import {BrowserQrScanner} from './BrowserQrScanner';
import {pickSyncDirectory} from './directoryPicker';
import {openSyncStore} from './syncStore';

async function downloadFile({fileName, mimeType, text}: ExportFile) {
  assertDiskHasSpace();
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([text], {type: mimeType})),
    download: fileName,
  }).click();
}

export function createBrowserSharingServices(): ExchangeServices &
  ScannerServices &
  SyncServices {
  return {
    shareFile: downloadFile,
    QrScanner: BrowserQrScanner,
    hasCameraPermission: () => !getSimulation().isCameraDenied,
    pickSyncDirectory,
    openSyncStore,
  };
}
