import {readdirSync} from 'node:fs';
import {deleteClaim} from '../../src/redux/claimThunks';
import {selectOfflineStatus} from '../../src/redux/packsSlice';
import {clearTiles, measureTileBytes} from '../../src/redux/packStorage';
import {listPackTiles} from '../../src/tiles/pack';
import {getTilePath} from '../../src/tiles/tilePaths';
import {startTestStore, waitForState} from '../support/testStore';
import {
  createTileDevice,
  downloadRoute,
  getPacks,
  requestRoute,
  saveSmallClaim,
  stallDownload,
} from './support';

let device, store, claim;
beforeEach(async () => {
  device = await createTileDevice();
  store = await startTestStore(device.services);
  claim = await saveSmallClaim(store);
});

function listTileFiles() {
  const paths = readdirSync(device.rootDirectory, {recursive: true});
  return new Set(paths.filter(path => /^tiles(\/\d+){3}$/.test(path)));
}

function listNeededFiles() {
  return new Set(getPacks(store).flatMap(listPackTiles).map(getTilePath));
}

function waitForPackRemoval() {
  return waitForState(store, () =>
    getPacks(store).every(pack => pack.claimId !== claim.id),
  );
}

test('deleting a claim keeps exactly the tiles that other packs need', async () => {
  const neighbour = await saveSmallClaim(store, {lat: 5.052, lng: -55.148});
  await downloadRoute(store, claim);
  await downloadRoute(store, neighbour);

  await store.dispatch(deleteClaim(claim.id));
  await waitForPackRemoval();

  expect(listTileFiles()).toEqual(listNeededFiles());
  expect(selectOfflineStatus(store.getState(), neighbour.id)).toBe('ready');
});

test.each([
  ['deleting the claim', () => deleteClaim(claim.id)],
  ['Clear tiles', clearTiles],
])('%s during a download leaves no tile', async (_name, createAction) => {
  await Promise.all([stallDownload(device), requestRoute(store, claim)]);

  await store.dispatch(createAction());
  await waitForPackRemoval();

  expect(listTileFiles().size).toBe(0);
});

test('a claim that is deleted during routing gets no pack', async () => {
  await store.dispatch(deleteClaim(claim.id));
  await requestRoute(store, claim);
  expect(getPacks(store)).toEqual([]);
});

test('a removal that failed is repeated at the next start-up', async () => {
  await downloadRoute(store, claim);
  const {fileStore} = device.services;
  const deletePath = () => Promise.reject(new Error('EIO'));
  device.services.fileStore = {...fileStore, deletePath};
  const {tileRevision} = store.getState().packs;
  await store.dispatch(deleteClaim(claim.id));
  await waitForState(store, state => state.packs.tileRevision > tileRevision);
  expect(getPacks(store)).toHaveLength(2);

  store = await startTestStore({...device.services, fileStore});
  await waitForPackRemoval();

  expect(listTileFiles().size).toBe(0);
});

test('Clear tiles resets the status, also after a restart', async () => {
  await downloadRoute(store, claim);
  await store.dispatch(clearTiles());

  expect(selectOfflineStatus(store.getState(), claim.id)).toBe('none');
  expect(getPacks(await startTestStore(device.services))).toEqual([]);
});

test('a download after Clear tiles fetches every tile again', async () => {
  await downloadRoute(store, claim);
  await store.dispatch(clearTiles());
  device.resetServer();

  await downloadRoute(store, claim);

  expect(device.server.requestedTiles).toHaveLength(listNeededFiles().size);
});

test('storage used counts a shared tile once', async () => {
  await downloadRoute(store, claim);
  expect(await store.dispatch(measureTileBytes())).toBe(
    listNeededFiles().size * device.server.image.length,
  );
});
