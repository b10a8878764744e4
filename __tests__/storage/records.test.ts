import {z} from 'zod';
import {createMemoryKeyValueStore} from '../../dev/stubs/memoryKeyValueStore';
import {
  loadRecords,
  removeRecords,
  saveRecords,
} from '../../src/storage/records';

const collection = {
  name: 'note',
  schema: z.object({id: z.string(), text: z.string()}),
  getId: note => note.id,
};
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const LARGE_RECORD = {id: 'a', text: '界𠀀'.repeat(300_000)};

describe('a record larger than one chunk', () => {
  let store;
  beforeEach(async () => {
    store = createMemoryKeyValueStore();
    await saveRecords(store, collection, [LARGE_RECORD]);
  });

  test('round-trips', async () => {
    expect((await loadRecords(store, collection)).records).toEqual([
      LARGE_RECORD,
    ]);
  });

  test('is stored as well-formed values that Android can read', async () => {
    for (const value of Object.values(
      await store.getMany(await store.getAllKeys()),
    )) {
      expect(value.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(value)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
    }
  });

  test('can be replaced by a short one', async () => {
    await saveRecords(store, collection, [{id: 'a', text: 'short'}]);

    expect((await loadRecords(store, collection)).records).toEqual([
      {id: 'a', text: 'short'},
    ]);
  });

  test('is removed with all its chunks', async () => {
    await removeRecords(store, collection, ['a']);

    expect(await store.getAllKeys()).toEqual([]);
  });
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a schema mismatch', '{"version":1,"data":{"id":1}}'],
  ['a newer format', '{"version":2,"data":{"id":"bad","text":""}}'],
])(
  'a record with %s is reported and kept, and the others load',
  async (_name, value) => {
    const store = createMemoryKeyValueStore({'note:bad': value});
    await saveRecords(store, collection, [{id: 'good', text: ''}]);

    expect(await loadRecords(store, collection)).toEqual({
      records: [{id: 'good', text: ''}],
      unreadableKeys: ['note:bad'],
    });
    expect(await store.getMany(['note:bad'])).toEqual({'note:bad': value});
  },
);
