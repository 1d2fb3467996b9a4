import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { TripsScreen } from '../features/trips/TripsScreen';
import type { TabParamList } from '../routes';
import { PillTabBar } from './PillTabBar';
import { renderScreenScope } from './ScreenScope';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenScope}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
