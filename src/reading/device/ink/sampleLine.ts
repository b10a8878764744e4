/* eslint no-bitwise: ["error", {"allow": [">>", "&"]}] -- fixed-point arithmetic */
import type {Vector} from '../math/transform';

interface PixelSource {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  bytesPerPixel: number;
}

/** 16.16 fixed point: without a JIT, integers are much faster than floats. */
const ONE = 0x10000;

/**
 * Fills `target` with bilinear samples from `from` up to, but excluding, `to`.
 * Every sample needs a pixel to its right and below it.
 */
export function sampleLine(
  {data, width, bytesPerPixel}: PixelSource,
  from: Vector,
  to: Vector,
  target: Uint8Array,
): void {
  const count = target.length;
  const rowBytes = width * bytesPerPixel;
  const stepX = (((to.x - from.x) * ONE) / count) >> 0;
  const stepY = (((to.y - from.y) * ONE) / count) >> 0;
  let x = (from.x * ONE) >> 0;
  let y = (from.y * ONE) >> 0;
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    const upperIndex = (y >> 16) * rowBytes + (x >> 16) * bytesPerPixel;
    const lowerIndex = upperIndex + rowBytes;
    const weightX = x & 0xffff;
    let upper = data[upperIndex];
    let lower = data[lowerIndex];
    upper += ((data[upperIndex + bytesPerPixel] - upper) * weightX) >> 16;
    lower += ((data[lowerIndex + bytesPerPixel] - lower) * weightX) >> 16;
    target[index] = upper + (((lower - upper) * (y & 0xffff)) >> 16);
  }
}
