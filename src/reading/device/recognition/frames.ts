import {normalizeText} from '../../../coordinates/value/normalizeText';
import type {FloatTensor} from '../runtime';

/** The CTC blank: no character starts in this frame. */
export const BLANK = '';

export interface Candidate {
  char: string;
  probability: number;
}

/** What one 8-pixel slice of a crop may hold, most probable first. */
export type Frame = Candidate[];

const MIN_CANDIDATE_PROBABILITY = 0.001;
/** The search of a frame ends when no more than this probability is unaccounted for. */
const COMMON_REMAINDER = 0.002;
/** The thousands of other classes are searched only if they hold this much. */
const RARE_REMAINDER = 0.3;
/** The blank, Latin script and punctuation, with their full-width forms. */
const COMMON_CHAR_PATTERN =
  /^[ -\u017f\u2010-\u2033○〇\u3001-\u3003\uff01-\uff5e]?$/;

export interface Alphabet {
  /** Indexed by output class. Variants of a character, such as ’ and ′, are equal. */
  chars: string[];
  commonClasses: number[];
  rareClasses: number[];
}

function normalizeChar(char: string): string {
  return normalizeText(char).replace(/[○〇]/, 'O').trim() || char;
}

export function createAlphabet(dictionary: string): Alphabet {
  const chars = [BLANK, ...dictionary.split(/\r?\n/).filter(Boolean), ' '];
  const commonClasses: number[] = [];
  const rareClasses: number[] = [];
  chars.forEach((char, index) =>
    (COMMON_CHAR_PATTERN.test(char) ? commonClasses : rareClasses).push(index),
  );
  // In code point order the blank, marks and digits come first.
  commonClasses.sort((a, b) => (chars[a] < chars[b] ? -1 : 1));
  for (const index of commonClasses) {
    chars[index] = normalizeChar(chars[index]);
  }
  return {chars, commonClasses, rareClasses};
}

function addCandidate(frame: Frame, char: string, probability: number): void {
  const variant = frame.find(candidate => candidate.char === char);
  if (variant) {
    variant.probability += probability;
  } else {
    frame.push({char, probability});
  }
}

function extractFrame(probabilities: Float32Array, alphabet: Alphabet): Frame {
  const frame: Frame = [];

  function searchClasses(classes: number[], total: number, limit: number) {
    let remainder = total;
    for (let index = 0; index < classes.length && remainder > limit; index++) {
      const probability = probabilities[classes[index]];
      remainder -= probability;
      if (probability >= MIN_CANDIDATE_PROBABILITY) {
        addCandidate(frame, alphabet.chars[classes[index]], probability);
      }
    }
    return remainder;
  }

  const rareTotal = searchClasses(alphabet.commonClasses, 1, COMMON_REMAINDER);
  searchClasses(alphabet.rareClasses, rareTotal, RARE_REMAINDER);
  return frame.sort((a, b) => b.probability - a.probability);
}

/** Reduces the recognizer's output for one crop to the plausible characters. */
export function extractFrames(
  output: FloatTensor,
  alphabet: Alphabet,
): Frame[] {
  const [, frameCount, classCount] = output.dims;
  if (classCount !== alphabet.chars.length) {
    throw new Error(
      `The recognizer has ${classCount} classes, but the dictionary defines ${alphabet.chars.length}`,
    );
  }
  return Array.from({length: frameCount}, (_, index) =>
    extractFrame(
      output.data.subarray(index * classCount, (index + 1) * classCount),
      alphabet,
    ),
  );
}
