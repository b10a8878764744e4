import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import type {ParcelGroup} from '../parcel/groupParcels';
import {getLineText} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {isCornerWord, isDestinationWord} from '../scan/vocabulary';
import type {Entry} from '../table/entry';
import {parseLabel} from '../table/labelSequence';
import {readNameAfter} from '../table/readLabels';
import {foldText} from '../value/normalizeText';

const NOTE_LINE_COUNT = 3;
const CONTINUATION_PATTERN =
  /\b(?:continued|continues (?:on|over)|overleaf|read more|vervolg\b|z\.o\.z|a suivre|suite (?:du tableau|page|a la page|au verso)|continua(?:cion|cao)?(?:\W*$| (?:en|na|no)\b)|bersambung)|续下页|见下页/m;
/** The words of a boundary that is constructed from one or two positions. */
const CONSTRUCTION_PATTERN =
  /\b(?:thence|vandaar|de alli|dai\b|parall?el|meridi|radius|straal|rayon|raio|circle|cirkel|circulo|rec?tang|rechthoek|persegi panjang)|半径|矩形/;
const BLANK_VALUE_PATTERN =
  /\b(?:latitude?|longitude?) ?(?:\.\.\.|…|__|\?|[[(](?:illegible|illisible|ileg))/;

function joinFoldedText(lines: readonly ScannedLine[]): string {
  return foldText(lines.map(({line}) => getLineText(line)).join('\n'));
}

/** True for "thence to point 5", or the side `4-5`, beside a last corner 4. */
function namesCorner(
  {source: {line}, lead, label}: Entry,
  nextLabel: string,
): boolean {
  const {cells, tokens} = line;
  const sideEnds = cells.flatMap(({text}) =>
    text.startsWith(`${label}-`) ? text.slice(label.length + 1) : [],
  );
  const destinations = tokens.slice(lead.end).flatMap((token, offset) => {
    // Without a corner word, a number after "to" or "at" is more often a distance.
    const introducesName =
      isCornerWord(token) ||
      ((isDestinationWord(token) || token.key === 'at') &&
        !/^\d/.test(nextLabel));
    const name =
      introducesName && readNameAfter(tokens, lead.end + offset, tokens.length);
    return name ? name.text : [];
  });
  return [...sideEnds, ...destinations].includes(nextLabel);
}

function hasMissingCorners(
  {ring, entries, isClosed}: ParcelGroup,
  lines: readonly ScannedLine[],
): boolean {
  const lastEntry = entries.at(-1);
  if (!lastEntry) {
    return false;
  }
  const {index} = lastEntry.source;
  const proseLines = lines
    .slice(entries[0].source.index, index + 1)
    .filter(({line}) => line.isProse);
  if (BLANK_VALUE_PATTERN.test(joinFoldedText(proseLines))) {
    return true;
  }
  const [lastLine, ...noteLines] = lines.slice(
    index,
    index + 1 + NOTE_LINE_COUNT,
  );
  const firstLabel = parseLabel(ring[0].label);
  const nextLabel = firstLabel?.formatOrdinal(firstLabel.ordinal + ring.length);
  const isConstructed =
    ring.length < MIN_POLYGON_POINT_COUNT &&
    CONSTRUCTION_PATTERN.test(joinFoldedText([lastLine, ...noteLines]));
  return (
    !isClosed &&
    (isConstructed ||
      (nextLabel !== undefined && namesCorner(lastEntry, nextLabel)) ||
      CONTINUATION_PATTERN.test(joinFoldedText(noteLines)))
  );
}

/** Defined if the page's words imply corners of `parcel` that have no position. */
export function findMinCornerCount(
  parcel: ParcelGroup,
  lines: readonly ScannedLine[],
): number | undefined {
  return hasMissingCorners(parcel, lines) ? parcel.ring.length + 1 : undefined;
}
