import {VisionCamera} from 'react-native-vision-camera';
import type {ExchangeServices} from '../../../src/exchange/services';
import type {SyncServices} from '../../../src/sync/services';
import type {ScannerServices} from '../../components/share/scannerServices';
import NativeSyncDirectory from '../specs/NativeSyncDirectory';
import {PhoneQrScanner} from './PhoneQrScanner';
import {shareFile} from './shareFile';

export function createPhoneSharingServices(): ExchangeServices &
  ScannerServices &
  SyncServices {
  return {
    shareFile,
    QrScanner: PhoneQrScanner,
    hasCameraPermission: () =>
      VisionCamera.cameraPermissionStatus === 'authorized',
    pickSyncDirectory: () => NativeSyncDirectory.pickDirectory(),
    openSyncStore: handle => ({
      list: () => NativeSyncDirectory.listFiles(handle),
      get: name => NativeSyncDirectory.readFile(handle, name),
      put: (name, text) => NativeSyncDirectory.writeFile(handle, name, text),
    }),
  };
}
