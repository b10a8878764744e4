import {createContext, useContext} from 'react';
import type {ComponentType} from 'react';
import type {CoreServices} from '../../src/services';
import type {MapViewProps} from '../common/map/mapViewProps';
import type {ScannerServices} from '../components/share/scannerServices';

/** Everything that differs between platforms. The entry point supplies it. */
export interface Services extends CoreServices, ScannerServices {
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices() requires a ServicesContext provider');
  }
  return services;
}
