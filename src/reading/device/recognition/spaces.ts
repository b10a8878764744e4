import {computeQuantile, listAdjacentPairs} from '../../../util/statistics';
import type {LabeledBlob} from './inkEvidence';

/** Wider, in band heights, than the gap between any two adjacent digits. */
const MIN_SPACE_WIDTH = 0.75;
/** A narrower gap is a space if the recognizer gave that some probability, or by its pitch. */
const MIN_SUSPECTED_SPACE_WIDTH = 0.3;
const MIN_SPACE_PROBABILITY = 0.05;
/** Digits are set at one pitch, and a space adds about half of it. */
const MIN_SPACED_PITCH_RATIO = 1.3;
/** In `3 47 35`, half of the pitches include a space. */
const UNSPACED_PITCH_QUANTILE = 0.3;

function isSingleDigit({glyphs}: LabeledBlob): boolean {
  return glyphs.length === 1 && /\d/.test(glyphs[0].char);
}

/** Returns the distance between the centres of two digits, or NaN for other blobs. */
function measureDigitPitch([blob, next]: [LabeledBlob, LabeledBlob]): number {
  return isSingleDigit(blob) && isSingleDigit(next)
    ? (next.left + next.right - blob.left - blob.right) / 2
    : NaN;
}

/** Adds the spaces that the recognizer skipped. */
export function restoreSpaces(blobs: LabeledBlob[], bandHeight: number): void {
  const pairs = listAdjacentPairs(blobs);
  const pitches = pairs.map(measureDigitPitch);
  const unspacedPitch = computeQuantile(
    pitches.filter(Number.isFinite),
    UNSPACED_PITCH_QUANTILE,
  );
  pairs.forEach(([{glyphs, right, kind}, next], index) => {
    const last = glyphs.at(-1);
    const isSuspected =
      next.glyphs[0]?.spaceProbability >= MIN_SPACE_PROBABILITY ||
      pitches[index] >= MIN_SPACED_PITCH_RATIO * unspacedPitch;
    const minWidth = isSuspected ? MIN_SUSPECTED_SPACE_WIDTH : MIN_SPACE_WIDTH;
    if (
      last &&
      last.char !== ' ' &&
      kind !== 'dot' &&
      next.kind !== 'dot' &&
      next.left - right > minWidth * bandHeight
    ) {
      glyphs.push({...last, char: ' '});
    }
  });
}
