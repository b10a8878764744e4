import {countIntegerDigits, isInteger} from './numeral';
import type {Numeral} from './numeral';
import type {Token} from './token';

/** Gauss-Krüger eastings with a zone prefix, the longest values, have 8 digits. */
const MAX_GRID_VALUE_M = 1e8;
const PLAIN_PATTERN = /^(\d+)(?:[.,](\d+))?$/;
/** Finer than a tenth of a millimetre: such a number is in degrees. */
const DEGREES_PATTERN = /^\d{1,3}[.,]\d{5}/;
const GROUPED_PATTERNS = [
  // Millions: 8.868.396,331 and 9 302,304.065, but not 61 739.874
  /^((?:\d{1,2}(?: \d{3} |\.\d{3}\.|,\d{3},)|(?:\d|10) \d{3}[.,])\d{3})(?:[.,](\d+))?$/,
  // Thousands: 310,840 and 681.276.54
  /^(\d{1,3}[ .,]\d{3})(?:[.,](\d+))?$/,
];

function createMetres(
  text: string,
  start: number,
  end: number,
): Numeral | undefined {
  const match =
    GROUPED_PATTERNS[0].exec(text) ??
    GROUPED_PATTERNS[1].exec(text) ??
    PLAIN_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const fraction = match[2] ?? '';
  const magnitude = Number(`${match[1].replace(/\D/g, '')}.${fraction}`);
  return magnitude < MAX_GRID_VALUE_M
    ? {
        notation: 'metres',
        start,
        end,
        magnitude,
        partCount: 1,
        decimalCount: fraction.length,
      }
    : undefined;
}

/**
 * Returns each reading of the number at `start` as metres, shortest first.
 * Groups of thousands may be separated by spaces or apostrophes.
 */
export function readMetres(tokens: readonly Token[], start: number): Numeral[] {
  if (DEGREES_PATTERN.test(tokens[start].text)) {
    return [];
  }
  const readings: Numeral[] = [];
  let text = tokens[start].text;
  let reading = createMetres(text, start, start + 1);
  while (reading) {
    readings.push(reading);
    const lastGroup = tokens[reading.end - 1].text;
    const index = reading.end + (tokens[reading.end]?.text === "'" ? 1 : 0);
    const hasNextGroup =
      tokens[index]?.type === 'number' &&
      lastGroup.length <= 3 &&
      isInteger(lastGroup) &&
      countIntegerDigits(tokens[index].text) === 3;
    if (!hasNextGroup) {
      break;
    }
    text += ` ${tokens[index].text}`;
    reading = createMetres(text, start, index + 1);
  }
  return readings;
}
