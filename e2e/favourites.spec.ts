import type { Device } from './support/Device';
import {
  fetchFavourites,
  openFavourites,
  saveBusLine,
} from './support/favourites';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/signIn';

async function openThermes({ app }: Device) {
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await app.getByRole('button', { name: /^Thermes, .*walk/ }).click();
}

test('acceptance check 1: shows the hint and no entry to a new user', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });

  await openFavourites(device);

  await expect(
    app.getByText('Save a stop, line or place with the star.'),
  ).toBeVisible();
  await expect(app.getByRole('heading')).toHaveText([
    'Favourites',
    'Nothing saved yet',
  ]);
});

test('acceptance check 2: lists a line starred on a stop sheet with its alert toggle off', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });
  await openThermes(device);

  await app
    .getByRole('button', { name: /^Add Line \d+ to favourites/ })
    .first()
    .click();
  await openFavourites(device);

  await expect(
    app.getByRole('switch', { name: /^Alerts for Line \d+/ }),
  ).not.toBeChecked();
  await expect
    .poll(() => fetchFavourites(user))
    .toMatchObject([{ kind: 'line', alertOn: false }]);
});

test('saves the stop that a guest starred once they have signed in', async ({
  device,
  app,
}) => {
  await device.launch();
  await openThermes(device);

  await app.getByRole('button', { name: 'Add Thermes to favourites' }).click();
  await completeSignIn(device);
  await openFavourites(device);

  await expect(
    app.getByRole('button', { name: /^Thermes, .*Line \d+ to/ }),
  ).toBeVisible();
});

test('shows the favourites and their alerts after a restart in airplane mode', async ({
  device,
  app,
  user,
}) => {
  await saveBusLine(user, '2');
  await device.launch({ user });
  await openFavourites(device);
  await device.waitForStoredQuery('line-2-roadworks');

  await device.setAirplaneMode(true);
  await device.restart();
  await openFavourites(device);

  await expect(
    app.getByRole('switch', { name: 'Alerts for Line 2' }),
  ).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Alerts, 1 now' }),
  ).toBeVisible();
  await expect(
    app.getByRole('group', { name: /^No connection/ }),
  ).toBeVisible();
});
