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
  /** For `blocked`, `activation` is the active one of another ticket of the same product, on any device. */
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
  return listActivations(tickets).filter(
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
    ({ activatedAtMs }) => activatedAtMs <= nowMs + CLOCK_TOLERANCE_MS,
  );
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

  const ownActivation = findStartedActivation([ticket], nowMs);
  if (ownActivation) {
    return { status: 'active', activation: ownActivation };
  }
  if (getTripsLeft(ticket) === 0) {
    const [activation] = listActivations([ticket]);
    const isExpired = isActivationExpired(activation, nowMs);
    return { status: isExpired ? 'expired' : 'active', activation };
  }

  const productTickets = tickets.filter(
    ({ productId }) => productId === ticket.productId,
  );
  const blockingActivation = findStartedActivation(productTickets, nowMs);

  return blockingActivation
    ? { status: 'blocked', activation: blockingActivation }
    : { status: 'ready', ticket };
}
