import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceTime } from '../../../dev/testing';
import { useCurrentTime } from '../useCurrentTime';

const Stack = createNativeStackNavigator();

function ClockScreen() {
  return <Text>{useCurrentTime(10_000).toISOString()}</Text>;
}

async function renderCoveredClock() {
  const navigation = createNavigationContainerRef();

  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Clock" component={ClockScreen} />
        <Stack.Screen name="Privacy">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Privacy'));
  return navigation;
}

it('does not tick on a screen that another one covers', async () => {
  await renderCoveredClock();

  await advanceTime(65_000);

  expect(
    screen.getByText('2027-01-11T07:12:00.000Z', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

it('updates at once when its screen shows again', async () => {
  const navigation = await renderCoveredClock();
  await advanceTime(65_000);

  await act(async () => navigation.goBack());

  expect(screen.getByText('2027-01-11T07:13:05.000Z')).toBeOnTheScreen();
});
