import {UNREADABLE_CELL_TEXT} from '../transcript';
import type {Transcript, TranscriptCell} from '../transcript';
import {createCellReader} from './cellReader';
import type {CellReader} from './cellReader';
import {detectText} from './detection/detectText';
import type {PagePixels} from './detection/detectText';
import {MIN_BOX_GAP_HEIGHTS} from './ink/segments';
import {isTextBlurred} from './ink/sharpness';
import {arrangeLines} from './layout/lines';
import {flattenPage} from './layout/pageLayout';
import {computeRegion} from './layout/region';
import {mergeBoxes} from './layout/textBox';
import type {Transform} from './math/transform';
import {turnUpright} from './orientation';
import {mapInSequence} from './sequence';
import type {Recognize} from './recognition/recognizer';
import type {RunModel} from './runtime';
import {analyzeTables} from './table/analyzeTables';
import type {TableAnalysis} from './table/analyzeTables';
import type {Line} from './table/cell';

// The progress at the end of each stage: its usual share of a page's time.
const DETECTED_FRACTION = 0.3;
const RECOGNIZED_FRACTION = 0.85;

interface PageModels {
  runDetector: RunModel;
  recognize: Recognize;
}

async function transcribeLine(
  line: Line,
  formats: TableAnalysis['formats'],
  reader: CellReader,
): Promise<TranscriptCell[]> {
  // Outside a table, ink that gives no text is a stain, a stamp or a signature.
  const cells = line.filter(
    cell => cell.reading.text !== '' || formats.has(cell),
  );
  return mapInSequence(cells, async cell => {
    const verdict = await reader.confirmCell(cell, line, formats.get(cell));
    return {
      ...verdict,
      text: verdict.text || UNREADABLE_CELL_TEXT,
      span: {left: cell.box.left, right: cell.box.right},
    };
  });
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

  const {boxes, imageToPage} = await turnUpright(
    flattenPage(await detectText(pixels, runDetector)),
    createReader,
  );
  onProgress(DETECTED_FRACTION);

  const reader = createReader(imageToPage);
  const detectedLines = await mapInSequence(
    arrangeLines(boxes, MIN_BOX_GAP_HEIGHTS),
    line => reader.readCells(line.flatMap(reader.findSegments)),
    reportStage(DETECTED_FRACTION, RECOGNIZED_FRACTION),
  );
  const {lines, formats} = await analyzeTables(
    detectedLines.filter(line => line.length > 0),
    reader,
  );
  const transcriptLines = await mapInSequence(
    lines,
    async line => ({
      cells: await transcribeLine(line, formats, reader),
      region: computeRegion(
        mergeBoxes(line.map(cell => cell.box)),
        imageToPage,
      ),
    }),
    reportStage(RECOGNIZED_FRACTION, 1),
  );
  return {
    lines: transcriptLines.filter(line => line.cells.length > 0),
    isBlurred: isTextBlurred(
      formats.size > 0 ? [...formats.keys()] : lines.flat(),
    ),
  };
}
