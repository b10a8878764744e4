export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

/**
 * Permanent app storage that the system does not purge. Every `path` is
 * relative, because iOS moves the app's container at each update. Operations
 * that create a file also create its parent directories and replace an
 * existing file.
 */
export interface FileStore {
  /** Returns a URI that image views and native libraries can open. */
  getUri(path: string): Promise<string>;
  /** Copies an external file, such as a picker's temporary one, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Reads the whole file. Rejects if it does not exist. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns an empty list if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
