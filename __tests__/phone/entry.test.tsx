import {pickFile, read, stat} from '@dr.pogodin/react-native-fs';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {AppRegistry} from 'react-native';
import {capture} from '../../app/i18n/en/capture';
import {review} from '../../app/i18n/en/review';
import {createPhoneKeyValueStore} from '../../app/services/keyValueStore';
import NativePdfRenderer from '../../app/services/specs/NativePdfRenderer';
import {buildTestClaim} from '../../dev/stubs/claimFactory';
import {claimCollection} from '../../src/claims/claim';
import {saveRecords} from '../../src/storage/records';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
require('../../index');
const [, getRootComponent] = registerComponent.mock.calls.find(
  ([name]) => name === 'Cornerpost',
);

jest.useFakeTimers();

async function openTab(name: string) {
  const PhoneApp = getRootComponent();
  render(<PhoneApp />);
  const tab = await screen.findByTestId(`tab-${name}`);
  await act(async () => fireEvent.press(tab));
}

test('Markers lists a claim from the native key-value store', async () => {
  await saveRecords(createPhoneKeyValueStore(), claimCollection, [
    buildTestClaim({name: 'Sara Kreek'}),
  ]);
  await openTab('Markers');
  expect(screen.getByText('Sara Kreek')).toBeOnTheScreen();
});

test('Map shows the accuracy of a native position', async () => {
  await openTab('Map');
  const layout = {width: 390, height: 700};
  await act(async () =>
    fireEvent(screen.getByTestId('main-map'), 'layout', {
      nativeEvent: {layout},
    }),
  );
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  act(() =>
    emitPosition({
      coords: {latitude: 5, longitude: -55, accuracy: 7},
      timestamp: Date.now(),
    }),
  );
  expect(screen.getByText(/GPS ±7\sm/)).toBeOnTheScreen();
});

test("Capture explains the native renderer's password error", async () => {
  pickFile.mockResolvedValue(['content://documents/1']);
  stat.mockResolvedValue({size: 8});
  read.mockResolvedValue(btoa('%PDF-1.7'));
  NativePdfRenderer.getPageCount.mockRejectedValue({code: 'E_PDF_PASSWORD'});
  await openTab('Capture');
  fireEvent.press(screen.getByText(capture.pickPdf));
  expect(
    await screen.findByText(capture.problems.passwordProtected),
  ).toBeOnTheScreen();
});

test('Review opens for typed points', async () => {
  await openTab('Capture');
  fireEvent.press(screen.getByText(capture.type));
  expect(await screen.findByText(review.title)).toBeOnTheScreen();
});

test('Settings renders', async () => {
  await openTab('Settings');
  expect(screen.getByText('简体中文')).toBeOnTheScreen();
});

test('a remounted root does not start the background work again', async () => {
  await openTab('Markers');
  await screen.unmountAsync();
  NetInfo.addEventListener.mockClear();

  await openTab('Markers');

  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('registers the headless task that the Android module starts', () => {
  const [taskKey] = registerHeadlessTask.mock.lastCall;
  const source = readFileSync(
    'android/app/src/main/java/app/cornerpost/modules/BackgroundTaskModule.kt',
    'utf8',
  );
  expect(source).toContain(`HEADLESS_TASK_KEY = "${taskKey}"`);
});
