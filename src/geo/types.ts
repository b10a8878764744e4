/** A WGS84 position in decimal degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** In degrees. `east` exceeds 180 when the box crosses the antimeridian. */
export type BoundingBox = [
  west: number,
  south: number,
  east: number,
  north: number,
];
