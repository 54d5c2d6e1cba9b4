import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import type { WalletTicket } from '../wallet/types';
import {
  getTripsLeft,
  getValidationState,
  isActivationExpired,
  listActivations,
} from './ticketState';
import {
  listActiveTickets,
  listUnusedGroups,
  type WalletSummary,
} from './walletSummary';

/** Validation cannot be undone, so it is offered only this close to the boarding. */
const VALIDATION_LEAD_TIME_MS = 30 * MINUTE_MS;

type Leg = Schemas['Leg'];
type TicketRequirement = Schemas['TicketRequirement'];

/** `expired` holds only the activations that ended after the itinerary's start. */
type OfferSummary = Pick<WalletSummary, 'active' | 'unused' | 'expired'>;

interface HeldTicket {
  /** `validateLater`: the ticket fits, but validating it now would waste it or is blocked. */
  action: 'show' | 'validate' | 'validateLater';
  ticketId: string;
  productName: string;
}

export interface TicketPurchase extends Omit<TicketRequirement, 'legIndexes'> {
  /** True when the user's own tickets cover the other boardings. */
  isAdditional: boolean;
}

export interface TicketOffer {
  heldTicket: HeldTicket | null;
  purchases: TicketPurchase[];
}

function getStartMs(leg: Leg): number {
  return Date.parse(leg.startAt);
}

function getValidityMs(ticket: WalletTicket): number {
  return ticket.validityMin * MINUTE_MS;
}

function isPass({ productType }: WalletTicket): boolean {
  return productType === 'day' || productType === 'month';
}

/** One entry for each trip left on this device, shortest validity first. */
function listUnusedTrips({ unused }: OfferSummary): WalletTicket[] {
  return [...unused]
    .sort((a, b) => a.ticket.validityMin - b.ticket.validityMin)
    .flatMap(({ ticket, count }) =>
      Array<WalletTicket>(count * getTripsLeft(ticket)).fill(ticket),
    );
}

function summarizeForLegs(
  tickets: WalletTicket[],
  legs: Leg[],
  nowMs: number,
): OfferSummary {
  const startMs = Math.min(...legs.map(getStartMs));

  return {
    active: listActiveTickets(tickets, nowMs),
    unused: listUnusedGroups(tickets, nowMs),
    expired: listActivations(tickets, startMs).filter(activation =>
      isActivationExpired(activation, nowMs),
    ),
  };
}

/** A ticket that was valid at a boarding covers that leg to its end. */
function needsValidation(
  leg: Leg,
  { active, expired }: OfferSummary,
  nowMs: number,
): boolean {
  const activations =
    getStartMs(leg) <= nowMs ? [...active, ...expired] : active;

  return (
    !leg.trip?.staysAboard &&
    activations.every(({ expiresAtMs }) => expiresAtMs <= getStartMs(leg))
  );
}

/**
 * The number of validations that `boardings` take. Without `validityMs`, a ticket lasts until the
 * next leg that the planner charges for.
 */
function countValidations(boardings: Leg[], validityMs?: number): number {
  let validationCount = 0;
  let expiresAtMs = -Infinity;

  for (const leg of boardings) {
    const isCovered =
      validityMs === undefined
        ? validationCount > 0 && leg.fare.cents === 0
        : getStartMs(leg) < expiresAtMs;

    if (!isCovered) {
      validationCount++;
      expiresAtMs = getStartMs(leg) + (validityMs ?? 0);
    }
  }
  return validationCount;
}

/** True if validating `ticket` now covers the same boardings as validating it at the first one. */
function isValidationDue(
  ticket: WalletTicket,
  boardings: Leg[],
  nowMs: number,
): boolean {
  const firstBoardingMs = getStartMs(boardings[0]);
  const validityMs = getValidityMs(ticket);

  return (
    firstBoardingMs - nowMs <= VALIDATION_LEAD_TIME_MS &&
    boardings
      .map(getStartMs)
      .filter(boardingMs => boardingMs < firstBoardingMs + validityMs)
      .every(boardingMs => boardingMs < nowMs + validityMs)
  );
}

function findHeldTicket(
  tickets: WalletTicket[],
  summary: OfferSummary,
  legs: Leg[],
  nowMs: number,
): HeldTicket | null {
  const activeTicket = summary.active.find(
    ({ expiresAtMs }) => legs.length > 0 && getStartMs(legs[0]) < expiresAtMs,
  )?.ticket;
  if (activeTicket) {
    const { id: ticketId, productName } = activeTicket;
    return { action: 'show', ticketId, productName };
  }

  const boardings = legs.filter(leg => needsValidation(leg, summary, nowMs));
  const [ticket] = listUnusedTrips(summary);
  if (!ticket || boardings.length === 0) {
    return null;
  }

  const canValidate =
    getValidationState(tickets, ticket.id, nowMs).status === 'ready' &&
    isValidationDue(ticket, boardings, nowMs);
  return {
    action: canValidate ? 'validate' : 'validateLater',
    ticketId: ticket.id,
    productName: ticket.productName,
  };
}

/**
 * What to offer for the legs of `itinerary` that have not ended at `nowMs`: a ticket to show or
 * validate, and the tickets that are still missing. An unused pass never replaces a purchase,
 * because the user may not want to start it for one trip.
 */
export function getTicketOffer(
  tickets: WalletTicket[],
  itinerary: Pick<Schemas['Itinerary'], 'legs' | 'tickets'>,
  nowMs: number,
): TicketOffer {
  const summary = summarizeForLegs(tickets, itinerary.legs, nowMs);
  const spareTrips = listUnusedTrips(summary).filter(trip => !isPass(trip));
  const listRemainingLegs = (legIndexes: number[]): Leg[] =>
    itinerary.legs.filter(
      (leg, legIndex) =>
        legIndexes.includes(legIndex) && nowMs < Date.parse(leg.endAt),
    );

  const purchases: TicketPurchase[] = [];
  for (const { productId, qty, totalCents, legIndexes } of itinerary.tickets) {
    const legs = listRemainingLegs(legIndexes);
    const boardings = legs.filter(leg => needsValidation(leg, summary, nowMs));
    const sampleTicket =
      spareTrips.at(0) ??
      tickets.find(ticket => ticket.productId === productId);
    const neededCount = countValidations(
      boardings,
      sampleTicket && getValidityMs(sampleTicket),
    );
    const heldCount = spareTrips.splice(0, neededCount).length;
    const missingCount = neededCount - heldCount;

    if (missingCount > 0) {
      purchases.push({
        productId,
        qty: missingCount,
        totalCents: (totalCents / qty) * missingCount,
        isAdditional: heldCount > 0 || boardings[0] !== legs[0],
      });
    }
  }

  const coveredLegs = listRemainingLegs(
    itinerary.tickets.flatMap(({ legIndexes }) => legIndexes),
  );
  return {
    heldTicket: findHeldTicket(tickets, summary, coveredLegs, nowMs),
    purchases,
  };
}
