import type {Span} from '../layout/textBox';
import {computeMean, computeMedian} from '../../../util/statistics';
import type {Crop} from './crop';
import {sampleLevels} from './inkMap';
import type {Band} from './inkMap';

/** About one character. Every other block is sampled. */
const BLOCK_WIDTH_PX = 20;
/** Rows beyond the text's core in which the ground outweighs the strokes. */
const GROUND_MARGIN_PX = 10;
/** In gray levels. The grain of the paper stays below it. */
const MIN_CONTRAST = 12;
/** Light blocks must outnumber dark ones by this share of all blocks. */
const MIN_LIGHT_MAJORITY = 0.3;

/** Returns 1 for light strokes on a dark ground, -1 for the reverse, and 0 for neither. */
function classifyBlock(crop: Crop, block: Span, core: Band): number {
  const measureLevel = (top: number, bottom: number) =>
    computeMean(sampleLevels(crop, block, {top, bottom}));
  const coreLevel = measureLevel(core.top, core.bottom);
  const groundLevels = sampleLevels(crop, block, {
    top: core.top - GROUND_MARGIN_PX,
    bottom: core.bottom + GROUND_MARGIN_PX,
  });
  const contrast = coreLevel - computeMedian(groundLevels);
  if (contrast < MIN_CONTRAST) {
    return contrast < -MIN_CONTRAST ? -1 : 0;
  }
  // Unlike the edge of a blot or a shadow, light text has darker rows beside it.
  const rowLevels = Array.from({length: crop.height}, (_, y) =>
    measureLevel(y, y + 1),
  );
  return coreLevel - Math.min(...rowLevels) > 2 * MIN_CONTRAST ? 1 : 0;
}

/** Inverts a crop of light text, such as a table's heading on a dark band. */
export function ensureDarkText(crop: Crop, textSpan: Span, core: Band): Crop {
  const votes: number[] = [];
  for (
    let left = textSpan.left;
    left < textSpan.right;
    left += 2 * BLOCK_WIDTH_PX
  ) {
    votes.push(classifyBlock(crop, {left, right: left + BLOCK_WIDTH_PX}, core));
  }
  return computeMean(votes) > MIN_LIGHT_MAJORITY
    ? {...crop, data: crop.data.map(level => 255 - level)}
    : crop;
}
