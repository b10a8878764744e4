import type {FloatTensor, GrayImage, ImageSize} from '../runtime';
import {createGrayTensor} from '../tensor';

/** PaddleOCR's default. A larger input is slower and splits lines into words. */
export const DETECTOR_SIDE_PX = 960;
/** The detector's total stride: each input side must be a multiple of it. */
const DETECTOR_STRIDE_PX = 32;
/** Gray levels under ImageNet normalization, averaged over the channels. */
const NORMALIZED_LEVELS = Float32Array.from(
  {length: 256},
  (_, level) => (level / 255 - 0.449) / 0.226,
);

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
  const values = NORMALIZED_LEVELS;
  for (let index = 0, count = plane.length; index < count; index++) {
    plane[index] = values[data[index * bytesPerPixel]];
  }
}

export function createDetectorInput(image: GrayImage): FloatTensor {
  return createGrayTensor(image, plane => normalizePixels(image, plane));
}
