import {getWidth} from '../layout/textBox';
import type {InkBlob} from './blobs';

import type {Band, InkMap} from './inkMap';

/** As a share of the stroke level: a rule is thinner, so fainter, than text. */
const RULE_LEVEL = 0.2;
/** As a share of the ink map's height. No character reaches an edge and is this long. */
const MIN_RULE_LENGTH = 0.76;
const SAMPLE_STEP_PX = 2;
// A short rule could be a 1, so it must be darker, thin, and overshoot the text.
const SHORT_RULE_LEVEL = 0.3;
const MAX_SHORT_RULE_WIDTH_PX = 4;
const MIN_OVERSHOOT_PX = 6;

function hasInkRun(
  ink: InkMap,
  x: number,
  startY: number,
  direction: -1 | 1,
): boolean {
  const {data, width, height, strokeLevel} = ink;
  const minLevel = RULE_LEVEL * strokeLevel;
  for (
    let offset = 0;
    offset < MIN_RULE_LENGTH * height;
    offset += SAMPLE_STEP_PX
  ) {
    const index = (startY + direction * offset) * width + x;
    // A rule may lean by a pixel.
    if (
      data[index - 1] < minLevel &&
      data[index] < minLevel &&
      data[index + 1] < minLevel
    ) {
      return false;
    }
  }
  return true;
}

/** Erases a table's vertical rules, which read as 1, and returns their columns. */
export function eraseVerticalRules(ink: InkMap): number[] {
  const {data, width, height} = ink;
  const ruleXs: number[] = [];
  for (let x = 1; x < width - 1; x++) {
    if (hasInkRun(ink, x, 0, 1) || hasInkRun(ink, x, height - 1, -1)) {
      ruleXs.push(x);
    }
  }
  for (const x of ruleXs) {
    for (let index = x; index < data.length; index += width) {
      data[index - 1] = data[index] = data[index + 1] = 0;
    }
  }
  return ruleXs;
}

/** True for a rule that `eraseVerticalRules` misses, as it ends at the table's border. */
export function isShortRule(blob: InkBlob, ink: InkMap, band: Band): boolean {
  if (getWidth(blob) > MAX_SHORT_RULE_WIDTH_PX) {
    return false;
  }
  const {data, width, height, strokeLevel} = ink;
  const hasInk = (y: number) =>
    data
      .subarray(y * width + blob.left, y * width + blob.right)
      .some(level => level >= SHORT_RULE_LEVEL * strokeLevel);
  let top = Math.floor((band.top + band.bottom) / 2);
  let bottom = top;
  while (top > 0 && hasInk(top - 1)) {
    top--;
  }
  while (bottom < height && hasInk(bottom)) {
    bottom++;
  }
  return bottom - top >= band.bottom - band.top + MIN_OVERSHOOT_PX;
}
