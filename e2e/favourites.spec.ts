import type { Locator, Page } from '@playwright/test';
import type { Device } from './support/Device';
import {
  fetchFavourites,
  openFavourites,
  saveBusLine,
} from './support/favourites';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/signIn';

const HANDLE_WIDTH = 44;

async function openThermes({ app }: Device) {
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await app.getByRole('button', { name: /^Thermes, .*walk/ }).click();
}

/** The drag handle has no role, because a screen reader uses the row's actions. It follows `renameButton`. */
async function getHandleCenter(renameButton: Locator) {
  const box = await renameButton.boundingBox();
  if (!box) {
    throw new Error('renameButton is not visible');
  }
  return { x: box.x + box.width + HANDLE_WIDTH / 2, y: box.y + box.height / 2 };
}

async function dragRow({ mouse }: Page, source: Locator, target: Locator) {
  await source.hover();
  const start = await getHandleCenter(source);
  const end = await getHandleCenter(target);

  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: 100 });
  await mouse.up();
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

test('saves the order of a dragged row', async ({
  page,
  device,
  app,
  user,
}) => {
  await saveBusLine(user, '1');
  await saveBusLine(user, '2');
  await saveBusLine(user, '3');
  await device.launch({ user });
  await openFavourites(device);
  await app.getByRole('button', { name: 'Edit' }).click();

  await dragRow(
    page,
    app.getByRole('button', { name: 'Rename Line 1' }),
    app.getByRole('button', { name: 'Rename Line 3' }),
  );

  await expect
    .poll(() => fetchFavourites(user))
    .toMatchObject([
      { label: 'Line 2' },
      { label: 'Line 3' },
      { label: 'Line 1' },
    ]);
});

test('saves a place as Home', async ({ device, app, user }) => {
  await user.api.post('/favourites', {
    kind: 'place',
    label: 'Casino',
    name: 'Casino',
    lat: 45.69,
    lon: 5.91,
  });
  await device.launch({ user });
  await openFavourites(device);
  await app.getByRole('button', { name: 'Edit' }).click();

  await app.getByRole('button', { name: 'Rename Casino' }).click();
  await app.getByRole('radio', { name: 'Home' }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => fetchFavourites(user))
    .toMatchObject([{ label: 'Home', icon: 'home', name: 'Casino' }]);
});

test('restores a deleted line with its index and alert toggle', async ({
  device,
  app,
  user,
}) => {
  await saveBusLine(user, '1', { alertOn: true });
  await saveBusLine(user, '3');
  await device.launch({ user });
  await openFavourites(device);
  await app.getByRole('button', { name: 'Edit' }).click();
  await app.getByRole('button', { name: 'Delete Line 1' }).click();
  await expect.poll(() => fetchFavourites(user)).toHaveLength(1);

  await app.getByRole('button', { name: 'Undo' }).click();

  await expect
    .poll(() => fetchFavourites(user))
    .toMatchObject([{ label: 'Line 1', alertOn: true }, { label: 'Line 3' }]);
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
