import { fileURLToPath } from 'node:url';
import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeClock } from '../../test/fakeClock.js';
import { createTestClient } from '../../test/testClient.js';
import { fakeReceiptVerifier } from '../billing/fakeReceipts.js';
import { createControlRouter } from '../controlRoutes.js';
import { startFeedSimulator } from '../feed-simulator/feedSimulator.js';
import { startMailInbox } from '../mailInbox.js';

const region = {
  osmSource: fileURLToPath(new URL('square.osm.json', import.meta.url)),
  products: [{ id: 'single', storeProductId: 'app.rivelac.single' }],
};
const mockPollFeeds = vi.fn();
const mockOnMessage = vi.fn();
let client, inbox, simulator;

beforeEach(async () => {
  vi.clearAllMocks();
  const clock = createFakeClock('2027-01-11T07:00:00Z');
  inbox = await startMailInbox(clock, mockOnMessage);
  simulator = await startFeedSimulator(clock);
  client = createTestClient(
    createControlRouter({ region, inbox, simulator, pollFeeds: mockPollFeeds }),
  );
});
afterEach(() => Promise.all([inbox.close(), simulator.close()]));

function sendMail(to, subject) {
  return createTransport(inbox.smtpUrl).sendMail({
    from: 'no-reply@example.org',
    to,
    subject,
    text: 'Voilà',
  });
}

describe('GET /mail', () => {
  it('lists the messages received over SMTP, newest first', async () => {
    await sendMail('rider@example.org', 'First');
    await sendMail('other@example.org', 'Second');

    const { body } = await client.get('/mail');

    expect(body.messages.map(message => message.subject)).toEqual([
      'Second',
      'First',
    ]);
  });

  it('filters by recipient, in any letter case', async () => {
    await sendMail('rider@example.org', 'First');
    await sendMail('other@example.org', 'Second');

    const { body } = await client.get('/mail?to=Rider@example.org');

    expect(body.messages).toEqual([
      {
        to: 'rider@example.org',
        subject: 'First',
        text: 'Voilà\n',
        receivedAt: '2027-01-11T07:00:00.000Z',
      },
    ]);
  });

  it('reports each message to the listener', async () => {
    await sendMail('rider@example.org', 'First');

    expect(mockOnMessage).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ subject: 'First' }),
    );
  });
});

describe('POST /alerts', () => {
  const alert = { id: 'strike', lineIds: ['bus:1'], title: 'Strike today' };

  it('publishes the alert in the feed', async () => {
    await client.post('/alerts').send(alert).expect(204);

    const response = await fetch(`${simulator.baseUrl}/bus/alerts`);
    expect(await response.text()).toContain('Strike today');
  });

  it('makes the server poll', async () => {
    await client.post('/alerts').send(alert);

    expect(mockPollFeeds).toHaveBeenCalledOnce();
  });

  it('refuses a line id without a feed', async () => {
    const { body } = await client
      .post('/alerts')
      .send({ ...alert, lineIds: ['1'] })
      .expect(400);

    expect(body.detail).toContain('such as bus:1');
  });
});

describe('DELETE /alerts', () => {
  it('withdraws the published alerts', async () => {
    await client
      .post('/alerts')
      .send({ id: 'strike', lineIds: ['bus:1'], title: 'Strike today' });

    await client.delete('/alerts').expect(204);

    const response = await fetch(`${simulator.baseUrl}/bus/alerts`);
    expect(await response.text()).not.toContain('Strike today');
  });
});

describe('PUT /feeds/:id', () => {
  it('switches one feed off', async () => {
    await client.put('/feeds/bikes').send({ isAvailable: false }).expect(204);

    const { body } = await client.get('/feeds');
    expect(body.feeds).toEqual([
      { id: 'bus', isAvailable: true },
      { id: 'train', isAvailable: true },
      { id: 'bikes', isAvailable: false },
      { id: 'cars', isAvailable: true },
    ]);
  });

  it('switches a feed back on', async () => {
    await client.put('/feeds/bikes').send({ isAvailable: false });
    await client.put('/feeds/bikes').send({ isAvailable: true });

    const { body } = await client.get('/feeds');
    expect(body.feeds).toContainEqual({ id: 'bikes', isAvailable: true });
  });

  it('refuses an unknown feed', async () => {
    const { status } = await client
      .put('/feeds/boats')
      .send({ isAvailable: false });

    expect(status).toBe(400);
  });
});

describe('POST /receipts', () => {
  it('returns a receipt that the fake verifier accepts', async () => {
    const { body } = await client
      .post('/receipts')
      .send({ orderId: 'order-1', productId: 'single', qty: 2 });

    expect(await fakeReceiptVerifier.verifyReceipt(body.receipt)).toMatchObject(
      {
        orderId: 'order-1',
        items: [{ storeProductId: 'app.rivelac.single', qty: 2 }],
      },
    );
  });

  it('refuses an unknown product', async () => {
    const { body } = await client
      .post('/receipts')
      .send({ orderId: 'order-1', productId: 'year', qty: 1 });

    expect(body).toMatchObject({ status: 400, code: 'product_not_found' });
  });
});

describe('GET /map', () => {
  it("returns the features of the region's osmSource", async () => {
    const { body } = await client.get('/map');

    expect(
      body.features.map(({ geometry, properties }) => [
        geometry.type,
        properties,
      ]),
    ).toEqual([
      ['LineString', { kind: 'street', class: 'major', name: 'Quai Sud' }],
      ['Polygon', { kind: 'water' }],
      ['Point', { kind: 'label', class: 'water', name: 'Lac Carré' }],
    ]);
  });
});
