import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SourcesScreen } from '../features/sources/SourcesScreen';
import { TripEditorScreen } from '../features/tripEditor/TripEditorScreen';
import { SECTIONS } from '../model/section';
import type { RootStackParamList } from '../routes';
import { renderScreenScope } from './ScreenScope';
import { TabNavigator } from './TabNavigator';
import { TripRoute } from './TripRoute';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenScope}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="TripEditor"
        getComponent={() => TripEditorScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
      <Stack.Screen name="Overview" component={TripRoute} />
      {SECTIONS.map((section) => (
        <Stack.Screen key={section} name={section} component={TripRoute} />
      ))}
    </Stack.Navigator>
  );
}
