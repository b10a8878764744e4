import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {PhoneMapView} from '../../app/services/map/PhoneMapView';

const CENTER = {lat: 5, lng: -55};
const BOUNDS = [-56, 4, -54, 6];

function renderMap() {
  const callbacks = {
    onPress: jest.fn(),
    onRegionChange: jest.fn(),
    onUserGesture: jest.fn(),
  };
  const nativeMethods = {
    setStop: jest.fn(),
    getViewState: async () => ({
      center: [-55, 5],
      zoom: 9,
      bearing: 20,
      pitch: 55,
      bounds: BOUNDS,
    }),
  };
  render(
    <PhoneMapView
      isInteractive
      tileLayers={[]}
      overlays={[]}
      annotations={[{id: 'label', position: CENTER, element: <View />}]}
      initialCamera={{center: CENTER, zoom: 9}}
      cameraUpdate={{center: CENTER}}
      {...callbacks}
    />,
    {createNodeMock: () => nativeMethods},
  );
  return {...callbacks, ...nativeMethods};
}

async function emitEvent(
  componentType: string,
  eventName: string,
  nativeEvent = {},
) {
  const event = {nativeEvent, stopPropagation: jest.fn()};
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(componentType), eventName, event),
  );
  return event;
}

test('reports the region once the style has loaded', async () => {
  const {onRegionChange} = renderMap();
  await emitEvent('Map', 'didFinishLoadingStyle');
  expect(onRegionChange).toHaveBeenCalledWith({
    center: CENTER,
    zoom: 9,
    bearingDeg: 20,
    pitchDeg: 55,
    bounds: BOUNDS,
  });
});

test('defers a camera update until the style has loaded', async () => {
  const {setStop} = renderMap();
  expect(setStop).not.toHaveBeenCalled();
  await emitEvent('Map', 'didFinishLoadingStyle');
  expect(setStop).toHaveBeenCalledWith(
    expect.objectContaining({center: [-55, 5]}),
  );
});

test.each(['Map', 'Marker'])(
  'a tap on the %s reports the tapped position',
  async componentType => {
    const {onPress} = renderMap();
    await emitEvent(componentType, 'press', {lngLat: [-55.2, 5.1]});
    expect(onPress.mock.calls).toEqual([[{lat: 5.1, lng: -55.2}]]);
  },
);

test.each([
  [true, 1],
  [false, 0],
])(
  'a movement with userInteraction %s reports %i gestures',
  async (userInteraction, expectedCount) => {
    const {onUserGesture} = renderMap();
    await emitEvent('Map', 'regionWillChange', {userInteraction});
    expect(onUserGesture).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a tap on a marker does not bubble to the map', async () => {
  renderMap();
  const event = await emitEvent('Marker', 'press', {lngLat: [-55, 5]});
  expect(event.stopPropagation).toHaveBeenCalled();
});
