import type {Numeral} from './numeral';
import {readMark, readMarkedAngles} from './readMarkedAngles';
import {readMetres} from './readMetres';
import {readUnmarkedAngles} from './readUnmarkedAngles';
import type {Token} from './tokenize';

/** Returns every reading that begins at the number token at `start`. */
export function readNumerals(
  tokens: readonly Token[],
  start: number,
): Numeral[] {
  const markedAngles = readMarkedAngles(tokens, start);
  if (readMark(tokens, start + 1) === 'degree') {
    return markedAngles;
  }
  const unmarkedReadings = readUnmarkedAngles(tokens, start)
    .concat(readMetres(tokens, start))
    .filter(numeral => !readMark(tokens, numeral.end));
  return markedAngles.concat(unmarkedReadings);
}
