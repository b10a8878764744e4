import {isIdeograph, startsPrintedLine} from '../scan/line';
import type {Line, TokenRange} from '../scan/line';
import {isCornerWord, isNumberSign, isParcelWord} from '../scan/vocabulary';
import {joinTokens} from '../value/tokenize';
import type {Token} from '../value/token';

const NAME_PATTERN =
  /^(?:[A-Z]{1,4}|[IVX]{5,7}|[A-Z](?:\.[A-Z])+|[A-Za-z\d_./-]{0,16}\d[A-Za-z]?)'?$/;
const DECIMAL_PATTERN = /^\d+\.\d\d/;
const TIME_PATTERN = /^\d\d?:\d\d$/;
const MAX_NAME_TOKEN_COUNT = 9;
const MAX_LEAD_TOKEN_COUNT = 80;
const MAX_FREE_LABEL_LENGTH = 40;

/** Reads a name such as `7`, `B`, `P-07` or `WP 2` that begins at `start`. */
export function readName(
  tokens: readonly Token[],
  {start, end}: TokenRange,
): {text: string; end: number} | undefined {
  if (start >= end || tokens[start].type === 'symbol') {
    return undefined;
  }
  const hasSpacedNumber =
    start + 1 < end &&
    /^(?:[A-Z]{2,3}|P)$/.test(tokens[start].text) &&
    tokens[start + 1].type === 'number' &&
    tokens[start + 1].gap === 'space';
  let nameEnd = start + (hasSpacedNumber ? 2 : 1);
  while (
    nameEnd < Math.min(end, start + MAX_NAME_TOKEN_COUNT) &&
    tokens[nameEnd].gap === 'none' &&
    !/[,;:()]/.test(tokens[nameEnd].text[0]) &&
    !isIdeograph(tokens[nameEnd])
  ) {
    nameEnd++;
  }
  const text = joinTokens(tokens, start, nameEnd).replace(/[^\w'°]+$/, '');
  const isTime = TIME_PATTERN.test(
    joinTokens(tokens, start, Math.min(end, start + 3)),
  );
  return NAME_PATTERN.test(text) && !DECIMAL_PATTERN.test(text) && !isTime
    ? {text, end: nameEnd}
    : undefined;
}

/** Reads the name after the word at `wordIndex`, as in `vértice Nº 3`. */
export function readNameAfter(
  tokens: readonly Token[],
  wordIndex: number,
  end: number,
) {
  let start = wordIndex + 1;
  while (start < Math.min(end, wordIndex + 4) && isNumberSign(tokens[start])) {
    start++;
  }
  return readName(tokens, {start, end});
}

/** Lists the names that follow a word such as "point", the nearest to `end` first. */
function listIntroducedNames(
  tokens: readonly Token[],
  {start, end}: TokenRange,
): string[] {
  const names: string[] = [];
  for (let index = end - 1; index >= start; index--) {
    const name =
      isCornerWord(tokens[index]) && readNameAfter(tokens, index, end);
    if (name) {
      names.push(name.text);
    }
  }
  return names;
}

/** In prose, a bare name counts only at a line's start or just before the position. */
function listBareNames(line: Line, {start, end}: TokenRange): string[] {
  const {tokens} = line;
  const names: string[] = [];
  for (let index = start; index < end; index++) {
    const startsWord =
      index === start ||
      tokens[index].gap !== 'none' ||
      /[,;(]/.test(tokens[index - 1].text);
    const name =
      startsWord &&
      !isParcelWord(tokens[index - 1]) &&
      readName(tokens, {start: index, end});
    if (name) {
      const isAdjacent = tokens
        .slice(name.end, end)
        .every(token => token.type === 'symbol');
      if (
        !line.isProse ||
        isAdjacent ||
        (startsPrintedLine(line, index) &&
          /^(?:[.):-]|[A-Z][a-z])/.test(tokens[index + 1].text))
      ) {
        names.push(name.text);
      }
      index = name.end - 1;
    }
  }
  return names;
}

/** Skips the "(point 3)" that labels the previous position. */
function skipTrailingLabel(
  tokens: readonly Token[],
  {start, end}: TokenRange,
): number {
  const name =
    start > 0 &&
    tokens[start].text === '(' &&
    isCornerWord(tokens[start + 1]) &&
    readNameAfter(tokens, start + 1, end);
  return name && name.end + 1 < end ? name.end : start;
}

/** Lists what may be the corner's label in the text before it, the likeliest first. */
export function listLabelOptions(line: Line, lead: TokenRange): string[] {
  if (lead.start >= lead.end) {
    return [];
  }
  const range = {
    start: Math.max(
      skipTrailingLabel(line.tokens, lead),
      lead.end - MAX_LEAD_TOKEN_COUNT,
    ),
    end: lead.end,
  };
  const names = [
    ...listIntroducedNames(line.tokens, range),
    ...listBareNames(line, range),
  ];
  if (names.length > 0 || line.isProse) {
    return names;
  }
  const text = joinTokens(line.tokens, range.start, range.end).replace(
    /^[ ,;.)(-]+|[ :,;=(-]+$/g,
    '',
  );
  const isLabel =
    /[\w\u4e00-\u9fff]/.test(text) &&
    !/^m$|[<[?]/.test(text) &&
    text.length <= MAX_FREE_LABEL_LENGTH;
  return isLabel ? [text] : [];
}
