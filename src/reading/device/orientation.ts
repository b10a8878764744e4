import type {CellReader} from './cellReader';
import type {Detection} from './detection/detectText';

import {transformDetection} from './layout/pageLayout';
import {getWidth, sliceBox} from './layout/textBox';
import type {TextBox} from './layout/textBox';
import {computeSum, sortBy} from './math/statistics';
import {createRotation} from './math/transform';
import type {Transform} from './math/transform';

const SAMPLE_COUNT = 3;
/** In text heights: long enough to hold a character that has no upside-down twin. */
const SAMPLE_WIDTH_HEIGHTS = 9;
/** Upside-down text stays below this, so above it the other way is not tried. */
const CERTAIN_LEGIBILITY = 0.95;

function selectSamples(boxes: TextBox[]): TextBox[] {
  return sortBy(boxes, box =>
    Math.abs(Math.log(getWidth(box) / box.height / SAMPLE_WIDTH_HEIGHTS)),
  )
    .slice(0, SAMPLE_COUNT)
    .map(box =>
      sliceBox(box, {
        left: box.left,
        right: Math.min(
          box.right,
          box.left + SAMPLE_WIDTH_HEIGHTS * box.height,
        ),
      }),
    );
}

/** Turns `detection` by half a turn if its text reads better that way. */
export async function turnUpright(
  detection: Detection,
  createReader: (imageToPage: Transform) => CellReader,
): Promise<Detection> {
  async function measureLegibility({boxes, imageToPage}: Detection) {
    const reader = createReader(imageToPage);
    const cells = await reader.readCells(boxes.flatMap(reader.findSegments));
    const weightedSum = computeSum(
      cells.map(cell => cell.reading.legibility * getWidth(cell)),
    );
    return weightedSum / Math.max(1, computeSum(cells.map(getWidth)));
  }

  const halfTurn = createRotation(Math.PI);
  const samples = {...detection, boxes: selectSamples(detection.boxes)};
  const legibility = await measureLegibility(samples);
  const isUpsideDown =
    legibility < CERTAIN_LEGIBILITY &&
    legibility <
      (await measureLegibility(transformDetection(samples, halfTurn)));
  return isUpsideDown ? transformDetection(detection, halfTurn) : detection;
}
