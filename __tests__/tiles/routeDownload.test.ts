import {buildRingPoints} from '../../dev/stubs/claimFactory';
import {updateClaim} from '../../src/redux/claimThunks';
import {
  cancelPacks,
  keepAvailableZoom,
  retryPacks,
  startClaimDownload,
} from '../../src/redux/packDownloads';
import {
  selectCurrentPacks,
  selectOfflineStatus,
} from '../../src/redux/packsSlice';
import {verifyPacks} from '../../src/redux/packVerification';
import {updateSettings} from '../../src/redux/settingsSlice';
import {startTestStore} from '../support/testStore';
import {
  CLAIM_CENTER,
  createTileDevice,
  downloadRoute,
  getPackIds,
  getPacks,
  getPackStates,
  getTileAt,
  isSameTile,
  requestRoute,
  saveSmallClaim,
  sendStatus,
  waitUntilIdle,
} from './support';

const OTHER_ORIGIN = {lat: 5.09, lng: -55.1};

let device, store, claim;
beforeEach(async () => {
  device = await createTileDevice();
  store = await startTestStore(device.services);
  claim = await saveSmallClaim(store);
});

const getStatus = () => selectOfflineStatus(store.getState(), claim.id);

test('a claim without packs has status none', () => {
  expect(getStatus()).toBe('none');
});

test('a claim pack and a route pack make the claim ready', async () => {
  await downloadRoute(store, claim);

  expect(getStatus()).toBe('ready');
  expect(getPacks(store).map(device.listMissingTiles)).toEqual([[], []]);
});

test('the claim pack alone makes the claim partial', async () => {
  await store.dispatch(startClaimDownload(claim));
  await waitUntilIdle(store);
  expect(getStatus()).toBe('partial');
});

test.each([
  [true, true, 'driving', 1],
  [true, false, 'straight', 0],
  [false, true, 'straight', 0],
])(
  'with consent %s and isRoadPreferred %s, routeMode is %s',
  async (isRouteServerAllowed, isRoadPreferred, routeMode, callCount) => {
    const route = jest.spyOn(device.services.router, 'route');
    await store.dispatch(updateSettings({isRouteServerAllowed}));
    await downloadRoute(store, claim, {isRoadPreferred});

    expect(getPacks(store)[1].routeMode).toBe(routeMode);
    expect(route).toHaveBeenCalledTimes(callCount);
  },
);

test.each([
  ['tooLong', {origin: {lat: 31.2, lng: 121.5}}],
  ['aborted', {signal: AbortSignal.abort()}],
])('a request that ends as %s queues nothing', async (expected, request) => {
  expect(await requestRoute(store, claim, request)).toBe(expected);
  expect(getPacks(store)).toEqual([]);
});

test('one failed tile keeps the claim partial until Retry fetches it', async () => {
  const faultyTile = getTileAt(CLAIM_CENTER, 18);
  device.setFault(tile => isSameTile(tile, faultyTile), sendStatus(500));
  await downloadRoute(store, claim);
  expect(getPackStates(store)).toEqual(['failed', 'complete']);
  expect(getStatus()).toBe('partial');

  device.resetServer();
  await store.dispatch(retryPacks(getPackIds(store)));
  await waitUntilIdle(store);

  expect(device.server.requestedTiles).toEqual([faultyTile]);
  expect(getPacks(store)[0]).toMatchObject({
    failedCount: 0,
    failure: undefined,
  });
  expect(getStatus()).toBe('ready');
});

test('a failed pack completes at verification once another has fetched its tile', async () => {
  const sharedTile = getTileAt(CLAIM_CENTER, 15);
  device.setFault(
    tile => isSameTile(tile, sharedTile),
    response => {
      device.resetServer();
      response.writeHead(500).end();
    },
  );
  await downloadRoute(store, claim);
  expect(getPackStates(store)).toEqual(['failed', 'complete']);

  await store.dispatch(verifyPacks(getPackIds(store)));

  expect(getStatus()).toBe('ready');
});

test('keeping the available zoom completes the pack without a request', async () => {
  device.setFault(({z}) => z > 16, sendStatus(404));
  await downloadRoute(store, claim);
  device.resetServer();

  await store.dispatch(keepAvailableZoom(getPackIds(store)));
  await waitUntilIdle(store);

  expect(selectCurrentPacks(store.getState(), claim.id)[0].maxZoom).toBe(16);
  expect(getStatus()).toBe('ready');
  expect(device.server.requestedTiles).toEqual([]);
});

test.each([
  ['stay inside both packs', {radiusM: 310}, 'ready'],
  ['leave the claim pack', {radiusM: 600}, 'partial'],
  ['leave both packs', {center: {lat: 5.2, lng: -55}}, 'none'],
])('corners that %s (%j) give status %s', async (_name, ring, expected) => {
  await downloadRoute(store, claim);
  await store.dispatch(updateClaim(claim.id, {points: buildRingPoints(ring)}));
  expect(getStatus()).toBe(expected);
});

describe('a second route', () => {
  beforeEach(() => downloadRoute(store, claim));

  test('keeps the tiles of the first', async () => {
    await downloadRoute(store, claim, {origin: OTHER_ORIGIN});
    expect(getPacks(store).map(device.listMissingTiles)).toEqual([[], [], []]);
  });

  test('that fails makes the claim partial until it is cancelled', async () => {
    device.setFault(() => true, sendStatus(500));
    await downloadRoute(store, claim, {origin: OTHER_ORIGIN});
    expect(getStatus()).toBe('partial');

    await store.dispatch(cancelPacks(getPackIds(store)));
    expect(getStatus()).toBe('ready');
  });
});
