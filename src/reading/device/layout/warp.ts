import {computeDotProduct, fitRidgeRegression} from '../math/leastSquares';
import {computeMedian} from '../../../util/statistics';
import {createRotation} from '../math/transform';
import type {Transform, Vector} from '../math/transform';

export type PointPair = [Vector, Vector];

/** A circle around the page's text. */
export interface WarpFrame {
  center: Vector;
  radius: number;
}

/** A polynomial displacement along one axis, in coordinates scaled to [-1, 1]. */
interface WarpModel {
  axis: 'x' | 'y';
  getTerms(x: number, y: number): number[];
  /** The ridge penalty of each term. */
  penalties: number[];
}

/** Levels the rows: skew, curl (powers of x) and perspective (x * y). */
export const ROW_WARP: WarpModel = {
  axis: 'y',
  getTerms: (x, y) => [x, x * x, x * x * x, x * x * x * x, x * y],
  penalties: [0.001, 0.01, 0.01, 0.01, 0.01],
};

/** Makes the columns vertical: shear and perspective. */
export const COLUMN_WARP: WarpModel = {
  axis: 'x',
  getTerms: (x, y) => [y, x * y],
  penalties: [0.003, 0.01],
};

/** A pair is an outlier when its residual exceeds this multiple of the median. */
const OUTLIER_RESIDUAL_RATIO = 5;
/** The displacement varies slowly, so each iteration gains about one digit. */
const INVERSION_ITERATION_COUNT = 2;

/** Fits the warp that gives both points of each pair the same `model.axis` value. */
export function fitWarp(
  model: WarpModel,
  {center, radius}: WarpFrame,
  pairs: PointPair[],
): Transform {
  if (pairs.length === 0) {
    return createRotation(0);
  }
  const {axis, penalties} = model;
  const getTerms = ({x, y}: Vector) =>
    model.getTerms((x - center.x) / radius, (y - center.y) / radius);
  const observations = pairs.map(([from, to]) => {
    const fromTerms = getTerms(from);
    return {
      features: getTerms(to).map((term, index) => term - fromTerms[index]),
      target: to[axis] - from[axis],
    };
  });

  const firstFit = fitRidgeRegression(observations, penalties);
  const residuals = observations.map(({features, target}) =>
    Math.abs(computeDotProduct(firstFit, features) - target),
  );
  const maxResidual = OUTLIER_RESIDUAL_RATIO * computeMedian(residuals);
  const coefficients = fitRidgeRegression(
    observations.filter((_, index) => residuals[index] <= maxResidual),
    penalties,
  );

  const getOffset = (point: Vector) =>
    computeDotProduct(coefficients, getTerms(point));
  const shiftPoint = ({x, y}: Vector, offset: number) =>
    axis === 'x' ? {x: x + offset, y} : {x, y: y + offset};
  return {
    apply: point => shiftPoint(point, -getOffset(point)),
    invert(point) {
      let estimate = point;
      for (let count = 0; count < INVERSION_ITERATION_COUNT; count++) {
        estimate = shiftPoint(point, getOffset(estimate));
      }
      return estimate;
    },
  };
}
