import type {KeyValueStore} from '../../src/storage/keyValueStore';

export function createMemoryKeyValueStore(
  initialEntries: Record<string, string> = {},
): KeyValueStore {
  const values = new Map(Object.entries(initialEntries));
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
