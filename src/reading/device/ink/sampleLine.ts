/* eslint no-bitwise: ["error", {"allow": [">>"]}] -- fixed-point arithmetic */
import {clampValue} from '../../../util/statistics';
import type {Vector} from '../math/transform';
import type {GrayImage} from '../runtime';

/** 16.16 fixed point: without a JIT, integers are much faster than floats. */
const ONE = 0x10000;

function sampleInside(
  {data, width, bytesPerPixel}: GrayImage,
  from: Vector,
  to: Vector,
  target: Uint8Array,
): void {
  const count = target.length;
  const stepX = (((to.x - from.x) * ONE) / count) >> 0;
  const stepY = (((to.y - from.y) * ONE) / count) >> 0;
  let x = (from.x * ONE) >> 0;
  let y = (from.y * ONE) >> 0;
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    target[index] = data[((y >> 16) * width + (x >> 16)) * bytesPerPixel];
  }
}

function sampleAcrossEdge(
  {data, width, height, bytesPerPixel}: GrayImage,
  from: Vector,
  to: Vector,
  target: Uint8Array,
): void {
  for (let index = 0; index < target.length; index++) {
    const weight = index / target.length;
    const x = clampValue(from.x + weight * (to.x - from.x), 0, width - 1) >> 0;
    const y = clampValue(from.y + weight * (to.y - from.y), 0, height - 1) >> 0;
    target[index] = data[(y * width + x) * bytesPerPixel];
  }
}

export function isInside({width, height}: GrayImage, {x, y}: Vector): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/**
 * Fills `target` with the pixels under evenly spaced points from `from` up to,
 * but excluding, `to`. Outside the image, it repeats the nearest pixel.
 */
export function sampleLine(
  image: GrayImage,
  from: Vector,
  to: Vector,
  target: Uint8Array,
): void {
  const sample =
    isInside(image, from) && isInside(image, to)
      ? sampleInside
      : sampleAcrossEdge;
  sample(image, from, to, target);
}
