import type {LatLng} from '../geo/types';

export type Unsubscribe = () => void;

export interface PositionFix extends LatLng {
  accuracyM: number;
  /** Direction of travel, clockwise from true north; null when not moving. */
  courseDeg: number | null;
  timestampMs: number;
}

/** 'unavailable' means that location services are switched off. */
export type LocationFailure = 'denied' | 'unavailable';

export interface LocationProvider {
  /** Shows the system prompt where needed. `watchPosition` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Runs the satellite receiver at full accuracy until unsubscribed. */
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
}

/** Each listener receives the current value first, then every change. */
export interface DeviceMonitor {
  /** `isOnline` is true on any network, including one without internet access. */
  watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceServices {
  location: LocationProvider;
  deviceMonitor: DeviceMonitor;
  deviceLocale: string;
  /** Opens the app's page in the system settings, where permissions are set. */
  openSystemSettings(): Promise<void>;
}
