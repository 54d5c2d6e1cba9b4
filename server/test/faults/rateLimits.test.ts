import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createProductionDeployment,
  SINGLE_TICKET_ORDER,
} from './productionDeployment.js';

const { startServer, createUser, signReceipt } =
  await createProductionDeployment();

async function startLimitedClient(environment = {}) {
  const { client } = await startServer({
    RATE_LIMIT_PER_MINUTE: '1',
    RATE_LIMIT_PER_SESSION_PER_MINUTE: '600',
    // Gives each test its own counters.
    AUTH_SECRET: randomUUID(),
    ...environment,
  });
  return client;
}

async function listStatuses(client, forwardedAddresses: string[]) {
  const statuses = [];
  for (const addresses of forwardedAddresses) {
    const response = await client
      .get('/region')
      .set('X-Forwarded-For', addresses);
    statuses.push(response.status);
  }
  return statuses;
}

it('counts each client behind private proxies by its own address', async () => {
  const statuses = await listStatuses(await startLimitedClient(), [
    '192.0.2.1:50001, 10.0.0.4:443',
    '192.0.2.2:50001, 10.0.0.4:443',
    // The client itself wrote the first address.
    '192.0.2.3, 192.0.2.1:50002, 10.0.0.4:443',
  ]);

  expect(statuses).toEqual([200, 200, 429]);
});

it('ignores X-Forwarded-For when TRUST_PROXY is 0', async () => {
  const client = await startLimitedClient({ TRUST_PROXY: '0' });

  expect(await listStatuses(client, ['192.0.2.1', '192.0.2.2'])).toEqual([
    200, 429,
  ]);
});

it('takes a receipt from an address whose guests have used up their limit', async () => {
  const client = await startLimitedClient();
  const { headers } = await createUser();
  await client.get('/region');
  await client.get('/region').expect(429);

  const { body: order } = await client
    .post('/orders')
    .set(headers)
    .send(SINGLE_TICKET_ORDER);
  const response = await client
    .post(`/orders/${order.id}/payment`)
    .set(headers)
    .send({ receipt: await signReceipt(order.id) });

  expect(response.status).toBe(200);
});
