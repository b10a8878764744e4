import type {ScannedLine} from '../scan/scanPage';
import {chooseLabels} from './chooseLabels';
import type {Entry} from './entry';
import {findLoneValues} from './findLoneValues';
import {findMisreadAngles} from './findMisreadAngles';
import {findUnreadRows, readUnreadLine} from './findUnreadRows';
import {flagIrregularRows} from './flagIrregularRows';
import {orderColumns} from './orderColumns';
import {pairLoneValues} from './pairLoneValues';
import {readPairEntries} from './readPairEntries';
import {removeNonCorners} from './removeNonCorners';

/** Finds the corners that are damaged, or spread over several places. */
function findBrokenEntries(
  lines: readonly ScannedLine[],
  wholeEntries: readonly Entry[],
): Entry[] {
  const unreadRows = findUnreadRows(lines);
  const remainingLines = lines.filter(
    source => !unreadRows.has(source) && !isFullyRead(source),
  );
  const samples =
    wholeEntries[Math.floor(wholeEntries.length / 2)]?.numerals ?? [];
  const loneValues = remainingLines.flatMap(source =>
    findLoneValues(source, samples),
  );
  const loneValueLines = new Set(loneValues.map(({source}) => source));
  const otherEntries = remainingLines
    .filter(source => source.line.isProse || !loneValueLines.has(source))
    .flatMap(
      source => readUnreadLine(source) ?? findMisreadAngles(source, samples),
    );
  return [
    ...unreadRows.values(),
    pairLoneValues(loneValues, wholeEntries),
    otherEntries,
  ].flat();
}

/** True if the line holds one position and at most a label. */
function isFullyRead({line, pairs}: ScannedLine): boolean {
  return (
    pairs.length === 1 &&
    pairs[0].start <= 1 &&
    pairs[0].end === line.tokens.length
  );
}

function findEntries(lines: readonly ScannedLine[]): Entry[] {
  const wholeEntries = readPairEntries(lines);
  if (lines.every(isFullyRead)) {
    return wholeEntries;
  }
  const entries = wholeEntries.concat(findBrokenEntries(lines, wholeEntries));
  return orderColumns(
    entries.sort(
      (a, b) => a.source.index - b.source.index || a.lead.end - b.lead.end,
    ),
  );
}

/** Prose names a corner as it arrives and again as it leaves, in either axis order. */
function isRestatement(previous: Entry, next: Entry): boolean {
  const [a, b] = previous.position;
  const [c, d] = next.position;
  if (!previous.source.line.isProse && !next.source.line.isProse) {
    const isUnlabelledLineEnd =
      previous.label === '' && previous.lead.start > 0;
    return (
      a === c &&
      b === d &&
      (previous.label === next.label || isUnlabelledLineEnd)
    );
  }
  const lacksLetter = [previous, next].some(
    ({values}) => values.filter(text => /[A-Z]$/.test(text)).length === 1,
  );
  const areEqual = (x: number, y: number) =>
    x === y || (lacksLetter && x === -y);
  const isOtherCorner =
    previous.label !== '' && next.label !== '' && previous.label !== next.label;
  return (
    !isOtherCorner &&
    ((areEqual(a, c) && areEqual(b, d)) || (areEqual(a, d) && areEqual(b, c)))
  );
}

function removeRestatements(entries: readonly Entry[]): Entry[] {
  const result: Entry[] = [];
  for (const entry of entries) {
    const previous = result.at(-1);
    if (previous && isRestatement(previous, entry)) {
      result[result.length - 1] = entry.label === '' ? previous : entry;
    } else {
      result.push(entry);
    }
  }
  return result;
}

/** Returns the corners on a page in boundary order, unreadable ones included. */
export function extractEntries(lines: readonly ScannedLine[]): Entry[] {
  const labelledEntries = chooseLabels(findEntries(lines), lines);
  return flagIrregularRows(
    removeNonCorners(removeRestatements(labelledEntries), lines),
  );
}
