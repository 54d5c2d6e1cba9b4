import { MINUTE_MS } from '../../../constants/time';
import type { StoredActivation, WalletTicket } from '../wallet/types';

/** Covers a small correction of the clock just after an activation. */
const START_TOLERANCE_MS = MINUTE_MS;

export interface ActivationDetails extends StoredActivation {
  ticket: WalletTicket;
  expiresAtMs: number;
}

export type ValidationState =
  | { status: 'notOnThisDevice' }
  | { status: 'ready'; ticket: WalletTicket }
  /** For `blocked`, `activation` is the active one of another ticket of the same product. */
  | { status: 'active' | 'blocked' | 'expired'; activation: ActivationDetails };

export function getTripsLeft(ticket: WalletTicket): number {
  return ticket.trips - ticket.activations.length;
}

export function getActivationKey(activation: StoredActivation): string {
  return `${activation.ticketId}:${activation.activationIndex}`;
}

/** Newest first. */
export function listActivations(tickets: WalletTicket[]): ActivationDetails[] {
  return tickets
    .flatMap(ticket =>
      ticket.activations.map(activation => ({
        ...activation,
        ticket,
        expiresAtMs: activation.activatedAtMs + ticket.validityMin * MINUTE_MS,
      })),
    )
    .sort((a, b) => b.activatedAtMs - a.activatedAtMs);
}

/** Newest first. Expiry is never stored, so a clock that was ahead by accident ends no ticket. */
export function listActiveActivations(
  tickets: WalletTicket[],
  nowMs: number,
): ActivationDetails[] {
  return listActivations(tickets).filter(
    ({ expiresAtMs }) => nowMs < expiresAtMs,
  );
}

/** True for an unused or an active ticket. */
export function isTicketUsable(ticket: WalletTicket, nowMs: number): boolean {
  return (
    getTripsLeft(ticket) > 0 ||
    listActiveActivations([ticket], nowMs).length > 0
  );
}

/** The lowest unused index. Another device may have used any of them. */
export function getNextActivationIndex(ticket: WalletTicket): number {
  const usedIndexes = new Set(
    ticket.activations.map(({ activationIndex }) => activationIndex),
  );

  let nextIndex = 0;
  while (usedIndexes.has(nextIndex)) {
    nextIndex++;
  }
  return nextIndex;
}

/** Skips an activation made with a clock that was ahead: readers reject it, so it must block no other. */
function findStartedActivation(
  tickets: WalletTicket[],
  nowMs: number,
): ActivationDetails | undefined {
  return listActiveActivations(tickets, nowMs).find(
    ({ activatedAtMs }) => activatedAtMs <= nowMs + START_TOLERANCE_MS,
  );
}

export function getValidationState(
  tickets: WalletTicket[],
  ticketId: string,
  nowMs: number,
): ValidationState {
  const deviceTickets = tickets.filter(({ isOnThisDevice }) => isOnThisDevice);
  const ticket = deviceTickets.find(({ id }) => id === ticketId);
  if (!ticket) {
    return { status: 'notOnThisDevice' };
  }

  const ownActivation = findStartedActivation([ticket], nowMs);
  if (ownActivation) {
    return { status: 'active', activation: ownActivation };
  }
  if (getTripsLeft(ticket) === 0) {
    const [activation] = listActivations([ticket]);
    const isExpired = activation.expiresAtMs <= nowMs;
    return { status: isExpired ? 'expired' : 'active', activation };
  }

  const productTickets = deviceTickets.filter(
    ({ productId }) => productId === ticket.productId,
  );
  const blockingActivation = findStartedActivation(productTickets, nowMs);

  return blockingActivation
    ? { status: 'blocked', activation: blockingActivation }
    : { status: 'ready', ticket };
}
