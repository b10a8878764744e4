import {findCountryCodes} from '../origin/findCountryCodes';
import {getLineText, isIdeograph} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from '../table/entry';
import type {PageFacts, PageFlag, Statements} from '../tableSchema';
import {normalizeText, removeAccents} from '../value/normalizeText';
import {readAreas} from './readAreas';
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
  return removeAccents(normalizeText(text));
}

/** Returns '' for a line of numbers and single letters, which states no fact. */
function getFactText({line}: ScannedLine): string {
  const hasWord = line.tokens.some(
    token =>
      token.type === 'word' && (token.text.length > 1 || isIdeograph(token)),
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
    zones: readZones(text).map(zone =>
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

function readEntryFlags(
  entries: readonly Entry[],
  isBlurred: boolean,
): PageFlag[] {
  const flags: PageFlag[] = isBlurred ? ['blurred'] : [];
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
  const flags = earlier.flags.concat(readEntryFlags(entries, isBlurred));
  if (text === '') {
    return {...earlier, flags: removeDuplicates(flags), lineStatements: []};
  }
  const foldedText = text.toLowerCase();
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
      ? readUnknownDatumName(text, foldedText)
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
    notedDirections: removeDuplicates([
      ...(earlier.notedDirections ?? []),
      ...readNotedDirections(noteTexts.join('\n').toLowerCase()),
    ]),
    datumNames: unknownDatumName ? [unknownDatumName] : datumNames,
    countryCodes: removeDuplicates(
      earlier.countryCodes.concat(findCountryCodes(text)),
    ),
    flags: removeDuplicates(flags.concat(readFlags(foldedText), doubtFlags)),
    lineStatements,
  };
}
