import type {CellReader} from '../cellReader';
import {inferColumnFormat} from '../repair/columnFormat';
import type {ColumnFormat} from '../repair/columnFormat';
import type {Cell, Line} from './cell';
import {findTables, isInColumn} from './findTables';
import type {Table} from './findTables';
import {recoverCells} from './recoverCells';

export interface TableAnalysis {
  /** The page's lines, with the cells and rows that the detector missed. */
  lines: Line[];
  /** Has a key for each cell that fills one column of a table. */
  formats: Map<Cell, ColumnFormat | undefined>;
}

/** Lists, for each column, the cells that lie in that column and no other. */
function listColumnCells({rows, columns}: Table): Cell[][] {
  const cells = rows
    .flat()
    .filter(
      cell => columns.filter(column => isInColumn(cell, column)).length === 1,
    );
  return columns.map(column => cells.filter(cell => isInColumn(cell, column)));
}

export async function analyzeTables(
  detectedLines: Line[],
  reader: CellReader,
): Promise<TableAnalysis> {
  const formats: TableAnalysis['formats'] = new Map();
  let lines = detectedLines;
  for (const table of findTables(detectedLines)) {
    const recovered = await recoverCells(lines, table, reader);
    lines = recovered.lines;
    for (const cells of listColumnCells({...table, rows: recovered.rows})) {
      const format = inferColumnFormat(cells.map(cell => cell.reading.text));
      cells.forEach(cell => formats.set(cell, format));
    }
  }
  return {lines, formats};
}
