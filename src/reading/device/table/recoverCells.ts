import {findMinBy} from '../../../util/collections';
import type {CellReader} from '../cellReader';
import {hasFullHeight} from '../ink/segments';
import {
  getCenterX,
  getCenterY,
  getWidth,
  measureOverlap,
} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import {
  computeQuantile,
  computeSum,
  listAdjacentPairs,
  sortBy,
} from '../../../util/statistics';
import {getLineY, isNumeric, measureDigitHeight} from './cell';
import type {Cell, Line} from './cell';
import {isDataLine, isInColumn, isWord} from './findTables';
import type {Table} from './findTables';
import {joinSplitCells} from './joinSplitCells';

/** The detector's height for text, as a share of its digit height. */
const DETECTED_HEIGHT_SHARE = 0.8;
/** A line lies in a row's slot when it is within this share of the row pitch. */
const SLOT_TOLERANCE = 0.4;

/** Reads the ink that the detector missed in the empty columns of one row. */
async function completeRow(
  row: Cell[],
  rowY: number,
  table: Table,
  reader: CellReader,
): Promise<Cell[]> {
  const digitHeight = measureDigitHeight(table.rows);
  const cells = await joinSplitCells(row, table.columns, reader);
  const isFree = (span: Span) =>
    cells.every(cell => measureOverlap(cell.box, span) <= 0);
  for (const column of table.columns) {
    if (isFree(column)) {
      const neighbor = findMinBy(
        cells,
        cell => -measureOverlap(cell.box, column),
      );
      const y = neighbor ? getCenterY(neighbor.box) : rowY;
      const segments = reader
        .findSegments({
          ...column,
          height: DETECTED_HEIGHT_SHARE * digitHeight,
          centerline: [{x: getCenterX(column), y}],
        })
        .filter(
          segment => isFree(segment.box) && hasFullHeight(segment, digitHeight),
        );
      cells.push(...(await reader.readCells(segments, cells)));
    }
  }
  return sortBy(cells, cell => cell.box.left);
}

/** True for a line that has no words, and ink where the table's numbers are. */
function isDamagedRow(line: Cell[], {rows, columns}: Table): boolean {
  const numericColumns = columns.filter(column =>
    rows.some(row =>
      row.some(cell => isNumeric(cell) && isInColumn(cell, column)),
    ),
  );
  const totalWidth = computeSum(numericColumns.map(getWidth));
  const coveredWidth = computeSum(
    numericColumns.flatMap(column =>
      line.map(cell => Math.max(0, measureOverlap(cell.box, column))),
    ),
  );
  const lineWidth = computeSum(line.map(cell => getWidth(cell.box)));
  return (
    !line.some(isWord) && coveredWidth > 0.6 * Math.max(totalWidth, lineWidth)
  );
}

/**
 * Looks for ink wherever the table's grid predicts a cell: in its rows' empty
 * columns, between its rows, and beyond both of its ends. Returns all lines.
 */
export async function recoverCells(
  lines: Line[],
  table: Table,
  reader: CellReader,
): Promise<{lines: Line[]; rows: Line[]}> {
  const steps = listAdjacentPairs(table.rows.map(getLineY)).map(
    ([upper, lower]) => lower - upper,
  );
  // A lost row doubles a step, so the pitch is one of the smaller steps.
  const pitch = Math.max(
    computeQuantile(steps, 0.3),
    measureDigitHeight(table.rows),
  );
  const otherLines = new Set(lines.filter(line => !table.rows.includes(line)));
  const rows: Line[] = [];
  for (const row of table.rows) {
    rows.push(await completeRow(row, getLineY(row), table, reader));
  }

  // `rows` grows during the loop, so the search continues past each found row.
  for (const row of rows) {
    for (const y of [getLineY(row) - pitch, getLineY(row) + pitch]) {
      const measureOffset = (line: Line) =>
        Math.abs(getLineY(line) - y) / pitch;
      const line =
        [...otherLines].find(other => measureOffset(other) < SLOT_TOLERANCE) ??
        [];
      const isTaken = [...rows, ...otherLines].some(
        other => other !== line && measureOffset(other) < 1 - SLOT_TOLERANCE,
      );
      if (!isTaken && !line.some(isWord)) {
        const candidate = await completeRow(line, y, table, reader);
        if (isDataLine(candidate) || isDamagedRow(candidate, table)) {
          otherLines.delete(line);
          rows.push(candidate);
        }
      }
    }
  }
  return {lines: sortBy([...otherLines, ...rows], getLineY), rows};
}
