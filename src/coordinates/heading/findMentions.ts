import {distance} from 'fastest-levenshtein';
import type {Cell, Line} from '../scan/line';
import {AXIS_WORD_SPELLINGS, findAxisWord} from '../value/axisWords';
import type {AxisWord} from '../value/axisWords';
import {foldText, joinAcronyms} from '../value/normalizeText';
import {tokenizeCells} from '../value/tokenize';
import type {Token} from '../value/token';
import {isHomonym} from './homonyms';

/** An axis word in a heading. */
export interface Mention extends AxisWord {
  cell: Cell;
  /** For a compass word: it stands beside a word for latitude or longitude. */
  isQualifier: boolean;
  /** The tokens between the previous mention and this one. */
  precedingTokens: Token[];
}

interface PlacedWord {
  word: AxisWord;
  index: number;
  cellIndex: number;
}

const MAX_QUALIFIER_OFFSET = 4;
const LETTERS_BY_DIGIT: Record<string, string> = {
  0: 'O',
  1: 'L',
  5: 'S',
  8: 'B',
};
const MISREAD_LETTER_PATTERN =
  /[a-z][0158]+[a-z]|\b[NWZ]\.[18]\b|\b[015][a-z]{2}/gi;
const COMPOUND_PARTS = AXIS_WORD_SPELLINGS.filter(
  spelling => spelling.length >= 3,
).sort((a, b) => b.length - a.length);
const NEUTRAL_PART_PATTERN =
  /^(?:coord[a-z]*|koordinat|utm|garis|point|punt|dd|dms|deg|m)$/;
/** Chinese surveys head latitude and longitude with B and L. */
const SURVEY_LETTERS: Record<string, AxisWord | undefined> = {
  B: {axis: 'lat', kind: 'geographic'},
  L: {axis: 'lng', kind: 'geographic'},
};

function restoreLetters(text: string): string {
  return text.replace(MISREAD_LETTER_PATTERN, match =>
    match.replace(/\d/g, digit => LETTERS_BY_DIGIT[digit]),
  );
}

/** Splits two words whose space was lost, such as `BujurTimur`. */
function splitCompound(word: string): AxisWord[] {
  for (const part of COMPOUND_PARTS) {
    if (word.startsWith(part) || word.endsWith(part)) {
      const rest = word.startsWith(part)
        ? word.slice(part.length)
        : word.slice(0, -part.length);
      const words = [findAxisWord(part), findAxisWord(rest)].filter(
        axisWord => axisWord !== undefined,
      );
      if (
        words.length === 2 ||
        NEUTRAL_PART_PATTERN.test(rest) ||
        part.length >= 8
      ) {
        return word.startsWith(part) ? words : words.reverse();
      }
    }
  }
  return [];
}

/** Reads a short word with one wrong letter, where only a hemisphere can stand. */
function findMisreadQualifier(
  word: string,
  previous: AxisWord | undefined,
): AxisWord[] {
  if (word.length < 4 || previous?.kind !== 'geographic') {
    return [];
  }
  const matches = COMPOUND_PARTS.filter(part => distance(part, word) === 1)
    .flatMap(part => findAxisWord(part) ?? [])
    .filter(({axis}) => axis === previous.axis);
  return matches.every(({direction}) => direction === matches[0].direction)
    ? matches.slice(0, 1)
    : [];
}

function readAxisWords(
  tokens: readonly Token[],
  index: number,
  hasSurveyLetters: boolean,
): AxisWord[] {
  const {type, text, gap, axisWord} = tokens[index];
  if (type !== 'word' || isHomonym(tokens, index)) {
    return [];
  }
  const word =
    axisWord ??
    (hasSurveyLetters && text.length === 1 ? SURVEY_LETTERS[text] : undefined);
  if (word) {
    return [word];
  }
  const compound = splitCompound(foldText(text));
  return compound.length > 0 || gap === 'cell'
    ? compound
    : findMisreadQualifier(foldText(text), tokens[index - 1].axisWord);
}

/** True for both letters of `Latitude (N/S)`, and for none of `Norte Este Latitud`. */
function qualifiesNeighbor(
  words: readonly PlacedWord[],
  position: number,
  step: 1 | -1,
): boolean {
  const {word, index, cellIndex} = words[position];
  for (const other of [words[position + step], words[position + 2 * step]]) {
    if (
      other?.word.axis !== word.axis ||
      other.cellIndex !== cellIndex ||
      Math.abs(other.index - index) > MAX_QUALIFIER_OFFSET
    ) {
      return false;
    }
    if (other.word.kind === 'geographic') {
      return true;
    }
  }
  return false;
}

/** Lists the axis words on a line that holds no corner, left to right. */
export function findMentions({cells}: Line): Mention[] {
  const tokens = tokenizeCells(
    cells.map(cell => restoreLetters(joinAcronyms(cell.text))),
  );
  const hasSurveyLetters = Object.keys(SURVEY_LETTERS).every(letter =>
    tokens.some(token => token.text === letter),
  );
  const words = tokens.flatMap(({cellIndex}, index) =>
    readAxisWords(tokens, index, hasSurveyLetters).map(word => ({
      word,
      index,
      cellIndex,
    })),
  );
  return words.map(({word, index, cellIndex}, position) => ({
    ...word,
    precedingTokens: tokens.slice(
      position === 0 ? index : words[position - 1].index + 1,
      index,
    ),
    cell: cells[cellIndex],
    isQualifier:
      qualifiesNeighbor(words, position, -1) ||
      qualifiesNeighbor(words, position, 1),
  }));
}
