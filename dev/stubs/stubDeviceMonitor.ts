import type {DeviceMonitor} from '../../src/device/services';

function createObservableFlag() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    setValue(value: boolean) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    watchValue(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}

export interface StubDeviceMonitor extends DeviceMonitor {
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
}

/** Starts online and in the foreground. */
export function createStubDeviceMonitor(): StubDeviceMonitor {
  const online = createObservableFlag();
  const foreground = createObservableFlag();
  return {
    watchNetwork: online.watchValue,
    watchForeground: foreground.watchValue,
    setOnline: online.setValue,
    setForeground: foreground.setValue,
  };
}
