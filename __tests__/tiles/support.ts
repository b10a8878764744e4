import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pointToTile} from '@mapbox/tilebelt';
import {createNodeFileStore} from '../../dev/node/fileStore';
import {buildRingPoints} from '../../dev/stubs/claimFactory';
import {createNodeTileServices} from '../../dev/tiles/nodeTileServices';
import {startTileServer} from '../../dev/tiles/tileServer';
import {createClaim} from '../../src/redux/claimThunks';
import {startRouteDownload} from '../../src/redux/packDownloads';
import {selectPacks} from '../../src/redux/packsSlice';
import {isPackQueued, listPackTiles} from '../../src/tiles/pack';
import {getTilePath} from '../../src/tiles/tilePaths';
import {
  createTemporaryDirectory,
  createTestServices,
  waitForState,
} from '../support/testStore';

export const CLAIM_CENTER = {lat: 5.05, lng: -55.15};
export const USER_POSITION = {lat: 5.03, lng: -55.16};

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));

export function closeAfterTest(server) {
  servers.push(server);
  return server;
}

/** Uses tilebelt, so that expected tiles do not come from the code under test. */
export function getTileAt({lat, lng}, z) {
  const [x, y] = pointToTile(lng, lat, z);
  return {z, x, y};
}

export function isSameTile(a, b) {
  return getTilePath(a) === getTilePath(b);
}

/** Returns services with a real directory and a loopback tile server. */
export async function createTileDevice() {
  const server = closeAfterTest(await startTileServer());
  const rootDirectory = createTemporaryDirectory();
  const services = createTestServices({
    ...createNodeTileServices(rootDirectory),
    fileStore: createNodeFileStore(rootDirectory),
    backgroundTask: {beginTask: jest.fn(), endTask: jest.fn()},
    imagery: server.imagery,
  });
  const getFilePath = tile => join(rootDirectory, getTilePath(tile));
  const isOnDisk = tile =>
    existsSync(getFilePath(tile)) &&
    readFileSync(getFilePath(tile)).equals(server.image);

  return {
    server,
    services,
    rootDirectory,
    getFilePath,
    isOnDisk,
    listMissingTiles: pack =>
      listPackTiles(pack).filter(tile => !isOnDisk(tile)),
    /** Answers the tiles that match `isAffected` with `sendFault`. */
    setFault(isAffected, sendFault) {
      server.handleRequest = (response, tile) =>
        isAffected(tile) ? sendFault(response) : server.sendImage(response);
    },
    /** Removes the fault and forgets the requests so far. */
    resetServer() {
      server.handleRequest = server.sendImage;
      server.requestedTiles = [];
    },
  };
}

export function sendStatus(status, headers = {}) {
  return response => response.writeHead(status, headers).end();
}

/** Leaves each request for zoom 18 unanswered, and resolves at the first. */
export function stallDownload(device) {
  return new Promise(resolve => device.setFault(({z}) => z === 18, resolve));
}

export function saveSmallClaim(store, center = CLAIM_CENTER) {
  const points = buildRingPoints({center, radiusM: 300});
  return store.dispatch(createClaim({name: 'Claim', kind: 'polygon', points}));
}

export function requestRoute(store, claim, overrides = {}) {
  return store.dispatch(
    startRouteDownload({
      claim,
      origin: USER_POSITION,
      isRoadPreferred: true,
      signal: new AbortController().signal,
      ...overrides,
    }),
  );
}

export function getPacks(store) {
  return selectPacks(store.getState());
}

export function getPackIds(store) {
  return getPacks(store).map(pack => pack.id);
}

export function getPackStates(store) {
  return getPacks(store).map(pack => pack.state);
}

/** Resolves when the running download or deletion has ended and is stored. */
export function waitForTileLock(store) {
  return store.dispatch((_dispatch, _getState, {tiles}) =>
    tiles.runExclusive(() => new Promise(setImmediate)),
  );
}

/** Resolves when no pack is queued or unverified. */
export async function waitUntilIdle(store) {
  await waitForState(
    store,
    state =>
      !selectPacks(state).some(isPackQueued) &&
      state.packs.unverifiedIds.length === 0,
  );
  await waitForTileLock(store);
}

export async function downloadRoute(store, claim, overrides = {}) {
  await requestRoute(store, claim, overrides);
  await waitUntilIdle(store);
}

export function buildView(changes = {}) {
  return {
    center: CLAIM_CENTER,
    zoom: 16,
    bearingDeg: 0,
    pitchDeg: 0,
    size: {width: 390, height: 780},
    ...changes,
  };
}
