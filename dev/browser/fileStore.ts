import {createStore, del, get, promisifyRequest, set} from 'idb-keyval';
import type {DirectoryEntry, FileStore} from '../../src/storage/fileStore';
import {assertDiskHasSpace} from './simulation';

/** Maps each file's path to its bytes. Directories are implicit. */
const database = createStore('cornerpost-files', 'files');
const objectUrls = new Map<string, string>();

function getDescendantRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await get<ArrayBuffer>(path, database);
  if (!buffer) {
    throw new Error(`ENOENT: no file at path "${path}"`);
  }
  return new Uint8Array(buffer);
}

export async function writeBrowserFile(
  path: string,
  buffer: ArrayBuffer,
): Promise<void> {
  assertDiskHasSpace();
  objectUrls.delete(path);
  await set(path, buffer, database);
}

export const browserFileStore = {
  readBytes,
  async getUri(path) {
    const url =
      objectUrls.get(path) ??
      URL.createObjectURL(new Blob([await readBytes(path)]));
    objectUrls.set(path, url);
    return url;
  },
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBrowserFile(path, await response.arrayBuffer());
  },
  async moveFile(sourcePath, targetPath) {
    await writeBrowserFile(targetPath, (await readBytes(sourcePath)).buffer);
    await del(sourcePath, database);
  },
  async listDirectory(path) {
    const descendants = await database('readonly', store =>
      promisifyRequest(store.getAllKeys(getDescendantRange(path))),
    );
    const names = new Set(
      descendants.map(
        key =>
          String(key)
            .slice(path.length + 1)
            .split('/')[0],
      ),
    );
    return Promise.all(
      [...names].map(async (name): Promise<DirectoryEntry> => {
        const buffer = await get<ArrayBuffer>(`${path}/${name}`, database);
        return {name, sizeBytes: buffer?.byteLength ?? 0, isDirectory: !buffer};
      }),
    );
  },
  async deletePath(path) {
    await del(path, database);
    await database('readwrite', store =>
      promisifyRequest(store.delete(getDescendantRange(path))),
    );
  },
} satisfies FileStore;
