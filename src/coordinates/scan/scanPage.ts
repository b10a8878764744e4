import type {Transcript} from '../../reading/transcript';
import {groupBy} from '../collections';
import {readGisHeading, readHeading} from '../heading/readHeading';
import type {Heading} from '../heading/readHeading';
import {findPairCandidates} from './findPairCandidates';
import type {PairCandidate} from './findPairCandidates';
import {findValueCandidates} from './findValueCandidates';
import {joinWrappedLines} from './joinWrappedLines';
import {countDigits, isBlankLine, readLine} from './line';
import type {Line} from './line';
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

const MAX_HEADING_LINE_COUNT = 12;
const MAX_HEADING_TOKEN_COUNT = 400;
const MIN_ROW_DIGIT_COUNT = 3;

/** True for the line `1 2 3 4` that numbers the columns of an official form. */
function isColumnNumbering({tokens}: Line): boolean {
  const parts = tokens.filter(token => token.type !== 'symbol');
  return (
    parts.length >= 3 &&
    parts.every(({text}, index) => text === String(index + 1))
  );
}

function findCandidatesByLine(
  lines: readonly Line[],
): Map<Line, PairCandidate[]> {
  const isOnlyLine = lines.filter(line => !isBlankLine(line)).length === 1;
  const candidates = lines.flatMap(line =>
    isColumnNumbering(line)
      ? []
      : findPairCandidates(line, findValueCandidates(line.tokens), isOnlyLine),
  );
  return groupBy(scoreConsensus(candidates), pair => pair.line);
}

/** True if digits make up most of the line, as in a row and unlike in a heading. */
export function isMostlyDigits({tokens}: Line): boolean {
  const letterCount = tokens.reduce(
    (count, {type, text, axisWord}) =>
      count + (type === 'word' && !axisWord ? text.length : 0),
    0,
  );
  return (
    countDigits(tokens) >= Math.max(MIN_ROW_DIGIT_COUNT, 1.5 * letterCount)
  );
}

/** Finds the positions on each non-blank line, and the heading that governs them. */
export function scanPage(
  transcript: Transcript,
  earlierHeading: Heading | undefined,
): ScannedLine[] {
  const lines = joinWrappedLines(
    transposeTables(transcript.lines.map(readLine)),
  );
  const candidatesByLine = findCandidatesByLine(lines);
  const scannedLines: ScannedLine[] = [];
  let tableHeading = earlierHeading;
  let linesAbove: Line[] = [];

  lines.forEach((line, lineIndex) => {
    if (isBlankLine(line) || isColumnNumbering(line)) {
      return;
    }
    const candidates = candidatesByLine.get(line) ?? [];
    const mayBeRow = candidates.length > 0 || isMostlyDigits(line);
    const hasGridColumns = candidates.some(
      ({unit, score}) => unit === 'metres' && score > 6,
    );
    const newHeading =
      readGisHeading(line) ??
      (mayBeRow && linesAbove.length > 0
        ? readHeading(linesAbove, hasGridColumns)
        : undefined);
    const heading = newHeading ?? tableHeading;
    const isUnderHeading =
      heading?.layouts.degrees.firstAxis !== undefined &&
      (newHeading !== undefined || linesAbove.length === 0);
    const pairs = selectPairs(candidates, {
      isUnderHeading,
      areAnglesBearings: heading?.areAnglesBearings ?? false,
      isOnlyLine: candidatesByLine.size === 1,
    });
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
      tableHeading = heading;
      linesAbove = [];
    } else if (line.tokens.length <= MAX_HEADING_TOKEN_COUNT) {
      linesAbove = [...linesAbove.slice(1 - MAX_HEADING_LINE_COUNT), line];
    }
  });
  return scannedLines;
}
