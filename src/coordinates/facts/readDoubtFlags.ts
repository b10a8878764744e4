import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from '../table/entry';
import type {PageFlag, Statements} from '../tableSchema';
import {readStatements, simplifyText} from './statements';

/** True if the first row stands under column headings that name no axis. */
function hasUnknownHeading(
  {source: {line, index, heading}}: Entry,
  lines: readonly ScannedLine[],
): boolean {
  const above = index > 0 && !heading ? lines[index - 1].line : undefined;
  return (
    above !== undefined &&
    !above.isProse &&
    above.cells.length === line.cells.length &&
    (line.cells.length > 1 || /^\w+(?:,\w+)+$/.test(above.cells[0].text))
  );
}

/** True if the line's `key` statements cannot be read without its doubtful cells. */
function isStatementDoubtful(
  {line: {cells}}: ScannedLine,
  statements: Statements,
  key: keyof Statements,
): boolean {
  if (statements[key].length === 0 || !cells.some(cell => cell.isDoubtful)) {
    return false;
  }
  const trustedText = cells
    .map(cell => (cell.isDoubtful ? '?' : cell.text))
    .join('  ');
  return (
    readStatements(simplifyText(trustedText))[key].length <
    statements[key].length
  );
}

/** Lists the doubts that concern every row. `lineStatements` is parallel to `lines`. */
export function readDoubtFlags(
  lines: readonly ScannedLine[],
  lineStatements: readonly Statements[],
  entries: readonly Entry[],
): PageFlag[] {
  const isDoubtful = (key: keyof Statements) =>
    lines.some((line, index) =>
      isStatementDoubtful(line, lineStatements[index], key),
    );
  const conditions: [PageFlag, boolean][] = [
    ['doubtfulZone', isDoubtful('zones')],
    ['doubtfulDatum', isDoubtful('datumNames')],
    [
      'doubtfulHeading',
      entries.some(
        ({unit, source}) => unit === 'degrees' && source.heading?.isDoubtful,
      ),
    ],
    [
      'unknownHeading',
      entries.length > 0 && hasUnknownHeading(entries[0], lines),
    ],
    ['ambiguousDash', entries.some(entry => entry.hasAmbiguousDash)],
    [
      'joinedMinus',
      entries.length > 0 && entries.every(entry => entry.hasJoinedMinus),
    ],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([flag]) => flag);
}
