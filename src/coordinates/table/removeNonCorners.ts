import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {getLineText} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {foldText} from '../value/normalizeText';
import {getLeadText} from './entry';
import type {Entry} from './entry';
import {findEntriesOutsideTable, listSeriesPositions} from './entryContext';
import type {SeriesPosition} from './entryContext';

interface EntryContext {
  seriesPosition: SeriesPosition;
  isFirstOrLast: boolean;
  isOutsideTable: boolean;
  isReference: boolean;
}

/** What papers call a point that locates the claim and is not one of its corners. */
const REFERENCE_POINT_TERMS = [
  'tie[ -]?(?:point|line)|tied to|reference(?! ?(?::|no\\b|number))|control point|bench ?mark|trig|centroid|cent(?:re|er)(?! ?line| of the (?:river|road|creek))|bllm',
  'referentie ?punt|aansluitpunt|vast punt|middelpunt',
  'repere|rattachement|point central',
  'referencia(?! ?:)|amarre|arcifinio|punto (?:medio|de control|de interes)|centro',
  'amarracao',
  'titik (?:ikat|tengah|referensi|acuan)',
];
const REFERENCE_POINT_PATTERN = new RegExp(
  `\\b(?:${REFERENCE_POINT_TERMS.join('|')})|中心|控制点|参考点`,
);
const REFERENCE_LABEL_PATTERN = /^P\.?A$/;
const MAX_CONTEXT_LENGTH = 160;
const MAX_NAME_TOKEN_COUNT = 5;

function isCalledReference(entry: Entry, title: string): boolean {
  const {line, pairs} = entry.source;
  const sentence = getLeadText(entry)
    .slice(-MAX_CONTEXT_LENGTH)
    .split(/[a-z]{4}\. |;/)
    .pop();
  const context =
    line.isProse || pairs.length !== 1 ? sentence : getLineText(line);
  return (
    REFERENCE_LABEL_PATTERN.test(entry.label) ||
    REFERENCE_POINT_PATTERN.test(foldText(`${title} ${context}`))
  );
}

function isCertainlyNoCorner(
  {source: {line}, lead}: Entry,
  {seriesPosition, isFirstOrLast, isOutsideTable, isReference}: EntryContext,
): boolean {
  if (seriesPosition === 'beforeFirst') {
    // A sentence above a numbered table gives the claim's general location.
    return isReference || (line.isProse && isOutsideTable);
  }
  // A long description may only say that the corner lies near such a point.
  const isShortName =
    !line.isProse && lead.end - lead.start <= MAX_NAME_TOKEN_COUNT;
  const evidenceCount = [isShortName, isFirstOrLast, isOutsideTable].filter(
    Boolean,
  ).length;
  return isReference && seriesPosition !== 'member' && evidenceCount >= 2;
}

function isPossiblyNoCorner(
  {source: {line}, label}: Entry,
  {seriesPosition, isOutsideTable, isReference}: EntryContext,
): boolean {
  if (isReference || seriesPosition === 'beforeFirst') {
    return true;
  }
  const hasOtherName =
    seriesPosition === 'outside' &&
    !line.isProse &&
    /^[A-Za-z]\.?[A-Za-z]/.test(label);
  return hasOtherName || (isOutsideTable && seriesPosition !== 'member');
}

/** Drops tie points and centre points, and flags other positions outside the list. */
export function removeNonCorners(
  entries: Entry[],
  lines: readonly ScannedLine[],
): Entry[] {
  if (entries.length < 2) {
    return entries;
  }
  const seriesPositions = listSeriesPositions(entries);
  const titlesByEntry = findEntriesOutsideTable(entries, lines);
  return entries.flatMap((entry, index) => {
    const seriesPosition = seriesPositions[index];
    const title = titlesByEntry.get(entry) ?? '';
    const context = {
      seriesPosition,
      isFirstOrLast: index === 0 || index === entries.length - 1,
      isOutsideTable: titlesByEntry.has(entry),
      isReference:
        (seriesPosition !== 'member' || title !== '') &&
        isCalledReference(entry, title),
    };
    if (
      entries.length > MIN_POLYGON_POINT_COUNT &&
      isCertainlyNoCorner(entry, context)
    ) {
      return [];
    }
    return isPossiblyNoCorner(entry, context)
      ? {...entry, isDoubtful: true, isStray: true}
      : entry;
  });
}
