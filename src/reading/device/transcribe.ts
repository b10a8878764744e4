import {UNREADABLE_CELL_TEXT} from '../transcript';
import type {Transcript, TranscriptCell} from '../transcript';
import type {CellReader} from './cellReader';
import {measureBlur} from './ink/sharpness';
import {computeRegion} from './layout/region';
import {mergeBoxes} from './layout/textBox';
import type {Transform} from './math/transform';
import {SINGLE_READING_CONFIDENCE} from './repair/verdict';
import {mapInSequence} from './sequence';
import type {TableAnalysis} from './table/analyzeTables';
import type {Line} from './table/cell';

// Widths of a stroke's edge, in digit heights: where marks start to vanish,
// and where digits start to run together.
const SOFT_EDGE_WIDTH = 0.185;
const BLURRED_EDGE_WIDTH = 0.225;
/** With more unsure cells than this, even the page's confident readings can be wrong. */
const MAX_UNSURE_CELL_SHARE = 0.15;
/** A soft page with more doubtful cells than this is worth a retake. */
const MAX_DOUBTFUL_CELL_SHARE = 0.2;

function exceedsShare<Item>(
  items: Item[],
  predicate: (item: Item) => unknown,
  share: number,
): boolean {
  return items.filter(predicate).length > share * items.length;
}

function transcribeLine(
  line: Line,
  {formats, incompleteRows}: TableAnalysis,
  reader: CellReader,
  isPoorPage: boolean,
): Promise<TranscriptCell[]> {
  // Outside a table, ink that gives no text is a stain, a stamp or a signature.
  const cells = line.filter(
    cell => cell.reading.text !== '' || formats.has(cell),
  );
  return mapInSequence(cells, async cell => {
    const verdict = await reader.confirmCell(cell, line, {
      format: formats.get(cell),
      isPoorPage: isPoorPage && formats.has(cell),
    });
    return {
      ...verdict,
      text: verdict.text || UNREADABLE_CELL_TEXT,
      isDoubtful: verdict.isDoubtful || incompleteRows.has(line),
      span: {left: cell.box.left, right: cell.box.right},
    };
  });
}

/** Settles the text of each cell, and decides whether the page is blurred. */
export async function transcribePage(
  analysis: TableAnalysis,
  reader: CellReader,
  imageToPage: Transform,
  onProgress: (fraction: number) => void,
): Promise<Transcript> {
  const tableCells = [...analysis.formats.keys()];
  const edgeWidth = measureBlur(
    tableCells.length > 0 ? tableCells : analysis.lines.flat(),
  );
  const isSoft = edgeWidth > SOFT_EDGE_WIDTH;
  const isPoorPage =
    isSoft ||
    exceedsShare(
      tableCells,
      cell => cell.reading.confidence < SINGLE_READING_CONFIDENCE,
      MAX_UNSURE_CELL_SHARE,
    );

  const lines = await mapInSequence(
    analysis.lines,
    async line => ({
      cells: await transcribeLine(line, analysis, reader, isPoorPage),
      region: computeRegion(
        mergeBoxes(line.map(cell => cell.box)),
        imageToPage,
      ),
    }),
    onProgress,
  );
  const hasMuchDoubt = exceedsShare(
    lines.flatMap(line => line.cells),
    cell => cell.isDoubtful,
    MAX_DOUBTFUL_CELL_SHARE,
  );
  return {
    lines: lines.filter(line => line.cells.length > 0),
    isBlurred: edgeWidth > BLURRED_EDGE_WIDTH || (isSoft && hasMuchDoubt),
  };
}
