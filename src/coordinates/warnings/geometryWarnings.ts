import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import type {ClaimKind} from '../../claims/point';
import type {LatLng} from '../../geo/types';
import {findMinBy, groupBy} from '../../util/collections';
import type {Warning} from '../derivationTypes';
import {findCrossing} from './findCrossing';
import type {PlanePoint} from './findCrossing';
import {findOutlierWarnings} from './outlierWarnings';
import {projectToPlane} from './vertex';
import type {Vertex} from './vertex';

/** About 0.5 m. */
const MIN_WIDTH_DEG = 5e-6;

function areCollinear(points: readonly PlanePoint[]): boolean {
  const offsets = points.map(({x, y}) => ({
    x: x - points[0].x,
    y: y - points[0].y,
  }));
  const farthest =
    findMinBy(offsets, ({x, y}) => -Math.hypot(x, y)) ?? offsets[0];
  const length = Math.hypot(farthest.x, farthest.y);
  return offsets.every(
    ({x, y}) =>
      Math.abs(x * farthest.y - y * farthest.x) <= MIN_WIDTH_DEG * length,
  );
}

function findShapeWarnings(ring: readonly Vertex[]): Warning[] {
  const points = projectToPlane(ring);
  if (areCollinear(points)) {
    return [{kind: 'noArea'}];
  }
  const crossing = findCrossing(points);
  if (crossing) {
    const [first, second] = crossing.map(index => ring[index].reference);
    return [{kind: 'crossing', ...first, otherRowLabel: second.rowLabel}];
  }
  return [];
}

function findPolygonWarnings(vertices: readonly Vertex[]): Warning[] {
  const groups = [
    ...groupBy(vertices, ({lat, lng}) => `${lat},${lng}`).values(),
  ];
  const duplicateWarnings = groups.flatMap(([original, ...copies]) =>
    copies.map((copy): Warning => ({
      kind: 'duplicate',
      ...copy.reference,
      otherRowLabel: original.reference.rowLabel,
    })),
  );
  return [
    ...duplicateWarnings,
    ...findShapeWarnings(groups.map(([original]) => original)),
  ];
}

export function findVertexWarnings(
  vertices: readonly Vertex[],
  kind: ClaimKind,
): Warning[] {
  const isPolygon =
    kind === 'polygon' && vertices.length >= MIN_POLYGON_POINT_COUNT;
  return findOutlierWarnings(vertices).concat(
    isPolygon ? findPolygonWarnings(vertices) : [],
  );
}

/** Checks points that have no table, such as those of a scanned claim. */
export function findGeometryWarnings(
  points: readonly (LatLng & {label?: string})[],
  kind: ClaimKind,
): Warning[] {
  const vertices = points.map(({lat, lng, label}, index) => ({
    lat,
    lng,
    reference: {rowLabel: label || String(index + 1)},
  }));
  return findVertexWarnings(vertices, kind);
}
