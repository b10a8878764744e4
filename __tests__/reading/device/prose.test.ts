import {
  findNumericExcerpt,
  isWorthRereading,
} from '../../../src/reading/device/prose';
import type {Cell} from '../../../src/reading/device/table/cell';

const PITCH_PX = 20;

/** Returns a cell with one square blob for each character of `text`. */
function createCell(text: string): Cell {
  const blobs = [...text].map((_, index) => ({
    left: index * PITCH_PX,
    right: (index + 1) * PITCH_PX,
  }));
  const digitBlobs = blobs.filter((_, index) => /\d/.test(text[index]));
  const digitSpan = {left: digitBlobs[0].left, right: digitBlobs.at(-1)!.right};
  return {
    left: 0,
    right: text.length * PITCH_PX,
    band: {top: 0, bottom: PITCH_PX},
    blobs,
    reading: {text, digitSpan},
  } as Cell;
}

test.each([
  'The corners are given in UTM zone 21 N',
  'Het terrein, groot ongeveer 1875 ha, ligt in het district',
  `thence to the point at latitude 6°24'12" North`,
  'thence to the post at easting 663.873 metres',
])('reads "%s" again', text => {
  expect(isWorthRereading(createCell(text))).toBe(true);
});

test('does not read a date again', () => {
  expect(isWorthRereading(createCell('Paramaribo, 7 maart 1997.'))).toBe(false);
});

test('excerpts the digits of a long line with their neighbours', () => {
  const text = 'Het terrein, groot ongeveer 1875 ha, ligt in het district';
  const {left, right} = findNumericExcerpt(createCell(text))!;
  expect(text.slice(left / PITCH_PX, right / PITCH_PX)).toBe('er 1875 ha');
});
