import {composeTransforms, createScaling} from './math/transform';
import type {Transform, Vector} from './math/transform';
import type {GrayImage, ImageSize} from './runtime';

/**
 * The input image. Interpolation is slow without a JIT, so each stage has the
 * platform decode it at the scale that it needs, and then only picks pixels.
 */
export interface PageSource extends ImageSize {
  decode(size: ImageSize): Promise<GrayImage>;
}

/** Decoded pixels, and the mapping from them to page coordinates. */
export interface PageSurface {
  pixels: GrayImage;
  pixelsToPage: Transform;
}

/** Bounds a decoded page to about 24 MB of RGBA. */
const MAX_PIXEL_COUNT = 6_000_000;
/** A smaller enlargement costs time and sharpness, and gains little. */
const MIN_ENLARGEMENT = 1.3;

export function getScale(from: ImageSize, to: ImageSize): Vector {
  return {x: to.width / from.width, y: to.height / from.height};
}

export function decodeAtScale(
  {width, height, decode}: PageSource,
  requestedScale: number,
): Promise<GrayImage> {
  const scale = Math.min(
    requestedScale,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  if (scale > 1 && scale < MIN_ENLARGEMENT) {
    return decode({width, height});
  }
  return decode({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  });
}

/** `imageToPage` starts from the pixels of `source`, of which `pixels` is a scaled copy. */
export function createSurface(
  source: PageSource,
  pixels: GrayImage,
  imageToPage: Transform,
): PageSurface {
  const pixelsToImage = createScaling(getScale(pixels, source));
  return {pixels, pixelsToPage: composeTransforms(pixelsToImage, imageToPage)};
}
