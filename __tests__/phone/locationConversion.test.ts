import {Platform} from 'react-native';
import {
  convertError,
  convertPosition,
} from '../../app/services/location/conversion';

const COORDS = {latitude: 5, longitude: -55, accuracy: 4};
const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const NOW_MS = 900_000;
const FIX_TIME_MS = 100_000;

jest.useFakeTimers({now: NOW_MS});

function convertCoords(coords = {}) {
  return convertPosition({
    coords: {...COORDS, ...coords},
    timestamp: FIX_TIME_MS,
  });
}

test.each([
  ['a walker', {heading: 135, speed: 1.4}, 135],
  ['a stationary receiver', {heading: 135, speed: 0.1}, null],
  ["Android's missing value", {heading: 0, speed: 1.4}, null],
  ["iOS's missing value", {heading: -1, speed: 1.4}, null],
])('converts the course of %s', (_name, coords, expected) => {
  expect(convertCoords(coords).courseDeg).toBe(expected);
});

test('drops a position with a negative accuracy', () => {
  expect(convertCoords({accuracy: -1})).toBeNull();
});

test.each([
  ['android', NOW_MS],
  ['ios', FIX_TIME_MS],
])("on %s, a fix's time is on the phone's clock", (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(convertCoords().timestampMs).toBe(expected);
});

test.each([
  ['android', 2, 'No location provider available.', 'unavailable'],
  ['android', 3, 'Provider gps is temporarily unavailable.', null],
  ['ios', 1, 'User denied access to location services.', 'denied'],
  [
    'ios',
    2,
    'This application is not authorized to use location services',
    'denied',
  ],
  ['ios', 2, 'Unable to retrieve location.', null],
])('on %s, error %i "%s" is %s', (platform, code, message, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(convertError({...ERROR_CODES, code, message})).toBe(expected);
});
