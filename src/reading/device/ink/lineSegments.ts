import {joinBoxes} from '../layout/lines';
import type {TextBox} from '../layout/textBox';
import type {PageSurface} from '../pageSource';
import {findSegments, MIN_BOX_GAP_HEIGHTS} from './segments';
import type {Segment} from './segments';

/** Ink within a word space of its map's edge probably continues beyond it. */
const OPEN_EDGE_PX = 9;
const EXTENSION_HEIGHTS = 6;
const MAX_EXTENSION_COUNT = 4;

/** Returns `box` itself unless its ink runs on past either of its margins. */
function extendBox(box: TextBox, segments: Segment[]): TextBox {
  const isOpenLeft = segments.some(({left}) => left < OPEN_EDGE_PX);
  const isOpenRight = segments.some(
    ({right, ink}) => right > ink.width - OPEN_EDGE_PX,
  );
  if (!isOpenLeft && !isOpenRight) {
    return box;
  }
  const extensionPx = EXTENSION_HEIGHTS * box.height;
  return {
    ...box,
    left: isOpenLeft ? box.left - extensionPx : box.left,
    right: isOpenRight ? box.right + extensionPx : box.right,
  };
}

/** Segments a line, following its ink through any stretch that the detector missed. */
export function findLineSegments(
  surface: PageSurface,
  boxes: TextBox[],
  extensionCount = 0,
): Segment[] {
  const segmentsByBox = boxes.map(box => findSegments(surface, box));
  const extendedBoxes = boxes.map((box, index) =>
    extendBox(box, segmentsByBox[index]),
  );
  const isComplete = extendedBoxes.every((box, index) => box === boxes[index]);
  if (isComplete || extensionCount === MAX_EXTENSION_COUNT) {
    return segmentsByBox.flat();
  }
  return findLineSegments(
    surface,
    joinBoxes(extendedBoxes, MIN_BOX_GAP_HEIGHTS),
    extensionCount + 1,
  );
}
