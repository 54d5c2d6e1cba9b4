import { MINUTE_MS } from '../../../constants/time';
import { getClockOffsetMs } from '../../../store/clock';
import type { StoredActivation, WalletTicket } from '../wallet/types';

/** The difference between clocks that readers accept. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

export interface ActivationDetails extends StoredActivation {
  ticket: WalletTicket;
  expiresAtMs: number;
}

export type ValidationState =
  | { status: 'notOnThisDevice' }
  | { status: 'ready'; ticket: WalletTicket }
  | { status: 'active'; ticket: WalletTicket; travellers: ActivationDetails[] }
  /** `blockingTicket` is an active ticket of the same product, on any device. */
  | { status: 'blocked'; ticket: WalletTicket; blockingTicket: WalletTicket }
  /** No trip is left, and none is active. */
  | { status: 'expired'; ticket: WalletTicket };

export function getTripsLeft(ticket: WalletTicket): number {
  return ticket.trips - ticket.activations.length;
}

export function getActivationKey(activation: StoredActivation): string {
  return `${activation.ticketId}:${activation.activationIndex}`;
}

/** Newest first. Leaves out those whose period ends at or before `minExpiryMs`. */
export function listActivations(
  tickets: WalletTicket[],
  minExpiryMs = -Infinity,
): ActivationDetails[] {
  const details: ActivationDetails[] = [];

  for (const ticket of tickets) {
    for (const activation of ticket.activations) {
      const expiresAtMs =
        activation.activatedAtMs + ticket.validityMin * MINUTE_MS;

      if (expiresAtMs > minExpiryMs) {
        details.push({ ...activation, ticket, expiresAtMs });
      }
    }
  }
  return details.sort(
    (a, b) =>
      b.activatedAtMs - a.activatedAtMs ||
      b.activationIndex - a.activationIndex,
  );
}

/**
 * By the current clock offset, or by the activation's if that leaves less. So a device clock that is
 * set forward shortens the activation, until it is corrected. Correcting a slow clock does not.
 */
export function getTimeLeftMs(
  { expiresAtMs, clockOffsetMs }: ActivationDetails,
  nowMs: number,
): number {
  const clockAdvanceMs =
    clockOffsetMs === null
      ? 0
      : getClockOffsetMs() - Math.max(0, clockOffsetMs);

  return expiresAtMs - nowMs - Math.max(0, clockAdvanceMs);
}

export function isActivationExpired(
  activation: ActivationDetails,
  nowMs: number,
): boolean {
  return getTimeLeftMs(activation, nowMs) <= 0;
}

/** True if the device's clock was set back after the last sync, which makes the clock offset wrong. */
export function isClockSetBack(
  syncedAtMs: number | null,
  nowMs: number,
): boolean {
  return syncedAtMs !== null && nowMs < syncedAtMs - CLOCK_TOLERANCE_MS;
}

/** Newest first. Expiry is never stored, so a clock that was ahead by accident ends no ticket. */
export function listActiveActivations(
  tickets: WalletTicket[],
  nowMs: number,
): ActivationDetails[] {
  return listActivations(tickets, nowMs).filter(
    activation => !isActivationExpired(activation, nowMs),
  );
}

/** True for an unused or an active ticket. */
export function isTicketUsable(ticket: WalletTicket, nowMs: number): boolean {
  return (
    getTripsLeft(ticket) > 0 ||
    listActiveActivations([ticket], nowMs).length > 0
  );
}

/** Lowest first. Another device may have used any index. */
export function listUnusedIndexes(ticket: WalletTicket): number[] {
  const usedIndexes = new Set(
    ticket.activations.map(({ activationIndex }) => activationIndex),
  );

  return Array.from({ length: ticket.trips }, (_, index) => index).filter(
    index => !usedIndexes.has(index),
  );
}

/** False for an activation made with a clock that was ahead: readers reject it, so it must block no other. */
function hasStarted(
  { activatedAtMs }: StoredActivation,
  nowMs: number,
): boolean {
  return activatedAtMs <= nowMs + CLOCK_TOLERANCE_MS;
}

/**
 * One active activation for each traveller, oldest first. Those that have not started are listed
 * only when the ticket has no other.
 */
export function listTravellers(
  ticket: WalletTicket,
  nowMs: number,
): ActivationDetails[] {
  const activations = listActiveActivations([ticket], nowMs).reverse();
  const started = activations.filter(activation =>
    hasStarted(activation, nowMs),
  );

  return started.length > 0 ? started : activations;
}

/** The travellers whose trips overlapped that of `traveller`, and have expired since. Newest first. */
export function listExpiredTravellers(
  traveller: ActivationDetails,
  nowMs: number,
): ActivationDetails[] {
  return listActivations([traveller.ticket], traveller.activatedAtMs).filter(
    activation => isActivationExpired(activation, nowMs),
  );
}

export function countActiveTravellers(state: ValidationState): number {
  return state.status === 'active' ? state.travellers.length : 0;
}

export function getValidationState(
  tickets: WalletTicket[],
  ticketId: string,
  nowMs: number,
): ValidationState {
  const ticket = tickets.find(({ id }) => id === ticketId);
  if (!ticket?.isOnThisDevice) {
    return { status: 'notOnThisDevice' };
  }

  const travellers = listTravellers(ticket, nowMs);
  const isExhausted = getTripsLeft(ticket) === 0;
  if (
    travellers.some(traveller => isExhausted || hasStarted(traveller, nowMs))
  ) {
    return { status: 'active', ticket, travellers };
  }
  if (isExhausted) {
    return { status: 'expired', ticket };
  }

  const blockingTicket = listActiveActivations(tickets, nowMs).find(
    activation =>
      activation.ticket.productId === ticket.productId &&
      hasStarted(activation, nowMs),
  )?.ticket;

  return blockingTicket
    ? { status: 'blocked', ticket, blockingTicket }
    : { status: 'ready', ticket };
}

/** The ticket of the same product on this device that has the most trips left, if it has more than `ticket`. */
export function findTicketWithMoreTrips(
  tickets: WalletTicket[],
  ticket: WalletTicket,
): WalletTicket | undefined {
  return tickets
    .filter(
      other =>
        other.isOnThisDevice &&
        other.productId === ticket.productId &&
        getTripsLeft(other) > getTripsLeft(ticket),
    )
    .sort((a, b) => getTripsLeft(b) - getTripsLeft(a))
    .at(0);
}
