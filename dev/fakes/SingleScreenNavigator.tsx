import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../src/theme';

const Stack = createNativeStackNavigator();

/** Gives a story or a component under test the navigation context of a focused screen. */
export function SingleScreenNavigator({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const backgroundColor = useTheme().colors.screenBackground;

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor },
        }}
      >
        <Stack.Screen name="Screen">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
