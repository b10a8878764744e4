import {mkdirSync, writeFileSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {get} from 'node:http';
import type {IncomingMessage} from 'node:http';
import {dirname, join} from 'node:path';
import {finished} from 'node:stream/promises';
import type {TileServices, TileSource} from '../../src/tiles/services';
import {createStraightLineRouter} from './straightLineRouter';

/** Like the phone's library, it resolves on any status and on a truncated body. */
function createNodeTileSource(rootDirectory: string): TileSource {
  return {
    async download(url, path, signal) {
      const response = await new Promise<IncomingMessage>((resolve, reject) =>
        get(url, {signal}, resolve).on('error', reject),
      ).then(readResponse);
      signal.throwIfAborted();
      // Synchronous, as the phone's library writes on the thread that receives.
      const targetPath = join(rootDirectory, path);
      mkdirSync(dirname(targetPath), {recursive: true});
      writeFileSync(targetPath, response.body);
      return response;
    },
  };
}

async function readResponse(response: IncomingMessage) {
  const chunks: Buffer[] = [];
  response.on('data', chunk => chunks.push(chunk));
  await finished(response).catch(() => undefined);
  return {
    status: response.statusCode ?? 0,
    headers: response.headers as Record<string, string>,
    body: Buffer.concat(chunks),
  };
}

/** `rootDirectory` must be that of the FileStore. */
export function createNodeTileServices(rootDirectory: string): TileServices {
  return {
    tileSource: createNodeTileSource(rootDirectory),
    tileDisk: {
      excludeFromBackup: async () => {},
      writeBytes: (path, bytes) => writeFile(join(rootDirectory, path), bytes),
      getFreeBytes: async () => Infinity,
    },
    router: createStraightLineRouter(),
    backgroundTask: {beginTask() {}, endTask() {}},
  };
}
