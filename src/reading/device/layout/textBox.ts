import {computeMean, computeSum, sortBy} from '../../../util/statistics';
import type {Transform, Vector} from '../math/transform';

export interface Span {
  left: number;
  right: number;
}

/** A run of text, in page pixels. */
export interface TextBox extends Span {
  /** Approximately the height of a digit. */
  height: number;
  /** At least one point at half the text's height, from left to right. */
  centerline: Vector[];
}

export function getWidth(span: Span): number {
  return span.right - span.left;
}

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

export function getCenterY(box: TextBox): number {
  return computeMean(box.centerline.map(point => point.y));
}

export function getCenter(box: TextBox): Vector {
  return getCenterlinePoint(box, getCenterX(box));
}

/** Returns the shared width of two spans, or the negated gap between them. */
export function measureOverlap(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** Interpolates the centerline, which continues level beyond its ends. */
export function getCenterlinePoint({centerline}: TextBox, x: number): Vector {
  const nextIndex = centerline.findIndex(point => point.x > x);
  if (nextIndex <= 0) {
    return {x, y: centerline[nextIndex === 0 ? 0 : centerline.length - 1].y};
  }
  const from = centerline[nextIndex - 1];
  const to = centerline[nextIndex];
  return {x, y: from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x)};
}

export function mergeBoxes(boxes: TextBox[]): TextBox {
  const area = computeSum(boxes.map(box => box.height * getWidth(box)));
  return {
    left: Math.min(...boxes.map(box => box.left)),
    right: Math.max(...boxes.map(box => box.right)),
    height: area / computeSum(boxes.map(getWidth)),
    centerline: sortBy(
      boxes.flatMap(box => box.centerline),
      point => point.x,
    ),
  };
}

/** `transform` must approximately preserve lengths. */
export function transformBox(box: TextBox, transform: Transform): TextBox {
  const ends = [box.left, box.right].map(
    x => transform.apply(getCenterlinePoint(box, x)).x,
  );
  return {
    left: Math.min(...ends),
    right: Math.max(...ends),
    height: box.height,
    centerline: sortBy(box.centerline.map(transform.apply), point => point.x),
  };
}

/** Returns the part of `box` within `span`, which may extend beyond it. */
export function sliceBox(box: TextBox, {left, right}: Span): TextBox {
  const centerline = [
    getCenterlinePoint(box, left),
    ...box.centerline.filter(({x}) => x > left && x < right),
    getCenterlinePoint(box, right),
  ];
  return {left, right, height: box.height, centerline};
}
