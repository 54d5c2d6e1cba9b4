import { EventEmitter, once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { receiptMails } from '../../../db/schema/receiptMails.js';
import { users } from '../../../db/schema/users.js';
import { UnconfirmedMailError, type Mail } from '../../../mail/mailer.js';
import { deleteUser } from '../../account/deletion.js';
import { sendDueReceiptMails } from '../receiptOutbox.js';

const { database } = await createTestDatabase();

const REGION = {
  name: 'Grand Lac',
  timeZone: 'Europe/Paris',
  support: { phone: '+33 4 65 71 00 00', email: 'help@example.org' },
};
const FRENCH_HEADERS = { 'Accept-Language': 'fr' };

beforeEach(async () => {
  await database.delete(receiptMails);
});

async function createOutboxApi() {
  const api = await createAppStoreApi(database);
  const mockSendMail = vi.fn(async (_mail: Mail) => {});

  const runOutbox = () =>
    sendDueReceiptMails({
      database,
      clock: api.clock,
      mailer: { sendMail: mockSendMail },
      region: REGION,
    });

  async function receiveMail() {
    await runOutbox();
    return mockSendMail.mock.calls[0][0];
  }

  /** Starts a run whose SMTP exchange lasts until `finishExchange` is called. */
  async function startSlowExchange() {
    const exchange = new EventEmitter();
    mockSendMail.mockImplementationOnce(async () => {
      await once(exchange, 'end');
    });
    const run = runOutbox();
    await vi.waitUntil(() => mockSendMail.mock.calls.length > 0, 10_000);

    return async function finishExchange() {
      exchange.emit('end');
      await run;
    };
  }

  const updateUser = changes =>
    database.update(users).set(changes).where(eq(users.id, api.user.userId));

  return {
    ...api,
    mockSendMail,
    runOutbox,
    receiveMail,
    startSlowExchange,
    updateUser,
  };
}

async function isQueryBlocked() {
  const { rows } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

describe('content', () => {
  it('names the buyer, the network, the date, the items and the references', async () => {
    const api = await createOutboxApi();
    await api.updateUser({ displayName: 'Test Rider' });
    const { body: order } = await api.submitTransaction();

    const mail = await api.receiveMail();

    expect(mail.to).toBe(api.user.email);
    expect(mail.subject).toBe('Your Rivelac receipt · €1.50 · 11 January 2027');
    expect(mail.text.split('\n')).toEqual(
      expect.arrayContaining([
        'Network: Grand Lac',
        'Customer: Test Rider',
        'Paid on: 11 January 2027, 08:00',
        '1 × Single ticket at €1.50 (valid for 1 hour): €1.50',
        'Total paid: €1.50',
        `Order reference: ${order.id}`,
        `Store transaction: ${order.paymentRef}`,
        'For any question, quote the order reference to customer service. +33 4 65 71 00 00 · help@example.org',
      ]),
    );
  });

  it('is in the language of the order when the store notifies the payment', async () => {
    const api = await createOutboxApi();
    const { body: order } = await api
      .post('/orders', { items: [{ productId: 'single', qty: 1 }] })
      .set(FRENCH_HEADERS);
    await api.sendNotification('ONE_TIME_CHARGE', {
      appAccountToken: order.id,
    });

    expect((await api.receiveMail()).text).toMatch(/Total payé\s: 1,50\s€/);
  });

  it('states what the store charged in another currency', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction({ price: 1700, currency: 'CHF' });

    expect((await api.receiveMail()).text).toMatch(/Total paid: CHF\s1.70/);
  });

  it('says that a sandbox payment is not proof of payment', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    await database.execute(sql`update payments set is_sandbox = true`);

    expect((await api.receiveMail()).text).toContain('Nothing was charged');
  });

  it("keeps the user's name as text in the HTML part", async () => {
    const api = await createOutboxApi();
    await api.updateUser({ displayName: '<b>A & B</b>' });
    await api.submitTransaction();

    expect((await api.receiveMail()).html).toContain(
      '&#60;b&#62;A &#38; B&#60;/b&#62;',
    );
  });
});

