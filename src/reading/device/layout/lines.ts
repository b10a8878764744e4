import {computeMean, computeMedian, sortBy} from '../math/statistics';
import {
  getCenterlinePoint,
  getCenterY,
  measureOverlap,
  mergeBoxes,
} from './textBox';
import type {TextBox} from './textBox';

/** Under half the tightest line pitch, in text heights. */
const MAX_LINE_OFFSET_HEIGHTS = 0.75;
/** Of the page's median. The detector understates faint text and lone marks. */
const MIN_HEIGHT_SHARE = 0.9;

/** Returns the line that `box` continues, if any. */
function findLine(lines: TextBox[][], box: TextBox): TextBox[] | undefined {
  const startY = getCenterlinePoint(box, box.left).y;
  let nearestLine: TextBox[] | undefined;
  let nearestOffset = MAX_LINE_OFFSET_HEIGHTS;
  for (const line of lines) {
    const last = line[line.length - 1];
    const endY = last.centerline[last.centerline.length - 1].y;
    const offset = Math.abs(startY - endY) / Math.max(box.height, last.height);
    if (offset < nearestOffset) {
      nearestLine = line;
      nearestOffset = offset;
    }
  }
  return nearestLine;
}

/** Groups boxes into lines: top to bottom, and left to right within a line. */
export function groupIntoLines(boxes: TextBox[]): TextBox[][] {
  const lines: TextBox[][] = [];
  for (const box of sortBy(boxes, ({left}) => left)) {
    const line = findLine(lines, box);
    if (line) {
      line.push(box);
    } else {
      lines.push([box]);
    }
  }
  return sortBy(lines, line => computeMean(line.map(getCenterY)));
}

/** Joins the boxes of a line that lie close together, and gives all the line's height. */
function joinBoxes(
  line: TextBox[],
  minGapHeights: number,
  minHeight: number,
): TextBox[] {
  const height = Math.max(minHeight, mergeBoxes(line).height);
  const joined = line.slice(0, 1);
  for (const box of line.slice(1)) {
    const last = joined[joined.length - 1];
    if (-measureOverlap(last, box) < minGapHeights * height) {
      joined[joined.length - 1] = mergeBoxes([last, box]);
    } else {
      joined.push(box);
    }
  }
  return joined.map(box => ({...box, height}));
}

/** Groups boxes into lines in which no two boxes are closer than `minGapHeights`. */
export function arrangeLines(
  boxes: TextBox[],
  minGapHeights: number,
): TextBox[][] {
  const minHeight =
    MIN_HEIGHT_SHARE * computeMedian(boxes.map(box => box.height));
  return groupIntoLines(boxes).map(line =>
    joinBoxes(line, minGapHeights, minHeight),
  );
}
