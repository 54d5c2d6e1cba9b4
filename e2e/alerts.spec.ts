import { openFavourites, saveBusLine } from './support/favourites';
import { expect, test } from './support/fixtures';

// An injected alert stays on the shared server, so each test has a line that no other test uses.

test('acceptance check 3: notifies once for an alert id that is injected twice', async ({
  device,
  app,
  user,
}) => {
  await saveBusLine(user, '9');
  await device.launch({ user });
  await openFavourites(device);
  await app.getByRole('switch', { name: 'Alerts for Line 9' }).click();

  await device.injectAlert({ id: 'flood', lineId: 'bus:9', title: 'Flood' });
  await device.resume();
  await expect(device.notifications).toHaveText(['Flood']);

  await device.injectAlert({ id: 'flood', lineId: 'bus:9', title: 'Flood' });
  // The arrival of a later alert proves that a poll followed the second injection.
  await device.injectAlert({ id: 'snow', lineId: 'bus:9', title: 'Snow' });
  await device.resume();
  await expect(device.notifications).toHaveText(['Snow', 'Flood']);
});

test('does not notify for a line whose alert toggle is off', async ({
  device,
  user,
}) => {
  await saveBusLine(user, '8');
  await saveBusLine(user, '10', { alertOn: true });
  await device.launch({ user });

  await device.injectAlert({ id: 'race', lineId: 'bus:8', title: 'Race' });
  await device.injectAlert({ id: 'market', lineId: 'bus:10', title: 'Market' });
  await device.resume();

  await expect(device.notifications).toHaveText(['Market']);
});

test('opens an alert from its notification', async ({ device, app, user }) => {
  await saveBusLine(user, '2', { alertOn: true });
  await device.launch({ user });

  await app.getByRole('button', { name: /^Notification: Line 2/ }).click();

  await expect(app.getByRole('heading', { name: /^Line 2/ })).toBeVisible();
});

test('opens the full text of an alert from Favourites', async ({
  device,
  app,
  user,
}) => {
  await saveBusLine(user, '2');
  await device.launch({ user });
  await openFavourites(device);

  await app.getByRole('button', { name: 'Alerts, 1 now' }).click();
  await app.getByRole('button', { name: /^Line 2, No service/ }).click();

  await expect(app.getByRole('heading', { name: /^Line 2/ })).toBeVisible();
  await expect(
    app.getByRole('heading', { name: 'Affected line' }),
  ).toBeVisible();
});
