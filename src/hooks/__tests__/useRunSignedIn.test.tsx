import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { signInTestUser } from '../../../dev/testing';
import { useRunSignedIn } from '../useRunSignedIn';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function Navigator({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => children}</Stack.Screen>
        <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function runAction() {
  const mockAction = jest.fn();
  const { result } = renderHook(() => useRunSignedIn('purchase'), {
    wrapper: Navigator,
  });

  act(() => result.current(mockAction));
  return mockAction;
}

it('runs the action at once for a signed-in user', () => {
  signInTestUser();

  expect(runAction()).toHaveBeenCalledTimes(1);
});

it('sends a guest to SignIn first', () => {
  const mockAction = runAction();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SignIn',
    params: { reason: 'purchase' },
  });
  expect(mockAction).not.toHaveBeenCalled();
});

it('runs the action when the guest returns signed in', () => {
  const mockAction = runAction();

  signInTestUser();
  act(() => navigation.goBack());

  expect(mockAction).toHaveBeenCalledTimes(1);
});

it('does not run an abandoned action after a later sign-in', () => {
  const mockAction = runAction();
  act(() => navigation.goBack());

  act(() => navigation.navigate('SignIn'));
  signInTestUser();
  act(() => navigation.goBack());

  expect(mockAction).not.toHaveBeenCalled();
});
