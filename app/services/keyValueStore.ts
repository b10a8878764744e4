import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../../src/storage/keyValueStore';

/** Each key is a bound variable, and SQLite before Android 12 allows 999 a statement. */
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY)},
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createPhoneKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('cornerpost');
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const batches = splitIntoBatches(keys).map(batch =>
        storage.getMany(batch),
      );
      return Object.assign({}, ...(await Promise.all(batches)));
    },
    setMany: entries => storage.setMany(entries),
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => storage.removeMany(batch)),
      );
    },
  };
}
