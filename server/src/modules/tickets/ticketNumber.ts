const TICKET_NUMBER_LENGTH = 6;

/**
 * The short number on a validated ticket, such as "3F2B8C": the first digits of `ticketId`.
 * It is not unique, so a search by number can return several tickets.
 */
export function getTicketNumber(ticketId: string): string {
  return ticketId.slice(0, TICKET_NUMBER_LENGTH).toUpperCase();
}
