import type {Claim, ClaimInput} from '../claims/claim';
import {MIN_POLYGON_POINT_COUNT} from '../claims/point';
import type {ClaimKind} from '../claims/point';
import {
  createTableFromPoints,
  DEFAULT_CHOICES,
  deriveCorners,
} from '../coordinates';
import type {Derivation} from '../coordinates';
import type {LatLng} from '../geo/types';
import {buildDraftPage, buildEmptyDraft} from './draft';
import type {Draft} from './draft';

export function resolveDraftKind(
  {kind}: Pick<Draft, 'kind'>,
  {points}: Derivation,
): ClaimKind {
  return (
    kind ?? (points.length >= MIN_POLYGON_POINT_COUNT ? 'polygon' : 'markers')
  );
}

export function getLatestRevisionId({revisionIds}: Claim): string {
  return revisionIds[revisionIds.length - 1];
}

export function convertDraftToClaim(draft: Draft): ClaimInput {
  const {name, table, choices, pages} = draft;
  const derivation = deriveCorners(table, choices, draft.kind);
  if (derivation.question) {
    throw new Error(
      `Cannot save while the question "${derivation.question}" is open`,
    );
  }
  return {
    name,
    kind: resolveDraftKind(draft, derivation),
    points: derivation.points,
    originDetected: derivation.origin,
    autoFixApplied: derivation.fixes.length > 0,
    autoFixReverted: derivation.fixes.some(fix => fix.isReverted),
    sourcePhotoId: pages.at(0)?.id,
    source: {table, choices, photos: pages},
  };
}

/** Returns the changes that ready a just-saved draft for its next parcel; null if none is left. */
export function prepareNextParcel({
  table,
  choices,
  base,
  savedParcelIndexes: earlierIndexes,
}: Draft): Partial<Draft> | null {
  if (base || choices.parcelIndex === undefined) {
    return null;
  }
  const savedParcelIndexes = [...earlierIndexes, choices.parcelIndex];
  const parcelIndex = deriveCorners(table, choices).parcels.findIndex(
    (_parcel, index) => !savedParcelIndexes.includes(index),
  );
  // The zone and the reverted fixes were chosen for the saved parcel only.
  return parcelIndex < 0
    ? null
    : {
        name: '',
        kind: undefined,
        savedParcelIndexes,
        choices: {...DEFAULT_CHOICES, parcelIndex},
      };
}

function hasSamePositions(a: readonly LatLng[], b: readonly LatLng[]): boolean {
  return (
    a.length === b.length &&
    a.every(({lat, lng}, index) => lat === b[index].lat && lng === b[index].lng)
  );
}

/**
 * Uses the claim's own table only if it still yields the claim's corners. A
 * synced edit or a newer parser can break that, and editing must move no corner.
 */
function getEditableTable({
  source,
  points,
  kind,
}: Claim): Pick<Draft, 'table' | 'choices'> {
  return source &&
    hasSamePositions(
      deriveCorners(source.table, source.choices, kind).points,
      points,
    )
    ? source
    : createTableFromPoints(points);
}

export function convertClaimToDraft(claim: Claim): Draft {
  const {table, choices} = getEditableTable(claim);
  return {
    ...buildEmptyDraft(),
    name: claim.name,
    kind: claim.kind,
    table,
    choices,
    pages: (claim.source?.photos ?? []).map(photo =>
      buildDraftPage({...photo, readStatus: 'read'}, table),
    ),
    base: {claimId: claim.id, revisionId: getLatestRevisionId(claim)},
  };
}
