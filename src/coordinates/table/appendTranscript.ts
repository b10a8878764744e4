import type {Transcript} from '../../reading/transcript';
import {findMinCornerCount} from '../facts/missingCorners';
import {readPageFacts} from '../facts/readPageFacts';
import {mergeStatements} from '../facts/statements';
import {assertCornerCount, assertPageSize} from '../limits';
import {getOpenParcel, removeOverlap} from '../parcel/continueTable';
import {groupParcels} from '../parcel/groupParcels';
import type {ParcelGroup} from '../parcel/groupParcels';
import {splitSegments} from '../parcel/splitSegments';
import {scanPage} from '../scan/scanPage';
import type {
  CornerRow,
  CornerTable,
  Layout,
  Parcel,
  Statements,
} from '../tableSchema';
import {getNextRowNumber} from '../editing';
import type {Entry} from './entry';
import {extractEntries} from './extractEntries';

function isSameLayout(a: Layout, b: Layout): boolean {
  return (
    a.firstAxis === b.firstAxis &&
    a.isOrderAssumed === b.isOrderAssumed &&
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.unit === b.unit
  );
}

/** Returns the index of `layout` in `layouts`, adding it if it is new. */
function internLayout(layouts: Layout[], layout: Layout): number {
  const index = layouts.findIndex(other => isSameLayout(other, layout));
  return index < 0 ? layouts.push(layout) - 1 : index;
}

function createRow(
  entry: Entry,
  {
    id,
    layoutIndex,
    parcelIndex,
  }: Pick<CornerRow, 'id' | 'layoutIndex' | 'parcelIndex'>,
  photoId: string | undefined,
): CornerRow {
  const {label, values, rawText, checkValues, isDoubtful, isStray, lead} =
    entry;
  const {cells, tokens} = entry.source.line;
  const {region} = cells[tokens[lead.end]?.cellIndex ?? 0];
  return {
    id,
    label,
    values,
    rawText,
    layoutIndex,
    parcelIndex,
    checkValues,
    isDoubtful: isDoubtful || undefined,
    isStray,
    photoId,
    region,
  };
}

/** Gives each parcel the statements from the previous parcel's last row to its own. */
function updateParcels(
  earlierParcels: readonly Parcel[],
  groups: readonly ParcelGroup[],
  lineStatements: readonly Statements[],
): Parcel[] {
  let start = 0;
  const pageParcels = groups.map(({name, isClosed, entries}, index) => {
    const end =
      index === groups.length - 1
        ? lineStatements.length
        : (entries.at(-1)?.source.index ?? -1) + 1;
    const statements = lineStatements.slice(start, end);
    start = end;
    return {
      ...mergeStatements(
        index === 0 ? [...earlierParcels.slice(-1), ...statements] : statements,
      ),
      name,
      isClosed,
    };
  });
  return [...earlierParcels.slice(0, -1), ...pageParcels];
}

/**
 * Returns `table` with the rows and facts of one more page.
 * @throws InputLimitError with code `tooManyCorners`.
 */
export function appendTranscript(
  table: CornerTable,
  transcript: Transcript,
  photoId?: string,
): CornerTable {
  assertPageSize(transcript);
  const layouts = [...table.facts.layouts];
  const {lines, lastHeading} = scanPage(transcript, table.facts.lastHeading);
  const entries = removeOverlap(extractEntries(lines), table);
  const groups = groupParcels(
    splitSegments(entries, lines),
    getOpenParcel(table),
  );

  const rows = [...table.rows];
  const firstParcelIndex = Math.max(0, table.facts.parcels.length - 1);
  let rowNumber = getNextRowNumber(table);
  groups.forEach((group, groupIndex) => {
    for (const entry of group.entries) {
      const layoutIndex = internLayout(layouts, entry.layout);
      rows.push(
        createRow(
          entry,
          {
            id: String(rowNumber++),
            layoutIndex,
            parcelIndex: firstParcelIndex + groupIndex,
          },
          photoId,
        ),
      );
    }
  });
  assertCornerCount(rows.length);

  const {lineStatements, ...facts} = readPageFacts(
    table.facts,
    lines,
    entries,
    Boolean(transcript.isBlurred),
  );
  const parcels = updateParcels(table.facts.parcels, groups, lineStatements);
  const minCornerCount =
    entries.length > 0
      ? findMinCornerCount(groups[groups.length - 1], lines)
      : table.facts.minCornerCount;
  return {
    rows,
    facts: {...facts, layouts, parcels, lastHeading, minCornerCount},
    issuedIdCount: rowNumber - 1,
  };
}
