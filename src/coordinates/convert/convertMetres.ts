import type {Corner, Interpretation} from '../derivationTypes';
import {convertFromGrid} from '../grid/projection';
import {isUtmRange, listZoneReadings} from '../grid/zones';
import type {GeoAxis, PrintedZone} from '../tableSchema';
import type {ParsedRow} from './parseRow';
import {getFirstAxis, getValueIndex} from './rowLayout';

const UTM_LATITUDE_RANGE = {min: -80.5, max: 84.5};

export function readGridValueM(
  parsed: ParsedRow,
  axis: GeoAxis,
  interpretation: Interpretation,
): number | null {
  const valueIndex = getValueIndex(parsed, axis, interpretation);
  const value = parsed.values[valueIndex];
  if (!value?.metres) {
    return null;
  }
  // Beside the easting 310840.125, the northing 845.250 is not 845 km.
  const {gridDecimalMark} = interpretation;
  const isDecimal =
    axis === 'lat' &&
    value.angle?.notation === 'decimal' &&
    gridDecimalMark !== null &&
    parsed.row.values[valueIndex].includes(gridDecimalMark);
  const {magnitude} = (isDecimal && value.angle) || value.metres;
  return (value.sign ?? 1) * magnitude;
}

export function getRowZone({values}: ParsedRow): PrintedZone | undefined {
  return values[0]?.zone ?? values[1]?.zone;
}

function getZoneId(
  parsed: ParsedRow,
  northingM: number,
  {zoneId, isZoneChosen}: Interpretation,
): string | null {
  const rowZone = getRowZone(parsed);
  if (!rowZone || isZoneChosen) {
    return zoneId;
  }
  const readings = listZoneReadings(rowZone, northingM);
  return readings.length === 1
    ? readings[0]
    : (readings.find(reading => reading.slice(-1) === zoneId?.slice(-1)) ??
        null);
}

export function convertMetres(
  parsed: ParsedRow,
  interpretation: Interpretation,
): Corner {
  const corner: Corner = {
    lat: null,
    lng: null,
    format: 'utm',
    axes:
      getFirstAxis(parsed, interpretation) === 'lat'
        ? ['northing', 'easting']
        : ['easting', 'northing'],
  };
  const eastingM = readGridValueM(parsed, 'lng', interpretation);
  const northingM = readGridValueM(parsed, 'lat', interpretation);
  if (eastingM === null || northingM === null) {
    const isMissing = parsed.row.values.some(text => text.trim() === '');
    return {...corner, error: isMissing ? 'missing' : 'notation'};
  }
  if (!isUtmRange(eastingM, northingM)) {
    return {...corner, error: 'range'};
  }
  const zoneId = getZoneId(parsed, northingM, interpretation);
  if (zoneId === null) {
    return corner;
  }
  const {lat, lng} = convertFromGrid(
    eastingM,
    northingM,
    zoneId,
    interpretation.datumShift,
  );
  return lat >= UTM_LATITUDE_RANGE.min && lat <= UTM_LATITUDE_RANGE.max
    ? {...corner, lat, lng, zoneId}
    : {...corner, error: 'range'};
}
