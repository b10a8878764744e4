import {computeSum} from '../../../util/statistics';
import type {Vector} from '../math/transform';
import type {Component} from './components';

/** What a page's components show of its text, whichever way that runs. */
interface TextGeometry {
  /** The clockwise angle of the lines, from -π/2 to π/2. */
  angleRad: number;
  /** The mean thickness along all components, in detector pixels; NaN with none. */
  thicknessPx: number;
  /** Both ends of every component, in detector pixels. */
  ends: Vector[];
}

function computeMoments(columns: Component) {
  let [area, sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0, 0];
  for (const {x, centerY, pixelCount} of columns) {
    area += pixelCount;
    sumX += pixelCount * x;
    sumY += pixelCount * centerY;
    sumXx += pixelCount * x * x;
    sumXy += pixelCount * x * centerY;
    // A run of n pixels has a variance of n² / 12 about its own center.
    sumYy += pixelCount * (centerY * centerY + (pixelCount * pixelCount) / 12);
  }
  const center = {x: sumX / area, y: sumY / area};
  return {
    center,
    xx: sumXx / area - center.x ** 2,
    xy: sumXy / area - center.x * center.y,
    yy: sumYy / area - center.y ** 2,
  };
}

/** Returns the rectangle that has the same second moments as the component. */
function fitRectangle(component: Component) {
  const {center, xx, xy, yy} = computeMoments(component);
  const spread = Math.hypot(xx - yy, 2 * xy);
  return {
    center,
    angleRad: Math.atan2(2 * xy, xx - yy) / 2,
    length: Math.sqrt(6 * (xx + yy + spread)),
    thickness: Math.sqrt(6 * Math.max(0, xx + yy - spread)),
  };
}

export function measureTextGeometry(components: Component[]): TextGeometry {
  const rectangles = components.map(fitRectangle);
  // Doubling the angles makes opposite directions add up. A square has no vote.
  const sumVotes = (project: (angleRad: number) => number) =>
    computeSum(
      rectangles.map(
        ({length, thickness, angleRad}) =>
          (length - thickness) * project(2 * angleRad),
      ),
    );
  return {
    angleRad: Math.atan2(sumVotes(Math.sin), sumVotes(Math.cos)) / 2,
    thicknessPx:
      computeSum(rectangles.map(({length, thickness}) => length * thickness)) /
      computeSum(rectangles.map(({length}) => length)),
    ends: rectangles.flatMap(({center, length, angleRad}) =>
      [-length / 2, length / 2].map(offset => ({
        x: center.x + offset * Math.cos(angleRad),
        y: center.y + offset * Math.sin(angleRad),
      })),
    ),
  };
}
