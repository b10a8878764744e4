import {getWidth, measureOverlap, sliceBox} from '../layout/textBox';
import type {Span, TextBox} from '../layout/textBox';
import {computeMedian} from '../../../util/statistics';
import type {PageSurface} from '../pageSource';
import type {InkBlob} from './blobs';
import {findCellBlobs} from './cellBlobs';
import {sampleCrop} from './crop';

import {createInkMap, getHeight} from './inkMap';
import type {Band, InkMap} from './inkMap';
import {ensureDarkText} from './polarity';
import {eraseVerticalRules} from './rules';
import {findTextBand} from './textBand';

/** The ink of one cell. `left`, `right`, `band` and `blobs` are in `ink` pixels. */
export interface Segment extends Span {
  ink: InkMap;
  band: Band;
  blobs: InkBlob[];
  /** Where the ink lies on the page. */
  box: TextBox;
}

/** The size to which a box's height is resampled. */
const BOX_HEIGHT_PX = 17;
/** Its height in the decoded page: finer, so that picking pixels displaces no edge much. */
const DECODED_BOX_HEIGHT_PX = 24;
/** Holds text 1.6 times as tall as the detector reports, and off its center. */
const CROP_HEIGHT_PX = 48;
/** The rows that lie within the text however the detector errs. */
const CORE_BAND: Band = {top: 19, bottom: 29};
/** Searched on each side of a box, since the detector often omits a minus sign. */
const MARGIN_PX = 28;
/** Boxes closer than this, in text heights, have overlapping margins. */
export const MIN_BOX_GAP_HEIGHTS = (2 * MARGIN_PX) / BOX_HEIGHT_PX;
/** The detector's box ends up to this far inside the first and last character. */
const BOX_INSET_PX = 6;
/** The grain of blank paper stays below this darkness. */
const MIN_STROKE_LEVEL = 28;
/** In digit heights. */
const MAX_MARK_HEIGHT = 0.62;

export function getAspectRatio(segment: Segment): number {
  return getWidth(segment) / getHeight(segment.band);
}

/** False for a segment of only marks or specks. `digitHeight` is in page pixels. */
export function hasFullHeight(
  {blobs, band, box}: Segment,
  digitHeight: number,
): boolean {
  const pagePxPerPx = box.height / getHeight(band);
  return blobs.some(
    blob => getHeight(blob) * pagePxPerPx > MAX_MARK_HEIGHT * digitHeight,
  );
}

/** Returns the scale at which to decode a page with at least one box, for `findSegments`. */
export function getSegmentationScale(boxes: TextBox[]): number {
  return DECODED_BOX_HEIGHT_PX / computeMedian(boxes.map(box => box.height));
}

/** Fits `box` to its ink, and splits it at vertical rules and column gaps. */
export function findSegments(surface: PageSurface, box: TextBox): Segment[] {
  const pagePxPerPx = box.height / BOX_HEIGHT_PX;
  const width = Math.ceil(getWidth(box) / pagePxPerPx) + 2 * MARGIN_PX;
  const getPageX = (x: number) => box.left + (x - MARGIN_PX) * pagePxPerPx;
  const crop = sampleCrop(
    surface,
    {
      ...box,
      left: getPageX(0),
      right: getPageX(width),
      height: CROP_HEIGHT_PX * pagePxPerPx,
    },
    {width, height: CROP_HEIGHT_PX},
  );
  const inset = MARGIN_PX - BOX_INSET_PX;
  const textSpan = {left: inset, right: width - inset};
  const ink = createInkMap(
    ensureDarkText(crop, textSpan, CORE_BAND),
    textSpan,
    CORE_BAND,
  );
  if (ink.strokeLevel < MIN_STROKE_LEVEL) {
    return [];
  }

  const ruleXs = eraseVerticalRules(ink);
  const band = findTextBand(ink, textSpan, CORE_BAND);
  const offsetY = ((band.top + band.bottom - CROP_HEIGHT_PX) / 2) * pagePxPerPx;
  const fittedBox = {
    ...box,
    height: getHeight(band) * pagePxPerPx,
    centerline: box.centerline.map(({x, y}) => ({x, y: y + offsetY})),
  };
  return findCellBlobs(ink, band, ruleXs)
    .map(blobs => {
      const {left} = blobs[0];
      const {right} = blobs[blobs.length - 1];
      const pageSpan = {left: getPageX(left), right: getPageX(right)};
      return {
        left,
        right,
        ink,
        band,
        blobs,
        box: sliceBox(fittedBox, pageSpan),
      };
    })
    .filter(segment => measureOverlap(segment, textSpan) > 0);
}
