import {findMinBy} from '../../util/collections';
import type {Cell} from './line';

function measureOverlap({span: a}: Cell, {span: b}: Cell): number {
  return a && b ? Math.min(a.right, b.right) - Math.max(a.left, b.left) : 0;
}

/** The spans of a delimited line count fields, so each is one wide. */
function isDelimited(cells: readonly Cell[]): boolean {
  return cells.every(({span}) => span && span.right - span.left === 1);
}

/**
 * Returns the heading above each of `cells`. Typed columns are often ragged, so
 * a row with a cell for each heading is matched by order and not by position.
 */
export function alignCells(
  cells: readonly Cell[],
  headings: readonly Cell[],
): readonly (Cell | undefined)[] {
  if (cells.length === headings.length && !isDelimited(headings)) {
    return headings;
  }
  return cells.map(cell =>
    findMinBy(
      headings.filter(heading => measureOverlap(cell, heading) > 0),
      heading => -measureOverlap(cell, heading),
    ),
  );
}
