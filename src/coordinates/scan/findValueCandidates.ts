import type {Numeral} from '../value/numeral';
import {readMark} from '../value/readMarkedAngles';
import {readNumerals} from '../value/readNumerals';
import type {Token} from '../value/token';
import {isIdeograph} from './line';
import {readPrefix, readSuffix} from './readAffix';
import type {Affix} from './readAffix';
import {
  isBearingWord,
  isFiller,
  isMetreUnit,
  isQuantityUnit,
  isQuantityWord,
} from './vocabulary';

/** A number that may be a coordinate, with the words and the dash around it. */
export interface ValueCandidate {
  numeral: Numeral;
  /** `joined` is `A-15`, and `detached` is `A - 15`: either may be punctuation. */
  dash: 'minus' | 'joined' | 'detached' | undefined;
  prefix: Affix | undefined;
  suffix: Affix | undefined;
}

const DIGIT_LOOKALIKE_PATTERN = /^[BDGIOQSZbgilo]{1,2}$/;
const NOISE_PATTERN = /^[#?$%&@!^\\°\ufffd]$/;

function classifyDash(
  tokens: readonly Token[],
  start: number,
): ValueCandidate['dash'] {
  if (start === 0 || !'-~_'.includes(tokens[start - 1].text)) {
    return undefined;
  }
  if (tokens[start - 1].text !== '-') {
    // A faint minus is misread as one of these.
    return 'detached';
  }
  const {gap} = tokens[start - 1];
  const before = start > 1 ? tokens[start - 2] : undefined;
  const followsPunctuation =
    before !== undefined && ',;:=/(['.includes(before.text);
  if (tokens[start].gap === 'none') {
    return gap !== 'none' || followsPunctuation ? 'minus' : 'joined';
  }
  const opensCell =
    gap === 'cell' && before !== undefined && tokens[start].gap === 'space';
  return followsPunctuation || opensCell ? 'minus' : 'detached';
}

/** False if a misread character touches the number's start, or a word rules it out. */
function canStartValue(tokens: readonly Token[], start: number): boolean {
  if (start === 0) {
    return true;
  }
  const previous = tokens[start - 1];
  const isMisread =
    NOISE_PATTERN.test(previous.text) ||
    (!previous.axisWord && DIGIT_LOOKALIKE_PATTERN.test(previous.text));
  if (isMisread && tokens[start].gap === 'none') {
    return false;
  }
  let index = start - 1;
  while (index > 0 && index > start - 4 && isFiller(tokens[index])) {
    index--;
  }
  return !isBearingWord(tokens[index]) && !isQuantityWord(tokens[index]);
}

/** True if minutes or seconds are left over after `end`, as in `48'5 9"` and `42'0S"`. */
function leavesFragment(tokens: readonly Token[], end: number): boolean {
  const mark = tokens[end + 1]?.gap === 'none' && readMark(tokens, end + 1);
  const isCutShort =
    tokens[end].type === 'number' ||
    (tokens[end - 1].type === 'number' && tokens[end].gap === 'none');
  return (
    isCutShort &&
    (mark === 'second' ||
      (mark === 'minute' && !/^\d{3}/.test(tokens[end + 2]?.text ?? '')))
  );
}

/** False if a misread character touches the number's end, or a unit rules it out. */
function canEndValue(
  tokens: readonly Token[],
  {end, notation}: Numeral,
): boolean {
  if (end === tokens.length) {
    return true;
  }
  if (notation === 'marked' && leavesFragment(tokens, end)) {
    return false;
  }
  if (tokens[end].gap === 'cell') {
    return true;
  }
  const next = tokens[end];
  if (isMetreUnit(next)) {
    return notation === 'metres';
  }
  const isStrayLetter =
    next.type === 'word' &&
    !next.axisWord &&
    !isIdeograph(next) &&
    (next.text.length === 1 || DIGIT_LOOKALIKE_PATTERN.test(next.text));
  const isMisread =
    next.gap === 'none' && (isStrayLetter || NOISE_PATTERN.test(next.text));
  const startsUrlParameter = next.text === '&' && tokens[end + 2]?.text === '=';
  return startsUrlParameter || (!isMisread && !isQuantityUnit(next));
}

/** Returns every reading of every number on a line, ordered by start. */
export function findValueCandidates(
  tokens: readonly Token[],
): ValueCandidate[] {
  const candidates: ValueCandidate[] = [];
  for (let start = 0; start < tokens.length; start++) {
    if (tokens[start].type !== 'number') {
      continue;
    }
    const numerals = readNumerals(tokens, start);
    if (canStartValue(tokens, start)) {
      const dash = classifyDash(tokens, start);
      const prefix = readPrefix(
        tokens,
        dash || tokens[start - 1]?.text === '+' ? start - 1 : start,
      );
      for (const numeral of numerals) {
        if (canEndValue(tokens, numeral)) {
          candidates.push({
            numeral,
            dash,
            prefix,
            suffix: readSuffix(tokens, numeral.end),
          });
        }
      }
    }
    if (readMark(tokens, start + 1) === 'degree') {
      // The minutes and seconds of this angle cannot begin another value.
      start = numerals[numerals.length - 1].end - 1;
    }
  }
  return candidates;
}

/** True for the pattern of a quadrant bearing, `N 45°30' E`. */
export function resemblesBearing({
  prefix,
  suffix,
  numeral,
}: ValueCandidate): boolean {
  return (
    numeral.notation !== 'metres' &&
    prefix?.axis === 'lat' &&
    prefix.isCompass &&
    suffix?.axis === 'lng' &&
    suffix.isCompass
  );
}
