import { expect, it } from 'vitest';
import { resolveOrderId } from '../../src/modules/operator/referenceResolution.js';
import { verifyTicketCode } from '../../src/modules/tickets/code/verifyTicketCode.js';
import { createFakeClock } from '../fakeClock.js';
import { createTestServer } from '../testServer.js';
import { restoreRelease1Database } from './release1Database.js';
// What release 1 answered at `time` for the rows of release1Rows.sql. Never change it.
import release1 from './release1Responses.json' with { type: 'json' };

const { '/ticket-keys': release1KeyList, ...userResponses } =
  release1.responses;
const headers = { Authorization: `Bearer ${release1.token}` };

const clock = createFakeClock();
clock.setTime(release1.time);
const { client, database } = await createTestServer({
  clock,
  prepareDatabase: restoreRelease1Database,
});

it.each(Object.keys(userResponses))(
  'answers GET %s for a session of release 1 with the same data',
  async path => {
    const { body } = await client.get(path).set(headers).expect(200);

    expect(body).toMatchObject(userResponses[path]);
  },
);

it('still lists the revoked key and the refunded ticket', async () => {
  const { body } = await client.get('/ticket-keys');

  expect(body).toMatchObject({
    revokedDeviceKeys: release1KeyList.revokedDeviceKeys,
    refundedTicketIds: release1KeyList.refundedTicketIds,
  });
});

it('accepts a ticket code of release 1', async () => {
  const { body: keyList } = await client.get('/ticket-keys');

  expect(
    verifyTicketCode(release1.ticketCode, keyList, clock.getCurrentTime()),
  ).toMatchObject({ isValid: true });
});

it('uses no second trip for an activation that release 1 has recorded', async () => {
  const [ticket] = userResponses['/tickets'].tickets;

  const { body } = await client
    .post(`/tickets/${ticket.id}/activate`)
    .set(headers)
    .send(ticket.activations[0]);

  expect(body.tripsLeft).toBe(9);
});

it('finds an order of release 1 by its store transaction', async () => {
  expect(
    await resolveOrderId(database, '3f14bfe0-af1c-493f-8c64-63d0c84197b0'),
  ).toBe('9b08b065-18fa-43c0-a795-dba8b00aec24');
});
