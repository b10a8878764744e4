import type {CellReader} from '../cellReader';
import type {Span} from '../layout/textBox';
import {inferColumnFormat} from '../repair/columnFormat';
import type {ColumnFormat} from '../repair/columnFormat';
import {isNumeric} from './cell';
import type {Cell, Line} from './cell';
import {findTables, isInColumn} from './findTables';
import type {Table} from './findTables';
import {restoreHeadingMarks} from './headingMarks';
import {recoverCells} from './recoverCells';

export interface TableAnalysis {
  /** The page's lines, with the cells and rows that the detector missed. */
  lines: Line[];
  /** Has a key for each cell that lies in a column of a table. */
  formats: Map<Cell, ColumnFormat | undefined>;
  /** The rows that have no ink where the other rows have a number. */
  incompleteRows: Set<Line>;
}

/** A column is expected in every row if this share of the rows has a number in it. */
const MIN_REQUIRED_COLUMN_SHARE = 0.7;
/** More are empty in the last line of two tables that stand side by side. */
const MAX_LOST_CELL_COUNT = 2;

function assignFormats(
  {rows, columns}: Table,
  formats: TableAnalysis['formats'],
): void {
  for (const column of columns) {
    const cells = rows.flat().filter(cell => isInColumn(cell, column));
    const format = inferColumnFormat(cells.map(cell => cell.reading.text));
    // A cell that spans two columns has the format of neither.
    cells.forEach(cell =>
      formats.set(cell, formats.has(cell) ? undefined : format),
    );
  }
}

/** Counts the filled columns. A cell fills no more of them than it has words. */
function countValues(row: Line, columns: Span[]): number {
  const filledColumns = row.flatMap(cell =>
    columns
      .filter(column => isInColumn(cell, column))
      .slice(0, cell.reading.text.split(/[ |]/).length),
  );
  return new Set(filledColumns).size;
}

/** The first column is exempt, since a closing row often has no label. */
function findIncompleteRows({rows, columns}: Table): Line[] {
  const requiredColumns = columns.slice(1).filter(column => {
    const filledRows = rows.filter(row =>
      row.some(cell => isNumeric(cell) && isInColumn(cell, column)),
    );
    return filledRows.length >= MIN_REQUIRED_COLUMN_SHARE * rows.length;
  });
  return rows.filter(row => {
    const lostCount =
      requiredColumns.length - countValues(row, requiredColumns);
    return lostCount > 0 && lostCount <= MAX_LOST_CELL_COUNT;
  });
}

export async function analyzeTables(
  detectedLines: Line[],
  reader: CellReader,
): Promise<TableAnalysis> {
  const analysis: TableAnalysis = {
    lines: restoreHeadingMarks(detectedLines),
    formats: new Map(),
    incompleteRows: new Set(),
  };
  for (const detectedTable of findTables(analysis.lines)) {
    const {lines, rows} = await recoverCells(
      analysis.lines,
      detectedTable,
      reader,
    );
    const table = {...detectedTable, rows};
    analysis.lines = lines;
    assignFormats(table, analysis.formats);
    findIncompleteRows(table).forEach(row => analysis.incompleteRows.add(row));
  }
  return analysis;
}
