jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The libraries below ship no mock of their own.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  DocumentDirectoryPath: '/app/documents',
  TemporaryDirectoryPath: '/app/tmp/',
  copyFile: jest.fn(async () => {}),
  exists: jest.fn(async () => false),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  pickFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(async () => []),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(async () => {}),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'MapCamera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  Marker: 'Marker',
  RasterSource: 'RasterSource',
}));
jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
  },
}));

Object.assign(require('react-native').NativeModules, {
  NativeBackgroundTask: {beginTask: jest.fn(), endTask: jest.fn()},
  NativeImageEncoder: {encodeJpeg: jest.fn()},
  NativePdfRenderer: {getPageCount: jest.fn(), renderPage: jest.fn()},
  NativeSyncDirectory: {},
});
