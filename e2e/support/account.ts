import { expect, type FrameLocator, type Page } from '@playwright/test';

export async function openAccount(app: FrameLocator) {
  await app.getByRole('tab', { name: 'Account' }).click();
}

export async function signOut(app: FrameLocator) {
  await openAccount(app);
  await app.getByRole('button', { name: 'Sign out', exact: true }).click();
  await app
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** Everything that the preview persists: AsyncStorage, the keychain and the SQLite file. */
function readDeviceStorage(page: Page) {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}

export async function findStoredValues(page: Page, values: string[]) {
  const storedText = await readDeviceStorage(page);
  return values.filter(value => storedText.includes(value));
}
