import geographiclib from 'geographiclib-geodesic';
import type {LatLng} from './types';

const {WGS84, DISTANCE} = geographiclib.Geodesic;

/** Returns the geodesic distance on the WGS84 ellipsoid, in metres. */
export function measureDistanceM(from: LatLng, to: LatLng): number {
  return WGS84.Inverse(from.lat, from.lng, to.lat, to.lng, DISTANCE).s12 ?? NaN;
}

/**
 * Measures an open ring of either winding on the WGS84 ellipsoid. The
 * perimeter includes the closing edge.
 */
export function measurePolygon(ring: readonly LatLng[]): {
  areaM2: number;
  perimeterM: number;
} {
  const polygon = WGS84.Polygon(false);
  for (const {lat, lng} of ring) {
    polygon.AddPoint(lat, lng);
  }
  const {area = 0, perimeter} = polygon.Compute(false, true);
  return {areaM2: Math.abs(area), perimeterM: perimeter};
}

/** Returns the position `distanceM` metres from `origin` along `bearingDeg`. */
export function computeDestination(
  origin: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const {lat2 = NaN, lon2 = NaN} = WGS84.Direct(
    origin.lat,
    origin.lng,
    bearingDeg,
    distanceM,
  );
  return {lat: lat2, lng: lon2};
}
