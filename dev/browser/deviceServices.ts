import type {
  DeviceMonitor,
  DeviceServices,
  LocationProvider,
} from '../../src/device/services';
import {computeDestination} from '../../src/geo/geodesic';
import {createStubDeviceMonitor} from '../stubs/stubDeviceMonitor';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from './simulation';

const FIX_INTERVAL_MS = 1000;
const DISTANCE_PER_FIX_M = 25;
const COURSE_DEG = 135;
const ACCURACY_M = 5;

const simulatedLocation: LocationProvider = {
  requestPermission: async () => {},
  watchPosition(onFix, onFailure) {
    function reportPosition() {
      const {gps, position} = getSimulation();
      if (gps === 'denied' || gps === 'unavailable') {
        onFailure(gps);
      } else if (gps !== 'noFix') {
        const courseDeg = gps === 'moving' ? COURSE_DEG : null;
        onFix({
          ...position,
          accuracyM: ACCURACY_M,
          courseDeg,
          timestampMs: Date.now(),
        });
      }
      if (gps === 'moving') {
        updateSimulation({
          position: computeDestination(
            position,
            COURSE_DEG,
            DISTANCE_PER_FIX_M,
          ),
        });
      }
    }
    reportPosition();
    const timer = setInterval(reportPosition, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

export function isBrowserOnline(): boolean {
  return navigator.onLine && !getSimulation().isOffline;
}

function createBrowserDeviceMonitor(): DeviceMonitor {
  const monitor = createStubDeviceMonitor();
  function updateMonitor() {
    monitor.setOnline(isBrowserOnline());
    monitor.setForeground(!document.hidden && !getSimulation().isScreenLocked);
  }
  updateMonitor();
  subscribeToSimulation(updateMonitor);
  for (const eventName of ['online', 'offline', 'visibilitychange']) {
    window.addEventListener(eventName, updateMonitor);
  }
  return monitor;
}

export function createBrowserDeviceServices(): DeviceServices {
  return {
    location: simulatedLocation,
    deviceMonitor: createBrowserDeviceMonitor(),
    deviceLocale: navigator.language,
    openSystemSettings: async () =>
      updateSimulation({isCameraDenied: false, gps: 'stationary'}),
  };
}
