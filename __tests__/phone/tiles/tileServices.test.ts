import {getFSInfo, mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import NativeBackgroundTask from '../../../app/services/specs/NativeBackgroundTask';
import {createPhoneTileServices} from '../../../app/services/tiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.mock('../../../app/services/specs/NativeBackgroundTask', () => ({
  beginTask: jest.fn(),
  endTask: jest.fn(),
}));

const TILE_URL = 'https://tiles.example/1/0/0';
const {tileSource, tileDisk, router, backgroundTask} = createPhoneTileServices({
  imagery: null,
  routeServerUrl: null,
});

/** Starts a download whose native request resolves with `info`. */
function startDownload(info, signal = new AbortController().signal) {
  const cancel = jest.fn();
  const fetch = jest.fn(() =>
    Object.assign(Promise.resolve({info: () => info}), {cancel}),
  );
  BlobUtil.config.mockReturnValue({fetch});
  return {
    fetch,
    cancel,
    result: tileSource.download(TILE_URL, 'tiles/tmp/a', signal),
  };
}

test('a tile is fetched to its path under the file store', () => {
  const {fetch} = startDownload({status: 200});
  expect(BlobUtil.config).toHaveBeenLastCalledWith({
    path: '/documents/tiles/tmp/a',
  });
  expect(fetch).toHaveBeenCalledWith('GET', TILE_URL);
});

test('an error status is returned with its headers', async () => {
  const info = {status: 429, headers: {'Retry-After': '5'}};
  expect(await startDownload(info).result).toEqual(info);
});

test('absent headers become an empty object', async () => {
  expect(await startDownload({status: 429}).result).toEqual({
    status: 429,
    headers: {},
  });
});

test('an abort cancels the native request', () => {
  const controller = new AbortController();
  const {cancel} = startDownload({status: 200}, controller.signal);
  controller.abort();
  expect(cancel).toHaveBeenCalledWith();
});

test('the tile directory is excluded from the backup', async () => {
  await tileDisk.excludeFromBackup('tiles');
  expect(mkdir).toHaveBeenCalledWith('/documents/tiles', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('bytes are written as base64', async () => {
  await tileDisk.writeBytes('tiles/0/0/sizes', Uint8Array.of(0, 255, 16));
  expect(writeFile).toHaveBeenCalledWith(
    '/documents/tiles/0/0/sizes',
    'AP8Q',
    'base64',
  );
});

test('free space is that of the internal storage', async () => {
  getFSInfo.mockResolvedValue({freeSpace: 123, freeSpaceEx: 456});
  expect(await tileDisk.getFreeBytes()).toBe(123);
});

test('the background task is the native module', () => {
  expect(backgroundTask).toBe(NativeBackgroundTask);
});

test('a build without a route server has no router', () => {
  expect(router).toBeNull();
});

test('the router uses the configured server', () => {
  const config = {imagery: null, routeServerUrl: 'https://routes.example/osrm'};
  expect(createPhoneTileServices(config).router.host).toBe('routes.example');
});
