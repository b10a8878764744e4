import {
  deriveText,
  expectCleanSquare,
  formatRows,
  getPositions,
  getWarningKinds,
  HEADING,
  SQUARE_DMS,
} from './support';

/** In Suriname an easting and a northing are both valid in either order. */
const GRID_ROWS = [
  ['A', '690124', '558737'],
  ['B', '690512', '558840'],
  ['C', '690942', '558677'],
  ['D', '690997', '558082'],
  ['E', '690699', '557855'],
  ['F', '690278', '557819'],
];

function formatGridTable(lastColumn: string[], separator: string): string {
  const lines = [['Punt', 'X', 'Y'], ...GRID_ROWS].map((cells, index) =>
    [...cells, lastColumn[index] ?? ''].join(separator),
  );
  return ['Suriname, UTM 21N', ...lines].join('\n');
}

describe.each([
  ['tabs', '\t'],
  ['single spaces', ' '],
])('a table separated by %s', (_name, separator) => {
  const expectedPositions = getPositions(
    deriveText(formatGridTable([], separator)),
  );

  test.each(['Zijde A-B B-C C-D D-E E-F F-A', 'Naar B C D E F A'])(
    'takes no easting letter from the column "%s"',
    column => {
      const derivation = deriveText(
        formatGridTable(column.split(' '), separator),
      );
      expect(getPositions(derivation)).toEqual(expectedPositions);
      expect(derivation.warnings).toEqual([]);
    },
  );

  test('is not swapped by a letter after one row', () => {
    const derivation = deriveText(formatGridTable(['', '', 'E'], separator));
    expect(getPositions(derivation)[0]).toEqual(expectedPositions[0]);
    expect(getWarningKinds(derivation)).toContain('outlier');
  });
});

test.each([
  ['Bearing', `S 2{n}°41' W`],
  ['Angle', `9{n}°10'20"`],
  ['Adjoining', 'Lot 1{n}7/22'],
  ['Remarks', 'South bank'],
])('ignores a column headed %s', (heading, cell) => {
  const rows = formatRows(`{n}\t${cell}\t{lat}\t{lng}`, SQUARE_DMS);
  expectCleanSquare(
    deriveText(`Point\t${heading}\tLatitude N\tLongitude W\n${rows}`),
  );
});

test('keeps hemisphere letters that stand under the next heading', () => {
  const rows = formatRows('{n}\t{lat} N\t{lng}\tW', SQUARE_DMS);
  expectCleanSquare(deriveText(`${HEADING}\tRemarks\n${rows}`));
});

test('keeps the minutes and seconds that stand under later headings', () => {
  const rows = formatRows('{n}\t{lat}N\t{lng}W', SQUARE_DMS).replace(
    /[°'"]/g,
    '\t',
  );
  expectCleanSquare(
    deriveText(`${HEADING}\tElevation\tDate\tRemarks\n${rows}`),
  );
});

test('reads a datum from the remarks', () => {
  const rows = formatRows('{n}\t{lat}\t{lng}\tdatum Zanderij');
  expect(deriveText(`${HEADING}\tRemarks\n${rows}`).fixes).toMatchObject([
    {kind: 'datum'},
  ]);
});

test('labels a position by the corner that its side runs to', () => {
  const text =
    'Start: P1  5.2000  -55.2000\nFrom\tTo\tLatitude\tLongitude\nP1\tP2\t5.2000\t-55.1900';
  expect(deriveText(text).rows.map(row => row.label)).toEqual(['P1', 'P2']);
});

test.each([
  'Punt Zijde Hoogte Noord Oost Afstand Hoek',
  'S/N SIDE HEIGHT NORTH EAST DISTANCE ANGLE',
  'S/N N E',
])('takes the axis order from "%s"', heading => {
  const text = `UTM 21N\n${heading}\n1 558737 690124`;
  expect(deriveText(text).corners[0].axes).toEqual(['northing', 'easting']);
});

test('does not transpose rows that start with compass directions', () => {
  const rows = ['W', 'N', 'NE', 'SE'].map((direction, index) =>
    [direction, '11.03.2021', '982.40', ...SQUARE_DMS[index]].join('\t'),
  );
  const text = ['Course\tDate\tDistance\tLat N\tLon W', ...rows].join('\n');
  expect(deriveText(text).rows).toHaveLength(4);
});

test.each([
  ['V1\t11.5000\t7.2000 W', [11.5, -7.2]],
  ['R-1\t26.1000\t13.8000 S', [-13.8, 26.1]],
])('keeps the only hemisphere letter of %j', (text, expectedPosition) => {
  expect(getPositions(deriveText(text))).toEqual([expectedPosition]);
});
