import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {DeviceMonitor} from '../../src/device/services';

export function createPhoneDeviceMonitor(): DeviceMonitor {
  // By default NetInfo polls a third party's server to test for internet access.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchNetwork: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected === true),
      ),
    watchForeground(listener) {
      // iOS reports 'inactive' while a system prompt covers the running app.
      const reportState = (state: string | null | undefined) =>
        listener(state !== 'background');
      reportState(AppState.currentState);
      const subscription = AppState.addEventListener('change', reportState);
      return () => subscription.remove();
    },
  };
}
