import {formatScannedValue, getSignedMagnitude} from '../scan/attachAffixes';
import type {ScannedValue} from '../scan/attachAffixes';
import {getLineText, getRangeCells} from '../scan/line';
import type {TokenRange} from '../scan/line';
import type {ScannedLine} from '../scan/scanPage';
import type {Layout, Unit} from '../tableSchema';
import {getOtherAxis} from '../value/axisWords';
import type {Numeral} from '../value/numeral';
import {joinTokens} from '../value/tokenize';
import {listLabelOptions} from './readLabels';

export type PlanePosition = [number, number];

/** A position on the page, before it is known to be a corner of some parcel. */
export interface Entry {
  source: ScannedLine;
  /** The tokens between the previous entry on the line and this one. */
  lead: TokenRange;
  labelOptions: string[];
  label: string;
  values: [string, string];
  checkValues?: [string, string];
  rawText: string;
  /** Empty if the entry could not be read. */
  numerals: Numeral[];
  /** The two values in printed order; NaN if the entry could not be read. */
  position: PlanePosition;
  unit: Unit;
  layout: Layout;
  isDoubtful: boolean;
  hasAmbiguousDash: boolean;
  /** True for `A-0.6`, where the minus may be a dash after the label. */
  hasJoinedMinus?: boolean;
  isStray?: boolean;
  /** Which of several side-by-side tables the entry is in. */
  columnIndex?: number;
}

export interface PlacedValue {
  source: ScannedLine;
  value: ScannedValue;
}

export function getLeadText({source, lead}: Entry): string {
  return joinTokens(source.line.tokens, lead.start, lead.end);
}

/** Words beside the values, such as "latitude", override the heading's order. */
function readLayout([first, second]: PlacedValue[], unit: Unit): Layout {
  const headingLayout = first.source.heading?.layouts[unit] ?? {};
  const firstAxis =
    first.value.axis ?? (second.value.axis && getOtherAxis(second.value.axis));
  if (!firstAxis || first.value.direction || second.value.direction) {
    return headingLayout;
  }
  const isVariable =
    first.source.line.tokens[first.value.start].axisWord?.kind === 'variable';
  return {
    ...headingLayout,
    ...(unit === 'metres' && {unit}),
    firstAxis,
    isOrderAssumed: isVariable || undefined,
  };
}

function readRawText([first, second]: PlacedValue[]): string {
  const {line, pairs} = first.source;
  if (first.source !== second.source) {
    return [first, second]
      .map(({source, value}) =>
        joinTokens(source.line.tokens, value.start, value.end),
      )
      .join('  ');
  }
  const isWholeLine =
    !line.isProse &&
    pairs.length > 0 &&
    pairs.length <= 2 &&
    pairs[0].unit !== pairs[1]?.unit;
  return isWholeLine
    ? getLineText(line)
    : joinTokens(line.tokens, first.value.start, second.value.end);
}

/** True for `50 34'`, which is how 5°34' copies when its mark is a raised zero. */
function mayUseZeroAsDegreeMark({
  source: {line},
  value: {numeral},
}: PlacedValue): boolean {
  return (
    numeral.notation === 'marked' &&
    line.tokens[numeral.start].text.endsWith('0') &&
    line.tokens[numeral.start + 1].type === 'number'
  );
}

function isMinusJoinedToLabel({source: {line}, value}: PlacedValue): boolean {
  const minusIndex = value.numeral.start - 1;
  return (
    value.isNegative &&
    line.tokens[minusIndex].gap === 'none' &&
    line.tokens[minusIndex - 1].type !== 'symbol'
  );
}

export function createEntry(
  first: PlacedValue,
  second: PlacedValue,
  lead: TokenRange,
): Entry {
  const parts = [first, second];
  const unit = first.value.numeral.notation === 'metres' ? 'metres' : 'degrees';
  return {
    source: first.source,
    lead,
    labelOptions: listLabelOptions(first.source.line, lead),
    label: '',
    values: [
      formatScannedValue(first.source.line.tokens, first.value),
      formatScannedValue(second.source.line.tokens, second.value),
    ],
    rawText: readRawText(parts),
    numerals: [first.value.numeral, second.value.numeral],
    position: [
      getSignedMagnitude(first.value),
      getSignedMagnitude(second.value),
    ],
    unit,
    layout: readLayout(parts, unit),
    isDoubtful:
      parts.every(mayUseZeroAsDegreeMark) ||
      parts.some(({source, value}) =>
        getRangeCells(source.line, value).some(cell => cell.isDoubtful),
      ),
    hasAmbiguousDash:
      first.value.hasAmbiguousDash || second.value.hasAmbiguousDash,
    hasJoinedMinus: isMinusJoinedToLabel(first),
  };
}

/** Creates the flagged entry for text that should be a corner and does not parse. */
export function createUnreadEntry(
  source: ScannedLine,
  lead: TokenRange,
  values: [string, string],
  unit: Unit,
): Entry {
  const {line, heading, pairs} = source;
  return {
    source,
    lead,
    labelOptions: listLabelOptions(line, lead),
    label: '',
    values,
    rawText:
      line.isProse || pairs.length > 0 || line.tokens.length > 100
        ? values.join('  ').trim()
        : getLineText(line),
    numerals: [],
    position: [NaN, NaN],
    unit,
    layout: heading?.layouts[unit] ?? {},
    isDoubtful: true,
    hasAmbiguousDash: false,
  };
}

export function measureSpacing(a: PlanePosition, b: PlanePosition): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}
