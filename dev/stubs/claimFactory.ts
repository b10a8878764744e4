import {buildClaim} from '../../src/claims/claim';
import type {Claim, ClaimChanges} from '../../src/claims/claim';
import type {Point} from '../../src/claims/point';
import {computeDestination} from '../../src/geo/geodesic';
import type {LatLng} from '../../src/geo/types';

interface RingOptions {
  center?: LatLng;
  cornerCount?: number;
  radiusM?: number;
}

/** Builds a regular polygon. The default is a 1 km square in Suriname. */
export function buildRingPoints({
  center = {lat: 5.05, lng: -55.15},
  cornerCount = 4,
  radiusM = 500 * Math.SQRT2,
}: RingOptions = {}): Point[] {
  return Array.from({length: cornerCount}, (_, index) => {
    const position = computeDestination(
      center,
      (360 * (index + 0.5)) / cornerCount,
      radiusM,
    );
    const [lat, lng] = [position.lat.toFixed(6), position.lng.toFixed(6)];
    return {
      index,
      label: String(index + 1),
      rawText: `${lat} ${lng}`,
      lat: Number(lat),
      lng: Number(lng),
      format: 'decimal',
    };
  });
}

export function buildTestClaim(changes: ClaimChanges = {}): Claim {
  return buildClaim({
    name: 'Witi Kreek',
    kind: 'polygon',
    points: buildRingPoints(),
    ...changes,
  });
}
