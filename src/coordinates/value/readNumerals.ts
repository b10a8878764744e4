import type {Numeral} from './numeral';
import {readMark, readMarkedAngles} from './readMarkedAngles';
import {readMetres} from './readMetres';
import {readUnmarkedAngles} from './readUnmarkedAngles';
import type {Token} from './token';

/** Returns every reading that begins at the number token at `start`. */
export function readNumerals(
  tokens: readonly Token[],
  start: number,
): Numeral[] {
  const markedAngles = readMarkedAngles(tokens, start);
  if (readMark(tokens, start + 1) === 'degree') {
    return markedAngles;
  }
  return [
    ...markedAngles,
    ...readUnmarkedAngles(tokens, start),
    ...readMetres(tokens, start),
  ].filter(
    ({notation, end}) => notation === 'marked' || !readMark(tokens, end),
  );
}
