import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createSignedInDevice } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { ticketActivations } from '../../../db/schema/tickets.js';

const { database } = await createTestDatabase();

const BEFORE_TRANSFER = '2027-01-11T08:00:00.000Z';
const AFTER_TRANSFER = '2027-01-11T10:00:00.000Z';

/** A ticket bought at 07:00 and transferred at 09:00. The time is 10:05. */
async function createTransferredTicket(productId: string) {
  const api = await createTicketingApi(database);
  const ticket = await api.buyTicket(productId);
  api.clock.setTime('2027-01-11T09:00:00Z');
  const newClient = api.createSessionClient(
    await createSignedInDevice(api, api.user.userId),
  );
  await newClient.post('/tickets/transfer').expect(200);
  api.clock.setTime('2027-01-11T10:05:00Z');

  const createReporter =
    client =>
    (activatedAt: string, overrides = {}) =>
      client.post(`/tickets/${ticket.id}/activate`, {
        activationIndex: 0,
        activatedAt,
        ...overrides,
      });

  return {
    ticket,
    reportFromOldDevice: createReporter(api),
    reportFromNewDevice: createReporter(newClient),
    getTicket: async () => (await newClient.listTickets())[0],
  };
}

describe('an activation by the old key after the transfer', () => {
  it('uses no trip', async () => {
    const { reportFromOldDevice, getTicket } =
      await createTransferredTicket('single');

    const { body } = await reportFromOldDevice(AFTER_TRANSFER);

    expect(body).toMatchObject({ status: 409, code: 'device_key_revoked' });
    expect(await getTicket()).toMatchObject({ state: 'unused' });
  });

  it('is refused from a session that has another key', async () => {
    const { ticket, reportFromNewDevice } =
      await createTransferredTicket('single');

    const { body } = await reportFromNewDevice(AFTER_TRANSFER, {
      devicePublicKey: ticket.devicePublicKey,
    });

    expect(body.code).toBe('device_key_revoked');
  });
});

describe.each([
  { order: ['old', 'new'] },
  { order: ['new', 'old'] },
  { order: ['old', 'new', 'old', 'new'] },
  { order: ['new', 'old', 'new', 'old'] },
])('one trip that the devices report in the order $order', ({ order }) => {
  async function reportFromBothDevices(productId: string) {
    const transfer = await createTransferredTicket(productId);
    for (const device of order) {
      await (
        device === 'old'
          ? transfer.reportFromOldDevice(BEFORE_TRANSFER)
          : transfer.reportFromNewDevice(AFTER_TRANSFER)
      ).expect(200);
    }
    return transfer.getTicket();
  }

  it("uses two trips, and keeps the new device's activationIndex", async () => {
    expect(await reportFromBothDevices('multi')).toMatchObject({
      tripsLeft: 8,
      activations: [
        { activationIndex: 1, activatedAt: BEFORE_TRANSFER },
        { activationIndex: 0, activatedAt: AFTER_TRANSFER },
      ],
    });
  });

  it('keeps a single ticket active on the new device', async () => {
    expect(await reportFromBothDevices('single')).toMatchObject({
      state: 'active',
      tripsLeft: 0,
      activations: [{ activationIndex: 0, activatedAt: AFTER_TRANSFER }],
    });
  });

  it('stores both activations of a single ticket', async () => {
    const { id } = await reportFromBothDevices('single');

    expect(
      await database.$count(
        ticketActivations,
        eq(ticketActivations.ticketId, id),
      ),
    ).toBe(2);
  });
});
