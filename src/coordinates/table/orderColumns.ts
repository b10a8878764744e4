import {splitWhere} from '../../util/collections';
import {measureSpacing} from './entry';
import type {Entry} from './entry';
import {isNextLabel} from './labelSequence';

const MAX_COLUMN_COUNT = 6;

function countLabelSteps(entries: readonly Entry[]): number {
  return entries.filter(
    (entry, index) =>
      index > 0 &&
      entries[index - 1].labelOptions.some(label =>
        entry.labelOptions.some(next => isNextLabel(label, next)),
      ),
  ).length;
}

function measurePath(entries: readonly Entry[]): number {
  return entries
    .slice(1)
    .reduce(
      (length, entry, index) =>
        length + (measureSpacing(entries[index].position, entry.position) || 0),
      0,
    );
}

/** Reads down each column or across each line: the labels decide, else the shorter path. */
function orderBlock(acrossLines: Entry[]): Entry[] {
  const lines = splitWhere(
    acrossLines,
    (previous, next) => previous.source !== next.source,
  );
  if (
    lines.length < 2 ||
    lines.length === acrossLines.length ||
    lines.some(line => line.length > MAX_COLUMN_COUNT)
  ) {
    return acrossLines;
  }
  const downColumns = lines
    .flatMap(line =>
      line.map((entry, columnIndex) => ({...entry, columnIndex})),
    )
    .sort((a, b) => a.columnIndex - b.columnIndex);
  // Each line of a from-to table begins with the corner that ended the last.
  const isFromTo = lines
    .slice(1)
    .every(
      ([first], index) =>
        lines[index].length === 2 &&
        measureSpacing(lines[index][1].position, first.position) === 0,
    );
  const advantage =
    countLabelSteps(downColumns) - countLabelSteps(acrossLines) ||
    measurePath(acrossLines) - measurePath(downColumns);
  return advantage > 0 && !isFromTo ? downColumns : acrossLines;
}

/** Puts the entries of side-by-side tables in boundary order. */
export function orderColumns(entries: readonly Entry[]): Entry[] {
  const isBlockEnd = ({source: previous}: Entry, {source: next}: Entry) =>
    next.index - previous.index > 1 ||
    previous.line.isProse ||
    next.line.isProse;
  return splitWhere(entries, isBlockEnd).flatMap(orderBlock);
}
