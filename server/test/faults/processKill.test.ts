import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { orders } from '../../src/db/schema/orders.js';
import { ticketActivations, tickets } from '../../src/db/schema/tickets.js';
import {
  createProductionDeployment,
  SINGLE_TICKET_ORDER,
} from './productionDeployment.js';

const USER_COUNT = 20;
const PURCHASES_PER_USER = 25;

const { database, startServer, createUser, signReceipt } =
  await createProductionDeployment();

/** Sends each request to the first server, and repeats it on the second when its connection fails. */
function createFailoverSender(first, second, headers) {
  return (method: string, path: string, body?: object) => {
    const idempotencyKey = randomUUID();
    const sendTo = ({ client }) =>
      client[method](path)
        .set(headers)
        .set('Idempotency-Key', idempotencyKey)
        .send(body);
    return sendTo(first).catch(() => sendTo(second));
  };
}

async function buyAndActivateTicket(sendRequest) {
  const { body: order } = await sendRequest(
    'post',
    '/orders',
    SINGLE_TICKET_ORDER,
  );
  await sendRequest('post', `/orders/${order.id}/payment`, {
    receipt: await signReceipt(order.id),
  });

  const { body: wallet } = await sendRequest('get', '/tickets');
  const ticket = wallet.tickets.find(({ orderId }) => orderId === order.id);
  await sendRequest('post', `/tickets/${ticket.id}/activate`, {
    activationIndex: 0,
    activatedAt: new Date(),
  });
}

it('loses and duplicates nothing when a process is killed during 500 purchases and activations', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  let completedCount = 0;

  async function runUserPurchases() {
    const sendRequest = createFailoverSender(
      first,
      second,
      (await createUser()).headers,
    );
    for (let index = 0; index < PURCHASES_PER_USER; index++) {
      await buyAndActivateTicket(sendRequest);
      completedCount += 1;
      if (completedCount === 250) {
        await first.stopProcess('SIGKILL');
      }
    }
  }
  await Promise.all(Array.from({ length: USER_COUNT }, runUserPurchases));

  const rowCounts = await Promise.all(
    [orders, tickets, ticketActivations].map(table => database.$count(table)),
  );
  expect(rowCounts).toEqual([500, 500, 500]);
});
