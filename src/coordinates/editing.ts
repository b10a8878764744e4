import type {Point} from '../claims/point';
import {hasPosition} from './convert/convertRow';
import type {Derivation} from './derivationTypes';
import {selectParcel} from './parcel/selectParcel';
import {parseLabels} from './table/labelSequence';
import {DEFAULT_CHOICES, EMPTY_TABLE} from './tableSchema';
import type {CornerRow, CornerTable, UserChoices} from './tableSchema';
import {formatExactDecimal} from './value/formatAngle';
import {projectToPlane} from './warnings/vertex';

/** Row ids count up. Those of transcribed rows are not reused after a deletion. */
export function getNextRowNumber({
  rows,
  issuedIdCount = 0,
}: CornerTable): number {
  return (
    rows.reduce(
      (highest, row) => Math.max(highest, Number(row.id) || 0),
      issuedIdCount,
    ) + 1
  );
}

/** Returns a blank row with the next label. With `choices`, it joins the chosen parcel only. */
export function createEmptyRow(
  table: CornerTable,
  choices?: UserChoices,
): CornerRow {
  const {rows} = choices ? selectParcel(table, choices) : table;
  const labels = parseLabels(rows.map(row => row.label));
  const lastLabel = labels[labels.length - 1];
  const highestOrdinal = labels.reduce(
    (highest, label) =>
      label && label.series === lastLabel?.series
        ? Math.max(highest, label.ordinal)
        : highest,
    0,
  );
  return {
    id: String(getNextRowNumber(table)),
    label:
      lastLabel?.formatOrdinal(highestOrdinal + 1) ?? String(rows.length + 1),
    values: ['', ''],
    rawText: '',
    ...(choices?.parcelIndex !== undefined && {
      parcelIndex: choices.parcelIndex,
    }),
  };
}

/** Builds a table from which exactly `points` are derived again. */
export function createTableFromPoints(points: readonly Point[]): {
  table: CornerTable;
  choices: UserChoices;
} {
  const rows = points.map(
    ({label, rawText, lat, lng, format, utmZone}, index): CornerRow => ({
      id: String(index + 1),
      label,
      values: [formatExactDecimal(lat), formatExactDecimal(lng)],
      rawText,
      savedAs: utmZone === undefined ? {format} : {format, utmZone},
    }),
  );
  return {
    table: {
      rows,
      facts: {...EMPTY_TABLE.facts, flags: ['savedPoints']},
      issuedIdCount: rows.length,
    },
    choices: DEFAULT_CHOICES,
  };
}

/**
 * Returns every row id, clockwise around the corners' centroid from the first
 * corner. Rows with no position come last.
 */
export function orderRowsAroundPolygon({rows, corners}: Derivation): string[] {
  const placedRows = rows.filter((_, index) => hasPosition(corners[index]));
  const unplacedRows = rows.filter((_, index) => !hasPosition(corners[index]));
  const points = projectToPlane(corners.filter(hasPosition));
  const centerX = points.reduce((sum, {x}) => sum + x, 0) / points.length;
  const centerY = points.reduce((sum, {y}) => sum + y, 0) / points.length;
  const sortedRows = points
    .map(({x, y}, index) => ({
      row: placedRows[index],
      azimuth: Math.atan2(x - centerX, y - centerY),
      radius: Math.hypot(x - centerX, y - centerY),
    }))
    .sort((a, b) => a.azimuth - b.azimuth || a.radius - b.radius)
    .map(({row}) => row);
  const startIndex = sortedRows.indexOf(placedRows[0]);
  return [
    ...sortedRows.slice(startIndex),
    ...sortedRows.slice(0, startIndex),
    ...unplacedRows,
  ].map(row => row.id);
}
