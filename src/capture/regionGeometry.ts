import type {PageRegion} from '../reading/transcript';
import type {PixelRect} from './services';

interface Size {
  width: number;
  height: number;
}

/** Adds a margin that shows a minus sign or a last digit that the reader missed. */
export function padRegion(region: PageRegion): PageRegion {
  return {
    ...region,
    width: region.width + region.height,
    height: 1.25 * region.height,
  };
}

/** Returns the axis-aligned size that a rectangle covers when it is rotated. */
function computeRotatedSize({width, height}: Size, rotationDeg: number): Size {
  const cos = Math.abs(Math.cos((rotationDeg * Math.PI) / 180));
  const sin = Math.abs(Math.sin((rotationDeg * Math.PI) / 180));
  return {
    width: width * cos + height * sin,
    height: width * sin + height * cos,
  };
}

/** Returns the whole pixels of `page` that contain `region`. */
export function computeCropRect(region: PageRegion, page: Size): PixelRect {
  const {width, height} = computeRotatedSize(region, region.rotationDeg);
  const left = Math.max(0, Math.round(region.centerX - width / 2));
  const top = Math.max(0, Math.round(region.centerY - height / 2));
  const right = Math.min(page.width, Math.round(region.centerX + width / 2));
  const bottom = Math.min(page.height, Math.round(region.centerY + height / 2));
  return {left, top, width: right - left, height: bottom - top};
}
