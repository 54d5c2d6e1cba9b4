import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PlanResultsScreen, PlanScreen } from '../features/planner';
import { useStatusBarStyle } from '../hooks/useStatusBarStyle';
import type { PlanStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<PlanStackParamList>();

export function PlanStack(): ReactElement {
  const statusBarStyle = useStatusBarStyle();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
      <Stack.Screen name="PlanResults" getComponent={() => PlanResultsScreen} />
    </Stack.Navigator>
  );
}
