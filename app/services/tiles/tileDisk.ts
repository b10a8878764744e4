import {getFSInfo, mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import type {TileDisk} from '../../../src/tiles/services';
import {FILE_STORE_ROOT} from '../fileStore';

export const phoneTileDisk: TileDisk = {
  // Android ignores the option: its manifest's backup rules exclude the tiles.
  excludeFromBackup: directoryPath =>
    mkdir(`${FILE_STORE_ROOT}/${directoryPath}`, {
      NSURLIsExcludedFromBackupKey: true,
    }),
  writeBytes: (path, bytes) =>
    writeFile(`${FILE_STORE_ROOT}/${path}`, fromByteArray(bytes), 'base64'),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
