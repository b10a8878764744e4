import type {PageRegion} from '../../transcript';
import {createRotation} from '../math/transform';
import type {Transform} from '../math/transform';
import {getCenterlinePoint} from './textBox';
import type {TextBox} from './textBox';

// In text heights: room for descenders, and for a faint sign that was not read.
const HORIZONTAL_MARGIN_HEIGHTS = 0.5;
const VERTICAL_MARGIN_HEIGHTS = 0.25;

/** Returns the rectangle on the image that holds all of `box`, even if it is curved. */
export function computeRegion(
  box: TextBox,
  imageToPage: Transform,
): PageRegion {
  const marginPx = HORIZONTAL_MARGIN_HEIGHTS * box.height;
  const points = [
    getCenterlinePoint(box, box.left - marginPx),
    ...box.centerline,
    getCenterlinePoint(box, box.right + marginPx),
  ].map(imageToPage.invert);
  const start = points[0];
  const end = points[points.length - 1];
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);

  const rotation = createRotation(angleRad);
  const ys = points.map(point => rotation.apply(point).y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const [left, right] = [rotation.apply(start).x, rotation.apply(end).x];
  const center = rotation.invert({
    x: (left + right) / 2,
    y: (top + bottom) / 2,
  });
  return {
    centerX: center.x,
    centerY: center.y,
    width: right - left,
    height: bottom - top + (1 + 2 * VERTICAL_MARGIN_HEIGHTS) * box.height,
    rotationDeg: (angleRad * 180) / Math.PI,
  };
}
