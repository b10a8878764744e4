import {
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../../App';
import {createAppStore} from '../../src/redux/store';
import {createTestServices} from '../support/testStore';

jest.mock('@react-native-vector-icons/ionicons/static', () => ({
  Ionicons: () => null,
}));

async function renderMapScreen(MapView) {
  const stopWatching = jest.fn();
  const location = {
    requestPermission: async () => {},
    watchPosition: jest.fn(() => stopWatching),
  };
  const services = createTestServices({deviceLocale: 'en', location, MapView});
  render(<App services={services} store={createAppStore(services)} />);
  await fireEventAsync(
    await screen.findByTestId('main-map', {}, {timeout: 30_000}),
    'layout',
    {nativeEvent: {layout: {width: 390, height: 700}}},
  );
  return {location, stopWatching};
}

afterEach(() => jest.restoreAllMocks());

test('GPS stops when the user leaves the map', async () => {
  const {location, stopWatching} = await renderMapScreen(() => null);
  await waitFor(() => expect(location.watchPosition).toHaveBeenCalled());

  await fireEventAsync.press(screen.getByRole('tab', {name: 'Markers'}));

  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('a screen that crashed comes back with Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  await renderMapScreen(() => {
    if (isBroken) {
      throw new Error('Simulated render error');
    }
    return null;
  });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  isBroken = false;
  await fireEventAsync.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByTestId('main-map')).toBeOnTheScreen();
});
