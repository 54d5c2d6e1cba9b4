import { systemClock } from '../clock.js';
import { resolveOrderId } from '../modules/operator/referenceResolution.js';
import { serializeCharge } from '../modules/orders/orderQueries.js';
import { refundOrder, type Refund } from '../modules/orders/refund.js';
import { getTicketNumber } from '../modules/tickets/ticketNumber.js';
import { createCommand } from './commandLine.js';
import { formatAmount, formatCount } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'refund-order',
  'Voids the tickets of an unused order and prints the amount to repay. It moves no money.',
)
  .argument(
    '<order...>',
    'an order reference, its first 6 characters or more, or its store transaction',
  )
  .option('--unused', 'if some tickets are used, refund the others')
  .parse();

function printVoidedTickets({
  order,
  refundedTickets,
  keptTickets,
}: Refund): void {
  if (keptTickets.length === 0) {
    console.log(
      `Order ${order.id} is marked as refunded and its tickets are void.`,
    );
    return;
  }

  console.log(
    `Refunded ${formatCount(refundedTickets.length, 'unused ticket')} of order ${order.id}.`,
  );
  for (const { id, productId } of refundedTickets) {
    console.log(`  Void  ${getTicketNumber(id)}  ${productId}`);
  }
  for (const { id, productId, activations, item } of keptTickets) {
    console.log(
      `  Kept  ${getTicketNumber(id)}  ${productId}, ${activations.length} of ${formatCount(item.trips, 'trip')} used`,
    );
  }
}

function printRepayment({ order, amountCents }: Refund): void {
  if (order.isGranted) {
    console.log('The order was granted, so there is nothing to repay.');
    return;
  }

  console.log(
    `No money was moved: repay ${formatAmount(amountCents, order.currency)} for the payment ${order.paymentRef}.`,
  );
  const charge = serializeCharge(order.payment);
  if (
    charge &&
    (charge.currency !== order.currency ||
      charge.totalCents !== order.totalCents)
  ) {
    console.log(
      `The store charged ${formatAmount(charge.totalCents, charge.currency)} for the whole order.`,
    );
  }
}

await runMigratedDatabaseCommand(async database => {
  const { unused } = command.opts<{ unused?: boolean }>();
  const orderId = await resolveOrderId(database, command.args.join(' '));
  const refund = await refundOrder(
    database,
    orderId,
    systemClock.getCurrentTime(),
    { isPartialAllowed: unused },
  );

  printVoidedTickets(refund);
  printRepayment(refund);
});
