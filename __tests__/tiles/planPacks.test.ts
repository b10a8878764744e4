import fc from 'fast-check';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {measureBox} from '../../src/tiles/geometry/boxes';
import {computeClaimCentroid} from '../../src/tiles/geometry/claimGeometry';
import {listViewTiles} from '../../src/tiles/geometry/viewTiles';
import {buildPack, listPackTiles} from '../../src/tiles/pack';
import {
  isSameArea,
  planAreaPack,
  planClaimPack,
  planRoutePack,
} from '../../src/tiles/planPacks';
import {getTilePath} from '../../src/tiles/tilePaths';
import {buildView, CLAIM_CENTER, getTileAt, USER_POSITION} from './support';

describe('planClaimPack', () => {
  test('covers the bounding box plus 10%', () => {
    const {widthM, heightM} = measureBox(
      planClaimPack(buildTestClaim(), 18).bbox,
    );
    expect([widthM, heightM].map(Math.round)).toEqual([1100, 1100]);
  });

  test.each([
    ['Suriname', CLAIM_CENTER],
    ['the antimeridian', {lat: -16.8, lng: 180}],
    ['Svalbard', {lat: 78.2, lng: 15.6}],
  ])('has every corner from zoom 0 to 18 at %s', (_name, center) => {
    const points = buildRingPoints({center});
    const expectedTiles = points.flatMap(point =>
      Array.from({length: 19}, (_, z) => getTileAt(point, z)),
    );
    expect(listPackTiles(planClaimPack(buildTestClaim({points}), 18))).toEqual(
      expect.arrayContaining(expectedTiles),
    );
  });

  test('gives a single marker a 500 m box', () => {
    const points = buildRingPoints({cornerCount: 1});
    const {bbox} = planClaimPack(buildTestClaim({kind: 'markers', points}), 18);
    expect(measureBox(bbox).widthM).toBeCloseTo(500, 0);
  });

  test.each([
    [250, 18],
    [320, 17],
    [5000, 15],
  ])('a claim of %d km² stops at zoom %d', (areaKm2, expectedZoom) => {
    const points = buildRingPoints({radiusM: 1000 * Math.sqrt(areaKm2 / 2)});
    expect(planClaimPack(buildTestClaim({points}), 18).maxZoom).toBe(
      expectedZoom,
    );
  });

  test.each([
    [14, 14],
    [22, 18],
  ])('a provider limit of %d gives zoom %d', (providerMaxZoom, expected) => {
    expect(planClaimPack(buildTestClaim(), providerMaxZoom).maxZoom).toBe(
      expected,
    );
  });
});

describe('planAreaPack', () => {
  const viewArbitrary = fc
    .record({
      center: fc.record({
        lat: fc.integer({min: -85, max: 85}),
        lng: fc.constantFrom(-180, -55.15, 0, 179.999),
      }),
      zoom: fc.nat(200).map(tenths => tenths / 10),
      bearingDeg: fc.nat(359),
      pitchDeg: fc.constantFrom(0, 55),
    })
    .map(buildView);

  function assertForAllViews(assertView) {
    const property = fc.property(viewArbitrary, view =>
      assertView(view, Math.ceil(view.zoom) + 1),
    );
    fc.assert(property, {seed: 1, numRuns: 300});
  }

  test('includes every tile that the view draws', () =>
    assertForAllViews((view, maxZoom) => {
      const paths = listPackTiles(planAreaPack(view, maxZoom)).map(getTilePath);
      const viewPaths = listViewTiles(view, maxZoom).map(getTilePath);
      expect(viewPaths.filter(path => !paths.includes(path))).toEqual([]);
    }));

  test('counts exactly the distinct tiles that it lists', () =>
    assertForAllViews((view, maxZoom) => {
      const plan = planAreaPack(view, maxZoom);
      const paths = listPackTiles(plan).map(getTilePath);
      expect(paths).toHaveLength(plan.tileCount);
      expect(new Set(paths).size).toBe(plan.tileCount);
    }));

  test('counts the whole world without listing it', () => {
    const view = buildView({zoom: 0, size: {width: 900, height: 900}});
    expect(planAreaPack(view, 18).tileCount).toBe((4 ** 19 - 1) / 3);
  });

  test('a plan over 20,000 tiles cannot become a pack', () => {
    const plan = planAreaPack(buildView({zoom: 9}), 18);
    expect(() => buildPack(plan, 1)).toThrow('tileCount');
  });
});

test.each([
  [18, {minZoom: 10, maxZoom: 15}],
  [13, {minZoom: 10, maxZoom: 13}],
  [8, {minZoom: 8, maxZoom: 8}],
])(
  'a route under a provider limit of %d has %j',
  (providerMaxZoom, expected) => {
    const route = {path: [USER_POSITION, CLAIM_CENTER], routeMode: 'straight'};
    expect(planRoutePack('claim-id', route, providerMaxZoom)).toMatchObject(
      expected,
    );
  },
);

test.each([
  ['a triangle', 'polygon', '0,0 0,3 3,0', [1, 1]],
  ['a square with a crowded edge', 'polygon', '0,0 0,1 0,2 2,2 2,0', [1, 1]],
  [
    'a ring on the antimeridian',
    'polygon',
    '0,179.5 0,-177.5 3,179.5',
    [1, -179.5],
  ],
  ['a ring of zero area', 'polygon', '0,0 2,2 0,2 2,0', [1, 1]],
  ['markers', 'markers', '0,0 0,4 2,0', [1, 2]],
])('the centroid of %s', (_name, kind, pairs, [lat, lng]) => {
  const points = pairs
    .split(' ')
    .map(pair => pair.split(',').map(Number))
    .map(pair => ({lat: pair[0], lng: pair[1]}));
  expect(computeClaimCentroid({kind, points})).toEqual({
    lat: expect.closeTo(lat),
    lng: expect.closeTo(lng),
  });
});

describe('isSameArea', () => {
  const pack = planAreaPack(buildView(), 18);

  test('ignores a relayout that adds no tile', () => {
    const view = buildView({size: {width: 390, height: 782}});
    expect(isSameArea(pack, planAreaPack(view, 18))).toBe(true);
  });

  test('is false once the frame needs another tile', () => {
    const view = buildView({size: {width: 390, height: 1040}});
    expect(isSameArea(pack, planAreaPack(view, 18))).toBe(false);
  });
});
