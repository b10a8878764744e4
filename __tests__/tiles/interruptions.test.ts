import {createStubDeviceMonitor} from '../../dev/stubs/stubDeviceMonitor';
import {cancelPacks, startClaimDownload} from '../../src/redux/packDownloads';
import {BACKGROUND_GRACE_PERIOD_MS} from '../../src/redux/packThunks';
import {startTestStore} from '../support/testStore';
import {
  createTileDevice,
  getPackIds,
  getPackStates,
  saveSmallClaim,
  stallDownload,
  waitForTileLock,
  waitUntilIdle,
} from './support';

let device, store, deviceMonitor, backgroundTask;

/** Each test starts in the middle of a download. */
beforeEach(async () => {
  device = await createTileDevice();
  ({deviceMonitor, backgroundTask} = device.services);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  store = await startTestStore(device.services);
  const claim = await saveSmallClaim(store);
  await Promise.all([
    stallDownload(device),
    store.dispatch(startClaimDownload(claim)),
  ]);
});

afterEach(async () => {
  await cancelDownload();
  jest.useRealTimers();
});

async function cancelDownload() {
  await store.dispatch(cancelPacks(getPackIds(store)));
  await waitForTileLock(store);
}

async function lockScreenUntilPaused() {
  deviceMonitor.setForeground(false);
  await jest.advanceTimersByTimeAsync(BACKGROUND_GRACE_PERIOD_MS);
  await waitForTileLock(store);
}

function isDownloadAborted() {
  return store.dispatch(
    (_dispatch, _getState, {tiles}) =>
      tiles.downloadController?.signal.aborted ?? true,
  );
}

test('the screen is kept on for as long as the download runs', async () => {
  expect(backgroundTask.beginTask).toHaveBeenCalledTimes(1);
  expect(backgroundTask.endTask).not.toHaveBeenCalled();
  await cancelDownload();
  expect(backgroundTask.endTask).toHaveBeenCalledTimes(1);
});

test('Cancel keeps the tiles that have arrived', async () => {
  await cancelDownload();
  expect(getPackStates(store)).toEqual(['cancelled']);
  expect(device.isOnDisk({z: 0, x: 0, y: 0})).toBe(true);
});

test('a download goes on during the grace period after a lock', async () => {
  deviceMonitor.setForeground(false);
  await jest.advanceTimersByTimeAsync(BACKGROUND_GRACE_PERIOD_MS - 1);
  expect(isDownloadAborted()).toBe(false);
});

test('unlocking within the grace period repeats the stalled requests', async () => {
  deviceMonitor.setForeground(false);
  deviceMonitor.setForeground(true);
  device.resetServer();
  await jest.advanceTimersByTimeAsync(BACKGROUND_GRACE_PERIOD_MS);
  await waitUntilIdle(store);
  expect(getPackStates(store)).toEqual(['complete']);
});

test('a download pauses at the end of the grace period', async () => {
  await lockScreenUntilPaused();
  expect(getPackStates(store)).toEqual(['pending']);
  expect(backgroundTask.endTask).toHaveBeenCalledTimes(1);
});

test('a paused download resumes on return', async () => {
  await lockScreenUntilPaused();
  device.resetServer();
  deviceMonitor.setForeground(true);
  await waitUntilIdle(store);
  expect(getPackStates(store)).toEqual(['complete']);
});

test('a paused download resumes after a restart', async () => {
  await lockScreenUntilPaused();
  device.resetServer();
  store = await startTestStore({
    ...device.services,
    deviceMonitor: createStubDeviceMonitor(),
  });
  await waitUntilIdle(store);
  expect(getPackStates(store)).toEqual(['complete']);
});

test('losing the network pauses a download until it returns', async () => {
  deviceMonitor.setOnline(false);
  await waitForTileLock(store);
  expect(getPackStates(store)).toEqual(['pending']);

  device.resetServer();
  deviceMonitor.setOnline(true);
  await waitUntilIdle(store);
  expect(getPackStates(store)).toEqual(['complete']);
});
