import type { FrameLocator } from '@playwright/test';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries } from './support/planner';
import type { TestUser } from './support/users';

/** For a part of a trip that the panel plays. */
const PLAYBACK = { timeout: 300_000 };
const ONE_BUS = { origin: 'Thermes', itinerary: /Leave at.*Bus 1/ };
const TWO_BUSES = { origin: 'Grand Port', itinerary: /Leave at.*Bus 2.*Bus 1/ };
const DESTINATION = 'Lido';
const ON_BOARD = /^\d+ stops to/;

test.describe.configure({ timeout: 420_000 });

async function startGuidance(
  device: Device,
  trip: typeof ONE_BUS,
  user?: TestUser,
) {
  const { app } = device;

  // A moving map is drawn in software here, which would slow the playback down to real time.
  await device.enableScreenReaderLayout();
  await device.launch({ user });
  await chooseEndpoint(app, 'From', trip.origin);
  await chooseEndpoint(app, 'To', DESTINATION);
  await getItineraries(app, trip.itinerary).first().click();
  await app.getByRole('button', { name: /^Go\b/ }).click();
  await app.getByRole('button', { name: 'Where am I?' }).waitFor();
}

function getInstruction(app: FrameLocator, name: RegExp) {
  return app.getByRole('heading', { name });
}

function getLastStopCues(device: Device) {
  return device.notifications.filter({ hasText: 'Get off at the next stop' });
}

test('guides a two-leg trip to the door, and sends no coordinate with a token', async ({
  app,
  device,
  page,
  user,
}) => {
  const locatedRequests: { hasToken: boolean }[] = [];
  page.on('request', request => {
    // An itinerary's id holds the coordinates of its ends.
    if (
      /\/itineraries\/|\b45\.\d{2}/.test(request.url() + request.postData())
    ) {
      locatedRequests.push({ hasToken: 'authorization' in request.headers() });
    }
  });
  await startGuidance(device, TWO_BUSES, user);

  await device.playTrip();

  await expect(getInstruction(app, /^You have arrived/)).toBeVisible(PLAYBACK);
  await expect(getLastStopCues(device)).toHaveCount(2);
  await expect(
    device.spokenSentences.filter({ hasText: 'Get off at the next stop' }),
  ).toHaveCount(2);
  expect(locatedRequests.length).toBeGreaterThan(10);
  expect(locatedRequests.filter(({ hasToken }) => hasToken)).toEqual([]);
});

test('switches to an alternative when a delay breaks the connection', async ({
  app,
  device,
}) => {
  await startGuidance(device, TWO_BUSES);
  await device.boardNextVehicle();
  await expect(getInstruction(app, ON_BOARD)).toBeVisible();

  // The position outweighs the feed, so the bus also has to stand still for that long.
  await device.delayVehicle(7);
  await device.advanceTime(7);
  await expect(getInstruction(app, /^You will miss Bus 1/)).toBeVisible();
  await app.getByRole('button', { name: /^Take / }).click();

  await expect(getInstruction(app, ON_BOARD)).toBeVisible();
  await expect(app.getByRole('group', { name: /^Arrive at/ })).toBeVisible();
});

test('guides a whole trip in airplane mode', async ({ app, device }) => {
  await startGuidance(device, ONE_BUS);

  await device.setAirplaneMode(true);
  await expect(
    app.getByRole('group', { name: /^No connection/ }),
  ).toBeVisible();
  await device.playTrip();

  await expect(getInstruction(app, /^You have arrived/)).toBeVisible(PLAYBACK);
  await expect(getLastStopCues(device)).toHaveCount(1);
});

test('resumes on board after a restart', async ({ app, device }) => {
  await startGuidance(device, ONE_BUS);
  await device.boardNextVehicle();
  await expect(getInstruction(app, ON_BOARD)).toBeVisible();

  await device.restart();
  await app.getByRole('button', { name: /^Back to guidance/ }).click();

  await expect(getInstruction(app, ON_BOARD)).toBeVisible();
});

test('follows the predicted times when location is denied', async ({
  app,
  device,
}) => {
  await device.setPermission('location', 'blocked');
  await startGuidance(device, ONE_BUS);
  await expect(
    app.getByText('No position: following predicted times'),
  ).toBeVisible();

  await device.playTrip();

  await expect(getInstruction(app, /^You should have arrived/)).toBeVisible(
    PLAYBACK,
  );
  await expect(getLastStopCues(device)).toHaveCount(1);
});
