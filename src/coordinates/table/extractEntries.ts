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

function findEntries(lines: readonly ScannedLine[]): Entry[] {
  const wholeEntries = readPairEntries(lines);
  const unreadRows = findUnreadRows(lines);
  const remainingLines = lines.filter(source => !unreadRows.has(source));
  const sampleNumerals =
    wholeEntries[Math.floor(wholeEntries.length / 2)]?.numerals ?? [];
  const loneValues = remainingLines.flatMap(source =>
    findLoneValues(source, sampleNumerals),
  );
  const loneValueLines = new Set(loneValues.map(({source}) => source));
  const unreadLines = remainingLines.filter(
    source => source.line.isProse || !loneValueLines.has(source),
  );
  return wholeEntries
    .concat(
      [...unreadRows.values()].flat(),
      pairLoneValues(loneValues, wholeEntries),
      unreadLines.flatMap(
        source =>
          (source.pairs.length === 0 && readUnreadLine(source)) ||
          findMisreadAngles(source, sampleNumerals),
      ),
    )
    .sort((a, b) => a.source.index - b.source.index || a.lead.end - b.lead.end);
}

/** Prose names a corner as it arrives and again as it leaves, in either axis order. */
function isRestatement(previous: Entry, next: Entry): boolean {
  const [a, b] = previous.position;
  const [c, d] = next.position;
  if (!previous.source.line.isProse && !next.source.line.isProse) {
    return a === c && b === d && previous.label === next.label;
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
  const labelledEntries = chooseLabels(orderColumns(findEntries(lines)), lines);
  return flagIrregularRows(
    removeNonCorners(removeRestatements(labelledEntries), lines),
  );
}
