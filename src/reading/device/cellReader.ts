import {isClipped} from './ink/clipping';
import {findLineSegments} from './ink/lineSegments';
import {findSegments, getAspectRatio} from './ink/segments';
import type {Segment} from './ink/segments';
import {getWidth} from './layout/textBox';
import type {TextBox} from './layout/textBox';
import {sortBy} from '../../util/statistics';
import type {PageSurface} from './pageSource';
import {findNumericExcerpt, isWorthRereading} from './prose';
import type {Reading, Recognize} from './recognition/recognizer';
import type {View} from './recognition/views';
import {getValueKey, judgeReadings} from './repair/verdict';
import type {CellContext, Verdict} from './repair/verdict';
import type {Cell} from './table/cell';

/** Reads the cells of one page. `line` holds the cells beside those being read. */
export interface CellReader {
  findSegments(box: TextBox): Segment[];
  findLineSegments(boxes: TextBox[]): Segment[];
  /** Reads the segments of one line, once, in a single inference. */
  readCells(segments: Segment[], line?: Cell[]): Promise<Cell[]>;
  /** Reads `cell` in further views for as long as it remains doubtful. */
  confirmCell(cell: Cell, line: Cell[], context: CellContext): Promise<Verdict>;
}

/**
 * In digit heights. The recognizer infers the text's direction from the text,
 * so with nothing beside it, a short symmetric cell such as 00 reads as 品.
 */
const MIN_STANDALONE_WIDTH = 2.5;

function selectContext(segments: Segment[], line: Segment[]): Segment[] {
  if (
    segments.some(segment => getAspectRatio(segment) >= MIN_STANDALONE_WIDTH)
  ) {
    return [];
  }
  const neighbors = line.filter(cell => !segments.includes(cell));
  return sortBy(neighbors, cell => -getWidth(cell)).slice(0, 1);
}

export function createCellReader(
  surface: PageSurface,
  recognize: Recognize,
  views: View[],
): CellReader {
  const recognizeInLine = (segments: Segment[], line: Cell[], view: View) =>
    recognize([...segments, ...selectContext(segments, line)], view);

  async function rereadCell(
    cell: Cell,
    line: Cell[],
    view: View,
  ): Promise<Reading> {
    const {text} = cell.reading;
    const excerpt = findNumericExcerpt(cell);
    if (excerpt) {
      const [reading] = await recognize([excerpt], view);
      if (
        getValueKey(reading.text.replace(/[a-z]/gi, ' ')) === getValueKey(text)
      ) {
        return {...reading, text};
      }
    }
    return (await recognizeInLine([cell], line, view))[0];
  }

  return {
    findSegments: box => findSegments(surface, box),
    findLineSegments: boxes => findLineSegments(surface, boxes),

    async readCells(segments, line = []) {
      if (segments.length === 0) {
        return [];
      }
      const readings = await recognizeInLine(segments, line, views[0]);
      return segments.map((segment, index) => ({
        ...segment,
        reading: readings[index],
      }));
    },

    async confirmCell(cell, line, context) {
      const readings = [cell.reading];
      let verdict = judgeReadings(readings, context);
      while (
        verdict.isDoubtful &&
        readings.length < views.length &&
        isWorthRereading(cell)
      ) {
        readings.push(await rereadCell(cell, line, views[readings.length]));
        verdict = judgeReadings(readings, context);
      }
      return isClipped(cell, surface)
        ? {...verdict, isDoubtful: true}
        : verdict;
    },
  };
}
