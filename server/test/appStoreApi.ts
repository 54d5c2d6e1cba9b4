import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createTestCertificateChain } from '../dev/billing/testCertificateChain.js';
import type { Database } from '../src/db/database.js';
import { payments } from '../src/db/schema/orders.js';
import { users } from '../src/db/schema/users.js';
import { createAppStoreReceiptVerifier } from '../src/modules/orders/app-store/appStoreReceiptVerifier.js';
import { createTicketingApi } from './ticketingApi.js';

const SIGNED_DATE = Date.parse('2021-06-01T00:00:00Z');

const chain = await createTestCertificateChain();

/** The ticketing API of a Production server, and the App Store's transaction for a pending order of one single ticket. */
export async function createAppStoreApi(
  database: Database,
  sandboxAccounts: string[] = [],
) {
  const api = await createTicketingApi(
    database,
    createAppStoreReceiptVerifier({
      bundleId: 'app.rivelac',
      environment: 'Production',
      rootCertificate: chain.rootCertificate,
      sandboxAccounts,
    }),
  );
  const { order } = await api.createOrder();
  const transactionId = randomUUID();

  const signTransaction = (overrides = {}) =>
    chain.signTransaction({
      transactionId,
      appAccountToken: order.id,
      bundleId: 'app.rivelac',
      environment: 'Production',
      productId: 'app.rivelac.single',
      quantity: 1,
      price: 1500,
      currency: 'EUR',
      signedDate: SIGNED_DATE,
      ...overrides,
    });

  async function sendNotification(notificationType: string, overrides = {}) {
    const signedPayload = await chain.signTransaction({
      notificationType,
      signedDate: SIGNED_DATE,
      data: { signedTransactionInfo: await signTransaction(overrides) },
    });
    await api.client
      .post('/payment-notifications')
      .send({ signedPayload })
      .expect(204);
  }

  async function findPayment() {
    const [payment] = await database
      .select()
      .from(payments)
      .where(eq(payments.receiptOrderId, order.id));
    return payment;
  }

  return {
    ...api,
    order,
    signTransaction,
    sendNotification,
    findPayment,
    submitTransaction: async (overrides = {}) =>
      api.submitReceipt(order.id, await signTransaction(overrides)),
    deleteAccount: () =>
      database.delete(users).where(eq(users.id, api.user.userId)),
    listRefundedTicketIds: async () =>
      (await api.client.get('/ticket-keys')).body.refundedTicketIds,
  };
}
