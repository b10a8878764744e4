import {unwrapLongitude} from '../geo/bounds';
import type {LatLng} from '../geo/types';

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface ScreenOffset {
  x: number;
  y: number;
}

/** Returns the Web Mercator northing, scaled to degrees of longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, lat),
  );
  return (
    Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

export function unprojectLatitude(northing: number): number {
  return (
    Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

/** Returns the offset of `position` from `origin` on a flat, north-up map, in points. */
export function computeScreenOffset(
  position: LatLng,
  origin: LatLng,
  zoom: number,
): ScreenOffset {
  const pointsPerDegree = (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / 360;
  return {
    x:
      (unwrapLongitude(position.lng, origin.lng) - origin.lng) *
      pointsPerDegree,
    y:
      (projectLatitude(origin.lat) - projectLatitude(position.lat)) *
      pointsPerDegree,
  };
}

/** Returns the zoom at which `spanDeg` projected degrees cover `lengthPt` points. */
export function computeZoomForSpan(spanDeg: number, lengthPt: number): number {
  return Math.log2((lengthPt * 360) / (spanDeg * WORLD_SIZE_AT_ZOOM_0));
}
