import {areLookalikes} from '../repair/lookalikes';
import type {Frame} from './frames';
import type {Glyph} from './greedyDecoder';

/** Digits, signs, and words as short as the hemisphere letters N, LS or W.L. */
const SIGNIFICANT_PATTERN = /\d|(?<![A-Za-z])[A-Z]{1,2}(?![A-Za-z])/g;

/** Returns the probability that `glyph` occurs at its frame or an adjacent one. */
function computePresence(frames: Frame[], {char, frameIndex}: Glyph): number {
  let absence = 1;
  for (const frame of frames.slice(
    Math.max(0, frameIndex - 1),
    frameIndex + 2,
  )) {
    absence *= frame.reduce(
      (rest, candidate) =>
        areLookalikes(candidate.char, char)
          ? rest - candidate.probability
          : rest,
      1,
    );
  }
  return 1 - absence;
}

/** Returns the highest probability of a digit that the decoder passed over. */
function findRivalProbability(frames: Frame[]): number {
  let rivalProbability = 0;
  frames.forEach((frame, index) => {
    for (const {char, probability} of frame.slice(1)) {
      const isRival =
        probability > rivalProbability &&
        /\d/.test(char) &&
        [index - 1, index, index + 1].every(
          near => !areLookalikes(frames[near]?.[0]?.char ?? '', char),
        );
      rivalProbability = isRival ? probability : rivalProbability;
    }
  });
  return rivalProbability;
}

/** Rates, from 0 to 1, the least certain character that can move a corner. */
export function computeConfidence(frames: Frame[], glyphs: Glyph[]): number {
  // A degree mark always has 0 as a rival, which says nothing of the digits.
  const degreeFrames = new Set(
    glyphs
      .filter(({char}) => char === '°')
      .flatMap(({frameIndex}) => [frameIndex - 1, frameIndex, frameIndex + 1]),
  );
  let confidence =
    1 -
    findRivalProbability(
      frames.map((frame, index) =>
        degreeFrames.has(index) ? frame.slice(0, 1) : frame,
      ),
    );
  const text = glyphs.map(glyph => glyph.char[0]).join('');
  for (const match of text.matchAll(SIGNIFICANT_PATTERN)) {
    for (const glyph of glyphs.slice(
      match.index,
      match.index + match[0].length,
    )) {
      confidence = Math.min(confidence, computePresence(frames, glyph));
    }
  }
  return confidence;
}
