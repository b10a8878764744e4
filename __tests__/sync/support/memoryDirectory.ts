import type {SyncStore} from '../../../src/sync/services';

export interface MemoryFile {
  text: string;
  modifiedAtMs: number;
  /** The file is listed in full, but this much of it has been downloaded. */
  downloadState?: 'none' | 'partial';
}

/** Keeps modification times distinct while the fake clock stands still. */
let writeCount = 0;

export function truncateText(text: string): string {
  return text.slice(0, text.length / 2);
}

export function createMemoryDirectory() {
  const files = new Map<string, MemoryFile>();

  function getMetadata(name: string) {
    const {text, modifiedAtMs} = files.get(name);
    return {name, sizeBytes: Buffer.byteLength(text), modifiedAtMs};
  }

  function writeFile(name: string, text: string) {
    files.set(name, {text, modifiedAtMs: Date.now() + writeCount++});
    return getMetadata(name);
  }

  const store: SyncStore = {
    list: async () => [...files.keys()].map(getMetadata),
    put: async (name, text) => writeFile(name, text),
    async get(name) {
      const {text, downloadState} = files.get(name);
      if (downloadState === 'none') {
        throw new Error(`File "${name}" is not downloaded`);
      }
      return downloadState === 'partial' ? truncateText(text) : text;
    },
  };
  return {files, store, writeFile};
}
export type MemoryDirectory = ReturnType<typeof createMemoryDirectory>;
