import {
  arrangeLines,
  groupIntoLines,
} from '../../../src/reading/device/layout/lines';
import {flattenPage} from '../../../src/reading/device/layout/pageLayout';
import {getCenterX} from '../../../src/reading/device/layout/textBox';
import type {TextBox} from '../../../src/reading/device/layout/textBox';
import {createRotation} from '../../../src/reading/device/math/transform';
import type {Vector} from '../../../src/reading/device/math/transform';

const ROW_COUNT = 20;
const ROW_PITCH_PX = 44;
const COLUMN_XS = [200, 700, 1200];

/** Returns the lines of a table that was photographed through `distortPoint`. */
function flattenTable(distortPoint: (point: Vector) => Vector): TextBox[][] {
  const boxes = Array.from({length: ROW_COUNT}).flatMap((_, rowIndex) =>
    COLUMN_XS.map(x => {
      const centerline = [-70, 0, 70].map(offset =>
        distortPoint({x: x + offset, y: rowIndex * ROW_PITCH_PX}),
      );
      return {
        left: centerline[0].x - 35,
        right: centerline[2].x + 35,
        height: 18,
        centerline,
      };
    }),
  );
  return groupIntoLines(
    flattenPage({boxes, imageToPage: createRotation(0)}).boxes,
  );
}

describe.each<[string, (point: Vector) => Vector]>([
  ['skew', createRotation(0.1).apply],
  ['perspective', ({x, y}) => ({x: x + 0.05 * y, y: y * (1 + x / 12_000)})],
  ['curl', ({x, y}) => ({x, y: y + 14 * Math.sin(x / 300)})],
])('a table with %s', (_name, distortPoint) => {
  test('keeps every row whole', () => {
    const cellCounts = flattenTable(distortPoint).map(line => line.length);
    expect(cellCounts).toEqual(new Array(ROW_COUNT).fill(COLUMN_XS.length));
  });

  test('has vertical columns', () => {
    const xs = flattenTable(distortPoint).map(line => getCenterX(line[0]));
    expect(Math.max(...xs) - Math.min(...xs)).toBeLessThan(5);
  });
});

test('gives each row its part of a box that spans several rows', () => {
  const createBox = (left: number, y: number, height: number) => ({
    left,
    right: left + 30,
    height,
    centerline: [{x: left + 15, y}],
  });
  const cells = [0, 32, 64].map(y => createBox(300, y, 18));
  const lines = arrangeLines([createBox(0, 32, 82), ...cells], 3);
  expect(lines.map(line => line.map(box => box.centerline[0].y))).toEqual([
    [0, 0],
    [32, 32],
    [64, 64],
  ]);
});
