import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './time';

/** Waits for the control, presses it and flushes the requests that follow. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1);
}
