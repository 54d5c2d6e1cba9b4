import { systemClock } from '../clock.js';
import { assertMigrated } from '../db/database.js';
import { InputError } from '../InputError.js';
import { refundOrder } from '../modules/orders/refund.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) {
    throw new InputError('Usage: npm run refund-order -- <order id>');
  }
  await assertMigrated(database);

  const order = await refundOrder(
    database,
    commandArguments[0],
    systemClock.getCurrentTime(),
  );
  const amount = `${(order.totalCents / 100).toFixed(2)} ${order.currency}`;

  console.log(
    `Order ${order.id} is marked as refunded and its tickets are void.`,
  );
  console.log(
    `No money was moved: repay ${amount} for the payment ${order.paymentRef}.`,
  );
});
