import { expect, test } from './support/fixtures';
import {
  fetchOrders,
  fetchTickets,
  getQrCode,
  openPaymentSheet,
  openWallet,
  payForSingleTickets,
} from './support/tickets';

const TWO_UNUSED_TICKETS = { name: 'Validate: Single ticket, 2 tickets' };

test.beforeEach(async ({ app, device, user }) => {
  await device.launch({ user });
  await openWallet(app);
});

test('acceptance check 6: a paid order adds 2 unused tickets', async ({
  app,
  user,
}) => {
  await payForSingleTickets(app, 2);

  await expect(
    app.getByRole('heading', { name: 'Payment confirmed' }),
  ).toBeVisible();
  await app.getByRole('button', { name: 'Done' }).click();
  await expect(app.getByRole('button', TWO_UNUSED_TICKETS)).toBeVisible();
  expect(await fetchOrders(user)).toMatchObject([
    { status: 'paid', totalCents: 300 },
  ]);
});

test("an empty wallet is 3 taps from a shown code, besides the store's sheet", async ({
  app,
  user,
}) => {
  await expect(
    app.getByRole('heading', { name: 'No tickets yet' }),
  ).toBeVisible();
  const body = app.locator('body');
  await body.evaluate(element =>
    element.addEventListener(
      'pointerdown',
      () =>
        (element.dataset.tapCount = `${Number(element.dataset.tapCount ?? 0) + 1}`),
      { capture: true },
    ),
  );
  const storeTapCount = 1;

  await app.getByRole('button', { name: 'Buy', exact: true }).click();
  await app.getByRole('button', { name: 'Pay €1.50' }).click();
  await app.getByRole('button', { name: 'Confirm payment' }).click();
  await app.getByRole('button', { name: 'Validate now' }).click();

  await expect(getQrCode(app)).toBeVisible();
  expect(
    Number(await body.getAttribute('data-tap-count')) - storeTapCount,
  ).toBe(3);
  await expect
    .poll(() => fetchTickets(user))
    .toMatchObject([{ state: 'active' }]);
});

test("Buy names the sample region's covered and excluded networks", async ({
  app,
}) => {
  await app.getByRole('button', { name: 'Buy', exact: true }).click();

  await expect(
    app.getByText(
      'Bus du Lac, Lac à la Demande. Not on Trains des Alpes, Covoit’Lac.',
    ),
  ).toBeVisible();
});

test('acceptance check 7: a refused payment adds no ticket', async ({
  app,
  device,
  user,
}) => {
  await device.setPaymentOutcome('refuse');

  await payForSingleTickets(app, 2);

  await expect(
    app.getByRole('heading', { name: 'Payment refused' }),
  ).toBeVisible();
  await app.getByRole('button', { name: 'Close' }).click();
  await expect(
    app.getByRole('heading', { name: 'No tickets yet' }),
  ).toBeVisible();
  expect(await fetchOrders(user)).toMatchObject([{ status: 'failed' }]);
  expect(await fetchTickets(user)).toEqual([]);
});

test('a payment that settles late adds its tickets after Buy has closed', async ({
  app,
  device,
}) => {
  await device.setPaymentOutcome('settleLate');
  await payForSingleTickets(app, 2);
  await expect(
    app.getByRole('heading', { name: 'Payment pending' }),
  ).toBeVisible();

  await app.getByRole('button', { name: 'Close' }).click();

  await expect(app.getByRole('button', TWO_UNUSED_TICKETS)).toBeVisible();
});

test('an app killed before it submits the receipt gets its tickets at the next launch', async ({
  page,
  app,
  device,
  user,
}) => {
  // The first submission never leaves the browser.
  const submission = new Promise(resolve =>
    page.route('**/orders/*/payment', resolve, { times: 1 }),
  );
  await payForSingleTickets(app, 2);
  await submission;
  expect(await fetchOrders(user)).toMatchObject([{ status: 'pending' }]);

  await device.restart();
  await openWallet(app);

  await expect(app.getByRole('button', TWO_UNUSED_TICKETS)).toBeVisible();
});

test('an app killed with the payment sheet open cancels the order at the next launch', async ({
  app,
  device,
  user,
}) => {
  await openPaymentSheet(app, 1);
  await app.getByRole('button', { name: 'Confirm payment' }).waitFor();

  await device.restart();

  await expect
    .poll(() => fetchOrders(user))
    .toMatchObject([{ status: 'failed', failureReason: 'cancelled' }]);
});
