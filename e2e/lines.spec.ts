import { fetchFavourites } from './support/favourites';
import { expect, test } from './support/fixtures';

test('opens the trip of a departure, and stars its line', async ({
  device,
  app,
  user,
}) => {
  await device.launch({ user });
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await app.getByRole('button', { name: /^Thermes, .*walk/ }).click();

  await app
    .getByRole('button', { name: /^Line \d+ to .*, live/ })
    .first()
    .click();

  await expect(
    app.getByRole('button', { name: /^Thermes, your stop/ }),
  ).toBeVisible();

  await app
    .getByRole('button', { name: /^Add Line \d+ to favourites/ })
    .click();

  await expect
    .poll(() => fetchFavourites(user))
    .toMatchObject([{ kind: 'line' }]);
});
