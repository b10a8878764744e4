import {sampleCrop} from '../ink/crop';
import type {PageSurface} from '../ink/crop';
import {getCenterlinePoint} from '../layout/textBox';
import type {TextBox} from '../layout/textBox';
import {computeMedian} from '../math/statistics';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
} from '../math/transform';
import type {Transform} from '../math/transform';
import type {GrayImage, ImageSize, RunModel} from '../runtime';
import {convertToBox} from './componentBox';
import {findComponents} from './components';
import {
  createDetectorInput,
  DETECTOR_SIDE_PX,
  getDetectorSize,
} from './detectorInput';
import {estimateTextAngleRad} from './textDirection';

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

/** Beyond this angle the detector joins neighbouring rows and loses short cells. */
const MAX_SKEW_RAD = (8 * Math.PI) / 180;
/** Text that it reports as thinner than this is detected again, enlarged. */
const MIN_TEXT_HEIGHT_PX = 4.8;
const SMALL_TEXT_ZOOM = 1.8;
/** Around the text of the first pass, in thumbnail pixels, for what that pass missed. */
const TEXT_AREA_MARGIN_PX = 100;

function getScale(from: ImageSize, to: ImageSize) {
  return {x: to.width / from.width, y: to.height / from.height};
}

/** Detects the text of `input`, which shows an area of `pageSize` page pixels. */
async function runPass(
  input: GrayImage,
  pageSize: ImageSize,
  runDetector: RunModel,
) {
  const {data} = await runDetector(createDetectorInput(input));
  const components = findComponents(data, input);
  return {
    boxes: components.map(component =>
      convertToBox(component, getScale(input, pageSize)),
    ),
    angleRad: estimateTextAngleRad(components),
  };
}

/** Returns the rectangle around `boxes` whose sides follow `angleRad`. */
function findTextArea(boxes: TextBox[], angleRad: number, marginPx: number) {
  const rotation = createRotation(angleRad);
  const ends = boxes
    .flatMap(box => [box.left, box.right].map(x => getCenterlinePoint(box, x)))
    .map(rotation.apply);
  const xs = ends.map(point => point.x);
  const ys = ends.map(point => point.y);
  const offset = {x: marginPx - Math.min(...xs), y: marginPx - Math.min(...ys)};
  return {
    width: Math.max(...xs) + offset.x + marginPx,
    height: Math.max(...ys) + offset.y + marginPx,
    imageToPage: composeTransforms(rotation, createTranslation(offset)),
  };
}

function sampleArea(
  surface: PageSurface,
  {width, height}: ImageSize,
  scale: number,
): GrayImage {
  const box = {
    left: 0,
    right: width,
    height,
    centerline: [{x: 0, y: height / 2}],
  };
  return {
    ...sampleCrop(surface, box, getDetectorSize({width, height}, scale)),
    bytesPerPixel: 1,
  };
}

/** Finds the page's text. The result is roughly level, but may be upside down. */
export async function detectText(
  {image, thumbnail}: PagePixels,
  runDetector: RunModel,
): Promise<Detection> {
  const {boxes, angleRad} = await runPass(thumbnail, image, runDetector);
  const thumbnailScale = thumbnail.height / image.height;
  const isSmall =
    computeMedian(boxes.map(box => box.height)) * thumbnailScale <
    MIN_TEXT_HEIGHT_PX;
  if (!isSmall && Math.abs(angleRad) <= MAX_SKEW_RAD) {
    return {boxes, imageToPage: createRotation(0)};
  }

  const area = findTextArea(
    boxes,
    angleRad,
    TEXT_AREA_MARGIN_PX / thumbnailScale,
  );
  const {imageToPage} = area;
  const thumbnailToImage = createScaling(getScale(thumbnail, image));
  const surface = isSmall
    ? {image, imageToPage}
    : {
        image: thumbnail,
        imageToPage: composeTransforms(thumbnailToImage, imageToPage),
      };
  // The detector's memory grows with the input's area, so that is capped.
  const scale = Math.min(
    thumbnailScale * (isSmall ? SMALL_TEXT_ZOOM : 1),
    DETECTOR_SIDE_PX / Math.sqrt(area.width * area.height),
  );
  const secondPass = await runPass(
    sampleArea(surface, area, scale),
    area,
    runDetector,
  );
  return {boxes: secondPass.boxes, imageToPage};
}
