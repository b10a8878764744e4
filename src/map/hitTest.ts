import type {Claim} from '../claims/claim';
import type {LatLng} from '../geo/types';
import {computeScreenOffset} from './projection';
import type {ScreenOffset} from './projection';

const TAP_RADIUS_PT = 22;

/** Even-odd ray casting. */
function isInsideRing(point: ScreenOffset, ring: ScreenOffset[]): boolean {
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const spansPointY = start.y > point.y !== end.y > point.y;
    const edgeX =
      start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    return spansPointY && edgeX > point.x;
  });
  return crossedEdges.length % 2 === 1;
}

function isClaimHit(
  {kind, points}: Claim,
  position: LatLng,
  zoom: number,
): boolean {
  const tap = computeScreenOffset(position, points[0], zoom);
  const ring = points.map(point => computeScreenOffset(point, points[0], zoom));
  return (
    ring.some(({x, y}) => Math.hypot(x - tap.x, y - tap.y) <= TAP_RADIUS_PT) ||
    (kind === 'polygon' && isInsideRing(tap, ring))
  );
}

/** Returns the smallest claim under a tap, so that a nested one stays reachable. */
export function findClaimAt(
  claims: readonly Claim[],
  position: LatLng,
  zoom: number,
): Claim | undefined {
  return claims
    .filter(claim => isClaimHit(claim, position, zoom))
    .sort((a, b) => a.areaM2 - b.areaM2)
    .at(0);
}
