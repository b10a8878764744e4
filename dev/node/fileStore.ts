import {existsSync} from 'node:fs';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {FileStore} from '../../src/storage/fileStore';

export function createNodeFileStore(rootDirectory: string): FileStore {
  async function prepareTarget(path: string): Promise<string> {
    const target = join(rootDirectory, path);
    await mkdir(dirname(target), {recursive: true});
    return target;
  }

  return {
    getUri: async path => pathToFileURL(join(rootDirectory, path)).href,
    importFile: async (sourceUri, path) =>
      copyFile(fileURLToPath(sourceUri), await prepareTarget(path)),
    moveFile: async (sourcePath, targetPath) =>
      rename(join(rootDirectory, sourcePath), await prepareTarget(targetPath)),
    readBytes: path => readFile(join(rootDirectory, path)),
    deletePath: path =>
      rm(join(rootDirectory, path), {recursive: true, force: true}),
    async listDirectory(path) {
      const directory = join(rootDirectory, path);
      const names = existsSync(directory) ? await readdir(directory) : [];
      return Promise.all(
        names.map(async name => {
          const stats = await stat(join(directory, name));
          return {
            name,
            sizeBytes: stats.size,
            isDirectory: stats.isDirectory(),
          };
        }),
      );
    },
  };
}
