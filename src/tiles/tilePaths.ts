import type {Tile, TileColumn} from './geometry/tile';

export const TILE_DIRECTORY = 'tiles';
export const TILE_PATH_TEMPLATE = `${TILE_DIRECTORY}/{z}/{x}/{y}`;
/** Holds responses until they are validated. */
export const TEMPORARY_TILE_DIRECTORY = `${TILE_DIRECTORY}/tmp`;

export function fillTileTemplate(template: string, {z, x, y}: Tile): string {
  return template
    .replaceAll('{z}', String(z))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(y));
}

export function getColumnPath({z, x}: TileColumn): string {
  return `${TILE_DIRECTORY}/${z}/${x}`;
}

export function getTilePath(tile: Tile): string {
  return `${getColumnPath(tile)}/${tile.y}`;
}

/** True for a file or directory name that is a z, x or y value. */
export function isCoordinateName(name: string): boolean {
  return /^\d+$/.test(name);
}
