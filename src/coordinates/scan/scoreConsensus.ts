import {groupBy} from '../../util/collections';
import {METRES_PER_DEGREE} from '../value/numeral';
import type {PairCandidate} from './findPairCandidates';

const WINDOW_SIZE = 18;
const CONSENSUS_SCORES = [
  {maxDistanceM: 15_000, score: 3},
  {maxDistanceM: 60_000, score: 2.5},
  {maxDistanceM: 300_000, score: 1.5},
];
const REPEATED_LABEL_PENALTY = 1;

export function getNotationKey({values: [{numeral}]}: PairCandidate): string {
  return numeral.notation === 'marked'
    ? numeral.notation
    : numeral.notation + numeral.partCount;
}

function measureOffsetM(a: PairCandidate, b: PairCandidate): number {
  const offset = Math.max(
    Math.abs(a.values[0].numeral.magnitude - b.values[0].numeral.magnitude),
    Math.abs(a.values[1].numeral.magnitude - b.values[1].numeral.magnitude),
  );
  return a.unit === 'metres' ? offset : offset * METRES_PER_DEGREE;
}

/** The 9 of `9 302 304` is not a label if the next row starts with 9 too. */
function haveSameLabel(a: PairCandidate, b: PairCandidate): boolean {
  return (
    a.start === 1 &&
    b.start === 1 &&
    a.line.tokens[0].text === b.line.tokens[0].text
  );
}

function scoreAgainstWindow(
  pair: PairCandidate,
  window: readonly PairCandidate[],
): void {
  let neighbor: PairCandidate | undefined;
  let neighborDistanceM = Infinity;
  for (const other of window) {
    const overlaps =
      other.line === pair.line &&
      other.start < pair.end &&
      pair.start < other.end;
    const distanceM = overlaps ? Infinity : measureOffsetM(pair, other);
    if (distanceM < neighborDistanceM) {
      neighbor = other;
      neighborDistanceM = distanceM;
    }
  }
  const bonus =
    CONSENSUS_SCORES.find(({maxDistanceM}) => neighborDistanceM <= maxDistanceM)
      ?.score ?? 0;
  const penalty =
    neighbor && haveSameLabel(pair, neighbor) ? REPEATED_LABEL_PENALTY : 0;
  pair.neighborDistanceM = neighborDistanceM;
  pair.score += bonus - penalty;
}

/**
 * Corners lie close together, and labels, heights and distances do not. So each
 * candidate's score is raised, in place, for a nearby one in the same notation.
 */
export function scoreConsensus(pairs: readonly PairCandidate[]): void {
  for (const group of groupBy(pairs, getNotationKey).values()) {
    group.forEach((pair, index) =>
      scoreAgainstWindow(
        pair,
        group.slice(Math.max(0, index - WINDOW_SIZE), index + WINDOW_SIZE + 1),
      ),
    );
  }
}
