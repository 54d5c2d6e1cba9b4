import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { advanceTime, publicApiMock } from '../../dev/testing';
import { queryClient } from '../../src/api/queryClient';

jest.mock('expo', () => ({
  registerRootComponent: jest.fn(),
  requireNativeModule: () => ({ addListener: () => ({ remove: jest.fn() }) }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

it('starts on Onboarding and calls the server at API_BASE_URL', async () => {
  queryClient.clear();
  require('../../index');
  const [Root] = jest.mocked(registerRootComponent).mock.calls[0];

  await renderAsync(<Root />);
  await advanceTime(1000);

  expect(
    screen.getByRole('button', { name: 'Allow location' }),
  ).toBeOnTheScreen();
  expect(publicApiMock.history.get[0].baseURL).toBe('https://api.example.org');
});
