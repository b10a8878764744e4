import {MIN_POLYGON_POINT_COUNT} from '../claims/point';
import type {ClaimKind} from '../claims/point';
import {measurePolygon} from '../geo/geodesic';
import {convertParsedRow, hasPosition} from './convert/convertRow';
import {createPoints, listPlacedRows} from './convert/points';
import type {
  Corner,
  Derivation,
  Interpretation,
  Warning,
} from './derivationTypes';
import {applyFixes} from './fixes/applyFixes';
import {detectOrigin} from './origin/detectOrigin';
import {findCountryCode} from './origin/region';
import {readTable} from './readTable';
import type {PrintedTable} from './readTable';
import type {CornerTable, UserChoices} from './tableSchema';
import {findVertexWarnings} from './warnings/geometryWarnings';
import {findNotationWarnings} from './warnings/notationWarnings';
import {findNumberingWarnings} from './warnings/numberingWarnings';
import {
  findAreaWarnings,
  findCountWarnings,
  findReaderWarnings,
  isUnsupportedGrid,
} from './warnings/paperWarnings';
import {findRowWarnings} from './warnings/rowWarnings';

function findTableWarnings(
  table: PrintedTable,
  corners: readonly Corner[],
  interpretation: Interpretation,
): Warning[] {
  const isSaved = table.facts.flags.includes('savedPoints');
  const warnings = findReaderWarnings(table).concat(
    findRowWarnings(table, corners, interpretation),
    findCountWarnings(table),
    isSaved ? [] : findNumberingWarnings(table),
    isSaved ? [] : findNotationWarnings(table),
  );
  // One grid warning explains every row that is out of UTM's range.
  return isUnsupportedGrid(table)
    ? [
        {kind: 'grid'},
        ...warnings.filter(
          warning => warning.kind !== 'unparsed' || warning.error !== 'range',
        ),
      ]
    : warnings;
}

function findQuestion(
  {selection, facts: {flags}}: PrintedTable,
  corners: readonly Corner[],
): Derivation['question'] {
  if (selection.isChoicePending) {
    return 'parcel';
  }
  if (flags.includes('otherGrid') && !flags.includes('utm')) {
    return null;
  }
  return corners.some(
    ({format, lat, error}) => format === 'utm' && lat === null && !error,
  )
    ? 'zone'
    : null;
}

/**
 * Turns rows, page facts and the user's choices into corners, fixes and
 * warnings. Under three points, every `kind` is checked as markers.
 */
export function deriveCorners(
  cornerTable: CornerTable,
  choices: UserChoices,
  kind: ClaimKind = 'polygon',
): Derivation {
  const table = readTable(cornerTable, choices);
  const {selection, facts, centralRow} = table;
  const origin = detectOrigin(centralRow, table.printed, facts);
  const {
    interpretation,
    fixes,
    warnings: fixWarnings,
  } = applyFixes(table, origin, choices);
  const corners = table.rows.map(row => convertParsedRow(row, interpretation));
  const placedRows = listPlacedRows(selection.rows, corners, facts);
  const isPolygon =
    kind === 'polygon' && placedRows.length >= MIN_POLYGON_POINT_COUNT;
  const areaM2 = isPolygon ? measurePolygon(placedRows).areaM2 : 0;
  const warnings = findTableWarnings(table, corners, interpretation).concat(
    fixWarnings,
    findVertexWarnings(placedRows, kind),
    isPolygon ? findAreaWarnings(areaM2, facts) : [],
  );
  const centralCorner = centralRow && corners[table.rows.indexOf(centralRow)];
  return {
    rows: selection.rows,
    corners,
    points: createPoints(placedRows, warnings),
    interpretation,
    origin,
    fixes,
    question: findQuestion(table, corners),
    parcels: selection.options,
    zoneId: interpretation.zoneId,
    warnings,
    countryCode:
      centralCorner && hasPosition(centralCorner)
        ? findCountryCode(centralCorner)
        : null,
    areaM2,
  };
}
