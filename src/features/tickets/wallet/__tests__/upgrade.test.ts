import { createFakeServices } from '../../../../../dev/fakes';
import { deviceKeyFixture } from '../../../../../dev/fixtures/tickets';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { privateApiMock } from '../../../../../dev/testing';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import type { Services } from '../../../../services';
import { startSession } from '../../../../store/session';
import { listActiveActivations } from '../../utils/ticketState';
import { getOrCreateDeviceKey } from '../deviceKey';
import { syncWallet } from '../syncWallet';
import { createTicketCode } from '../ticketCode';
import { readWallet } from '../walletStore';
import { release1Wallet } from './release1Wallet';

const { userId, singleTicketId } = release1Wallet;

let services: Services;

beforeEach(async () => {
  services = createFakeServices();
  await services.database.runTransaction(connection =>
    connection.executeScript(release1Wallet.databaseDump),
  );
  await services.secureStorage.setItem(
    `deviceKey.${userId}`,
    release1Wallet.keychainItem,
  );
});

it('keeps the tickets and activations of a release 1 wallet', async () => {
  const { tickets } = await readWallet(services.database, userId);

  expect(tickets).toMatchObject([
    {
      productId: 'multi',
      trips: 10,
      isOnThisDevice: true,
      activations: [
        { activatedAtMs: Date.parse('2027-01-11T07:00:10Z'), isSynced: true },
      ],
    },
    {
      productId: 'single',
      trips: 1,
      isOnThisDevice: true,
      activations: [
        { activatedAtMs: Date.parse('2027-01-11T07:12:00Z'), isSynced: false },
      ],
    },
  ]);
});

it('signs the same code as release 1', async () => {
  const nowMs = FIXTURE_NOW.getTime();
  const { tickets } = await readWallet(services.database, userId);
  const [activation] = listActiveActivations(tickets, nowMs);

  const code = createTicketCode(
    {
      ...activation,
      signature: activation.ticket.signature,
      generatedAtMs: nowMs,
    },
    await getOrCreateDeviceKey(services, userId),
  );

  expect(code).toBe(release1Wallet.ticketCode);
});

it('sends the activation that release 1 left unsynced', async () => {
  startSession({ token: 'test-token', userId });
  mockTicketApi([]);

  await syncWallet(services);

  expect(privateApiMock.history.post).toMatchObject([
    {
      url: `/tickets/${singleTicketId}/activate`,
      data: JSON.stringify({
        activationIndex: 0,
        activatedAt: '2027-01-11T07:12:00.000Z',
        devicePublicKey: deviceKeyFixture.publicKey,
      }),
    },
  ]);
});
