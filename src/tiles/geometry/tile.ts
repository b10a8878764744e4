import type {LatLng} from '../../geo/types';
import {projectLatitude, unprojectLatitude} from '../../map/projection';

/** The tiles of one `z` and `x`, which share a directory. */
export interface TileColumn {
  z: number;
  x: number;
}

export interface Tile extends TileColumn {
  y: number;
}

/** A position in tile units. `x` is not wrapped at the antimeridian. */
export interface GridPoint {
  x: number;
  y: number;
}

/** The grid width at zoom 22, the highest that a provider may declare. */
const MAX_GRID_SIZE = 2 ** 22;

/** Returns an integer that identifies the tile, for use in sets. */
export function getTileKey({z, x, y}: Tile): number {
  return (z * MAX_GRID_SIZE + x) * MAX_GRID_SIZE + y;
}

export function projectToGrid({lat, lng}: LatLng, z: number): GridPoint {
  return {
    x: (0.5 + lng / 360) * 2 ** z,
    y: (0.5 - projectLatitude(lat) / 360) * 2 ** z,
  };
}

export function unprojectFromGrid({x, y}: GridPoint, z: number): LatLng {
  return {
    lat: unprojectLatitude((0.5 - y / 2 ** z) * 360),
    lng: (x / 2 ** z - 0.5) * 360,
  };
}

/** Returns the row that contains `y`, clamped to the grid. */
export function getRow(y: number, z: number): number {
  return Math.max(0, Math.min(2 ** z - 1, Math.floor(y)));
}

/** Returns the column of the grid that an unwrapped column `x` repeats. */
export function wrapColumn(x: number, z: number): number {
  const gridSize = 2 ** z;
  return ((x % gridSize) + gridSize) % gridSize;
}

export function deduplicateTiles(tiles: Tile[]): Tile[] {
  const tilesByKey = new Map<number, Tile>();
  tiles.forEach(tile => tilesByKey.set(getTileKey(tile), tile));
  return [...tilesByKey.values()];
}
