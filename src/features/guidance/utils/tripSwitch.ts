import type { GuidedTrip } from '../../../store/guidedTrip';
import type { TripSearch } from '../../../types/trip';
import {
  buildReplanningSearch,
  listNamedLegs,
  type TripProgress,
} from '../../planner';
import type { GuidanceSnapshot, Itinerary, Leg } from '../types';
import { applyEstimatedEnds } from './timing';

const MAX_ALTERNATIVE_COUNT = 3;

/** The last leg in the user's vehicle, if its stop is still to be reached. */
export function findAlightingLegIndex({
  status,
}: GuidanceSnapshot): number | null {
  const { phase, problem } = status;

  return phase.type === 'onBoard' &&
    (!problem || problem.legIndex > phase.alightingLegIndex)
    ? phase.alightingLegIndex
    : null;
}

function getTripProgress(snapshot: GuidanceSnapshot): TripProgress {
  const { phase, legIndex, problem } = snapshot.status;
  const isAtStop = phase.type === 'waiting' && problem?.type !== 'offRoute';

  if (findAlightingLegIndex(snapshot) !== null) {
    return { kind: 'aboard', legIndex };
  }
  if (snapshot.position && !isAtStop) {
    return { kind: 'atPosition' };
  }
  return { kind: 'atLegStart', legIndex };
}

/** From where the user is or will next get off, with the trip's options and deadline. */
export function buildAlternativeSearch(snapshot: GuidanceSnapshot): TripSearch {
  return buildReplanningSearch(
    snapshot.trip.search,
    applyEstimatedEnds(snapshot),
    getTripProgress(snapshot),
    new Date(snapshot.nowMs),
  );
}

function isSameTrip({ trip: first }: Leg, { trip: second }: Leg): boolean {
  return (
    first !== null &&
    first.id === second?.id &&
    first.serviceDate === second.serviceDate
  );
}

/** The best itinerary, then the earliest arrivals, without the departure that the user cannot take. */
export function selectAlternatives(
  itineraries: Itinerary[],
  { legs, status: { problem }, trip }: GuidanceSnapshot,
): Itinerary[] {
  const lostLeg =
    problem?.type === 'missedConnection' || problem?.type === 'departureOverdue'
      ? legs[problem.legIndex]
      : null;
  const getRank = ({ tags }: Itinerary): number =>
    tags.includes('best') ? 0 : 1;

  return itineraries
    .filter(({ id }) => id !== trip.itinerary.id)
    .filter(
      itinerary =>
        !lostLeg || !itinerary.legs.some(leg => isSameTrip(leg, lostLeg)),
    )
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) ||
        Date.parse(a.arriveAt) - Date.parse(b.arriveAt),
    )
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** The first `legCount` legs of `first`, then `second`, whose id and totals the result has. */
export function appendItinerary(
  first: Itinerary,
  legCount: number,
  second: Itinerary,
  secondSearch: TripSearch,
): Itinerary {
  const firstTickets = first.tickets.map(ticket => ({
    ...ticket,
    legIndexes: ticket.legIndexes.filter(legIndex => legIndex < legCount),
  }));
  const secondTickets = second.tickets.map(ticket => ({
    ...ticket,
    legIndexes: ticket.legIndexes.map(legIndex => legIndex + legCount),
  }));

  return {
    ...second,
    departAt: first.departAt,
    legs: [
      ...first.legs.slice(0, legCount),
      ...listNamedLegs(second, secondSearch),
    ],
    tickets: mergeTickets([...firstTickets, ...secondTickets]),
  };
}

/** One requirement for each product that some leg needs. */
function mergeTickets(tickets: Itinerary['tickets']): Itinerary['tickets'] {
  const ticketsByProduct = new Map<string, Itinerary['tickets'][number]>();

  for (const ticket of tickets.filter(
    ({ legIndexes }) => legIndexes.length > 0,
  )) {
    const earlierIndexes =
      ticketsByProduct.get(ticket.productId)?.legIndexes ?? [];
    ticketsByProduct.set(ticket.productId, {
      ...ticket,
      legIndexes: [...earlierIndexes, ...ticket.legIndexes],
    });
  }
  return [...ticketsByProduct.values()];
}

/** Replaces each leg of `itinerary` that `source` also has with the newer one. */
export function updateRetainedLegs(
  itinerary: Itinerary,
  source: Itinerary,
): Itinerary {
  return {
    ...itinerary,
    legs: itinerary.legs.map(
      leg => source.legs.find(sourceLeg => isSameTrip(sourceLeg, leg)) ?? leg,
    ),
  };
}

/** On board, the new trip keeps the legs up to the alighting stop, and with them the get-off cues. */
export function buildSwitchedTrip(
  snapshot: GuidanceSnapshot,
  alternative: Itinerary,
): GuidedTrip {
  const { trip, legs, nowMs } = snapshot;
  const search = buildAlternativeSearch(snapshot);
  const alightingLegIndex = findAlightingLegIndex(snapshot);

  if (alightingLegIndex === null) {
    return { search, itinerary: alternative, updatedAtMs: nowMs };
  }

  const legCount = alightingLegIndex + 1;
  const itineraryId =
    trip.retained?.legCount === legCount
      ? trip.retained.itineraryId
      : trip.itinerary.id;

  return {
    search,
    itinerary: appendItinerary(
      { ...trip.itinerary, legs },
      legCount,
      alternative,
      search,
    ),
    updatedAtMs: nowMs,
    retained: { itineraryId, legCount },
  };
}
