import type {Direction, GeoAxis} from '../tableSchema';
import {getOtherAxis} from '../value/axisWords';
import type {Numeral} from '../value/numeral';
import {joinTokens} from '../value/tokenize';
import type {Token} from '../value/token';
import type {ValueCandidate} from './findValueCandidates';
import type {TokenRange} from './line';
import type {Affix} from './readAffix';

/** A coordinate on a line. The range includes its sign and its axis words. */
export interface ScannedValue extends TokenRange {
  numeral: Numeral;
  axis: GeoAxis | undefined;
  direction: Direction | undefined;
  isNegative: boolean;
  hasAmbiguousDash: boolean;
}

interface LineStyle {
  /** Returns the letters that stand alone anywhere on the page. */
  getPageLetters: () => ReadonlySet<string>;
  endsWithSuffix: boolean;
}

const MAX_AFFIX_SCORE = 10;
/** In tokens, from a corner's label to the end of its position. */
const MAX_LABEL_OFFSET = 30;

function keepOnAxis(
  affix: Affix | undefined,
  axis: GeoAxis | undefined,
): Affix | undefined {
  return affix?.axis === axis ? affix : undefined;
}

/** Attaches the affixes of `candidate` that name `axis`. */
export function attachAffixes(
  candidate: ValueCandidate,
  axis: GeoAxis | undefined,
  prefersPrefix = false,
): ScannedValue {
  const {numeral, dash} = candidate;
  let prefix = keepOnAxis(candidate.prefix, axis);
  let suffix = keepOnAxis(candidate.suffix, axis);
  if (prefix?.direction && suffix?.direction) {
    [prefix, suffix] = prefersPrefix
      ? [prefix, undefined]
      : [undefined, suffix];
  }
  const direction = suffix?.direction ?? prefix?.direction;
  const isNegative = dash === 'minus' || (dash === 'joined' && !direction);
  return {
    numeral,
    axis: prefix || suffix ? axis : undefined,
    direction,
    isNegative,
    hasAmbiguousDash: dash === 'detached' && !direction,
    start: prefix?.outerIndex ?? numeral.start - Number(isNegative),
    end: suffix ? suffix.outerIndex + 1 : numeral.end,
  };
}

export function scoreAffixes(
  {prefix, suffix}: ValueCandidate,
  axis: GeoAxis,
): number {
  return Math.max(
    prefix?.axis === axis ? MAX_AFFIX_SCORE - prefix.distance : 0,
    suffix?.axis === axis ? MAX_AFFIX_SCORE - suffix.distance : 0,
  );
}

/** True for the E of corners D, E and F, and for a corner that is called North. */
function isCornerName(
  word: string,
  {isCompass, outerIndex}: Affix,
  {getPageLetters}: LineStyle,
): boolean {
  if (word.length > 1) {
    return isCompass && outerIndex === 0;
  }
  const isRomanTen =
    word === 'X' && outerIndex === 0 && getPageLetters().has('V');
  return (
    isRomanTen ||
    [-1, 1].some(offset =>
      getPageLetters().has(String.fromCharCode(word.charCodeAt(0) + offset)),
    )
  );
}

/** True for the E of the side `E-F`, and for an E that follows the position of corner D. */
function namesAdjacentCorner(tokens: readonly Token[], index: number): boolean {
  const {text} = tokens[index];
  const next = tokens.at(index + 1);
  const startsLongerName =
    next?.gap === 'none' && (next.type === 'number' || next.text === '-');
  const previousLetter = String.fromCharCode(text.charCodeAt(0) - 1);
  const followsLabel = tokens
    .slice(Math.max(0, index - MAX_LABEL_OFFSET), index)
    .some(token => token.text === previousLetter && token.gap !== 'none');
  return text.length === 1 && (startsLongerName || followsLabel);
}

/** Drops an outer word that the other value does not confirm: a label, or a remark. */
function dropUnconfirmedAffixes(
  tokens: readonly Token[],
  first: ValueCandidate,
  second: ValueCandidate,
  style: LineStyle,
): [ValueCandidate, ValueCandidate] {
  if (first.suffix || second.prefix) {
    return [first, second];
  }
  const {prefix} = first;
  const {suffix} = second;
  const isLabel =
    prefix && isCornerName(tokens[prefix.outerIndex].text, prefix, style);
  // "Lat/Long:" names both axes.
  const isCaption =
    prefix &&
    tokens
      .slice(Math.max(0, prefix.outerIndex - 3), prefix.outerIndex)
      .some(token => token.axisWord);
  const next = suffix && tokens[suffix.outerIndex + 1];
  const isRemark =
    suffix?.isCompass &&
    suffix.distance > 0 &&
    next !== undefined &&
    next.type !== 'symbol' &&
    !(suffix.distance === 1 && next.gap === 'cell');
  const isOtherCorner =
    suffix &&
    suffix.distance > 0 &&
    namesAdjacentCorner(tokens, suffix.outerIndex);
  return [
    isLabel || isCaption ? {...first, prefix: undefined} : first,
    isRemark || isOtherCorner ? {...second, suffix: undefined} : second,
  ];
}

/**
 * Decides which words belong to which value. In `N 5° W 55°` and `5° N 55° W`
 * the middle letter goes to the value that leaves both on different axes.
 */
export function attachPairAffixes(
  tokens: readonly Token[],
  candidates: [ValueCandidate, ValueCandidate],
  style: LineStyle,
): [ScannedValue, ScannedValue] {
  const [first, second] = dropUnconfirmedAffixes(
    tokens,
    candidates[0],
    candidates[1],
    style,
  );
  const latFirstScore =
    scoreAffixes(first, 'lat') + scoreAffixes(second, 'lng');
  const lngFirstScore =
    scoreAffixes(first, 'lng') + scoreAffixes(second, 'lat');
  let firstAxis: GeoAxis = latFirstScore > lngFirstScore ? 'lat' : 'lng';
  if (latFirstScore === lngFirstScore) {
    firstAxis =
      (style.endsWithSuffix ? first.suffix : first.prefix)?.axis ?? 'lat';
  }
  const firstValue = attachAffixes(first, firstAxis);
  const usesPrefixes =
    firstValue.direction !== undefined && firstValue.end === first.numeral.end;
  return [
    firstValue,
    attachAffixes(second, getOtherAxis(firstAxis), usesPrefixes),
  ];
}

/** Returns the value as self-contained text, with its hemisphere as one letter. */
export function formatScannedValue(
  tokens: readonly Token[],
  {numeral, isNegative, direction}: ScannedValue,
): string {
  const hasPlus = numeral.start > 0 && tokens[numeral.start - 1].text === '+';
  const sign = isNegative ? '-' : '+'.repeat(Number(hasPlus));
  return (
    sign +
    joinTokens(tokens, numeral.start, numeral.end) +
    (direction ? ` ${direction}` : '')
  );
}

/** Returns a signed number that is comparable between the rows of one table. */
export function getSignedMagnitude({
  numeral,
  isNegative,
  direction,
}: Pick<ScannedValue, 'numeral' | 'isNegative' | 'direction'>): number {
  const isSouthOrWest =
    numeral.notation !== 'metres' &&
    (direction === 'S' || direction === 'W' || direction === 'O');
  return isNegative || isSouthOrWest ? -numeral.magnitude : numeral.magnitude;
}
