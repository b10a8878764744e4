import {sampleCrop} from '../ink/crop';
import type {TextBox} from '../layout/textBox';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
} from '../math/transform';
import type {Transform, Vector} from '../math/transform';
import {createSurface, decodeAtScale, getScale} from '../pageSource';
import type {PageSource, PageSurface} from '../pageSource';
import type {GrayImage, ImageSize, RunModel} from '../runtime';
import {convertToBox} from './componentBox';
import {findComponents} from './components';
import {
  createDetectorInput,
  DETECTOR_SIDE_PX,
  getDetectorSize,
} from './detectorInput';
import {measureTextGeometry} from './textGeometry';

export interface Detection {
  /** In page coordinates, where text runs roughly along the x axis. */
  boxes: TextBox[];
  imageToPage: Transform;
}

/** Beyond this angle the detector joins neighbouring rows and loses short cells. */
const MAX_SKEW_RAD = (8 * Math.PI) / 180;
/** Text that it reports as thinner than this is detected again, enlarged. */
const MIN_TEXT_HEIGHT_PX = 4.6;
const SMALL_TEXT_ZOOM = 1.8;
/** Around the text of the first pass, in thumbnail pixels, for what that pass missed. */
const TEXT_AREA_MARGIN_PX = 100;
/** Keeps rotated text from turning jagged. */
const OVERSAMPLING = 1.5;

/** Detects the text of `input`, which shows an area of `pageSize` page pixels. */
async function runPass(
  input: GrayImage,
  pageSize: ImageSize,
  runDetector: RunModel,
) {
  const {data} = await runDetector(createDetectorInput(input));
  const components = findComponents(data, input);
  return {
    components,
    boxes: components.map(component =>
      convertToBox(component, getScale(input, pageSize)),
    ),
  };
}

/** Returns the rectangle around `points` whose sides follow `angleRad`. */
function findTextArea(points: Vector[], angleRad: number, marginPx: number) {
  const rotation = createRotation(angleRad);
  const xs = points.map(point => rotation.apply(point).x);
  const ys = points.map(point => rotation.apply(point).y);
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
  source: PageSource,
  runDetector: RunModel,
): Promise<Detection> {
  const thumbnail = await source.decode(getDetectorSize(source));
  const {boxes, components} = await runPass(thumbnail, source, runDetector);
  const {angleRad, thicknessPx, ends} = measureTextGeometry(components);
  const isSmall = thicknessPx < MIN_TEXT_HEIGHT_PX;
  if (!isSmall && Math.abs(angleRad) <= MAX_SKEW_RAD) {
    return {boxes, imageToPage: createRotation(0)};
  }

  const thumbnailScale = thumbnail.height / source.height;
  const area = findTextArea(
    ends.map(createScaling(getScale(thumbnail, source)).apply),
    angleRad,
    TEXT_AREA_MARGIN_PX / thumbnailScale,
  );
  const {imageToPage} = area;
  // The detector's memory grows with the input's area, so that is capped.
  const scale = Math.min(
    thumbnailScale * (isSmall ? SMALL_TEXT_ZOOM : 1),
    DETECTOR_SIDE_PX / Math.sqrt(area.width * area.height),
  );
  const pixels = await decodeAtScale(source, OVERSAMPLING * scale);
  const surface = createSurface(source, pixels, imageToPage);
  const secondPass = await runPass(
    sampleArea(surface, area, scale),
    area,
    runDetector,
  );
  return {boxes: secondPass.boxes, imageToPage};
}
