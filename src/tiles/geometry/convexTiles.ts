import {listColumnTiles} from './tile';
import type {GridPoint, Tile} from './tile';

interface Circle extends GridPoint {
  radius: number;
}

/** The union of a polygon and circles, in tile units. The union must be convex. */
export interface ConvexShape {
  polygon: GridPoint[];
  circles: Circle[];
}

/** Returns the ordinates of the ends of the edge's part inside column `x`. */
function clipEdge(start: GridPoint, end: GridPoint, x: number): number[] {
  const left = Math.max(x, Math.min(start.x, end.x));
  const right = Math.min(x + 1, Math.max(start.x, end.x));
  if (left > right) {
    return [];
  }
  if (start.x === end.x) {
    return [start.y, end.y];
  }
  const slope = (end.y - start.y) / (end.x - start.x);
  return [
    start.y + slope * (left - start.x),
    start.y + slope * (right - start.x),
  ];
}

/** Returns the lowest and highest ordinates of the circle inside column `x`. */
function clipCircle(circle: Circle, x: number): number[] {
  const distance = Math.max(0, x - circle.x, circle.x - (x + 1));
  if (distance > circle.radius) {
    return [];
  }
  const halfChord = Math.sqrt(circle.radius ** 2 - distance ** 2);
  return [circle.y - halfChord, circle.y + halfChord];
}

function clipShape({polygon, circles}: ConvexShape, x: number): number[] {
  const ordinates: number[] = [];
  polygon.forEach((start, index) =>
    ordinates.push(
      ...clipEdge(start, polygon[(index + 1) % polygon.length], x),
    ),
  );
  circles.forEach(circle => ordinates.push(...clipCircle(circle, x)));
  return ordinates;
}

/** Lists the tiles of zoom `z` that overlap `shape`. */
export function listConvexTiles(shape: ConvexShape, z: number): Tile[] {
  const abscissas = shape.polygon.map(({x}) => x);
  shape.circles.forEach(({x, radius}) =>
    abscissas.push(x - radius, x + radius),
  );
  const maxX = Math.max(...abscissas);
  const tiles: Tile[] = [];
  for (let x = Math.floor(Math.min(...abscissas)); x <= maxX; x++) {
    const ordinates = clipShape(shape, x);
    tiles.push(
      ...listColumnTiles(
        {z, x},
        Math.min(...ordinates),
        Math.max(...ordinates),
      ),
    );
  }
  return tiles;
}
