/**
 * The edits of one claim on all devices form a tree, and a version's
 * `revisionIds` is its path from the root.
 */
import type {SyncedClaim} from './claimFile';

/** Shared by a claim and all of its conflict copies. */
export function getRootRevisionId({revisionIds}: SyncedClaim): string {
  return revisionIds[0];
}

export function getHeadRevisionId({revisionIds}: SyncedClaim): string {
  return revisionIds[revisionIds.length - 1];
}

/** Returns the length of the common prefix of both histories. */
export function countCommonRevisions(a: SyncedClaim, b: SyncedClaim): number {
  const index = a.revisionIds.findIndex(
    (revisionId, revisionIndex) => revisionId !== b.revisionIds[revisionIndex],
  );
  return index === -1 ? a.revisionIds.length : index;
}

/** A conflict copy's id is the id of the first revision on its branch. */
export function isConflictCopy({id, revisionIds}: SyncedClaim): boolean {
  return revisionIds.includes(id);
}
