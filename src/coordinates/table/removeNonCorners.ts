import {findMode, splitWhere} from '../collections';
import {getLineText} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {foldText} from '../value/normalizeText';
import {getLeadText} from './entry';
import type {Entry} from './entry';
import {parseLabels} from './labelSequence';

/** What papers call a point that locates the claim and is not one of its corners. */
const REFERENCE_POINT_TERMS = [
  'tie[ -]?(?:point|line)|tied to|reference|control point|bench ?mark|trig|centroid|cent(?:re|er)(?! ?line| of the (?:river|road|creek))|bllm',
  'referentie|aansluitpunt|vast punt|middelpunt',
  'repere|rattachement|point central',
  'referencia|amarre|arcifinio|punto (?:medio|de control|de interes)|centro',
  'amarracao',
  'titik (?:ikat|tengah|referensi|acuan)',
];
const REFERENCE_POINT_PATTERN = new RegExp(
  `\\b(?:${REFERENCE_POINT_TERMS.join('|')})|中心|控制点|参考点`,
);
const REFERENCE_LABEL_PATTERN = /^P\.?A$/;
const MAX_CONTEXT_LENGTH = 160;
const MAX_NAME_TOKEN_COUNT = 5;
const MIN_CORNER_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 4;

type Verdict = 'corner' | 'uncertain' | 'other';

interface EntryContext {
  /** The page has a numbered or lettered series of corners. */
  hasSeries: boolean;
  isInSeries: boolean;
  /** The entry comes before the corner that is numbered 1 or A. */
  isBeforeFirstCorner: boolean;
  /** The entry is the first or the last on the page. */
  isAtEnd: boolean;
  /** The page has a table of corners, and the entry is printed outside it. */
  isApart: boolean;
  /** The lines above an entry that is apart. */
  title: string;
}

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

/** True for a starting point such as `P.P.` to which the last row's side, `4-PP`, returns. */
function isClosedOn(entry: Entry, entries: readonly Entry[]): boolean {
  const last = entries[entries.length - 1];
  const compact = (text: string) => text.replace(/[. ]/g, '');
  return (
    entry === entries[0] &&
    entry.label !== '' &&
    compact(last.rawText).includes(compact(`${last.label}-${entry.label}`))
  );
}

function isList(block: readonly Entry[]): boolean {
  return (
    block.filter(entry => entry.numerals.length > 0).length >= MIN_CORNER_COUNT
  );
}

function areApart({source: previous}: Entry, {source: next}: Entry): boolean {
  const countWords = ({line}: ScannedLine) =>
    line.tokens.filter(token => token.type === 'word').length;
  const changesForm =
    previous.line.isProse !== next.line.isProse &&
    Math.abs(countWords(previous) - countWords(next)) >=
      MIN_SENTENCE_WORD_COUNT;
  return changesForm || next.index - previous.index > 1;
}

function judgeEntry(entry: Entry, context: EntryContext): Verdict {
  const {isInSeries, hasSeries, isApart, isBeforeFirstCorner, isAtEnd, title} =
    context;
  const {isProse} = entry.source.line;
  if (isInSeries && !(isApart && title)) {
    return 'corner';
  }
  if (isCalledReference(entry, title)) {
    // A long description may only say that the corner lies near such a point.
    const isNamedSo =
      !isProse && entry.lead.end - entry.lead.start <= MAX_NAME_TOKEN_COUNT;
    return isBeforeFirstCorner ||
      ((isAtEnd || isApart) && isNamedSo) ||
      (isAtEnd && isApart)
      ? 'other'
      : 'uncertain';
  }
  if (isInSeries) {
    return 'corner';
  }
  if (isBeforeFirstCorner) {
    // A sentence above a numbered list gives the claim's general location.
    return isProse && isApart ? 'other' : 'uncertain';
  }
  const hasOtherName =
    hasSeries && !isProse && /[A-Za-z]\.?[A-Za-z]/.test(entry.label);
  return isApart || hasOtherName ? 'uncertain' : 'corner';
}

/** Drops tie points and centre points, and flags other positions outside the list. */
export function removeNonCorners(
  entries: Entry[],
  lines: readonly ScannedLine[],
): Entry[] {
  if (entries.length <= MIN_CORNER_COUNT) {
    return entries.map(entry =>
      entries.length > 1 && isCalledReference(entry, '')
        ? {...entry, isDoubtful: true, isStray: true}
        : entry,
    );
  }
  const labels = parseLabels(entries.map(entry => entry.label));
  const series = labels.map(label => label?.series);
  const mainSeries = findMode(series);
  const hasSeries =
    mainSeries !== undefined &&
    series.filter(each => each === mainSeries).length >= MIN_CORNER_COUNT;
  const seriesEntries = new Set(
    entries.filter(
      (_, index) =>
        series[index] &&
        [mainSeries, series[index - 1], series[index + 1]].includes(
          series[index],
        ),
    ),
  );
  const seriesStart = hasSeries ? series.indexOf(mainSeries) : 0;
  const leadingEntries = new Set(
    labels[seriesStart]?.ordinal === 1 ? entries.slice(0, seriesStart) : [],
  );
  const blocks = splitWhere(entries, areApart);
  const lists = blocks.filter(isList);
  const hasTable = lists.some(list => !list[0].source.line.isProse);

  return blocks.flatMap((block, blockIndex) => {
    const isApart = hasTable && !isList(block);
    const titleStart =
      blockIndex === 0
        ? 0
        : blocks[blockIndex - 1].slice(-1)[0].source.index + 1;
    const titleLines =
      isApart && !block[0].source.line.isProse
        ? lines.slice(titleStart, block[0].source.index).slice(-2)
        : [];
    const title = titleLines.map(({line}) => getLineText(line)).join(' ');
    return block.flatMap(entry => {
      const verdict = judgeEntry(entry, {
        isInSeries:
          hasSeries && (seriesEntries.has(entry) || isClosedOn(entry, entries)),
        hasSeries,
        isApart,
        isBeforeFirstCorner: leadingEntries.has(entry),
        isAtEnd: entry === entries[0] || entry === entries[entries.length - 1],
        title,
      });
      if (verdict === 'other') {
        return [];
      }
      return verdict === 'corner'
        ? entry
        : {...entry, isDoubtful: true, isStray: true};
    });
  });
}
