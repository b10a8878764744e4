import {mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import Share from 'react-native-share';
import {VisionCamera} from 'react-native-vision-camera';
import {createPhoneSharingServices} from '../../../app/services/sharing';
import NativeSyncDirectory from '../../../app/services/specs/NativeSyncDirectory';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({VisionCamera: {}}));
jest.mock('../../../app/services/specs/NativeSyncDirectory', () => ({
  listFiles: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));

const {shareFile, hasCameraPermission, openSyncStore} =
  createPhoneSharingServices();
const FILE = {
  fileName: '金矿.gpx',
  mimeType: 'application/gpx+xml',
  text: '<gpx/>',
};

function getLastArgument(mock) {
  return mock.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  test('writes UTF-8 to a new directory inside the cache', async () => {
    await shareFile(FILE);
    const directory = getLastArgument(mkdir);
    expect(dirname(directory)).toBe('/app/cache/exports');
    expect(writeFile).toHaveBeenCalledWith(
      `${directory}/金矿.gpx`,
      FILE.text,
      'utf8',
    );
  });

  test('shares the written file by a percent-encoded URL', async () => {
    await shareFile(FILE);
    const {url, ...options} = getLastArgument(Share.open);
    expect(url).toContain('%E9%87%91%E7%9F%BF.gpx');
    expect(fileURLToPath(url)).toBe(getLastArgument(writeFile));
    expect(options).toEqual({type: FILE.mimeType, failOnCancel: false});
  });

  test('does not overwrite an earlier export with the same name', async () => {
    await shareFile(FILE);
    const firstPath = getLastArgument(writeFile);
    await shareFile(FILE);
    expect(getLastArgument(writeFile)).not.toBe(firstPath);
  });

  test('does not open the share sheet after a failed write', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('hasCameraPermission maps the status %s to %s', (status, expected) => {
  Object.assign(VisionCamera, {cameraPermissionStatus: status});
  expect(hasCameraPermission()).toBe(expected);
});

test.each([
  ['list', 'listFiles', []],
  ['get', 'readFile', ['a.json']],
  ['put', 'writeFile', ['a.json', '{}']],
])(
  'SyncStore.%s calls %s with the directory handle',
  async (method, nativeMethod, args) => {
    NativeSyncDirectory[nativeMethod].mockResolvedValueOnce('result');
    expect(await openSyncStore('handle')[method](...args)).toBe('result');
    expect(NativeSyncDirectory[nativeMethod]).toHaveBeenCalledWith(
      'handle',
      ...args,
    );
  },
);
