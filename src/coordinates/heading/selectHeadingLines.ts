import type {Line} from '../scan/line';
import {isMostlyDigits} from '../scan/line';
import {isConjunction, isCornerWord, isFiller} from '../scan/vocabulary';
import type {Token} from '../value/token';
import {findMentions} from './findMentions';
import type {Mention} from './findMentions';

export interface HeadingLine {
  line: Line;
  mentions: Mention[];
}

const NEUTRAL_WORD_PATTERN =
  /^(?:.|coord.*|koordinat|garis|utm|wgs|rgfg|dd|dms|decimal|deg.*|min.*|sec.*|grad.*)$/;

export function hasBothAxes(mentions: readonly Mention[]): boolean {
  return mentions.some(({axis}) => axis !== mentions[0].axis);
}

function isForeignWord(token: Token): boolean {
  return (
    token.type === 'word' &&
    !(
      token.axisWord ||
      isFiller(token) ||
      isConjunction(token) ||
      isCornerWord(token)
    ) &&
    !NEUTRAL_WORD_PATTERN.test(token.key)
  );
}

function containsValue(tokens: readonly Token[]): boolean {
  return tokens.some(
    ({type, text}, index) =>
      type === 'number' && (text.length > 4 || tokens[index + 1]?.text === '°'),
  );
}

/** True if the two axes head separate cells, or stand side by side in one. */
function namesBothColumns({line, mentions}: HeadingLine): boolean {
  return mentions.slice(1).some((mention, index) => {
    const previous = mentions[index];
    const areInSeparateCells = mention.cell !== previous.cell && !line.isProse;
    return (
      mention.axis !== previous.axis &&
      !containsValue(mention.precedingTokens) &&
      (areInSeparateCells || !mention.precedingTokens.some(isForeignWord))
    );
  });
}

/** True for a line such as `Longitude (W)` in a heading that takes several lines. */
function namesOneColumn({line, mentions}: HeadingLine): boolean {
  return (
    !line.isProse &&
    !containsValue(line.tokens) &&
    !line.tokens.some(
      token =>
        isForeignWord(token) &&
        mentions.some(({cell}) => cell === line.cells[token.cellIndex]),
    )
  );
}

/** In a title or a sentence, a compass word is part of a name: "North West Block". */
function readHeadingLine(line: Line): HeadingLine {
  const mentions = findMentions(line);
  const isBare = ({kind, isQualifier}: Mention) =>
    kind === 'compass' && !isQualifier;
  const areGridAxes = mentions
    .filter(isBare)
    .every(({direction}) => direction === 'N' || direction === 'E');
  const keepsCompassWords =
    !line.isProse &&
    (line.cells.length > 1 ||
      areGridAxes ||
      isCornerWord(line.tokens[0]) ||
      line.tokens.every(({text}) => text.length === 1));
  return {
    line,
    mentions: keepsCompassWords
      ? mentions
      : mentions.filter(mention => !isBare(mention)),
  };
}

/** A line stays among those above the table while the next dozen are scanned. */
const headingLineCache = new WeakMap<Line, HeadingLine>();

function getHeadingLine(line: Line): HeadingLine {
  const headingLine = headingLineCache.get(line) ?? readHeadingLine(line);
  headingLineCache.set(line, headingLine);
  return headingLine;
}

/** Picks, from the lines above a table, those that head its columns. */
export function selectHeadingLines(linesAbove: readonly Line[]): HeadingLine[] {
  const lines = linesAbove
    .filter(line => !isMostlyDigits(line))
    .map(getHeadingLine)
    .filter(({mentions}) => mentions.length > 0);
  const mainIndex = lines.map(namesBothColumns).lastIndexOf(true);
  return lines.filter((line, index) => {
    if (index >= mainIndex) {
      return index === mainIndex || namesOneColumn(line);
    }
    const isUpperTier = line.line.tokens.some(
      ({axisWord, text}) =>
        axisWord && axisWord.kind !== 'compass' && !/^[A-Z]{2}$/.test(text),
    );
    return isUpperTier && namesBothColumns(line);
  });
}
