import {findAxisWord} from './axisWords';
import type {AxisWord} from './axisWords';
import {normalizeText} from './normalizeText';
import {splitRunOnWord} from './splitRunOnWord';

export interface Token {
  type: 'number' | 'word' | 'symbol';
  text: string;
  /** What separates the token from the previous one. */
  gap: 'none' | 'space' | 'cell';
  cellIndex: number;
  axisWord: AxisWord | undefined;
}

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ';
const NUMBER = /\d+(?:[.,]\d+)*/;
const WORD_PATTERNS = [
  // "Nº 1" holds no hemisphere and no degree mark.
  '[Nn]\\.?°',
  `(?:[NZ]\\. ?[Bb][Rr]?|[NSEWO]\\. ?[Ll]|L\\. ?[USNW]|B\\.[TB]|[nz]\\.br?|[wo]\\.l)(?![${LETTER}])`,
  `[${LETTER}]+`,
  '[北南][纬緯]|[东東西][经經]|[纬緯经經]度|[纵横北东]坐标|[\u4e00-\u9fffφλ]',
];
const TOKEN_PATTERN = new RegExp(
  `(${NUMBER.source})|(${WORD_PATTERNS.join('|')})|\\S`,
  'g',
);

const RUN_ON_PATTERN = /[a-z][A-Z]|^.{9}/;

/** The spellings in which a comma is part of one number, and not a separator. */
const COMMA_NUMBER_PATTERNS = [
  /^(?:\d{1,5},\d+|\d+,\d{1,5})$/,
  /^\d{1,3}(?:,\d{3}){1,2}(?:[.,]\d{1,4})?$/,
  /^\d{1,3}(?:\.\d{3}){1,2},\d{1,4}$/,
  /^\d{1,3}\.\d\d\.\d\d,\d+$/,
];

function splitNumber(text: string): string[] {
  const isOneNumber =
    !text.includes(',') ||
    COMMA_NUMBER_PATTERNS.some(pattern => pattern.test(text));
  return isOneNumber ? [text] : text.split(/(,)/);
}

function appendWordTokens(
  tokens: Token[],
  text: string,
  gap: Token['gap'],
  cellIndex: number,
) {
  const followsMark =
    gap !== 'cell' && `°'"`.includes(tokens[tokens.length - 1].text);
  // Straight after an angle, L is the Portuguese leste.
  const axisWord = findAxisWord(followsMark && text === 'L' ? 'leste' : text);
  const followsAngle = followsMark && gap === 'none';
  if (axisWord || !(followsAngle || RUN_ON_PATTERN.test(text))) {
    tokens.push({type: 'word', text, gap, cellIndex, axisWord});
    return;
  }
  splitRunOnWord(text, followsAngle).forEach((word, index) =>
    tokens.push({
      type: 'word',
      text: word,
      gap: index === 0 ? gap : 'space',
      cellIndex,
      axisWord: findAxisWord(word),
    }),
  );
}

function appendCellTokens(
  tokens: Token[],
  cellText: string,
  cellIndex: number,
) {
  const normalizedText = normalizeText(cellText);
  let previousEnd = -1;
  let match;
  while ((match = TOKEN_PATTERN.exec(normalizedText))) {
    const text = match[0];
    const innerGap = match.index === previousEnd ? 'none' : 'space';
    let gap: Token['gap'] = previousEnd < 0 ? 'cell' : innerGap;
    previousEnd = match.index + text.length;
    if (match[1]) {
      for (const part of splitNumber(text)) {
        const type = part === ',' ? 'symbol' : 'number';
        tokens.push({type, text: part, gap, cellIndex, axisWord: undefined});
        gap = 'none';
      }
    } else if (match[2]) {
      appendWordTokens(tokens, text, gap, cellIndex);
    } else {
      tokens.push({type: 'symbol', text, gap, cellIndex, axisWord: undefined});
    }
  }
}

export function tokenizeCells(cellTexts: readonly string[]): Token[] {
  const tokens: Token[] = [];
  cellTexts.forEach((text, index) => appendCellTokens(tokens, text, index));
  return tokens;
}

/** Returns the text of the tokens from `start` up to, but excluding, `end`. */
export function joinTokens(
  tokens: readonly Token[],
  start: number,
  end: number,
): string {
  let text = '';
  for (let index = start; index < end; index++) {
    const token = tokens[index];
    text +=
      index > start && token.gap !== 'none' ? ` ${token.text}` : token.text;
  }
  return text;
}
