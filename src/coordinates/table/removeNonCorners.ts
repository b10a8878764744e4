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
const MIN_CORNER_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 4;

type Verdict = 'corner' | 'uncertain' | 'other';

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

function areApart({source: previous}: Entry, {source: next}: Entry): boolean {
  const countWords = ({line}: ScannedLine) =>
    line.tokens.filter(token => token.type === 'word').length;
  const changesForm =
    previous.line.isProse !== next.line.isProse &&
    Math.abs(countWords(previous) - countWords(next)) >=
      MIN_SENTENCE_WORD_COUNT;
  return changesForm || next.index - previous.index > 1;
}

function judgeEntry(
  entry: Entry,
  context: {
    isInSeries: boolean;
    hasSeries: boolean;
    isApart: boolean;
    precedesTable: boolean;
    title: string;
  },
): Verdict {
  const {isInSeries, hasSeries, isApart, precedesTable, title} = context;
  const {isProse} = entry.source.line;
  if (isInSeries && !isApart) {
    return 'corner';
  }
  if (isCalledReference(entry, title)) {
    return hasSeries || isApart || !isProse ? 'other' : 'uncertain';
  }
  if (isApart && !isInSeries) {
    // A sentence above a numbered table gives the claim's general location.
    return isProse && hasSeries && precedesTable ? 'other' : 'uncertain';
  }
  const hasOtherName =
    hasSeries &&
    !isInSeries &&
    /[A-Za-z]\.?[A-Za-z]/.test(entry.label) &&
    !isProse;
  return hasOtherName ? 'uncertain' : 'corner';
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
  const series = parseLabels(entries.map(entry => entry.label)).map(
    label => label?.series,
  );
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
  const blocks = splitWhere(entries, areApart);
  const tableIndex = blocks.findIndex(
    block =>
      block.filter(entry => entry.numerals.length > 0).length >=
      MIN_CORNER_COUNT,
  );

  return blocks.flatMap((block, blockIndex) => {
    const isApart =
      tableIndex >= 0 &&
      block.filter(entry => entry.numerals.length > 0).length <
        MIN_CORNER_COUNT;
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
        isInSeries: hasSeries && seriesEntries.has(entry),
        hasSeries,
        isApart,
        precedesTable: blockIndex < tableIndex,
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
