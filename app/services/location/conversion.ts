import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationFailure, PositionFix} from '../../../src/device/services';

/** Below a slow walk, the receiver's course is noise. */
const MIN_COURSE_SPEED_M_PER_S = 0.5;

/** Returns null for an invalid position, which iOS marks with a negative accuracy. */
export function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): PositionFix | null {
  if (coords.accuracy < 0) {
    return null;
  }
  // A missing course is -1 on iOS and 0 on Android.
  const hasCourse =
    (coords.heading ?? 0) > 0 &&
    (coords.speed ?? 0) >= MIN_COURSE_SPEED_M_PER_S;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    courseDeg: hasCourse ? coords.heading : null,
    // Android delivers only new fixes, in satellite time, from which the phone's
    // clock may have drifted. iOS uses the phone's clock and may deliver a cached fix.
    timestampMs: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

/** Returns null for a transient error, after which the receiver keeps searching. */
export function convertError(error: GeolocationError): LocationFailure | null {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  if (error.code !== error.POSITION_UNAVAILABLE) {
    return null;
  }
  if (Platform.OS === 'android') {
    return 'unavailable';
  }
  // On iOS, only the message distinguishes a device restriction from "no fix yet".
  return error.message.includes('not authorized') ? 'denied' : null;
}
