import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from '../../../../../dev/testing';
import { renderApp } from '../../../../../dev/testing/renderApp';
import type { Services } from '../../../../services';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

/** Starts the app signed in and opens the Tickets tab. */
export async function renderTicketsTab(services?: Partial<Services>) {
  const app = await renderApp({ isSignedIn: true, services });
  await userEvent.press(screen.getByLabelText(/^Tickets/));
  await advanceTime(0);
  return app;
}
