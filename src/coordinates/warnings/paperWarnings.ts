import {findMinBy} from '../../util/collections';
import {getRowZone} from '../convert/convertMetres';
import type {Warning} from '../derivationTypes';
import {isUtmRange} from '../grid/zones';
import type {PrintedTable} from '../readTable';
import type {PageFacts, PageFlag} from '../tableSchema';

const MAX_AREA_DIFFERENCE = 0.05;
/** Countries whose cadastres use a grid with values in UTM's range. */
const NATIONAL_GRID_COUNTRY_CODES = ['BF', 'CN', 'CO', 'MG'];

const READER_WARNINGS: Partial<Record<PageFlag, Warning>> = {
  blurred: {kind: 'blurred'},
  doubtfulZone: {kind: 'doubt', subject: 'zone'},
  doubtfulDatum: {kind: 'doubt', subject: 'datum'},
  doubtfulHeading: {kind: 'doubt', subject: 'heading'},
};

/** Reports the reader's doubts about text that applies to every row. */
export function findReaderWarnings({facts, printed}: PrintedTable): Warning[] {
  const usesPrintedZone = printed.zoneId !== null && !printed.isZoneChosen;
  return facts.flags
    .filter(flag => flag !== 'doubtfulZone' || usesPrintedZone)
    .map(flag => READER_WARNINGS[flag])
    .filter(warning => warning !== undefined);
}

/** True if the table is in metres, on a grid other than UTM or Suriname TM. */
export function isUnsupportedGrid({
  gridRow,
  printed,
  facts: {flags, countryCodes, zones},
}: PrintedTable): boolean {
  if (!gridRow || printed.unit !== 'metres') {
    return false;
  }
  const [firstM, secondM] = gridRow.values.map(
    value => (value?.sign ?? 1) * (value?.metres?.magnitude ?? NaN),
  );
  if (!isUtmRange(firstM, secondM) && !isUtmRange(secondM, firstM)) {
    return true;
  }
  const namesSupportedGrid =
    flags.includes('utm') ||
    flags.includes('surinameTm') ||
    zones.some(zone => zone.letter ?? zone.hemisphere) ||
    getRowZone(gridRow) !== undefined;
  return (
    flags.includes('otherGrid') ||
    (!namesSupportedGrid &&
      countryCodes.some(code => NATIONAL_GRID_COUNTRY_CODES.includes(code)))
  );
}

/** Warns unless one of the areas that the paper states matches `areaM2`. */
export function findAreaWarnings(
  areaM2: number,
  {areas}: PageFacts,
): Warning[] {
  const hasMatch = areas.some(
    stated =>
      Math.abs(areaM2 - stated.areaM2) <=
      Math.max(MAX_AREA_DIFFERENCE * stated.areaM2, stated.roundingM2),
  );
  const nearest = findMinBy(areas, stated =>
    Math.abs(Math.log(stated.areaM2 / (areaM2 || 1))),
  );
  return nearest && !hasMatch
    ? [{kind: 'area', statedAreaM2: nearest.areaM2, areaM2}]
    : [];
}

/** Catches a lost last row, which leaves no gap in the numbering. */
export function findCountWarnings({
  rows,
  facts: {cornerCount = 0, minCornerCount = 0},
}: PrintedTable): Warning[] {
  if (rows.length === 0) {
    return [];
  }
  if (rows.length < cornerCount) {
    return [{kind: 'count', statedCount: cornerCount, rowCount: rows.length}];
  }
  return rows.length < minCornerCount ? [{kind: 'incomplete'}] : [];
}
