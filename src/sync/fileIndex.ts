import type {SyncedClaim} from './claimFile';
import {getHeadRevisionId} from './revisions';
import type {FileMetadata} from './services';
import type {IndexedFile} from './syncRecord';

/** Keyed by file name. */
export type FileIndex = ReadonlyMap<string, IndexedFile>;

export function buildFileIndex(files: readonly IndexedFile[]): FileIndex {
  return new Map(files.map(file => [file.name, file]));
}

export function indexClaimFile(
  metadata: FileMetadata,
  claim: SyncedClaim,
): IndexedFile {
  return {
    ...metadata,
    version: {claimId: claim.id, revisionId: getHeadRevisionId(claim)},
  };
}

/** The metadata is unknown, so the next sync reads the file if it exists. */
export function indexFailedWrite(name: string): IndexedFile {
  return {name, sizeBytes: 0, modifiedAtMs: 0, hasFailedWrite: true};
}

/** A download can complete with no change in the file's metadata. */
export function mayBecomeReadable({skipReason}: IndexedFile): boolean {
  return skipReason === 'unavailable' || skipReason === 'damaged';
}

/** Returns `<id>.json`, `<id>-2.json` and so on, up to the first name not in use. */
function listFileNames(claim: SyncedClaim, index: FileIndex): string[] {
  const names = [`${claim.id}.json`];
  while (index.has(names[names.length - 1])) {
    names.push(`${claim.id}-${names.length + 1}.json`);
  }
  return names;
}

/** Ignores the drive's own conflicted copies, which the user may remove at any time. */
export function needsUpload(claim: SyncedClaim, index: FileIndex): boolean {
  return !listFileNames(claim, index).some(name => {
    const version = index.get(name)?.version;
    return (
      version?.claimId === claim.id &&
      version.revisionId === getHeadRevisionId(claim)
    );
  });
}

function canOverwrite(file: IndexedFile, claim: SyncedClaim): boolean {
  if (file.skipReason) {
    return file.skipReason === 'damaged' && file.hasFailedWrite === true;
  }
  return file.version?.claimId === claim.id;
}

/**
 * Passes over damaged and foreign files, which would otherwise block the claim
 * permanently. Returns undefined while its file may hold an unmerged version.
 */
export function findWritableFileName(
  claim: SyncedClaim,
  index: FileIndex,
): string | undefined {
  for (const name of listFileNames(claim, index)) {
    const file = index.get(name);
    if (!file || canOverwrite(file, claim)) {
      return name;
    }
    if (
      file.skipReason === 'unavailable' ||
      file.skipReason === 'newerFormat'
    ) {
      break;
    }
  }
  return undefined;
}
