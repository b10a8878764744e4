import {computeSum} from '../math/statistics';
import type {Vector} from '../math/transform';
import type {Component} from './components';

/**
 * Returns a vector at twice the angle of the component's long axis, so that
 * opposite directions add up. Its length grows with area and elongation.
 */
function computeAxisVote(columns: Component): Vector {
  const sumPixels = (getValue: (column: Component[number]) => number) =>
    computeSum(columns.map(column => column.pixelCount * getValue(column)));
  const area = sumPixels(() => 1);
  const meanX = sumPixels(({x}) => x) / area;
  const meanY = sumPixels(({centerY}) => centerY) / area;
  const xx = sumPixels(({x}) => (x - meanX) ** 2);
  const xy = sumPixels(({x, centerY}) => (x - meanX) * (centerY - meanY));
  // A run of n pixels has a variance of n² / 12 about its own center.
  const yy = sumPixels(
    ({centerY, pixelCount}) => (centerY - meanY) ** 2 + pixelCount ** 2 / 12,
  );
  const weight = area / (xx + yy);
  return {x: weight * (xx - yy), y: weight * 2 * xy};
}

/** Returns the clockwise angle of the lines of text, from -π/2 to π/2. */
export function estimateTextAngleRad(components: Component[]): number {
  const votes = components.map(computeAxisVote);
  return (
    Math.atan2(
      computeSum(votes.map(vote => vote.y)),
      computeSum(votes.map(vote => vote.x)),
    ) / 2
  );
}
