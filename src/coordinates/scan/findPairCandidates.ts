import type {Unit} from '../tableSchema';
import type {Token} from '../value/token';
import {attachPairAffixes} from './attachAffixes';
import type {ScannedValue} from './attachAffixes';
import {resemblesBearing} from './findValueCandidates';
import type {ValueCandidate} from './findValueCandidates';
import type {Line, TokenRange} from './line';
import {NOT_A_PAIR, scorePair} from './scorePair';
import {isConjunction, isFiller} from './vocabulary';

/** Two adjacent values that may be a position. Candidates overlap. */
export interface PairCandidate extends TokenRange {
  line: Line;
  values: [ScannedValue, ScannedValue];
  unit: Unit;
  score: number;
  /** The distance to the nearest similar candidate on the page. */
  neighborDistanceM: number;
}

const MAX_GAP_TOKEN_COUNT = 12;
/** Indexed by how many of the two values have an axis word. */
const AXIS_WORD_SCORES = [0, -0.25, 5];
const BEARING_PENALTY = 3;

/** A Garmin shows a position as `36M 0407945 UTM 9670614`. */
function isSeparator(token: Token): boolean {
  return token.type === 'symbol'
    ? token.text !== '?'
    : token.axisWord !== undefined ||
        isFiller(token) ||
        isConjunction(token) ||
        token.key === 'utm';
}

function skipSeparators(tokens: readonly Token[], start: number): number {
  let index = start;
  while (
    index < tokens.length &&
    index < start + MAX_GAP_TOKEN_COUNT &&
    tokens[index].type !== 'number' &&
    isSeparator(tokens[index])
  ) {
    index++;
  }
  return index;
}

/** A row most often holds one label and then its position. */
function scorePlacement(
  tokens: readonly Token[],
  start: number,
  end: number,
): number {
  const leadingNumberCount =
    start > MAX_GAP_TOKEN_COUNT
      ? Infinity
      : tokens.slice(0, start).filter(token => token.type === 'number').length;
  const hasLetterLabel =
    start > 1 && /^[A-Z]$/.test(tokens[0].text) && tokens[1].gap !== 'none';
  const labelCount = leadingNumberCount + Number(hasLetterLabel);
  const leadingScore = start === 0 ? 0.5 : 0.75 * Number(labelCount <= 1);
  return (
    leadingScore +
    (end < tokens.length && tokens[end].type === 'number' ? 0 : 0.2)
  );
}

function contradictsPair(
  tokens: readonly Token[],
  [first, second]: ValueCandidate[],
  values: ScannedValue[],
): boolean {
  const hasTwoInnerWords =
    first.suffix &&
    second.prefix?.isCompass &&
    first.suffix.outerIndex < second.prefix.outerIndex;
  if (
    hasTwoInnerWords &&
    (resemblesBearing(first) || resemblesBearing(second))
  ) {
    return true;
  }
  if (values[0].axis && values[1].axis) {
    return (
      first.numeral.notation === 'packed' &&
      !(values[0].direction && values[1].direction)
    );
  }
  // In 55.1O00 the letter is a misread digit.
  const next = tokens.at(values[1].end);
  const splitsNumber =
    next?.type === 'number' &&
    next.gap === 'none' &&
    second.numeral.notation !== 'marked';
  const repeatsAxis =
    (first.suffix !== undefined && first.suffix.axis === second.suffix?.axis) ||
    (first.prefix !== undefined && first.prefix.axis === second.prefix?.axis);
  return splitsNumber || repeatsAxis || first.numeral.notation === 'packed';
}

export function findPairCandidates(
  line: Line,
  candidates: readonly ValueCandidate[],
  getPageLetters: () => ReadonlySet<string>,
): PairCandidate[] {
  const {tokens} = line;
  const style = {
    getPageLetters,
    endsWithSuffix: candidates.at(-1)?.suffix !== undefined,
  };
  const pairs: PairCandidate[] = [];
  candidates.forEach((first, firstIndex) => {
    const secondStart = skipSeparators(tokens, first.numeral.end);
    for (
      let index = firstIndex + 1;
      index < candidates.length &&
      candidates[index].numeral.start <= secondStart;
      index++
    ) {
      const second = candidates[index];
      const notationScore =
        second.numeral.start === secondStart
          ? scorePair(tokens, first.numeral, second.numeral)
          : NOT_A_PAIR;
      if (notationScore === NOT_A_PAIR) {
        continue;
      }
      const values = attachPairAffixes(tokens, [first, second], style);
      if (contradictsPair(tokens, [first, second], values)) {
        continue;
      }
      const [{start}, {end}] = values;
      const score =
        notationScore +
        AXIS_WORD_SCORES[
          Number(values[0].axis !== undefined) +
            Number(values[1].axis !== undefined)
        ] +
        scorePlacement(tokens, start, end) -
        (resemblesBearing(first) && values[0].axis === 'lng'
          ? BEARING_PENALTY
          : 0);
      const unit = first.numeral.notation === 'metres' ? 'metres' : 'degrees';
      pairs.push({
        line,
        values,
        unit,
        start,
        end,
        score,
        neighborDistanceM: Infinity,
      });
    }
  });
  return pairs;
}
