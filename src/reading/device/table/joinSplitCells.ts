import type {CellReader} from '../cellReader';
import type {Segment} from '../ink/segments';
import {mergeBoxes} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import type {Cell} from './cell';
import {isInColumn} from './findTables';

/** Both must come from one ink map. */
function joinSegments(first: Segment, second: Segment): Segment {
  return {
    ...first,
    right: second.right,
    blobs: [...first.blobs, ...second.blobs],
    box: mergeBoxes([first.box, second.box]),
  };
}

/** Joins, and reads again, the parts of a cell that a wide space had split. */
export async function joinSplitCells(
  row: Cell[],
  columns: Span[],
  reader: CellReader,
): Promise<Cell[]> {
  const cells = row.slice(0, 1);
  for (const cell of row.slice(1)) {
    const last = cells[cells.length - 1];
    const isSplit = columns.some(
      column => isInColumn(last, column) && isInColumn(cell, column),
    );
    const parts = isSplit
      ? reader.findSegments(mergeBoxes([last.box, cell.box]))
      : [];
    if (parts.length > 0) {
      const [joinedCell] = await reader.readCells([parts.reduce(joinSegments)]);
      cells[cells.length - 1] = joinedCell;
    } else {
      cells.push(cell);
    }
  }
  return cells;
}
