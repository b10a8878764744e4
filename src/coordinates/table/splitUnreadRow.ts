import type {PairCandidate} from '../scan/findPairCandidates';
import {getRangeCells} from '../scan/line';
import type {Line, TokenRange} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import {isCornerWord} from '../scan/vocabulary';
import {joinTokens} from '../value/tokenize';
import type {Token} from '../value/token';
import {createUnreadEntry} from './entry';
import type {Entry} from './entry';
import {readName, readNameAfter} from './readLabels';

const MAX_LABEL_DIGIT_COUNT = 4;

export function readLeadingLabel(tokens: readonly Token[], start: number) {
  const index =
    start +
    Number(
      tokens[start]?.type === 'symbol' && tokens[start + 1]?.type === 'word',
    );
  const name = isCornerWord(tokens[index])
    ? readNameAfter(tokens, index, tokens.length)
    : readName(tokens, {start: index, end: tokens.length});
  return name && name.text.replace(/\D/g, '').length <= MAX_LABEL_DIGIT_COUNT
    ? name
    : undefined;
}

/** Takes the cells that stand in the columns of the neighbouring row's values. */
function splitByColumns(
  line: Line,
  model: PairCandidate,
): string[] | undefined {
  const columns = model.values.map(value => {
    const modelCells = getRangeCells(model.line, value);
    const left = modelCells[0].span?.left ?? NaN;
    const right = modelCells[modelCells.length - 1].span?.right ?? NaN;
    return line.cells.filter(
      ({span}) => span && span.left < right && span.right > left,
    );
  });
  const cells = columns.flat();
  const areDistinct = cells.length > 0 && new Set(cells).size === cells.length;
  return areDistinct
    ? columns.map(column => column.map(cell => cell.text).join(' '))
    : undefined;
}

function splitInHalf(
  tokens: readonly Token[],
  {start, end}: TokenRange,
): string[] {
  const listBreaks = (gap: Token['gap']) =>
    tokens
      .slice(start + 1, end)
      .flatMap((token, offset) =>
        token.gap === gap && !token.axisWord ? [start + 1 + offset] : [],
      );
  const cellBreaks = listBreaks('cell');
  const breaks = cellBreaks.length > 0 ? cellBreaks : listBreaks('space');
  const middle = breaks[Math.floor((breaks.length - 1) / 2)] ?? end;
  return [joinTokens(tokens, start, middle), joinTokens(tokens, middle, end)];
}

/** Divides unparsed text into a label and two values for the user to correct. */
export function splitUnreadRow(
  source: ScannedLine,
  range: TokenRange,
  model: PairCandidate | undefined,
): Entry {
  const {line} = source;
  const label =
    model?.start === 0 ? undefined : readLeadingLabel(line.tokens, range.start);
  const start = Math.min(label?.end ?? range.start, range.end);
  const [first, second] =
    (model && source.pairs.length === 0 && splitByColumns(line, model)) ||
    splitInHalf(line.tokens, {start, end: range.end});
  const unit = model?.unit ?? source.heading?.layouts.degrees.unit ?? 'degrees';
  return createUnreadEntry(
    source,
    {start: range.start, end: start},
    [first, second],
    unit,
  );
}
