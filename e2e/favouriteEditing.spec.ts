import type { Locator, Page } from '@playwright/test';
import {
  fetchFavourites,
  openFavourites,
  saveBusLine,
} from './support/favourites';
import { expect, test } from './support/fixtures';

const HANDLE_WIDTH = 44;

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

test('moves a dragged row back when the new order cannot be saved', async ({
  page,
  device,
  app,
  user,
}) => {
  const firstRow = app.getByRole('button', { name: 'Rename Line 1' });
  const secondRow = app.getByRole('button', { name: 'Rename Line 3' });
  await saveBusLine(user, '1');
  await saveBusLine(user, '3');
  await device.launch({ user });
  await openFavourites(device);
  await app.getByRole('button', { name: 'Edit' }).click();
  await device.setAirplaneMode(true);
  await app.getByRole('group', { name: /^No connection/ }).waitFor();

  await dragRow(page, firstRow, secondRow);

  await expect(app.getByRole('alert')).toHaveText(/not saved/);
  await expect(async () => {
    const [first, second] = await Promise.all(
      [firstRow, secondRow].map(getHandleCenter),
    );
    expect(first.y).toBeLessThan(second.y);
  }).toPass({ timeout: 20_000 });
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
