export interface SyncDirectory {
  /** Opaque, and valid across restarts. */
  handle: string;
  displayName: string;
}

export interface FileMetadata {
  name: string;
  sizeBytes: number;
  /** Zero if the provider does not report it. Only compared for equality. */
  modifiedAtMs: number;
}

/** The files directly inside one directory of the user's cloud drive. */
export interface SyncStore {
  /** Includes files whose content is not downloaded yet. */
  list(): Promise<FileMetadata[]>;
  /** Reads UTF-8 text. Rejects if the content is not available now. */
  get(name: string): Promise<string>;
  /** Creates or replaces the file. The write need not be atomic. */
  put(name: string, text: string): Promise<FileMetadata>;
}

export interface SyncServices {
  /** Shows the system's directory picker. Resolves to null on cancellation. */
  pickSyncDirectory(): Promise<SyncDirectory | null>;
  openSyncStore(directoryHandle: string): SyncStore;
}
