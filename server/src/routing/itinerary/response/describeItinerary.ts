import { sumBy } from '../../../utils/aggregates.js';
import type { LegFare } from '../../../model/leg.js';
import type { Itinerary, TicketRequirement } from '../../../model/itinerary.js';
import type { RequestContext } from '../context.js';
import { listLegFares } from '../fares.js';
import {
  getArrivalSeconds,
  getDepartureSeconds,
  isBoarding,
  type TimedLeg,
} from '../legs.js';
import { encodeItineraryId } from '../refresh/itineraryId.js';
import { describeLeg } from './describeLeg.js';
import { formatInstant } from '../../../model/instant.js';
import { countClockMinutes } from './clockMinutes.js';
import { isItineraryStepFree } from './stepFree.js';

function sumCents(fares: LegFare[]): number {
  return sumBy(fares, fare => fare.cents ?? 0);
}

function listTickets(fares: LegFare[]): TicketRequirement[] {
  const productIds = new Set(
    fares.map(fare => fare.productId).filter(id => id !== null),
  );

  return [...productIds].map(productId => {
    const legIndexes = [...fares.keys()].filter(
      legIndex => fares[legIndex].productId === productId,
    );
    const [firstFare, ...laterFares] = legIndexes.map(
      legIndex => fares[legIndex],
    );
    const purchases = [
      firstFare,
      ...laterFares.filter(fare => fare.cents !== 0),
    ];
    return {
      productId,
      qty: purchases.length,
      totalCents: sumCents(purchases),
      legIndexes,
    };
  });
}

function isRealtimeUnavailable(
  { network, live }: RequestContext,
  leg: TimedLeg,
): boolean {
  return (
    leg.kind === 'transit' &&
    live.unavailableFeedIds.includes(
      network.timetable.feeds[leg.run.route.feedIndex].id,
    )
  );
}

export function describeItinerary(
  context: RequestContext,
  timedLegs: TimedLeg[],
): Itinerary {
  const departureSeconds = getDepartureSeconds(timedLegs);
  const arrivalSeconds = getArrivalSeconds(timedLegs);
  const fares = listLegFares(context.network, timedLegs);
  const legs = fares.map((fare, legIndex) =>
    describeLeg(context, timedLegs, legIndex, fare),
  );

  return {
    id: encodeItineraryId(timedLegs, context.isStepFree),
    departAt: formatInstant(departureSeconds),
    arriveAt: formatInstant(arrivalSeconds),
    durationMin: countClockMinutes(departureSeconds, arrivalSeconds),
    transfers: Math.max(0, timedLegs.filter(isBoarding).length - 1),
    walkMin: sumBy(legs, leg => (leg.mode === 'walk' ? leg.durationMin : 0)),
    stepFree: isItineraryStepFree(context, timedLegs),
    isRealtimeUnavailable: timedLegs.some(leg =>
      isRealtimeUnavailable(context, leg),
    ),
    fareEstimateCents: fares.some(fare => fare.cents === null)
      ? null
      : sumCents(fares),
    tickets: listTickets(fares),
    tags: [],
    legs,
  };
}
