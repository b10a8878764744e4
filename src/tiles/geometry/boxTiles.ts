import type {BoundingBox} from '../../geo/types';
import {getRow, projectToGrid, wrapColumn} from './tile';
import type {Tile} from './tile';

/** Returns the box's range of tiles at each zoom from 0 to `maxZoom`. */
function listTileRanges(
  [west, south, east, north]: BoundingBox,
  maxZoom: number,
) {
  return Array.from({length: maxZoom + 1}, (_, z) => {
    const northWest = projectToGrid({lat: north, lng: west}, z);
    const southEast = projectToGrid({lat: south, lng: east}, z);
    const minX = Math.floor(northWest.x);
    return {
      z,
      minX,
      columnCount: Math.min(2 ** z, Math.floor(southEast.x) - minX + 1),
      minY: getRow(northWest.y, z),
      maxY: getRow(southEast.y, z),
    };
  });
}

/** Counts what `listBoxTiles` returns, in time independent of the box's size. */
export function countBoxTiles(bbox: BoundingBox, maxZoom: number): number {
  return listTileRanges(bbox, maxZoom).reduce(
    (count, {columnCount, minY, maxY}) =>
      count + columnCount * (maxY - minY + 1),
    0,
  );
}

/** True if `listBoxTiles` returns the same tiles for both boxes. */
export function haveSameTiles(
  a: BoundingBox,
  b: BoundingBox,
  maxZoom: number,
): boolean {
  return (
    JSON.stringify(listTileRanges(a, maxZoom)) ===
    JSON.stringify(listTileRanges(b, maxZoom))
  );
}

/** Lists the tiles that overlap `bbox`, from zoom 0 up to `maxZoom`. */
export function listBoxTiles(bbox: BoundingBox, maxZoom: number): Tile[] {
  const tiles: Tile[] = [];
  for (const range of listTileRanges(bbox, maxZoom)) {
    const {z, minX, columnCount, minY, maxY} = range;
    for (let index = 0; index < columnCount; index++) {
      const x = wrapColumn(minX + index, z);
      for (let y = minY; y <= maxY; y++) {
        tiles.push({z, x, y});
      }
    }
  }
  return tiles;
}
