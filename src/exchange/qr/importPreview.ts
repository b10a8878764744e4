import type {Claim} from '../../claims/claim';
import {findGeometryWarnings} from '../../coordinates';
import type {Warning} from '../../coordinates';
import type {LatLng} from '../../geo/types';
import type {QrClaim} from '../types';
import {roundPosition} from './qrFormat';

interface DuplicateClaim {
  claim: Claim;
  /** 'name' means that the points differ. */
  match: 'points' | 'name';
}

interface ImportPreview {
  /** Each point that a warning names carries that warning's kind. */
  claim: QrClaim;
  warnings: Warning[];
  duplicate?: DuplicateClaim;
}

function isSamePosition(a: LatLng, b: LatLng): boolean {
  return roundPosition(a).join() === roundPosition(b).join();
}

function hasSamePoints(a: QrClaim, b: QrClaim): boolean {
  return (
    a.kind === b.kind &&
    a.points.length === b.points.length &&
    a.points.every((point, index) => isSamePosition(point, b.points[index]))
  );
}

/** Finds a claim with the same points at QR precision, or else with the same name. */
function findDuplicateClaim(
  claims: readonly Claim[],
  scanned: QrClaim,
): DuplicateClaim | undefined {
  const pointMatch = claims.find(claim => hasSamePoints(claim, scanned));
  if (pointMatch) {
    return {claim: pointMatch, match: 'points'};
  }
  const nameMatch = claims.find(claim => claim.name === scanned.name);
  return nameMatch && {claim: nameMatch, match: 'name'};
}

export function buildImportPreview(
  scanned: QrClaim,
  savedClaims: readonly Claim[],
): ImportPreview {
  const warnings = findGeometryWarnings(scanned.points, scanned.kind);
  const kindsByLabel = new Map(
    warnings.map(warning => [warning.rowLabel, warning.kind]),
  );
  const points = scanned.points.map(point => ({
    ...point,
    warning: kindsByLabel.get(point.label),
  }));
  return {
    claim: {...scanned, points},
    warnings,
    duplicate: findDuplicateClaim(savedClaims, scanned),
  };
}
