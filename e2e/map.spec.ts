import type { FrameLocator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Drags the map to the left, from a point near its top. */
async function panEast(page: Page, app: FrameLocator) {
  const box = await app.locator('canvas').last().boundingBox();
  if (!box) {
    throw new Error('No map is visible');
  }

  const y = box.y + box.height / 3;
  await page.mouse.move(box.x + box.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 170, y, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(({ device }) => device.setBaseMap(true));

test('lists the results of the area that the map was panned to', async ({
  page,
  device,
  app,
}) => {
  const thermesCard = app.getByRole('button', { name: 'Thermes, bus stop' });
  await device.launch();
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await thermesCard.waitFor();
  await app.locator('[aria-busy="false"] canvas').waitFor();

  await panEast(page, app);
  await app.getByRole('button', { name: 'Search this area' }).click();

  await expect(app.getByText('Around the point on the map')).toBeVisible();
  await expect(thermesCard).toBeHidden();
});

test('refuses a point on the map outside the service area', async ({
  device,
  app,
}) => {
  await device.launch();
  await app.getByRole('button', { name: /^To,/ }).click();
  await app.getByRole('button', { name: 'Choose on map' }).click();
  await expect(
    app.getByRole('button', { name: 'Choose this point' }),
  ).toBeEnabled();

  await device.setPosition({ lat: 45.19, lon: 5.72 });
  await app.getByRole('button', { name: 'Centre on my position' }).click();

  await expect(app.getByText('Outside the service area')).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Choose this point' }),
  ).toBeDisabled();
});
