import {findLineSegments} from '../../../src/reading/device/ink/lineSegments';
import {createRotation} from '../../../src/reading/device/math/transform';

type Rectangle = [x: number, y: number, width: number, height: number];

const WIDTH_PX = 600;
const HEIGHT_PX = 100;

/** Returns digit-sized strokes at a pitch of 14 pixels. */
function listStrokes(left: number, count: number): Rectangle[] {
  return Array.from({length: count}, (_, index) => [
    left + 14 * index,
    40,
    8,
    20,
  ]);
}

/** Segments black `rectangles` of which the detector reported only x = 100 to 200. */
function segmentRectangles(rectangles: Rectangle[]) {
  const data = new Uint8Array(WIDTH_PX * HEIGHT_PX).fill(255);
  for (const [x, y, width, height] of rectangles) {
    for (let row = y; row < y + height; row++) {
      data.fill(0, row * WIDTH_PX + x, row * WIDTH_PX + x + width);
    }
  }
  const pixels = {data, width: WIDTH_PX, height: HEIGHT_PX, bytesPerPixel: 1};
  return findLineSegments({pixels, pixelsToPage: createRotation(0)}, [
    {left: 100, right: 200, height: 17, centerline: [{x: 150, y: 50}]},
  ]);
}

test('includes a hairline minus outside the detected box', () => {
  const [segment] = segmentRectangles([[86, 51, 8, 1], ...listStrokes(100, 7)]);
  expect(segment.blobs[0].kind).toBe('dash');
});

test('follows text far beyond the detected box', () => {
  const segments = segmentRectangles(listStrokes(100, 25));
  expect(segments.map(({box}) => [box.left, box.right])).toEqual([[100, 444]]);
});

test.each<[string, Rectangle]>([
  ['crosses the row', [146, 0, 2, 100]],
  ['ends at the border of the row', [146, 0, 2, 61]],
])('splits cells at a rule that %s', (_name, rule) => {
  const segments = segmentRectangles([
    ...listStrokes(100, 3),
    rule,
    ...listStrokes(158, 3),
  ]);
  expect(segments.map(segment => segment.blobs.length)).toEqual([3, 3]);
});
