import type { Database } from '../../db/database.js';
import { InputError } from '../../InputError.js';
import { deduplicateBy } from '../../utils/aggregates.js';
import { findSettledOrder } from '../orders/settlement.js';
import {
  findReferenceMatches,
  type ReferenceMatch,
} from './referenceSearch.js';

export const REFERENCE_KINDS =
  'an e-mail address, an order reference or its first 6 characters or more, a ticket number or a store transaction';

export function formatMatch({ kind, id, user }: ReferenceMatch): string {
  return `${kind} ${id} (${user?.email ?? 'no account'})`;
}

/** Throws unless `matches` has a match and `getKey` is equal for all. */
function getUnambiguousMatch(
  matches: ReferenceMatch[],
  getKey: (match: ReferenceMatch) => string,
  reference: string,
  noMatchMessage: string,
): ReferenceMatch {
  if (matches.length === 0) {
    throw new InputError(noMatchMessage);
  }
  if (deduplicateBy(matches, getKey).length > 1) {
    throw new InputError(
      [
        `"${reference}" is ambiguous. Run the command again with one of these in full:`,
        ...matches.map(match => `  ${formatMatch(match)}`),
      ].join('\n'),
    );
  }
  return matches[0];
}

/** A match of the one account that `reference` leads to, or of one order or payment that has no account. */
export async function resolveReference(
  database: Database,
  reference: string,
): Promise<ReferenceMatch> {
  return getUnambiguousMatch(
    await findReferenceMatches(database, reference),
    ({ user, orderId, id }) => user?.id ?? orderId ?? id,
    reference,
    reference.includes('@')
      ? `No account has the address "${reference}". A deleted account's purchases are found by order reference or store transaction.`
      : `Nothing matches "${reference}". Expected ${REFERENCE_KINDS}.`,
  );
}

export async function resolveUser(
  database: Database,
  reference: string,
): Promise<{ id: string; email: string }> {
  const { kind, id, user } = await resolveReference(database, reference);
  if (!user) {
    throw new InputError(
      `The ${kind} ${id} has no account. Give the rider's present e-mail address.`,
    );
  }
  return user;
}

/** A ticket number is not accepted, because a refund applies to the ticket's whole order. */
export async function resolveOrderId(
  database: Database,
  reference: string,
): Promise<string> {
  const matches = (await findReferenceMatches(database, reference)).filter(
    ({ kind }) => kind === 'order' || kind === 'payment',
  );
  const { kind, id } = getUnambiguousMatch(
    matches,
    match => match.orderId ?? match.id,
    reference,
    `No order has the reference or store transaction "${reference}". Look it up with find-user.`,
  );
  if (kind === 'order') {
    return id;
  }

  // The order that an unmatched payment names may have been settled by another payment.
  const order = await findSettledOrder(database, id);
  if (!order) {
    throw new InputError(
      `The payment ${id} is unmatched, so it has no tickets to refund.`,
    );
  }
  return order.id;
}

export async function resolvePaymentRef(
  database: Database,
  reference: string,
): Promise<string> {
  const matches = await findReferenceMatches(database, reference);
  return getUnambiguousMatch(
    matches.filter(({ kind }) => kind === 'payment'),
    match => match.id,
    reference,
    `No payment has the store transaction "${reference}". Look it up with find-user.`,
  ).id;
}
