import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.setPermission('location', 'requestable');
  await device.setPermission('notifications', 'requestable');
  await device.launch({ hasCompletedOnboarding: false });
});

test('allowing both permissions leads to Plan from the current position', async ({
  app,
}) => {
  await app.getByRole('button', { name: 'Allow location' }).click();
  await app.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(
    app.getByRole('button', { name: 'From, Current position' }),
  ).toBeVisible();
});

test('skipping both permissions leads to Plan, also after a restart', async ({
  app,
  device,
}) => {
  await app.getByRole('button', { name: 'Not now' }).click();
  await app.getByRole('button', { name: 'Not now' }).click();
  await expect(app.getByRole('heading', { name: 'Where to?' })).toBeVisible();

  await device.restart();

  await expect(
    app.getByRole('button', { name: 'Location is off' }),
  ).toBeVisible();
});
