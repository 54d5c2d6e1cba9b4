import type { FrameLocator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  fetchTickets,
  getQrCode,
  getVerifyTicketOutput,
  openWallet,
  scanQrCode,
} from './support/tickets';

const ACTIVE_GROUP = { name: '10-trip ticket, 3 travellers, active' };

// The pixel density of a phone, for the screenshots of the QR code.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ app, device, user }) => {
  await device.launch({ user });
  await openWallet(app);
  await app.getByRole('button', { name: 'Buy', exact: true }).click();
  await app.getByRole('radio', { name: '10-trip ticket' }).click();
  await app.getByRole('button', { name: /^Pay €/ }).click();
  await app.getByRole('button', { name: 'Confirm payment' }).click();
  await app.getByRole('button', { name: 'Done' }).click();
});

async function validateGroup(app: FrameLocator, travellerCount: number) {
  await app.getByRole('button', { name: 'Validate: 10-trip ticket' }).click();
  for (let count = 1; count < travellerCount; count++) {
    await app.getByRole('button', { name: 'Increase travellers' }).click();
  }

  await app
    .getByRole('button', { name: `Validate for ${travellerCount} travellers` })
    .click();
  await expect(getQrCode(app)).toBeVisible();
}

test('three travellers validate offline, restart and reconnect', async ({
  app,
  device,
  user,
}) => {
  await device.setAirplaneMode(true);
  await validateGroup(app, 3);
  await device.restart();
  await app.getByRole('button', ACTIVE_GROUP).click();
  await expect(app.getByRole('heading', { name: 'Bus du Lac' })).toBeVisible();
  expect(await fetchTickets(user)).toMatchObject([{ tripsLeft: 10 }]);

  await device.setAirplaneMode(false);

  await expect
    .poll(() => fetchTickets(user))
    .toMatchObject([
      {
        tripsLeft: 7,
        activations: expect.arrayContaining(
          [0, 1, 2].map(activationIndex =>
            expect.objectContaining({ activationIndex }),
          ),
        ),
      },
    ]);
  for (const travellerNumber of [1, 2, 3]) {
    if (travellerNumber > 1) {
      await app.getByRole('button', { name: 'Next traveller' }).click();
    }
    await expect(
      app.getByText(`Traveller ${travellerNumber} of 3`),
    ).toBeVisible();

    const { code, scannedAtMs } = await scanQrCode(app);

    expect(getVerifyTicketOutput(code, scannedAtMs)).toMatch(
      new RegExp(`^VALID\\n.*Trip +${travellerNumber} of 10`, 's'),
    );
  }
});

test('more travellers than trips left are refused, and no trip is spent', async ({
  app,
  user,
}) => {
  await validateGroup(app, 8);
  await app.getByRole('button', { name: 'Add a traveller' }).click();
  const sheet = app.getByRole('dialog');
  const increaseButton = sheet.getByRole('button', {
    name: 'Increase travellers to add',
  });
  await increaseButton.click();

  await increaseButton.click({ force: true });

  await expect(increaseButton).toBeDisabled();
  await expect(
    sheet.getByText('These are the last 2 trips on this ticket'),
  ).toBeVisible();
  await expect(
    sheet.getByRole('button', { name: 'Add 2 travellers' }),
  ).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(app.getByText('10-trip ticket · 2 trips left')).toBeVisible();
  await expect.poll(() => fetchTickets(user)).toMatchObject([{ tripsLeft: 2 }]);
});

test('a double tap, a lost response and a restart spend one trip', async ({
  page,
  app,
  device,
  user,
}) => {
  const lostResponse = new Promise(resolve =>
    page.route(
      '**/tickets/*/activate',
      async route => {
        await route.fetch();
        resolve(await route.abort());
      },
      { times: 1 },
    ),
  );
  await app.getByRole('button', { name: 'Validate: 10-trip ticket' }).click();

  await app.getByRole('button', { name: 'Validate now' }).dblclick();
  await lostResponse;
  const repeatedReport = page.waitForResponse('**/tickets/*/activate');
  await device.restart();
  await repeatedReport;

  await openWallet(app);
  await expect(
    app.getByRole('button', { name: /^Show: 10-trip ticket.*9 trips left/ }),
  ).toBeVisible();
  expect(await fetchTickets(user)).toMatchObject([{ tripsLeft: 9 }]);
});
