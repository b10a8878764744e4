import {getHeight} from '../ink/inkMap';
import {sampleLine} from '../ink/sampleLine';
import type {Span} from '../layout/textBox';
import type {FloatTensor} from '../runtime';
import {createGrayTensor} from '../tensor';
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

function drawSlot(plane: Float32Array, planeWidth: number, slot: Slot): void {
  const {ink, band} = slot.segment;
  const marginPx = BAND_MARGIN * getHeight(band);
  const minY = Math.max(0, band.top - marginPx - 0.5);
  const maxY = Math.min(ink.height - 1, band.bottom + marginPx - 0.5);
  const centerY = (band.top + band.bottom - 1) / 2;
  const {left, right} = getDrawnSpan(slot);
  const [fromX, toX] = [left, right].map(
    x => convertToInkX(slot, x + 0.5) - 0.5,
  );
  const source = {
    data: ink.data,
    width: ink.width,
    height: ink.height,
    bytesPerPixel: 1,
  };
  const values = createValueTable(ink.strokeLevel);
  const count = right - left;
  const levels = new Uint8Array(count);

  for (let row = 0; row < INPUT_HEIGHT_PX; row++) {
    const y = centerY + (row + 0.5 - INPUT_HEIGHT_PX / 2) / slot.scale.y;
    if (y >= minY && y < maxY) {
      sampleLine(source, {x: fromX, y}, {x: toX, y}, levels);
      const start = row * planeWidth + left;
      for (let index = 0; index < count; index++) {
        plane[start + index] = values[levels[index]];
      }
    }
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
