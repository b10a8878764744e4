import {encodeClaimFile} from './claimFile';
import type {SyncedClaim} from './claimFile';
import {
  findWritableFileName,
  indexClaimFile,
  indexFailedWrite,
} from './fileIndex';
import type {FileIndex} from './fileIndex';
import type {SyncStore} from './services';
import type {IndexedFile} from './syncRecord';

interface UploadResult {
  /** One index entry for each attempted write. */
  files: IndexedFile[];
  errors: unknown[];
}

/** Writes each claim that has a writable file. One failure does not stop the others. */
export async function uploadClaims(
  store: SyncStore,
  index: FileIndex,
  claims: readonly SyncedClaim[],
): Promise<UploadResult> {
  const result: UploadResult = {files: [], errors: []};
  for (const claim of claims) {
    const name = findWritableFileName(claim, index);
    if (!name) {
      continue;
    }
    try {
      const metadata = await store.put(name, encodeClaimFile(claim));
      result.files.push(indexClaimFile(metadata, claim));
    } catch (error) {
      result.files.push(indexFailedWrite(name));
      result.errors.push(error);
    }
  }
  return result;
}
