import type {Transcript} from '../transcript';
import {createCellReader} from './cellReader';
import {detectText} from './detection/detectText';
import {getSegmentationScale, MIN_BOX_GAP_HEIGHTS} from './ink/segments';
import {arrangeLines} from './layout/lines';
import {flattenPage} from './layout/pageLayout';
import type {Transform} from './math/transform';
import {turnUpright} from './orientation';
import {createSurface, decodeAtScale} from './pageSource';
import type {PageSource} from './pageSource';
import type {Recognize} from './recognition/recognizer';
import {adaptViews, DEFAULT_VIEWS} from './recognition/views';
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
  source: PageSource,
  {runDetector, recognize}: PageModels,
  onProgress: (fraction: number) => void,
): Promise<Transcript> {
  const reportStage = (start: number, end: number) => (fraction: number) =>
    onProgress(start + fraction * (end - start));

  const detection = flattenPage(await detectText(source, runDetector));
  if (detection.boxes.length === 0) {
    return {lines: [], isBlurred: false};
  }
  const pixels = await decodeAtScale(
    source,
    getSegmentationScale(detection.boxes),
  );
  const createReader = (imageToPage: Transform, views = DEFAULT_VIEWS) =>
    createCellReader(
      createSurface(source, pixels, imageToPage),
      recognize,
      views,
    );
  const {boxes, imageToPage, charDensity} = await turnUpright(
    detection,
    createReader,
  );
  onProgress(DETECTED_FRACTION);

  const reader = createReader(imageToPage, adaptViews(charDensity));
  const lines = await mapInSequence(
    arrangeLines(boxes, MIN_BOX_GAP_HEIGHTS),
    line => reader.readCells(reader.findLineSegments(line)),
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
