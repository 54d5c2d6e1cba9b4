import * as z from 'zod';
import { systemClock } from '../clock.js';
import { parseTicketSigningKey } from '../config.js';
import { loadActiveDataset } from '../dataset/datasetStorage.js';
import type { Database } from '../db/database.js';
import { settleUnmatchedPayment } from '../modules/operator/paymentSettlement.js';
import {
  REFERENCE_KINDS,
  resolvePaymentRef,
  resolveUser,
} from '../modules/operator/referenceResolution.js';
import { grantTickets } from '../modules/operator/ticketGrant.js';
import type { OrderRecord } from '../modules/orders/orderQueries.js';
import { MAX_QUANTITY } from '../modules/orders/schemas.js';
import { getPublishedSigner } from '../modules/tickets/signingKeys.js';
import { createCommand, createValueParser } from './commandLine.js';
import { formatItems } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'grant-ticket',
  'Gives a rider free tickets, or those of a payment that issued none. Needs TICKET_SIGNING_KEY.',
)
  .argument('<rider...>', REFERENCE_KINDS)
  .option('--product <id>', 'a product of the region file')
  .option(
    '--quantity <number>',
    'the number of tickets of --product (default: 1)',
    createValueParser(
      z.coerce.number().int().min(1).max(MAX_QUANTITY),
      `a number from 1 to ${MAX_QUANTITY}`,
    ),
  )
  .option(
    '--payment <transaction>',
    'settle this unmatched payment as a sale; without --product, issue what it paid for',
    createValueParser(z.string().min(1), 'a store transaction'),
  )
  .parse();

const { product, quantity, payment } = command.opts<{
  product?: string;
  quantity?: number;
  payment?: string;
}>();
if (!product && !payment) {
  command.error('error: give --product, --payment or both');
}
if (!product && quantity) {
  command.error('error: --quantity needs --product');
}

async function issueOrder(
  database: Database,
  userId: string,
): Promise<OrderRecord> {
  const context = {
    database,
    ticketSigner: await getPublishedSigner(
      database,
      parseTicketSigningKey(process.env),
    ),
    catalogue: (await loadActiveDataset(database)).region,
    now: systemClock.getCurrentTime(),
  };
  const item = { productId: product ?? '', qty: quantity ?? 1 };
  if (!payment) {
    return grantTickets(context, userId, item);
  }

  const paymentRef = await resolvePaymentRef(database, payment);
  return settleUnmatchedPayment(
    context,
    userId,
    paymentRef,
    product ? item : undefined,
  );
}

await runMigratedDatabaseCommand(async database => {
  const user = await resolveUser(database, command.args.join(' '));
  const order = await issueOrder(database, user.id);

  console.log(
    `Issued ${formatItems(order.items)} to ${user.email} under order ${order.id}.`,
  );
  console.log(
    order.isGranted
      ? 'The order is free and is not a sale.'
      : `The order settles the payment ${order.paymentRef}.`,
  );
  console.log(
    'The rider receives the tickets on opening Tickets while online.',
  );
});
