import Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';
import type {
  LocationFailure,
  LocationProvider,
  PositionFix,
} from '../../../src/device/services';
import {convertError, convertPosition} from './conversion';

/** Any distance filter would silence the receiver, and age the fix, while the user stands still. */
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
};
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

interface Subscriber {
  onFix(fix: PositionFix): void;
  onFailure(failure: LocationFailure): void;
}

function ignoreResult(): void {}

async function requestPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]).catch(ignoreResult);
  } else {
    // Not awaited: the callbacks fire only if the authorization changes.
    Geolocation.requestAuthorization(ignoreResult, ignoreResult);
  }
}

/**
 * All subscribers share one native watch, because the library reuses the IDs of
 * concurrent watches and reports a start-up failure only to the first.
 */
export function createPhoneLocationProvider(): LocationProvider {
  const subscribers = new Set<Subscriber>();
  let watchId: number | null = null;

  function reportPosition(position: GeolocationResponse) {
    const fix = convertPosition(position);
    if (fix) {
      subscribers.forEach(subscriber => subscriber.onFix(fix));
    }
  }

  function reportFailure(failure: LocationFailure | null) {
    if (failure) {
      subscribers.forEach(subscriber => subscriber.onFailure(failure));
    }
  }

  function reportError(error: GeolocationError) {
    reportFailure(convertError(error));
  }

  function stopWatch() {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  async function restartWatch() {
    // The library reports a denial or an approximate-only grant as "no provider".
    const isDenied =
      Platform.OS === 'android' &&
      !(await PermissionsAndroid.check(FINE_LOCATION));
    stopWatch();
    if (isDenied) {
      reportFailure('denied');
    } else if (subscribers.size > 0) {
      if (Platform.OS === 'ios') {
        // A watch is silent about an earlier denial, which this request reports.
        // It must come first, because it stops a running watch.
        Geolocation.getCurrentPosition(ignoreResult, reportError, {
          ...WATCH_OPTIONS,
          timeout: 1,
        });
      }
      watchId = Geolocation.watchPosition(
        reportPosition,
        reportError,
        WATCH_OPTIONS,
      );
    }
  }

  Geolocation.setRNConfiguration({
    // On iOS a watch must prompt again after an "Allow Once" grant has expired.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The platform's GPS provider, which needs neither Play services nor a network.
    locationProvider: 'android',
  });
  if (Platform.OS === 'android') {
    // Quick Settings can switch location on or off without pausing the app.
    AppState.addEventListener('focus', restartWatch);
  }

  return {
    requestPermission,
    watchPosition(onFix, onFailure) {
      const subscriber = {onFix, onFailure};
      subscribers.add(subscriber);
      void restartWatch();
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
