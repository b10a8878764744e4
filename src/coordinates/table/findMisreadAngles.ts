import {isIdeograph} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {isBearingWord} from '../scan/vocabulary';
import type {Numeral} from '../value/numeral';
import {parseValue} from '../value/parseValue';
import {joinTokens} from '../value/tokenize';
import type {Token} from '../value/token';
import {createUnreadEntry} from './entry';
import type {Entry} from './entry';
import {listGaps} from './findLoneValues';

const MAX_ANGLE_TOKEN_COUNT = 12;

function readUnspacedText(tokens: readonly Token[], start: number): string {
  const rest = tokens.slice(start + 1, start + MAX_ANGLE_TOKEN_COUNT);
  const breakOffset = rest.findIndex(
    token =>
      token.gap !== 'none' || isIdeograph(token) || '~-/'.includes(token.text),
  );
  return joinTokens(
    tokens,
    start,
    start + 1 + (breakOffset < 0 ? rest.length : breakOffset),
  );
}

/**
 * Flags text outside any table that starts with the degrees of `samples` and
 * then fails to parse: a corner of which neither value can be read.
 */
export function findMisreadAngles(
  source: ScannedLine,
  samples: readonly Numeral[],
): Entry[] {
  const {tokens} = source.line;
  const startsLikeSample = (index: number) =>
    tokens[index + 1]?.text === '°' &&
    samples.some(
      ({magnitude}) =>
        Math.abs(Math.floor(magnitude) - Number(tokens[index].text)) <= 1,
    ) &&
    !tokens.slice(Math.max(0, index - 4), index).some(isBearingWord);
  const isUnreadable = (index: number) =>
    parseValue(readUnspacedText(tokens, index)) === null;

  return listGaps(source).flatMap(({start, end}) => {
    const [first, second] = Array.from(
      {length: end - start},
      (_, offset) => start + offset,
    ).filter(index => startsLikeSample(index) && isUnreadable(index));
    return second === undefined
      ? []
      : createUnreadEntry(
          source,
          {start, end: first},
          [readUnspacedText(tokens, first), readUnspacedText(tokens, second)],
          'degrees',
        );
  });
}
