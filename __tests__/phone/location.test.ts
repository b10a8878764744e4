import Geolocation from '@react-native-community/geolocation';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {AppState, PermissionsAndroid, Platform} from 'react-native';
import {createPhoneLocationProvider} from '../../app/services/location';

const POSITION = {
  coords: {latitude: 5, longitude: -55, accuracy: 4},
  timestamp: 1,
};
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');

async function startWatch(provider = createPhoneLocationProvider()) {
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  const unsubscribe = provider.watchPosition(onFix, onFailure);
  await flushPromises();
  return {provider, onFix, onFailure, unsubscribe};
}

function countNativeWatches(): number {
  return (
    Geolocation.watchPosition.mock.calls.length -
    Geolocation.clearWatch.mock.calls.length
  );
}

function runOnPlatform(platform: string) {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    checkPermission.mockResolvedValue(true);
  });
}

describe.each(['android', 'ios'])('on %s', platform => {
  runOnPlatform(platform);

  test('watches the satellite receiver at full accuracy, with no filter or timeout', async () => {
    await startWatch();
    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  test('delivers a fix to every subscriber', async () => {
    const first = await startWatch();
    const second = await startWatch(first.provider);
    Geolocation.watchPosition.mock.lastCall[0](POSITION);
    const expected = expect.objectContaining({lat: 5, lng: -55, accuracyM: 4});
    expect(first.onFix).toHaveBeenCalledWith(expected);
    expect(second.onFix).toHaveBeenCalledWith(expected);
  });

  test('runs the receiver until the last subscriber leaves', async () => {
    const first = await startWatch();
    const second = await startWatch(first.provider);
    first.unsubscribe();
    expect(countNativeWatches()).toBe(1);
    second.unsubscribe();
    expect(countNativeWatches()).toBe(0);
  });

  test('leaves no watch after an immediate unsubscribe', async () => {
    createPhoneLocationProvider().watchPosition(jest.fn(), jest.fn())();
    await flushPromises();
    expect(countNativeWatches()).toBe(0);
  });
});

describe('only on Android', () => {
  runOnPlatform('android');

  test("selects the platform's provider, not Play services", () => {
    createPhoneLocationProvider();
    expect(
      Geolocation.setRNConfiguration.mock.lastCall[0].locationProvider,
    ).toBe('android');
  });

  test('an approximate-only grant is a denial', async () => {
    checkPermission.mockImplementation(async name => name.includes('COARSE'));
    const {onFailure} = await startWatch();
    expect(onFailure).toHaveBeenCalledWith('denied');
  });

  test('requestPermission resolves when the native request rejects', async () => {
    requestPermissions.mockRejectedValue(new Error('No current activity'));
    await expect(
      createPhoneLocationProvider().requestPermission(),
    ).resolves.toBeUndefined();
  });

  test('restarts the watch when the notification shade closes', async () => {
    await startWatch();
    const [, onFocus] = AppState.addEventListener.mock.calls.find(
      ([type]) => type === 'focus',
    );
    await onFocus();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });
});

describe('only on iOS', () => {
  runOnPlatform('ios');

  test('requestPermission resolves although the library never calls back', async () => {
    await createPhoneLocationProvider().requestPermission();
    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  test('reports a denial that predates the watch', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(
      (_onPosition, onError) => onError({code: 1, PERMISSION_DENIED: 1}),
    );
    const {onFailure} = await startWatch();
    expect(onFailure).toHaveBeenCalledWith('denied');
  });
});
