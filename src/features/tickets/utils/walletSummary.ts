import type { WalletTicket } from '../wallet/types';
import {
  getTripsLeft,
  isActivationExpired,
  isTicketUsable,
  listActivations,
  listActiveActivations,
  type ActivationDetails,
} from './ticketState';

/** `count` interchangeable tickets, of which `ticket` is the oldest. */
export interface TicketGroup {
  ticket: WalletTicket;
  count: number;
}

export interface WalletSummary {
  active: ActivationDetails[];
  unused: TicketGroup[];
  onOtherDevices: TicketGroup[];
  expired: ActivationDetails[];
}

function groupTickets(tickets: WalletTicket[]): TicketGroup[] {
  const groups = new Map<string, TicketGroup>();

  for (const ticket of tickets) {
    const key = [
      ticket.productId,
      ticket.validityMin,
      ticket.trips,
      getTripsLeft(ticket),
    ].join();
    const group = groups.get(key) ?? { ticket, count: 0 };
    groups.set(key, { ...group, count: group.count + 1 });
  }

  // A started multi-trip ticket comes first, then the shortest validity.
  return [...groups.values()].sort(
    (a, b) =>
      b.ticket.activations.length - a.ticket.activations.length ||
      a.ticket.validityMin - b.ticket.validityMin,
  );
}

/** A multi-trip ticket is in both `active` and `unused` while one of its trips is active. */
export function summarizeWallet(
  tickets: WalletTicket[],
  nowMs: number,
): WalletSummary {
  const deviceTickets = tickets.filter(ticket => ticket.isOnThisDevice);
  const otherTickets = tickets.filter(ticket => !ticket.isOnThisDevice);

  return {
    active: listActiveActivations(deviceTickets, nowMs),
    unused: groupTickets(
      deviceTickets.filter(ticket => getTripsLeft(ticket) > 0),
    ),
    onOtherDevices: groupTickets(
      otherTickets.filter(ticket => isTicketUsable(ticket, nowMs)),
    ),
    expired: listActivations(tickets).filter(activation =>
      isActivationExpired(activation, nowMs),
    ),
  };
}
