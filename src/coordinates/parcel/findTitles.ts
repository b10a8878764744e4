import {getLineText} from '../scan/line';
import type {Line, TokenRange} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {isParcelWord, isQuantityUnit} from '../scan/vocabulary';
import type {Entry} from '../table/entry';
import {readNameAfter} from '../table/readLabels';
import {foldText} from '../value/normalizeText';
import {joinTokens} from '../value/tokenize';

const CHINESE_TITLE_PATTERN =
  /(?:区块|矿区|采区|地块|矿段) ?[一二三四五六七八九十\dA-Z]+|[一二三四五六七八九十\dA-Z]{1,3}号?(?:区块|矿区|采区|地块|矿段)/g;
const EXCLUSION_PATTERN =
  /\b(?:exclu[dsiy]|except|uitgezonderd|uitgesloten|dikecualikan)|扣除/;
const UTM_ZONE_PATTERN = /^zon[ae]\D*\d\d/i;
const MAX_TITLE_LENGTH = 80;

function readTitleAt(
  {tokens}: Line,
  index: number,
  end: number,
): string | undefined {
  const isCompassName =
    index + 1 < end &&
    tokens[index + 1].axisWord?.kind === 'compass' &&
    tokens[index + 1].gap === 'space';
  const nameEnd = isCompassName
    ? index + 2
    : readNameAfter(tokens, index, end)?.end;
  if (
    nameEnd === undefined ||
    isQuantityUnit(tokens[nameEnd]) ||
    tokens[nameEnd - 1].cellIndex !== tokens[index].cellIndex
  ) {
    return undefined;
  }
  const title = joinTokens(tokens, index, nameEnd).replace(/[.-]$/, '');
  return UTM_ZONE_PATTERN.test(title) ? undefined : title;
}

/** In prose, "along Lot 5" names a neighbour, so a title must open its sentence. */
function listLineTitles(line: Line, {start, end}: TokenRange): string[] {
  const titles: string[] = [];
  for (let index = start; index < end; index++) {
    if (isParcelWord(line.tokens[index])) {
      const opensSentence =
        index <= 1 || '.;)'.includes(line.tokens[index - 1].text);
      const title =
        (!line.isProse || opensSentence) && readTitleAt(line, index, end);
      if (title) {
        titles.push(title);
      }
    }
  }
  return titles;
}

function listTextTitles({line}: ScannedLine): string[] {
  const titles = listLineTitles(line, {start: 0, end: line.tokens.length});
  if (titles.length > 0) {
    return titles;
  }
  const text = getLineText(line);
  return EXCLUSION_PATTERN.test(foldText(text))
    ? [text.slice(0, MAX_TITLE_LENGTH)]
    : (text.match(CHINESE_TITLE_PATTERN) ?? []);
}

/** Lists the parcel titles on the nearest line that has any: several if side by side. */
export function findTitles(
  entry: Entry,
  linesAbove: readonly ScannedLine[],
): string[] {
  const ownTitles = listLineTitles(entry.source.line, entry.lead);
  return ownTitles.length > 0
    ? ownTitles
    : (linesAbove
        .map(listTextTitles)
        .filter(titles => titles.length > 0)
        .pop() ?? []);
}
