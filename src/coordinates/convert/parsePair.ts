import type {ScannedValue} from '../scan/attachAffixes';
import {findPairCandidates} from '../scan/findPairCandidates';
import {findValueCandidates} from '../scan/findValueCandidates';
import {createLine} from '../scan/line';
import {isSelfEvident} from '../scan/selectPairs';
import type {ParsedValue} from '../value/parseValue';

function getNoLetters(): ReadonlySet<string> {
  return new Set();
}

function createParsedValue({
  numeral,
  isNegative,
  direction,
}: ScannedValue): ParsedValue {
  return {
    angle: numeral,
    metres: undefined,
    sign: isNegative ? -1 : undefined,
    direction,
    zone: undefined,
  };
}

function isSelfContained({
  axis,
  direction,
  hasAmbiguousDash,
}: ScannedValue): boolean {
  return !hasAmbiguousDash && (axis === undefined || direction !== undefined);
}

/** Parses the whole of `text` as one position in degrees, or returns null. */
export function parsePair(text: string): [ParsedValue, ParsedValue] | null {
  const line = createLine([{text, region: undefined, startsLine: true}]);
  const pair = findPairCandidates(
    line,
    findValueCandidates(line.tokens),
    getNoLetters,
  ).find(
    ({start, end, unit}) =>
      start === 0 && end === line.tokens.length && unit === 'degrees',
  );
  return pair && isSelfEvident(pair) && pair.values.every(isSelfContained)
    ? [createParsedValue(pair.values[0]), createParsedValue(pair.values[1])]
    : null;
}
