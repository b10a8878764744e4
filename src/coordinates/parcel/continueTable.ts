import {parseRow} from '../convert/parseRow';
import {getSignedMagnitude} from '../scan/attachAffixes';
import type {Entry, PlanePosition} from '../table/entry';
import type {CornerRow, CornerTable} from '../tableSchema';
import type {ParcelGroup} from './groupParcels';

function readPosition(row: CornerRow): PlanePosition {
  const {values, unit} = parseRow(row);
  const [first, second] = values.map(value => {
    const numeral = unit === 'metres' ? value?.metres : value?.angle;
    return value && numeral
      ? getSignedMagnitude({
          numeral,
          isNegative: value.sign === -1,
          direction: value.direction,
        })
      : NaN;
  });
  return [first, second];
}

/** Returns the table's last parcel, which the next page may continue. */
export function getOpenParcel({
  rows,
  facts: {parcels},
}: CornerTable): ParcelGroup | undefined {
  const parcel = parcels.at(-1);
  if (!parcel) {
    return undefined;
  }
  const ring = rows
    .filter(row => row.parcelIndex === parcels.length - 1)
    .map(row => ({label: row.label, position: readPosition(row)}));
  return {
    name: parcel.name,
    isClosed: Boolean(parcel.isClosed) && ring.length > 0,
    ring,
    entries: [],
  };
}

/** Drops the first entries of a page where they repeat rows of an earlier one. */
export function removeOverlap(entries: Entry[], {rows}: CornerTable): Entry[] {
  if (rows.length === 0) {
    return entries;
  }
  const rawTexts = new Set(rows.map(row => row.rawText));
  const labelsByPosition = new Map(
    rows.map(row => [String(readPosition(row)), row.label]),
  );
  const isRepeat = ({rawText, position, label, numerals}: Entry) => {
    const earlierLabel = labelsByPosition.get(String(position));
    const hasSamePosition =
      numerals.length > 0 &&
      earlierLabel !== undefined &&
      (earlierLabel === label || earlierLabel === '' || label === '');
    return hasSamePosition || (rawTexts.has(rawText) && /\d/.test(rawText));
  };
  const firstNewIndex = entries.findIndex(entry => !isRepeat(entry));
  if (firstNewIndex < 0) {
    return [];
  }
  // A neighbouring parcel can begin with the corners that it shares.
  const {label} = entries[firstNewIndex];
  const reusesLabel =
    label !== '' &&
    label !== rows[0].label &&
    rows.some(row => row.label === label);
  return reusesLabel && entries[0].label === rows[0].label
    ? entries
    : entries.slice(firstNewIndex);
}
