import { describe, expect, it } from 'vitest';
import { createTestCertificateChain } from '../../../../dev/billing/testCertificateChain.js';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { refundOrder } from '../refund.js';

const { database } = await createTestDatabase();
const REVOCATION = { revocationDate: Date.parse('2021-05-01T00:00:00Z') };

async function createApiWithTicket() {
  const api = await createAppStoreApi(database);
  await api.submitTransaction();
  const [ticket] = await api.listTickets();
  return { api, ticket };
}

describe('POST /payment-notifications', () => {
  it('issues the tickets of a charge to the device that placed the order', async () => {
    const api = await createAppStoreApi(database);

    await api.sendNotification('ONE_TIME_CHARGE');

    expect(await api.listTickets()).toMatchObject([
      { devicePublicKey: api.user.publicKey },
    ]);
  });

  it('issues the tickets once when the receipt arrives with the notification', async () => {
    const api = await createAppStoreApi(database);

    await Promise.all([
      api.sendNotification('ONE_TIME_CHARGE'),
      api.submitTransaction(),
    ]);

    expect(await api.listTickets()).toHaveLength(1);
  });

  it('voids a refunded ticket, even an active one', async () => {
    const { api, ticket } = await createApiWithTicket();
    await api.activateTicket(ticket.id);

    await api.sendNotification('REFUND', REVOCATION);

    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });

  it('voids the ticket of an account that was deleted before the refund', async () => {
    const { api, ticket } = await createApiWithTicket();
    await api.deleteAccount();

    await api.sendNotification('REFUND', REVOCATION);

    expect(await api.listRefundedTicketIds()).toContain(ticket.id);
  });

  it('issues no ticket for a receipt that arrives after its refund', async () => {
    const api = await createAppStoreApi(database);
    await api.sendNotification('REFUND', REVOCATION);

    const { status } = await api.submitTransaction();

    expect(status).toBe(202);
    expect(await api.listTickets()).toEqual([]);
  });

  it('restores the ticket when the refund is reversed', async () => {
    const { api } = await createApiWithTicket();
    await api.sendNotification('REFUND', REVOCATION);

    await api.sendNotification('REFUND_REVERSED');

    expect(await api.listTickets()).toMatchObject([{ state: 'unused' }]);
  });

  it('ignores a refund that arrives after its reversal', async () => {
    const { api } = await createApiWithTicket();
    await api.sendNotification('REFUND_REVERSED');

    await api.sendNotification('REFUND', REVOCATION);

    expect(await api.listTickets()).toMatchObject([{ state: 'unused' }]);
  });

  it("keeps an operator's refund when the provider reverses its own", async () => {
    const { api, ticket } = await createApiWithTicket();
    await refundOrder(database, ticket.orderId, api.clock.getCurrentTime());
    await api.sendNotification('REFUND', REVOCATION);

    await api.sendNotification('REFUND_REVERSED');

    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });

  it('ignores other notification types', async () => {
    const api = await createAppStoreApi(database);

    await api.sendNotification('CONSUMPTION_REQUEST');

    expect(await api.findPayment()).toBeUndefined();
  });

  it('refuses a notification that the App Store did not sign', async () => {
    const api = await createAppStoreApi(database);
    const otherChain = await createTestCertificateChain();
    const signedPayload = await otherChain.signTransaction({
      notificationType: 'REFUND_REVERSED',
      signedDate: REVOCATION.revocationDate,
      data: { signedTransactionInfo: await api.signTransaction() },
    });

    const { body } = await api.post('/payment-notifications', {
      signedPayload,
    });

    expect(body.code).toBe('invalid_receipt');
  });
});

it('issues no ticket for a receipt with a revocationDate', async () => {
  const api = await createAppStoreApi(database);

  const { status } = await api.submitTransaction(REVOCATION);

  expect(status).toBe(202);
  expect(await api.listTickets()).toEqual([]);
});
