import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from './entry';
import {findEntriesOutsideTable, listSeriesPositions} from './entryContext';
import type {SeriesPosition} from './entryContext';
import {findLandmarks} from './findLandmarks';
import {
  findRowsOfOtherType,
  hasReferenceRemark,
  isCalledReference,
  isCancelledRow,
} from './pointDescriptions';

interface EntryContext {
  seriesPosition: SeriesPosition;
  isFirstOrLast: boolean;
  isOutsideTable: boolean;
  isReference: boolean;
  isLandmark: boolean;
}

/** The Portuguese ponto de amarração. */
const REFERENCE_LABEL_PATTERN = /^P\.?A$/;
const MAX_NAME_TOKEN_COUNT = 5;

function isInSeries(position: SeriesPosition): boolean {
  return position === 'member' || position === 'otherSeries';
}

function isReferencePoint(
  entry: Entry,
  seriesPosition: SeriesPosition,
  title: string,
): boolean {
  if (isInSeries(seriesPosition) && title === '') {
    return false;
  }
  // With no series, the corners may be PA, PB and PC.
  const hasReferenceLabel =
    seriesPosition !== 'noSeries' && REFERENCE_LABEL_PATTERN.test(entry.label);
  return hasReferenceLabel || isCalledReference(entry, title);
}

function isCertainlyNoCorner(
  {source: {line}, lead}: Entry,
  {seriesPosition, isFirstOrLast, isOutsideTable, isReference}: EntryContext,
): boolean {
  if (seriesPosition === 'beforeFirst') {
    // A sentence above a numbered table gives the claim's general location.
    return isReference || (line.isProse && isOutsideTable);
  }
  // A long description may only say that the corner lies near such a point.
  const isShortName =
    !line.isProse && lead.end - lead.start <= MAX_NAME_TOKEN_COUNT;
  const evidenceCount = [isShortName, isFirstOrLast, isOutsideTable].filter(
    Boolean,
  ).length;
  return isReference && !isInSeries(seriesPosition) && evidenceCount >= 2;
}

function isPossiblyNoCorner(
  {source: {line}, label, lead}: Entry,
  {seriesPosition, isOutsideTable, isReference, isLandmark}: EntryContext,
): boolean {
  if (isReference || seriesPosition === 'beforeFirst') {
    return true;
  }
  const hasOtherName = /^[A-Za-z]\.?[A-Za-z]/.test(label);
  const isSecondOnRow = lead.start > 0;
  const isOddRow =
    seriesPosition === 'outside' &&
    !line.isProse &&
    (hasOtherName || isSecondOnRow);
  return (
    isOddRow || ((isOutsideTable || isLandmark) && seriesPosition !== 'member')
  );
}

/** Finds a tie point that is numbered like a corner, as the first or last row. */
function findNumberedReferences(entries: readonly Entry[]): Entry[] {
  const endsAndNeighbors = [entries.slice(0, 2), entries.slice(-2).reverse()];
  return endsAndNeighbors
    .filter(
      ([end, neighbor]) =>
        hasReferenceRemark(end) && !hasReferenceRemark(neighbor),
    )
    .map(([end]) => end);
}

/** Finds a last row that has no label where every other row has one. */
function findUnlabelledLastRow(entries: readonly Entry[]): Entry[] {
  const index = entries.findIndex(entry => entry.label === '');
  const isTable = entries.every(
    ({source, lead}) => !source.line.isProse && lead.start === 0,
  );
  return isTable && index === entries.length - 1 ? [entries[index]] : [];
}

/** Drops tie points and centre points, and flags other positions outside the list. */
export function removeNonCorners(
  entries: Entry[],
  lines: readonly ScannedLine[],
): Entry[] {
  if (entries.length < 2) {
    return entries;
  }
  const seriesPositions = listSeriesPositions(entries);
  const titlesByEntry = findEntriesOutsideTable(entries, lines);
  const landmarks = new Set(findLandmarks(entries));
  const suspectRows = new Set([
    ...findNumberedReferences(entries),
    ...findUnlabelledLastRow(entries),
    ...findRowsOfOtherType(entries),
  ]);
  return entries.flatMap((entry, index) => {
    const seriesPosition = seriesPositions[index];
    const context = {
      seriesPosition,
      isFirstOrLast: index === 0 || index === entries.length - 1,
      isOutsideTable: titlesByEntry.has(entry),
      isReference: isReferencePoint(
        entry,
        seriesPosition,
        titlesByEntry.get(entry) ?? '',
      ),
      isLandmark: landmarks.has(entry),
    };
    if (
      entries.length > MIN_POLYGON_POINT_COUNT &&
      isCertainlyNoCorner(entry, context)
    ) {
      return [];
    }
    const isStray =
      isPossiblyNoCorner(entry, context) ||
      suspectRows.has(entry) ||
      isCancelledRow(entry);
    return isStray ? {...entry, isDoubtful: true, isStray} : entry;
  });
}
