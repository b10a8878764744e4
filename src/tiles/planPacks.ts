import type {Claim} from '../claims/claim';
import {toLngLat} from '../map/camera';
import {computeRequiredBounds} from './geometry/boxes';
import {countBoxTiles, haveSameTiles} from './geometry/boxTiles';
import {computeClaimBox} from './geometry/claimGeometry';
import {computeViewBounds, getDrawnZoom} from './geometry/viewTiles';
import type {CameraView} from './geometry/viewTiles';
import {listPackTiles, MAX_PACK_TILE_COUNT} from './pack';
import type {PackPlan} from './pack';
import type {Route} from './routing/findRoute';

const DETAIL_ZOOM = 18;
const ROUTE_MIN_ZOOM = 10;
const ROUTE_MAX_ZOOM = 15;
/** A typical 256-pixel satellite JPEG. */
const ESTIMATED_TILE_BYTES = 20_000;

export function estimatePackBytes({tileCount}: PackPlan): number {
  return tileCount * ESTIMATED_TILE_BYTES;
}

/** Returns the top zoom of a claim pack whose zoom has not been lowered. */
export function getDetailZoom(providerMaxZoom: number): number {
  return Math.min(DETAIL_ZOOM, providerMaxZoom);
}

/** The plan's `tileCount` may exceed MAX_PACK_TILE_COUNT. */
export function planAreaPack(
  view: CameraView,
  providerMaxZoom: number,
): PackPlan {
  const bbox = computeViewBounds(view);
  const maxZoom = Math.max(
    getDetailZoom(providerMaxZoom),
    getDrawnZoom(view.zoom, providerMaxZoom),
  );
  const tileCount = countBoxTiles(bbox, maxZoom);
  return {kind: 'area', bbox, minZoom: 0, maxZoom, tileCount};
}

/** Compares tiles and not edges, which move with every relayout of the map. */
export function isSameArea(pack: PackPlan, plan: PackPlan): boolean {
  return haveSameTiles(pack.bbox, plan.bbox, plan.maxZoom);
}

/** Lowers the top zoom until the pack fits MAX_PACK_TILE_COUNT. */
export function planClaimPack(claim: Claim, providerMaxZoom: number): PackPlan {
  const bbox = computeClaimBox(claim.points);
  let maxZoom = getDetailZoom(providerMaxZoom);
  while (countBoxTiles(bbox, maxZoom) > MAX_PACK_TILE_COUNT) {
    maxZoom--;
  }
  return {
    kind: 'claim',
    claimId: claim.id,
    bbox,
    minZoom: 0,
    maxZoom,
    tileCount: countBoxTiles(bbox, maxZoom),
  };
}

function addTileCount(plan: Omit<PackPlan, 'tileCount'>): PackPlan {
  return {...plan, tileCount: listPackTiles(plan).length};
}

/** The plan's `tileCount` may exceed MAX_PACK_TILE_COUNT. */
export function planRoutePack(
  claimId: string,
  {path, routeMode}: Route,
  providerMaxZoom: number,
): PackPlan {
  return addTileCount({
    kind: 'route',
    claimId,
    bbox: computeRequiredBounds(path),
    corridor: {type: 'LineString', coordinates: path.map(toLngLat)},
    routeMode,
    minZoom: Math.min(ROUTE_MIN_ZOOM, providerMaxZoom),
    maxZoom: Math.min(ROUTE_MAX_ZOOM, providerMaxZoom),
  });
}

export function planLowerZoom(plan: PackPlan, maxZoom: number): PackPlan {
  return addTileCount({...plan, maxZoom});
}
