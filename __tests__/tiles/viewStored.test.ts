import {enqueuePacks} from '../../src/redux/packDownloads';
import {checkViewStored} from '../../src/redux/packVerification';
import {getDrawnZoom, listViewTiles} from '../../src/tiles/geometry/viewTiles';
import {planAreaPack} from '../../src/tiles/planPacks';
import {startTestStore} from '../support/testStore';
import {
  buildView,
  createTileDevice,
  stallDownload,
  waitForTileLock,
  waitUntilIdle,
} from './support';

async function downloadView(view) {
  const store = await startTestStore((await createTileDevice()).services);
  await store.dispatch(enqueuePacks([planAreaPack(view, 18)]));
  await waitUntilIdle(store);
  return store;
}

test.each([
  [13.49, 14],
  [13.5, 15],
  [20, 18],
  [-2, 0],
])('camera zoom %d draws tiles of zoom %d', (cameraZoom, expected) => {
  expect(getDrawnZoom(cameraZoom, 18)).toBe(expected);
});

test('a view on the antimeridian draws the first and the last column', () => {
  const view = buildView({center: {lat: -16.8, lng: 180}, zoom: 9});
  const columns = listViewTiles(view, 18).map(({x}) => x);
  expect(new Set(columns)).toEqual(new Set([1023, 0]));
});

test.each([
  ['unchanged', {}, true],
  ['zoomed in past the provider', {zoom: 20}, true],
  ['zoomed out', {zoom: 14}, false],
  ['panned away', {center: {lat: 5.05, lng: -55.14}}, false],
  ['tilted', {pitchDeg: 55}, false],
  ['rotated', {bearingDeg: 90}, false],
])(
  'a downloaded view, %s (%j), is stored: %s',
  async (_name, changes, expected) => {
    const store = await downloadView(buildView());
    expect(await store.dispatch(checkViewStored(buildView(changes)))).toBe(
      expected,
    );
  },
);

test('a downloaded view on the antimeridian is stored', async () => {
  const view = buildView({center: {lat: -16.8, lng: 180}});
  const store = await downloadView(view);
  expect(await store.dispatch(checkViewStored(view))).toBe(true);
});

test('new tiles count only once the map has been told to reload', async () => {
  const device = await createTileDevice();
  const store = await startTestStore(device.services);
  const view = buildView({zoom: 14});
  const stall = stallDownload(device);
  await store.dispatch(enqueuePacks([planAreaPack(view, 18)]));
  await stall;
  expect(await store.dispatch(checkViewStored(view))).toBe(false);

  device.services.deviceMonitor.setOnline(false);
  await waitForTileLock(store);

  expect(await store.dispatch(checkViewStored(view))).toBe(true);
});
