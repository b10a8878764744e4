import {computeBounds} from '../../src/geo/bounds';
import {measureDistanceM, measurePolygon} from '../../src/geo/geodesic';

const toRing = pairs => pairs.map(([lat, lng]) => ({lat, lng}));

const SURINAME_RING = toRing([
  [5.2, -55.2],
  [5.2, -55.19],
  [5.21, -55.19],
  [5.21, -55.2],
]);
const FIJI_RING = toRing([
  [-16.8, 179.99],
  [-16.8, -179.99],
  [-16.82, -179.99],
  [-16.82, 179.99],
]);

// Expected values are from PROJ's implementation of GeographicLib (pyproj.Geod).
describe('measurePolygon', () => {
  test.each([
    ['in Suriname', SURINAME_RING, 1225966.63, 4428.94],
    ['across the antimeridian', FIJI_RING, 4718519.68, 8690.39],
  ])('matches GeographicLib %s', (_name, ring, areaM2, perimeterM) => {
    expect(measurePolygon(ring)).toEqual({
      areaM2: expect.closeTo(areaM2, 1),
      perimeterM: expect.closeTo(perimeterM, 1),
    });
  });

  test('ignores the winding direction', () => {
    expect(measurePolygon([...SURINAME_RING].reverse()).areaM2).toBeCloseTo(
      measurePolygon(SURINAME_RING).areaM2,
    );
  });
});

test('measureDistanceM gives the length of one equatorial degree', () => {
  expect(measureDistanceM({lat: 0, lng: 0}, {lat: 0, lng: 1})).toBeCloseTo(
    111_319.49,
  );
});

test('computeBounds stays narrow across the antimeridian', () => {
  expect(computeBounds(FIJI_RING.slice(1))).toEqual([
    expect.closeTo(179.99),
    -16.82,
    expect.closeTo(180.01),
    -16.8,
  ]);
});
