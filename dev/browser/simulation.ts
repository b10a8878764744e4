import type {LatLng} from '../../src/geo/types';
import type {StubReaderMode} from '../stubs/stubReader';

/** The device conditions and faults that the browser's services simulate. */
export interface Simulation {
  isOffline: boolean;
  isScreenLocked: boolean;
  isDiskFull: boolean;
  isCameraDenied: boolean;
  isTileServerFailing: boolean;
  isRouterFailing: boolean;
  isSyncDirectoryUnreachable: boolean;
  reader: 'model' | StubReaderMode;
  gps: 'stationary' | 'moving' | 'noFix' | 'denied' | 'unavailable';
  position: LatLng;
}

declare global {
  interface Window {
    /** Lets browser tests change the simulation. */
    updateSimulation: typeof updateSimulation;
  }
}

const STORAGE_KEY = 'simulation';

const DEFAULT_SIMULATION: Simulation = {
  isOffline: false,
  isScreenLocked: false,
  isDiskFull: false,
  isCameraDenied: false,
  isTileServerFailing: false,
  isRouterFailing: false,
  isSyncDirectoryUnreachable: false,
  reader: 'model',
  gps: 'stationary',
  position: {lat: 5.0166, lng: -55.1666},
};

const listeners = new Set<() => void>();
let simulation: Simulation = {
  ...DEFAULT_SIMULATION,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export function getSimulation(): Simulation {
  return simulation;
}

export function updateSimulation(changes: Partial<Simulation>): void {
  simulation = {...simulation, ...changes};
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(simulation));
  listeners.forEach(listener => listener());
}

export function subscribeToSimulation(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function assertDiskHasSpace(): void {
  if (simulation.isDiskFull) {
    throw Object.assign(new Error('ENOSPC: no space left on device'), {
      code: 'ENOSPC',
    });
  }
}

window.updateSimulation = updateSimulation;
