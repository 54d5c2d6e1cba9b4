import { recordAuditEvent } from '../../db/auditLog.js';
import type { Database, Transaction } from '../../db/database.js';
import { InputError } from '../../InputError.js';
import { lockUser } from '../auth/authentication.js';
import { listCurrentSessions, type Session } from '../auth/sessions.js';
import type { OrderRecord } from '../orders/orderQueries.js';
import { insertOrder, type PricedItem } from '../orders/orderService.js';
import type { RequestedItem } from '../orders/schemas.js';
import type { Catalogue } from '../products/routes.js';
import type { TicketSigner } from '../tickets/code/ticketSigner.js';
import { findDeviceKey } from '../tickets/deviceKeys.js';
import { issueTickets } from '../tickets/ticketService.js';

export interface GrantContext {
  database: Database;
  ticketSigner: TicketSigner;
  catalogue: Catalogue;
  now: Date;
}

export function priceRequestedItem(
  { productId, qty }: RequestedItem,
  { products }: Catalogue,
): PricedItem {
  const product = products.find(
    ({ id }) => id.toLowerCase() === productId.trim().toLowerCase(),
  );
  if (!product) {
    throw new InputError(
      `No product has the id "${productId}". Products: ${products.map(({ id }) => id).join(', ')}.`,
    );
  }

  const { id, ...productFields } = product;
  return { ...productFields, productId: id, qty };
}

/** The most recently used session whose device can hold tickets. */
export async function getRecipientSession(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<Session> {
  for (const session of await listCurrentSessions(transaction, userId, now)) {
    if ((await findDeviceKey(transaction, session))?.isUsable) {
      return session;
    }
  }
  throw new InputError(
    'The account has no signed-in phone that can hold a ticket. Ask the rider to sign in and open Tickets, then run the command again.',
  );
}

/** Issues free tickets under a granted order, which is not a sale. */
export async function grantTickets(
  { database, ticketSigner, catalogue, now }: GrantContext,
  userId: string,
  requestedItem: RequestedItem,
): Promise<OrderRecord> {
  const item = {
    ...priceRequestedItem(requestedItem, catalogue),
    priceCents: 0,
  };

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const recipient = await getRecipientSession(transaction, userId, now);
    const order = await insertOrder(
      transaction,
      {
        userId,
        currency: catalogue.currency,
        status: 'paid',
        isGranted: true,
        createdAt: now,
        paidAt: now,
      },
      [item],
    );
    await issueTickets(transaction, ticketSigner, recipient, order.items);

    await recordAuditEvent(transaction, {
      command: 'grant-ticket',
      occurredAt: now,
      userId,
      details: { orderId: order.id, productId: item.productId, qty: item.qty },
    });
    return order;
  });
}
