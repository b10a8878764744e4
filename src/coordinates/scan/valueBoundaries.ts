import {isInteger} from '../value/numeral';
import type {Numeral} from '../value/numeral';
import {readMark} from '../value/readMarkedAngles';
import type {Token} from '../value/token';
import {isIdeograph} from './line';
import {
  isBearingWord,
  isFiller,
  isMetreUnit,
  isQuantityUnit,
  isQuantityWord,
} from './vocabulary';

const DIGIT_LOOKALIKE_PATTERN = /^[BDGIOQSZbgilo]{1,2}$/;
const NOISE_PATTERN = /^[#?$%&@!^\\°\ufffd]$/;

/** False if a misread character touches the number's start, or a word rules it out. */
export function canStartValue(
  tokens: readonly Token[],
  start: number,
): boolean {
  if (start === 0 || tokens[start - 1].axisWord) {
    return true;
  }
  const previous = tokens[start - 1];
  const isMisread =
    NOISE_PATTERN.test(previous.text) ||
    DIGIT_LOOKALIKE_PATTERN.test(previous.text);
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
  const mark =
    end + 1 < tokens.length &&
    tokens[end + 1].gap === 'none' &&
    tokens[end + 1].mark;
  const isCutShort =
    tokens[end].type === 'number' ||
    (tokens[end - 1].type === 'number' && tokens[end].gap === 'none');
  return (
    isCutShort &&
    (mark === 'second' ||
      (mark === 'minute' && !/^\d{3}/.test(tokens[end + 2]?.text ?? '')))
  );
}

/** True for the O of `55.2O00`, which is a misread digit and not a hemisphere. */
function splitsDigits(tokens: readonly Token[], index: number): boolean {
  const next = tokens.at(index + 1);
  return (
    next?.gap === 'none' &&
    isInteger(next.text) &&
    DIGIT_LOOKALIKE_PATTERN.test(tokens[index].text) &&
    !readMark(tokens, index + 2) &&
    tokens[index + 2]?.text !== ':'
  );
}

/** False if a misread character touches the number's end, or a unit rules it out. */
export function canEndValue(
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
  if (next.text === ',' || (next.axisWord && notation === 'marked')) {
    return true;
  }
  if (isMetreUnit(next)) {
    return notation === 'metres';
  }
  const isStrayLetter =
    next.type === 'word' &&
    !next.axisWord &&
    !isIdeograph(next) &&
    (next.text.length === 1 || DIGIT_LOOKALIKE_PATTERN.test(next.text));
  const isMisread =
    next.gap === 'none' &&
    (isStrayLetter ||
      (notation !== 'marked' && splitsDigits(tokens, end)) ||
      NOISE_PATTERN.test(next.text));
  const startsUrlParameter =
    '?&'.includes(next.text) && tokens[end + 2]?.text === '=';
  return startsUrlParameter || (!isMisread && !isQuantityUnit(next));
}
