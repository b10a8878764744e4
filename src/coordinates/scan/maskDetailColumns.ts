import {findMode, groupBy, splitWhere} from '../../util/collections';
import {findMentions} from '../heading/findMentions';
import {hasBothAxes} from '../heading/selectHeadingLines';
import {findAxisWord} from '../value/axisWords';
import type {Token} from '../value/token';
import {alignCells} from './alignCells';
import {maskCells, MAX_HEADING_TOKEN_COUNT} from './line';
import type {Cell, Line} from './line';
import {
  isDetailHeading,
  isNextCornerHeading,
  isParcelWord,
  isRemarkHeading,
} from './vocabulary';

interface Columns {
  headings: readonly Cell[];
  axisHeadings: Cell[];
  detailHeadings: Cell[];
  remarkHeadings: Cell[];
}

/** Excludes the bare degrees or minutes of a value that is split over columns. */
const WHOLE_VALUE_PATTERN = /\d{5}|\d[^\dA-Za-z]{1,2}\d/;
/** Allows for a misread letter. */
const MIN_HEMISPHERE_SHARE = 0.75;

function listCellsWith(
  {cells, tokens}: Line,
  isMatch: (token: Token) => boolean,
): Cell[] {
  return tokens.filter(isMatch).map(token => cells[token.cellIndex]);
}

function isHeadingLine(line: Line): boolean {
  return (
    line.cells.length > 1 &&
    line.tokens.length <= MAX_HEADING_TOKEN_COUNT &&
    !line.cells.some(({text}) => WHOLE_VALUE_PATTERN.test(text)) &&
    line.tokens.filter(token => token.type === 'number').length <
      line.cells.length / 2 &&
    hasBothAxes(findMentions(line))
  );
}

function readColumns(line: Line): Columns {
  const {cells} = line;
  const axisHeadings = [...new Set(findMentions(line).map(({cell}) => cell))];
  const leftHeadings = cells.slice(1, cells.indexOf(axisHeadings[0]));
  const rightHeadings = cells.slice(
    cells.indexOf(axisHeadings[axisHeadings.length - 1]) + 1,
  );
  const detailCells = listCellsWith(line, isDetailHeading);
  const nextCornerCells = listCellsWith(line, isNextCornerHeading);
  return {
    headings: cells,
    axisHeadings,
    // The first column, and a "To" before the position, may hold the corner's label.
    detailHeadings: [
      ...leftHeadings.filter(cell => detailCells.includes(cell)),
      ...rightHeadings.filter(
        cell => detailCells.includes(cell) || nextCornerCells.includes(cell),
      ),
    ],
    remarkHeadings: listCellsWith(line, isRemarkHeading),
  };
}

/** Returns nothing unless each axis heading stands above exactly one whole value. */
function listDetailCells(
  row: Line,
  {headings, axisHeadings, detailHeadings, remarkHeadings}: Columns,
): {cell: Cell; heading: Cell}[] {
  const alignedCells = alignCells(row.cells, headings).flatMap(
    (heading, index) => (heading ? {cell: row.cells[index], heading} : []),
  );
  const isAligned = axisHeadings.every(axisHeading => {
    const values = alignedCells.filter(({heading}) => heading === axisHeading);
    return values.length === 1 && WHOLE_VALUE_PATTERN.test(values[0].cell.text);
  });
  // A remark such as "Block B" may be all that tells two parcels apart.
  const parcelCells = new Set(listCellsWith(row, isParcelWord));
  return isAligned
    ? alignedCells.filter(
        ({cell, heading}) =>
          detailHeadings.includes(heading) &&
          !(remarkHeadings.includes(heading) && parcelCells.has(cell)),
      )
    : [];
}

/** Hemisphere letters and signs often have no heading, and then stand under the next one. */
function isHemisphereColumn(cells: readonly Cell[]): boolean {
  const kinds = cells.map(({text}) =>
    text === '-' ? 'sign' : findAxisWord(text)?.axis,
  );
  const usualKind = findMode(kinds);
  const usualCount = kinds.filter(kind => kind && kind === usualKind).length;
  return usualCount >= MIN_HEMISPHERE_SHARE * cells.length;
}

function maskTable([headingLine, ...rows]: Line[]): Line[] {
  const columns = isHeadingLine(headingLine) && readColumns(headingLine);
  if (!columns || columns.detailHeadings.length === 0) {
    return [headingLine, ...rows];
  }
  const cellsByHeading = groupBy(
    rows.flatMap(row => listDetailCells(row, columns)),
    ({heading}) => heading,
  );
  const detailCells = new Set(
    [...cellsByHeading.values()]
      .map(column => column.map(({cell}) => cell))
      .filter(cells => !isHemisphereColumn(cells))
      .flat(),
  );
  return [headingLine, ...rows.map(row => maskCells(row, detailCells))];
}

/**
 * Hides from the scanner the columns that are headed as sides, bearings,
 * distances, heights, dates or remarks. Their contents look like coordinates
 * (`S 20°41' W`) or like hemispheres (the side `E-F`).
 */
export function maskDetailColumns(lines: readonly Line[]): Line[] {
  return splitWhere(lines, (_, line) => isHeadingLine(line)).flatMap(maskTable);
}
