import {unwrapLongitude} from '../../geo/bounds';
import type {LatLng} from '../../geo/types';
import type {CornerRow} from '../tableSchema';
import type {PlanePoint} from './findCrossing';

/** How a warning names its row. */
export interface RowReference {
  rowId?: string;
  rowLabel: string;
}

export interface Vertex extends LatLng {
  reference: RowReference;
}

export function createRowReference(
  row: CornerRow,
  index: number,
): RowReference {
  return {rowId: row.id, rowLabel: row.label || String(index + 1)};
}

export function projectToPlane(positions: readonly LatLng[]): PlanePoint[] {
  return positions.map(({lat, lng}) => ({
    x: unwrapLongitude(lng, positions[0].lng),
    y: lat,
  }));
}
