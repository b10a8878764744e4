import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {buildRingPoints, buildTestClaim} from '../../dev/stubs/claimFactory';
import {downloadPack} from '../../src/tiles/download/downloadPack';
import {
  MAX_CONSECUTIVE_FAILURE_COUNT,
  WORKER_COUNT,
} from '../../src/tiles/download/fetchTiles';
import {buildPack} from '../../src/tiles/pack';
import {planClaimPack} from '../../src/tiles/planPacks';
import {TileStore} from '../../src/tiles/storage/tileStore';
import {
  CLAIM_CENTER,
  createTileDevice,
  getTileAt,
  isSameTile,
  sendStatus,
} from './support';

const SHORT_TIMEOUT_MS = 1000;

const claim = buildTestClaim({points: buildRingPoints({radiusM: 300})});
const pack = buildPack(planClaimPack(claim, 18), 1);
const faultyTile = getTileAt(CLAIM_CENTER, 16);
const isFaultyTile = tile => isSameTile(tile, faultyTile);

let device;
beforeEach(async () => {
  device = await createTileDevice();
});

function runDownload(timeoutMs = 30_000) {
  return downloadPack(pack, {
    services: device.services,
    store: new TileStore(device.services),
    urlTemplate: device.server.imagery.urlTemplate,
    signal: new AbortController().signal,
    timing: {timeoutMs, initialBackoffMs: 1},
    onStart() {},
    onProgress() {},
  });
}

async function storeAllButFaultyTile() {
  device.setFault(isFaultyTile, sendStatus(500));
  await runDownload();
  device.resetServer();
}

function getHalfImage() {
  return device.server.image.subarray(0, device.server.image.length / 2);
}

function dropConnectionHalfway(response) {
  response.writeHead(200, {'Content-Length': device.server.image.length});
  response.write(getHalfImage(), () => response.destroy());
}

test('stores every tile with one request each', async () => {
  expect(await runDownload()).toMatchObject({
    state: 'complete',
    doneCount: pack.tileCount,
    bytes: pack.tileCount * device.server.image.length,
  });
  expect(device.listMissingTiles(pack)).toEqual([]);
  expect(device.server.requestedTiles).toHaveLength(pack.tileCount);
});

test.each([
  ['404', sendStatus(404)],
  ['204', sendStatus(204)],
  ['a persistent 429', sendStatus(429)],
  ['500', sendStatus(500)],
  [
    'an image with 500',
    response => response.writeHead(500).end(device.server.image),
  ],
  ['HTML with 200', response => response.end('<html>Wi-Fi login</html>')],
  ['an empty body with 200', sendStatus(200)],
  ['half an image with 200', response => response.end(getHalfImage())],
  ['a connection lost halfway', dropConnectionHalfway],
  ['a connection reset', response => response.destroy()],
  ['a hang before the headers', () => {}],
  ['a hang inside the body', response => response.write(getHalfImage())],
])('%s fails the pack and leaves no file', async (_name, sendFault) => {
  await storeAllButFaultyTile();
  device.setFault(isFaultyTile, sendFault);

  expect(await runDownload(SHORT_TIMEOUT_MS)).toMatchObject({
    state: 'failed',
    failure: 'tiles',
    failedCount: 1,
    availableZoom: undefined,
  });
  expect(existsSync(device.getFilePath(faultyTile))).toBe(false);
  expect(existsSync(join(device.rootDirectory, 'tiles/tmp'))).toBe(false);
});

test('a second run requests only the tile that failed', async () => {
  await storeAllButFaultyTile();

  expect(await runDownload()).toMatchObject({state: 'complete'});
  expect(device.server.requestedTiles).toEqual([faultyTile]);
});

test('repeats a request after 429', async () => {
  const countRequests = () =>
    device.server.requestedTiles.filter(isFaultyTile).length;
  device.setFault(
    tile => isFaultyTile(tile) && countRequests() <= 2,
    sendStatus(429),
  );

  expect(await runDownload()).toMatchObject({state: 'complete'});
  expect(countRequests()).toBe(3);
});

test('stops early when every request fails', async () => {
  device.setFault(() => true, sendStatus(403));

  expect(await runDownload()).toMatchObject({failedCount: pack.tileCount});
  expect(device.server.requestedTiles.length).toBeLessThan(
    MAX_CONSECUTIVE_FAILURE_COUNT + WORKER_COUNT,
  );
});

test.each([404, 204])(
  'reports the last zoom before status %d',
  async status => {
    device.setFault(({z}) => z > 16, sendStatus(status));
    expect(await runDownload()).toMatchObject({
      state: 'failed',
      availableZoom: 16,
    });
  },
);

test.each([
  ['the deepest zooms answer 500', ({z}) => z > 16, 500],
  ['a lower zoom has a gap too', ({z}) => z > 16 || z === 5, 404],
  ['the provider has no tile at all', () => true, 404],
])('reports no available zoom when %s', async (_name, isAffected, status) => {
  device.setFault(isAffected, sendStatus(status));
  expect(await runDownload()).toMatchObject({
    state: 'failed',
    availableZoom: undefined,
  });
});

test('makes no request on a full disk', async () => {
  device.services.tileDisk.getFreeBytes = async () => 1_000_000;

  expect(await runDownload()).toMatchObject({failure: 'diskFull'});
  expect(device.server.requestedTiles).toEqual([]);
});

test('reports a disk that fills up during the download', async () => {
  const {tileDisk, tileSource} = device.services;
  device.setFault(isFaultyTile, response => {
    tileDisk.getFreeBytes = async () => 0;
    tileSource.download = () =>
      Promise.reject(new Error('Download interrupted.'));
    response.end(getHalfImage());
  });

  expect(await runDownload()).toMatchObject({failure: 'diskFull'});
});

test('is not complete when a move reports success without a file', async () => {
  device.services.fileStore.moveFile = async () => {};
  expect(await runDownload()).toMatchObject({state: 'failed', doneCount: 0});
});

test('fails when the tiles cannot be excluded from the backup', async () => {
  device.services.tileDisk.excludeFromBackup = () =>
    Promise.reject(new Error('EACCES'));
  expect(await runDownload()).toEqual({state: 'failed', failure: 'storage'});
});
