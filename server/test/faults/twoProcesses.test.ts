import { expect, it } from 'vitest';
import { createFakeReceipt } from '../../dev/billing/fakeReceipts.js';
import { extractCode } from '../accountApi.js';
import {
  createProductionDeployment,
  DEPARTURES_PATH,
  SINGLE_TICKET_ORDER,
} from './productionDeployment.js';

const { startServer, createUser, signReceipt, inbox } =
  await createProductionDeployment();

async function startTwoClients(environment = {}) {
  const servers = await Promise.all([
    startServer(environment),
    startServer(environment),
  ]);
  return servers.map(server => server.client);
}

it('accepts on each process the code and the token of the other', async () => {
  const [first, second] = await startTwoClients();
  const email = 'rider@example.org';
  await first.post('/auth/code').send({ email });

  const { body } = await second
    .post('/auth/verify')
    .send({ email, code: extractCode(inbox.listMessages(email)[0]) });

  expect(
    (await first.get('/account').auth(body.token, { type: 'bearer' })).body
      .email,
  ).toBe(email);
});

it('shares the request limit of a session', async () => {
  const [first, second] = await startTwoClients({
    RATE_LIMIT_PER_SESSION_PER_MINUTE: '3',
  });
  const { headers } = await createUser();

  const statuses = [];
  for (const client of [first, second, first, second, first]) {
    statuses.push((await client.get(DEPARTURES_PATH).set(headers)).status);
  }

  expect(statuses).toEqual([200, 200, 200, 429, 429]);
});

it('gives one hold to concurrent bookings on both', async () => {
  const clients = await startTwoClients();
  const { headers } = await createUser();

  const responses = await Promise.all(
    clients.map(client =>
      client
        .post('/bookings')
        .set(headers)
        .send({ stationId: 'bikes:hotel-de-ville' }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

it('issues one ticket for a receipt that is submitted to both', async () => {
  const clients = await startTwoClients();
  const { headers } = await createUser();
  const { body: order } = await clients[0]
    .post('/orders')
    .set(headers)
    .send(SINGLE_TICKET_ORDER);
  const receipt = await signReceipt(order.id);

  await Promise.all(
    clients.map(client =>
      client
        .post(`/orders/${order.id}/payment`)
        .set(headers)
        .send({ receipt })
        .expect(200),
    ),
  );

  expect(
    (await clients[1].get('/tickets').set(headers)).body.tickets,
  ).toHaveLength(1);
});

it('does not deliver an alert that the other process has delivered', async () => {
  const [first, second] = await startTwoClients();
  const { headers } = await createUser();
  await first
    .post('/favourites')
    .set(headers)
    .send({ kind: 'line', refId: 'bus:2', label: '2', alertOn: true });
  const { body } = await first.get('/notifications').set(headers);

  await first
    .post('/notifications/acknowledge')
    .set(headers)
    .send({ alertIds: [body.notifications[0].id] });

  expect(
    (await second.get('/notifications').set(headers)).body.notifications,
  ).toEqual([]);
});

it("rejects the development fake's receipt", async () => {
  const { client } = await startServer();
  const { headers } = await createUser();
  const { body: order } = await client
    .post('/orders')
    .set(headers)
    .send(SINGLE_TICKET_ORDER);
  const receipt = createFakeReceipt({
    orderId: order.id,
    storeProductId: 'app.rivelac.single',
    qty: 1,
  });

  const response = await client
    .post(`/orders/${order.id}/payment`)
    .set(headers)
    .send({ receipt });

  expect(response.body.code).toBe('invalid_receipt');
});
