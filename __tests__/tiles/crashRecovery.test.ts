import fc from 'fast-check';
import {createStubDeviceMonitor} from '../../dev/stubs/stubDeviceMonitor';
import {selectOfflineStatus} from '../../src/redux/packsSlice';
import {loadRecords} from '../../src/storage/records';
import {packCollection} from '../../src/tiles/pack';
import {startTestStore} from '../support/testStore';
import {
  createTileDevice,
  requestRoute,
  saveSmallClaim,
  waitUntilIdle,
} from './support';

const WRITE_METHODS = {
  fileStore: ['moveFile', 'deletePath'],
  keyValueStore: ['setMany', 'removeMany'],
  tileDisk: ['writeBytes'],
  tileSource: ['download'],
};

/**
 * Simulates a process that is killed after `writeCount` writes: no later write
 * has an effect, except that the first one leaves half a file if it writes one.
 */
function createCrashingServices({services, server}, writeCount) {
  let remainingCount = writeCount;

  async function interruptWrite(methodName, args) {
    const [path, bytes] =
      methodName === 'download' ? [args[1], server.image] : args;
    if (remainingCount === -1 && bytes instanceof Uint8Array) {
      await services.tileDisk.writeBytes(
        path,
        bytes.subarray(0, bytes.length / 2),
      );
    }
    throw new Error('The process has been killed');
  }

  const crashingServices = {
    ...services,
    deviceMonitor: createStubDeviceMonitor(),
  };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    crashingServices[serviceName] = {...services[serviceName]};
    for (const methodName of methodNames) {
      crashingServices[serviceName][methodName] = (...args) =>
        --remainingCount >= 0
          ? services[serviceName][methodName](...args)
          : interruptWrite(methodName, args);
    }
  }
  return crashingServices;
}

async function runUntilCrash(device, writeCount) {
  const store = await startTestStore(
    createCrashingServices(device, writeCount),
  );
  await waitUntilIdle(store);
  return store;
}

async function listTilesMissingFromCompletePacks(device) {
  const {records} = await loadRecords(
    device.services.keyValueStore,
    packCollection,
  );
  return records
    .filter(pack => pack.state === 'complete')
    .flatMap(device.listMissingTiles);
}

test('a download killed at random moments never leaves a complete pack with a missing tile', async () => {
  const writeCountsArbitrary = fc.array(fc.noBias(fc.nat(70)), {
    minLength: 3,
    maxLength: 6,
  });
  const property = fc.asyncProperty(writeCountsArbitrary, async writeCounts => {
    const device = await createTileDevice();
    device.services.deviceMonitor.setOnline(false);
    let store = await startTestStore(device.services);
    const claim = await saveSmallClaim(store);
    await requestRoute(store, claim);

    for (const writeCount of [...writeCounts, Infinity]) {
      store = await runUntilCrash(device, writeCount);
      expect(await listTilesMissingFromCompletePacks(device)).toEqual([]);
    }
    expect(selectOfflineStatus(store.getState(), claim.id)).toBe('ready');
  });
  await fc.assert(property, {seed: 1, numRuns: 20, endOnFailure: true});
}, 180_000);
