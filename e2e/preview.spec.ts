import axios from 'axios';
import { API_PORT, API_URL, CONTROL_PORT } from './support/addresses';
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

test('moves the server and the phone to a weekday morning in one press', async ({
  page,
  app,
  device,
}) => {
  await device.setTime('2027-01-16T23:30:00+01:00');
  await device.launch();

  await page.getByRole('button', { name: 'Weekday morning' }).click();

  await expect(device.clock).toContainText('Monday 18 January 2027, 08:0');
  expect((await axios.get(`${API_URL}/region`)).headers.date).toContain(
    '18 Jan 2027 07:0',
  );
  expect(
    await app.locator('body').evaluate(() => new Date().toISOString()),
  ).toContain('2027-01-18T07:0');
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
