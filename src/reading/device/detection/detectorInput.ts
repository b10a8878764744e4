import type {FloatTensor, GrayImage, ImageSize} from '../runtime';
import {createGrayTensor, viewAsBits} from '../tensor';

/** PaddleOCR's default. A larger input is slower and splits lines into words. */
export const DETECTOR_SIDE_PX = 960;
/** The detector's total stride: each input side must be a multiple of it. */
const DETECTOR_STRIDE_PX = 32;
// ImageNet's statistics, averaged over the channels, in gray levels.
const MEAN_LEVEL = 114;
const LEVEL_DEVIATION = 57.6;
const VALUE_BY_LEVEL = Float32Array.from(
  {length: 256},
  (_, level) => (level - MEAN_LEVEL) / LEVEL_DEVIATION,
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
  const values = viewAsBits(VALUE_BY_LEVEL);
  const target = viewAsBits(plane);
  for (let index = 0, count = target.length; index < count; index++) {
    target[index] = values[data[index * bytesPerPixel]];
  }
}

export function createDetectorInput(image: GrayImage): FloatTensor {
  return createGrayTensor(image, plane => normalizePixels(image, plane));
}
