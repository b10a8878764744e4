import {v4 as createUuid} from 'uuid';
import {measureClaim} from '../claims/claim';
import type {Claim} from '../claims/claim';
import {groupBy} from '../util/collections';
import type {SyncedClaim} from './claimFile';
import {countCommonRevisions, getRootRevisionId} from './revisions';

/**
 * Every device derives the same id, so a conflict yields one copy in all. Only
 * a history that no device wrote can branch at or before the version's own id;
 * a random id keeps `insertVersion` from recursing forever on one.
 */
function getCopyId(
  {id, revisionIds}: SyncedClaim,
  branchIndex: number,
): string {
  return branchIndex > revisionIds.lastIndexOf(id)
    ? revisionIds[branchIndex]
    : createUuid();
}

/**
 * A descendant replaces its ancestor. Of two diverged versions, the one whose
 * branch starts with the greater revision id keeps the claim's id, and the other
 * becomes a conflict copy. The result does not depend on the order of insertion.
 */
function insertVersion(
  versions: Map<string, SyncedClaim>,
  incoming: SyncedClaim,
): void {
  const current = versions.get(incoming.id);
  const branchIndex = current ? countCommonRevisions(current, incoming) : 0;
  if (branchIndex === incoming.revisionIds.length) {
    return;
  }
  if (!current || branchIndex === current.revisionIds.length) {
    versions.set(incoming.id, incoming);
    return;
  }
  const [primary, copy] =
    current.revisionIds[branchIndex] > incoming.revisionIds[branchIndex]
      ? [current, incoming]
      : [incoming, current];
  versions.set(primary.id, primary);
  insertVersion(versions, {...copy, id: getCopyId(copy, branchIndex)});
}

/** `relatedClaims` are the local claims that have the same root revision. */
function buildLocalClaim(
  version: SyncedClaim,
  relatedClaims: readonly Claim[] = [],
): Claim {
  const sourceOwner = version.deleted
    ? undefined
    : (relatedClaims.find(claim => claim.id === version.id) ??
      relatedClaims.find(claim => claim.source));
  return {
    ...version,
    ...measureClaim(version.kind, version.points),
    source: sourceOwner?.source,
    sourcePhotoId: sourceOwner?.sourcePhotoId,
  };
}

/** Returns the records to write. `localClaims` must include tombstones. */
export function mergeClaims(
  localClaims: readonly Claim[],
  remoteVersions: readonly SyncedClaim[],
): Claim[] {
  const versions = new Map<string, SyncedClaim>(
    localClaims.map(claim => [claim.id, claim]),
  );
  const localVersions = new Set(versions.values());
  for (const version of remoteVersions) {
    insertVersion(versions, version);
  }

  const claimsByRoot = groupBy(localClaims, getRootRevisionId);
  return [...versions.values()]
    .filter(version => !localVersions.has(version))
    .map(version =>
      buildLocalClaim(version, claimsByRoot.get(getRootRevisionId(version))),
    );
}
