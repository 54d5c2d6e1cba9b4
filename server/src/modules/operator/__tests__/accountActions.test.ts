import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createSignedInDevice } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { auditEvents } from '../../../db/schema/auditEvents.js';
import { resetTransferLimit, revokeSessions } from '../accountActions.js';

const { database } = await createTestDatabase();
const NOW = new Date('2027-01-11T08:00:00Z');

async function transferToNewDevice(api) {
  const device = await createSignedInDevice(api, api.user.userId);
  return api.createSessionClient(device).post('/tickets/transfer');
}

describe('revokeSessions', () => {
  it("stops a lost device from using the account's trips", async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();

    await revokeSessions(database, api.user.userId, NOW);

    await api.activateTicket(ticket.id).expect(401);
  });

  it('leaves the tickets transferable to a new device', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();

    await revokeSessions(database, api.user.userId, NOW);

    expect((await transferToNewDevice(api)).body.tickets).toMatchObject([
      { state: 'unused' },
    ]);
  });

  it("keeps another user's session", async () => {
    const api = await createTicketingApi(database);
    const otherApi = await createTicketingApi(database);

    await revokeSessions(database, api.user.userId, NOW);

    await otherApi.get('/tickets').expect(200);
  });

  it('is audited only when it deletes a session', async () => {
    const { userId } = (await createTicketingApi(database)).user;

    await revokeSessions(database, userId, NOW);
    await revokeSessions(database, userId, NOW);

    expect(
      await database
        .select()
        .from(auditEvents)
        .where(eq(auditEvents.userId, userId)),
    ).toMatchObject([{ command: 'revoke-sessions', details: { rowCount: 1 } }]);
  });
});

describe('resetTransferLimit', () => {
  it('allows a transfer that the limit refused', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    await transferToNewDevice(api);
    await transferToNewDevice(api);
    expect((await transferToNewDevice(api)).status).toBe(409);

    await resetTransferLimit(database, api.user.userId, NOW);

    expect((await transferToNewDevice(api)).status).toBe(200);
  });
});
