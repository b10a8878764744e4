import {appendFileSync, existsSync, rmSync, truncateSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {selectOfflineStatus} from '../../src/redux/packsSlice';
import {repairPacks, verifyPacks} from '../../src/redux/packVerification';
import {SIZE_FILE_NAME} from '../../src/tiles/storage/sizeFile';
import {startTestStore} from '../support/testStore';
import {
  CLAIM_CENTER,
  createTileDevice,
  downloadRoute,
  getPackIds,
  getPackStates,
  getTileAt,
  saveSmallClaim,
  waitUntilIdle,
} from './support';

const tile = getTileAt(CLAIM_CENTER, 18);

let device, store, claim, tilePath;
beforeEach(async () => {
  device = await createTileDevice();
  tilePath = device.getFilePath(tile);
  store = await startTestStore(device.services);
  claim = await saveSmallClaim(store);
  await downloadRoute(store, claim);
  device.resetServer();
});

const getSizeFilePath = () => join(dirname(tilePath), SIZE_FILE_NAME);

async function verifyAllPacks() {
  await store.dispatch(verifyPacks(getPackIds(store)));
  return getPackStates(store);
}

test.each([
  ['missing', () => rmSync(tilePath)],
  ['shorter', () => truncateSync(tilePath, 100)],
  ['longer', () => appendFileSync(tilePath, '\0')],
])('a %s file makes its pack stale', async (_name, damageFile) => {
  damageFile();
  expect(await verifyAllPacks()).toEqual(['stale', 'complete']);
  expect(selectOfflineStatus(store.getState(), claim.id)).toBe('partial');
});

test('a damaged file is deleted, so that the map draws its parent', async () => {
  truncateSync(tilePath, 100);
  await verifyAllPacks();
  expect(existsSync(tilePath)).toBe(false);
});

test.each([
  ['missing', () => rmSync(getSizeFilePath())],
  ['truncated', () => truncateSync(getSizeFilePath(), 11)],
])('whole images stay valid with a %s size file', async (_name, damageFile) => {
  damageFile();
  expect(await verifyAllPacks()).toEqual(['complete', 'complete']);
});

test('a truncated image is found without its recorded size', async () => {
  rmSync(getSizeFilePath());
  truncateSync(tilePath, 5000);
  expect(await verifyAllPacks()).toEqual(['stale', 'complete']);
});

test('packs on an unreadable disk are stale', async () => {
  device.services.fileStore.listDirectory = () =>
    Promise.reject(new Error('EIO'));
  expect(await verifyAllPacks()).toEqual(['stale', 'stale']);
});

test('a repair downloads only the missing tile', async () => {
  rmSync(tilePath);
  await store.dispatch(repairPacks(getPackIds(store)));
  await waitUntilIdle(store);

  expect(device.server.requestedTiles).toEqual([tile]);
  expect(getPackStates(store)).toEqual(['complete', 'complete']);
});

describe('a lost tile that two packs share', () => {
  beforeEach(async () => {
    rmSync(device.getFilePath(getTileAt(CLAIM_CENTER, 15)));
    await store.dispatch(repairPacks(getPackIds(store).slice(0, 1)));
    await waitUntilIdle(store);
  });

  test('makes the other pack stale when one is repaired', () => {
    expect(getPackStates(store)).toEqual(['complete', 'stale']);
  });

  test('completes the other pack at its next verification', async () => {
    expect(await verifyAllPacks()).toEqual(['complete', 'complete']);
  });
});

describe('after a restart', () => {
  test('the claim is ready only once the disk is checked', async () => {
    const restartedStore = await startTestStore(device.services);
    expect(selectOfflineStatus(restartedStore.getState(), claim.id)).toBe(
      'checking',
    );
    await waitUntilIdle(restartedStore);
    expect(selectOfflineStatus(restartedStore.getState(), claim.id)).toBe(
      'ready',
    );
  });

  test('records restored without their tiles are stale, and use no data', async () => {
    rmSync(join(device.rootDirectory, 'tiles'), {recursive: true});
    const restartedStore = await startTestStore(device.services);
    await waitUntilIdle(restartedStore);

    expect(getPackStates(restartedStore)).toEqual(['stale', 'stale']);
    expect(device.server.requestedTiles).toEqual([]);
  });
});
