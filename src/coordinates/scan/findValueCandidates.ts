import type {Numeral} from '../value/numeral';
import {readMark} from '../value/readMarkedAngles';
import {readNumerals} from '../value/readNumerals';
import type {Token} from '../value/token';
import {readPrefix, readSuffix} from './readAffix';
import type {Affix} from './readAffix';
import {canEndValue, canStartValue} from './valueBoundaries';

/** A number that may be a coordinate, with the words and the dash around it. */
export interface ValueCandidate {
  numeral: Numeral;
  /** `joined` is `A-15`, and `detached` is `A - 15`: either may be punctuation. */
  dash: 'minus' | 'joined' | 'detached' | undefined;
  prefix: Affix | undefined;
  suffix: Affix | undefined;
}

function classifyDash(
  tokens: readonly Token[],
  start: number,
): ValueCandidate['dash'] {
  const previousText = start > 0 ? tokens[start - 1].text : '';
  if (previousText !== '-') {
    // A faint minus is misread as ~ or _, and spreadsheets put negatives in brackets.
    const mayBeMinus =
      previousText === '~' ||
      previousText === '_' ||
      (previousText === '(' && tokens[start + 1]?.text === ')');
    return mayBeMinus ? 'detached' : undefined;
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
