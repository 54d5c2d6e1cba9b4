import type { Schemas } from '../../../api/types';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import { i18n } from '../../../i18n';
import {
  formatClockTime,
  formatShortDate,
  getDayOffset,
} from '../../../utils/dateFormat';
import {
  formatDuration,
  formatPrice,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import { joinDetails } from '../../../utils/textJoin';
import type { WalletTicket } from '../wallet/types';
import { getTripsLeft, type ActivationDetails } from './ticketState';
import type { ActiveTicket, TicketGroup } from './walletSummary';

/** A day pass reads "24 hours", which cannot be mistaken for a calendar day. */
const MIN_DAY_COUNT = 2;
const TICKET_NUMBER_LENGTH = 6;

function formatDaysOrMinutes(
  durationMs: number,
  formatMinutes: (durationMin: number) => string,
): string {
  const dayCount = Math.floor(durationMs / DAY_MS);

  return dayCount >= MIN_DAY_COUNT
    ? i18n.t('tickets:product.days', { count: dayCount })
    : formatMinutes(Math.ceil(durationMs / MINUTE_MS));
}

/** "52 min", "5 h 20" or "29 days". */
export function formatTimeLeft(timeLeftMs: number): string {
  return formatDaysOrMinutes(timeLeftMs, formatDuration);
}

/** "Until 09:04" today, else "Until Tue 12 Jan, 09:04". */
export function formatUntil(
  expiresAtMs: number,
  nowMs: number,
  formatDate = formatShortDate,
): string {
  const time = formatClockTime(expiresAtMs);

  return getDayOffset(expiresAtMs, nowMs) === 0
    ? i18n.t('tickets:active.until', { time })
    : i18n.t('tickets:active.untilDate', {
        date: formatDate(expiresAtMs),
        time,
      });
}

function describeValidity(
  type: Schemas['ProductType'],
  validityMin: number,
): string {
  const validity = formatDaysOrMinutes(
    validityMin * MINUTE_MS,
    formatSpokenDuration,
  );

  return i18n.t(
    type === 'single' ? 'tickets:product.single' : 'tickets:product.pass',
    { validity },
  );
}

/** "1 hour, changes included", "€1.20 a trip" or "30 days from validation". */
export function describeProduct(product: Schemas['Product']): string {
  if (product.trips === 1) {
    return describeValidity(product.type, product.validityMin);
  }

  const tripPriceCents = Math.round(product.priceCents / product.trips);
  return i18n.t('tickets:product.multi', {
    price: formatPrice(tripPriceCents, product.currency),
  });
}

/** "7 trips left" for a multi-trip ticket, else its validity. */
export function describeTicket(ticket: WalletTicket): string {
  if (ticket.trips === 1) {
    return describeValidity(ticket.productType, ticket.validityMin);
  }

  const count = getTripsLeft(ticket);
  return count === 0
    ? i18n.t('tickets:product.noTripsLeft')
    : i18n.t('tickets:product.tripsLeft', { count });
}

/** "3F2B8C", as docs/ticket-format.md defines it. */
export function getTicketNumber(ticketId: string): string {
  return ticketId.slice(0, TICKET_NUMBER_LENGTH).toUpperCase();
}

/** "3 travellers". */
export function formatTravellerCount(count: number): string {
  return i18n.t('tickets:travellers.count', { count });
}

/** "Traveller 1 of 3". */
export function formatTravellerNumber(
  travellerIndex: number,
  total: number,
): string {
  return i18n.t('tickets:travellers.number', {
    number: travellerIndex + 1,
    total,
  });
}

/** "Single ticket", or "10-trip ticket · 3 travellers" for a group. */
export function formatActiveTitle(
  { ticket, travellerCount }: Pick<ActiveTicket, 'ticket' | 'travellerCount'>,
  joinTexts = joinDetails,
): string {
  return joinTexts([
    ticket.productName,
    travellerCount > 1 && formatTravellerCount(travellerCount),
  ]);
}

/** "Trip 3 of 10", or null for a ticket with one trip. */
export function formatTripNumber({
  ticket,
  activationIndex,
}: ActivationDetails): string | null {
  return ticket.trips === 1
    ? null
    : i18n.t('tickets:product.tripNumber', {
        number: activationIndex + 1,
        total: ticket.trips,
      });
}

/** "Single ticket" or "Single ticket × 2". */
export function formatGroupTitle({ ticket, count }: TicketGroup): string {
  return count === 1
    ? ticket.productName
    : `${ticket.productName} ×\u00a0${count}`;
}

/** "Single ticket, 2 tickets, 1 hour, changes included". */
export function buildGroupLabel({ ticket, count }: TicketGroup): string {
  return [
    ticket.productName,
    i18n.t('tickets:product.ticketCount', { count }),
    describeTicket(ticket),
  ].join(', ');
}

/** "2 × Single ticket". */
export function formatItems(
  items: { productName: string; qty: number }[],
): string {
  return items.map(item => `${item.qty}\u00a0× ${item.productName}`).join(', ');
}
