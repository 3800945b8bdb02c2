import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import {
  ArchivedCrewsScreen,
  ChooseOperationScreen,
  CrewDetailScreen,
  EditCrewScreen,
  NewCrewScreen,
} from '../../features/crews';
import { HistoryScreen, SavedDayScreen } from '../../features/history';
import { AboutScreen } from '../../features/settings';
import {
  EditDayScreen,
  NoWorkScreen,
  ResultsWalkScreen,
  ShiftResultScreen,
} from '../../features/shifts';
import type { Routes } from '../../shared/ui/routes';
import { usePalette } from '../../shared/ui/theme';
import { stackScreenLayout } from './screenLayouts';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator() {
  const { background } = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={stackScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="ChooseOperation"
          component={ChooseOperationScreen}
        />
        <Stack.Screen name="NewCrew" component={NewCrewScreen} />
        <Stack.Screen name="CrewDetail" component={CrewDetailScreen} />
        <Stack.Screen name="EditCrew" component={EditCrewScreen} />
        <Stack.Screen name="ArchivedCrews" component={ArchivedCrewsScreen} />
        <Stack.Screen name="ShiftResult" component={ShiftResultScreen} />
        <Stack.Screen name="ResultsWalk" component={ResultsWalkScreen} />
        <Stack.Screen name="NoWork" component={NoWorkScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SavedDay" component={SavedDayScreen} />
        <Stack.Screen name="EditDay" component={EditDayScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
