import type {Claim} from '../claims/claim';
import {measureDistanceM} from '../geo/geodesic';
import type {LatLng} from '../geo/types';
import {isInsideBox} from './geometry/boxes';
import {computeClaimCentroid} from './geometry/claimGeometry';
import {CORRIDOR_RADIUS_M} from './geometry/corridorTiles';
import {getTileKey, projectToGrid} from './geometry/tile';
import {listPackTiles} from './pack';
import type {TilePack} from './pack';
import {toLatLng} from './routing/lineString';

export type OfflineStatus = 'none' | 'partial' | 'ready';

/** A route pack must reach the claim's centroid; a claim pack must hold every corner. */
function coversClaim({bbox, corridor}: TilePack, claim: Claim): boolean {
  const destination = corridor?.coordinates.at(-1);
  return destination
    ? measureDistanceM(toLatLng(destination), computeClaimCentroid(claim)) <=
        CORRIDOR_RADIUS_M
    : claim.points.every(point => isInsideBox(point, bbox));
}

/**
 * Returns the newest claim pack and the newest route pack that are not cancelled
 * and still cover the claim. `packs` are the claim's own, oldest first.
 */
export function findCurrentPacks(
  claim: Claim,
  packs: readonly TilePack[],
): TilePack[] {
  const candidates = packs.filter(
    pack => pack.state !== 'cancelled' && coversClaim(pack, claim),
  );
  return ['claim', 'route'].flatMap(kind =>
    candidates.filter(pack => pack.kind === kind).slice(-1),
  );
}

export function getOfflineStatus(
  currentPacks: readonly TilePack[],
): OfflineStatus {
  const isComplete = (kind: TilePack['kind']) =>
    currentPacks.some(pack => pack.kind === kind && pack.state === 'complete');
  if (isComplete('claim') && isComplete('route')) {
    return 'ready';
  }
  return isComplete('claim') || isComplete('route') ? 'partial' : 'none';
}

/** Returns a test of whether the pack has a position's tile at its top zoom. */
export function createCoverageTest(pack: TilePack) {
  const tileKeys = new Set(listPackTiles(pack).map(getTileKey));
  return (position: LatLng): boolean => {
    const {x, y} = projectToGrid(position, pack.maxZoom);
    return tileKeys.has(
      getTileKey({z: pack.maxZoom, x: Math.floor(x), y: Math.floor(y)}),
    );
  };
}
