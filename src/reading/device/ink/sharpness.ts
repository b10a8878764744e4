import {computeMedian, computeQuantile} from '../../../util/statistics';
import type {Segment} from './segments';

/** Selects the steepest edges, without depending on a single noisy pixel. */
const EDGE_QUANTILE = 0.95;
const SAMPLE_STEP_PX = 3;
const MAX_SAMPLE_WIDTH_PX = 120;
const MAX_SEGMENT_COUNT = 24;

/** Returns the distance over which paper turns into ink, in digit heights. */
function measureEdgeWidth({ink, band, left, right}: Segment): number {
  const {data, width, strokeLevel} = ink;
  const end = Math.min(right - 2, left + MAX_SAMPLE_WIDTH_PX);
  const slopes = [1];
  for (let y = band.top; y < band.bottom; y += SAMPLE_STEP_PX) {
    for (let index = y * width + left; index < y * width + end; index++) {
      slopes.push(Math.abs(data[index + 2] - data[index]) / 2);
    }
  }
  const edgeWidthPx = strokeLevel / computeQuantile(slopes, EDGE_QUANTILE);
  return edgeWidthPx / (band.bottom - band.top);
}

/** Returns the median width of the strokes' edges, in digit heights; NaN with no text. */
export function measureBlur(segments: Segment[]): number {
  const step = Math.ceil(segments.length / MAX_SEGMENT_COUNT);
  const samples = segments.filter((_, index) => index % step === 0);
  return computeMedian(samples.map(measureEdgeWidth));
}
