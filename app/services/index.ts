import {
  IMAGERY_ATTRIBUTION,
  IMAGERY_MAX_ZOOM,
  IMAGERY_URL_TEMPLATE,
  ROUTE_SERVER_URL,
} from '@env';
import {Linking} from 'react-native';
import {parseBuildConfig} from '../config/buildConfig';
import type {Services} from '../providers/ServicesContext';
import {createPhoneDeviceMonitor} from './deviceMonitor';
import {phoneFilePicker} from './filePicker';
import {FILE_STORE_URL, phoneFileStore} from './fileStore';
import {phoneImageCropper} from './imageCropper';
import {createPhoneKeyValueStore} from './keyValueStore';
import {createPhoneLocationProvider} from './location';
import {PhoneMapView} from './map/PhoneMapView';
import {createPhoneDeviceReader} from './reading';
import {phoneSecretStore} from './secretStore';
import {createPhoneSharingServices} from './sharing';
import NativeImageEncoder from './specs/NativeImageEncoder';
import NativePdfRenderer from './specs/NativePdfRenderer';
import {createPhoneTileServices} from './tiles';

export function createPhoneServices(): Services {
  const config = parseBuildConfig({
    IMAGERY_URL_TEMPLATE,
    IMAGERY_ATTRIBUTION,
    IMAGERY_MAX_ZOOM,
    ROUTE_SERVER_URL,
  });
  return {
    ...createPhoneTileServices(config),
    ...createPhoneSharingServices(),
    keyValueStore: createPhoneKeyValueStore(),
    fileStore: phoneFileStore,
    secretStore: phoneSecretStore,
    filePicker: phoneFilePicker,
    imageEncoder: {
      encodeJpeg: (uri, {maxSidePx, quality}) =>
        NativeImageEncoder.encodeJpeg(uri, maxSidePx, quality),
    },
    imageCropper: phoneImageCropper,
    pdfRenderer: {
      getPageCount: uri => NativePdfRenderer.getPageCount(uri),
      renderPage: (uri, pageIndex, {maxSidePx, quality}) =>
        NativePdfRenderer.renderPage(uri, pageIndex, maxSidePx, quality),
    },
    deviceReader: createPhoneDeviceReader(),
    location: createPhoneLocationProvider(),
    deviceMonitor: createPhoneDeviceMonitor(),
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    openSystemSettings: () => Linking.openSettings(),
    imagery: config.imagery,
    fileStoreUrl: FILE_STORE_URL,
    MapView: PhoneMapView,
  };
}
