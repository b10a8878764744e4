import type {LatLng} from '../../geo/types';
import type {Corner, Interpretation} from '../derivationTypes';
import type {CornerRow} from '../tableSchema';
import {getDirectionAxis} from '../value/axisWords';
import {convertAngles} from './convertAngles';
import {convertMetres} from './convertMetres';
import {isBlankRow, parseRow} from './parseRow';
import type {ParsedRow} from './parseRow';
import {isGridRow} from './rowLayout';

function hasSameAxisTwice({values: [first, second]}: ParsedRow): boolean {
  return (
    first?.direction !== undefined &&
    second?.direction !== undefined &&
    getDirectionAxis(first.direction) === getDirectionAxis(second.direction)
  );
}

export function convertParsedRow(
  parsed: ParsedRow,
  interpretation: Interpretation,
): Corner {
  const corner = isGridRow(parsed, interpretation)
    ? convertMetres(parsed, interpretation)
    : convertAngles(parsed, interpretation);
  if (isBlankRow(parsed.row)) {
    return {lat: null, lng: null, format: null, axes: corner.axes};
  }
  if (!interpretation.isSwapped && hasSameAxisTwice(parsed)) {
    return {...corner, lat: null, lng: null, error: 'conflict'};
  }
  return corner;
}

/** Converts one row in constant time. */
export function convertRow(
  row: CornerRow,
  interpretation: Interpretation,
): Corner {
  return convertParsedRow(parseRow(row), interpretation);
}

export function hasPosition(corner: Corner): corner is Corner & LatLng {
  return corner.lat !== null && corner.lng !== null;
}
