import type {Direction, PrintedZone} from '../tableSchema';
import type {Numeral} from './numeral';
import {MIN_EASTING_M} from './numeral';
import {readNumerals} from './readNumerals';
import {tokenizeCells} from './tokenize';
import type {Token} from './token';

/** One coordinate. `310,840` has both readings; the table decides between them. */
export interface ParsedValue {
  angle: Numeral | undefined;
  metres: Numeral | undefined;
  sign: 1 | -1 | undefined;
  direction: Direction | undefined;
  zone: PrintedZone | undefined;
}

const BAND_PATTERN = /^[C-HJ-NP-X]$/i;
const IGNORED_AFFIX_PATTERN = /^(?:[.,;:=()]|m|mts?|met(?:er|re|ro)s?)$/i;

/** Reads a zone such as `21N` or `35 L` at `index`. */
export function readZone(
  tokens: readonly Token[],
  index: number,
): PrintedZone | undefined {
  const letter = tokens[index + 1]?.text ?? '';
  if (index < 0 || !BAND_PATTERN.test(letter)) {
    return undefined;
  }
  const number = Number(tokens[index].text);
  return Number.isInteger(number) && number >= 1 && number <= 60
    ? {number, letter: letter.toUpperCase()}
    : undefined;
}

function readAffixes(
  tokens: readonly Token[],
  {start, end}: Numeral,
): Pick<ParsedValue, 'sign' | 'direction'> | null {
  let sign: ParsedValue['sign'];
  let direction: Direction | undefined;
  for (let index = 0; index < tokens.length; index++) {
    if (index >= start && index < end) {
      continue;
    }
    const {text, axisWord} = tokens[index];
    if (index < start && !sign && (text === '-' || text === '+')) {
      sign = text === '-' ? -1 : 1;
    } else if (
      axisWord?.direction &&
      direction &&
      axisWord.direction !== direction
    ) {
      return null;
    } else if (axisWord) {
      direction = axisWord.direction ?? direction;
    } else if (
      !IGNORED_AFFIX_PATTERN.test(text) ||
      isLeadingDecimalMark(tokens, index, start)
    ) {
      return null;
    }
  }
  return {sign, direction};
}

/** In `.5` a digit may be lost, so the mark must not be skipped as punctuation. */
function isLeadingDecimalMark(
  tokens: readonly Token[],
  index: number,
  start: number,
): boolean {
  return (
    index === start - 1 &&
    '.,'.includes(tokens[index].text) &&
    tokens[index - 1]?.type !== 'word'
  );
}

function parseTokens(tokens: readonly Token[]): ParsedValue | null {
  const start = tokens.findIndex(token => token.type === 'number');
  const numerals = start < 0 ? [] : readNumerals(tokens, start);
  const end = Math.max(...numerals.map(numeral => numeral.end));
  const longest = numerals.filter(numeral => numeral.end === end);
  const affixes = longest.length > 0 && readAffixes(tokens, longest[0]);
  if (!affixes) {
    return null;
  }
  return {
    angle: longest.find(
      ({notation}) =>
        notation !== 'metres' && (notation !== 'packed' || affixes.direction),
    ),
    metres: longest.find(({notation}) => notation === 'metres'),
    sign: affixes.sign,
    direction: affixes.direction,
    zone: undefined,
  };
}

function parseWithZone(
  tokens: readonly Token[],
  zoneIndex: number,
): ParsedValue | null {
  const zone = readZone(tokens, zoneIndex);
  const value =
    zone &&
    parseTokens([
      ...tokens.slice(0, zoneIndex),
      ...tokens.slice(zoneIndex + 2),
    ]);
  return value?.metres && value.metres.magnitude >= MIN_EASTING_M
    ? {...value, angle: undefined, zone}
    : null;
}

/** Parses the whole of `text` as one coordinate, or returns null. */
export function parseValue(text: string): ParsedValue | null {
  const tokens = tokenizeCells([text]);
  const value = parseTokens(tokens);
  if (value) {
    return value;
  }
  const gridTokens = tokens.filter(
    token => !/^(?:utm|zon[ae])$/i.test(token.text),
  );
  return (
    parseWithZone(gridTokens, 0) ??
    parseWithZone(gridTokens, gridTokens.length - 2)
  );
}
