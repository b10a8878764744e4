import type {Detection} from '../detection/detectText';
import {computeMedian, listAdjacentPairs} from '../../../util/statistics';
import {composeTransforms, createRotation} from '../math/transform';
import type {Transform} from '../math/transform';
import {groupIntoLines, separateTallBoxes} from './lines';
import {
  getCenter,
  getCenterY,
  getWidth,
  measureOverlap,
  mergeBoxes,
  transformBox,
} from './textBox';
import type {TextBox} from './textBox';
import {COLUMN_WARP, fitWarp, ROW_WARP} from './warp';
import type {PointPair, WarpFrame} from './warp';

/**
 * The widest gap, in text heights, across which each pass links neighbours.
 * Short links are safe on a warped page, and level it for the longer ones.
 */
const LINK_GAPS_HEIGHTS = [0, 8, Infinity];
/** The steepest lean of a column that perspective explains, as dx / dy. */
const MAX_COLUMN_SLOPE = 0.25;
/** In text heights. Keeps the warp of a small table as gentle as that of a page. */
const MIN_FRAME_RADIUS_HEIGHTS = 35;

export function transformDetection(
  {boxes, imageToPage}: Detection,
  transform: Transform,
): Detection {
  return {
    boxes: boxes.map(box => transformBox(box, transform)),
    imageToPage: composeTransforms(imageToPage, transform),
  };
}

function estimateSkewRad(boxes: TextBox[]): number {
  const anglesRad = boxes
    .flatMap(box => listAdjacentPairs(box.centerline))
    .map(([from, to]) => Math.atan2(to.y - from.y, to.x - from.x));
  return anglesRad.length > 0 ? computeMedian(anglesRad) : 0;
}

function computeWarpFrame(boxes: TextBox[]): WarpFrame {
  const {left, right, height} = mergeBoxes(boxes);
  const ys = boxes.map(getCenterY);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: {x: (left + right) / 2, y: (top + bottom) / 2},
    radius: Math.max(
      (right - left) / 2,
      (bottom - top) / 2,
      MIN_FRAME_RADIUS_HEIGHTS * height,
    ),
  };
}

function listRowPairs(boxes: TextBox[], maxGapHeights: number): PointPair[] {
  const withinBoxes = boxes.flatMap(({centerline}) => {
    const step = Math.ceil(centerline.length / 3);
    return centerline
      .slice(step)
      .map((point, index): PointPair => [centerline[index], point]);
  });
  const betweenBoxes = groupIntoLines(boxes)
    .flatMap(line => listAdjacentPairs(line))
    .filter(([a, b]) => -measureOverlap(a, b) < maxGapHeights * a.height)
    .map(([a, b]): PointPair => [getCenter(a), getCenter(b)]);
  return [...withinBoxes, ...betweenBoxes];
}

function fitRowWarp(boxes: TextBox[]): Transform {
  let warp = createRotation(0);
  for (const maxGapHeights of LINK_GAPS_HEIGHTS) {
    const leveledBoxes = boxes.map(box => transformBox(box, warp));
    const pairs = listRowPairs(leveledBoxes, maxGapHeights).map(
      ([from, to]): PointPair => [warp.invert(from), warp.invert(to)],
    );
    warp = fitWarp(ROW_WARP, computeWarpFrame(boxes), pairs);
  }
  return warp;
}

/** Cells of equal width share a center, however their column is justified. */
function areAligned(upper: TextBox, lower: TextBox): boolean {
  if (Math.abs(getWidth(upper) - getWidth(lower)) > upper.height / 2) {
    return false;
  }
  const [from, to] = [getCenter(upper), getCenter(lower)];
  return Math.abs(to.x - from.x) < MAX_COLUMN_SLOPE * (to.y - from.y);
}

function fitColumnWarp(boxes: TextBox[]): Transform {
  const pairs = listAdjacentPairs(groupIntoLines(boxes)).flatMap(
    ([upperLine, lowerLine]) =>
      upperLine.flatMap(upper =>
        lowerLine
          .filter(lower => areAligned(upper, lower))
          .map((lower): PointPair => [getCenter(upper), getCenter(lower)]),
      ),
  );
  return fitWarp(COLUMN_WARP, computeWarpFrame(boxes), pairs);
}

/** Removes skew, curl and perspective: rows become level and columns vertical. */
export function flattenPage(detection: Detection): Detection {
  const skew = createRotation(estimateSkewRad(detection.boxes));
  const deskewed = transformDetection(detection, skew);
  const leveled = transformDetection(
    deskewed,
    fitRowWarp(separateTallBoxes(deskewed.boxes).regular),
  );
  return transformDetection(
    leveled,
    fitColumnWarp(separateTallBoxes(leveled.boxes).regular),
  );
}
