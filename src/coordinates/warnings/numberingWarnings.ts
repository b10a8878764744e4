import {groupBy} from '../../util/collections';
import {listAdjacentPairs} from '../../util/statistics';
import {isBlankRow} from '../convert/parseRow';
import type {Warning} from '../derivationTypes';
import type {PrintedTable} from '../readTable';
import {parseLabels} from '../table/labelSequence';
import type {SequenceLabel} from '../table/labelSequence';
import type {CornerRow} from '../tableSchema';
import {createRowReference} from './vertex';

interface NumberedRow extends SequenceLabel {
  row: CornerRow;
  index: number;
}

/** Beacon numbers such as 1204, 877, 3310 are names, and not a sequence. */
const MAX_TYPICAL_STEP = 4;
/** A higher first number is a beacon's name. */
const MAX_LATE_START = 99;
/** A GPS numbers its waypoints on from the last trip. */
const WAYPOINT_PATTERN = /^WP|\d{3}/i;

function isSequence(sorted: readonly NumberedRow[]): boolean {
  const steps = sorted
    .slice(1)
    .map(({ordinal}, index) => ordinal - sorted[index].ordinal);
  return (
    steps.filter(step => step <= MAX_TYPICAL_STEP).length * 2 >= steps.length
  );
}

function checkStep(previous: NumberedRow, current: NumberedRow): Warning[] {
  const reference = createRowReference(current.row, current.index);
  const step = current.ordinal - previous.ordinal;
  if (step === 0) {
    return isBlankRow(previous.row)
      ? []
      : [{kind: 'repeatedLabel', ...reference}];
  }
  // Rows in between whose labels were not read account for the missing numbers.
  return step > Math.max(1, current.index - previous.index)
    ? [
        {
          kind: 'gap',
          missingLabel: previous.formatOrdinal(previous.ordinal + 1),
          ...reference,
        },
      ]
    : [];
}

/**
 * A list that starts at 2 has lost a row, and one that starts at 5 a page. Rows
 * before `first`, whose labels were not read, account for one number each.
 */
function checkStart(first: NumberedRow, mayStartLate: boolean): Warning[] {
  const {row, index, ordinal, formatOrdinal} = first;
  const startOrdinal = ordinal - index;
  const mayBeHeight = row.rawText.endsWith(` ${row.label}`);
  const startsLate =
    startOrdinal > 2 &&
    startOrdinal <= MAX_LATE_START &&
    !WAYPOINT_PATTERN.test(row.label) &&
    !mayBeHeight;
  return (startOrdinal === 2 || (startsLate && !mayStartLate)) &&
    !isBlankRow(row)
    ? [
        {
          kind: 'gap',
          missingLabel: formatOrdinal(1),
          ...createRowReference(row, index),
        },
      ]
    : [];
}

/** Warns where the numbering skips or repeats, which is how a lost row shows. */
export function findNumberingWarnings({
  selection: {rows, options},
  facts,
}: PrintedTable): Warning[] {
  if (rows.length < 2) {
    return [];
  }
  const numberedRows = parseLabels(rows.map(row => row.label)).flatMap(
    (label, index) => (label ? [{row: rows[index], index, ...label}] : []),
  );
  const labelledRows = rows.filter(row => row.label !== '');
  // Parcels may be numbered through, and a stated area shows a lost page by itself.
  const mayStartLate =
    options.length > 0 || facts.areas.length > 0 || labelledRows.length === 1;
  return [...groupBy(numberedRows, ({series}) => series).values()]
    .map(series => series.sort((a, b) => a.ordinal - b.ordinal))
    .filter(
      series =>
        (series.length > 1 || labelledRows.length === 1) && isSequence(series),
    )
    .flatMap(series => [
      ...(series[0].row === labelledRows[0]
        ? checkStart(series[0], mayStartLate)
        : []),
      ...listAdjacentPairs(series)
        .filter(([, current]) => !isBlankRow(current.row))
        .flatMap(([previous, current]) => checkStep(previous, current)),
    ]);
}
