import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {CaptureScreen} from '../components/capture/CaptureScreen';
import {MapScreen} from '../components/map/MapScreen';
import {MarkersScreen} from '../components/markers/MarkersScreen';
import {SettingsScreen} from '../components/settings/SettingsScreen';
import type {TabParamList} from './routes';
import {renderScreenErrorBoundary} from './ScreenErrorBoundary';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenErrorBoundary}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Markers" component={MarkersScreen} />
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
