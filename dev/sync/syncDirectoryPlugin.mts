import {mkdir} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {resolve} from 'node:path';
import {text as readText} from 'node:stream/consumers';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {createDiskSyncStore, resolveChildPath} from './diskSyncStore.mts';

async function handleRequest(
  rootDirectory: string,
  request: IncomingMessage,
): Promise<unknown> {
  const query = new URLSearchParams(request.url?.split('?')[1]);
  const directory = resolveChildPath(
    rootDirectory,
    query.get('directory') ?? '',
  );
  await mkdir(directory, {recursive: true});

  const store = createDiskSyncStore(directory);
  const name = query.get('name');
  if (name === null) {
    return store.list();
  }
  return request.method === 'PUT'
    ? store.put(name, await readText(request))
    : store.get(name);
}

function addSyncRoute({config, middlewares}: ViteDevServer | PreviewServer) {
  const rootDirectory = resolve(config.root, '../.cache/sync');
  middlewares.use('/sync-store', (request, response) => {
    handleRequest(rootDirectory, request).then(
      result =>
        response
          .writeHead(200, {'Content-Type': 'application/json'})
          .end(JSON.stringify(result)),
      error =>
        response
          .writeHead(400, {'Content-Type': 'text/plain'})
          .end(String(error)),
    );
  });
}

/**
 * Serves each directory in .cache/sync as a SyncStore: GET
 * /sync-store?directory= lists it, and GET or PUT with &name= reads or writes a file.
 */
export const syncDirectoryPlugin: Plugin = {
  name: 'sync-directory',
  configureServer: addSyncRoute,
  configurePreviewServer: addSyncRoute,
};
