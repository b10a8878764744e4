import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createNodeFileStore} from '../../dev/node/fileStore';
import {createMemoryKeyValueStore} from '../../dev/stubs/memoryKeyValueStore';
import {createStubDeviceMonitor} from '../../dev/stubs/stubDeviceMonitor';
import {startApp} from '../../src/redux/startApp';
import {createAppStore} from '../../src/redux/store';

const temporaryRoot = mkdtempSync(join(tmpdir(), 'cornerpost-test-'));
afterAll(() => rmSync(temporaryRoot, {recursive: true, force: true}));

export function createTemporaryDirectory() {
  return mkdtempSync(join(temporaryRoot, 'device-'));
}

/** Returns the services that start-up needs, plus `overrides`. */
export function createTestServices(overrides = {}) {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createNodeFileStore(createTemporaryDirectory()),
    deviceMonitor: createStubDeviceMonitor(),
    imagery: null,
    ...overrides,
  };
}

/** Starts the app's store. Passing the same `services` again simulates a restart. */
export async function startTestStore(services = createTestServices()) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  return store;
}

/** Resolves once `predicate` holds for the store's state. */
export function waitForState(store, predicate) {
  return new Promise<void>(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
