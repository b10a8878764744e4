interface Observation {
  features: number[];
  target: number;
}

export function computeDotProduct(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) {
    sum += a[index] * b[index];
  }
  return sum;
}

/** Gauss-Jordan elimination. A positive definite matrix needs no pivoting. */
function solveAugmentedMatrix(matrix: number[][]): number[] {
  matrix.forEach((pivotRow, pivotIndex) => {
    for (const row of matrix.filter(other => other !== pivotRow)) {
      const factor = row[pivotIndex] / pivotRow[pivotIndex];
      pivotRow.forEach((value, column) => (row[column] -= factor * value));
    }
  });
  return matrix.map((row, index) => row[matrix.length] / row[index]);
}

/**
 * Returns one coefficient for each feature. `penalties` must be positive; each
 * pulls its coefficient to 0 where the observations do not determine it.
 */
export function fitRidgeRegression(
  observations: Observation[],
  penalties: number[],
): number[] {
  const size = penalties.length;
  const normalEquations = penalties.map((penalty, index) => {
    const row = new Array<number>(size + 1).fill(0);
    row[index] = penalty;
    for (const {features, target} of observations) {
      for (let column = 0; column < size; column++) {
        row[column] += features[index] * features[column];
      }
      row[size] += features[index] * target;
    }
    return row;
  });
  return solveAugmentedMatrix(normalEquations);
}
