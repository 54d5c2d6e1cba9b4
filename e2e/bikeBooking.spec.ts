import type { FrameLocator } from '@playwright/test';
import { resetServerClock } from './support/clock';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/signIn';

function getButton(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true });
}

/** The station has 3 bikes as long as every test releases its hold. */
async function openBookingForm(app: FrameLocator) {
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await getButton(app, /^Hôtel de Ville, Bike station.* 3 bikes/).click();
  await getButton(app, 'Book').click();
}

test.afterEach(async ({ user }) => {
  // A hold that has expired is held again when the next test resets the clock.
  await resetServerClock();
  const { booking } = (await user.api.get('/bookings/current')).data;

  if (booking?.state === 'held') {
    await user.api.post(`/bookings/${booking.id}/cancel`);
  }
});

test('acceptance check 10: a booking is held, and expires after 15 minutes without a start', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });
  await openBookingForm(app);

  await getButton(app, 'Confirm booking').click();

  await expect(
    app.getByRole('heading', { name: 'Your bike is booked' }),
  ).toBeVisible();
  expect((await user.api.get('/bookings/current')).data.booking).toMatchObject({
    stationId: 'bikes:hotel-de-ville',
    state: 'held',
  });

  await device.advanceTime(15);

  await expect(
    app.getByRole('heading', { name: 'Booking expired' }),
  ).toBeVisible();
});

test('acceptance check 10: a second booking during the hold is refused', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });
  await openBookingForm(app);
  await expect(getButton(app, 'Confirm booking')).toBeEnabled();
  await user.api.post('/bookings', { stationId: 'bikes:grand-port' });

  await getButton(app, 'Confirm booking').click();

  await expect(
    app.getByRole('group', { name: 'You already have a booking' }),
  ).toBeVisible();
  expect((await user.api.get('/bookings/current')).data.booking).toMatchObject({
    stationId: 'bikes:grand-port',
  });
});

test('shows a held booking after a restart in airplane mode', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });
  await openBookingForm(app);
  await getButton(app, 'Confirm booking').click();
  await device.waitForStoredQuery('holdUntil');

  await device.setAirplaneMode(true);
  await device.restart();
  await app.getByRole('tab', { name: 'Nearby' }).click();

  await expect(
    getButton(app, /^Your bike is booked, Hôtel de Ville/),
  ).toBeVisible();
});

test('lets a guest sign in to book, then cancel', async ({ device, app }) => {
  await device.launch();
  await openBookingForm(app);

  await getButton(app, 'Sign in and book').click();
  await completeSignIn(device);
  await getButton(app, 'Cancel booking').click();
  await getButton(app, 'Yes, cancel it').click();

  await expect(
    app.getByRole('heading', { name: 'Booking cancelled' }),
  ).toBeVisible();
});
