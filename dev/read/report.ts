import type {Derivation} from '../../src/coordinates/derivationTypes';

/** Summarizes what Review first shows. A warning's `row` indexes `points`. */
export function createReport(derivation: Derivation) {
  const {rows, corners, origin, fixes, question, warnings, areaM2} = derivation;
  const rowIndexById = new Map(rows.map((row, index) => [row.id, index]));
  return {
    origin,
    fixes: fixes.filter(fix => !fix.isReverted).map(fix => fix.kind),
    question,
    points: corners.map(({lat, lng}, index) => ({
      label: rows[index].label,
      lat,
      lng,
    })),
    warnings: warnings.map(({kind, rowId}) => ({
      kind,
      row: rowId === undefined ? undefined : rowIndexById.get(rowId),
    })),
    areaM2,
  };
}
