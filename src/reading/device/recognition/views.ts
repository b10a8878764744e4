import {getHeight} from '../ink/inkMap';
import {getAspectRatio} from '../ink/segments';
import type {Segment} from '../ink/segments';
import {getWidth} from '../layout/textBox';
import type {Span} from '../layout/textBox';
import {clampValue, computeSum} from '../../../util/statistics';
import type {Vector} from '../math/transform';

/** One way to scale text for the recognizer. */
export interface View {
  /** The height of a digit in the input. */
  digitHeightPx: number;
  /** The input width of a piece of text that is as wide as a digit is tall. */
  unitWidthPx: number;
}

/**
 * The first view reads every cell: tall, for the marks, and narrowed, which
 * saves time at no cost in accuracy. The others differ enough to err differently.
 */
export const DEFAULT_VIEWS: View[] = [
  {digitHeightPx: 33, unitWidthPx: 26},
  {digitHeightPx: 29, unitWidthPx: 33},
  {digitHeightPx: 23, unitWidthPx: 25},
];

/** Characters for each digit height of width, in type that is not condensed. */
const NORMAL_CHAR_DENSITY = 1.35;
const MIN_STRETCH = 0.85;
const MAX_STRETCH = 1.3;

/** The recognizer outputs one frame for this many input columns. */
export const FRAME_WIDTH_PX = 8;
/** On each side of a segment. */
const PADDING_PX = 12;
/** Bounds the output, which takes 26 kB a frame. */
const MAX_TEXT_WIDTH_PX = 4000;

/** The input columns, in whole frames, that hold one segment and its padding. */
export interface Slot extends Span {
  segment: Segment;
  /** Input pixels for each pixel of the segment's ink map. */
  scale: Vector;
}

/** Widens the views for condensed type, and narrows them for a typewriter's. */
export function adaptViews(charDensity: number): View[] {
  const stretch = clampValue(
    charDensity / NORMAL_CHAR_DENSITY,
    MIN_STRETCH,
    MAX_STRETCH,
  );
  return DEFAULT_VIEWS.map(view => ({
    ...view,
    unitWidthPx: stretch * view.unitWidthPx,
  }));
}

/** Places `segments` side by side in one input. */
export function allocateSlots(segments: Segment[], view: View): Slot[] {
  const unitCount = computeSum(segments.map(getAspectRatio));
  const unitWidthPx = Math.min(view.unitWidthPx, MAX_TEXT_WIDTH_PX / unitCount);
  let right = 0;
  return segments.map(segment => {
    const bandHeight = getHeight(segment.band);
    const scale = {
      x: unitWidthPx / bandHeight,
      y: view.digitHeightPx / bandHeight,
    };
    const widthPx = getWidth(segment) * scale.x + 2 * PADDING_PX;
    const left = right;
    right += FRAME_WIDTH_PX * Math.ceil(widthPx / FRAME_WIDTH_PX);
    return {left, right, segment, scale};
  });
}

export function convertToInkX(
  {left, segment, scale}: Slot,
  inputX: number,
): number {
  return segment.left + (inputX - left - PADDING_PX) / scale.x;
}

export function convertToInputX(
  {left, segment, scale}: Slot,
  inkX: number,
): number {
  return left + PADDING_PX + (inkX - segment.left) * scale.x;
}
