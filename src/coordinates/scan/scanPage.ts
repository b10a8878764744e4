import type {Transcript} from '../../reading/transcript';
import {createLazy, groupBy} from '../../util/collections';
import {readHeading} from '../heading/readHeading';
import type {Heading} from '../heading/readHeading';
import {readCaption, readGisHeading} from '../heading/readInlineHeading';
import type {PageFacts} from '../tableSchema';
import {MIN_GRID_VALUE_M} from '../value/numeral';
import {findPairCandidates} from './findPairCandidates';
import type {PairCandidate} from './findPairCandidates';
import {findValueCandidates} from './findValueCandidates';
import {joinWrappedLines} from './joinWrappedLines';
import {
  isBlankLine,
  isMostlyDigits,
  MAX_HEADING_TOKEN_COUNT,
  readLine,
} from './line';
import type {Line} from './line';
import {maskDetailColumns} from './maskDetailColumns';
import {scoreConsensus} from './scoreConsensus';
import {selectPairs} from './selectPairs';
import {transposeTables} from './transposeTables';

export interface ScannedLine {
  line: Line;
  /** The position among the page's non-blank lines. */
  index: number;
  followsBlankLine: boolean;
  pairs: PairCandidate[];
  heading: Heading | undefined;
  isUnderHeading: boolean;
}

interface ScanState {
  tableHeading: Heading | undefined;
  /** The last lines since the previous row. */
  linesAbove: Line[];
  /** The position in the previous row. */
  lastPair?: PairCandidate;
}

const MAX_HEADING_LINE_COUNT = 12;

/** True for the line `1 2 3 4` or `(2) (3)` that numbers the columns of a form. */
function isColumnNumbering({tokens}: Line): boolean {
  const isBracketed = tokens[0]?.text === '(' && tokens[2]?.text === ')';
  if (!isBracketed && tokens[0]?.text !== '1') {
    return false;
  }
  const parts = tokens.filter(token => token.type !== 'symbol');
  return (
    parts.length >= (isBracketed ? 2 : 3) &&
    parts.every(
      ({text}, index) => text === String(Number(parts[0].text) + index),
    )
  );
}

function hasGridColumns(candidates: readonly PairCandidate[]): boolean {
  return candidates.some(
    ({unit, values}) =>
      unit === 'metres' &&
      values.every(({numeral}) => numeral.magnitude >= MIN_GRID_VALUE_M),
  );
}

function findCandidatesByLine(
  lines: readonly Line[],
): Map<Line, PairCandidate[]> {
  const getPageLetters = createLazy(
    () =>
      new Set(
        lines.flatMap(({tokens}) =>
          tokens
            .filter(({type, text}) => type === 'word' && text.length === 1)
            .map(({text}) => text),
        ),
      ),
  );
  const candidates = lines.flatMap(line =>
    findPairCandidates(line, findValueCandidates(line.tokens), getPageLetters),
  );
  scoreConsensus(candidates);
  return groupBy(candidates, pair => pair.line);
}

function findNewHeading(
  line: Line,
  candidates: readonly PairCandidate[],
  {linesAbove, tableHeading}: ScanState,
): Heading | undefined {
  const mayStartTable =
    linesAbove.length > 0 && (candidates.length > 0 || isMostlyDigits(line));
  const heading =
    readGisHeading(line) ??
    (mayStartTable
      ? readHeading(linesAbove, hasGridColumns(candidates))
      : undefined);
  return heading?.isFromProse && tableHeading?.layouts.degrees.firstAxis
    ? undefined
    : heading;
}

function scanLine(
  line: Line,
  candidatesByLine: Map<Line, PairCandidate[]>,
  state: ScanState,
) {
  const candidates = candidatesByLine.get(line) ?? [];
  const newHeading = findNewHeading(line, candidates, state);
  const heading = newHeading ?? state.tableHeading;
  const isUnderHeading =
    heading?.layouts.degrees.firstAxis !== undefined &&
    (newHeading !== undefined || state.linesAbove.length === 0);
  const pairs = selectPairs(candidates, {
    isUnderHeading,
    pairAbove: newHeading ? undefined : state.lastPair,
    areAnglesBearings: Boolean(heading?.areAnglesBearings) && !line.isMasked,
    isOnlyLine: candidatesByLine.size === 1,
  });
  const caption =
    pairs.length > 0 ? readCaption(pairs[0], hasGridColumns(pairs)) : undefined;
  return {pairs, heading: caption ?? heading, isUnderHeading};
}

/** Finds the positions on each non-blank line, and the heading that governs them. */
export function scanPage(
  transcript: Transcript,
  earlierLayouts: PageFacts['lastHeading'],
): {lines: ScannedLine[]; lastHeading: PageFacts['lastHeading']} {
  const printedLines = transposeTables(transcript.lines.map(readLine));
  const lines = joinWrappedLines(maskDetailColumns(printedLines)).filter(
    line => !isColumnNumbering(line),
  );
  const candidatesByLine = findCandidatesByLine(lines);
  const scannedLines: ScannedLine[] = [];
  let state: ScanState = {
    tableHeading: earlierLayouts && {layouts: earlierLayouts},
    linesAbove: [],
  };

  lines.forEach((line, lineIndex) => {
    if (isBlankLine(line)) {
      return;
    }
    const {pairs, heading, isUnderHeading} = scanLine(
      line,
      candidatesByLine,
      state,
    );
    const followsBlankLine = lineIndex > 0 && isBlankLine(lines[lineIndex - 1]);
    scannedLines.push({
      line,
      index: scannedLines.length,
      followsBlankLine,
      pairs,
      heading,
      isUnderHeading,
    });
    if (
      pairs.length > 0 ||
      (isUnderHeading && (isMostlyDigits(line) || readGisHeading(line)))
    ) {
      state = {tableHeading: heading, linesAbove: [], lastPair: pairs[0]};
    } else if (line.tokens.length <= MAX_HEADING_TOKEN_COUNT) {
      state.linesAbove = [
        ...state.linesAbove.slice(1 - MAX_HEADING_LINE_COUNT),
        line,
      ];
    }
  });
  const trailingHeading = readHeading(
    state.linesAbove.filter(line => !line.isProse),
    false,
  );
  return {
    lines: scannedLines,
    lastHeading: (trailingHeading ?? state.tableHeading)?.layouts,
  };
}
