import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { getSession, requireSession } from '../auth/authentication.js';
import type { ProductDependencies } from '../products/routes.js';
import type { TicketDependencies } from '../tickets/ticketService.js';
import { serializeOrder } from './orderQueries.js';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
} from './receiptVerifier.js';
import {
  orderPathSchema,
  paymentNotificationSchema,
  paymentRequestSchema,
  type StoredPayment,
} from './schemas.js';
import { settlePayment } from './settlement.js';

function getReceiptVerifier({
  receiptVerifier,
}: ProductDependencies): ReceiptVerifier {
  if (!receiptVerifier) {
    throw new InvalidReceiptError('no payment provider is configured');
  }
  return receiptVerifier;
}

export function createPaymentsRouter(
  dependencies: ProductDependencies & TicketDependencies,
): Router {
  const router = Router();

  router.post(
    '/orders/:id/payment',
    requireSession(dependencies),
    async (request, response) => {
      const session = getSession(request);
      const { id } = orderPathSchema.parse(request.params);
      const { receipt } = paymentRequestSchema.parse(request.body);
      const language = getRequestLanguage(request);
      const receiptVerifier = getReceiptVerifier(dependencies);

      const payment = await receiptVerifier.verifyReceipt(receipt);
      if (payment.orderId !== null && payment.orderId !== id) {
        throw new InvalidReceiptError('it pays for another order');
      }

      const order = await settlePayment(
        { ...dependencies, receiptVerifier },
        payment,
        session,
        language,
      );
      if (order?.userId === session.userId) {
        response.json(serializeOrder(order, language));
      } else {
        const { paymentRef } = payment;
        response.status(202).json({ paymentRef } satisfies StoredPayment);
      }
    },
  );

  router.post('/payment-notifications', async (request, response) => {
    const { signedPayload } = paymentNotificationSchema.parse(request.body);
    const receiptVerifier = getReceiptVerifier(dependencies);

    const payment = await receiptVerifier.verifyNotification(signedPayload);
    if (payment) {
      await settlePayment({ ...dependencies, receiptVerifier }, payment, null);
    }
    response.status(204).end();
  });

  return router;
}
