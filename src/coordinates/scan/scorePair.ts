import {isUtmRange} from '../grid/zones';
import type {Numeral} from '../value/numeral';
import {MIN_GRID_VALUE_M} from '../value/numeral';
import type {Token} from '../value/token';

/** The score of two numbers that cannot be one position. */
export const NOT_A_PAIR = -Infinity;

const SHORT_DECIMAL_PATTERN = /^(?:\d\d?|1[0-7]\d)[.,]\d{3}$/;

/** How strongly the notation alone suggests a coordinate, from 0 to 5. */
export function scoreAngle({
  notation,
  partCount,
  decimalCount,
}: Numeral): number {
  switch (notation) {
    case 'marked':
      return partCount > 1 || decimalCount > 0 ? 5 : 2;
    case 'decimal':
      return [0, 1, 1, 2][decimalCount] ?? 3.5;
    case 'spaced':
      if (partCount === 3) {
        return 3;
      }
      return decimalCount > 0 ? 2.5 : 0.5;
    default:
      return 2;
  }
}

function areCompatibleAngles(first: Numeral, second: Numeral): boolean {
  if (first.notation === second.notation) {
    return first.notation === 'marked' || first.partCount === second.partCount;
  }
  const [marked, other] =
    first.notation === 'marked' ? [first, second] : [second, first];
  if (marked.notation !== 'marked' || other.notation === 'packed') {
    return false;
  }
  // Beside a bearing, `120.50` is its distance and `1-2` the corners that it joins.
  return other.notation === 'decimal'
    ? other.decimalCount >= 4
    : other.partCount === marked.partCount &&
        (other.partCount === 3 || other.decimalCount > 0);
}

function scoreAngles(first: Numeral, second: Numeral): number {
  if (!areCompatibleAngles(first, second)) {
    return NOT_A_PAIR;
  }
  const invalidCount =
    Number(!(first.magnitude <= 180)) + Number(!(second.magnitude <= 180));
  if (invalidCount === 2 && first.notation !== 'marked') {
    return NOT_A_PAIR;
  }
  return (
    scoreAngle(first) +
    scoreAngle(second) -
    0.5 * invalidCount -
    Number(first.partCount !== second.partCount)
  );
}

function spansCells(tokens: readonly Token[], {start, end}: Numeral): boolean {
  return tokens[start].cellIndex !== tokens[end - 1].cellIndex;
}

/** True for the `739.874` of a cell `9 739.874`. Only the first cell can hold a label. */
function skipsThousands(tokens: readonly Token[], {start}: Numeral): boolean {
  const {cellIndex, gap, text} = tokens[start];
  return (
    cellIndex > 0 &&
    gap === 'space' &&
    tokens[start - 1].gap === 'cell' &&
    /^\d{1,3} \d{3}[.,]/.test(`${tokens[start - 1].text} ${text}`)
  );
}

function scoreMetres(
  tokens: readonly Token[],
  first: Numeral,
  second: Numeral,
): number {
  const fitsUtm =
    isUtmRange(first.magnitude, second.magnitude) ||
    isUtmRange(second.magnitude, first.magnitude);
  const areLarge =
    Math.min(first.magnitude, second.magnitude) >= MIN_GRID_VALUE_M;
  if (
    !(fitsUtm || areLarge) ||
    skipsThousands(tokens, first) ||
    [first, second].every(({start}) =>
      SHORT_DECIMAL_PATTERN.test(tokens[start].text),
    )
  ) {
    return NOT_A_PAIR;
  }
  const splitCount =
    Number(spansCells(tokens, first)) + Number(spansCells(tokens, second));
  return (areLarge ? 5 : 1) + (fitsUtm ? 1.5 : 0) - 2 * splitCount;
}

/** Scores two adjacent numbers as a position, by their notation alone. */
export function scorePair(
  tokens: readonly Token[],
  first: Numeral,
  second: Numeral,
): number {
  const isGrid = first.notation === 'metres';
  if (isGrid !== (second.notation === 'metres')) {
    return NOT_A_PAIR;
  }
  const score = isGrid
    ? scoreMetres(tokens, first, second)
    : scoreAngles(first, second);
  return score + Number(first.decimalCount === second.decimalCount);
}
