import {findAxisWord} from './axisWords';
import {normalizeText} from './normalizeText';
import {splitRunOnWord} from './splitRunOnWord';
import {createToken} from './token';
import type {Token} from './token';

const CHAR_CODES = {space: 0x20, zero: 0x30, nine: 0x39, firstLetter: 0x41};
const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ';
const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/y;
const WORD_FORMS = [
  // "Nº 1" holds no hemisphere and no degree mark.
  '[Nn]\\.?°',
  `(?:[NZ]\\. ?[Bb][Rr]?|[NSEWO]\\. ?[Ll]|L\\. ?[USNW]|B\\.[TB]|[nz]\\.br?|[wo]\\.l)(?![${LETTER}])`,
  `[${LETTER}]+`,
  '[北南][纬緯]|[东東西][经經]|[纬緯经經]度|[纵横北东]坐标|[\u4e00-\u9fffφλ]',
];
const WORD_PATTERN = new RegExp(WORD_FORMS.join('|'), 'y');

const RUN_ON_PATTERN = /[a-z][A-Z]|^.{9}/;

/** The spellings in which a comma is part of one number, and not a separator. */
const COMMA_NUMBER_PATTERNS = [
  /^(?:\d{1,5},\d+|\d+,\d{1,5})$/,
  /^\d{1,3}(?:,\d{3}){1,2}(?:[.,]\d{1,4})?$/,
  /^\d{1,3}(?:\.\d{3}){1,2},\d{1,4}$/,
  /^\d{1,3}\.\d\d\.\d\d,\d+$/,
];

function appendNumberTokens(
  tokens: Token[],
  text: string,
  gap: Token['gap'],
  cellIndex: number,
) {
  if (
    !text.includes(',') ||
    COMMA_NUMBER_PATTERNS.some(pattern => pattern.test(text))
  ) {
    tokens.push(createToken('number', text, gap, cellIndex));
    return;
  }
  text
    .split(/(,)/)
    .forEach((part, index) =>
      tokens.push(
        createToken(
          part === ',' ? 'symbol' : 'number',
          part,
          index === 0 ? gap : 'none',
          cellIndex,
        ),
      ),
    );
}

function appendWordTokens(
  tokens: Token[],
  text: string,
  gap: Token['gap'],
  cellIndex: number,
) {
  const token = createToken('word', text, gap, cellIndex);
  const followsMark =
    gap !== 'cell' && tokens[tokens.length - 1].mark !== undefined;
  const followsAngle =
    followsMark && gap === 'none' && tokens.at(-2)?.type === 'number';
  if (followsMark && text === 'L') {
    // Straight after an angle, L is the Portuguese leste.
    tokens.push({...token, axisWord: findAxisWord('leste')});
  } else if (text === 'mT') {
    // The Indonesian meter timur, where `mt` is only metres.
    tokens.push({...token, axisWord: findAxisWord('easting')});
  } else if (token.axisWord || !(followsAngle || RUN_ON_PATTERN.test(text))) {
    tokens.push(token);
  } else {
    splitRunOnWord(text, followsAngle).forEach((word, index) =>
      tokens.push(
        createToken('word', word, index === 0 ? gap : 'space', cellIndex),
      ),
    );
  }
}

function matchAt(stickyPattern: RegExp, text: string, index: number): string {
  stickyPattern.lastIndex = index;
  return stickyPattern.test(text)
    ? text.slice(index, stickyPattern.lastIndex)
    : '';
}

function appendCellTokens(
  tokens: Token[],
  cellText: string,
  cellIndex: number,
) {
  const text = normalizeText(cellText);
  let gap: Token['gap'] = 'cell';
  let index = 0;
  while (index < text.length) {
    const character = text[index];
    const charCode = text.charCodeAt(index);
    if (charCode <= CHAR_CODES.space) {
      gap = gap === 'cell' ? 'cell' : 'space';
      index++;
      continue;
    }
    const number =
      charCode >= CHAR_CODES.zero && charCode <= CHAR_CODES.nine
        ? matchAt(NUMBER_PATTERN, text, index)
        : '';
    const word =
      charCode >= CHAR_CODES.firstLetter && character !== '°'
        ? matchAt(WORD_PATTERN, text, index)
        : '';
    if (number) {
      appendNumberTokens(tokens, number, gap, cellIndex);
    } else if (word) {
      appendWordTokens(tokens, word, gap, cellIndex);
    } else {
      tokens.push(createToken('symbol', character, gap, cellIndex));
    }
    index += (number || word || character).length;
    gap = 'none';
  }
}

export function tokenizeCells(cellTexts: readonly string[]): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < cellTexts.length; index++) {
    appendCellTokens(tokens, cellTexts[index], index);
  }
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
