/** @jest-environment ./__tests__/reading/device/onnxEnvironment.js */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createNodeDeviceReader} from '../../../dev/node/deviceReader';
import {createRotation} from '../../../src/reading/device/math/transform';
import type {Transcript} from '../../../src/reading/transcript';
import {
  COLUMN_XS,
  getRowCenterY,
  PAGE_HEIGHT_PX,
  printPage,
} from './printedPage';
import type {PrintOptions} from './printedPage';

const ROWS = [
  ['Point', 'Latitude', 'Longitude'],
  ['1', '-0.01274', `55°14'34.7"`],
  ['2', '0.02391', `55°13'03.1"`],
  ['3', '0.00853', `55°11'48.0"`],
  ['4', '-0.01960', `55°12'29.6"`],
];

const directory = mkdtempSync(path.join(tmpdir(), 'cornerpost-test-'));
const reader = createNodeDeviceReader();
afterAll(() => rmSync(directory, {recursive: true}));

async function readRows(
  options?: PrintOptions,
  rows = ROWS,
): Promise<Transcript> {
  return reader.read(await printPage(directory, rows, options));
}

function getTexts({lines}: Transcript): string[][] {
  return lines.map(line => line.cells.map(cell => cell.text));
}

function listDoubtfulRows({lines}: Transcript): number[] {
  return lines.flatMap((line, index) =>
    line.cells.some(cell => cell.isDoubtful) ? [index] : [],
  );
}

function coverRow(
  rowIndex: number,
  x: number,
  width: number,
  style: string,
): string {
  return `<rect x="${x}" y="${getRowCenterY(rowIndex) - 16}" width="${width}" height="32" ${style}/>`;
}

test('reads a clean table with no doubt', async () => {
  const transcript = await readRows();
  expect(getTexts(transcript)).toEqual(ROWS);
  expect(listDoubtfulRows(transcript)).toEqual([]);
  expect(transcript.isBlurred).toBe(false);
});

test.each([4, 30, 90, 180, 270])(
  'reads and locates the rows of a page turned by %d degrees',
  async rotationDeg => {
    const page = await printPage(directory, ROWS, {rotationDeg});
    const transcript = await reader.read(page);
    expect(getTexts(transcript)).toEqual(ROWS);

    const region = transcript.lines[4].region!;
    const unturnedCenter = createRotation((rotationDeg * Math.PI) / 180).apply({
      x: region.centerX - page.width / 2,
      y: region.centerY - page.height / 2,
    });
    const errorPx = unturnedCenter.y + PAGE_HEIGHT_PX / 2 - getRowCenterY(4);
    const errorDeg = ((region.rotationDeg - rotationDeg + 540) % 360) - 180;
    expect(Math.abs(errorPx)).toBeLessThan(4);
    expect(Math.abs(errorDeg)).toBeLessThan(1);
  },
);

test('does not read a vertical rule as a digit', async () => {
  const overlay = COLUMN_XS.map(
    x => `<rect x="${x - 12}" y="60" width="2" height="300"/>`,
  ).join('');
  expect(getTexts(await readRows({overlay}))).toEqual(ROWS);
});

test('reads short symmetric cells', async () => {
  const rows = [
    ['1', '00', '47.25'],
    ['2', '00', '13.50'],
    ['3', '00', '29.75'],
  ];
  expect(getTexts(await readRows({}, rows))).toEqual(rows);
});

test('does not read a heading of lone marks as digits', async () => {
  const rows = [
    ['No.', '°', '"'],
    ['1', '115', '47.25'],
    ['2', '114', '13.50'],
    ['3', '116', '29.75'],
  ];
  const [heading] = getTexts(await readRows({}, rows));
  expect(heading.join('')).toMatch(/^No\D*$/);
});

test('reads a faded last row', async () => {
  const overlay = coverRow(4, 0, 1600, 'fill="white" opacity="0.82"');
  expect(getTexts(await readRows({overlay}))).toEqual(ROWS);
});

test('keeps a blotted last row, as doubtful', async () => {
  const overlay = [20, 150, 190]
    .map((width, index) => coverRow(4, COLUMN_XS[index], width, 'fill="#333"'))
    .join('');
  expect(listDoubtfulRows(await readRows({overlay}))).toEqual([4]);
});

test('doubts a row whose last digits are erased', async () => {
  const overlay = coverRow(2, COLUMN_XS[2] + 118, 200, 'fill="white"');
  expect(listDoubtfulRows(await readRows({overlay}))).toEqual([2]);
});

test('doubts a row with an erased cell', async () => {
  const overlay = coverRow(3, COLUMN_XS[1], 200, 'fill="white"');
  expect(listDoubtfulRows(await readRows({overlay}))).toEqual([3]);
});

test('doubts the cells that the edge of the photo cuts off', async () => {
  const overlay = [1, 2, 3, 4]
    .map(
      row =>
        `<text x="1505" y="${getRowCenterY(row)}" dy="0.36em">55.12${row}45</text>`,
    )
    .join('');
  expect(listDoubtfulRows(await readRows({overlay}))).toEqual([1, 2, 3, 4]);
});

test('reads white headings on a dark band', async () => {
  const overlay =
    '<rect x="280" y="65" width="1000" height="50" fill="white" style="mix-blend-mode:difference"/>';
  expect(getTexts(await readRows({overlay}))).toEqual(ROWS);
});

test('reads a long line of a sideways page to its end', async () => {
  const title =
    'The corners of this licence are given in metres in UTM zone 21';
  const [[text]] = getTexts(await readRows({rotationDeg: 90}, [[title]]));
  expect(text).toMatch(/^The.*21$/);
});

test('reports a blurred page', async () => {
  expect((await readRows({blurSigmaPx: 3.5})).isBlurred).toBe(true);
});

test('reports progress that rises from 0 to 1', async () => {
  const fractions: number[] = [];
  await reader.read(await printPage(directory, ROWS), {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(new Set(fractions).size).toBeGreaterThan(ROWS.length);
});
