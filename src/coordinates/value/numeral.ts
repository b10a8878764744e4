export type Notation =
  /** `5°12'30"`, `5d12m30s`, `5.2°` */
  | 'marked'
  /** `5:12:30`, `5-12-30` */
  | 'delimited'
  /** `5.12.30` */
  | 'dotted'
  /** `5 12 30` */
  | 'spaced'
  /** `051230` */
  | 'packed'
  /** `5.2083`, `5` */
  | 'decimal'
  | 'metres';

/** One reading of the tokens from `start` up to, but excluding, `end`. */
export interface Numeral {
  notation: Notation;
  start: number;
  end: number;
  /** Unsigned degrees or metres. NaN if the minutes or seconds are invalid. */
  magnitude: number;
  /** 1 for degrees or metres alone, 2 with minutes, 3 with seconds. */
  partCount: number;
  /** The number of decimals in the last part. */
  decimalCount: number;
}

export const METRES_PER_DEGREE = 111_200;
/** Anything smaller is more likely a height or a distance. */
export const MIN_GRID_VALUE_M = 10_000;
export const MIN_EASTING_M = 100_000;

const ZERO_CHAR_CODE = 0x30;
const MAX_EXACT_DIGIT_COUNT = 15;
const PARTS_PER_DEGREE = [1, 60, 3600];

export function isInteger(text: string): boolean {
  return countIntegerDigits(text) === text.length;
}

export function countIntegerDigits(text: string): number {
  let count = 0;
  while (count < text.length && isDigit(text.charCodeAt(count))) {
    count++;
  }
  return count;
}

function isDigit(charCode: number): boolean {
  return charCode >= ZERO_CHAR_CODE && charCode <= ZERO_CHAR_CODE + 9;
}

/** Equals `Number(text)` with a point at `markIndex`, at a fraction of its cost. */
function parseDecimal(text: string, markIndex: number): number {
  if (text.length > MAX_EXACT_DIGIT_COUNT) {
    return Number(text.replace(',', '.'));
  }
  let mantissa = 0;
  let divisor = 1;
  for (let index = 0; index < text.length; index++) {
    if (index !== markIndex) {
      const charCode = text.charCodeAt(index);
      mantissa = isDigit(charCode)
        ? mantissa * 10 + (charCode - ZERO_CHAR_CODE)
        : NaN;
      divisor *= index > markIndex ? 10 : 1;
    }
  }
  return mantissa / divisor;
}

/** Builds an angle from the text of its degrees, minutes and seconds. */
export function createAngle(
  notation: Notation,
  parts: readonly string[],
  start: number,
  end: number,
): Numeral {
  let magnitude = 0;
  let decimalCount = 0;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    const digitCount = countIntegerDigits(part);
    const value = parseDecimal(part, digitCount);
    const followsFraction = decimalCount > 0;
    const isValid =
      index === 0 || (value < 60 && digitCount <= 2 && !followsFraction);
    magnitude += isValid ? value / PARTS_PER_DEGREE[index] : NaN;
    decimalCount = Math.max(0, part.length - digitCount - 1);
  }
  return {
    notation,
    start,
    end,
    magnitude,
    partCount: parts.length,
    decimalCount,
  };
}
