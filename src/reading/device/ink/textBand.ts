import type {Span} from '../layout/textBox';
import type {Band, InkMap} from './inkMap';

/** Hysteresis, as shares of the stroke level, so that noise starts no stroke. */
const STROKE_START_LEVEL = 0.45;
const STROKE_END_LEVEL = 0.3;
// The text ends where a row crosses under these shares of the busiest row's
// strokes. A few capitals extend it upward; a few commas and descenders do not.
const TOP_STROKE_SHARE = 0.07;
const BOTTOM_STROKE_SHARE = 0.14;
/** Ink wider than any character is a horizontal rule. */
const MAX_STROKE_WIDTH_PX = 30;
/** Blurred bold text covers as much, so rows of the nominal band are exempt. */
const MIN_RULE_COVERAGE = 0.8;
const NOMINAL_HEIGHT_PX = 20;
/** Keeps a lone mark from being enlarged until it looks like a digit. */
const MIN_BAND_HEIGHT_PX = 15;
/** A blurred stroke is wider than this. */
const SAMPLE_STEP_PX = 2;

/** Counts the strokes that row `y` enters and leaves. A horizontal rule has none. */
function countStrokes(ink: InkMap, {left, right}: Span, y: number): number {
  const {data, width, strokeLevel} = ink;
  const startLevel = Math.round(STROKE_START_LEVEL * strokeLevel);
  const endLevel = Math.round(STROKE_END_LEVEL * strokeLevel);
  let strokeCount = 0;
  let ruleWidthPx = 0;
  const end = y * width + right;
  for (let index = y * width + left; index < end; index += SAMPLE_STEP_PX) {
    if (data[index] > startLevel) {
      const strokeStart = index;
      while (index < end && data[index] >= endLevel) {
        index += SAMPLE_STEP_PX;
      }
      if (index - strokeStart > MAX_STROKE_WIDTH_PX) {
        ruleWidthPx += index - strokeStart;
      } else if (index < end) {
        strokeCount++;
      }
    }
  }
  const isRule =
    ruleWidthPx > MIN_RULE_COVERAGE * (right - left) &&
    Math.abs(y - ink.height / 2) >= NOMINAL_HEIGHT_PX / 2;
  return isRule ? 0 : strokeCount;
}

/**
 * Finds the rows from the top of the digits to their baseline, starting within
 * `core`. The detector's own height is too inexact to scale crops by.
 */
export function findTextBand(ink: InkMap, span: Span, core: Band): Band {
  const coreCounts = Array.from({length: core.bottom - core.top}, (_, offset) =>
    countStrokes(ink, span, core.top + offset),
  );
  const maxCount = Math.max(...coreCounts);
  if (maxCount === 0) {
    // A blot has no strokes, but must still become a cell.
    const nominalTop = (ink.height - NOMINAL_HEIGHT_PX) / 2;
    return {top: nominalTop, bottom: nominalTop + NOMINAL_HEIGHT_PX};
  }
  const busiestY = core.top + coreCounts.indexOf(maxCount);

  /** Returns the first row outside the text, or the emptiest where lines touch. */
  function findEdge(step: -1 | 1, strokeShare: number): number {
    const minCount = strokeShare * maxCount;
    let edgeY = busiestY;
    let edgeCount = Infinity;
    for (
      let y = busiestY + step;
      y >= 0 && y < ink.height && edgeCount > minCount;
      y += step
    ) {
      const count = countStrokes(ink, span, y);
      if (count < edgeCount) {
        edgeY = y;
        edgeCount = count;
      }
    }
    return edgeY;
  }

  const top = findEdge(-1, TOP_STROKE_SHARE) + 1;
  const bottom = findEdge(1, BOTTOM_STROKE_SHARE);
  const padding = Math.max(
    0,
    Math.ceil((MIN_BAND_HEIGHT_PX - (bottom - top)) / 2),
  );
  return {top: top - padding, bottom: bottom + padding};
}
