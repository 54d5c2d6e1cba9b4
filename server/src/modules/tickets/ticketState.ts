import type { Language } from '../../model/language.js';
import type { Ticket } from './schemas.js';
import type { TicketRecord } from './ticketQueries.js';

interface TicketStatus {
  state: Ticket['state'];
  tripsLeft: number;
  /** Of the latest activation. */
  activatedAt: Date | null;
  expiresAt: Date | null;
}

export function computeExpiresAt(activatedAt: Date, validityMin: number): Date {
  return new Date(activatedAt.getTime() + validityMin * 60_000);
}

/** A multi-trip ticket stays unused while trips remain, even during an activation. */
export function computeTicketStatus(
  { item, activations, isRefunded }: TicketRecord,
  now: Date,
): TicketStatus {
  const tripsLeft = Math.max(0, item.trips - activations.length);
  const activatedAt = activations.at(-1)?.activatedAt ?? null;
  const expiresAt =
    activatedAt && computeExpiresAt(activatedAt, item.validityMin);
  const usage = { tripsLeft, activatedAt, expiresAt };

  if (isRefunded) {
    return { ...usage, state: 'refunded' };
  }
  if (tripsLeft > 0) {
    return { ...usage, state: 'unused' };
  }
  return {
    ...usage,
    state: expiresAt && now < expiresAt ? 'active' : 'expired',
  };
}

/** True for an unused or an active ticket. */
export function isTicketUsable(ticket: TicketRecord, now: Date): boolean {
  return ['unused', 'active'].includes(computeTicketStatus(ticket, now).state);
}

export function serializeTicket(
  ticket: TicketRecord,
  language: Language,
  now: Date,
): Ticket {
  const status = computeTicketStatus(ticket, now);

  return {
    id: ticket.id,
    userId: ticket.userId,
    orderId: ticket.orderId,
    productId: ticket.productId,
    productName: ticket.item.name[language],
    productType: ticket.item.type,
    trips: ticket.item.trips,
    validityMin: ticket.item.validityMin,
    state: status.state,
    tripsLeft: status.tripsLeft,
    activatedAt: status.activatedAt?.toISOString() ?? null,
    expiresAt: status.expiresAt?.toISOString() ?? null,
    activations: ticket.activations
      .filter(({ activationIndex }) => activationIndex < ticket.item.trips)
      .map(({ activationIndex, activatedAt }) => ({
        activationIndex,
        activatedAt: activatedAt.toISOString(),
      })),
    devicePublicKey: ticket.devicePublicKey,
    signature: ticket.signature,
  };
}
