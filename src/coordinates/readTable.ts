import {findCentralRow, interpretAsPrinted} from './convert/interpretAsPrinted';
import {parseRow} from './convert/parseRow';
import type {ParsedRow} from './convert/parseRow';
import {isGridRow} from './convert/rowLayout';
import type {Interpretation} from './derivationTypes';
import {resolveZone} from './grid/resolveZone';
import {selectParcel} from './parcel/selectParcel';
import type {ParcelSelection} from './parcel/selectParcel';
import type {CornerTable, PageFacts, UserChoices} from './tableSchema';

/** The chosen parcel, parsed and taken literally: the input of the fixes. */
export interface PrintedTable {
  selection: ParcelSelection;
  facts: PageFacts;
  rows: ParsedRow[];
  printed: Interpretation;
  /** The row on which table-wide hypotheses are tested. */
  centralRow: ParsedRow | undefined;
  /** The central one of the rows in metres. */
  gridRow: ParsedRow | undefined;
}

export function readTable(
  table: CornerTable,
  choices: UserChoices,
): PrintedTable {
  const selection = selectParcel(table, choices);
  const {facts} = selection;
  const rows = selection.rows.map(parseRow);
  const unzoned = interpretAsPrinted(rows, facts);
  const gridRow = findCentralRow(
    rows.filter(row => isGridRow(row, unzoned)),
    'metres',
  );
  const printed = gridRow
    ? {...unzoned, ...resolveZone(rows, gridRow, unzoned, facts, choices)}
    : unzoned;
  const centralRow =
    printed.unit === 'metres' ? gridRow : findCentralRow(rows, 'degrees');
  return {selection, facts, rows, printed, centralRow, gridRow};
}
