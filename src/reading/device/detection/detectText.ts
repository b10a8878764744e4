import type {TextBox} from '../layout/textBox';
import {computeSum} from '../math/statistics';
import {createRotation} from '../math/transform';
import type {Transform} from '../math/transform';
import type {GrayImage, ImageSize, RunModel} from '../runtime';
import {createGrayTensor} from '../tensor';
import {convertToBox} from './componentBox';
import {findComponents} from './components';
import type {Component} from './components';

/** The size that the detector was trained at. */
const DETECTOR_SIDE_PX = 960;
/** The detector's total stride: each input side must be a multiple of it. */
const DETECTOR_STRIDE_PX = 32;

/** Gray levels under ImageNet normalization, averaged over the channels. */
const NORMALIZED_LEVELS = Float32Array.from(
  {length: 256},
  (_, level) => (level / 255 - 0.449) / 0.226,
);

export interface PagePixels {
  image: GrayImage;
  /** `image` scaled to `getDetectorSize(image)`. */
  thumbnail: GrayImage;
}

export interface Detection {
  /** In page coordinates, where text runs roughly along the x axis. */
  boxes: TextBox[];
  imageToPage: Transform;
}

export function getDetectorSize({width, height}: ImageSize): ImageSize {
  const scale = DETECTOR_SIDE_PX / Math.max(width, height);
  const scaleSide = (sidePx: number) =>
    DETECTOR_STRIDE_PX *
    Math.max(1, Math.round((sidePx * scale) / DETECTOR_STRIDE_PX));
  return {width: scaleSide(width), height: scaleSide(height)};
}

function getTurnedSize({width, height}: ImageSize, isTurned: boolean) {
  return isTurned ? {width: height, height: width} : {width, height};
}

/** `isTurned` rotates the image a quarter turn counterclockwise. */
function createInput(thumbnail: GrayImage, isTurned: boolean) {
  const {data: pixels, bytesPerPixel} = thumbnail;
  const {width, height} = getTurnedSize(thumbnail, isTurned);
  const rowBytes = thumbnail.width * bytesPerPixel;
  const step = isTurned ? rowBytes : bytesPerPixel;
  return createGrayTensor({width, height}, plane => {
    for (let y = 0; y < height; y++) {
      let source = isTurned ? (height - 1 - y) * bytesPerPixel : y * rowBytes;
      const rowEnd = (y + 1) * width;
      for (let target = y * width; target < rowEnd; target++, source += step) {
        plane[target] = NORMALIZED_LEVELS[pixels[source]];
      }
    }
  });
}

/** Text is sideways when most of its area lies in tall, narrow components. */
function isSideways(components: Component[]): boolean {
  const votes = components.map(columns => {
    const area = computeSum(columns.map(column => column.pixelCount));
    return area * Math.log(area / columns.length ** 2);
  });
  return computeSum(votes) > 0;
}

/** Finds the page's text. The result may be upside down, but is not sideways. */
export async function detectText(
  {image, thumbnail}: PagePixels,
  runDetector: RunModel,
): Promise<Detection> {
  async function detectComponents(isTurned: boolean) {
    const {data} = await runDetector(createInput(thumbnail, isTurned));
    return findComponents(data, getTurnedSize(thumbnail, isTurned));
  }

  const unturned = await detectComponents(false);
  const isTurned = isSideways(unturned);
  const components = isTurned ? await detectComponents(true) : unturned;
  const pageSize = getTurnedSize(image, isTurned);
  const mapSize = getTurnedSize(thumbnail, isTurned);
  const scale = {
    x: pageSize.width / mapSize.width,
    y: pageSize.height / mapSize.height,
  };
  const quarterTurn: Transform = {
    apply: ({x, y}) => ({x: y, y: image.width - x}),
    invert: ({x, y}) => ({x: image.width - y, y: x}),
  };
  return {
    boxes: components.map(component => convertToBox(component, scale)),
    imageToPage: isTurned ? quarterTurn : createRotation(0),
  };
}
