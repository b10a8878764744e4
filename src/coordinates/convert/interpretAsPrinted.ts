import {findMinBy, findMode, groupBy} from '../../util/collections';
import {computeMedian} from '../../util/statistics';
import type {Interpretation} from '../derivationTypes';
import {isUtmRange} from '../grid/zones';
import type {Direction, GeoAxis, Layout, PageFacts, Unit} from '../tableSchema';
import {getDirectionAxis} from '../value/axisWords';
import type {ParsedRow} from './parseRow';
import {findRowDirection} from './rowLayout';

function chooseUnit(rows: readonly ParsedRow[], facts: PageFacts): Unit {
  const rowUnit = findMode(rows.map(row => row.unit));
  if (rowUnit) {
    return rowUnit;
  }
  // 503650N 315613E is valid both as packed DMS and as UTM.
  const fitsUtm = rows.some(({values}) =>
    values.every(
      value =>
        value?.angle?.notation === 'packed' && value.angle.partCount === 3,
    ),
  );
  const headingUnit = facts.layouts[rows[0]?.row.layoutIndex ?? 0]?.unit;
  if (fitsUtm) {
    return facts.zones.length > 0 ? 'metres' : (headingUnit ?? 'metres');
  }
  const namesGrid = facts.zones.length > 0 || facts.flags.includes('utm');
  return namesGrid && headingUnit !== 'degrees' && rows.some(inferGridFirstAxis)
    ? 'metres'
    : 'degrees';
}

/** Returns the first value's axis where only one order is within UTM's range. */
function inferGridFirstAxis({values}: ParsedRow): GeoAxis | undefined {
  const [firstM, secondM] = values.map(
    value => value?.metres?.magnitude ?? NaN,
  );
  const fitsEastingFirst = isUtmRange(firstM, secondM);
  if (fitsEastingFirst === isUtmRange(secondM, firstM)) {
    return undefined;
  }
  return fitsEastingFirst ? 'lng' : 'lat';
}

/** A letter on a few later rows may be a remark or a label, so it binds no other row. */
function listTableWideValues<Value>(
  valuesByRow: readonly (Value | undefined)[],
): Value[] {
  const values = valuesByRow.filter(value => value !== undefined);
  return valuesByRow[0] !== undefined || values.length > valuesByRow.length / 2
    ? values
    : [];
}

/** Returns the first value's axis according to the rows' hemisphere letters. */
function findLetteredFirstAxis(
  rows: readonly ParsedRow[],
): GeoAxis | undefined {
  const rowsWithTwoLetters = rows.filter(({values}) =>
    values.every(value => value?.direction),
  );
  return findMode(
    rowsWithTwoLetters.length > 0
      ? rowsWithTwoLetters.map(row => row.firstAxis)
      : listTableWideValues(rows.map(row => row.firstAxis)),
  );
}

/** Papers often print the hemisphere on the first row only, or in a note. */
function findSharedDirection(
  rows: readonly ParsedRow[],
  axis: GeoAxis,
  {notedDirections = []}: PageFacts,
): Direction | undefined {
  const rowDirections = listTableWideValues(
    rows.map(row => findRowDirection(row, axis)),
  );
  const usesNotes =
    rowDirections.length === 0 &&
    !rows.some(({values}) => values[0]?.sign ?? values[1]?.sign);
  const directions = usesNotes
    ? notedDirections.filter(direction => getDirectionAxis(direction) === axis)
    : rowDirections;
  return directions.every(direction => direction === directions[0])
    ? directions[0]
    : undefined;
}

function completeLayout(
  layout: Layout,
  rows: readonly ParsedRow[],
  unit: Unit,
  facts: PageFacts,
): Layout {
  const isGrid = unit === 'metres';
  const printedAxis =
    layout.firstAxis && !layout.isOrderAssumed
      ? findMode(rows.map(row => row.firstAxis ?? layout.firstAxis))
      : findLetteredFirstAxis(rows);
  const knownAxis =
    printedAxis ??
    (isGrid ? findMode(rows.map(inferGridFirstAxis)) : undefined);
  return {
    firstAxis: knownAxis ?? layout.firstAxis ?? (isGrid ? 'lng' : 'lat'),
    isOrderAssumed: knownAxis === undefined,
    lat:
      layout.lat ??
      (isGrid ? undefined : findSharedDirection(rows, 'lat', facts)),
    lng:
      layout.lng ??
      (isGrid ? undefined : findSharedDirection(rows, 'lng', facts)),
  };
}

function findGridDecimalMark({row, values}: ParsedRow): string | undefined {
  const index = values.findIndex(value => value?.metres?.decimalCount);
  return index < 0 ? undefined : /([.,])\d+\D*$/.exec(row.values[index])?.[1];
}

/** Returns the interpretation that takes the paper literally, with no fix. */
export function interpretAsPrinted(
  rows: readonly ParsedRow[],
  facts: PageFacts,
): Interpretation {
  const unit = chooseUnit(rows, facts);
  const rowsByLayout = groupBy(rows, ({row}) => row.layoutIndex);
  const layouts = facts.layouts.map((layout, index) =>
    completeLayout(layout, rowsByLayout.get(index) ?? [], unit, facts),
  );
  const mainLayout: Layout | undefined =
    layouts[findMode(rows.map(({row}) => row.layoutIndex)) ?? layouts.length];
  return {
    layouts,
    typedLayout: mainLayout ?? completeLayout({}, rows, unit, facts),
    unit,
    gridDecimalMark:
      (unit === 'metres' && findMode(rows.map(findGridDecimalMark))) || null,
    isLetterOEast: facts.flags.includes('dutch'),
    isSwapped: false,
    negatedAxes: [],
    zoneId: null,
    isZoneChosen: false,
    datumShift: null,
  };
}

/** Returns the row nearest the table's median, which no single misread row can be. */
export function findCentralRow(
  rows: readonly ParsedRow[],
  unit: Unit,
): ParsedRow | undefined {
  const getMagnitude = ({values}: ParsedRow, index: number) =>
    (unit === 'metres' ? values[index]?.metres : values[index]?.angle)
      ?.magnitude ?? NaN;
  const getValue = (row: ParsedRow, index: number) =>
    getMagnitude(row, index) * (row.values[index]?.sign ?? 1);
  const usableRows = rows.filter(
    row =>
      (row.unit ?? unit) === unit &&
      !Number.isNaN(getValue(row, 0) + getValue(row, 1)),
  );
  if (usableRows.length <= 2) {
    return usableRows[0];
  }
  const medians = [0, 1].map(index =>
    computeMedian(usableRows.map(row => getValue(row, index))),
  );
  return findMinBy(usableRows, row =>
    Math.hypot(getValue(row, 0) - medians[0], getValue(row, 1) - medians[1]),
  );
}
