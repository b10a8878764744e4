import {z} from 'zod';
import {readValues, removeValues, writeValues} from './chunkedValues';
import type {KeyValueStore} from './keyValueStore';

const STORE_FORMAT_VERSION = 1;

/** Records of one type. Each is stored under the key `<name>:<id>`. */
export interface Collection<Data> {
  name: string;
  schema: z.ZodType<Data>;
  getId(record: Data): string;
}

interface LoadResult<Data> {
  records: Data[];
  /** Keys of damaged or newer-format records, which stay in the store. */
  unreadableKeys: string[];
}

/** Defines a collection that holds at most one record. */
export function defineSingleton<Data>(
  name: string,
  schema: z.ZodType<Data>,
): Collection<Data> {
  return {name, schema, getId: () => 'current'};
}

export async function loadRecords<Data>(
  store: KeyValueStore,
  {name, schema}: Collection<Data>,
): Promise<LoadResult<Data>> {
  const envelopeSchema = z.object({
    version: z.literal(STORE_FORMAT_VERSION),
    data: schema,
  });
  const result: LoadResult<Data> = {records: [], unreadableKeys: []};
  for (const [key, json] of await readValues(store, `${name}:`)) {
    try {
      result.records.push(envelopeSchema.parse(JSON.parse(json)).data);
    } catch {
      result.unreadableKeys.push(key);
    }
  }
  return result;
}

/** Writes all `records` in one transaction. */
export function saveRecords<Data>(
  store: KeyValueStore,
  {name, getId}: Collection<Data>,
  records: Data[],
): Promise<void> {
  return writeValues(
    store,
    records.map(data => [
      `${name}:${getId(data)}`,
      {version: STORE_FORMAT_VERSION, data},
    ]),
  );
}

export function removeRecords<Data>(
  store: KeyValueStore,
  {name}: Collection<Data>,
  ids: string[],
): Promise<void> {
  return removeValues(
    store,
    ids.map(id => `${name}:${id}`),
  );
}
