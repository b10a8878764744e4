import {countIntegerDigits, createAngle, isInteger} from './numeral';
import type {Numeral} from './numeral';
import {readMark} from './readMarkedAngles';
import type {Token} from './token';

const DECIMAL_PATTERN = /^\d{1,3}(?:[.,]\d+)?$/;
const DOTTED_PATTERN = /^(\d{1,3})\.(\d\d?)\.(\d\d?(?:[.,]\d+)?)$/;
const PACKED_MINUTES_PATTERN = /^(\d{2,3})(\d\d(?:[.,]\d+)?)$/;
const PACKED_SECONDS_PATTERN = /^(\d{2,3})(\d\d)(\d\d(?:[.,]\d+)?)$/;

function readSingleToken(text: string, start: number): Numeral | undefined {
  if (DECIMAL_PATTERN.test(text)) {
    return createAngle('decimal', [text], start, start + 1);
  }
  const dotted = DOTTED_PATTERN.exec(text);
  if (dotted) {
    return createAngle('dotted', dotted.slice(1), start, start + 1);
  }
  const packed =
    PACKED_MINUTES_PATTERN.exec(text) ?? PACKED_SECONDS_PATTERN.exec(text);
  const angle =
    packed && createAngle('packed', packed.slice(1), start, start + 1);
  return angle && angle.magnitude <= 180 ? angle : undefined;
}

function readDelimited(
  tokens: readonly Token[],
  start: number,
): Numeral | undefined {
  const delimiter = tokens[start + 1]?.text;
  if (delimiter !== ':' && delimiter !== '-') {
    return undefined;
  }
  const parts = [tokens[start].text];
  let end = start + 1;
  while (
    parts.length < 3 &&
    tokens[end]?.text === delimiter &&
    tokens[end].gap === 'none' &&
    tokens[end + 1]?.type === 'number' &&
    tokens[end + 1].gap === 'none'
  ) {
    parts.push(tokens[end + 1].text);
    end += 2;
  }
  return parts.length > 1
    ? createAngle('delimited', parts, start, end)
    : undefined;
}

function isSubdivision(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.type === 'number' &&
    countIntegerDigits(tokens[index].text) <= 2 &&
    isInteger(tokens[index - 1].text) &&
    readMark(tokens, index + 1) !== 'degree'
  );
}

function readSpaced(tokens: readonly Token[], start: number): Numeral[] {
  if (!isSubdivision(tokens, start + 1)) {
    return [];
  }
  const parts = [tokens[start].text, tokens[start + 1].text];
  const angles = [createAngle('spaced', parts, start, start + 2)];
  if (isSubdivision(tokens, start + 2)) {
    const end = start + (readMark(tokens, start + 3) === 'second' ? 4 : 3);
    angles.push(
      createAngle('spaced', [...parts, tokens[start + 2].text], start, end),
    );
  }
  return angles;
}

/** Returns each reading of the number at `start` as an angle with no marks. */
export function readUnmarkedAngles(
  tokens: readonly Token[],
  start: number,
): Numeral[] {
  const single = readSingleToken(tokens[start].text, start);
  if (!single) {
    return [];
  }
  if (single.notation !== 'decimal' || single.decimalCount > 0) {
    return [single];
  }
  const delimited = readDelimited(tokens, start);
  return delimited ? [delimited] : [single, ...readSpaced(tokens, start)];
}
