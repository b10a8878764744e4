import type {BoundingBox, LatLng} from './types';

/** Returns the equivalent of `lng` within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Returns the box around `points`, or null for an empty list. */
export function computeBounds(points: readonly LatLng[]): BoundingBox | null {
  if (points.length === 0) {
    return null;
  }
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const lng = unwrapLongitude(point.lng, points[0].lng);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  const offset = west < -180 ? 360 : 0;
  return [west + offset, south, east + offset, north];
}
