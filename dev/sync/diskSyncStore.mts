import {randomUUID} from 'node:crypto';
import {readdir, readFile, rename, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {FileMetadata, SyncStore} from '../../src/sync/services';

/** @throws if `name` is hidden or is not a single path segment. */
export function resolveChildPath(directory: string, name: string): string {
  if (!/^[^./\\][^/\\]*$/.test(name)) {
    throw new RangeError(`name "${name}" must be one visible path segment`);
  }
  return join(directory, name);
}

/** Every operation rejects while `directory` does not exist. */
export function createDiskSyncStore(directory: string): SyncStore {
  async function readMetadata(name: string): Promise<FileMetadata> {
    const {size, mtimeMs} = await stat(join(directory, name));
    return {name, sizeBytes: size, modifiedAtMs: mtimeMs};
  }

  return {
    async list() {
      const entries = await readdir(directory, {withFileTypes: true});
      return Promise.all(
        entries
          .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
          .map(entry => readMetadata(entry.name)),
      );
    },
    get: async name => readFile(resolveChildPath(directory, name), 'utf8'),
    async put(name, text) {
      const targetPath = resolveChildPath(directory, name);
      const temporaryName = `.${randomUUID()}`;
      await writeFile(join(directory, temporaryName), text);
      const metadata = await readMetadata(temporaryName);
      await rename(join(directory, temporaryName), targetPath);
      return {...metadata, name};
    },
  };
}
