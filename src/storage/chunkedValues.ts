import type {KeyValueStore} from './keyValueStore';

/**
 * Android cannot read a value over about 2 MB, and a UTF-16 code unit takes up
 * to 3 bytes. A value is stored as `key`, `key#1`, `key#2`, ... and ends with
 * the first chunk that is shorter than this length.
 */
const CHUNK_LENGTH = 500_000;
const CHUNK_SEPARATOR = '#';

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

/** Escapes surrogates, because a chunk boundary inside a pair would corrupt it. */
function serializeJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\ud800-\udfff]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16)}`,
  );
}

function joinChunks(
  chunks: Record<string, string | null>,
  key: string,
): string {
  let json = '';
  for (let chunkIndex = 0; ; chunkIndex++) {
    const chunk = chunks[getChunkKey(key, chunkIndex)] ?? '';
    json += chunk;
    if (chunk.length < CHUNK_LENGTH) {
      return json;
    }
  }
}

/** Writes each value as JSON, all in one transaction. */
export function writeValues(
  store: KeyValueStore,
  values: [key: string, value: unknown][],
): Promise<void> {
  const chunks: Record<string, string> = {};
  for (const [key, value] of values) {
    const json = serializeJson(value);
    for (let start = 0; start <= json.length; start += CHUNK_LENGTH) {
      chunks[getChunkKey(key, start / CHUNK_LENGTH)] = json.slice(
        start,
        start + CHUNK_LENGTH,
      );
    }
  }
  return store.setMany(chunks);
}

export async function readValues(
  store: KeyValueStore,
  keyPrefix: string,
): Promise<[key: string, json: string][]> {
  const chunkKeys = (await store.getAllKeys()).filter(key =>
    key.startsWith(keyPrefix),
  );
  const chunks = await store.getMany(chunkKeys);
  return chunkKeys
    .filter(key => !key.includes(CHUNK_SEPARATOR))
    .map(key => [key, joinChunks(chunks, key)]);
}

export async function removeValues(
  store: KeyValueStore,
  keys: string[],
): Promise<void> {
  const keySet = new Set(keys);
  const allKeys = await store.getAllKeys();
  await store.removeMany(
    allKeys.filter(key => keySet.has(key.split(CHUNK_SEPARATOR)[0])),
  );
}
