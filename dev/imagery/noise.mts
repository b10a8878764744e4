/** Returns a deterministic value in [-1, 1) for a lattice point. */
function hashLatticePoint(x: number, y: number, seed: number): number {
  /* eslint-disable no-bitwise -- an integer hash */
  let hash =
    Math.imul(x, 374761393) ^
    Math.imul(y, 668265263) ^
    Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
  /* eslint-enable no-bitwise */
}

export function interpolateValue(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

export function applySmoothstep(value: number): number {
  const clamped = Math.max(0, Math.min(1, value));
  return clamped * clamped * (3 - 2 * clamped);
}

function sampleValueNoise(x: number, y: number, seed: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const fractionX = applySmoothstep(x - left);
  return interpolateValue(
    interpolateValue(
      hashLatticePoint(left, top, seed),
      hashLatticePoint(left + 1, top, seed),
      fractionX,
    ),
    interpolateValue(
      hashLatticePoint(left, top + 1, seed),
      hashLatticePoint(left + 1, top + 1, seed),
      fractionX,
    ),
    applySmoothstep(y - top),
  );
}

export interface FractalNoise {
  seed: number;
  /** Lattice cells across the world in the first octave. */
  frequency: number;
  octaveCount: number;
  /** Amplitude ratio between successive octaves. */
  persistence: number;
}

/** Samples at world coordinates in [0, 1], skipping octaves above `maxFrequency`. */
export function sampleFractalNoise(
  noise: FractalNoise,
  x: number,
  y: number,
  maxFrequency: number,
): number {
  let sum = 0;
  let amplitude = 1;
  let frequency = noise.frequency;
  for (
    let octave = 0;
    octave < noise.octaveCount && frequency <= maxFrequency;
    octave++
  ) {
    sum +=
      amplitude *
      sampleValueNoise(x * frequency, y * frequency, noise.seed + octave);
    amplitude *= noise.persistence;
    frequency *= 2;
  }
  return sum;
}
