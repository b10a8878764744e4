import {readMark} from '../value/readMarkedAngles';
import type {Token} from '../value/token';
import {countDigits, createLine, isBlankLine} from './line';
import type {Line} from './line';
import {
  isConjunction,
  isCornerWord,
  isDestinationWord,
  isFiller,
} from './vocabulary';

function endsSentence({tokens}: Line): boolean {
  const lastIndex = tokens.length - 1;
  const previous: Token | undefined = tokens[lastIndex - 1];
  const isAbbreviation =
    previous?.type === 'word' &&
    Boolean(previous.axisWord ?? readMark(tokens, lastIndex - 1));
  return (isAbbreviation ? ';' : '.:;').includes(tokens[lastIndex].text);
}

/** True if `line` begins with the minutes or seconds of an angle that `previous` began. */
function continuesAngle(previous: Line, {tokens}: Line): boolean {
  const lastIndex = previous.tokens.length - 1;
  const lastMark = readMark(
    previous.tokens,
    previous.tokens[lastIndex].text === '.' ? lastIndex - 1 : lastIndex,
  );
  const firstMark = tokens[0].type === 'number' && readMark(tokens, 1);
  return (
    (lastMark === 'degree' && firstMark === 'minute') ||
    (lastMark === 'minute' && firstMark === 'second')
  );
}

/** True if the break follows "and" or "point", or precedes a value's hemisphere. */
function continuesPhrase(previous: Line, {tokens, cells}: Line): boolean {
  const last = previous.tokens[previous.tokens.length - 1];
  if (
    cells.length > 1 ||
    previous.cells.length > 1 ||
    countDigits(previous.tokens) === 0
  ) {
    return false;
  }
  const startsWithSuffix =
    tokens[0].axisWord?.direction !== undefined &&
    (tokens[0].text.length > 1 || /^[,;]/.test(tokens[1]?.text ?? ''));
  const closesBracket =
    tokens.find(({text}) => text === '(' || text === ')')?.text === ')' &&
    previous.tokens.filter(({text}) => text === '(' || text === ')').pop()
      ?.text === '(';
  const endsOpen =
    closesBracket ||
    (/^[a-z]{2}/.test(last.text) &&
      [isConjunction, isCornerWord, isDestinationWord, isFiller].some(isKind =>
        isKind(last),
      ));
  return (
    endsOpen ||
    (startsWithSuffix &&
      `°'"`.includes(last.text) &&
      !/^[:=\d]/.test(tokens[1]?.text ?? '') &&
      !resemblesHeading(tokens))
  );
}

function resemblesHeading(tokens: readonly Token[]): boolean {
  return (
    tokens.filter(token => token.axisWord).length >= 2 &&
    tokens.every(token => token.type !== 'number' && !',;'.includes(token.text))
  );
}

/** True if the line starts in lower case or with an angle, as no new item does. */
function resumesSentence({tokens}: Line): boolean {
  return /^[a-z]{2}/.test(tokens[0].text) || readMark(tokens, 1) === 'degree';
}

function continuesParagraph(paragraph: readonly Line[], line: Line): boolean {
  const previous = paragraph[paragraph.length - 1];
  if (isBlankLine(previous) || isBlankLine(line)) {
    return false;
  }
  if (continuesAngle(previous, line) || continuesPhrase(previous, line)) {
    return true;
  }
  if (
    !paragraph[0].isProse ||
    (endsSentence(previous) && !resumesSentence(line)) ||
    resemblesHeading(line.tokens)
  ) {
    return false;
  }
  const hasLowercaseWord = line.tokens.some(
    ({text, axisWord}) => !axisWord && /^[a-z]{2}/.test(text),
  );
  return (
    line.isProse ||
    (line.cells.length === 1 &&
      (hasLowercaseWord ||
        '.,;'.includes(line.tokens[line.tokens.length - 1].text)))
  );
}

/** Joins the lines of each sentence, since a position can wrap at any space. */
export function joinWrappedLines(lines: readonly Line[]): Line[] {
  const paragraphs: Line[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && continuesParagraph(paragraph, line)) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
    }
  }
  return paragraphs.map(paragraph =>
    paragraph.length === 1
      ? paragraph[0]
      : {...createLine(paragraph.flatMap(line => line.cells)), isProse: true},
  );
}
