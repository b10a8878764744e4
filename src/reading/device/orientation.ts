import type {CellReader} from './cellReader';
import type {Detection} from './detection/detectText';
import {getAspectRatio} from './ink/segments';
import {transformDetection} from './layout/pageLayout';
import {getWidth, sliceBox} from './layout/textBox';
import type {TextBox} from './layout/textBox';
import {computeSum, sortBy} from '../../util/statistics';
import {createRotation} from './math/transform';
import type {Transform} from './math/transform';

const SAMPLE_COUNT = 3;
/** In text heights: long enough to hold a character that has no upside-down twin. */
const SAMPLE_WIDTH_HEIGHTS = 7;
/** Upside-down text stays below this, so above it the other way is not tried. */
const CERTAIN_LEGIBILITY = 0.9;
/** A mark or a space, as a share of a digit's width. */
const MARK_WIDTH = 0.45;

type CreateReader = (imageToPage: Transform) => CellReader;

/** A detection, and how a few of its boxes read. */
interface SampledDetection extends Detection {
  legibility: number;
  /** Characters in a stretch of text that is as wide as a digit is tall. */
  charDensity: number;
}

function measureLength(text: string): number {
  return computeSum([...text].map(char => (/\w/.test(char) ? 1 : MARK_WIDTH)));
}

function selectSamples(boxes: TextBox[]): TextBox[] {
  const getSampleWidth = (box: TextBox) => SAMPLE_WIDTH_HEIGHTS * box.height;
  return sortBy(boxes, box =>
    Math.abs(Math.log(getWidth(box) / getSampleWidth(box))),
  )
    .slice(0, SAMPLE_COUNT)
    .map(box => {
      const inset = Math.max(0, getWidth(box) - getSampleWidth(box)) / 2;
      return sliceBox(box, {left: box.left + inset, right: box.right - inset});
    });
}

async function readSamples(
  detection: Detection,
  createReader: CreateReader,
): Promise<SampledDetection> {
  const reader = createReader(detection.imageToPage);
  const cells = await reader.readCells(
    selectSamples(detection.boxes).flatMap(reader.findSegments),
  );
  const totalWidth = Math.max(1, computeSum(cells.map(getAspectRatio)));
  return {
    ...detection,
    legibility:
      computeSum(
        cells.map(cell => cell.reading.legibility * getAspectRatio(cell)),
      ) / totalWidth,
    charDensity:
      computeSum(cells.map(cell => measureLength(cell.reading.text))) /
      totalWidth,
  };
}

/** Turns `detection` by half a turn if its text reads better that way. */
export async function turnUpright(
  detection: Detection,
  createReader: CreateReader,
): Promise<SampledDetection> {
  const unturned = await readSamples(detection, createReader);
  if (unturned.legibility >= CERTAIN_LEGIBILITY) {
    return unturned;
  }
  const turned = await readSamples(
    transformDetection(detection, createRotation(Math.PI)),
    createReader,
  );
  return turned.legibility > unturned.legibility ? turned : unturned;
}
