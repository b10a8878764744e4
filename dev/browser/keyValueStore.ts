import {
  createStore,
  delMany,
  getMany,
  keys as listKeys,
  setMany,
} from 'idb-keyval';
import type {KeyValueStore} from '../../src/storage/keyValueStore';
import {assertDiskHasSpace} from './simulation';

const database = createStore('cornerpost-records', 'records');

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => listKeys<string>(database),
  async getMany(keys) {
    const values = await getMany<string | undefined>(keys, database);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  async setMany(entries) {
    assertDiskHasSpace();
    await setMany(Object.entries(entries), database);
  },
  removeMany: keys => delMany(keys, database),
};
