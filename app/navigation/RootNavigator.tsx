import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AddPageScreen} from '../components/capture/AddPageScreen';
import {ClaimDetailScreen} from '../components/claim/ClaimDetailScreen';
import {PhotoScreen} from '../components/photo/PhotoScreen';
import {ReviewScreen} from '../components/review/ReviewScreen';
import {AboutScreen} from '../components/settings/AboutScreen';
import {ReaderSettingsScreen} from '../components/settings/ReaderSettingsScreen';
import {ImportPreviewScreen} from '../components/share/ImportPreviewScreen';
import {ScanQrScreen} from '../components/share/ScanQrScreen';
import {ShareQrScreen} from '../components/share/ShareQrScreen';
import {colors} from '../styles/theme';
import type {RootStackParamList} from './routes';
import {renderScreenErrorBoundary} from './ScreenErrorBoundary';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.surface},
};

export function RootNavigator() {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenLayout={renderScreenErrorBoundary}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="AddPage" component={AddPageScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
        <Stack.Screen name="ShareQr" component={ShareQrScreen} />
        <Stack.Screen name="ScanQr" component={ScanQrScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="ReaderSettings" component={ReaderSettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
