import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {openTab, pressButton, renderApp, settleScreen} from './support';

const REGION = {
  center: {lat: 5, lng: -55},
  zoom: 12,
  bearingDeg: 0,
  pitchDeg: 0,
  bounds: [-55.1, 4.9, -54.9, 5.1],
};

jest.useFakeTimers();

const backListeners = new Set();

/** Android calls the newest listener first, and stops at one that returns true. */
async function pressBackButton() {
  await act(async () =>
    [...backListeners].reverse().some(listener => listener()),
  );
  await settleScreen();
}

beforeEach(async () => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
  const MapView = jest.fn(() => null);
  await renderApp({MapView});
  await fireEventAsync(screen.getByTestId('main-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  await act(async () => MapView.mock.lastCall[0].onRegionChange(REGION));
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Download this area');
});

test('the back button closes the area download sheet', async () => {
  await pressBackButton();

  expect(screen.queryByText('Download this area')).toBeNull();
});

test('the back button works on another tab while the area download sheet is open', async () => {
  await openTab('Markers');

  await pressBackButton();

  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
});
