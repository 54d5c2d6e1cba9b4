import type { Request } from '@playwright/test';
import { findStoredValues, openAccount, signOut } from './support/account';
import { API_PORT } from './support/addresses';
import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries } from './support/planner';
import { completeSignIn, openSignIn } from './support/signIn';
import {
  buySingleTicket,
  fetchTickets,
  openWallet,
  validateSingleTicket,
} from './support/tickets';
import { createUser } from './support/users';

const ANONYMOUS_RESOURCES = [
  'itineraries',
  'places',
  'plan',
  'pois',
  'schedules',
  'stops',
];
/** Not a stop, because every device stores the names of all stops. */
const SEARCHED_LANDMARK = 'Belvédère des Côtes';
const SAVED_PLACE = {
  kind: 'place',
  label: 'Dental clinic',
  name: 'Dental clinic',
  lat: 45.69,
  lon: 5.91,
};

function getResourceName(request: Request) {
  return new URL(request.url()).pathname.split('/')[1];
}

test('sends no token with planner, place search or Nearby requests', async ({
  app,
  device,
  page,
  user,
}) => {
  const anonymousResources = new Set<string>();
  const authorizedResources = new Set<string>();
  page.on('request', request => {
    if (new URL(request.url()).port === `${API_PORT}`) {
      const resources = request.headers().authorization
        ? authorizedResources
        : anonymousResources;
      resources.add(getResourceName(request));
    }
  });
  await device.launch({ user });

  await app.getByRole('tab', { name: 'Nearby' }).click();
  await expect.poll(() => anonymousResources).toContain('pois');
  await app.getByRole('tab', { name: 'Plan' }).click();
  await chooseEndpoint(app, 'To', 'Technolac');
  await getItineraries(app).first().click();
  // Makes the open itinerary stale, so that it is requested again.
  await device.setClockOffset(1);

  await expect
    .poll(() => [...anonymousResources])
    .toEqual(expect.arrayContaining(ANONYMOUS_RESOURCES));
  expect(authorizedResources).toContain('account');
  expect(
    ANONYMOUS_RESOURCES.filter(name => authorizedResources.has(name)),
  ).toEqual([]);
});

test("erases the user's data from storage at sign-out", async ({
  app,
  device,
  page,
  user,
}) => {
  const userData = [
    user.email,
    user.token,
    SAVED_PLACE.label,
    SEARCHED_LANDMARK,
    '"stepFreeDefault":true',
  ];
  await user.api.post('/favourites', SAVED_PLACE);
  await user.api.patch('/account/settings', { stepFreeDefault: true });
  await device.launch({ user });
  await app.getByRole('button', { name: /^To,/ }).click();
  await app.getByRole('searchbox').fill(SEARCHED_LANDMARK);
  await app.getByRole('button', { name: /^Belvédère des Côtes,/ }).click();
  await openAccount(app);
  await expect.poll(() => findStoredValues(page, userData)).toEqual(userData);

  await signOut(app);

  await expect.poll(() => findStoredValues(page, userData)).toEqual([]);
  await expect(user.api.get('/account')).rejects.toMatchObject({ status: 401 });
});

test("shows the next user none of the previous user's favourites or tickets", async ({
  app,
  device,
  user,
}) => {
  await user.api.post('/favourites', SAVED_PLACE);
  await device.launch({ user });
  await buySingleTicket(app);
  await app.getByRole('tab', { name: 'Favourites' }).click();
  await expect(
    app.getByRole('button', { name: /^Dental clinic/ }),
  ).toBeVisible();

  await signOut(app);
  await openSignIn(device);
  await completeSignIn(device);

  await app.getByRole('tab', { name: 'Favourites' }).click();
  await expect(
    app.getByRole('heading', { name: 'Nothing saved yet' }),
  ).toBeVisible();
  await openWallet(app);
  await expect(
    app.getByRole('heading', { name: 'No tickets yet' }),
  ).toBeVisible();
});

test('keeps an unsynced validation through an offline sign-out', async ({
  app,
  device,
  user,
}) => {
  const otherSession = await createUser(user.email);
  await device.launch({ user });
  await buySingleTicket(app);
  await device.setAirplaneMode(true);
  await validateSingleTicket(app);
  await app.getByRole('button', { name: 'Close' }).click();

  await signOut(app);
  await device.setAirplaneMode(false);
  expect(await fetchTickets(otherSession)).toMatchObject([{ state: 'unused' }]);
  await openSignIn(device);
  await completeSignIn(device, user.email);

  await expect
    .poll(() => fetchTickets(otherSession))
    .toMatchObject([{ state: 'active' }]);
});
