import {
  convertToDigit,
  convertToLetter,
  DIGIT_LOOKALIKES,
  LETTER_LOOKALIKES,
} from './lookalikes';
import {isWellFormed} from './notation';
import {countDecimalMarks, findCommonShape, getShape} from './shape';

/** What most cells of a column have in common. */
export interface ColumnFormat {
  /** An unsigned cell with 9 for each digit and A for each letter: `99°99'99"A`. */
  shape: string;
  /** The column's cells, as first read. */
  texts: string[];
  /** Matches a cell of this shape that lost marks. Captures each digit and letter. */
  lostMarksPattern: RegExp;
  /** Matches a cell of this shape that gained marks. Captures the same. */
  extraMarksPattern: RegExp;
}

const MIN_CELL_COUNT = 3;
/** The share of a column's cells that must fit a shape for it to be the format. */
const MIN_FITTING_SHARE = 0.5;
/** Any punctuation or space, except a minus, which is never added or dropped. */
const MARK = '[^0-9A-Za-z\\u3400-\\u9fff-]';

/** The lowercase letters that no capital or digit is misread as. */
const LOWERCASE_PATTERN = /[abdefghmnqrt]/;

/** `markCount` quantifies each of the shape's marks; `filler` may follow each digit. */
function createPattern(
  shape: string,
  markCount: '*' | '+',
  filler: string,
): RegExp {
  const core = shape.replace(new RegExp(`^${MARK}+|${MARK}+$`, 'g'), '');
  const source = core.replace(new RegExp(`9|A|${MARK}+`, 'g'), token => {
    if (token === '9') {
      return `([0-9${DIGIT_LOOKALIKES}])${filler}`;
    }
    if (token === 'A') {
      return ` ?([A-Za-z${LETTER_LOOKALIKES}])`;
    }
    const marks = MARK + markCount;
    // A typewriter's degree mark is often read as a 0 or a 9.
    return token.startsWith('°') ? `(?:${marks}|[09o] ?)` : marks;
  });
  return new RegExp(`^${MARK}*(-?) ?${source}${MARK}*$`);
}

/** In a well-formed cell, such as 2.5 among 25s, an extra decimal mark is no speck. */
function hasOwnDecimalMark(text: string, shape: string): boolean {
  return (
    isWellFormed(text) && countDecimalMarks(text) > countDecimalMarks(shape)
  );
}

/**
 * Rewrites `text` with the column's marks, or returns undefined if it does not
 * fit. A mark may be restored or a speck dropped, but no mark is ever moved.
 */
export function applyFormat(
  text: string,
  format: ColumnFormat,
): string | undefined {
  const match =
    format.lostMarksPattern.exec(text) ??
    (hasOwnDecimalMark(text, format.shape)
      ? null
      : format.extraMarksPattern.exec(text));
  if (!match || (/°\d/.test(text) && !format.shape.includes('°'))) {
    return undefined;
  }
  const [, sign, ...chars] = match;
  let index = 0;
  return (
    sign +
    format.shape.replace(/[9A]/g, slot =>
      slot === '9'
        ? convertToDigit(chars[index++])
        : convertToLetter(chars[index++], /A\.?A/.test(format.shape)),
    )
  );
}

/** Returns undefined for a column of words, or one whose cells share no shape. */
export function inferColumnFormat(texts: string[]): ColumnFormat | undefined {
  const readTexts = texts.filter(text => /[0-9A-Za-z]/.test(text));
  const shape = findCommonShape(readTexts);
  if (
    !shape ||
    readTexts.length < MIN_CELL_COUNT ||
    shape.includes('AAA') ||
    readTexts.some(
      text => LOWERCASE_PATTERN.test(text) && getShape(text) === shape,
    )
  ) {
    return undefined;
  }
  const format = {
    shape,
    texts,
    lostMarksPattern: createPattern(shape, '*', ''),
    extraMarksPattern: createPattern(shape, '+', `${MARK}?`),
  };
  const fittingCount = readTexts.filter(text =>
    applyFormat(text, format),
  ).length;
  return fittingCount >= MIN_FITTING_SHARE * readTexts.length
    ? format
    : undefined;
}
