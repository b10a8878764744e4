import type {GeoAxis} from '../tableSchema';
import {createLine} from './line';
import type {Cell, Line} from './line';

const MIN_CORNER_COUNT = 3;
const VALUE_PATTERN = /\d.*\d/;

/** Whole numbers under 1000 are the degrees, minutes and seconds of one value. */
function hasValues(cells: readonly Cell[]): boolean {
  return cells
    .slice(1)
    .every(
      ({text}) => VALUE_PATTERN.test(text) && !/^-?\d{1,3}\D?$/.test(text),
    );
}

/** Returns the axis of a line such as `Latitude | 5.20 | 5.21 | 5.22`. */
function getLineAxis({cells, tokens}: Line): GeoAxis | undefined {
  if (cells.length <= MIN_CORNER_COUNT || /\d/.test(cells[0].text)) {
    return undefined;
  }
  const axis = tokens.find(token => token.cellIndex === 0 && token.axisWord)
    ?.axisWord?.axis;
  return hasValues(cells) &&
    tokens.every(token => (token.axisWord?.axis ?? axis) === axis)
    ? axis
    : undefined;
}

function namesAxisColumns(line: Line | undefined): boolean {
  const axisNames = (line?.tokens ?? []).filter(
    ({axisWord, cellIndex}) =>
      cellIndex > 0 && axisWord && axisWord.kind !== 'compass',
  );
  return axisNames.length >= 2;
}

/** Two rows labelled N and O, or X and Y, in a longer table are not axes. */
function isTransposedPair(lines: readonly Line[], index: number): boolean {
  const [first, second] = [lines[index], lines[index + 1]];
  const firstAxis = second && getLineAxis(first);
  const secondAxis = firstAxis && getLineAxis(second);
  const cellsAbove = lines[index - 1]?.cells ?? [];
  const followsLetteredRow =
    /^[A-Z]$/.test(cellsAbove[0]?.text ?? '') && hasValues(cellsAbove);
  return (
    Boolean(secondAxis) &&
    firstAxis !== secondAxis &&
    first.cells.length === second.cells.length &&
    !followsLetteredRow &&
    !namesAxisColumns(lines[index - 1])
  );
}

function transposeLines(lines: readonly Line[]): Line[] {
  const columnCount = lines[lines.length - 1].cells.length;
  return Array.from({length: columnCount}, (_, columnIndex) =>
    createLine(
      lines
        .flatMap(
          ({cells}) => cells[columnIndex - (columnCount - cells.length)] ?? [],
        )
        .map((cell, index) => ({
          ...cell,
          span: undefined,
          startsLine: index === 0,
        })),
    ),
  );
}

/** Rewrites a table that has one corner a column as one with a corner a row. */
export function transposeTables(lines: readonly Line[]): Line[] {
  const result: Line[] = [];
  for (let index = 0; index < lines.length; index++) {
    if (!isTransposedPair(lines, index)) {
      result.push(lines[index]);
      continue;
    }
    const missingCellCount =
      lines[index].cells.length - (result.at(-1)?.cells.length ?? 0);
    const labelLines =
      missingCellCount === 0 || missingCellCount === 1 ? result.splice(-1) : [];
    transposeLines([...labelLines, lines[index], lines[index + 1]]).forEach(
      line => result.push(line),
    );
    index++;
  }
  return result;
}
