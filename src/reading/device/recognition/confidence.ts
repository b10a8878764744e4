import {areLookalikes} from '../repair/lookalikes';
import type {Frame} from './frames';
import type {Glyph} from './greedyDecoder';

/** A lone 0 after the seconds may be the hemisphere O, whose rivals are Q and D. */
const DIGIT_PATTERN = /[1-9]|(?<!" ?)0|0(?=[\d°])/g;
/** The letters of words as short as the hemispheres N, LS and W.L. */
const ABBREVIATION_PATTERN =
  /(?<![A-Za-z])[A-Za-z](?![A-Za-z]{2})|(?<![A-Za-z]{2})[A-Z](?![A-Za-z])/g;
const HEMISPHERE_LETTER_PATTERN = /[BENOSTUWZ]/;
/** Degree marks and letters inside a word, which are no digits whatever they resemble. */
const NON_DIGIT_PATTERN = /°|(?<=[A-Za-z])[A-Za-zà-ü](?=[A-Za-z])/g;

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

function removeRivals(frames: Frame[], glyphs: Glyph[]): Frame[] {
  const indices = new Set(
    glyphs.flatMap(({frameIndex}) => [
      frameIndex - 1,
      frameIndex,
      frameIndex + 1,
    ]),
  );
  return frames.map((frame, index) =>
    indices.has(index) ? frame.slice(0, 1) : frame,
  );
}

/** Returns the probability that a letter names another hemisphere than was read. */
function findHemisphereRivalProbability(frames: Frame[], glyph: Glyph): number {
  const rival = frames[glyph.frameIndex].find(
    ({char}) =>
      HEMISPHERE_LETTER_PATTERN.test(char) && !areLookalikes(char, glyph.char),
  );
  return rival?.probability ?? 0;
}

/** Rates, from 0 to 1, the least certain character that can move a corner. */
export function computeConfidence(frames: Frame[], glyphs: Glyph[]): number {
  const text = glyphs.map(glyph => glyph.char[0]).join('');
  const findGlyphs = (pattern: RegExp) =>
    [...text.matchAll(pattern)].map(({index}) => glyphs[index]);
  return Math.min(
    1 -
      findRivalProbability(removeRivals(frames, findGlyphs(NON_DIGIT_PATTERN))),
    ...findGlyphs(DIGIT_PATTERN).map(glyph => computePresence(frames, glyph)),
    ...findGlyphs(ABBREVIATION_PATTERN).map(
      glyph => 1 - findHemisphereRivalProbability(frames, glyph),
    ),
  );
}
