import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {AppStore} from '../../src/redux/store';
import {ToastHost} from '../common/toast';
import {colors} from '../styles/theme';
import {LanguageProvider} from './LanguageProvider';
import {ServicesContext} from './ServicesContext';
import type {Services} from './ServicesContext';
import {StartupGate} from './StartupGate';

export interface RootProps {
  services: Services;
  store: AppStore;
}

export function RootProviders({
  services,
  store,
  children,
}: PropsWithChildren<RootProps>) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageProvider>
                <StartupGate>{children}</StartupGate>
                <ToastHost />
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.surface},
});
