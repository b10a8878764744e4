import {parseBuildConfig} from '../../app/config/buildConfig';
import type {Services} from '../../app/providers/ServicesContext';
import type {ImageryProvider} from '../../src/map/types';
import type {TableReader} from '../../src/reading/tableReader';
import {createStubReader} from '../stubs/stubReader';
import {createBrowserDeviceServices} from './deviceServices';
import {browserFilePicker} from './filePicker';
import {browserFileStore} from './fileStore';
import {browserImageCropper} from './imageCropper';
import {browserKeyValueStore} from './keyValueStore';
import {BrowserMapView} from './map/BrowserMapView';
import {FILE_STORE_URL} from './map/configureMapLibre';
import {createBrowserReadingServices} from './reading';
import {createBrowserSharingServices} from './sharing';
import {getSimulation} from './simulation';
import {createBrowserTileServices} from './tiles';

const SAMPLE_IMAGERY: ImageryProvider = {
  urlTemplate: `${window.location.origin}/sample-imagery/{z}/{x}/{y}.jpg`,
  attribution: 'Sample imagery · NASA Blue Marble',
  maxZoom: 18,
};

function createSwitchableReader(modelReader: TableReader): TableReader {
  return {
    read(image, options) {
      const mode = getSimulation().reader;
      return (mode === 'model' ? modelReader : createStubReader(mode)).read(
        image,
        options,
      );
    },
  };
}

export function createBrowserServices(): Services {
  const config = parseBuildConfig(import.meta.env);
  const imagery = config.imagery ?? SAMPLE_IMAGERY;
  const readingServices = createBrowserReadingServices();
  return {
    ...createBrowserDeviceServices(),
    ...createBrowserTileServices({...config, imagery}),
    ...createBrowserSharingServices(),
    ...readingServices,
    deviceReader: createSwitchableReader(readingServices.deviceReader),
    keyValueStore: browserKeyValueStore,
    fileStore: browserFileStore,
    filePicker: browserFilePicker,
    imageCropper: browserImageCropper,
    secretStore: {
      getSecret: async name => localStorage.getItem(`secret:${name}`),
      setSecret: async (name, value) =>
        localStorage.setItem(`secret:${name}`, value),
      deleteSecret: async name => localStorage.removeItem(`secret:${name}`),
    },
    imagery,
    fileStoreUrl: FILE_STORE_URL,
    MapView: BrowserMapView,
  };
}