describe('number of mails', () => {
  it('is one for a payment that arrives concurrently, then again', async () => {
    const api = await createOutboxApi();
    await Promise.all([
      api.submitTransaction(),
      api.submitTransaction(),
      api.sendNotification('ONE_TIME_CHARGE'),
    ]);
    await api.runOutbox();

    await api.submitTransaction();
    await api.runOutbox();

    expect(api.mockSendMail).toHaveBeenCalledOnce();
  });

  it('is one when another process runs during the SMTP exchange', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    const finishExchange = await api.startSlowExchange();

    await api.runOutbox();
    await finishExchange();

    expect(api.mockSendMail).toHaveBeenCalledOnce();
  });

  it('is two for an order that was charged twice', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    await api.submitTransaction({ transactionId: `${api.order.id}-second` });

    await api.runOutbox();

    expect(api.mockSendMail).toHaveBeenCalledTimes(2);
  });

  it('is zero for a payment that issued no tickets', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction({ quantity: 2 });

    await api.runOutbox();

    expect(api.mockSendMail).not.toHaveBeenCalled();
  });
});

describe('when SMTP fails', () => {
  it('retries after 30 s, then after twice as long', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    api.mockSendMail.mockRejectedValue(new Error('ECONNREFUSED'));

    const attemptCounts = [];
    for (const time of ['00:00', '00:29', '00:30', '01:29', '01:30']) {
      api.clock.setTime(`2027-01-11T07:${time}Z`);
      await api.runOutbox();
      attemptCounts.push(api.mockSendMail.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 1, 2, 2, 3]);
  });

  it('repeats an unconfirmed mail unchanged, with its id', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    api.mockSendMail.mockRejectedValueOnce(new UnconfirmedMailError());
    const firstMail = await api.receiveMail();

    api.clock.setTime('2027-01-12T07:00:00Z');
    await api.runOutbox();

    expect(firstMail.id).toBe(`receipt-${api.order.id}`);
    expect(api.mockSendMail.mock.calls).toEqual([[firstMail], [firstMail]]);
  });

  it('does not hold back other receipts behind a refused address', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    api.mockSendMail.mockRejectedValueOnce(new Error('550 No such mailbox'));
    await api.runOutbox();
    const otherApi = await createOutboxApi();
    await otherApi.submitTransaction();

    expect((await otherApi.receiveMail()).to).toBe(otherApi.user.email);
  });

  it("settles the user's next payment during a slow exchange", async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    const finishExchange = await api.startSlowExchange();
    const { order } = await api.createOrder();

    const response = await api.submitReceipt(
      order.id,
      await api.signTransaction({
        transactionId: order.id,
        appAccountToken: order.id,
      }),
    );
    await finishExchange();

    expect(response.body.status).toBe('paid');
  });
});

describe('account changes', () => {
  it('sends a waiting receipt to the current address', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();

    await api.updateUser({ email: 'changed@example.org' });

    expect((await api.receiveMail()).to).toBe('changed@example.org');
  });

  it('sends nothing after the account is deleted', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();

    await deleteUser(database, api.user.userId);
    await api.runOutbox();

    expect(api.mockSendMail).not.toHaveBeenCalled();
  });

  it('completes a deletion only after the exchange in progress', async () => {
    const api = await createOutboxApi();
    await api.submitTransaction();
    const finishExchange = await api.startSlowExchange();

    const deletion = deleteUser(database, api.user.userId);
    await expect.poll(isQueryBlocked, { timeout: 10_000 }).toBe(true);
    await finishExchange();

    await expect(deletion).resolves.toBeUndefined();
  });

  it("sends a deleted account's payment to the account that receives its tickets", async () => {
    const api = await createOutboxApi();
    await api.deleteAccount();
    const nextUser = await createSignedInUser(api);

    await api
      .createSessionClient(nextUser)
      .submitReceipt(api.order.id, await api.signTransaction());

    expect((await api.receiveMail()).to).toBe(nextUser.email);
  });
});
