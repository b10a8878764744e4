import {createDiskSyncStore} from '../../dev/sync/diskSyncStore.mts';
import {createTemporaryDirectory} from '../support/testStore';

test('put returns the metadata that list reports', async () => {
  const store = createDiskSyncStore(createTemporaryDirectory());
  const metadata = await store.put('a.json', '金矿');
  expect(await store.list()).toEqual([{...metadata, sizeBytes: 6}]);
});

test.each(['../a.json', 'a/b.json', 'a\\b.json', '..', ''])(
  'rejects the name %j',
  async name => {
    const store = createDiskSyncStore(createTemporaryDirectory());
    await expect(store.put(name, '')).rejects.toThrow(RangeError);
    await expect(store.get(name)).rejects.toThrow(RangeError);
  },
);
