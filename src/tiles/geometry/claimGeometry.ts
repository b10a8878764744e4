import type {Claim} from '../../claims/claim';
import {unwrapLongitude} from '../../geo/bounds';
import type {BoundingBox, LatLng} from '../../geo/types';
import {
  computeRequiredBounds,
  isInsideBox,
  measureLongitudeDegreeM,
} from './boxes';

const CLAIM_BOX_SCALE = 1.1;
/** A single marker has an empty box, and 10% of that is empty too. */
const MIN_CLAIM_BOX_SIZE_M = 500;

function computeMarginDeg(sizeDeg: number, metersPerDegree: number): number {
  const paddedSizeDeg = Math.max(
    sizeDeg * CLAIM_BOX_SCALE,
    MIN_CLAIM_BOX_SIZE_M / metersPerDegree,
  );
  return (Math.min(360, paddedSizeDeg) - sizeDeg) / 2;
}

/** Returns the bounding box of `points`, made 10% wider and 10% taller. */
export function computeClaimBox(points: readonly LatLng[]): BoundingBox {
  const [west, south, east, north] = computeRequiredBounds(points);
  const latMarginDeg = computeMarginDeg(
    north - south,
    measureLongitudeDegreeM(0),
  );
  const lngMarginDeg = computeMarginDeg(
    east - west,
    measureLongitudeDegreeM((south + north) / 2),
  );
  const paddedWest = unwrapLongitude(west - lngMarginDeg, 0);
  return [
    paddedWest,
    Math.max(-90, south - latMarginDeg),
    paddedWest + (east - west) + 2 * lngMarginDeg,
    Math.min(90, north + latMarginDeg),
  ];
}

/** Applies the shoelace formula in degrees. The result is not finite for a zero area. */
function computeRingCentroid(ring: readonly LatLng[]): LatLng {
  const [origin] = ring;
  const offsets = ring.map(({lat, lng}) => ({
    x: unwrapLongitude(lng - origin.lng, 0),
    y: lat - origin.lat,
  }));
  let [doubleArea, momentX, momentY] = [0, 0, 0];
  offsets.forEach((start, index) => {
    const end = offsets[(index + 1) % offsets.length];
    const crossProduct = start.x * end.y - end.x * start.y;
    doubleArea += crossProduct;
    momentX += (start.x + end.x) * crossProduct;
    momentY += (start.y + end.y) * crossProduct;
  });
  return {
    lat: origin.lat + momentY / (3 * doubleArea),
    lng: unwrapLongitude(origin.lng + momentX / (3 * doubleArea), 0),
  };
}

/**
 * Returns the centroid of a polygon's area. Markers, and a degenerate ring whose
 * centroid is undefined or out of bounds, get the centre of their bounding box.
 */
export function computeClaimCentroid({
  kind,
  points,
}: Pick<Claim, 'kind' | 'points'>): LatLng {
  const bounds = computeRequiredBounds(points);
  const centroid = kind === 'polygon' ? computeRingCentroid(points) : null;
  if (centroid && isInsideBox(centroid, bounds)) {
    return centroid;
  }
  const [west, south, east, north] = bounds;
  return {lat: (south + north) / 2, lng: unwrapLongitude((west + east) / 2, 0)};
}
