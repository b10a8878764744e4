import {selectSettings} from '../../src/redux/settingsSlice';
import {
  selectPendingClaims,
  selectSyncFailure,
  syncRequested,
} from '../../src/redux/syncSlice';
import {
  chooseSyncDirectory,
  DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
  setSyncEnabled,
} from '../../src/redux/syncThunks';
import {OPERATION_TIMEOUT_MS} from '../../src/sync/guardedStore';
import {createTestServices, startTestStore} from '../support/testStore';
import {createMemoryDirectory} from './support/memoryDirectory';
import {startSyncedPair} from './support/syncedPair';
import {startTestDevice} from './support/testDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startIdleDevice() {
  const directory = createMemoryDirectory();
  const device = await startTestDevice(directory.store);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  return {directory, device, listSpy: jest.spyOn(directory.store, 'list')};
}

function toggleFlag(setFlag: (value: boolean) => void) {
  setFlag(false);
  setFlag(true);
}

const TRIGGERS = Object.entries({
  'a change': device => device.createClaim(),
  'a start': device => device.restartApp(),
  'a request': device => device.dispatch(syncRequested()),
  'a reconnection': ({services}) =>
    toggleFlag(services.deviceMonitor.setOnline),
  'a return to the app': ({services}) =>
    toggleFlag(services.deviceMonitor.setForeground),
});

test.each(TRIGGERS)('%s starts one sync', async (_description, fireTrigger) => {
  const {device, listSpy} = await startIdleDevice();
  await fireTrigger(device);
  await jest.advanceTimersByTimeAsync(10 * FIRST_RETRY_DELAY_MS);
  expect(listSpy).toHaveBeenCalledTimes(1);
});

test.each(TRIGGERS)(
  '%s does nothing while sync is off',
  async (_description, fireTrigger) => {
    const {device, listSpy} = await startIdleDevice();
    await device.dispatch(setSyncEnabled(false));
    await fireTrigger(device);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect(listSpy).not.toHaveBeenCalled();
  },
);

test('cancelling the directory picker leaves sync off', async () => {
  const store = await startTestStore(
    createTestServices({pickSyncDirectory: async () => null}),
  );
  await store.dispatch(setSyncEnabled(true));
  expect(selectSettings(store.getState()).syncEnabled).toBe(false);
});

describe.each([
  ['list', 'readFailed'],
  ['put', 'writeFailed'],
])('after %s fails', (method, expectedFailure) => {
  async function startFailedDevice() {
    const {store} = createMemoryDirectory();
    jest.spyOn(store, method).mockRejectedValueOnce(new Error('Refused'));
    const device = await startTestDevice(store);
    await device.createClaim();
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    return device;
  }

  test('the failure is reported, and no sync time is recorded', async () => {
    const device = await startFailedDevice();
    expect(device.selectState(selectSyncFailure)).toBe(expectedFailure);
    expect(device.selectState(selectSettings).lastSyncAt).toBeUndefined();
  });

  test('the change stays queued across a restart', async () => {
    const device = await startFailedDevice();
    await device.restartApp();
    expect(device.selectState(selectPendingClaims)).toHaveLength(1);
  });

  test('a retry uploads the change', async () => {
    const device = await startFailedDevice();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(device.selectState(selectPendingClaims)).toEqual([]);
    expect(device.selectState(selectSyncFailure)).toBeUndefined();
  });
});

test('a directory that never responds times out', async () => {
  const {device, listSpy} = await startIdleDevice();
  listSpy.mockReturnValueOnce(new Promise(() => {}));
  await device.createClaim();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS + OPERATION_TIMEOUT_MS);
  expect(device.selectState(selectSyncFailure)).toBe('readFailed');
});

test('a change made during a slow upload is synced afterwards', async () => {
  const {directory, device} = await startIdleDevice();
  jest
    .spyOn(directory.store, 'put')
    .mockImplementationOnce(async (name, text) => {
      await device.createClaim();
      await new Promise(resolve => setTimeout(resolve, 4 * DEBOUNCE_MS));
      return directory.writeFile(name, text);
    });
  await device.createClaim();
  await jest.advanceTimersByTimeAsync(10 * DEBOUNCE_MS);
  expect(directory.files.size).toBe(2);
});

test('a directory picked during an upload receives every claim', async () => {
  const {directory, device} = await startIdleDevice();
  const newDirectory = createMemoryDirectory();
  jest
    .spyOn(directory.store, 'put')
    .mockImplementationOnce(async (name, text) => {
      device.services.openSyncStore = () => newDirectory.store;
      await device.dispatch(chooseSyncDirectory());
      return directory.writeFile(name, text);
    });
  await Promise.all([device.createClaim(), device.createClaim()]);
  await jest.advanceTimersByTimeAsync(10 * DEBOUNCE_MS);
  expect([directory.files.size, newDirectory.files.size]).toEqual([1, 2]);
});

test('a remote edit that could not be stored arrives at the next sync', async () => {
  const {local, remote, claim} = await startSyncedPair();
  await remote.updateClaim(claim.id, {notes: 'remote edit'});
  await remote.runSync();
  jest
    .spyOn(local.services.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await local.runSync();
  expect(local.selectState(selectSyncFailure)).toBe('localWriteFailed');
  await local.runSync();
  expect(local.listNotes()).toEqual(['remote edit']);
});
