import type {Detection} from '../detection/detectText';
import {computeMedian, listAdjacentPairs} from '../math/statistics';
import {composeTransforms, createRotation} from '../math/transform';
import type {Transform} from '../math/transform';
import {groupIntoLines} from './lines';
import {getCenter, getWidth, measureOverlap, transformBox} from './textBox';
import type {TextBox} from './textBox';
import {COLUMN_WARP, fitWarp, ROW_WARP} from './warp';
import type {PointPair} from './warp';

/**
 * The widest gap, in text heights, across which each pass links neighbours.
 * Short links are safe on a warped page, and level it for the longer ones.
 */
const LINK_GAPS_HEIGHTS = [0, 8, Infinity];
/** Boxes are vertically aligned when they share this much of the wider one. */
const MIN_ALIGNED_OVERLAP = 0.8;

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
    warp = fitWarp(ROW_WARP, pairs);
  }
  return warp;
}

function areAligned(a: TextBox, b: TextBox): boolean {
  const width = Math.max(getWidth(a), getWidth(b));
  return (
    measureOverlap(a, b) > MIN_ALIGNED_OVERLAP * width &&
    Math.abs(getWidth(a) - getWidth(b)) < a.height / 2
  );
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
  return fitWarp(COLUMN_WARP, pairs);
}

/** Removes skew, curl and perspective: rows become level and columns vertical. */
export function flattenPage(detection: Detection): Detection {
  const skew = createRotation(estimateSkewRad(detection.boxes));
  const deskewed = transformDetection(detection, skew);
  const leveled = transformDetection(deskewed, fitRowWarp(deskewed.boxes));
  return transformDetection(leveled, fitColumnWarp(leveled.boxes));
}
