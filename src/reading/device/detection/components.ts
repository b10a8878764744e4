import type {ImageSize} from '../runtime';

const PIXEL_THRESHOLD = 0.3;
/** PaddleOCR's default of 0.6 loses many lone digits. */
const MIN_MEAN_PROBABILITY = 0.4;
const MIN_PIXEL_COUNT = 8;
/** Every component that is large enough to be text covers a point of this lattice. */
const SEED_STEP_PX = 3;

/** The pixels of one component that share an x coordinate. */
export interface ComponentColumn {
  x: number;
  centerY: number;
  pixelCount: number;
}

/** A connected area of text pixels, as its columns from left to right. */
export type Component = ComponentColumn[];

/** Removes the component at `seedIndex` from `map`, and returns its pixels. */
function extractPixels(map: Float32Array, width: number, seedIndex: number) {
  const indices = [seedIndex];
  const offsets = [-1, 1, -width, width];
  let probabilitySum = map[seedIndex];
  map[seedIndex] = 0;
  for (let cursor = 0; cursor < indices.length; cursor++) {
    const index = indices[cursor];
    for (let side = 0; side < 4; side++) {
      const neighbor = index + offsets[side];
      if (map[neighbor] > PIXEL_THRESHOLD) {
        probabilitySum += map[neighbor];
        map[neighbor] = 0;
        indices.push(neighbor);
      }
    }
  }
  return {indices, meanProbability: probabilitySum / indices.length};
}

function summarizeColumns(indices: number[], width: number): Component {
  const pixelCounts = new Int32Array(width);
  const ySums = new Int32Array(width);
  let left = width;
  for (let cursor = 0; cursor < indices.length; cursor++) {
    const x = indices[cursor] % width;
    pixelCounts[x]++;
    ySums[x] += (indices[cursor] - x) / width;
    left = x < left ? x : left;
  }
  const columns: Component = [];
  for (let x = left; pixelCounts[x] > 0; x++) {
    const pixelCount = pixelCounts[x];
    columns.push({
      x: x + 0.5,
      centerY: ySums[x] / pixelCount + 0.5,
      pixelCount,
    });
  }
  return columns;
}

/** Finds the text in the detector's probability map. Overwrites `map`. */
export function findComponents(
  map: Float32Array,
  {width, height}: ImageSize,
): Component[] {
  // An empty last column keeps the flood fill from wrapping to the next row.
  for (let y = 1; y <= height; y++) {
    map[y * width - 1] = 0;
  }
  const components: Component[] = [];
  for (let y = 0; y < height; y += SEED_STEP_PX) {
    const rowEnd = (y + 1) * width;
    for (let index = y * width; index < rowEnd; index += SEED_STEP_PX) {
      if (map[index] > PIXEL_THRESHOLD) {
        const {indices, meanProbability} = extractPixels(map, width, index);
        if (
          indices.length >= MIN_PIXEL_COUNT &&
          meanProbability >= MIN_MEAN_PROBABILITY
        ) {
          components.push(summarizeColumns(indices, width));
        }
      }
    }
  }
  return components;
}
