import {findCountryCodes} from '../origin/findCountryCodes';
import {getLineText, isIdeograph} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from '../table/entry';
import type {PageFacts, PageFlag, Statements} from '../tableSchema';
import {
  joinAcronyms,
  normalizeText,
  removeAccents,
} from '../value/normalizeText';
import {readAreas} from './readAreas';
import {readCornerCount} from './readCornerCount';
import {readDatumNames, readUnknownDatumName} from './readDatums';
import {readFlags} from './readFlags';
import {readNotedDirections} from './readNotedDirections';
import {readZoneColumn} from './readZoneColumn';
import {readStatedHemisphere, readZones} from './readZones';

type TextFacts = Omit<PageFacts, 'layouts' | 'parcels'>;

const NO_STATEMENTS: Statements = {zones: [], datumNames: [], areas: []};

function removeDuplicates<Item>(items: Item[]): Item[] {
  return items.length < 2
    ? items
    : [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}

export function mergeStatements(statements: readonly Statements[]): Statements {
  const stated = statements.filter(
    ({zones, datumNames, areas}) =>
      zones.length + datumNames.length + areas.length > 0,
  );
  if (stated.length === 0) {
    return NO_STATEMENTS;
  }
  return {
    zones: removeDuplicates(stated.flatMap(each => each.zones)),
    datumNames: removeDuplicates(stated.flatMap(each => each.datumNames)),
    areas: removeDuplicates(stated.flatMap(each => each.areas)),
  };
}

function simplifyText(text: string): string {
  return joinAcronyms(removeAccents(normalizeText(text)));
}

/** Returns '' for a row of numbers and single letters, which states no fact. */
function getFactText({line, pairs}: ScannedLine): string {
  const hasWord = line.tokens.some(
    token =>
      token.type === 'word' &&
      (token.text.length > 1 || isIdeograph(token) || pairs.length === 0),
  );
  return hasWord ? simplifyText(getLineText(line)) : '';
}

function readStatements(
  text: string,
  hemisphere: 'N' | 'S' | undefined,
): Statements {
  if (text === '') {
    return NO_STATEMENTS;
  }
  const foldedText = text.toLowerCase();
  return {
    zones: readZones(text.replace(/ {2,}/g, ' ')).map(zone =>
      hemisphere ? {hemisphere, ...zone} : zone,
    ),
    datumNames: readDatumNames(foldedText),
    areas: readAreas(foldedText),
  };
}

function readDoubtFlags(
  {line}: ScannedLine,
  {zones, datumNames}: Statements,
): PageFlag[] {
  if (
    zones.length + datumNames.length === 0 ||
    !line.cells.some(cell => cell.isDoubtful)
  ) {
    return [];
  }
  // A fact is doubtful if it cannot be read without the doubtful cells.
  const trusted = readStatements(
    simplifyText(
      line.cells.map(cell => (cell.isDoubtful ? '?' : cell.text)).join('  '),
    ),
    undefined,
  );
  return [
    ...(trusted.zones.length < zones.length ? (['doubtfulZone'] as const) : []),
    ...(trusted.datumNames.length < datumNames.length
      ? (['doubtfulDatum'] as const)
      : []),
  ];
}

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

function readEntryFlags(
  entries: readonly Entry[],
  lines: readonly ScannedLine[],
  isBlurred: boolean,
): PageFlag[] {
  const flags: PageFlag[] = isBlurred ? ['blurred'] : [];
  if (entries.length > 0 && hasUnknownHeading(entries[0], lines)) {
    flags.push('unknownHeading');
  }
  if (entries.some(entry => entry.hasAmbiguousDash)) {
    flags.push('ambiguousDash');
  }
  if (
    entries.some(
      entry => entry.unit === 'degrees' && entry.source.heading?.isDoubtful,
    )
  ) {
    flags.push('doubtfulHeading');
  }
  return flags;
}

/** Adds what a page's words say to `earlier`. `lineStatements` is parallel to `lines`. */
export function readPageFacts(
  earlier: PageFacts,
  lines: readonly ScannedLine[],
  entries: readonly Entry[],
  isBlurred: boolean,
): TextFacts & {lineStatements: Statements[]} {
  const zoneTexts = readZoneColumn(lines);
  const lineTexts = lines.map((line, index) =>
    `${getFactText(line)}\n${zoneTexts[index]}`.trim(),
  );
  const text = lineTexts.filter(Boolean).join('\n');
  const flags = earlier.flags.concat(readEntryFlags(entries, lines, isBlurred));
  if (text === '') {
    return {...earlier, flags: removeDuplicates(flags), lineStatements: []};
  }
  const foldedText = text.toLowerCase().replace(/ {2,}/g, ' ');
  flags.push(...readFlags(foldedText));
  const hemisphere = readStatedHemisphere(text);
  const lineStatements = lineTexts.map(lineText =>
    readStatements(lineText, hemisphere),
  );
  const {zones, datumNames, areas} = mergeStatements([
    earlier,
    ...lineStatements,
  ]);
  const unknownDatumName =
    datumNames.length === 0
      ? readUnknownDatumName(text, flags.includes('dutch'))
      : undefined;
  const doubtFlags = lines.flatMap((line, index) =>
    readDoubtFlags(line, lineStatements[index]),
  );
  // Headings are left out: in "Longitud Este Norte", Este heads another column.
  const rowLines = new Set(entries.map(entry => entry.source));
  const lastRowIndex = entries.at(-1)?.source.index ?? -1;
  const noteTexts = lineTexts.filter(
    (_, index) =>
      !rowLines.has(lines[index]) &&
      (lines[index].line.isProse || index > lastRowIndex),
  );
  return {
    zones,
    areas,
    cornerCount: earlier.cornerCount ?? readCornerCount(foldedText),
    notedDirections: removeDuplicates([
      ...(earlier.notedDirections ?? []),
      ...readNotedDirections(noteTexts.join('\n').toLowerCase()),
    ]),
    datumNames: unknownDatumName ? [unknownDatumName] : datumNames,
    countryCodes: removeDuplicates(
      earlier.countryCodes.concat(findCountryCodes(text)),
    ),
    flags: removeDuplicates(flags.concat(doubtFlags)),
    lineStatements,
  };
}
