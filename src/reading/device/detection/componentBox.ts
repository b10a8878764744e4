import type {TextBox} from '../layout/textBox';
import {computeMean} from '../../../util/statistics';
import type {Vector} from '../math/transform';
import type {Component} from './components';

/** Spacing of centerline points, in text heights: enough to follow a curled page. */
const CENTERLINE_STEP_HEIGHTS = 4;

/** `scale` is the size of one detector pixel in page pixels. */
export function convertToBox(columns: Component, scale: Vector): TextBox {
  const thickness = computeMean(columns.map(column => column.pixelCount));
  const pointCount = Math.ceil(
    columns.length / (CENTERLINE_STEP_HEIGHTS * thickness),
  );
  const step = columns.length / pointCount;
  const centerline = Array.from({length: pointCount}, (_, index) => {
    const segment = columns.slice(
      Math.round(index * step),
      Math.round((index + 1) * step),
    );
    return {
      x: computeMean(segment.map(column => column.x)) * scale.x,
      y: computeMean(segment.map(column => column.centerY)) * scale.y,
    };
  });
  const left = (columns[0].x - 0.5) * scale.x;
  return {
    left,
    right: left + columns.length * scale.x,
    height: thickness * scale.y,
    centerline,
  };
}
