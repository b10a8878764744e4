import {getWidth, measureOverlap, sliceBox} from '../layout/textBox';
import type {Span, TextBox} from '../layout/textBox';
import {listAdjacentPairs} from '../math/statistics';
import {findBlobs} from './blobs';
import type {InkBlob} from './blobs';
import {sampleCrop} from './crop';
import type {PageSurface} from './crop';
import {createInkMap, getHeight} from './inkMap';
import type {Band, InkMap} from './inkMap';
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

// The narrowest gaps between cells, in band heights. A typewriter's space is
// nearly this wide, and wider beside a mark, which fills little of its pitch.
const CELL_GAP = 1.45;
const CELL_GAP_AFTER_MARK = 2;
/** Punctuation lies within this many band heights of a character. */
const MAX_PUNCTUATION_GAP = 0.6;

function groupBlobs(
  blobs: InkBlob[],
  band: Band,
  ruleXs: number[],
): InkBlob[][] {
  const groups = blobs.slice(0, 1).map(blob => [blob]);
  for (const [previous, blob] of listAdjacentPairs(blobs)) {
    const maxGap = previous.kind === 'tall' ? CELL_GAP : CELL_GAP_AFTER_MARK;
    if (
      blob.left - previous.right > maxGap * getHeight(band) ||
      ruleXs.some(x => x >= previous.right && x < blob.left)
    ) {
      groups.push([]);
    }
    groups[groups.length - 1].push(blob);
  }
  return groups;
}

/** Removes the dots that stand apart from all other ink. */
function removeSpecks(blobs: InkBlob[], band: Band): InkBlob[] {
  const maxGapPx = MAX_PUNCTUATION_GAP * getHeight(band);
  const isAttached = (blob: InkBlob, neighbor: InkBlob | undefined) =>
    neighbor && -measureOverlap(blob, neighbor) <= maxGapPx;
  return blobs.filter(
    (blob, index) =>
      blob.kind !== 'dot' ||
      isAttached(blob, blobs[index - 1]) ||
      isAttached(blob, blobs[index + 1]),
  );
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
  const ink = createInkMap(crop, textSpan, CORE_BAND);
  if (ink.strokeLevel < MIN_STROKE_LEVEL) {
    return [];
  }

  const ruleXs = eraseVerticalRules(ink);
  const band = findTextBand(ink, textSpan, CORE_BAND);
  const offsetY = ((band.top + band.bottom - CROP_HEIGHT_PX) / 2) * pagePxPerPx;
  const fittedBox = {
    ...box,
    height: (band.bottom - band.top) * pagePxPerPx,
    centerline: box.centerline.map(({x, y}) => ({x, y: y + offsetY})),
  };
  return groupBlobs(removeSpecks(findBlobs(ink, band), band), band, ruleXs)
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
