import type {Claim} from '../claims/claim';
import {groupBy} from '../util/collections';
import {getRootRevisionId, isConflictCopy} from './revisions';

export interface SyncConflict {
  /** The versions that are not deleted. Never empty. */
  keptClaims: Claim[];
  copyIds: string[];
}

/** Derives conflicts from the claims, so every device reports them, not only the one that merged. */
export function findConflicts(
  records: readonly Claim[],
  dismissedCopyIds: readonly string[],
): SyncConflict[] {
  return [...groupBy(records, getRootRevisionId).values()]
    .filter(versions => versions.length > 1)
    .map(versions => ({
      keptClaims: versions
        .filter(claim => !claim.deleted)
        .sort((a, b) => (a.id < b.id ? -1 : 1)),
      copyIds: versions
        .filter(isConflictCopy)
        .map(claim => claim.id)
        .filter(id => !dismissedCopyIds.includes(id)),
    }))
    .filter(
      ({keptClaims, copyIds}) => keptClaims.length > 0 && copyIds.length > 0,
    );
}
