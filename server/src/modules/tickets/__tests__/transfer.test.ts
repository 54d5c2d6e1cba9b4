import { describe, expect, it } from 'vitest';
import {
  createSignedInDevice,
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketCode } from '../../../../test/ticketCodes.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { createDevicesRouter } from '../../devices/routes.js';
import { withdrawSigningKey } from '../../operator/keyWithdrawal.js';
import { readKeyId } from '../code/format.js';
import { verifyTicketCode } from '../code/verifyTicketCode.js';

const { database } = await createTestDatabase();

async function transferToNewDevice(api) {
  const device = await createSignedInDevice(api, api.user.userId);
  const deviceClient = api.createSessionClient(device);
  const { body } = await deviceClient.post('/tickets/transfer');
  return { device, deviceClient, body };
}

/** Verifies a new code of `ticket` against the keys that the server publishes. */
async function verifyTicket(api, ticket, device) {
  const now = api.clock.getCurrentTime();
  const code = createTicketCode({
    signature: ticket.signature,
    devicePrivateKey: device.privateKey,
    activatedAt: now.toISOString(),
  });
  return verifyTicketCode(
    code,
    (await api.client.get('/ticket-keys')).body,
    now,
  );
}

describe('POST /tickets/transfer', () => {
  it("makes the new device's codes valid", async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();

    const { device, body } = await transferToNewDevice(api);

    expect(await verifyTicket(api, body.tickets[0], device)).toMatchObject({
      isValid: true,
    });
  });

  it("revokes the old device's codes", async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();

    await transferToNewDevice(api);

    expect(await verifyTicket(api, ticket, api.user)).toMatchObject({
      reason: 'device_key_revoked',
    });
  });

  it("ends the old device's session", async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();

    await transferToNewDevice(api);

    expect((await api.get('/tickets')).body.code).toBe('session_ended');
  });

  it('tells the old device to replace its key when it signs in again', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();

    await transferToNewDevice(api);
    const session = await createTestSession(api, api.user.userId);
    await createTestClient(createDevicesRouter(api))
      .put('/device')
      .set(session.headers)
      .send({ publicKey: api.user.publicKey });

    const { body } = await api.createSessionClient(session).get('/tickets');

    expect(body.isDeviceKeyUsable).toBe(false);
  });

  it('counts an activation that the old device syncs afterwards', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');
    const { deviceClient } = await transferToNewDevice(api);

    await api.activateTicket(ticket.id).expect(200);

    expect(await deviceClient.listTickets()).toMatchObject([{ tripsLeft: 9 }]);
  });

  it('does not count a repeated request as a second transfer', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    const { deviceClient } = await transferToNewDevice(api);

    const { body } = await deviceClient.post('/tickets/transfer');

    expect(body.transferBlockedUntil).toBeNull();
  });

  it('refuses a third transfer within 30 days', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    await transferToNewDevice(api);
    api.clock.setTime('2027-02-10T06:59:59Z');
    await transferToNewDevice(api);

    const { body } = await transferToNewDevice(api);

    expect(body).toMatchObject({
      code: 'transfer_limit_reached',
      detail: 'The next transfer is allowed at 2027-02-10T07:00:00.000Z',
    });
  });

  it('allows a third transfer 30 days after the first', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    await transferToNewDevice(api);
    await transferToNewDevice(api);
    api.clock.setTime('2027-02-10T07:00:00Z');

    const { device, body } = await transferToNewDevice(api);

    expect(body.tickets).toMatchObject([{ devicePublicKey: device.publicKey }]);
  });

  it("binds no ticket to a key that holds another user's tickets", async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    const otherUser = await createSignedInUser(api);
    const otherClient = api.createSessionClient(otherUser);
    await otherClient.buyTicket();
    await createTestClient(createDevicesRouter(api))
      .put('/device')
      .set(otherUser.headers)
      .send({ publicKey: api.user.publicKey });

    const { body } = await otherClient.post('/tickets/transfer');

    expect(body.code).toBe('device_key_unusable');
  });
});

describe('signing key rotation', () => {
  it('keeps the tickets of the previous key valid', async () => {
    const previousApi = await createTicketingApi(database);
    const ticket = await previousApi.buyTicket();

    const apiWithNewKey = await createTicketingApi(database);

    expect(
      await verifyTicket(apiWithNewKey, ticket, previousApi.user),
    ).toMatchObject({ isValid: true });
  });
});

describe('a withdrawn signing key', () => {
  function withdrawKey({ signature }) {
    const nextDay = new Date('2027-01-12T07:00:00Z');
    return withdrawSigningKey(database, readKeyId(signature), nextDay);
  }

  /** The first ticket of `previousApi`'s user, as a process with a new key lists it. */
  async function syncWithNewKey(previousApi) {
    const api = await createTicketingApi(database);
    api.clock.setTime(previousApi.clock.getCurrentTime().toISOString());
    const [ticket] = await api
      .createSessionClient(previousApi.user)
      .listTickets();
    return { api, ticket };
  }

  it.each([
    ['an unused', 0],
    ['an active', 1],
  ])(
    'is replaced on %s ticket at the next sync',
    async (_state, activationCount) => {
      const previousApi = await createTicketingApi(database);
      const previousTicket = await previousApi.buyTicket();
      if (activationCount > 0) {
        await previousApi.activateTicket(previousTicket.id).expect(200);
      }
      await withdrawKey(previousTicket);

      const { api, ticket } = await syncWithNewKey(previousApi);

      expect(ticket.activations).toHaveLength(activationCount);
      expect(await verifyTicket(api, ticket, previousApi.user)).toMatchObject({
        isValid: true,
      });
      expect(
        await verifyTicket(api, previousTicket, previousApi.user),
      ).toMatchObject({ reason: 'unknown_key' });
    },
  );

  it('stays on an expired ticket', async () => {
    const previousApi = await createTicketingApi(database);
    const previousTicket = await previousApi.buyTicket();
    await previousApi.activateTicket(previousTicket.id).expect(200);
    previousApi.clock.setTime('2027-01-11T08:01:00Z');
    await withdrawKey(previousTicket);

    const { ticket } = await syncWithNewKey(previousApi);

    expect(ticket.signature).toBe(previousTicket.signature);
  });

  it('is not put back by a process that still holds it', async () => {
    const previousApi = await createTicketingApi(database);
    await withdrawKey(await previousApi.buyTicket());
    const { ticket } = await syncWithNewKey(previousApi);

    expect(await previousApi.listTickets()).toEqual([ticket]);
  });
});
