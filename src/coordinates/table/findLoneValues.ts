import {attachAffixes, scoreAffixes} from '../scan/attachAffixes';
import {
  findValueCandidates,
  resemblesBearing,
} from '../scan/findValueCandidates';
import type {ValueCandidate} from '../scan/findValueCandidates';
import {countDigits} from '../scan/line';
import type {Line, TokenRange} from '../scan/line';
import type {Affix} from '../scan/readAffix';
import type {ScannedLine} from '../scan/scanPage';
import {scoreAngle} from '../scan/scorePair';
import type {PlacedValue} from './entry';

/** A coordinate whose partner is not next to it. */
export interface LoneValue extends PlacedValue {
  lead: TokenRange;
}

const MIN_EASTING_M = 100_000;
const MIN_DIGIT_COUNT = 2;

function isCoordinate(candidate: ValueCandidate, {tokens}: Line): boolean {
  const {numeral, prefix, suffix} = candidate;
  const fillsLine =
    numeral.start <= Number(candidate.dash !== undefined) &&
    numeral.end === tokens.length;
  if (numeral.notation === 'packed' || resemblesBearing(candidate)) {
    return false;
  }
  if (numeral.notation === 'metres') {
    return (
      numeral.magnitude >= MIN_EASTING_M &&
      (fillsLine || Boolean(prefix ?? suffix))
    );
  }
  const score = scoreAngle(numeral);
  const hasAxisName =
    prefix?.isCompass === false || suffix?.isCompass === false;
  return hasAxisName
    ? score >= 1
    : score >= 2.5 && (fillsLine || Boolean(prefix ?? suffix));
}

function listGaps({line, pairs}: ScannedLine): TokenRange[] {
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

/** Finds the coordinates on a line that are not part of one of its pairs. */
export function findLoneValues(source: ScannedLine): LoneValue[] {
  const gaps = listGaps(source);
  if (gaps.length === 0) {
    return [];
  }
  const {line} = source;
  const candidates = findValueCandidates(line.tokens).sort(
    (a, b) =>
      a.numeral.start - b.numeral.start || b.numeral.end - a.numeral.end,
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
    if (
      found.numeral.start >= start &&
      found.numeral.end <= end &&
      isCoordinate(candidate, line)
    ) {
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
