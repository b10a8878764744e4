import {StatusBar} from 'react-native';
import {RootNavigator} from './app/navigation/RootNavigator';
import {RootProviders} from './app/providers/RootProviders';
import type {Services} from './app/providers/ServicesContext';

export function App({services}: {services: Services}) {
  return (
    <RootProviders services={services}>
      <StatusBar barStyle="dark-content" />
      <RootNavigator />
    </RootProviders>
  );
}
