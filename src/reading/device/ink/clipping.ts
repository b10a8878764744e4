import {getCenterlinePoint} from '../layout/textBox';
import type {PageSurface} from '../pageSource';
import {isInside} from './sampleLine';
import type {Segment} from './segments';

/** In digit heights: a further digit or a minus would begin within this distance. */
const MIN_CLEARANCE = 0.3;

/** True when a segment may continue beyond the edge of the image. */
export function isClipped(
  {box}: Segment,
  {pixels, pixelsToPage}: PageSurface,
): boolean {
  const clearancePx = MIN_CLEARANCE * box.height;
  return [box.left - clearancePx, box.right + clearancePx].some(
    x => !isInside(pixels, pixelsToPage.invert(getCenterlinePoint(box, x))),
  );
}
