/* eslint no-bitwise: ["error", {"allow": [">>", "&"]}] -- fixed-point arithmetic */
import {clampValue} from '../math/statistics';
import type {Vector} from '../math/transform';
import type {ImageSize} from '../runtime';

interface PixelSource extends ImageSize {
  data: Uint8Array | Uint8ClampedArray;
  bytesPerPixel: number;
}

/** 16.16 fixed point: without a JIT, integers are much faster than floats. */
const ONE = 0x10000;
/** Exceeds the rounding error that fixed-point steps accumulate along a line. */
const EDGE_TOLERANCE_PX = 0.1;

/** Every sample needs a pixel to its right and below it. */
function sampleInterior(
  {data, width, bytesPerPixel}: PixelSource,
  from: Vector,
  step: Vector,
  target: Uint8Array,
): void {
  const count = target.length;
  const rowBytes = width * bytesPerPixel;
  const stepX = (step.x * ONE) >> 0;
  const stepY = (step.y * ONE) >> 0;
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

/** Returns the range of t for which `start + t * step` lies inside a side of the image. */
function clipAxis(
  start: number,
  step: number,
  sidePx: number,
): [number, number] {
  const enter = (EDGE_TOLERANCE_PX - start) / step;
  const exit = (sidePx - 1 - EDGE_TOLERANCE_PX - start) / step;
  return enter < exit ? [enter, exit] : [exit, enter];
}

/**
 * Fills `target` with bilinear samples from `from` up to, but excluding, `to`.
 * Outside the image, it repeats the nearest pixel.
 */
export function sampleLine(
  source: PixelSource,
  from: Vector,
  to: Vector,
  target: Uint8Array,
): void {
  const {data, width, height, bytesPerPixel} = source;
  const count = target.length;
  const step = {x: (to.x - from.x) / count, y: (to.y - from.y) / count};
  const xRange = clipAxis(from.x, step.x, width);
  const yRange = clipAxis(from.y, step.y, height);
  const start = clampValue(Math.ceil(Math.max(xRange[0], yRange[0])), 0, count);
  const end = clampValue(
    Math.ceil(Math.min(xRange[1], yRange[1])),
    start,
    count,
  );
  for (let index = 0; index < count; index++) {
    const point = {x: from.x + index * step.x, y: from.y + index * step.y};
    if (index === start && end > start) {
      sampleInterior(source, point, step, target.subarray(start, end));
      index = end - 1;
    } else {
      const x = clampValue(Math.round(point.x), 0, width - 1);
      const y = clampValue(Math.round(point.y), 0, height - 1);
      target[index] = data[(y * width + x) * bytesPerPixel];
    }
  }
}
