import {unwrapLongitude} from '../../geo/bounds';
import type {LatLng} from '../../geo/types';
import {listConvexTiles} from './convexTiles';
import type {ConvexShape} from './convexTiles';
import {deduplicateTiles, projectToGrid} from './tile';
import type {Tile} from './tile';

export const CORRIDOR_RADIUS_M = 1000;

/** The shortest degree of latitude on WGS84, so that the buffer is never short. */
const MIN_METERS_PER_DEGREE = 110_574;
const CORRIDOR_RADIUS_DEG = CORRIDOR_RADIUS_M / MIN_METERS_PER_DEGREE;
/** Just beyond the edge of the tile grid. The scale is infinite at a pole. */
const MAX_SCALE_LATITUDE = 85.1;

/** Returns the radius in tile units, at the segment's largest Mercator scale. */
function computeGridRadius(from: LatLng, to: LatLng, z: number): number {
  const lat = Math.min(
    MAX_SCALE_LATITUDE,
    Math.max(Math.abs(from.lat), Math.abs(to.lat)) + CORRIDOR_RADIUS_DEG,
  );
  const scale = 1 / Math.cos((lat * Math.PI) / 180);
  return (CORRIDOR_RADIUS_DEG / 360) * scale * 2 ** z;
}

function bufferSegment(from: LatLng, to: LatLng, z: number): ConvexShape {
  const start = projectToGrid(from, z);
  const end = projectToGrid(
    {lat: to.lat, lng: unwrapLongitude(to.lng, from.lng)},
    z,
  );
  const radius = computeGridRadius(from, to, z);
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const normalX = -radius * Math.sin(angleRad);
  const normalY = radius * Math.cos(angleRad);
  return {
    polygon: [
      {x: start.x + normalX, y: start.y + normalY},
      {x: end.x + normalX, y: end.y + normalY},
      {x: end.x - normalX, y: end.y - normalY},
      {x: start.x - normalX, y: start.y - normalY},
    ],
    circles: [start, end].map(({x, y}) => ({x, y, radius})),
  };
}

function getParentTile({z, x, y}: Tile): Tile {
  return {z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2)};
}

/**
 * Lists the tiles within CORRIDOR_RADIUS_M of `path`, lowest zoom first. Each
 * segment is straight on the map, and takes the short way around the world.
 */
export function listCorridorTiles(
  path: readonly LatLng[],
  minZoom: number,
  maxZoom: number,
): Tile[] {
  const shapes = path
    .slice(1)
    .map((to, index) => bufferSegment(path[index], to, maxZoom));
  const levels = [listConvexTiles(shapes, maxZoom)];
  for (let z = maxZoom; z > minZoom; z--) {
    levels.unshift(deduplicateTiles(levels[0].map(getParentTile)));
  }
  return levels.flat();
}
