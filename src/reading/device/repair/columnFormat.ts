import {findMode} from '../../../coordinates/collections';
import {
  convertToDigit,
  convertToLetter,
  DIGIT_LOOKALIKES,
  LETTER_LOOKALIKES,
} from './lookalikes';
import {isWellFormed} from './notation';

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

export function getShape(text: string): string {
  return text
    .replace(/^- ?/, '')
    .replace(/\d/g, '9')
    .replace(/[A-Za-z]/g, 'A');
}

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
  const countMarks = (value: string) =>
    value.match(/\d[.,](?=\d)/g)?.length ?? 0;
  return isWellFormed(text) && countMarks(text) > countMarks(shape);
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
  if (!match) {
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

function findCommonShape(texts: string[]): string | undefined {
  const shape =
    findMode(texts.filter(isWellFormed).map(getShape)) ??
    findMode(texts.map(getShape));
  // Where every cell has the same lookalike, a vote says nothing: its place decides.
  if (texts.every(text => /^-?[0Oo]+$/.test(text))) {
    return shape?.replace(/A/g, '9');
  }
  const hasHemisphere = [/\d\W*[" ]\W*[0Oo]\W*$/, /\d\W*[" ]\W*[5Ss]\W*$/].some(
    pattern => texts.every(text => pattern.test(text)),
  );
  return hasHemisphere ? shape?.replace(/9$/, 'A') : shape;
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
