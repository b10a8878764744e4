import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import type {FileStore} from '../../src/storage/fileStore';

/** `Context.filesDir` on Android and `Documents` on iOS. Neither is purged. */
export const FILE_STORE_ROOT = DocumentDirectoryPath;
export const FILE_STORE_URL = `file://${FILE_STORE_ROOT}`;

function resolvePath(path: string): string {
  return `${FILE_STORE_ROOT}/${path}`;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
}

/** Creates the parent of `path`, and frees `path` because iOS never overwrites. */
async function prepareTarget(path: string): Promise<string> {
  const target = resolvePath(path);
  await mkdir(target.slice(0, target.lastIndexOf('/')));
  await deletePath(path);
  return target;
}

export const phoneFileStore: FileStore = {
  getUri: async path => `${FILE_STORE_URL}/${path}`,
  importFile: async (sourceUri, path) =>
    copyFile(sourceUri, await prepareTarget(path)),
  moveFile: async (sourcePath, targetPath) =>
    moveFile(resolvePath(sourcePath), await prepareTarget(targetPath)),
  readBytes: async path =>
    toByteArray(await readFile(resolvePath(path), 'base64')),
  deletePath,
  async listDirectory(path) {
    const directory = resolvePath(path);
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    return entries.map(entry => ({
      name: entry.name,
      sizeBytes: entry.size,
      isDirectory: entry.isDirectory(),
    }));
  },
};
