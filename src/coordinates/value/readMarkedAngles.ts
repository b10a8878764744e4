import {countIntegerDigits, createAngle, isInteger} from './numeral';
import type {Numeral} from './numeral';
import type {Mark, Token} from './token';

interface Part {
  text: string;
  mark: Mark | undefined;
  end: number;
}

/** Reads the letters that are marks only in context: `5o12'`, `5d12m30s`, `5° 12 mn 30 s`. */
function readLetterMark(
  tokens: readonly Token[],
  index: number,
): Mark | undefined {
  const {text, gap} = tokens[index];
  const previousMark = tokens[index - 2]?.text.toLowerCase();
  switch (text) {
    case 'd':
    case 'D':
      return gap === 'none' ? 'degree' : undefined;
    case 'o':
      return tokens[index + 2]?.text === "'" ? 'degree' : undefined;
    case 'm':
    case 'M':
      return previousMark === 'd' ? 'minute' : undefined;
    case 'mn':
      return previousMark === '°' ? 'minute' : undefined;
    case 's':
      return /^m(?:i?n)?$/.test(previousMark) ? 'second' : undefined;
    case 'S':
      return previousMark === 'm' && tokens[index + 1]?.axisWord?.direction
        ? 'second'
        : undefined;
    default:
      return undefined;
  }
}

export function readMark(
  tokens: readonly Token[],
  index: number,
): Mark | undefined {
  if (index < 0 || index >= tokens.length) {
    return undefined;
  }
  const {type, text, mark} = tokens[index];
  return type === 'word' && (text.length === 1 || text === 'mn')
    ? readLetterMark(tokens, index)
    : mark;
}

function isDecimalMark(token: Token | undefined): boolean {
  return token?.text === '.' || token?.text === ',';
}

/** Finds decimals printed after their mark: `09'.63`, `58",4`, `30"237`. */
function findFractionIndex(
  tokens: readonly Token[],
  index: number,
  mark: Mark,
): number | undefined {
  const hasDecimalMark = isDecimalMark(tokens[index]);
  const digitsIndex = hasDecimalMark ? index + 1 : index;
  const digits = tokens[digitsIndex];
  const isFraction =
    (hasDecimalMark || mark === 'second') &&
    digits?.gap === 'none' &&
    isInteger(digits.text) &&
    (readMark(tokens, digitsIndex + 1) ?? mark) === mark &&
    readMark(tokens, digitsIndex + 1) !== 'degree';
  return isFraction ? digitsIndex : undefined;
}

function readPart(tokens: readonly Token[], index: number): Part {
  const {text} = tokens[index];
  const mark = readMark(tokens, index + 1);
  if (!mark) {
    return {text, mark, end: index + 1};
  }
  if (tokens[index + 1].type === 'word') {
    return {
      text,
      mark,
      end: index + (isDecimalMark(tokens[index + 2]) ? 3 : 2),
    };
  }
  const fractionIndex =
    index + 2 < tokens.length
      ? findFractionIndex(tokens, index + 2, mark)
      : undefined;
  return fractionIndex !== undefined && isInteger(text)
    ? {
        text: `${text}.${tokens[fractionIndex].text}`,
        mark,
        end: fractionIndex + 1,
      }
    : {text, mark, end: index + 2};
}

/** True for the "and" of "3 minutes and 7 seconds". */
function joinsSpeltOutParts(tokens: readonly Token[], index: number): boolean {
  return (
    /^(?:and|en|et|y|e|dan)$/.test(tokens[index]?.key ?? '') &&
    tokens[index + 2]?.type === 'word'
  );
}

function readNextPart(
  tokens: readonly Token[],
  previous: Part,
): Part | undefined {
  const hasSeparator =
    previous.mark &&
    (isDecimalMark(tokens[previous.end]) ||
      joinsSpeltOutParts(tokens, previous.end));
  const index = previous.end + (hasSeparator ? 1 : 0);
  if (tokens[index]?.type !== 'number') {
    return undefined;
  }
  const part = readPart(tokens, index);
  if (part.mark) {
    return part.mark === 'degree' ? undefined : part;
  }
  return !hasSeparator && isInteger(previous.text) ? part : undefined;
}

function createMarkedAngle(parts: readonly Part[], start: number): Numeral {
  const texts = parts.map(part => part.text);
  const {end} = parts[parts.length - 1];
  if (parts.length === 2 && countIntegerDigits(texts[1]) === 4) {
    // The minute mark is lost: 23°5733.084.
    return createAngle(
      'marked',
      [texts[0], texts[1].slice(0, 2), texts[1].slice(2)],
      start,
      end,
    );
  }
  const angle = createAngle('marked', texts, start, end);
  const lacksMinutes = parts.length === 2 && parts[1].mark === 'second';
  return lacksMinutes ? {...angle, magnitude: NaN} : angle;
}

/**
 * Reads an angle that has marks. A detached last part with no mark may belong
 * to the next column, so the angle is then returned both with and without it.
 */
export function readMarkedAngles(
  tokens: readonly Token[],
  start: number,
): Numeral[] {
  const degrees = readPart(tokens, start);
  const minutes = readNextPart(tokens, degrees);
  const isMarked = degrees.mark
    ? degrees.mark === 'degree'
    : minutes?.mark === 'minute';
  if (!isMarked) {
    return [];
  }
  const seconds = minutes && readNextPart(tokens, minutes);
  const parts = minutes ? [degrees, minutes] : [degrees];
  if (seconds) {
    parts.push(seconds);
  }
  const lastPart = parts[parts.length - 1];
  const angles = [createMarkedAngle(parts, start)];
  if (!lastPart.mark && tokens[lastPart.end - 1].gap !== 'none') {
    angles.push(createMarkedAngle(parts.slice(0, -1), start));
  }
  return angles;
}
