import fc from 'fast-check';
import {
  DEFAULT_CHOICES,
  deriveCorners,
  findGeometryWarnings,
} from '../../src/coordinates';
import {findCrossing} from '../../src/coordinates/warnings/findCrossing';
import type {PlanePoint} from '../../src/coordinates/warnings/findCrossing';
import {
  deriveText,
  formatRows,
  getWarningKinds,
  HEADING,
  pastePages,
  PROPERTY_OPTIONS,
  SQUARE_DECIMALS,
  SQUARE_TABLE,
} from './support';

const formatTable = (corners: string[][]) =>
  `${HEADING}\n${formatRows('{n}\t{lat}\t{lng}', corners)}`;
const BOW_TIE = formatTable([0, 1, 3, 2].map(index => SQUARE_DECIMALS[index]));

test('an outlier is named, and recorded on its point', () => {
  const {warnings, points} = deriveText(
    SQUARE_TABLE.replace('3\t5.21', '3\t6.21'),
  );
  expect(warnings).toMatchObject([{kind: 'outlier', rowLabel: '3'}]);
  expect(points[2].warning).toBe('outlier');
});

test('a large claim gets one warning with no row', () => {
  const points = [
    [5, -55],
    [5, -54],
    [6, -54],
    [6, -55],
  ].map(([lat, lng]) => ({lat, lng}));
  expect(findGeometryWarnings(points, 'polygon')).toEqual([
    {kind: 'outlier', distanceM: expect.any(Number)},
  ]);
});

test('a claim across the antimeridian gets no warning', () => {
  const points = [
    [-16.8, 179.99],
    [-16.8, -179.99],
    [-16.82, -179.99],
    [-16.82, 179.99],
  ].map(([lat, lng]) => ({lat, lng}));
  expect(findGeometryWarnings(points, 'polygon')).toEqual([]);
});

test('a crossing names both sides', () => {
  expect(deriveText(BOW_TIE).warnings).toMatchObject([
    {kind: 'crossing', rowLabel: '2', otherRowLabel: '4'},
  ]);
});

test('markers cannot cross', () => {
  expect(
    deriveCorners(pastePages(BOW_TIE), DEFAULT_CHOICES, 'markers').warnings,
  ).toEqual([]);
});

test.each([
  ['gap', SQUARE_TABLE.replace('\n4', '\n5')],
  ['repeatedLabel', SQUARE_TABLE.replace('\n4', '\n3')],
  ['area', `Area: 130 ha\n${SQUARE_TABLE}`],
  ['count', `Bounded by 5 corners.\n${SQUARE_TABLE}`],
  ['duplicate', `${SQUARE_TABLE}\n5\t5.2100\t-55.2000`],
  [
    'noArea',
    formatTable([
      ['5.20', '-55.20'],
      ['5.21', '-55.21'],
      ['5.22', '-55.22'],
    ]),
  ],
  ['grads', `Coordonnées en grades\n${SQUARE_TABLE}`],
  ['doubt', `50 34' 51"N 70 02' 48"E`],
  ['notation', 'In graden en minuten\nPunt  N.B.  W.L.\nA  4.41  55.22'],
  ['hemisphere', 'Uganda\nA-0.60636, 31.65759\nB-0.60547, 31.67710'],
  ['datum', `Referidas a Córrego Alegre\n${SQUARE_TABLE}`],
  ['sea', '5.2000, 55.2000'],
  ['axisOrder', 'Sample\tAu\tCu\nA\t1.08\t20.12\nB\t1.29\t20.10'],
  ['hemisphere', `1\t0°00'20"N\t36°E\n2\t0°00'30"\t36°E`],
  [
    'notation',
    `云南\n${formatTable([
      ['25.1015', '102.1030'],
      ['25.1145', '102.1200'],
    ])}`,
  ],
])('raises the %s warning', (kind, text) => {
  expect(getWarningKinds(deriveText(text))).toEqual([kind]);
});

test.each([
  ['groot ongeveer 1 226 ha', 12_260_000],
  ['Área (ha): 122,60', 1_226_000],
  ['1.23 km²', 1_230_000],
  ['面积：1.23平方公里', 1_230_000],
  ['100 acres', 404_686],
])('reads the stated area "%s"', (text, areaM2) => {
  expect(pastePages(text).facts.areas).toMatchObject([
    {areaM2: expect.closeTo(areaM2, 0)},
  ]);
});

test.each([
  '126 ha',
  '1 km2',
  'not exceeding 500 ha',
  'Licence 12 has been granted',
])('"%s" does not contradict 122.6 ha', text => {
  expect(deriveText(`${text}\n${SQUARE_TABLE}`).warnings).toEqual([]);
});

describe('findCrossing', () => {
  const getTurn = (a: PlanePoint, b: PlanePoint, c: PlanePoint) =>
    Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
  const isInsideEdge = (a: PlanePoint, b: PlanePoint, c: PlanePoint) =>
    getTurn(a, b, c) === 0 &&
    (c.x - a.x) * (c.x - b.x) + (c.y - a.y) * (c.y - b.y) < 0;

  function hasCrossingByBruteForce(ring: PlanePoint[]): boolean {
    const edges = ring.map((point, index) => [
      point,
      ring[(index + 1) % ring.length],
    ]);
    return edges.some(([a, b]) =>
      edges.some(
        ([c, d]) =>
          isInsideEdge(a, b, c) ||
          (getTurn(a, b, c) * getTurn(a, b, d) < 0 &&
            getTurn(c, d, a) * getTurn(c, d, b) < 0),
      ),
    );
  }

  test('agrees with a comparison of every two edges', () => {
    const point = fc.record({x: fc.nat(5), y: fc.nat(5)});
    const ring = fc.uniqueArray(point, {
      minLength: 3,
      maxLength: 8,
      selector: ({x, y}) => `${x},${y}`,
    });
    fc.assert(
      fc.property(ring, points => {
        expect(findCrossing(points) !== null).toBe(
          hasCrossingByBruteForce(points),
        );
      }),
      {...PROPERTY_OPTIONS, numRuns: 10_000},
    );
  });
});
