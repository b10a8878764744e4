import {BLANK} from './frames';
import type {Candidate, Frame} from './frames';

const DIGIT_IN_WORD_PATTERN =
  /(?<=[a-z]{2})\d(?=[a-z])|(?<![\d.,])\d(?=[a-z]{3})|(?<![\d.,])0(?=[A-Z]{4})/g;
const MIN_LETTER_PROBABILITY = 0.01;

/** A decoded character, at the frame where it is most probable. */
export interface Glyph extends Candidate {
  frameIndex: number;
  /** The highest probability of a space since the previous glyph. */
  spaceProbability: number;
}

/** A digit inside a word, as in Extensi6n, is the letter that its frame also offers. */
function restoreLetters(glyphs: Glyph[], frames: Frame[]): void {
  const text = glyphs.map(glyph => glyph.char[0]).join('');
  for (const {index} of text.matchAll(DIGIT_IN_WORD_PATTERN)) {
    const letter = frames[glyphs[index].frameIndex].find(
      ({char, probability}) =>
        /[A-Za-zà-ü]/.test(char) && probability >= MIN_LETTER_PROBABILITY,
    );
    glyphs[index] = {
      ...glyphs[index],
      char: letter?.char ?? glyphs[index].char,
    };
  }
}

/** Takes each frame's best character, collapsing repeats and dropping blanks. */
export function decodeGreedily(frames: Frame[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousChar = BLANK;
  let spaceProbability = 0;
  frames.forEach((frame, frameIndex) => {
    const {char, probability} = frame[0] ?? {char: BLANK, probability: 0};
    const last = glyphs[glyphs.length - 1];
    if (char === BLANK) {
      const space = frame.find(candidate => candidate.char === ' ');
      spaceProbability = Math.max(spaceProbability, space?.probability ?? 0);
    } else if (char !== previousChar) {
      glyphs.push({char, probability, frameIndex, spaceProbability});
      spaceProbability = 0;
    } else if (probability > last.probability) {
      Object.assign(last, {probability, frameIndex});
    }
    previousChar = char;
  });
  restoreLetters(glyphs, frames);
  return glyphs;
}

export function joinGlyphs(glyphs: readonly Candidate[]): string {
  return glyphs
    .map(glyph => glyph.char)
    .join('')
    .trim();
}
