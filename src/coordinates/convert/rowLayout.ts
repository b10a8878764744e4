import type {Interpretation} from '../derivationTypes';
import type {CornerRow, Direction, GeoAxis, Layout} from '../tableSchema';
import {getDirectionAxis, getOtherAxis} from '../value/axisWords';
import type {ParsedValue} from '../value/parseValue';
import type {ParsedRow} from './parseRow';

export function getLayout(
  {layoutIndex}: CornerRow,
  {layouts, typedLayout}: Interpretation,
): Layout {
  return layoutIndex === undefined
    ? typedLayout
    : (layouts[layoutIndex] ?? typedLayout);
}

export function isGridRow(
  parsed: ParsedRow,
  interpretation: Interpretation,
): boolean {
  return (parsed.unit ?? interpretation.unit) === 'metres';
}

/**
 * Returns the axis that the row's first number ends up on. In a swapped table
 * the letters do not describe the numbers beside them, so the column decides.
 */
export function getFirstAxis(
  parsed: ParsedRow,
  interpretation: Interpretation,
): GeoAxis {
  if (
    parsed.row.layoutIndex === undefined &&
    (parsed.unit ?? interpretation.unit) !== interpretation.unit
  ) {
    // The table's column order says nothing about a row typed in the other unit.
    return parsed.firstAxis ?? (parsed.unit === 'metres' ? 'lng' : 'lat');
  }
  const columnAxis = getLayout(parsed.row, interpretation).firstAxis ?? 'lat';
  return interpretation.isSwapped
    ? getOtherAxis(columnAxis)
    : (parsed.firstAxis ?? columnAxis);
}

export function getValueIndex(
  parsed: ParsedRow,
  axis: GeoAxis,
  interpretation: Interpretation,
): 0 | 1 {
  return getFirstAxis(parsed, interpretation) === axis ? 0 : 1;
}

function getDirectionOnAxis(
  value: ParsedValue | null,
  axis: GeoAxis,
): Direction | undefined {
  return value?.direction && getDirectionAxis(value.direction) === axis
    ? value.direction
    : undefined;
}

/** Returns the row's letter for `axis`, looking first in the value at `valueIndex`. */
export function findRowDirection(
  {values}: ParsedRow,
  axis: GeoAxis,
  valueIndex = 0,
): Direction | undefined {
  return (
    getDirectionOnAxis(values[valueIndex], axis) ??
    getDirectionOnAxis(values[1 - valueIndex], axis)
  );
}
