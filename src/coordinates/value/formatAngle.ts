import type {GeoAxis} from '../tableSchema';

const HEMISPHERE_LETTERS = {lat: ['N', 'S'], lng: ['E', 'W']};

function getHemisphereLetter(degrees: number, axis: GeoAxis): string {
  return HEMISPHERE_LETTERS[axis][degrees < 0 ? 1 : 0];
}

function formatSubdivision(value: number, decimalCount = 0): string {
  return (value < 10 ? '0' : '') + value.toFixed(decimalCount);
}

/** Formats as `5°12'30.5"N`. Rounds before splitting, so 60 seconds cannot occur. */
export function formatDms(
  degrees: number,
  axis: GeoAxis,
  decimalCount = 1,
): string {
  const unitsPerSecond = 10 ** decimalCount;
  const unitCount = Math.round(Math.abs(degrees) * 3600 * unitsPerSecond);
  const totalMinutes = Math.floor(unitCount / (60 * unitsPerSecond));
  const minutes = formatSubdivision(totalMinutes % 60);
  const seconds = formatSubdivision(
    (unitCount % (60 * unitsPerSecond)) / unitsPerSecond,
    decimalCount,
  );
  return `${Math.floor(totalMinutes / 60)}°${minutes}'${seconds}"${getHemisphereLetter(degrees, axis)}`;
}

/** Formats with every significant digit and no exponent, so parsing is lossless. */
export function formatExactDecimal(degrees: number): string {
  const [mantissa, exponent] = String(Math.abs(degrees)).split('e-');
  const digits = exponent
    ? `0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`
    : mantissa;
  return degrees < 0 ? `-${digits}` : digits;
}
