import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {fitCamera} from '../../src/map/camera';
import {buildClaimFeatures} from '../../src/map/features';
import {findClaimAt} from '../../src/map/hitTest';
import {selectVisibleLabels} from '../../src/map/labels';
import {normalizeRegion} from '../../src/map/region';
import {measureRuler} from '../../src/map/ruler';

const CENTER = {lat: 5.05, lng: -55.15};
const FIJI_CLAIM = buildTestClaim({
  points: buildRingPoints({center: {lat: -16.8, lng: 179.999}}),
});

describe('across the antimeridian', () => {
  test('the camera frames the claim', () => {
    expect(fitCamera(FIJI_CLAIM.points, {width: 390, height: 700})).toEqual({
      center: {lat: expect.closeTo(-16.8, 4), lng: expect.closeTo(179.999, 4)},
      zoom: expect.closeTo(14.1, 0),
    });
  });

  test('the outline does not span the world', () => {
    const longitudes = buildClaimFeatures(
      FIJI_CLAIM,
    )[0].geometry.coordinates[0].map(([lng]) => lng);

    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(
      0.01,
    );
  });

  test('a tap finds the claim', () => {
    expect(findClaimAt([FIJI_CLAIM], {lat: -16.8, lng: -179.999}, 16)).toBe(
      FIJI_CLAIM,
    );
  });

  test.each([[[179, -1, -179, 1]], [[-181, -1, -179, 1]]])(
    'the bounds %j are normalized',
    bounds => {
      expect(
        normalizeRegion({center: {lat: 0, lng: 180}, bounds}).bounds,
      ).toEqual([179, -1, 181, 1]);
    },
  );
});

describe('findClaimAt', () => {
  test('prefers the smaller of two nested claims', () => {
    const innerClaim = buildTestClaim();
    const outerClaim = buildTestClaim({
      points: buildRingPoints({radiusM: 5000}),
    });

    expect(findClaimAt([outerClaim, innerClaim], CENTER, 14)).toBe(innerClaim);
  });

  test('ignores the ground between markers', () => {
    expect(
      findClaimAt([buildTestClaim({kind: 'markers'})], CENTER, 14),
    ).toBeUndefined();
  });
});

describe('selectVisibleLabels', () => {
  const region = {center: CENTER, zoom: 12, bounds: [-55.2, 5, -55.1, 5.1]};
  const label = {id: 'a', text: '1', position: CENTER, state: 'normal'};

  test('keeps the doubtful one of two overlapping labels', () => {
    const doubtfulLabel = {...label, id: 'b', state: 'doubtful'};

    expect(selectVisibleLabels([label, doubtfulLabel], region)).toEqual([
      doubtfulLabel,
    ]);
  });

  test('omits a label outside the region', () => {
    expect(
      selectVisibleLabels(
        [{...label, position: {lat: 6, lng: -55.15}}],
        region,
      ),
    ).toEqual([]);
  });
});

test('measureRuler sums the geodesic segments', () => {
  expect(
    measureRuler([
      {lat: 0, lng: 0},
      {lat: 0, lng: 1},
      {lat: 1, lng: 1},
    ]),
  ).toEqual({
    segmentsM: [expect.closeTo(111_319.49), expect.closeTo(110_574.39)],
    totalM: expect.closeTo(221_893.88),
  });
});
