import { decode, encode } from '@digitalbazaar/base45';
import { expect, type FrameLocator } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { spawnSync } from 'node:child_process';
import { generateKeyPairSync, sign } from 'node:crypto';
import { PNG } from 'pngjs';
import { API_URL } from './addresses';
import { fetchServerTimeMs } from './clock';
import type { TestUser } from './users';

export async function openWallet(app: FrameLocator) {
  await app.getByRole('tab', { name: 'Tickets' }).click();
}

/** From the wallet to the payment sheet for single tickets. */
export async function openPaymentSheet(app: FrameLocator, quantity: number) {
  await app.getByRole('button', { name: 'Buy', exact: true }).click();
  await app.getByRole('radio', { name: 'Single ticket' }).click();
  for (let count = 1; count < quantity; count++) {
    await app.getByRole('button', { name: 'Increase quantity' }).click();
  }

  await app.getByRole('button', { name: /^Pay €/ }).click();
}

export async function payForSingleTickets(app: FrameLocator, quantity: number) {
  await openPaymentSheet(app, quantity);
  await app.getByRole('button', { name: 'Confirm payment' }).click();
}

export async function buySingleTicket(app: FrameLocator) {
  await openWallet(app);
  await payForSingleTickets(app, 1);
  await app.getByRole('button', { name: 'Done' }).click();
}

export function getQrCode(app: FrameLocator) {
  return app.getByRole('img', { name: 'Ticket QR code' });
}

export async function validateSingleTicket(app: FrameLocator) {
  await app.getByRole('button', { name: 'Validate: Single ticket' }).click();
  await app.getByRole('button', { name: 'Validate now' }).click();
  await expect(getQrCode(app)).toBeVisible();
}

/** Reads the code from pixels, as an inspector's camera does. */
export async function scanQrCode(app: FrameLocator) {
  const screenshot = await getQrCode(app).screenshot({
    animations: 'disabled',
  });
  const { data, width, height } = PNG.sync.read(screenshot);
  const scannedAtMs = await fetchServerTimeMs();

  const code = decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
  if (!code) {
    throw new Error('The screenshot has no readable QR code');
  }
  return { code, scannedAtMs };
}

export function changeByte(code: string, byteIndex: number) {
  const bytes = decode(code);
  bytes[byteIndex]++;
  return encode(bytes);
}

/** Replaces the last 64 bytes, which are the device signature. */
export function signWithAnotherKey(code: string) {
  const body = decode(code).slice(0, -64);
  const message = Buffer.concat([
    Buffer.from('rivelac/ticket-proof/v1\0'),
    body,
  ]);
  const { privateKey } = generateKeyPairSync('ed25519');

  return encode(Uint8Array.from([...body, ...sign(null, message, privateKey)]));
}

export function getVerifyTicketOutput(code: string, timeMs: number) {
  const options = [
    '--keys',
    `${API_URL}/ticket-keys`,
    '--at',
    new Date(timeMs).toISOString(),
  ];
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/verifyTicket.ts', code, ...options],
    { cwd: 'server', encoding: 'utf8' },
  );
  return stdout || stderr;
}

/** The first line that the verify-ticket command prints. */
export function runVerifyTicket(code: string, timeMs: number) {
  return getVerifyTicketOutput(code, timeMs).split('\n')[0];
}

export async function fetchTickets(user: TestUser) {
  return (await user.api.get('/tickets')).data.tickets;
}

export async function fetchOrders(user: TestUser) {
  return (await user.api.get('/orders')).data.orders;
}
