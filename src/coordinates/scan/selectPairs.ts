import {findMinBy} from '../../util/collections';
import {MIN_EASTING_M} from '../value/numeral';
import {readZone} from '../value/parseValue';
import type {PairCandidate} from './findPairCandidates';
import {hasText} from './line';
import {getNotationKey} from './scoreConsensus';
import {scoreAngle} from './scorePair';

interface LineContext {
  /** The line directly follows a heading of coordinates, or one of its rows. */
  isUnderHeading: boolean;
  /** The position in the previous row of the same table. */
  pairAbove: PairCandidate | undefined;
  /** The heading names bearings, and no latitude or longitude. */
  areAnglesBearings: boolean;
  /** No other line on the page holds two adjacent numbers. */
  isOnlyLine: boolean;
}

const MAX_NEIGHBOR_DISTANCE_M = 60_000;
const MIN_DISTINCTIVE_ANGLE_SCORE = 3.5;
const MIN_EXTRA_COLUMN_SCORE = 8.5;

/** True if the pair is a position whatever surrounds it. */
export function isSelfEvident({
  values,
  unit,
  line,
  start,
}: PairCandidate): boolean {
  const hasAxisWords =
    values[0].axis !== undefined && values[1].axis !== undefined;
  if (unit === 'metres') {
    return hasAxisWords || readZone(line.tokens, start - 2) !== undefined;
  }
  return hasAxisWords
    ? values.some(({numeral}) => scoreAngle(numeral) > 0)
    : values.every(
        ({numeral}) => scoreAngle(numeral) >= MIN_DISTINCTIVE_ANGLE_SCORE,
      );
}

function isGridPair({values}: PairCandidate): boolean {
  return values.every(({numeral}) => numeral.magnitude >= MIN_EASTING_M);
}

function isWholeNumberPair({values, unit}: PairCandidate): boolean {
  return (
    unit === 'degrees' && values.every(value => scoreAngle(value.numeral) < 1)
  );
}

/** False for the numbers of a date or a phone number directly below the table. */
function continuesTable(
  pair: PairCandidate,
  {isUnderHeading, pairAbove}: LineContext,
): boolean {
  if (!isUnderHeading || !pairAbove) {
    return isUnderHeading;
  }
  return (
    getNotationKey(pair) === getNotationKey(pairAbove) &&
    (hasText(pairAbove.line.tokens) || !hasText(pair.line.tokens))
  );
}

function isPlausible(pair: PairCandidate, context: LineContext): boolean {
  const {line, values, unit, start, end} = pair;
  if (unit === 'degrees' && context.areAnglesBearings) {
    return values.every(
      value =>
        value.end > value.numeral.end &&
        scoreAngle(value.numeral) >= MIN_DISTINCTIVE_ANGLE_SCORE,
    );
  }
  if (isSelfEvident(pair)) {
    return true;
  }
  const hasNeighbor = pair.neighborDistanceM <= MAX_NEIGHBOR_DISTANCE_M;
  if (line.isProse) {
    return hasNeighbor && pair.score >= MIN_EXTRA_COLUMN_SCORE;
  }
  const endsLine = end >= line.tokens.length - 1;
  // In `4  5.2100` a label stands beside the row's one remaining value.
  const startsWithLabel =
    start === 0 && values[0].end === 1 && /^\d{1,3}$/.test(line.tokens[0].text);
  if (
    startsWithLabel &&
    (!hasNeighbor || unit === 'metres') &&
    !context.isOnlyLine
  ) {
    return false;
  }
  if (isWholeNumberPair(pair)) {
    return (
      (context.isOnlyLine && start === 0 && endsLine) ||
      (continuesTable(pair, context) &&
        (hasNeighbor || line.cells.length > 1) &&
        start <= 2)
    );
  }
  return (
    hasNeighbor ||
    continuesTable(pair, context) ||
    (context.isOnlyLine && (endsLine || isGridPair(pair)))
  );
}

/** A further pair on the line is a second table, or the corner in another notation. */
function canAccompany(pair: PairCandidate, best: PairCandidate): boolean {
  const isGridBesideAngles = best.unit === 'degrees' && isGridPair(pair);
  if (pair === best || isGridBesideAngles || isSelfEvident(pair)) {
    return true;
  }
  const isLikeBest =
    getNotationKey(pair) === getNotationKey(best) &&
    pair.values.every(
      ({numeral}, index) =>
        Math.abs(numeral.magnitude - best.values[index].numeral.magnitude) <
        (pair.unit === 'metres' ? 200_000 : 2),
    );
  return (
    isLikeBest ||
    (pair.score >= MIN_EXTRA_COLUMN_SCORE &&
      pair.neighborDistanceM <= MAX_NEIGHBOR_DISTANCE_M)
  );
}

/**
 * Weighted interval scheduling. Scores are squared, so that one good pair
 * outweighs the two poor ones that each take half of it.
 */
function selectDisjointPairs(pairs: readonly PairCandidate[]): PairCandidate[] {
  interface Selection {
    weight: number;
    last?: {pair: PairCandidate; before: Selection};
  }
  const sortedPairs = [...pairs].sort((a, b) => a.end - b.end);
  const selections: Selection[] = [{weight: 0}];
  sortedPairs.forEach((pair, index) => {
    let disjointCount = index;
    while (
      disjointCount > 0 &&
      sortedPairs[disjointCount - 1].end > pair.start
    ) {
      disjointCount--;
    }
    const before = selections[disjointCount];
    const weight = before.weight + Math.max(pair.score, 0.1) ** 2;
    selections.push(
      weight > selections[index].weight
        ? {weight, last: {pair, before}}
        : selections[index],
    );
  });
  const selected: PairCandidate[] = [];
  for (
    let {last} = selections[sortedPairs.length];
    last;
    last = last.before.last
  ) {
    selected.push(last.pair);
  }
  return selected.reverse();
}

/** Returns the positions on one line, left to right. */
export function selectPairs(
  candidates: readonly PairCandidate[],
  context: LineContext,
): PairCandidate[] {
  const plausible = candidates.filter(pair => isPlausible(pair, context));
  const best = findMinBy(plausible, pair => -pair.score);
  return best && plausible.length > 1
    ? selectDisjointPairs(plausible.filter(pair => canAccompany(pair, best)))
    : plausible;
}
