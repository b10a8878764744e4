import {getWidth, measureOverlap} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import {computeSum, sortBy} from '../../../util/statistics';
import {countDigits, getLineY, isNumeric} from './cell';
import type {Cell, Line} from './cell';

export interface Table {
  /** Top to bottom, without the headings. */
  rows: Line[];
  /** Left to right, in page coordinates. */
  columns: Span[];
}

/** Even half a coordinate pair has this many digits. */
const MIN_ROW_DIGIT_COUNT = 4;
const MIN_ROW_COUNT = 2;
/** A column has ink in this share of the rows, even if the detector lost many. */
const MIN_COLUMN_COVERAGE = 0.3;
/** Two lines of the tightest print, in digit heights. */
const MIN_DOUBLE_PITCH_HEIGHTS = 3.2;
const MIN_WORD_LEGIBILITY = 0.8;

export function isDataLine(line: Line): boolean {
  return (
    computeSum(line.filter(isNumeric).map(countDigits)) >= MIN_ROW_DIGIT_COUNT
  );
}

export function isWord(cell: Cell): boolean {
  const {text, legibility} = cell.reading;
  return (
    !isNumeric(cell) &&
    legibility >= MIN_WORD_LEGIBILITY &&
    /[A-Za-z]\.?[A-Za-z]|[\u3400-\u9fff]/.test(text)
  );
}

/** Returns the stretches of the x axis that enough rows cover. */
function findColumns(rows: Line[]): Span[] {
  const minDepth = Math.max(
    MIN_ROW_COUNT,
    Math.ceil(MIN_COLUMN_COVERAGE * rows.length),
  );
  const edges = rows.flat().flatMap(({box}) => [
    {x: box.left, step: 1},
    {x: box.right, step: -1},
  ]);
  const columns: Span[] = [];
  let depth = 0;
  let left = 0;
  for (const {x, step} of sortBy(edges, edge => edge.x)) {
    if (step < 0 && depth === minDepth) {
      columns.push({left, right: x});
    }
    depth += step;
    left = step > 0 && depth === minDepth ? x : left;
  }
  return columns;
}

export function isInColumn({box}: Cell, column: Span): boolean {
  return (
    measureOverlap(box, column) > Math.min(getWidth(box), getWidth(column)) / 2
  );
}

/** Words between two rows that leave no room for a line belong to a stamp. */
function hasRoomBetween(upper: Line, lower: Line): boolean {
  return (
    getLineY(lower) - getLineY(upper) >
    MIN_DOUBLE_PITCH_HEIGHTS * upper[0].box.height
  );
}

/** Finds each run of numeric lines that no heading or prose interrupts. */
export function findTables(lines: Line[]): Table[] {
  const runs: Line[][] = [];
  let isAfterWords = false;
  for (const line of lines) {
    if (!isDataLine(line)) {
      isAfterWords ||= line.some(isWord);
      continue;
    }
    const previous = runs.at(-1)?.at(-1);
    if (!previous || (isAfterWords && hasRoomBetween(previous, line))) {
      runs.push([]);
    }
    runs[runs.length - 1].push(line);
    isAfterWords = false;
  }
  return runs
    .map(rows => ({rows, columns: findColumns(rows)}))
    .filter(table => table.columns.length > 0);
}
