import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Keeps the screen on and, if it is locked anyway, keeps JavaScript and its
   * timers running for about 30 s. Idempotent.
   */
  beginTask(): void;
  endTask(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBackgroundTask');
