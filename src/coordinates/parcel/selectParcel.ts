import {groupBy} from '../../util/collections';
import {computeSum} from '../../util/statistics';
import type {ParcelOption} from '../derivationTypes';
import type {
  CornerRow,
  CornerTable,
  PageFacts,
  Parcel,
  Statements,
  UserChoices,
} from '../tableSchema';

export interface ParcelSelection {
  rows: CornerRow[];
  /** The paper's facts, narrowed to the chosen parcel. */
  facts: PageFacts;
  options: ParcelOption[];
  isChoicePending: boolean;
}

/**
 * Text between two tables may belong to either, so a parcel's own statement is
 * trusted only when every parcel has one.
 */
function getStatement<Key extends keyof Statements>(
  facts: PageFacts,
  parcel: Parcel,
  key: Key,
): Statements[Key] {
  return facts.parcels.every(other => other[key].length > 0)
    ? parcel[key]
    : facts[key];
}

export function selectParcel(
  {rows, facts}: CornerTable,
  {parcelIndex, isOneBoundary}: UserChoices,
): ParcelSelection {
  if (facts.parcels.length < 2) {
    return {rows, facts, options: [], isChoicePending: false};
  }
  const rowsByParcel = groupBy(rows, row => row.parcelIndex);
  const options = facts.parcels.map(({name}, index) => ({
    name,
    cornerCount: rowsByParcel.get(index)?.length ?? 0,
  }));
  if (isOneBoundary) {
    const earlierRowCount = computeSum(
      options.slice(0, -1).map(option => option.cornerCount),
    );
    const minCornerCount =
      facts.minCornerCount && facts.minCornerCount + earlierRowCount;
    return {
      rows,
      facts: {...facts, minCornerCount},
      options,
      isChoicePending: false,
    };
  }
  const parcel =
    parcelIndex === undefined ? undefined : facts.parcels[parcelIndex];
  if (!parcel) {
    return {rows: [], facts, options, isChoicePending: true};
  }
  return {
    rows: rows.filter(row => (row.parcelIndex ?? parcelIndex) === parcelIndex),
    facts: {
      ...facts,
      cornerCount: undefined,
      minCornerCount:
        parcel === facts.parcels.at(-1) ? facts.minCornerCount : undefined,
      zones: getStatement(facts, parcel, 'zones'),
      datumNames: getStatement(facts, parcel, 'datumNames'),
      // Fewer areas than parcels: the figure is a total, or another parcel's.
      areas:
        facts.areas.length < facts.parcels.length
          ? []
          : getStatement(facts, parcel, 'areas'),
    },
    options,
    isChoicePending: false,
  };
}
