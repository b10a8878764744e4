import {findMode, groupBy} from '../../util/collections';
import type {Entry} from './entry';

const MIN_ROW_COUNT = 3;
const MIN_UNIFORM_SHARE = 0.7;

function getPattern({numerals}: Entry): string {
  return numerals
    .map(({partCount, decimalCount}) => `${partCount}.${decimalCount}`)
    .join(' ');
}

/** Counts the numbers on the row that are outside its positions. */
function countOtherNumbers({source: {line, pairs}}: Entry): number {
  return line.tokens.filter(
    ({type}, index) =>
      type === 'number' &&
      !pairs.some(({start, end}) => index >= start && index < end),
  ).length;
}

/** True if a finer number than the row's own stands beside it, as when a height is between. */
function skipsFinerNumber({source: {line, pairs}, numerals}: Entry): boolean {
  const [first, second] = numerals;
  const isUneven =
    first.notation === 'decimal' &&
    Math.abs(first.decimalCount - second.decimalCount) >= 2;
  return (
    isUneven &&
    pairs.length === 1 &&
    line.tokens.some(
      ({text}, index) =>
        (index < pairs[0].start || index >= pairs[0].end) &&
        /^\d{1,3}[.,]\d{4,}$/.test(text),
    )
  );
}

/** In split columns, a lost cell lets the next column's number take its place. */
function findRowsWithLostCell(rows: readonly Entry[]): Entry[] {
  const countNumbers = ({source: {line, pairs}}: Entry) =>
    line.tokens.slice(pairs[0].start).filter(({type}) => type === 'number')
      .length;
  const splitRows = rows.filter(
    ({numerals}) => numerals[0].notation === 'spaced',
  );
  return [
    ...groupBy(splitRows, ({source}) => source.pairs.length).values(),
  ].flatMap(group => {
    const usualCount =
      findMode(group.map(countNumbers).sort((a, b) => b - a)) ?? 0;
    return group.filter(row => countNumbers(row) < usualCount);
  });
}

function isTableRow({source: {line, pairs}, numerals}: Entry): boolean {
  return (
    !line.isProse &&
    numerals.length > 0 &&
    pairs.length > 0 &&
    pairs.length <= 4
  );
}

/**
 * Flags a row whose values break the pattern of their columns: on a photo,
 * where a digit may be lost, and wherever a stray number may be the missing part.
 */
export function flagIrregularRows(entries: Entry[]): Entry[] {
  const rows = entries.filter(isTableRow);
  if (rows.length < MIN_ROW_COUNT) {
    return entries;
  }
  const patterns = rows.map(getPattern);
  const usualPattern = findMode(patterns);
  const irregularRows = rows.filter(
    (_, index) => patterns[index] !== usualPattern,
  );

  const isUniform =
    irregularRows.length <= rows.length * (1 - MIN_UNIFORM_SHARE);
  const usualOtherCount = findMode(rows.map(countOtherNumbers)) ?? 0;
  const doubtfulRows = new Set(
    irregularRows
      .filter(
        row =>
          (isUniform && row.source.line.cells[0].region) ||
          countOtherNumbers(row) !== usualOtherCount,
      )
      .concat(rows.filter(skipsFinerNumber), findRowsWithLostCell(rows)),
  );
  return entries.map(entry =>
    doubtfulRows.has(entry) ? {...entry, isDoubtful: true} : entry,
  );
}
