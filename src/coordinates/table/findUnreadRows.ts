import {UNREADABLE_CELL_TEXT} from '../../reading/transcript';
import type {PairCandidate} from '../scan/findPairCandidates';
import {countDigits, hasText, isMostlyDigits} from '../scan/line';
import type {TokenRange} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Token} from '../value/token';
import type {Entry} from './entry';
import {isNextLabel} from './labelSequence';
import {readLeadingLabel, splitUnreadRow} from './splitUnreadRow';

/** The share of a neighbouring position's digits that makes text a likely row. */
const MIN_DIGIT_SHARE = 0.35;
const DATE_PATTERN =
  /^(?:\d\d?[./-]\d\d?[./-](?:19|20)\d\d\b|(?:19|20)\d\d[/-]\d)/;

function hasRowContent(
  tokens: readonly Token[],
  model: PairCandidate,
): boolean {
  const modelDigitCount = countDigits(
    model.line.tokens.slice(model.start, model.end),
  );
  return (
    countDigits(tokens) >= MIN_DIGIT_SHARE * modelDigitCount ||
    tokens.some(
      token => token.text === UNREADABLE_CELL_TEXT && token.gap === 'cell',
    )
  );
}

/** Tells the clause "5." from the row "5". */
function hasPunctuatedLabel({line: {tokens}}: ScannedLine): boolean {
  const labelEnd = readLeadingLabel(tokens, 0)?.end ?? 0;
  return tokens
    .slice(labelEnd - 1, labelEnd + 1)
    .some(({type, gap}) => type === 'symbol' && gap === 'none');
}

/** Compares a line with no position to the adjacent row, `step` lines before it. */
function resemblesRow(
  source: ScannedLine,
  neighbor: ScannedLine,
  model: PairCandidate,
  step: 1 | -1,
): boolean {
  const {tokens, cells, isProse} = source.line;
  const [upper, lower] = step === 1 ? [neighbor, source] : [source, neighbor];
  const [upperLabel, lowerLabel] = [upper, lower].map(
    ({line}) => readLeadingLabel(line.tokens, 0)?.text ?? '',
  );
  const hasContent = hasRowContent(tokens, model);
  if (isNextLabel(upperLabel, lowerLabel)) {
    const continuesTable =
      !lower.followsBlankLine &&
      (hasPunctuatedLabel(source) === hasPunctuatedLabel(neighbor) ||
        (!isProse && (cells.length > 1 || !hasText(tokens))));
    return (
      continuesTable ||
      (hasContent && (!isProse || tokens.some(token => token.text === '°')))
    );
  }
  const hasSameCells =
    cells.length > 1 && cells.length === model.line.cells.length;
  const isAdjacent = !lower.followsBlankLine || hasSameCells;
  return (
    !isProse &&
    hasContent &&
    isAdjacent &&
    (hasSameCells || !DATE_PATTERN.test(cells[0].text)) &&
    (!hasText(tokens) || (hasSameCells && hasText(model.line.tokens)))
  );
}

/** Walks from each row in the direction `step` for as long as lines resemble rows. */
function findAdjacentRows(
  lines: readonly ScannedLine[],
  step: 1 | -1,
  entries: Map<ScannedLine, Entry[]>,
) {
  let model: PairCandidate | undefined;
  for (const source of step === 1 ? lines : [...lines].reverse()) {
    if (source.pairs.length > 0) {
      model = source.line.isProse ? undefined : source.pairs[0];
    } else if (
      model &&
      resemblesRow(source, lines[source.index - step], model, step)
    ) {
      entries.set(source, [
        splitUnreadRow(
          source,
          {start: 0, end: source.line.tokens.length},
          model,
        ),
      ]);
    } else {
      model = undefined;
    }
  }
}

/** Finds the unread half of a line on which two tables stand side by side. */
function findUnreadHalves(
  source: ScannedLine,
  lines: readonly ScannedLine[],
): Entry[] {
  const {line, pairs, index} = source;
  const fullerLine = [lines[index - 1], lines[index + 1]].find(
    other => other?.pairs.length > pairs.length,
  );
  if (
    !fullerLine ||
    line.isProse ||
    line.cells.length === 1 ||
    fullerLine.pairs[0].unit !== fullerLine.pairs[1].unit
  ) {
    return [];
  }
  const gaps: TokenRange[] = [
    // The last token before a pair is that pair's label.
    ...pairs.map((pair, pairIndex) => ({
      start: pairs[pairIndex - 1]?.end ?? 0,
      end: pair.start - Number(fullerLine.pairs[0].start > 0),
    })),
    {start: pairs[pairs.length - 1].end, end: line.tokens.length},
  ];
  return gaps
    .filter(
      ({start, end}) =>
        start < end && hasRowContent(line.tokens.slice(start, end), pairs[0]),
    )
    .map(gap => splitUnreadRow(source, gap, fullerLine.pairs[0]));
}

/** Finds the text that stands where a corner should, but holds no valid position. */
export function findUnreadRows(
  lines: readonly ScannedLine[],
): Map<ScannedLine, Entry[]> {
  const entries = new Map<ScannedLine, Entry[]>();
  findAdjacentRows(lines, -1, entries);
  findAdjacentRows(lines, 1, entries);
  for (const source of lines) {
    const halves =
      source.pairs.length > 0 ? findUnreadHalves(source, lines) : [];
    if (halves.length > 0) {
      entries.set(source, halves);
    }
  }
  return entries;
}

/** Flags a line of digits under a heading, where no row at all may have parsed. */
export function readUnreadLine(source: ScannedLine): Entry | undefined {
  const {line, pairs, isUnderHeading} = source;
  return isUnderHeading &&
    pairs.length === 0 &&
    line.cells.length > 1 &&
    isMostlyDigits(line) &&
    !hasText(line.tokens) &&
    !(line.cells.length === 2 && DATE_PATTERN.test(line.cells[0].text))
    ? splitUnreadRow(source, {start: 0, end: line.tokens.length}, undefined)
    : undefined;
}
