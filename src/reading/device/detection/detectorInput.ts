import type {FloatTensor, GrayImage, ImageSize} from '../runtime';
import {createGrayTensor} from '../tensor';

/** PaddleOCR's default. A larger input is slower and splits lines into words. */
export const DETECTOR_SIDE_PX = 960;
/** The detector's total stride: each input side must be a multiple of it. */
const DETECTOR_STRIDE_PX = 32;
// ImageNet's statistics, averaged over the channels, in gray levels.
const MEAN_LEVEL = 114;
const LEVEL_DEVIATION = 57.6;

/** Returns the valid input size that is nearest to `size` times `scale`. */
export function getDetectorSize(
  size: ImageSize,
  scale = DETECTOR_SIDE_PX / Math.max(size.width, size.height),
): ImageSize {
  const scaleSide = (sidePx: number) =>
    DETECTOR_STRIDE_PX *
    Math.max(1, Math.round((sidePx * scale) / DETECTOR_STRIDE_PX));
  return {width: scaleSide(size.width), height: scaleSide(size.height)};
}

function normalizePixels(
  {data, bytesPerPixel}: GrayImage,
  plane: Float32Array,
): void {
  for (let index = 0, count = plane.length; index < count; index++) {
    plane[index] = (data[index * bytesPerPixel] - MEAN_LEVEL) / LEVEL_DEVIATION;
  }
}

export function createDetectorInput(image: GrayImage): FloatTensor {
  return createGrayTensor(image, plane => normalizePixels(image, plane));
}
