import {readMark} from '../value/readMarkedAngles';
import type {Token} from '../value/tokenize';
import {createLine, isBlankLine} from './line';
import type {Line} from './line';

function endsWithPunctuation({tokens}: Line, symbols: string): boolean {
  const lastIndex = tokens.length - 1;
  const previous: Token | undefined = tokens[lastIndex - 1];
  const isAbbreviation =
    previous?.type === 'word' &&
    (readMark(tokens, lastIndex - 1) !== undefined ||
      (previous.axisWord !== undefined && !previous.axisWord.direction));
  return (
    symbols.includes(tokens[lastIndex].text) &&
    !(isAbbreviation && tokens[lastIndex].text === '.')
  );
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

function resemblesHeading({tokens}: Line): boolean {
  return (
    tokens.filter(token => token.axisWord).length >= 2 &&
    tokens.every(token => token.type !== 'number')
  );
}

function continuesParagraph(paragraph: readonly Line[], line: Line): boolean {
  const previous = paragraph[paragraph.length - 1];
  if (isBlankLine(previous) || isBlankLine(line)) {
    return false;
  }
  if (continuesAngle(previous, line)) {
    return true;
  }
  if (
    !paragraph[0].isProse ||
    endsWithPunctuation(previous, '.:;') ||
    resemblesHeading(line)
  ) {
    return false;
  }
  const hasLowercaseWord = line.tokens.some(
    ({text, axisWord}) => !axisWord && /^[a-z]{2}/.test(text),
  );
  return (
    line.isProse ||
    (line.cells.length === 1 &&
      (hasLowercaseWord || endsWithPunctuation(line, '.,;')))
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
