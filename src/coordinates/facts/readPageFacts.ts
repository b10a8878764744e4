import {removeDuplicates} from '../../util/collections';
import {findCountryCodes} from '../origin/findCountryCodes';
import {getLineText, isIdeograph} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from '../table/entry';
import type {PageFacts, Statements} from '../tableSchema';
import {readCornerCount} from './readCornerCount';
import {readUnknownDatumName} from './readDatums';
import {readDoubtFlags} from './readDoubtFlags';
import {readFlags} from './readFlags';
import {readNotedDirections} from './readNotedDirections';
import {readZoneColumn} from './readZoneColumn';
import {readStatedHemisphere} from './readZones';
import {mergeStatements, readStatements, simplifyText} from './statements';

type TextFacts = Omit<PageFacts, 'layouts' | 'parcels'>;

/** Returns '' for a row of numbers and single letters, which states no fact. */
function getFactText({line, pairs}: ScannedLine): string {
  const hasWord = line.tokens.some(
    token =>
      token.type === 'word' &&
      (token.text.length > 1 || isIdeograph(token) || pairs.length === 0),
  );
  return hasWord || line.isMasked ? simplifyText(getLineText(line)) : '';
}

/** Headings are left out: in "Longitud Este Norte", Este heads another column. */
function getNoteText(
  lines: readonly ScannedLine[],
  entries: readonly Entry[],
): string {
  const rowLines = new Set(entries.map(entry => entry.source));
  const lastRowIndex = entries.at(-1)?.source.index ?? -1;
  return lines
    .filter(
      source =>
        !rowLines.has(source) &&
        (source.line.isProse || source.index > lastRowIndex),
    )
    .map(getFactText)
    .join('\n')
    .toLowerCase();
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
  const foldedText = text.toLowerCase().replace(/ {2,}/g, ' ');
  const hemisphere = readStatedHemisphere(text);
  const lineStatements = lineTexts.map(lineText =>
    readStatements(lineText, hemisphere),
  );
  const {zones, datumNames, areas} = mergeStatements([
    earlier,
    ...lineStatements,
  ]);
  const flags = earlier.flags.concat(
    isBlurred ? ['blurred'] : [],
    readFlags(foldedText),
    readDoubtFlags(lines, lineStatements, entries),
  );
  const unknownDatumName =
    datumNames.length === 0 &&
    readUnknownDatumName(text, flags.includes('dutch'));
  const notedDirections = readNotedDirections(
    getNoteText(lines, entries),
  ).concat(earlier.notedDirections ?? []);
  return {
    zones,
    areas,
    datumNames: unknownDatumName ? [unknownDatumName] : datumNames,
    cornerCount: earlier.cornerCount ?? readCornerCount(foldedText),
    notedDirections: removeDuplicates(notedDirections),
    countryCodes: removeDuplicates(
      earlier.countryCodes.concat(findCountryCodes(text)),
    ),
    flags: removeDuplicates(flags),
    lineStatements,
  };
}
