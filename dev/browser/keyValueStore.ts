import {
  createStore,
  delMany,
  keys as listKeys,
  promisifyRequest,
  setMany,
} from 'idb-keyval';
import type {KeyValueStore} from '../../src/storage/keyValueStore';
import {assertDiskHasSpace} from './simulation';

const database = createStore('cornerpost-records', 'records');

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => listKeys<string>(database),
  // One range query, because IndexedDB is slow with a request for each key.
  async getMany(keys) {
    const sortedKeys = keys.toSorted();
    const range = IDBKeyRange.bound(
      sortedKeys[0] ?? '',
      sortedKeys.at(-1) ?? '',
    );
    const [storedKeys, values] = await database('readonly', store =>
      Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]),
    );
    const valuesByKey = new Map(
      storedKeys.map((key, index) => [key, values[index]]),
    );
    return Object.fromEntries(
      keys.map(key => [key, valuesByKey.get(key) ?? null]),
    );
  },
  async setMany(entries) {
    assertDiskHasSpace();
    await setMany(Object.entries(entries), database);
  },
  removeMany: keys => delMany(keys, database),
};
