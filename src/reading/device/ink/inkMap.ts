import type {Span} from '../layout/textBox';
import {computeQuantile} from '../../../util/statistics';
import type {ImageSize} from '../runtime';
import type {Crop} from './crop';

/** A crop with shadows and the paper's tint removed. */
export interface InkMap extends ImageSize {
  /** Darkness relative to the nearby paper: 0 is paper, 255 is black. */
  data: Uint8ClampedArray;
  /** The darkness of the text's strokes. */
  strokeLevel: number;
}

/** A range of rows; `bottom` is exclusive. */
export interface Band {
  top: number;
  bottom: number;
}

/** About one character: narrow enough to follow the edge of a shadow. */
const PAPER_BLOCK_WIDTH_PX = 20;
/** Text, rules and neighbouring lines cover less than this share of a block. */
const PAPER_QUANTILE = 0.75;
/** Selects the core of a stroke, even of a lone 1. */
const STROKE_QUANTILE = 0.98;
/** Quantiles need only a sample of the pixels. */
const SAMPLE_STEP_PX = 3;

export function getHeight(band: Band): number {
  return band.bottom - band.top;
}

export function sampleLevels(
  {data, width}: Crop | Omit<InkMap, 'strokeLevel'>,
  {left, right}: Span,
  {top, bottom}: Band,
): number[] {
  const levels: number[] = [];
  for (let y = top; y < bottom; y += SAMPLE_STEP_PX) {
    const start = y * width + Math.max(0, left);
    const end = y * width + Math.min(width, right);
    for (let index = start; index < end; index += SAMPLE_STEP_PX) {
      levels.push(data[index]);
    }
  }
  return levels;
}

function measurePaperLevel(crop: Crop, x: number): number {
  const radius = PAPER_BLOCK_WIDTH_PX / 2;
  const center = Math.min(x, crop.width - 1);
  const levels = sampleLevels(
    crop,
    {left: center - radius, right: center + radius},
    {top: 0, bottom: crop.height},
  );
  return Math.max(1, computeQuantile(levels, PAPER_QUANTILE));
}

/** The stroke level is measured within `textSpan` and `textBand`. */
export function createInkMap(
  crop: Crop,
  textSpan: Span,
  textBand: Band,
): InkMap {
  const {data: levels, width, height} = crop;
  const data = new Uint8ClampedArray(levels.length);
  let paperLevel = measurePaperLevel(crop, 0);
  let paperSlope = 0;
  for (let x = 0; x < width; x++, paperLevel += paperSlope) {
    if (x % PAPER_BLOCK_WIDTH_PX === 0) {
      const nextLevel = measurePaperLevel(crop, x + PAPER_BLOCK_WIDTH_PX);
      paperSlope = (nextLevel - paperLevel) / PAPER_BLOCK_WIDTH_PX;
    }
    const paper = Math.round(paperLevel);
    const gain = 255 / paper;
    for (let index = x, end = data.length; index < end; index += width) {
      data[index] = (paper - levels[index]) * gain;
    }
  }
  const textLevels = sampleLevels({data, width, height}, textSpan, textBand);
  const strokeLevel = computeQuantile(textLevels, STROKE_QUANTILE);
  return {data, width, height, strokeLevel};
}
