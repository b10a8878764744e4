import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {App} from '../../../App';
import {claimCollection} from '../../../src/claims/claim';
import {createAppStore} from '../../../src/redux/store';
import {saveRecords} from '../../../src/storage/records';
import {createTestServices} from '../../support/testStore';

/** Outlasts a sheet's animation and every debounce. */
const SETTLE_MS = 1000;

/** Requires fake timers. */
export function settleScreen() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export async function renderApp({claims = [], ...overrides} = {}) {
  const services = createTestServices({
    deviceLocale: 'en',
    MapView: () => null,
    location: {
      requestPermission: async () => {},
      watchPosition: () => () => {},
    },
    fileStore: {
      importFile: async () => {},
      getUri: async path => `file:///${path}`,
      listDirectory: async () => [],
      deletePath: async () => {},
    },
    ...overrides,
  });
  await saveRecords(services.keyValueStore, claimCollection, claims);
  await renderAsync(
    <App services={services} store={createAppStore(services)} />,
  );
  await settleScreen();
  return services;
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Does not wait for the handler's promise, as `fireEventAsync` would. */
export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await settleScreen();
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', {name}));
  await settleScreen();
}

/** Returns a stub whose calls stay pending until `finishCalls` runs `implementation` for them. */
export function createPendingStub(implementation) {
  const resolvers = [];
  return {
    stub: (...args) =>
      new Promise(resolve =>
        resolvers.push(() => resolve(implementation(...args))),
      ),
    async finishCalls() {
      await act(async () => resolvers.splice(0).forEach(resolve => resolve()));
      await settleScreen();
    },
  };
}
