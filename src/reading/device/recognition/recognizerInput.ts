/* eslint no-bitwise: ["error", {"allow": [">>"]}] -- fixed-point arithmetic */
import {getHeight} from '../ink/inkMap';
import {getWidth} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import type {FloatTensor} from '../runtime';
import {createGrayTensor, viewAsBits} from '../tensor';
import {convertToInkX, convertToInputX} from './views';
import type {Slot} from './views';

const INPUT_HEIGHT_PX = 48;
/** Keeps the faint fringe of the first and last character, in ink pixels. */
const FRINGE_PX = 2;
/** Kept for accents and descenders, in band heights. Beyond lie rules and other lines. */
const BAND_MARGIN = 0.26;
/** Ink fainter than this share of the stroke level is the paper's grain. */
const GRAIN_LEVEL = 0.08;
const PAPER_VALUE = 1;
const STROKE_VALUE = -1;

/** Maps each darkness to an input value. */
function createValueTable(strokeLevel: number): Float32Array {
  const table = new Float32Array(256).fill(STROKE_VALUE);
  const grainLevel = GRAIN_LEVEL * strokeLevel;
  const slope = (STROKE_VALUE - PAPER_VALUE) / (strokeLevel - grainLevel);
  for (let level = 0; level < strokeLevel; level++) {
    table[level] = PAPER_VALUE + slope * Math.max(0, level - grainLevel);
  }
  return table;
}

/** Returns the input columns of `slot` that show ink rather than padding. */
function getDrawnSpan(slot: Slot): Span {
  const {left, right, ink} = slot.segment;
  const start = convertToInputX(slot, Math.max(1, left - FRINGE_PX));
  const end = convertToInputX(slot, Math.min(ink.width - 1, right + FRINGE_PX));
  return {
    left: Math.ceil(start),
    right: Math.max(Math.ceil(start), Math.floor(end)),
  };
}

/** For each input column, the ink column at its left and the weight of the next one. */
function locateColumns(slot: Slot, span: Span) {
  const inkXs = new Int32Array(getWidth(span));
  const weights = new Uint8Array(inkXs.length);
  const step = 1 / slot.scale.x;
  let x = convertToInkX(slot, span.left + 0.5) - 0.5;
  for (let index = 0; index < inkXs.length; index++, x += step) {
    inkXs[index] = x;
    weights[index] = (x % 1) * 256;
  }
  return {inkXs, weights};
}

function drawRow(
  levels: Uint8ClampedArray,
  {inkXs, weights}: ReturnType<typeof locateColumns>,
  values: Int32Array,
  target: Int32Array,
): void {
  for (let index = 0, count = inkXs.length; index < count; index++) {
    const x = inkXs[index];
    const level = levels[x];
    target[index] =
      values[level + (((levels[x + 1] - level) * weights[index]) >> 8)];
  }
}

/** Interpolates along the rows only: a repeated row is one native copy. */
function drawSlot(plane: Float32Array, planeWidth: number, slot: Slot): void {
  const {ink, band} = slot.segment;
  const marginPx = Math.round(BAND_MARGIN * getHeight(band));
  const top = Math.max(0, band.top - marginPx);
  const bottom = Math.min(ink.height, band.bottom + marginPx);
  const span = getDrawnSpan(slot);
  const columns = locateColumns(slot, span);
  const values = viewAsBits(createValueTable(ink.strokeLevel));
  const rowValues = new Float32Array(getWidth(span));
  const rowBits = viewAsBits(rowValues);
  let drawnY = -1;
  for (let row = 0; row < INPUT_HEIGHT_PX; row++) {
    const offsetY = (row + 0.5 - INPUT_HEIGHT_PX / 2) / slot.scale.y;
    const y = Math.floor((band.top + band.bottom) / 2 + offsetY);
    if (y < top || y >= bottom) {
      continue;
    }
    if (y !== drawnY) {
      drawRow(ink.data.subarray(y * ink.width), columns, values, rowBits);
      drawnY = y;
    }
    plane.set(rowValues, row * planeWidth + span.left);
  }
}

/** Draws each slot's segment, black on white, and nothing else of the page. */
export function createRecognizerInput(slots: Slot[]): FloatTensor {
  const width = slots[slots.length - 1].right;
  return createGrayTensor({width, height: INPUT_HEIGHT_PX}, plane => {
    plane.fill(PAPER_VALUE);
    slots.forEach(slot => drawSlot(plane, width, slot));
  });
}
