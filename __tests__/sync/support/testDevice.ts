import {buildRingPoints} from '../../../dev/stubs/claimFactory';
import {selectClaimRecords, selectClaims} from '../../../src/redux/claimsSlice';
import {
  createClaim,
  deleteClaim,
  updateClaim,
} from '../../../src/redux/claimThunks';
import {runSync} from '../../../src/redux/syncRun';
import {chooseSyncDirectory} from '../../../src/redux/syncThunks';
import type {SyncStore} from '../../../src/sync/services';
import {createTestServices, startTestStore} from '../../support/testStore';

/** Starts the app's store with sync on. Under fake timers it syncs only on request. */
export async function startTestDevice(syncStore: SyncStore) {
  const services = createTestServices({
    pickSyncDirectory: async () => ({handle: 'team', displayName: 'Team'}),
    openSyncStore: () => syncStore,
  });
  let store = await startTestStore(services);
  await store.dispatch(chooseSyncDirectory());

  return {
    services,
    dispatch: action => store.dispatch(action),
    selectState: selector => selector(store.getState()),
    getClaims: () => selectClaims(store.getState()),
    listNotes: () =>
      selectClaims(store.getState())
        .map(claim => claim.notes)
        .sort(),
    createClaim: (changes = {}) =>
      store.dispatch(
        createClaim({
          name: 'Witi Kreek',
          kind: 'polygon',
          points: buildRingPoints(),
          ...changes,
        }),
      ),
    updateClaim: (claimId, changes) =>
      store.dispatch(updateClaim(claimId, changes)),
    deleteClaim: claimId => store.dispatch(deleteClaim(claimId)),
    runSync: () => store.dispatch(runSync()),
    async restartApp() {
      jest.clearAllTimers();
      store = await startTestStore(services);
    },
  };
}
export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.runSync();
  }
}

export function listSortedRecords(device) {
  return device
    .selectState(selectClaimRecords)
    .toSorted((a, b) => a.id.localeCompare(b.id));
}
