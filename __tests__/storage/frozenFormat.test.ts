// The fixture is a device's storage as release 1.0 wrote it. Never regenerate it.
import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {createNodeFileStore} from '../../dev/node/fileStore';
import {createMemoryKeyValueStore} from '../../dev/stubs/memoryKeyValueStore';
import {createNodeTileServices} from '../../dev/tiles/nodeTileServices';
import {
  convertClaimToDraft,
  convertDraftToClaim,
} from '../../src/capture/draftConversion';
import {selectClaimRecords, selectClaims} from '../../src/redux/claimsSlice';
import {selectDrafts} from '../../src/redux/draftsSlice';
import {selectOfflineStatus, selectPacks} from '../../src/redux/packsSlice';
import entries from '../fixtures/v1/store/records.json';
import {
  createTemporaryDirectory,
  createTestServices,
  startTestStore,
} from '../support/testStore';
import {waitUntilIdle} from '../tiles/support';

function listStoredRecords(collectionName) {
  return Object.entries(entries)
    .filter(([key]) => key.startsWith(`${collectionName}:`))
    .map(([_key, json]) => JSON.parse(json).data);
}

let services;
let store;
let initialState;
beforeAll(async () => {
  const rootDirectory = createTemporaryDirectory();
  cpSync(join(__dirname, '../fixtures/v1/store/files'), rootDirectory, {
    recursive: true,
  });
  services = createTestServices({
    ...createNodeTileServices(rootDirectory),
    fileStore: createNodeFileStore(rootDirectory),
    keyValueStore: createMemoryKeyValueStore(entries),
  });
  services.deviceMonitor.setOnline(false);
  store = await startTestStore(services);
  initialState = store.getState();
  await waitUntilIdle(store);
});

const findPhotographedClaim = () =>
  selectClaims(initialState).find(claim => claim.sourcePhotoId);

test.each([
  ['claim', 4, selectClaimRecords],
  ['draft', 2, selectDrafts],
  ['pack', 2, selectPacks],
  ['settings', 1, state => [state.settings]],
  ['camera', 1, state => [state.map.lastCamera]],
  ['sync', 1, state => [state.sync.record]],
])(
  'every field of every format 1 %s record loads',
  (collectionName, recordCount, selectRecords) => {
    expect(selectRecords(initialState)).toHaveLength(recordCount);
    expect(selectRecords(initialState)).toEqual(
      expect.arrayContaining(listStoredRecords(collectionName)),
    );
  },
);

test('format 1 claims can be edited and saved without moving a corner', () => {
  for (const claim of selectClaims(initialState)) {
    expect(convertDraftToClaim(convertClaimToDraft(claim)).points).toEqual(
      claim.points,
    );
  }
});

test('a format 1 photo is found at its stored path', async () => {
  const [photo] = findPhotographedClaim().source.photos;

  expect(
    (await services.fileStore.readBytes(photo.localPath)).length,
  ).toBeGreaterThan(0);
});

test('format 1 tiles keep their claim offline ready', () => {
  expect(
    selectOfflineStatus(store.getState(), findPhotographedClaim().id),
  ).toBe('ready');
});
