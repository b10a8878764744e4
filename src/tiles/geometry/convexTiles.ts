import {getRow, wrapColumn} from './tile';
import type {GridPoint, Tile} from './tile';

interface Circle extends GridPoint {
  radius: number;
}

/** The union of a polygon and circles, in tile units. The union must be convex. */
export interface ConvexShape {
  polygon: GridPoint[];
  circles: Circle[];
}

class Interval {
  min = Infinity;
  max = -Infinity;

  includeValues(first: number, second: number): void {
    this.min = Math.min(this.min, first, second);
    this.max = Math.max(this.max, first, second);
  }
}

/** Extends `ordinates` by the edge's part inside column `x`. */
function clipEdge(
  start: GridPoint,
  end: GridPoint,
  x: number,
  ordinates: Interval,
) {
  const left = Math.max(x, Math.min(start.x, end.x));
  const right = Math.min(x + 1, Math.max(start.x, end.x));
  // The ends of a vertical edge also belong to its neighbours.
  if (left <= right && start.x !== end.x) {
    const slope = (end.y - start.y) / (end.x - start.x);
    ordinates.includeValues(
      start.y + slope * (left - start.x),
      start.y + slope * (right - start.x),
    );
  }
}

/** Extends `ordinates` by the circle's part inside column `x`. */
function clipCircle(circle: Circle, x: number, ordinates: Interval) {
  const distance = Math.max(0, x - circle.x, circle.x - (x + 1));
  if (distance <= circle.radius) {
    const halfChord = Math.sqrt(circle.radius ** 2 - distance ** 2);
    ordinates.includeValues(circle.y - halfChord, circle.y + halfChord);
  }
}

function computeOrdinates(
  {polygon, circles}: ConvexShape,
  x: number,
): Interval {
  const ordinates = new Interval();
  polygon.forEach((start, index) =>
    clipEdge(start, polygon[(index + 1) % polygon.length], x, ordinates),
  );
  circles.forEach(circle => clipCircle(circle, x, ordinates));
  return ordinates;
}

function computeAbscissas({polygon, circles}: ConvexShape): Interval {
  const abscissas = new Interval();
  polygon.forEach(({x}) => abscissas.includeValues(x, x));
  circles.forEach(({x, radius}) =>
    abscissas.includeValues(x - radius, x + radius),
  );
  return abscissas;
}

/** Lists each tile of zoom `z` that overlaps any of `shapes`, once. */
export function listConvexTiles(shapes: ConvexShape[], z: number): Tile[] {
  const rowsByColumn = new Map<number, Set<number>>();
  function addSpan(x: number, {min, max}: Interval) {
    const rows = rowsByColumn.get(x) ?? new Set();
    rowsByColumn.set(x, rows);
    const lastRow = getRow(max, z);
    for (let y = getRow(min, z); y <= lastRow; y++) {
      rows.add(y);
    }
  }

  for (const shape of shapes) {
    const {min, max} = computeAbscissas(shape);
    for (let x = Math.floor(min); x <= max; x++) {
      addSpan(wrapColumn(x, z), computeOrdinates(shape, x));
    }
  }
  return [...rowsByColumn].flatMap(([x, rows]) =>
    [...rows].map(y => ({z, x, y})),
  );
}
