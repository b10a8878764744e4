import {fireEventAsync, screen, within} from '@testing-library/react-native';
import {buildTestClaim} from '../../../dev/stubs/claimFactory';
import {
  getButton,
  openTab,
  pressButton,
  renderApp,
  settleScreen,
} from './support';

const CLAIM = buildTestClaim();

jest.useFakeTimers();

let services;

function pressConfirmButton() {
  const sheet = screen.getAllByLabelText('Delete this claim?')[0];
  return fireEventAsync.press(
    within(sheet).getByRole('button', {name: 'Delete'}),
  );
}

beforeEach(async () => {
  services = await renderApp({
    claims: [CLAIM],
    imagery: {urlTemplate: '', attribution: '', maxZoom: 18},
    router: {host: 'routes.example'},
    location: {
      requestPermission: async () => {},
      watchPosition(onFix) {
        onFix({lat: 5.03, lng: -55.16, accuracyM: 5, timestampMs: Date.now()});
        return () => {};
      },
    },
  });
  await openTab('Markers');
  await fireEventAsync.press(screen.getByText(CLAIM.name));
  await settleScreen();
});

test('a double tap on Delete does not confirm the deletion', async () => {
  await fireEventAsync.press(getButton('Delete'));

  await pressConfirmButton();
  await settleScreen();

  expect(screen.getByText('Perimeter')).toBeOnTheScreen();
});

test('a double tap on Start download does not answer the consent question', async () => {
  await pressButton(/Download offline/);
  await fireEventAsync.press(getButton('Start download'));

  await pressButton('Use a straight line');

  expect(getButton('Send and find the road')).toBeOnTheScreen();
});

test('a reopened confirmation does not show the previous failure', async () => {
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Delete');
  await pressConfirmButton();
  await screen.findByText(/That did not work/);

  await pressButton('Cancel');
  await pressButton('Delete');

  expect(screen.queryByText(/That did not work/)).toBeNull();
});
