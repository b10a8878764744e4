import {MIN_POLYGON_POINT_COUNT} from '../../claims/point';
import {findMode, splitWhere} from '../../util/collections';
import {getLineText} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from './entry';
import {parseLabels} from './labelSequence';

/** Where an entry stands relative to the page's numbered or lettered corners. */
export type SeriesPosition =
  'member' | 'otherSeries' | 'beforeFirst' | 'outside' | 'noSeries';

const MIN_SENTENCE_WORD_COUNT = 4;
const TITLE_LINE_COUNT = 2;

/** True for a starting point such as `P.P.` to which the last row's side, `4-PP`, returns. */
function isClosedOn(entry: Entry, entries: readonly Entry[]): boolean {
  const last = entries[entries.length - 1];
  const removeSeparators = (text: string) => text.replace(/[. ]/g, '');
  return (
    entry === entries[0] &&
    entry.label !== '' &&
    removeSeparators(last.rawText).includes(
      removeSeparators(`${last.label}-${entry.label}`),
    )
  );
}

function isList(block: readonly Entry[]): boolean {
  return (
    block.filter(entry => entry.numerals.length > 0).length >=
    MIN_POLYGON_POINT_COUNT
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

export function listSeriesPositions(
  entries: readonly Entry[],
): SeriesPosition[] {
  const labels = parseLabels(entries.map(entry => entry.label));
  const series = labels.map(label => label?.series);
  const mainSeries = findMode(series);
  if (
    series.filter(each => each && each === mainSeries).length <
    MIN_POLYGON_POINT_COUNT
  ) {
    return entries.map(() => 'noSeries');
  }
  const startIndex = series.indexOf(mainSeries);
  return entries.map((entry, index) => {
    if (series[index] === mainSeries || isClosedOn(entry, entries)) {
      return 'member';
    }
    if (
      series[index] &&
      [series[index - 1], series[index + 1]].includes(series[index])
    ) {
      return 'otherSeries';
    }
    return index < startIndex && labels[startIndex]?.ordinal === 1
      ? 'beforeFirst'
      : 'outside';
  });
}

/** Maps each entry that is printed outside the page's table to the title above it. */
export function findEntriesOutsideTable(
  entries: readonly Entry[],
  lines: readonly ScannedLine[],
): Map<Entry, string> {
  const blocks = splitWhere(entries, areApart);
  const hasTable = blocks.some(
    block => isList(block) && !block[0].source.line.isProse,
  );
  const titlesByEntry = new Map<Entry, string>();
  let titleStart = 0;
  for (const block of blocks) {
    const {line, index} = block[0].source;
    if (hasTable && !isList(block)) {
      const titleLines = line.isProse
        ? []
        : lines.slice(titleStart, index).slice(-TITLE_LINE_COUNT);
      const title = titleLines
        .map(source => getLineText(source.line))
        .join(' ');
      block.forEach(entry => titlesByEntry.set(entry, title));
    }
    titleStart = block[block.length - 1].source.index + 1;
  }
  return titlesByEntry;
}
