import {tileToBBOX} from '@mapbox/tilebelt';
import fc from 'fast-check';
import {unwrapLongitude} from '../../src/geo/bounds';
import {computeDestination, measureDistanceM} from '../../src/geo/geodesic';
import {projectLatitude, unprojectLatitude} from '../../src/map/projection';
import {listCorridorTiles} from '../../src/tiles/geometry/corridorTiles';
import {getTilePath} from '../../src/tiles/tilePaths';
import {CLAIM_CENTER, getTileAt, USER_POSITION} from './support';

const ROUTE_ZOOMS = [10, 11, 12, 13, 14, 15];

/** Uniform, whereas most values of fc.double are close to 0. */
function generateNumber(min, max) {
  return fc.integer({min: min * 1e4, max: max * 1e4}).map(value => value / 1e4);
}

const pathArbitrary = fc
  .record({
    lat: generateNumber(-75, 75),
    lng: fc.oneof(generateNumber(-180, 180), generateNumber(179.5, 180)),
    legs: fc.array(
      fc.tuple(generateNumber(0, 360), fc.oneof(fc.nat(500), fc.nat(100_000))),
      {minLength: 1, maxLength: 6},
    ),
  })
  .map(({lat, lng, legs}) => {
    const path = [{lat, lng}];
    for (const [bearingDeg, distanceM] of legs) {
      path.push(computeDestination(path.at(-1), bearingDeg, distanceM));
    }
    return path;
  });

/** Samples the line that is straight on the map, including both ends. */
function sampleSegment(from, to, stepCount) {
  const [startY, endY] = [from.lat, to.lat].map(projectLatitude);
  return Array.from({length: stepCount + 1}, (_, step) => ({
    lat: unprojectLatitude(startY + ((endY - startY) * step) / stepCount),
    lng: from.lng + (unwrapLongitude(to.lng - from.lng, 0) * step) / stepCount,
  }));
}

test('every point within 1 km of a route has its tile at each zoom', () => {
  const property = fc.property(
    pathArbitrary,
    generateNumber(0, 90),
    fc.oneof(fc.constant(1000), fc.nat(1000)),
    (path, bearingDeg, distanceM) => {
      const tilePaths = new Set(
        listCorridorTiles(path, 10, 15).map(getTilePath),
      );
      const missingTiles = path
        .slice(1)
        .flatMap((to, index) => sampleSegment(path[index], to, 20))
        .flatMap(point =>
          [0, 90, 180, 270].map(turnDeg =>
            computeDestination(point, bearingDeg + turnDeg, distanceM),
          ),
        )
        .flatMap(point => ROUTE_ZOOMS.map(z => getTileAt(point, z)))
        .filter(tile => !tilePaths.has(getTilePath(tile)));
      expect(missingTiles).toEqual([]);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 300});
});

test('no tile of a corridor is much more than 1 km from the route', () => {
  const samples = sampleSegment(USER_POSITION, CLAIM_CENTER, 200);
  const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

  const distancesM = listCorridorTiles(
    [USER_POSITION, CLAIM_CENTER],
    15,
    15,
  ).map(({x, y, z}) => {
    const [west, south, east, north] = tileToBBOX([x, y, z]);
    const measureToTileM = point =>
      measureDistanceM(point, {
        lat: clampValue(point.lat, south, north),
        lng: clampValue(point.lng, west, east),
      });
    return Math.min(...samples.map(measureToTileM));
  });

  expect(Math.max(...distancesM)).toBeLessThan(1020);
});

test('a route across the antimeridian takes the short way', () => {
  const path = [
    {lat: -16.8, lng: 179.99},
    {lat: -16.8, lng: -179.99},
  ];
  const columns = listCorridorTiles(path, 10, 10).map(({x}) => x);
  expect(new Set(columns)).toEqual(new Set([1023, 0]));
});

test('a route that doubles back lists each tile once', () => {
  const oneWayPath = [USER_POSITION, CLAIM_CENTER];
  expect(listCorridorTiles([...oneWayPath, USER_POSITION], 10, 15)).toEqual(
    listCorridorTiles(oneWayPath, 10, 15),
  );
});
