import type { WalletTicket } from '../wallet/types';
import {
  getTripsLeft,
  isActivationExpired,
  listActivations,
  listActiveActivations,
  listTravellers,
  type ActivationDetails,
} from './ticketState';

/** The activation that expires first among those of a ticket's travellers. */
export interface ActiveTicket extends ActivationDetails {
  travellerCount: number;
}

/** `count` interchangeable tickets, of which `ticket` is the oldest. */
export interface TicketGroup {
  ticket: WalletTicket;
  count: number;
  /** Set while `ticket` is active, which makes it a group of its own. */
  active?: ActiveTicket;
}

export interface WalletSummary {
  active: ActiveTicket[];
  unused: TicketGroup[];
  onOtherDevices: TicketGroup[];
  expired: ActivationDetails[];
}

/** On any device, most recently validated first. */
function listAllActiveTickets(
  tickets: WalletTicket[],
  nowMs: number,
): ActiveTicket[] {
  const activeTickets = new Set(
    listActiveActivations(tickets, nowMs).map(({ ticket }) => ticket),
  );

  return [...activeTickets].map(ticket => {
    const travellers = listTravellers(ticket, nowMs);
    return { ...travellers[0], travellerCount: travellers.length };
  });
}

/** On this device, most recently validated first. */
export function listActiveTickets(
  tickets: WalletTicket[],
  nowMs: number,
): ActiveTicket[] {
  return listAllActiveTickets(tickets, nowMs).filter(
    ({ ticket }) => ticket.isOnThisDevice,
  );
}

/** The unused and active tickets among `tickets`. */
function groupTickets(tickets: WalletTicket[], nowMs: number): TicketGroup[] {
  const groups = new Map<string, TicketGroup>(
    listAllActiveTickets(tickets, nowMs).map(active => [
      active.ticketId,
      { ticket: active.ticket, count: 1, active },
    ]),
  );

  for (const ticket of tickets) {
    const tripsLeft = getTripsLeft(ticket);

    if (tripsLeft > 0 && !groups.has(ticket.id)) {
      const key = `${ticket.productId},${ticket.validityMin},${ticket.trips},${tripsLeft}`;
      const group = groups.get(key) ?? { ticket, count: 0 };
      group.count++;
      groups.set(key, group);
    }
  }

  // A started ticket comes first, then the shortest validity.
  return [...groups.values()].sort(
    (a, b) =>
      b.ticket.activations.length - a.ticket.activations.length ||
      a.ticket.validityMin - b.ticket.validityMin,
  );
}

/** The tickets on this device that have a trip left. */
export function listUnusedGroups(
  tickets: WalletTicket[],
  nowMs: number,
): TicketGroup[] {
  return groupTickets(
    tickets.filter(ticket => ticket.isOnThisDevice && getTripsLeft(ticket) > 0),
    nowMs,
  );
}

/** On any device, newest first. */
export function listExpiredActivations(
  tickets: WalletTicket[],
  nowMs: number,
): ActivationDetails[] {
  return listActivations(tickets).filter(activation =>
    isActivationExpired(activation, nowMs),
  );
}

/** A multi-trip ticket is in both `active` and `unused` while it is active and has a trip left. */
export function summarizeWallet(
  tickets: WalletTicket[],
  nowMs: number,
): WalletSummary {
  return {
    active: listActiveTickets(tickets, nowMs),
    unused: listUnusedGroups(tickets, nowMs),
    onOtherDevices: groupTickets(
      tickets.filter(ticket => !ticket.isOnThisDevice),
      nowMs,
    ),
    expired: listExpiredActivations(tickets, nowMs),
  };
}
