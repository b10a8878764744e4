import {useCallback, useEffect, useState} from 'react';
import type {LocationFailure, PositionFix} from '../../src/device/services';
import {selectIsForeground} from '../../src/redux/deviceSlice';
import {useServices} from '../providers/ServicesContext';
import {useAppSelector} from '../providers/storeHooks';

/** A walker covers about 40 m in this time. */
const STALE_FIX_AGE_MS = 30_000;

export interface LocationState {
  /** The latest fix; null before the first one, and while permission is denied. */
  fix: PositionFix | null;
  isStale: boolean;
  failure: LocationFailure | null;
}

const INITIAL_STATE: LocationState = {fix: null, isStale: false, failure: null};

function getRemainingFreshMs(fix: PositionFix): number {
  return Math.min(
    STALE_FIX_AGE_MS,
    fix.timestampMs + STALE_FIX_AGE_MS - Date.now(),
  );
}

/** Runs the GPS while `isActive` is true and the app is in the foreground. */
export function useLocation(isActive: boolean) {
  const {location} = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [state, setState] = useState(INITIAL_STATE);
  const [permissionRequestCount, setPermissionRequestCount] = useState(0);

  const requestPermission = useCallback(async () => {
    await location.requestPermission();
    setPermissionRequestCount(count => count + 1);
  }, [location]);

  // Independent of isForeground: Android's prompt itself backgrounds the app.
  const needsFirstRequest = isActive && permissionRequestCount === 0;
  useEffect(() => {
    if (needsFirstRequest) {
      void requestPermission();
    }
  }, [needsFirstRequest, requestPermission]);

  useEffect(() => {
    if (!isActive || !isForeground || permissionRequestCount === 0) {
      return undefined;
    }
    setState(previous => ({...previous, failure: null}));
    return location.watchPosition(
      fix =>
        setState({fix, isStale: getRemainingFreshMs(fix) <= 0, failure: null}),
      failure =>
        setState(previous => ({
          fix: failure === 'denied' ? null : previous.fix,
          isStale: true,
          failure,
        })),
    );
  }, [location, isActive, isForeground, permissionRequestCount]);

  // Timers are suspended in the background, so the timeout restarts on return.
  useEffect(() => {
    if (!state.fix || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(
      () => setState(previous => ({...previous, isStale: true})),
      getRemainingFreshMs(state.fix),
    );
    return () => clearTimeout(timer);
  }, [state.fix, isForeground]);

  return {...state, requestPermission};
}
