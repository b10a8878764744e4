import type {Direction, GeoAxis} from '../tableSchema';
import {getOtherAxis} from '../value/axisWords';
import type {Numeral} from '../value/numeral';
import {joinTokens} from '../value/tokenize';
import type {Token} from '../value/token';
import type {ValueCandidate} from './findValueCandidates';
import type {TokenRange} from './line';
import type {Affix} from './readAffix';
import {dropUnconfirmedAffixes} from './unconfirmedAffixes';
import type {LineStyle} from './unconfirmedAffixes';

/** A coordinate on a line. The range includes its sign and its axis words. */
export interface ScannedValue extends TokenRange {
  numeral: Numeral;
  axis: GeoAxis | undefined;
  direction: Direction | undefined;
  isNegative: boolean;
  hasAmbiguousDash: boolean;
}

const MAX_AFFIX_SCORE = 10;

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
