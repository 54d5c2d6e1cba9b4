import type {
  AccountReport,
  UserReport,
} from '../modules/operator/userReport.js';
import {
  computeTicketRefundCents,
  serializeCharge,
  type OrderRecord,
} from '../modules/orders/orderQueries.js';
import {
  isPaymentRefunded,
  type PaymentRecord,
} from '../modules/orders/paymentRecords.js';
import { getTicketNumber } from '../modules/tickets/ticketNumber.js';
import type { TicketRecord } from '../modules/tickets/ticketQueries.js';
import { computeTicketStatus } from '../modules/tickets/ticketState.js';
import {
  formatAmount,
  formatCount,
  formatItems,
  formatTime,
} from './outputFormat.js';

const DEVICE_KEY_PREFIX_LENGTH = 6;

function joinColumns(columns: (string | false | null | undefined)[]): string {
  return columns.filter(Boolean).join('  ');
}

function formatSection(title: string, lines: string[]): string {
  return lines.length === 0
    ? `${title}: none`
    : [`${title}:`, ...lines.map(line => `  ${line}`)].join('\n');
}

function formatAccount(
  { email, sessions, transferBlockedUntil }: AccountReport,
  timeZone: string,
): string {
  return formatSection('Account', [
    email,
    formatCount(sessions.length, 'session'),
    transferBlockedUntil
      ? `Ticket transfer blocked until ${formatTime(transferBlockedUntil, timeZone)}`
      : 'Ticket transfer allowed',
  ]);
}

function formatTicket(
  ticket: TicketRecord,
  timeZone: string,
  now: Date,
): string {
  const { state, activatedAt } = computeTicketStatus(ticket, now);

  return joinColumns([
    `Ticket ${getTicketNumber(ticket.id)}`,
    ticket.productId,
    state,
    `${ticket.activations.length} of ${formatCount(ticket.item.trips, 'trip')} used`,
    activatedAt && `last validated ${formatTime(activatedAt, timeZone)}`,
    `phone ${ticket.devicePublicKey.slice(0, DEVICE_KEY_PREFIX_LENGTH)}`,
    state === 'refunded' && activatedAt && 'USED AND REFUNDED',
  ]);
}

function formatRefunds(order: OrderRecord, timeZone: string): string[] {
  const { payment, refundedAt, ticketRefunds, totalCents, currency } = order;
  const storeRefundedAt =
    payment && isPaymentRefunded(payment) ? payment.refundedAt : null;
  const lines: string[] = [];

  if (ticketRefunds.length > 0) {
    lines.push(
      `Operator refunded ${formatCount(ticketRefunds.length, 'ticket')}, ${formatAmount(computeTicketRefundCents(order), currency)}, on ${formatTime(ticketRefunds[0].refundedAt, timeZone)}`,
    );
  }
  // The store's refund gives the order its own refundedAt.
  if (refundedAt && refundedAt.getTime() !== storeRefundedAt?.getTime()) {
    lines.push(
      `Operator refunded ${formatAmount(totalCents, currency)} on ${formatTime(refundedAt, timeZone)}`,
    );
  }
  if (storeRefundedAt) {
    lines.push(
      joinColumns([
        `Store refunded the payment on ${formatTime(storeRefundedAt, timeZone)}`,
        lines.length > 0 && 'REFUNDED BY BOTH',
      ]),
    );
  }
  return lines;
}

function formatOrder(order: OrderRecord, timeZone: string): string {
  return joinColumns([
    order.id,
    formatTime(order.createdAt, timeZone),
    formatItems(order.items),
    order.isGranted
      ? 'granted'
      : formatAmount(order.totalCents, order.currency),
    order.failureReason
      ? `${order.status} (${order.failureReason})`
      : order.status,
    order.paymentRef,
  ]);
}

function formatPayment(payment: PaymentRecord, timeZone: string): string {
  const charge = serializeCharge(payment);

  return joinColumns([
    payment.paymentRef,
    formatTime(payment.receivedAt, timeZone),
    formatItems(
      payment.items.map(({ storeProductId, qty }) => ({
        productId: storeProductId,
        qty,
      })),
    ),
    charge && formatAmount(charge.totalCents, charge.currency),
    isPaymentRefunded(payment) ? 'refunded' : payment.unmatchedReason,
    payment.isSandbox && 'test purchase',
    payment.receiptOrderId && `for order ${payment.receiptOrderId}`,
  ]);
}

export function formatUserReport(
  { account, orders, unmatchedPayments }: UserReport,
  timeZone: string,
  now: Date,
): string {
  const orderLines = orders.flatMap(order => {
    const ticketLines = (account?.tickets ?? [])
      .filter(ticket => ticket.orderId === order.id)
      .map(ticket => formatTicket(ticket, timeZone, now));
    const detailLines = [...ticketLines, ...formatRefunds(order, timeZone)];

    return [
      formatOrder(order, timeZone),
      ...detailLines.map(line => `  ${line}`),
    ];
  });
  const auditLines = (account?.auditEvents ?? []).map(
    ({ occurredAt, command, databaseRole }) =>
      `${formatTime(occurredAt, timeZone)}  ${command}  by ${databaseRole}`,
  );

  return [
    account
      ? formatAccount(account, timeZone)
      : 'Account: deleted with its tickets, or never known',
    formatSection('Orders', orderLines),
    formatSection(
      'Unmatched payments',
      unmatchedPayments.map(payment => formatPayment(payment, timeZone)),
    ),
    formatSection('Operator commands', auditLines),
  ].join('\n\n');
}
