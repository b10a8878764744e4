import {sampleLine} from '../../../src/reading/device/ink/sampleLine';

const ROW = [10, 20, 30, 40];
const image = {
  data: Uint8Array.from([...ROW, ...ROW, ...ROW]),
  width: 4,
  height: 3,
  bytesPerPixel: 1,
};

function sampleRow(fromX: number, y: number, count: number): number[] {
  const target = new Uint8Array(count);
  sampleLine(image, {x: fromX, y}, {x: fromX + count, y}, target);
  return [...target];
}

test('takes the pixel under each point', () => {
  expect(sampleRow(0.5, 1, 3)).toEqual([10, 20, 30]);
});

test('repeats the edge where a line leaves the image', () => {
  expect(sampleRow(-2, 1, 8)).toEqual([10, 10, 10, 20, 30, 40, 40, 40]);
});

test('repeats the edge for a line wholly outside the image', () => {
  expect(sampleRow(0, -5, 4)).toEqual(ROW);
});
