import {readStatements, simplifyText} from '../../coordinates/facts/statements';
import {getHeight} from './ink/inkMap';
import {getAspectRatio} from './ink/segments';
import type {Segment} from './ink/segments';
import {getWidth, measureOverlap} from './layout/textBox';
import {isNumeric} from './table/cell';
import type {Cell} from './table/cell';

/** In digit heights. A narrower cell costs little to read again in full. */
const MIN_PROSE_WIDTH = 15;
/** Anything that may be part of a corner, even with its marks lost. */
const POSSIBLE_COORDINATE_PATTERN =
  /\d[°'"*]|\d{5}|\d{3}[., ]\d{3}|\d[.,]\d{3}|\d \d\d? \d|\d ?(?:deg|gra[du]|derajat|度)/i;
/** Kept on each side of the digits, in digit heights, for a digit read as a letter. */
const EXCERPT_MARGIN = 3;

/** True for a line of running text that has numbers, but no coordinates. */
function isPlainProse(cell: Cell): boolean {
  const {text, digitSpan} = cell.reading;
  return (
    digitSpan !== undefined &&
    getAspectRatio(cell) >= MIN_PROSE_WIDTH &&
    !isNumeric(cell) &&
    !POSSIBLE_COORDINATE_PATTERN.test(text)
  );
}

/** False for prose whose numbers, such as a date, have no bearing on the corners. */
export function isWorthRereading(cell: Cell): boolean {
  if (!isPlainProse(cell)) {
    return true;
  }
  const {zones, datumNames, areas} = readStatements(
    simplifyText(cell.reading.text),
  );
  return zones.length + datumNames.length + areas.length > 0;
}

/** Returns the part of a line of prose that holds all its digits, if that is under half. */
export function findNumericExcerpt(cell: Cell): Segment | undefined {
  const {digitSpan} = cell.reading;
  if (!digitSpan || !isPlainProse(cell)) {
    return undefined;
  }
  const marginPx = EXCERPT_MARGIN * getHeight(cell.band);
  const blobs = cell.blobs.filter(
    blob => -measureOverlap(blob, digitSpan) < marginPx,
  );
  const excerpt = {
    ...cell,
    blobs,
    left: blobs[0].left,
    right: blobs[blobs.length - 1].right,
  };
  return getWidth(excerpt) < getWidth(cell) / 2 ? excerpt : undefined;
}
