import {computeMean, computeMedian, sortBy} from '../../../util/statistics';
import {
  getCenterlinePoint,
  getCenterX,
  getCenterY,
  measureOverlap,
  mergeBoxes,
} from './textBox';
import type {TextBox} from './textBox';

/** Under half the tightest line pitch, in text heights. */
const MAX_LINE_OFFSET_HEIGHTS = 0.75;
/** Of the page's median. The detector understates faint text and lone marks. */
const MIN_HEIGHT_SHARE = 0.9;
/** Of the page's median. A taller box is a title, or the cells of several rows. */
const MAX_HEIGHT_SHARE = 1.7;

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
export function joinBoxes(
  line: TextBox[],
  minGapHeights: number,
  minHeight = 0,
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

export function separateTallBoxes(boxes: TextBox[]) {
  const maxHeight =
    MAX_HEIGHT_SHARE * computeMedian(boxes.map(box => box.height));
  return {
    regular: boxes.filter(box => box.height <= maxHeight),
    tall: boxes.filter(box => box.height > maxHeight),
  };
}

/** In a tight table the detector joins short cells down a column. Cuts them apart. */
function splitStackedBoxes(boxes: TextBox[]): TextBox[] {
  const {regular, tall} = separateTallBoxes(boxes);
  const lines = groupIntoLines(regular).map(mergeBoxes);
  const pieces = tall.flatMap(box => {
    const rows = lines
      .map(line => ({
        ...box,
        height: line.height,
        centerline: [getCenterlinePoint(line, getCenterX(box))],
      }))
      .filter(
        row =>
          Math.abs(getCenterY(row) - getCenterY(box)) <
          (box.height + row.height) / 2,
      );
    return rows.length > 1 ? rows : [box];
  });
  return [...regular, ...pieces];
}

/** Groups boxes into lines in which no two boxes are closer than `minGapHeights`. */
export function arrangeLines(
  boxes: TextBox[],
  minGapHeights: number,
): TextBox[][] {
  const minHeight =
    MIN_HEIGHT_SHARE * computeMedian(boxes.map(box => box.height));
  return groupIntoLines(splitStackedBoxes(boxes)).map(line =>
    joinBoxes(line, minGapHeights, minHeight),
  );
}
