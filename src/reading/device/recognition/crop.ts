/* eslint no-bitwise: ["error", {"allow": [">>", "&"]}] -- fixed-point sampling */
import {getCenterlinePoint, getWidth} from '../layout/textBox';
import type {TextBox} from '../layout/textBox';
import {clampValue} from '../math/statistics';
import type {Transform, Vector} from '../math/transform';
import type {GrayImage, ImageSize} from '../runtime';

/** The page's pixels, addressed in page coordinates. */
export interface PageSurface {
  image: GrayImage;
  imageToPage: Transform;
}

/** A straightened piece of the page, one byte a pixel. */
export interface Crop extends ImageSize {
  data: Uint8Array;
}

/** The warp is evaluated once in this many columns, and is linear in between. */
const SEGMENT_WIDTH_PX = 32;
const FIXED_POINT_ONE = 65536;

function sampleColumn(
  image: GrayImage,
  crop: Crop,
  column: number,
  top: Vector,
  bottom: Vector,
): void {
  const {data: source, bytesPerPixel} = image;
  const {data: target, width, height} = crop;
  const rowBytes = image.width * bytesPerPixel;
  const stepX =
    Math.trunc(((bottom.x - top.x) * FIXED_POINT_ONE) / height) >> 0;
  const stepY =
    Math.trunc(((bottom.y - top.y) * FIXED_POINT_ONE) / height) >> 0;
  let x = (top.x * FIXED_POINT_ONE + stepX / 2) >> 0;
  let y = (top.y * FIXED_POINT_ONE + stepY / 2) >> 0;
  for (let index = column, end = target.length; index < end; index += width) {
    const upperIndex = (y >> 16) * rowBytes + (x >> 16) * bytesPerPixel;
    const lowerIndex = upperIndex + rowBytes;
    const weightX = x & 0xffff;
    let upper = source[upperIndex];
    let lower = source[lowerIndex];
    upper += ((source[upperIndex + bytesPerPixel] - upper) * weightX) >> 16;
    lower += ((source[lowerIndex + bytesPerPixel] - lower) * weightX) >> 16;
    target[index] = upper + (((lower - upper) * (y & 0xffff)) >> 16);
    x += stepX;
    y += stepY;
  }
}

function interpolatePoints(from: Vector, to: Vector, weight: number): Vector {
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
  };
}

/** Resamples `box` along its centerline to `size`, with bilinear interpolation. */
export function sampleCrop(
  {image, imageToPage}: PageSurface,
  box: TextBox,
  size: ImageSize,
): Crop {
  function locateEdge(column: number, side: -1 | 1): Vector {
    const x = box.left + (getWidth(box) * (column + 0.5)) / size.width;
    const y = getCenterlinePoint(box, x).y + (side * box.height) / 2;
    const point = imageToPage.invert({x, y});
    return {
      x: clampValue(point.x - 0.5, 0, image.width - 2),
      y: clampValue(point.y - 0.5, 0, image.height - 2),
    };
  }

  const crop = {...size, data: new Uint8Array(size.width * size.height)};
  let top = locateEdge(0, -1);
  let bottom = locateEdge(0, 1);
  for (let start = 0; start < size.width; start += SEGMENT_WIDTH_PX) {
    const end = Math.min(start + SEGMENT_WIDTH_PX, size.width);
    const nextTop = locateEdge(end, -1);
    const nextBottom = locateEdge(end, 1);
    for (let column = start; column < end; column++) {
      const weight = (column - start) / (end - start);
      sampleColumn(
        image,
        crop,
        column,
        interpolatePoints(top, nextTop, weight),
        interpolatePoints(bottom, nextBottom, weight),
      );
    }
    top = nextTop;
    bottom = nextBottom;
  }
  return crop;
}
