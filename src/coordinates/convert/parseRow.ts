import type {CornerRow, GeoAxis, Unit} from '../tableSchema';
import {getDirectionAxis, getOtherAxis} from '../value/axisWords';
import {MIN_GRID_VALUE_M} from '../value/numeral';
import {parseValue} from '../value/parseValue';
import type {ParsedValue} from '../value/parseValue';
import {parsePair} from './parsePair';

/** All that a row says by itself, before any table-wide decision. */
export interface ParsedRow {
  row: CornerRow;
  values: [ParsedValue | null, ParsedValue | null];
  /** Undefined if the values fit both units, or neither. */
  unit: Unit | undefined;
  /** The axis of the first value, according to the row's hemisphere letters. */
  firstAxis: GeoAxis | undefined;
}

export function isBlankRow({values, rawText}: CornerRow): boolean {
  return values[0].trim() === '' && values[1].trim() === '' && rawText === '';
}

function isShortInteger({metres, sign, direction}: ParsedValue): boolean {
  return (
    metres?.decimalCount === 0 &&
    metres.magnitude < MIN_GRID_VALUE_M &&
    !sign &&
    !direction
  );
}

function detectUnit(values: readonly ParsedValue[]): Unit | undefined {
  // A half-typed 500 may yet become 500000.
  if (values.every(isShortInteger)) {
    return undefined;
  }
  const fitsMetres =
    values.every(({metres, direction}) => metres && direction !== 'W') &&
    values.some(({metres}) => metres && metres.magnitude >= MIN_GRID_VALUE_M);
  if (!fitsMetres) {
    return 'degrees';
  }
  const fitsDegrees = values.every(
    ({angle}) => angle && angle.magnitude <= 180,
  );
  if (!fitsDegrees) {
    return 'metres';
  }
  return values.some(({direction}) => direction === 'S')
    ? 'degrees'
    : undefined;
}

function detectFirstAxis(
  first: ParsedValue | null,
  second: ParsedValue | null,
): GeoAxis | undefined {
  if (first?.direction) {
    return getDirectionAxis(first.direction);
  }
  return second?.direction && getOtherAxis(getDirectionAxis(second.direction));
}

export function parseRow(row: CornerRow): ParsedRow {
  // A position copied from a map app is pasted whole into the first field.
  const pair = row.values[1] === '' ? parsePair(row.values[0]) : null;
  const [first, second] = pair ?? row.values.map(parseValue);
  return {
    row,
    values: [first, second],
    unit: pair
      ? 'degrees'
      : detectUnit([first, second].filter(value => value !== null)),
    firstAxis: detectFirstAxis(first, second),
  };
}
