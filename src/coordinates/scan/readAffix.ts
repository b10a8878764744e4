import type {Direction, GeoAxis} from '../tableSchema';
import type {AxisWord} from '../value/axisWords';
import type {Token} from '../value/token';
import {isCornerWord, isFiller} from './vocabulary';

/** The axis words on one side of a number, such as `Long. W` or `X =`. */
export interface Affix {
  axis: GeoAxis;
  direction: Direction | undefined;
  /** True for a bare compass word, which may also be a label or part of a bearing. */
  isCompass: boolean;
  /** The index of the word that is farthest from the number. */
  outerIndex: number;
  /** From 0, joined to the number, upwards. */
  distance: number;
}

const GAP_DISTANCES = {none: 0, space: 1, cell: 2};
const MAX_TOKEN_COUNT = 8;
const HEIGHT_CONTEXT_PATTERN = /^[xy]$|polygon|string/i;
const LOWERCASE_PARTNERS: Record<string, RegExp> = {
  e: /^[ns]$/,
  o: /^[nsz]$/,
  x: /^y$/,
  y: /^x$/,
};

/**
 * Rejects letters that are something else here: `e` and `y` (and), `o` (the),
 * `Z` (height), and the label in `Point E: x = 253542`.
 */
function getAxisWord(
  tokens: readonly Token[],
  index: number,
): AxisWord | undefined {
  const {text, gap, axisWord} = tokens[index];
  const isLabel =
    axisWord &&
    text.length === 1 &&
    tokens.at(index + 1)?.text === ':' &&
    isCornerWord(tokens[index - 1]) &&
    tokens.at(index + 2)?.type === 'word';
  if (isLabel) {
    return undefined;
  }
  if (!axisWord || !'eoxyzZ'.includes(text)) {
    return axisWord;
  }
  const hasNearby = (pattern: RegExp) =>
    tokens
      .slice(Math.max(0, index - MAX_TOKEN_COUNT), index + MAX_TOKEN_COUNT)
      .some(token => pattern.test(token.text));
  if (text === 'z' || text === 'Z') {
    return hasNearby(HEIGHT_CONTEXT_PATTERN) ? undefined : axisWord;
  }
  const isAxis =
    gap === 'none' ||
    /^[=:]/.test(tokens[index + 1]?.text ?? '') ||
    hasNearby(LOWERCASE_PARTNERS[text]);
  return isAxis ? axisWord : undefined;
}

/** True for the commas of `4007.38,N,07407.38,W`. */
function isFieldComma(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index].text === ',' &&
    tokens[index + 1]?.gap === 'none' &&
    (tokens[index + 2]?.text ?? ',') === ','
  );
}

function readAffix(
  tokens: readonly Token[],
  firstIndex: number,
  step: 1 | -1,
): Affix | undefined {
  let affix: Affix | undefined;
  let hasAxisName = false;
  for (
    let count = 0, index = firstIndex;
    count < MAX_TOKEN_COUNT &&
    index >= 0 &&
    index < tokens.length &&
    tokens[index].type !== 'number';
    count++, index += step
  ) {
    const word = getAxisWord(tokens, index);
    if (!word) {
      if (isFiller(tokens[index]) || isFieldComma(tokens, index)) {
        continue;
      }
      break;
    }
    if (
      affix &&
      (word.axis !== affix.axis ||
        (word.direction ? affix.direction : hasAxisName))
    ) {
      break;
    }
    hasAxisName ||= !word.direction;
    affix = {
      axis: word.axis,
      direction: word.direction ?? affix?.direction,
      isCompass: !affix && word.kind === 'compass',
      outerIndex: index,
      distance: affix?.distance ?? measureDistance(tokens, index, step),
    };
  }
  return affix;
}

/** A word before `:` or `=` belongs to the number that follows it. */
function measureDistance(
  tokens: readonly Token[],
  index: number,
  step: 1 | -1,
): number {
  const next: Token | undefined = tokens[index + 1];
  if (next?.text === ':' || next?.text === '=') {
    return step === 1 ? 3 : 0;
  }
  return GAP_DISTANCES[step === 1 ? tokens[index].gap : next.gap];
}

export function readPrefix(
  tokens: readonly Token[],
  start: number,
): Affix | undefined {
  // The letter of the label `1S` belongs to the number that it touches.
  const endsLabel =
    start > 1 &&
    tokens[start].gap !== 'none' &&
    tokens[start - 1].gap === 'none' &&
    tokens[start - 2].type === 'number';
  return endsLabel && tokens[start - 1].text.length === 1
    ? undefined
    : readAffix(tokens, start - 1, -1);
}

export function readSuffix(
  tokens: readonly Token[],
  end: number,
): Affix | undefined {
  return readAffix(tokens, end, 1);
}
