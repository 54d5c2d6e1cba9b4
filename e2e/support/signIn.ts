import { expect } from '@playwright/test';
import type { Device } from './Device';
import { createEmailAddress, fetchSignInCode } from './users';

export async function openSignIn({ app }: Device) {
  await app.getByRole('tab', { name: 'Account' }).click();
  await app.getByRole('button', { name: 'Sign in' }).click();
}

export async function requestCode({ app }: Device, email: string) {
  await app.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  await expect(
    app.getByRole('heading', { name: 'Check your inbox' }),
  ).toBeVisible();
}

/** Completes the open sign-in screen with the code from the inbox, and waits for it to close. */
export async function completeSignIn(
  device: Device,
  email = createEmailAddress(),
) {
  const codeField = device.app.getByRole('textbox', { name: '6-digit code' });

  await requestCode(device, email);

  // The control panel's inbox may still show a returning user's previous code.
  const code = await fetchSignInCode(email);
  if (!code) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }

  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}
