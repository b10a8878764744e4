import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {setGenericPassword} from 'react-native-keychain';
import {createPhoneServices} from '../../app/services';
import NativeImageEncoder from '../../app/services/specs/NativeImageEncoder';
import NativePdfRenderer from '../../app/services/specs/NativePdfRenderer';

const JPEG_OPTIONS = {maxSidePx: 2560, quality: 92};
const {deviceMonitor, imageEncoder, keyValueStore, pdfRenderer, secretStore} =
  createPhoneServices();

describe('deviceMonitor', () => {
  test("disables the library's reachability requests", () => {
    const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test('a network without internet access counts as online', () => {
    const listener = jest.fn();
    deviceMonitor.watchNetwork(listener);
    NetInfo.addEventListener.mock.lastCall[0]({
      isConnected: true,
      isInternetReachable: false,
    });
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('app state %s gives isForeground %s', (state, expected) => {
    const listener = jest.fn();
    deviceMonitor.watchForeground(listener);
    AppState.addEventListener.mock.lastCall[1](state);
    expect(listener.mock.calls).toEqual([[true], [expected]]);
  });
});

describe('keyValueStore', () => {
  const keys = Array.from({length: 2000}, (_, index) => `claim:${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `${key} value`]));

  test('getMany merges the results of all batches', async () => {
    await keyValueStore.setMany(entries);
    expect(await keyValueStore.getMany(keys)).toEqual(entries);
  });

  test.each(['getMany', 'removeMany'])(
    "%s stays within SQLite's 999 variables",
    async method => {
      const query = jest
        .spyOn(createAsyncStorage('cornerpost'), method)
        .mockClear();
      await keyValueStore[method](keys);
      expect(query.mock.calls.map(([batch]) => batch.length)).toEqual([
        999, 999, 2,
      ]);
    },
  );
});

describe('secretStore', () => {
  test('a missing secret is null', async () => {
    expect(await secretStore.getSecret('apiKey')).toBeNull();
  });

  test('a secret is bound to this device and needs no biometrics', async () => {
    setGenericPassword.mockResolvedValue({service: 'apiKey'});
    await secretStore.setSecret('apiKey', 'value');
    expect(setGenericPassword).toHaveBeenLastCalledWith('apiKey', 'value', {
      service: 'apiKey',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('setSecret rejects when the keychain stores nothing', async () => {
    setGenericPassword.mockResolvedValue(false);
    await expect(secretStore.setSecret('apiKey', 'value')).rejects.toThrow(
      'apiKey',
    );
  });
});

test('imageEncoder passes the options in the order of the native spec', () => {
  imageEncoder.encodeJpeg('file:///a.png', JPEG_OPTIONS);
  expect(NativeImageEncoder.encodeJpeg).toHaveBeenCalledWith(
    'file:///a.png',
    2560,
    92,
  );
});

test('pdfRenderer passes the options in the order of the native spec', () => {
  pdfRenderer.renderPage('file:///a.pdf', 3, JPEG_OPTIONS);
  expect(NativePdfRenderer.renderPage).toHaveBeenCalledWith(
    'file:///a.pdf',
    3,
    2560,
    92,
  );
});
