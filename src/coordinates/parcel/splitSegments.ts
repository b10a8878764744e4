import {findMode} from '../../util/collections';
import type {ScannedLine} from '../scan/scanPage';
import type {Entry} from '../table/entry';
import {isNextLabel, parseLabel} from '../table/labelSequence';
import {findTitles} from './findTitles';

/** A run of entries with nothing between them that could start another parcel. */
export interface Segment {
  entries: Entry[];
  title: string | undefined;
}

/** Returns the cell before the label's, such as the `II` in a column of block names. */
function getGroupName({
  lead,
  label,
  source: {line},
}: Entry): string | undefined {
  const hasTwoLeadCells =
    !line.isProse &&
    lead.start === 0 &&
    lead.end > 1 &&
    line.tokens[lead.end - 1].cellIndex > 0;
  return hasTwoLeadCells && line.cells[0].text !== label
    ? line.cells[0].text
    : undefined;
}

function breaksNumbering({label}: Entry, {label: nextLabel}: Entry): boolean {
  if (nextLabel === '' || isNextLabel(label, nextLabel)) {
    return false;
  }
  return label !== '' || parseLabel(nextLabel)?.ordinal === 1;
}

function isInterrupted(
  previous: Entry,
  next: Entry,
  usualLineStep: number,
  isDoubleSpaced: boolean,
): boolean {
  const lineStep = next.source.index - previous.source.index;
  const groupName = getGroupName(next);
  return (
    lineStep > usualLineStep ||
    (lineStep > 0 && next.source.followsBlankLine && !isDoubleSpaced) ||
    previous.columnIndex !== next.columnIndex ||
    (previous.unit !== next.unit && next.numerals.length > 0) ||
    (groupName !== undefined && groupName !== getGroupName(previous)) ||
    breaksNumbering(previous, next)
  );
}

export function splitSegments(
  entries: readonly Entry[],
  lines: readonly ScannedLine[],
): Segment[] {
  const usualLineStep =
    findMode(
      entries
        .slice(1)
        .map(({source}, index) => source.index - entries[index].source.index),
    ) || 1;
  const isDoubleSpaced =
    entries.filter(entry => entry.source.followsBlankLine).length >
    entries.length / 2;
  const segments: Segment[] = [];
  let columnTitles: string[] = [];
  entries.forEach((entry, index) => {
    const previous = index > 0 ? entries[index - 1] : undefined;
    const titles = findTitles(
      entry,
      lines.slice(previous ? previous.source.index + 1 : 0, entry.source.index),
    );
    const hasNewTitle = titles.length > 0 && titles[0] !== columnTitles[0];
    columnTitles = hasNewTitle ? titles : columnTitles;
    if (
      !previous ||
      hasNewTitle ||
      isInterrupted(previous, entry, usualLineStep, isDoubleSpaced)
    ) {
      const startsColumn = previous?.columnIndex !== entry.columnIndex;
      segments.push({
        entries: [],
        title:
          hasNewTitle || startsColumn
            ? columnTitles[entry.columnIndex ?? 0]
            : undefined,
      });
    }
    segments[segments.length - 1].entries.push(entry);
  });
  return segments;
}
