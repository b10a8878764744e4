import type {LatLng} from '../geo/types';
import {fitCamera} from './camera';
import {computeScreenOffset} from './projection';
import type {ScreenOffset} from './projection';

const MAX_OUTLINE_POINT_COUNT = 64;

/** Projects an even sample of `points` into a square of `sizePt`, for a thumbnail. */
export function projectOutline(
  points: readonly LatLng[],
  sizePt: number,
): ScreenOffset[] {
  const step = Math.ceil(points.length / MAX_OUTLINE_POINT_COUNT);
  const sample = points.filter((_point, index) => index % step === 0);
  const {center, zoom} = fitCamera(sample, {width: sizePt, height: sizePt});
  return sample
    .map(point => computeScreenOffset(point, center, zoom))
    .map(({x, y}) => ({x: x + sizePt / 2, y: y + sizePt / 2}));
}
