import {countUtf8Bytes} from '../util/utf8';
import {decodeClaimFile} from './claimFile';
import type {SyncedClaim} from './claimFile';
import {indexClaimFile, mayBecomeReadable} from './fileIndex';
import type {FileIndex} from './fileIndex';
import type {FileMetadata, SyncStore} from './services';
import type {IndexedFile, SkipReason} from './syncRecord';

/** Several times the size of the largest claim. */
const MAX_FILE_BYTES = 16 * 1024 * 1024;

interface FileReading {
  file: IndexedFile;
  /** Absent if the file is unchanged or skipped. */
  claim?: SyncedClaim;
}

/** A drive may put its conflict marker before or after the extension. */
function mayBeClaimFile({name, sizeBytes}: FileMetadata): boolean {
  return name.includes('.json') && sizeBytes <= MAX_FILE_BYTES;
}

function hasChanged(file: IndexedFile, metadata: FileMetadata): boolean {
  const isTimeUnknown = metadata.modifiedAtMs <= 0;
  return (
    isTimeUnknown ||
    file.modifiedAtMs !== metadata.modifiedAtMs ||
    file.sizeBytes !== metadata.sizeBytes
  );
}

function needsRead(
  file: IndexedFile,
  metadata: FileMetadata,
  localClaimIds: ReadonlySet<string>,
): boolean {
  const isLocalRecordMissing =
    file.version !== undefined && !localClaimIds.has(file.version.claimId);
  return (
    hasChanged(file, metadata) ||
    mayBecomeReadable(file) ||
    // The app may have been updated since the file was skipped.
    file.skipReason === 'newerFormat' ||
    isLocalRecordMissing
  );
}

async function readFile(
  store: SyncStore,
  metadata: FileMetadata,
  {version, hasFailedWrite}: Partial<IndexedFile> = {},
): Promise<FileReading> {
  const skipFile = (skipReason: SkipReason) => ({
    file: {...metadata, version, hasFailedWrite, skipReason},
  });
  if (!mayBeClaimFile(metadata)) {
    return skipFile('foreign');
  }
  const text = await store.get(metadata.name).catch(() => undefined);
  if (text === undefined) {
    return skipFile('unavailable');
  }
  const decoded = decodeClaimFile(text);
  if ('failure' in decoded) {
    return skipFile(decoded.failure);
  }
  // A provider can list new metadata and still serve old content. Indexing the
  // size that was read makes the next sync read such a file again.
  const sizeBytes = countUtf8Bytes(text);
  const claim = decoded.value;
  return {file: indexClaimFile({...metadata, sizeBytes}, claim), claim};
}

/** Returns one reading for each visible file, and reads only those that changed. */
export async function readDirectory(
  store: SyncStore,
  index: FileIndex,
  localClaimIds: ReadonlySet<string>,
): Promise<FileReading[]> {
  const listing = await store.list();
  return Promise.all(
    listing
      .filter(({name}) => !name.startsWith('.'))
      .map(metadata => {
        const file = index.get(metadata.name);
        return !file || needsRead(file, metadata, localClaimIds)
          ? readFile(store, metadata, file)
          : {file};
      }),
  );
}
