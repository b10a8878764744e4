import {unwrapLongitude} from '../geo/bounds';
import type {MapRegion} from './types';

/**
 * MapLibre reports longitudes beyond 180 degrees on a repeated world, and on
 * some platforms an `east` below `west` across the antimeridian. Returns the
 * region with its centre and `west` in range, and `east` above `west`.
 */
export function normalizeRegion(region: MapRegion): MapRegion {
  const [west, south, east, north] = region.bounds;
  const spanDeg = Math.min(360, east >= west ? east - west : east - west + 360);
  const normalizedWest = unwrapLongitude(west, 0);
  return {
    ...region,
    center: {
      lat: region.center.lat,
      lng: unwrapLongitude(region.center.lng, 0),
    },
    bounds: [normalizedWest, south, normalizedWest + spanDeg, north],
  };
}
