import { API_PORT, CONTROL_PORT } from './support/addresses';
import { expect, test } from './support/fixtures';

test('shows the app in a phone frame beside the control panel', async ({
  page,
  app,
  device,
}) => {
  await device.launch();

  await expect(app.getByRole('tab', { name: 'Nearby' })).toBeVisible();
  await expect(
    page.getByRole('complementary', { name: 'Control panel' }),
  ).toBeVisible();
});

test('shows only the app at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await page.goto(`/?apiPort=${API_PORT}&controlPort=${CONTROL_PORT}`);
  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(
    page.getByRole('button', { name: 'Allow notifications' }),
  ).toBeVisible();
  await expect(page.getByRole('complementary')).toHaveCount(0);
});
