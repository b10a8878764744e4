import {UNREADABLE_CELL_TEXT} from '../../reading/transcript';
import type {
  PageRegion,
  TranscriptCell,
  TranscriptLine,
} from '../../reading/transcript';
import {tokenizeCells} from '../value/tokenize';
import type {Token} from '../value/token';
import {isCornerWord, isDetailHeading} from './vocabulary';

export interface Cell extends TranscriptCell {
  /** The region of the printed line that the cell is on. */
  region: PageRegion | undefined;
  startsLine: boolean;
}

/** A printed line, or the wrapped lines of one paragraph. */
export interface Line {
  cells: Cell[];
  tokens: Token[];
  isProse: boolean;
  /** True if `tokens` omits some of `cells`. */
  isMasked?: boolean;
}

/** The tokens from `start` up to, but excluding, `end`. */
export interface TokenRange {
  start: number;
  end: number;
}

/** Bounds the work on a heading, some of which is quadratic in its length. */
export const MAX_HEADING_TOKEN_COUNT = 400;

const MIN_PROSE_LETTER_COUNT = 20;
const LETTERS_PER_IDEOGRAPH = 2;
const MIN_ROW_DIGIT_COUNT = 3;
const MIN_DIGITS_PER_LETTER = 1.5;

export function isIdeograph(token: Token): boolean {
  return token.type === 'word' && token.text >= '\u4e00';
}

/** True for `Point Side Height North East`: headings with only spaces between them. */
function isUnsplitHeading(tokens: readonly Token[]): boolean {
  return (
    tokens.every(
      ({type, text}) => type !== 'number' && !/^[a-z]{2}/.test(text),
    ) &&
    tokens.filter(token => token.axisWord).length >= 2 &&
    (isCornerWord(tokens[0]) || tokens.some(isDetailHeading))
  );
}

/** A row with a long remark is not prose: its numbers have cells of their own. */
function detectProse(
  cells: readonly Cell[],
  tokens: readonly Token[],
): boolean {
  if (!tokens.some(({type, axisWord}) => type === 'word' && !axisWord)) {
    return false;
  }
  const letterCounts = cells.map(() => 0);
  for (const token of tokens) {
    if (token.type === 'word' && !token.axisWord) {
      letterCounts[token.cellIndex] += isIdeograph(token)
        ? LETTERS_PER_IDEOGRAPH
        : token.text.length;
    }
  }
  return (
    letterCounts.some(count => count >= MIN_PROSE_LETTER_COUNT) &&
    letterCounts.filter(count => count === 0).length < 2 &&
    !isUnsplitHeading(tokens)
  );
}

export function createLine(cells: Cell[]): Line {
  const tokens = tokenizeCells(cells.map(cell => cell.text));
  return {cells, tokens, isProse: detectProse(cells, tokens)};
}

/** Removes the tokens of `maskedCells`. Their text stays in the line's `cells`. */
export function maskCells(line: Line, maskedCells: ReadonlySet<Cell>): Line {
  const {cells} = line;
  const tokens = line.tokens.filter(
    token => !maskedCells.has(cells[token.cellIndex]),
  );
  return tokens.length < line.tokens.length
    ? {cells, tokens, isProse: false, isMasked: true}
    : line;
}

export function readLine({cells, region}: TranscriptLine): Line {
  return createLine(
    cells.map(({text, isDoubtful, span}, index) => ({
      text,
      isDoubtful,
      span,
      region,
      startsLine: index === 0,
    })),
  );
}

export function getLineText({cells}: Line): string {
  return cells.map(cell => cell.text).join('  ');
}

export function getRangeCells(
  {cells, tokens}: Line,
  {start, end}: TokenRange,
): Cell[] {
  return cells.slice(tokens[start].cellIndex, tokens[end - 1].cellIndex + 1);
}

export function startsPrintedLine(
  {cells, tokens}: Line,
  tokenIndex: number,
): boolean {
  const {gap, cellIndex} = tokens[tokenIndex];
  return gap === 'cell' && cells[cellIndex].startsLine;
}

/** True for an empty line and for a rule such as `-----`. */
export function isBlankLine({tokens}: Line): boolean {
  return tokens.every(token => token.type === 'symbol' && token.text !== '?');
}

export function countDigits(tokens: readonly Token[]): number {
  return tokens.reduce(
    (count, {type, text}) => count + (type === 'number' ? text.length : 0),
    0,
  );
}

/** True if `tokens` have a word that is no axis word, corner word or label. */
export function hasText(tokens: readonly Token[]): boolean {
  return tokens.some(
    token =>
      token.type === 'word' &&
      !token.axisWord &&
      !isCornerWord(token) &&
      (isIdeograph(token) || (token.text.length >= 2 && token.gap !== 'none')),
  );
}

/** True if digits make up most of the line, as in a row and unlike in a heading. */
export function isMostlyDigits({cells, tokens}: Line): boolean {
  const letterCount = tokens.reduce(
    (count, {type, text, axisWord}) =>
      count + (type === 'word' && !axisWord ? text.length : 0),
    0,
  );
  const hasUnreadCell = cells.some(({text}) => text === UNREADABLE_CELL_TEXT);
  return (
    countDigits(tokens) >=
    Math.max(
      hasUnreadCell ? 1 : MIN_ROW_DIGIT_COUNT,
      MIN_DIGITS_PER_LETTER * letterCount,
    )
  );
}
