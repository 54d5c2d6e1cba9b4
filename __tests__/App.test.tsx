import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes';
import { renderApp } from '../dev/testing/renderApp';

it('offers a way back after an uncaught error', async () => {
  // React logs every error that a boundary catches.
  const mockConsoleError = jest.spyOn(console, 'error').mockImplementation();
  const { links } = createFakeServices();
  jest.spyOn(links, 'onUrl').mockImplementationOnce(() => {
    throw new Error('subscription failed');
  });
  await renderApp({ services: { links } });
  mockConsoleError.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByLabelText('Nearby')).toBeOnTheScreen();
});
