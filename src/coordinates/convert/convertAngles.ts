import type {Corner, Interpretation, ParseError} from '../derivationTypes';
import {shiftToWgs84} from '../grid/projection';
import type {Direction, GeoAxis} from '../tableSchema';
import type {ParsedRow} from './parseRow';
import {findRowDirection, getFirstAxis, getLayout} from './rowLayout';

const MAX_DEGREES = {lat: 90, lng: 180};

function getDirectionSign(
  direction: Direction,
  {isLetterOEast}: Interpretation,
): number {
  const isPositive =
    direction === 'O' ? isLetterOEast : direction === 'N' || direction === 'E';
  return isPositive ? 1 : -1;
}

function getColumnSign(
  parsed: ParsedRow,
  axis: GeoAxis,
  interpretation: Interpretation,
): number {
  const direction = getLayout(parsed.row, interpretation)[axis];
  if (direction) {
    return getDirectionSign(direction, interpretation);
  }
  return interpretation.negatedAxes.includes(axis) ? -1 : 1;
}

function readDegrees(
  parsed: ParsedRow,
  valueIndex: number,
  axis: GeoAxis,
  interpretation: Interpretation,
): number | ParseError {
  const value = parsed.values[valueIndex];
  if (!value?.angle) {
    return parsed.row.values[valueIndex].trim() === '' ? 'missing' : 'notation';
  }
  const {magnitude} = value.angle;
  if (Number.isNaN(magnitude)) {
    return 'subdivision';
  }
  if (magnitude > MAX_DEGREES[axis]) {
    return 'range';
  }
  const direction = findRowDirection(parsed, axis, valueIndex);
  const letterSign = direction && getDirectionSign(direction, interpretation);
  if (value.sign && letterSign && value.sign !== letterSign) {
    return 'conflict';
  }
  const sign =
    value.sign ?? letterSign ?? getColumnSign(parsed, axis, interpretation);
  return magnitude === 0 ? 0 : sign * magnitude;
}

function detectFormat({values: [first, second]}: ParsedRow): Corner['format'] {
  const partCount = Math.max(
    first?.angle?.partCount ?? 0,
    second?.angle?.partCount ?? 0,
  );
  if (partCount === 0) {
    return null;
  }
  return partCount > 1 ? 'dms' : 'decimal';
}

export function convertAngles(
  parsed: ParsedRow,
  interpretation: Interpretation,
): Corner {
  const axes: [GeoAxis, GeoAxis] =
    getFirstAxis(parsed, interpretation) === 'lat'
      ? ['lat', 'lng']
      : ['lng', 'lat'];
  const corner: Corner = {
    lat: null,
    lng: null,
    format: detectFormat(parsed),
    axes,
  };
  for (let valueIndex = 0; valueIndex < axes.length; valueIndex++) {
    const axis = axes[valueIndex];
    const result = readDegrees(parsed, valueIndex, axis, interpretation);
    if (typeof result === 'number') {
      corner[axis] = result;
    } else {
      corner.error ??= result;
    }
  }
  const {lat, lng} = corner;
  return interpretation.datumShift && lat !== null && lng !== null
    ? {...corner, ...shiftToWgs84({lat, lng}, interpretation.datumShift)}
    : corner;
}
