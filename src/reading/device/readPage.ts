import type {Transcript} from '../transcript';
import {createCellReader} from './cellReader';
import {detectText} from './detection/detectText';
import type {PagePixels} from './detection/detectText';
import {MIN_BOX_GAP_HEIGHTS} from './ink/segments';
import {arrangeLines} from './layout/lines';
import {flattenPage} from './layout/pageLayout';
import type {Transform} from './math/transform';
import {turnUpright} from './orientation';
import type {Recognize} from './recognition/recognizer';
import type {RunModel} from './runtime';
import {mapInSequence} from './sequence';
import {analyzeTables} from './table/analyzeTables';
import {transcribePage} from './transcribe';

// The progress at the end of each stage: its usual share of a page's time.
const DETECTED_FRACTION = 0.3;
const RECOGNIZED_FRACTION = 0.85;

interface PageModels {
  runDetector: RunModel;
  recognize: Recognize;
}

/** Runs every stage of the reader on one page. See docs/reader.md. */
export async function readPage(
  pixels: PagePixels,
  {runDetector, recognize}: PageModels,
  onProgress: (fraction: number) => void,
): Promise<Transcript> {
  const createReader = (imageToPage: Transform) =>
    createCellReader({image: pixels.image, imageToPage}, recognize);
  const reportStage = (start: number, end: number) => (fraction: number) =>
    onProgress(start + fraction * (end - start));

  const detection = flattenPage(await detectText(pixels, runDetector));
  const {boxes, imageToPage} = await turnUpright(detection, createReader);
  onProgress(DETECTED_FRACTION);

  const reader = createReader(imageToPage);
  const lines = await mapInSequence(
    arrangeLines(boxes, MIN_BOX_GAP_HEIGHTS),
    line => reader.readCells(line.flatMap(reader.findSegments)),
    reportStage(DETECTED_FRACTION, RECOGNIZED_FRACTION),
  );
  const analysis = await analyzeTables(
    lines.filter(line => line.length > 0),
    reader,
  );
  return transcribePage(
    analysis,
    reader,
    imageToPage,
    reportStage(RECOGNIZED_FRACTION, 1),
  );
}
