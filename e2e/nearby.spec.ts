import type { FrameLocator } from '@playwright/test';
import { expect, test } from './support/fixtures';

const DEPARTURE_SENTENCE =
  /^Line \d+ to [^,]+, (now|in 1 minute|in \d+ minutes|at \d\d:\d\d|cancelled)$/;

async function openNearby(app: FrameLocator) {
  await app.getByRole('tab', { name: 'Nearby' }).click();
}

function getStopCard(app: FrameLocator, stopName: string) {
  return app.getByRole('button', { name: `${stopName}, bus stop` });
}

test('acceptance check 11: speaks the next departures in the defined form', async ({
  device,
  app,
}) => {
  await device.launch();
  await openNearby(app);
  await getStopCard(app, 'Thermes').click();

  await app.getByRole('button', { name: 'Speak', exact: true }).click();

  await expect(
    device.spokenSentences.filter({ hasText: DEPARTURE_SENTENCE }),
  ).toHaveCount(5);
});

test('acceptance check 12: shows a search prompt instead of the map when location is denied', async ({
  device,
  app,
}) => {
  await device.setPermission('location', 'blocked');
  await device.launch();

  await openNearby(app);

  await expect(
    app.getByRole('heading', { name: 'Where shall we look?' }),
  ).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Centre on my position' }),
  ).toBeHidden();
});

test('looks around a searched place when location is denied', async ({
  device,
  app,
}) => {
  await device.setPermission('location', 'blocked');
  await device.launch();
  await openNearby(app);

  await app.getByRole('button', { name: 'Search for a place' }).click();
  await app.getByRole('searchbox').fill('Grand Port');
  await app
    .getByRole('button', { name: /^Grand Port,/ })
    .first()
    .click();

  await expect(
    app.getByRole('button', { name: /^Grand Port, bus stop.*Line 2 to/ }),
  ).toBeVisible();
});

test('shows the last departures and their age after a cold start in airplane mode', async ({
  device,
  app,
}) => {
  await device.launch();
  await openNearby(app);
  await device.waitForStoredQuery('bus:thermes');

  await device.setAirplaneMode(true);
  await device.setPosition({ lat: 45.6902, lon: 5.9123 });
  await device.advanceTime(4);
  await device.restart();
  await openNearby(app);

  await expect(
    app.getByRole('group', { name: /^No connection · updated \d minutes ago/ }),
  ).toBeVisible();
  await expect(getStopCard(app, 'Thermes')).toHaveAccessibleName(
    /Line \d+ to .*, scheduled/,
  );
});

test('shows the other layers while the bike feed is down', async ({
  device,
  app,
}) => {
  await device.setFeedFailing('bikes', true);
  await device.launch();

  await openNearby(app);

  await expect(
    app.getByRole('group', { name: 'Bike stations unavailable' }),
  ).toBeVisible();
  await expect(getStopCard(app, 'Thermes')).toBeVisible();
  await app.getByRole('checkbox', { name: 'Stops' }).click();
  await expect(
    app.getByRole('button', { name: /^Shared cars?,/ }).first(),
  ).toBeVisible();
});

test('reads a timetable aloud from the stop sheet', async ({ device, app }) => {
  await device.launch();
  await openNearby(app);
  await getStopCard(app, 'Thermes').click();
  await app.getByRole('button', { name: 'Timetable', exact: true }).click();
  await app.getByRole('radio', { name: 'Tomorrow' }).click();

  await app.getByRole('button', { name: 'Read aloud' }).click();

  await expect(device.spokenSentences.last()).toHaveText(
    /^Line 1 to Plage du Bourget, from Thermes/,
  );
});

test('returns to the same scroll position when a detail closes', async ({
  page,
  device,
  app,
}) => {
  const card = app.getByRole('button', { name: /^Parc de Verdure, Bike/ });
  await device.launch();
  await openNearby(app);
  await getStopCard(app, 'Thermes').waitFor();
  await app
    .getByRole('button', { name: 'Expand or collapse the panel' })
    .click();
  await getStopCard(app, 'Thermes').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await card.click();
  await app.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(card).toBeInViewport();
});
