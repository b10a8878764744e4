import {StatusBar} from 'react-native';
import {RootNavigator} from './app/navigation/RootNavigator';
import {RootProviders} from './app/providers/RootProviders';
import type {RootProps} from './app/providers/RootProviders';

export function App({services, store}: RootProps) {
  return (
    <RootProviders services={services} store={store}>
      <StatusBar barStyle="dark-content" />
      <RootNavigator />
    </RootProviders>
  );
}
