import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/httpListener.js';
import { receiptMails } from '../../src/db/schema/receiptMails.js';
import { bindServer } from '../../src/http/bindServer.js';
import {
  createProductionDeployment,
  DEPARTURES_PATH,
  PLAN_PATH,
  SINGLE_TICKET_ORDER,
} from './productionDeployment.js';
import { startTcpProxy } from './tcpProxy.js';

const {
  database,
  environment,
  inbox,
  startServer,
  createUser,
  lockTable,
  signReceipt,
} = await createProductionDeployment();
const { headers } = await createUser();

describe('while PostgreSQL is down', () => {
  async function startProxiedServer() {
    const proxy = await startTcpProxy(environment.DATABASE_URL, 5432);
    const { client } = await startServer({ DATABASE_URL: proxy.url });
    await client.get('/tickets').set(headers).expect(200);
    return { client, proxy };
  }

  it('public routes keep answering', async () => {
    const { client, proxy } = await startProxiedServer();

    proxy.stopService();

    const paths = [
      PLAN_PATH,
      DEPARTURES_PATH,
      '/pois?lat=45.69&lon=5.912',
      '/places?query=gare',
      '/health',
    ];
    const responses = await Promise.all(paths.map(path => client.get(path)));
    expect(responses.map(response => response.status)).toEqual([
      200, 200, 200, 200, 200,
    ]);
  });

  it('private routes answer 503 until it is back', async () => {
    const { client, proxy } = await startProxiedServer();

    proxy.stopService();
    const duringOutage = await client.get('/tickets').set(headers);
    await proxy.restartService();
    const afterOutage = await client.get('/tickets').set(headers);

    expect(duringOutage.body).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
    expect(afterOutage.status).toBe(200);
  });

  it('a transaction that was in progress answers 503', async () => {
    const { client, proxy } = await startProxiedServer();
    const lock = await lockTable('orders');
    const status = client
      .post('/orders')
      .set(headers)
      .send(SINGLE_TICKET_ORDER)
      .then(response => response.status);
    await lock.waitForBlockedQuery();

    proxy.stopService();
    lock.releaseLock();

    expect(await status).toBe(503);
  });
});

it('says that mail is unavailable while SMTP is down', async () => {
  const proxy = await startTcpProxy(environment.SMTP_URL, 25);
  const { client } = await startServer({ SMTP_URL: proxy.url });

  proxy.stopService();

  const response = await client
    .post('/auth/code')
    .send({ email: 'rider@example.org' });
  expect(response.body).toMatchObject({
    status: 503,
    code: 'mail_unavailable',
  });
});

it('mails a receipt once after its process was killed while SMTP did not answer', async () => {
  const silentSmtpServer = createServer();
  const smtpPort = await bindServer(silentSmtpServer, 0, LOOPBACK_HOST);
  onTestFinished(() => void silentSmtpServer.close());
  const smtpConnection = once(silentSmtpServer, 'connection');
  const { client, stopProcess } = await startServer({
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
  });
  const buyer = await createUser();
  const { body: order } = await client
    .post('/orders')
    .set(buyer.headers)
    .send(SINGLE_TICKET_ORDER);
  await client
    .post(`/orders/${order.id}/payment`)
    .set(buyer.headers)
    .send({ receipt: await signReceipt(order.id) })
    .expect(200);
  await smtpConnection;

  await stopProcess('SIGKILL');
  await Promise.all([startServer(), startServer()]);

  await expect.poll(() => database.$count(receiptMails)).toBe(0);
  expect(inbox.listMessages(buyer.email)).toHaveLength(1);
});
