import {attachAffixes, scoreAffixes} from '../scan/attachAffixes';
import {
  findValueCandidates,
  resemblesBearing,
} from '../scan/findValueCandidates';
import type {ValueCandidate} from '../scan/findValueCandidates';
import {countDigits} from '../scan/line';
import type {TokenRange} from '../scan/line';
import type {Affix} from '../scan/readAffix';
import type {ScannedLine} from '../scan/scanPage';
import {scoreAngle} from '../scan/scorePair';
import {isBoundaryWord, isCornerWord} from '../scan/vocabulary';
import type {Numeral} from '../value/numeral';
import {MIN_EASTING_M, MIN_GRID_VALUE_M} from '../value/numeral';
import type {PlacedValue} from './entry';

/** A coordinate whose partner is not next to it. */
export interface LoneValue extends PlacedValue {
  lead: TokenRange;
}

const MIN_DIGIT_COUNT = 2;
const MIN_ANGLE_SCORES = {named: 1, unnamed: 2.5};
const MAX_SAMPLE_OFFSET_M = 15_000;
const MAX_SAMPLE_OFFSET_DEG = 0.15;

function isNearSample(
  {notation, magnitude}: Numeral,
  samples: readonly Numeral[],
): boolean {
  const maxOffset =
    notation === 'metres' ? MAX_SAMPLE_OFFSET_M : MAX_SAMPLE_OFFSET_DEG;
  return samples.some(
    sample =>
      sample.notation === notation &&
      Math.abs(sample.magnitude - magnitude) < maxOffset,
  );
}

function isCoordinate(
  {numeral, prefix, suffix, dash}: ValueCandidate,
  {line, pairs}: ScannedLine,
  samples: readonly Numeral[],
  mayNameCorner: boolean,
): boolean {
  const isNear = isNearSample(numeral, samples);
  const isOtherColumn =
    pairs.length > 0 &&
    !line.isProse &&
    line.cells.length > 1 &&
    !(
      isNear && numeral.decimalCount === pairs[0].values[0].numeral.decimalCount
    );
  if (numeral.notation === 'packed' || isOtherColumn) {
    return false;
  }
  const contentEnd =
    line.tokens.length -
    Number(line.tokens[line.tokens.length - 1].text === ',');
  const fillsLine =
    numeral.start <= Number(dash !== undefined) && numeral.end === contentEnd;
  // A fee or a file number in a clause can be near the easting by chance.
  const hasEvidence =
    (isNear && mayNameCorner) || fillsLine || Boolean(prefix ?? suffix);
  const hasAxisName =
    prefix?.isCompass === false || suffix?.isCompass === false;
  if (numeral.notation === 'metres') {
    return (
      hasEvidence &&
      numeral.magnitude >= (hasAxisName ? MIN_GRID_VALUE_M : MIN_EASTING_M)
    );
  }
  return (
    hasEvidence &&
    scoreAngle(numeral) >= MIN_ANGLE_SCORES[hasAxisName ? 'named' : 'unnamed']
  );
}

/** Lists the ranges outside the line's pairs that have digits. */
export function listGaps({line, pairs}: ScannedLine): TokenRange[] {
  return [...pairs, {start: line.tokens.length}]
    .map(({start}, index) => ({
      start: index === 0 ? 0 : pairs[index - 1].end,
      end: start,
    }))
    .filter(
      ({start, end}) =>
        (pairs.length === 0 || end - start > 1) &&
        countDigits(line.tokens.slice(start, end)) >= MIN_DIGIT_COUNT,
    );
}

/**
 * Finds the coordinates on a line that are not part of one of its pairs.
 * `samples` are the values of a corner on the same page.
 */
export function findLoneValues(
  source: ScannedLine,
  samples: readonly Numeral[],
): LoneValue[] {
  const gaps = listGaps(source);
  if (gaps.length === 0) {
    return [];
  }
  const {line} = source;
  const candidates = findValueCandidates(line.tokens).sort(
    (a, b) =>
      a.numeral.start - b.numeral.start || b.numeral.end - a.numeral.end,
  );
  const mayNameCorner =
    !line.isProse ||
    source.pairs.length > 0 ||
    line.tokens.some(
      token =>
        token.text === '°' || isCornerWord(token) || isBoundaryWord(token),
    );
  const loneValues: LoneValue[] = [];
  let gapIndex = 0;
  let previousEnd = 0;
  for (const found of candidates) {
    while (
      gapIndex < gaps.length - 1 &&
      gaps[gapIndex].end <= found.numeral.start
    ) {
      gapIndex++;
    }
    const start = Math.max(gaps[gapIndex].start, previousEnd);
    const {end} = gaps[gapIndex];
    const keepIfFree = (affix: Affix | undefined) =>
      affix && affix.outerIndex >= start && affix.outerIndex < end
        ? affix
        : undefined;
    const candidate = {
      ...found,
      prefix: keepIfFree(found.prefix),
      suffix: keepIfFree(found.suffix),
    };
    if (found.numeral.start < start || found.numeral.end > end) {
      continue;
    }
    if (candidate.suffix && resemblesBearing(candidate)) {
      previousEnd = candidate.suffix.outerIndex + 1;
    } else if (isCoordinate(candidate, source, samples, mayNameCorner)) {
      const namedAxis =
        candidate.prefix?.isCompass === false
          ? candidate.prefix.axis
          : undefined;
      const value = attachAffixes(
        candidate,
        namedAxis ??
          (scoreAffixes(candidate, 'lat') > scoreAffixes(candidate, 'lng')
            ? 'lat'
            : 'lng'),
      );
      loneValues.push({source, value, lead: {start, end: value.start}});
      previousEnd = value.end;
    }
  }
  return loneValues;
}
