import {hasPosition} from '../convert/convertRow';
import {findRowDirection} from '../convert/rowLayout';
import type {
  Corner,
  Interpretation,
  Warning,
  WarningDetail,
} from '../derivationTypes';
import type {PrintedTable} from '../readTable';
import type {GeoAxis} from '../tableSchema';
import {measureMismatchM} from './measureMismatch';
import {createRowReference} from './vertex';

/** Nearer than this to the equator or Greenwich, a wrong sign is no 50 km outlier. */
const MAX_UNNOTICED_FLIP_DEG = 0.5;
/** Nearer than this, the first row's letter cannot be trusted to cover the rest. */
const MAX_STRADDLING_DEG = 0.1;

/** Finds rows that lack the hemisphere letter that other rows print. */
function findMissingLetterWarnings(
  {rows, facts}: PrintedTable,
  corners: readonly Corner[],
  axis: GeoAxis,
): Warning[] {
  const letteredCount = rows.filter(row => findRowDirection(row, axis)).length;
  if (letteredCount === 0 || letteredCount === rows.length) {
    return [];
  }
  const isOnFirstRowOnly =
    letteredCount === 1 && findRowDirection(rows[0], axis);
  const maxOffsetDeg = isOnFirstRowOnly
    ? MAX_STRADDLING_DEG
    : MAX_UNNOTICED_FLIP_DEG;
  return rows.flatMap((parsed, index): Warning[] => {
    const {row, values} = parsed;
    const isOpen =
      corners[index].format !== 'utm' &&
      Math.abs(corners[index][axis] ?? Infinity) < maxOffsetDeg &&
      corners[index][axis] !== 0 &&
      !findRowDirection(parsed, axis) &&
      !values[corners[index].axes.indexOf(axis)]?.sign &&
      !facts.layouts[row.layoutIndex ?? 0]?.[axis];
    return isOpen
      ? [{kind: 'hemisphere', axis, ...createRowReference(row, index)}]
      : [];
  });
}

export function findRowWarnings(
  table: PrintedTable,
  corners: readonly Corner[],
  interpretation: Interpretation,
): Warning[] {
  const warnings: Warning[] = [];
  table.rows.forEach((parsed, index) => {
    const {row} = parsed;
    const corner = corners[index];
    const addWarning = (detail: WarningDetail) =>
      warnings.push({...detail, ...createRowReference(row, index)});
    if (corner.error) {
      addWarning({kind: 'unparsed', error: corner.error});
    } else if (row.isDoubtful) {
      addWarning(
        row.isStray ? {kind: 'stray'} : {kind: 'doubt', subject: 'row'},
      );
    }
    const distanceM = hasPosition(corner)
      ? measureMismatchM(parsed, corner, interpretation, table.facts)
      : null;
    if (distanceM !== null) {
      addWarning({kind: 'mismatch', distanceM});
    }
  });
  return warnings.concat(
    findMissingLetterWarnings(table, corners, 'lat'),
    findMissingLetterWarnings(table, corners, 'lng'),
  );
}
