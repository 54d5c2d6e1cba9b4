import { expect, test } from './support/fixtures';
import {
  buySingleTicket,
  changeByte,
  fetchTickets,
  getQrCode,
  openWallet,
  runVerifyTicket,
  scanQrCode,
  signWithAnotherKey,
  validateSingleTicket,
} from './support/tickets';

const ACTIVE_TICKET = { name: 'Single ticket, active' };
const VALIDITY_BYTE_INDEX = 25;

// The pixel density of a phone, for the screenshots of the QR code.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ app, device, user }) => {
  await device.launch({ user });
  await buySingleTicket(app);
});

test('acceptance check 8: a ticket validated offline syncs after reconnection', async ({
  app,
  device,
  user,
}) => {
  await device.setAirplaneMode(true);

  await validateSingleTicket(app);
  await expect(
    app.getByRole('group', { name: /^Expires .*\d\d:\d\d$/ }),
  ).toBeVisible();
  expect(await fetchTickets(user)).toMatchObject([{ state: 'unused' }]);

  await device.setAirplaneMode(false);
  await expect
    .poll(() => fetchTickets(user))
    .toMatchObject([{ state: 'active' }]);
});

test('acceptance check 8: with restarts in airplane mode before and after validating', async ({
  app,
  device,
  user,
}) => {
  await device.setAirplaneMode(true);
  await device.restart();
  await openWallet(app);
  await validateSingleTicket(app);

  await device.restart();
  await openWallet(app);
  await app.getByRole('button', ACTIVE_TICKET).click();
  await expect(getQrCode(app)).toBeVisible();
  expect(await fetchTickets(user)).toMatchObject([{ state: 'unused' }]);

  await device.setAirplaneMode(false);
  await expect
    .poll(() => fetchTickets(user))
    .toMatchObject([{ state: 'active' }]);
});

test('acceptance check 9: a ticket expires when the clock passes expiresAt', async ({
  app,
  device,
}) => {
  await validateSingleTicket(app);
  await app.getByRole('button', { name: 'Close' }).click();
  await expect(app.getByRole('button', ACTIVE_TICKET)).toBeVisible();

  await device.advanceTime(61);

  await expect(app.getByRole('heading', { name: 'Expired' })).toBeVisible();
  await expect(
    app.getByRole('group', { name: 'Single ticket, Used' }),
  ).toBeVisible();
  await expect(app.getByRole('button', ACTIVE_TICKET)).toBeHidden();
});

test('a ticket is active again once an accidental clock jump is corrected', async ({
  app,
  device,
}) => {
  await validateSingleTicket(app);
  await device.setClockOffset(600);
  await expect(getQrCode(app)).toBeHidden();

  await device.setClockOffset(0);

  await expect(getQrCode(app)).toBeVisible();
});

test('a screenshot of the code passes verify-ticket, and fails 61 s later', async ({
  app,
}) => {
  await validateSingleTicket(app);

  const { code, scannedAtMs } = await scanQrCode(app);

  expect(runVerifyTicket(code, scannedAtMs)).toBe('VALID');
  expect(runVerifyTicket(code, scannedAtMs + 61_000)).toBe(
    'REJECTED: stale_code',
  );
});

test('a code with a longer validity fails verify-ticket', async ({ app }) => {
  await validateSingleTicket(app);
  const { code, scannedAtMs } = await scanQrCode(app);

  const result = runVerifyTicket(
    changeByte(code, VALIDITY_BYTE_INDEX),
    scannedAtMs,
  );

  expect(result).toBe('REJECTED: invalid_server_signature');
});

test('a code signed by another device fails verify-ticket', async ({ app }) => {
  await validateSingleTicket(app);
  const { code, scannedAtMs } = await scanQrCode(app);

  const result = runVerifyTicket(signWithAnotherKey(code), scannedAtMs);

  expect(result).toBe('REJECTED: invalid_device_signature');
});

test("after a reinstall, a transfer restores the ticket and revokes the old installation's code", async ({
  page,
  app,
  device,
  user,
}) => {
  await validateSingleTicket(app);
  const oldScan = await scanQrCode(app);
  await expect
    .poll(() => fetchTickets(user))
    .toMatchObject([{ state: 'active' }]);
  await page.reload();
  await page.evaluate(() => localStorage.clear());
  await device.launch({ user });

  await openWallet(app);
  await app.getByRole('button', { name: 'Move to this phone' }).click();
  await app.getByRole('button', { name: 'Move tickets' }).click();
  await app.getByRole('button', ACTIVE_TICKET).click();
  await expect(getQrCode(app)).toBeVisible();

  const newScan = await scanQrCode(app);
  expect(runVerifyTicket(newScan.code, newScan.scannedAtMs)).toBe('VALID');
  expect(runVerifyTicket(oldScan.code, oldScan.scannedAtMs)).toBe(
    'REJECTED: device_key_revoked',
  );
});
