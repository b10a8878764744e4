import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import type {Point} from '../../claims/point';
import {groupBy} from '../../util/collections';
import type {Corner, Warning} from '../derivationTypes';
import type {CornerRow, PageFacts} from '../tableSchema';
import {createRowReference} from '../warnings/vertex';
import type {Vertex} from '../warnings/vertex';
import {hasPosition} from './convertRow';

interface PlacedRow extends Vertex {
  row: CornerRow;
  corner: Corner;
}

/** Lists the rows that have a position, without a last one that repeats the first. */
export function listPlacedRows(
  rows: readonly CornerRow[],
  corners: readonly Corner[],
  {flags}: PageFacts,
): PlacedRow[] {
  const placedRows: PlacedRow[] = [];
  corners.forEach((corner, index) => {
    if (hasPosition(corner)) {
      const row = rows[index];
      placedRows.push({
        lat: corner.lat,
        lng: corner.lng,
        reference: createRowReference(row, index),
        row,
        corner,
      });
    }
  });
  const first = placedRows[0];
  const last = placedRows[placedRows.length - 1];
  const isClosed =
    placedRows.length >= MIN_POLYGON_POINT_COUNT &&
    first.lat === last.lat &&
    first.lng === last.lng;
  return isClosed && !flags.includes('savedPoints')
    ? placedRows.slice(0, -1)
    : placedRows;
}

export function createPoints(
  placedRows: readonly PlacedRow[],
  warnings: readonly Warning[],
): Point[] {
  const warningsByRowId = groupBy(warnings, warning => warning.rowId);
  return placedRows.map(({row, corner, lat, lng, reference}, index) => {
    const savedAs = corner.format === 'decimal' ? row.savedAs : undefined;
    const point: Point = {
      index,
      label: row.savedAs ? row.label : reference.rowLabel,
      rawText: row.savedAs ? row.rawText : row.rawText || row.values.join('  '),
      lat,
      lng,
      format: savedAs?.format ?? corner.format ?? 'decimal',
    };
    const utmZone = savedAs?.utmZone ?? corner.zoneId;
    const warning = warningsByRowId.get(row.id)?.[0].kind;
    if (utmZone) {
      point.utmZone = utmZone;
    }
    if (warning) {
      point.warning = warning;
    }
    return point;
  });
}
