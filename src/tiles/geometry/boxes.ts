import {computeBounds, unwrapLongitude} from '../../geo/bounds';
import {measureDistanceM} from '../../geo/geodesic';
import type {BoundingBox, LatLng} from '../../geo/types';

export function computeRequiredBounds(points: readonly LatLng[]): BoundingBox {
  const bounds = computeBounds(points);
  if (!bounds) {
    throw new RangeError('points must not be empty');
  }
  return bounds;
}

export function isInsideBox(
  {lat, lng}: LatLng,
  [west, south, east, north]: BoundingBox,
): boolean {
  const unwrappedLng = unwrapLongitude(lng, (west + east) / 2);
  return (
    lat >= south && lat <= north && unwrappedLng >= west && unwrappedLng <= east
  );
}

export function measureLongitudeDegreeM(lat: number): number {
  return measureDistanceM({lat, lng: 0}, {lat, lng: 1});
}

/** Measures the width along the box's middle parallel, and the height along a meridian. */
export function measureBox([west, south, east, north]: BoundingBox) {
  return {
    widthM: (east - west) * measureLongitudeDegreeM((south + north) / 2),
    heightM: measureDistanceM({lat: south, lng: 0}, {lat: north, lng: 0}),
  };
}
