import {startLoopbackServer} from '../../dev/node/loopbackServer';
import {computeDestination} from '../../src/geo/geodesic';
import {toLngLat} from '../../src/map/camera';
import {listPackTiles} from '../../src/tiles/pack';
import {planRoutePack} from '../../src/tiles/planPacks';
import {findRoute, measureLastLegM} from '../../src/tiles/routing/findRoute';
import {createOsrmRouter} from '../../src/tiles/routing/osrmRouter';
import {closeAfterTest, getTileAt, sendStatus} from './support';

const from = {lat: 5.85, lng: -55.2};
const to = {lat: 4.5, lng: -55};
const roadEnd = computeDestination(to, 270, 40_000);
const road = [{lat: 5.8, lng: -55.3}, roadEnd];
const {signal} = new AbortController();

function buildBody(coordinates = road.map(toLngLat)) {
  const geometry = {type: 'LineString', coordinates};
  return JSON.stringify({code: 'Ok', routes: [{geometry}]});
}

async function findRouteOverHttp(sendResponse, timeoutMs?) {
  const server = closeAfterTest(
    await startLoopbackServer((_request, response) => sendResponse(response)),
  );
  const router = createOsrmRouter(`${server.url}/osrm/`);
  return findRoute(router, {from, to, signal, timeoutMs});
}

test('requests the full GeoJSON geometry, longitude first', async () => {
  const sendResponse = jest.fn(response => response.end(buildBody()));
  await findRouteOverHttp(sendResponse);
  expect(sendResponse.mock.calls[0][0].req.url).toBe(
    '/osrm/route/v1/driving/-55.200000,5.850000;-55.000000,4.500000?overview=full&geometries=geojson',
  );
});

describe('a road that ends 40 km short', () => {
  const findShortRoute = () =>
    findRouteOverHttp(response => response.end(buildBody()));

  test('is joined to the user and to the claim', async () => {
    expect(await findShortRoute()).toEqual({
      routeMode: 'driving',
      path: [from, ...road, to],
    });
  });

  test('has tiles along the whole last leg', async () => {
    const plan = planRoutePack('claim-id', await findShortRoute(), 18);
    const legTiles = Array.from({length: 41}, (_, distanceKm) =>
      getTileAt(computeDestination(to, 270, distanceKm * 1000), 15),
    );
    expect(listPackTiles(plan)).toEqual(expect.arrayContaining(legTiles));
  });

  test('reports the length of the last leg', async () => {
    const plan = planRoutePack('claim-id', await findShortRoute(), 18);
    expect(measureLastLegM(plan)).toBeCloseTo(40_000);
  });
});

const straightRoute = {routeMode: 'straight', path: [from, to]};

test.each([
  ['NoRoute', response => response.writeHead(400).end('{"code":"NoRoute"}')],
  ['404', sendStatus(404)],
  ['429', sendStatus(429)],
  ['500', sendStatus(500)],
  ['HTML with 200', response => response.end('<html>Wi-Fi login</html>')],
  [
    'a body cut halfway',
    response =>
      response.write(buildBody().slice(0, 60), () => response.destroy()),
  ],
  ['no routes', response => response.end('{"code":"Ok","routes":[]}')],
  ['an empty line', response => response.end(buildBody([]))],
  [
    'an invalid latitude',
    response =>
      response.end(
        buildBody([
          [5, 95],
          [5, 96],
        ]),
      ),
  ],
])('%s gives the straight line', async (_name, sendResponse) => {
  expect(await findRouteOverHttp(sendResponse)).toEqual(straightRoute);
});

test('a hang gives the straight line', async () => {
  expect(await findRouteOverHttp(() => {}, 200)).toEqual(straightRoute);
});

test('the default timeout is 15 s', async () => {
  jest.useFakeTimers({now: 0});
  const router = {route: () => new Promise(() => {})};
  await Promise.all([
    findRoute(router, {from, to, signal}),
    jest.runAllTimersAsync(),
  ]);
  const elapsedMs = Date.now();
  jest.useRealTimers();
  expect(elapsedMs).toBe(15_000);
});

test('the host shown to the user omits the path of the URL', () => {
  expect(createOsrmRouter('https://routes.example/key/abc').host).toBe(
    'routes.example',
  );
});
