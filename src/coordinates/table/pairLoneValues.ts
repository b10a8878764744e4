import {splitWhere} from '../../util/collections';
import {formatScannedValue, getSignedMagnitude} from '../scan/attachAffixes';
import {isCornerWord, isDestinationWord} from '../scan/vocabulary';
import type {Numeral} from '../value/numeral';
import {createEntry, createUnreadEntry} from './entry';
import type {Entry} from './entry';
import type {LoneValue} from './findLoneValues';
import {readNameAfter} from './readLabels';

const MIN_COLUMN_LENGTH = 3;
const MAX_COLUMN_STEP = {degrees: 0.5, metres: 50_000};
const MAX_CLAIM_EXTENT = {degrees: 1.5, metres: 150_000};
const MAX_GAP_TOKEN_COUNT = 25;
const MAX_GAP_LINE_COUNT = 2;

function getUnit({value}: LoneValue) {
  return value.numeral.notation === 'metres' ? 'metres' : 'degrees';
}

function areOnSameAxis(a: LoneValue, b: LoneValue): boolean {
  if (a.value.axis && b.value.axis) {
    return a.value.axis === b.value.axis;
  }
  return (
    Math.abs(getSignedMagnitude(a.value) - getSignedMagnitude(b.value)) <
    MAX_COLUMN_STEP[getUnit(a)]
  );
}

/** True for "thence east to longitude 118°25'", which gives half of a new corner. */
function isDestination({source, lead}: LoneValue): boolean {
  return source.line.tokens
    .slice(Math.max(lead.start, lead.end - 3), lead.end)
    .some(isDestinationWord);
}

function canPair(first: LoneValue, second: LoneValue): boolean {
  const {source, lead} = second;
  if (
    lead.end - lead.start > MAX_GAP_TOKEN_COUNT ||
    source.index - first.source.index > MAX_GAP_LINE_COUNT
  ) {
    return false;
  }
  const {tokens} = source.line;
  const namesNewCorner = tokens
    .slice(lead.start, lead.end)
    .some(
      (token, offset) =>
        isCornerWord(token) &&
        readNameAfter(tokens, lead.start + offset, lead.end),
    );
  const isPairBetween =
    source === first.source && lead.start !== first.value.end;
  return (
    !namesNewCorner &&
    !isPairBetween &&
    !(isDestination(first) && isDestination(second)) &&
    getUnit(first) === getUnit(second) &&
    !areOnSameAxis(first, second)
  );
}

function pairInTurn(loneValues: readonly LoneValue[]): {
  entries: Entry[];
  unpaired: LoneValue[];
} {
  const entries: Entry[] = [];
  const unpaired: LoneValue[] = [];
  for (let index = 0; index < loneValues.length; index++) {
    const [first, second] = [loneValues[index], loneValues[index + 1]];
    if (second && canPair(first, second)) {
      entries.push(createEntry(first, second, first.lead));
      index++;
    } else {
      unpaired.push(first);
    }
  }
  return {entries, unpaired};
}

/** Pairs a table that was copied column by column: every latitude, then every longitude. */
function pairColumns(loneValues: readonly LoneValue[]): Entry[] | undefined {
  const columns = splitWhere(
    loneValues,
    (previous, next) => !areOnSameAxis(previous, next),
  );
  const isTable =
    columns.length === 2 &&
    columns[0].length === columns[1].length &&
    columns[0].length >= MIN_COLUMN_LENGTH;
  return isTable
    ? columns[0].map((first, index) =>
        createEntry(first, columns[1][index], first.lead),
      )
    : undefined;
}

/** False for a value that is far from `samples`: a file number, a central meridian. */
function mayBeHalfOfCorner(
  loneValue: LoneValue,
  samples: readonly Numeral[],
): boolean {
  const {numeral, axis} = loneValue.value;
  if (samples.length === 0) {
    return axis !== undefined;
  }
  return samples.some(
    ({magnitude}) =>
      !(
        Math.abs(magnitude - numeral.magnitude) >
        MAX_CLAIM_EXTENT[getUnit(loneValue)]
      ),
  );
}

function createHalfEntry(loneValue: LoneValue): Entry {
  const {source, value, lead} = loneValue;
  return createUnreadEntry(
    source,
    lead,
    [formatScannedValue(source.line.tokens, value), ''],
    getUnit(loneValue),
  );
}

/**
 * Pairs values across words and lines. A value that is left over becomes a
 * flagged row, unless it repeats one of a corner ("along the parallel 9°55' S").
 */
export function pairLoneValues(
  loneValues: readonly LoneValue[],
  wholeEntries: readonly Entry[],
): Entry[] {
  if (loneValues.length === 0) {
    return [];
  }
  const columnEntries = pairColumns(loneValues);
  if (columnEntries) {
    return columnEntries;
  }
  const {entries, unpaired} = pairInTurn(loneValues);
  const numerals = [...wholeEntries, ...entries].flatMap(
    entry => entry.numerals,
  );
  const knownMagnitudes = new Set(
    numerals.map(({magnitude}) => magnitude).filter(Number.isFinite),
  );
  const halves = unpaired
    .filter(
      loneValue =>
        !knownMagnitudes.has(loneValue.value.numeral.magnitude) ||
        !loneValue.value.axis ||
        isDestination(loneValue),
    )
    .filter(loneValue => mayBeHalfOfCorner(loneValue, numerals.slice(0, 2)));
  return [...entries, ...halves.map(createHalfEntry)];
}
