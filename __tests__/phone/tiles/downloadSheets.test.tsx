import {renderAsync, screen} from '@testing-library/react-native';
import {AreaDownloadSheet} from '../../../app/components/download/AreaDownloadSheet';
import {RouteDownloadSheet} from '../../../app/components/download/RouteDownloadSheet';
import {RootProviders} from '../../../app/providers/RootProviders';
import {buildTestClaim} from '../../../dev/stubs/claimFactory';
import {claimCollection} from '../../../src/claims/claim';
import {createAppStore} from '../../../src/redux/store';
import {saveRecords} from '../../../src/storage/records';
import {createTestServices} from '../../support/testStore';
import {pressButton, settleScreen} from '../screens/support';

const CLAIM = buildTestClaim();
const POSITION = {lat: 5.03, lng: -55.16};
const ROUTE_SHEET = (
  <RouteDownloadSheet claimId={CLAIM.id} onClose={jest.fn()} />
);

jest.useFakeTimers();

/** Reports one fix, which is fresh and precise unless `changes` say otherwise. */
function createLocation(changes = {}) {
  return {
    requestPermission: async () => {},
    watchPosition(onFix) {
      onFix({...POSITION, accuracyM: 5, timestampMs: Date.now(), ...changes});
      return () => {};
    },
  };
}

async function renderSheet(sheet, overrides) {
  const services = createTestServices({
    deviceLocale: 'en',
    imagery: {urlTemplate: '', attribution: '', maxZoom: 18},
    location: createLocation(),
    router: null,
    ...overrides,
  });
  await saveRecords(services.keyValueStore, claimCollection, [CLAIM]);
  await renderAsync(
    <RootProviders services={services} store={createAppStore(services)}>
      {sheet}
    </RootProviders>,
  );
  await settleScreen();
}

test.each([
  ['route', ROUTE_SHEET],
  ['area', <AreaDownloadSheet isVisible viewport={{}} onClose={jest.fn()} />],
])('the %s sheet says that the build has no imagery', async (_name, sheet) => {
  await renderSheet(sheet, {imagery: null});
  expect(await screen.findByText(/has no satellite imagery/)).toBeOnTheScreen();
  expect(screen.queryByText('Start download')).toBeNull();
});

test.each([
  ['an old fix', {timestampMs: 0}, /Waiting for GPS/],
  ['an approximate fix', {accuracyM: 2000}, /too rough/],
])('%s cannot start a route', async (_name, changes, expectedMessage) => {
  await renderSheet(ROUTE_SHEET, {location: createLocation(changes)});

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start download'})).toBeDisabled();
  expect(screen.getByRole('button', {name: /claim only/})).toBeEnabled();
});

test('a route that is too long offers the claim alone', async () => {
  await renderSheet(ROUTE_SHEET, {
    location: createLocation({lat: 31.2, lng: 121.5}),
  });
  await pressButton('Start download');

  expect(
    await screen.findByText(/too long for one download/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /claim only/})).toBeEnabled();
});

describe('with a route server', () => {
  const route = jest.fn(
    (_from, _to, signal) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  beforeEach(async () => {
    route.mockClear();
    await renderSheet(ROUTE_SHEET, {router: {host: 'routes.example', route}});
    await pressButton('Start download');
  });

  test('Start names the server before it sends anything', async () => {
    expect(await screen.findByText(/at routes\.example/)).toBeOnTheScreen();
    expect(route).not.toHaveBeenCalled();
  });

  test('Cancel aborts the request and returns to Start', async () => {
    await pressButton('Send and find the road');
    await pressButton('Cancel');

    expect(route.mock.calls[0][2].aborted).toBe(true);
    expect(await screen.findByText('Start download')).toBeOnTheScreen();
  });
});
