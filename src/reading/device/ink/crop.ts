import {getCenterlinePoint, getWidth} from '../layout/textBox';
import type {TextBox} from '../layout/textBox';
import type {Vector} from '../math/transform';
import type {PageSurface} from '../pageSource';
import type {ImageSize} from '../runtime';
import {sampleLine} from './sampleLine';

/** A straightened piece of the page, one byte a pixel. */
export interface Crop extends ImageSize {
  data: Uint8Array;
}

/** The warp is evaluated once in this many columns, and is linear in between. */
const TILE_WIDTH_PX = 128;

function interpolatePoints(from: Vector, to: Vector, weight: number): Vector {
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
  };
}

/** Resamples `box` along its centerline to `size`. */
export function sampleCrop(
  {pixels, pixelsToPage}: PageSurface,
  box: TextBox,
  size: ImageSize,
): Crop {
  function locateEdge(column: number, side: -1 | 1): Vector {
    const x = box.left + (getWidth(box) * (column + 0.5)) / size.width;
    const y = getCenterlinePoint(box, x).y + (side * box.height) / 2;
    return pixelsToPage.invert({x, y});
  }

  const {width, height} = size;
  const data = new Uint8Array(width * height);
  let [topLeft, bottomLeft] = [locateEdge(0, -1), locateEdge(0, 1)];
  for (let left = 0; left < width; left += TILE_WIDTH_PX) {
    const right = Math.min(left + TILE_WIDTH_PX, width);
    const [topRight, bottomRight] = [
      locateEdge(right, -1),
      locateEdge(right, 1),
    ];
    for (let row = 0; row < height; row++) {
      const weight = (row + 0.5) / height;
      sampleLine(
        pixels,
        interpolatePoints(topLeft, bottomLeft, weight),
        interpolatePoints(topRight, bottomRight, weight),
        data.subarray(row * width + left, row * width + right),
      );
    }
    [topLeft, bottomLeft] = [topRight, bottomRight];
  }
  return {data, width, height};
}
