import {orient2d} from 'robust-predicates';
import SplayTree from 'splaytree';

export interface PlanePoint {
  x: number;
  y: number;
}

/** The edge from vertex `index` to the next, with its ends in sweep order. */
interface Edge {
  index: number;
  left: PlanePoint;
  right: PlanePoint;
}

type IndexPair = [number, number];

function comparePoints(a: PlanePoint, b: PlanePoint): number {
  return a.x - b.x || a.y - b.y;
}

function getSide({left, right}: Edge, {x, y}: PlanePoint): number {
  return Math.sign(orient2d(left.x, left.y, right.x, right.y, x, y));
}

function compareEdges(a: Edge, b: Edge): number {
  if (comparePoints(a.left, b.left) > 0) {
    return -compareEdges(b, a);
  }
  return getSide(a, b.left) || getSide(a, b.right) || a.index - b.index;
}

function areIntersecting(a: Edge, b: Edge, edgeCount: number): boolean {
  const leftSide = getSide(a, b.left);
  const rightSide = getSide(a, b.right);
  if (leftSide === 0 && rightSide === 0) {
    return (
      comparePoints(a.left, b.right) < 0 && comparePoints(b.left, a.right) < 0
    );
  }
  const indexGap = Math.abs(a.index - b.index);
  const areAdjacent = indexGap === 1 || indexGap === edgeCount - 1;
  return (
    !areAdjacent &&
    leftSide * rightSide <= 0 &&
    getSide(b, a.left) * getSide(b, a.right) <= 0
  );
}

function listSweepEvents(ring: readonly PlanePoint[]) {
  return ring
    .flatMap((point, index) => {
      const [left, right] = [point, ring[(index + 1) % ring.length]].sort(
        comparePoints,
      );
      const edge = {index, left, right};
      return [
        {point: left, edge, isStart: true},
        {point: right, edge, isStart: false},
      ];
    })
    .sort(
      (a, b) =>
        comparePoints(a.point, b.point) ||
        Number(a.isStart) - Number(b.isStart),
    );
}

/**
 * Returns the start indexes of two edges that cross or touch, or null. The
 * vertices of `ring` must be distinct. Shamos-Hoey sweep, O(n log n).
 */
export function findCrossing(ring: readonly PlanePoint[]): IndexPair | null {
  const activeEdges = new SplayTree<Edge>(compareEdges);
  const checkPair = (a?: Edge, b?: Edge): IndexPair | null =>
    a && b && areIntersecting(a, b, ring.length)
      ? [Math.min(a.index, b.index), Math.max(a.index, b.index)]
      : null;

  for (const {edge, isStart} of listSweepEvents(ring)) {
    const node = isStart ? activeEdges.insert(edge) : activeEdges.find(edge);
    const below = node ? activeEdges.prev(node)?.key : undefined;
    const above = node ? activeEdges.next(node)?.key : undefined;
    const crossing = isStart
      ? (checkPair(edge, below) ?? checkPair(edge, above))
      : checkPair(below, above);
    if (crossing) {
      return crossing;
    }
    if (!isStart) {
      activeEdges.remove(edge);
    }
  }
  return null;
}
