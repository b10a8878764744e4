import {BLANK} from './frames';
import type {Candidate, Frame} from './frames';

/** A decoded character, at the frame where it is most probable. */
export interface Glyph extends Candidate {
  frameIndex: number;
}

/** Takes each frame's best character, collapsing repeats and dropping blanks. */
export function decodeGreedily(frames: Frame[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousChar = BLANK;
  frames.forEach((frame, frameIndex) => {
    const {char, probability} = frame[0] ?? {char: BLANK, probability: 0};
    if (char !== BLANK && char !== previousChar) {
      glyphs.push({char, probability, frameIndex});
    } else if (
      char !== BLANK &&
      probability > glyphs[glyphs.length - 1].probability
    ) {
      glyphs[glyphs.length - 1] = {char, probability, frameIndex};
    }
    previousChar = char;
  });
  return glyphs;
}

export function joinGlyphs(glyphs: readonly Candidate[]): string {
  return glyphs
    .map(glyph => glyph.char)
    .join('')
    .trim();
}
