import { sumBy } from '../../../utils/aggregates.js';
import type { Leg, LegFare } from '../../../model/leg.js';
import type {
  Itinerary,
  ItineraryRun,
  TicketRequirement,
} from '../../../model/itinerary.js';
import { listLegFares } from '../fares.js';
import {
  getArrivalSeconds,
  getDepartureSeconds,
  isBoarding,
  type TimedLeg,
} from '../legs.js';
import type { Mobility } from '../mobility.js';
import type { Network } from '../network.js';
import type { PathFinder } from '../pathFinder.js';
import { encodeItineraryId } from '../refresh/itineraryId.js';
import type { LiveState } from '../types.js';
import { describeLeg } from './describeLeg.js';
import { countClockMinutes, formatInstant } from '../../../model/instant.js';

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

function isVehicleStepFree({ mode, trip, from, to }: Leg): boolean {
  return (
    trip !== null &&
    mode !== 'carpool' &&
    trip.wheelchairAccessible !== 'no' &&
    [from, to].every(
      end => (end.wheelchairBoarding ?? trip.wheelchairAccessible) === 'yes',
    )
  );
}

function isLegStepFree(leg: Leg): boolean {
  return (
    (leg.mode === 'walk' || isVehicleStepFree(leg)) &&
    leg.obstacles.length === 0
  );
}

export function describeRun(
  network: Network,
  mobility: Mobility,
  legs: TimedLeg[],
): ItineraryRun {
  return {
    id: encodeItineraryId(network, legs, mobility),
    departAt: formatInstant(getDepartureSeconds(legs)),
    arriveAt: formatInstant(getArrivalSeconds(legs)),
  };
}

export function describeItinerary(
  network: Network,
  live: LiveState,
  paths: PathFinder,
  timedLegs: TimedLeg[],
): Itinerary {
  const departureSeconds = getDepartureSeconds(timedLegs);
  const arrivalSeconds = getArrivalSeconds(timedLegs);
  const fares = listLegFares(network, timedLegs);
  const legs = fares.map((fare, legIndex) =>
    describeLeg(network, live, paths, timedLegs, legIndex, fare),
  );
  const { id, departAt, arriveAt } = describeRun(
    network,
    paths.mobility,
    timedLegs,
  );

  return {
    id,
    departAt,
    arriveAt,
    durationMin: countClockMinutes(departureSeconds, arrivalSeconds),
    transfers: Math.max(0, timedLegs.filter(isBoarding).length - 1),
    walkMin: sumBy(legs, leg => (leg.mode === 'walk' ? leg.durationMin : 0)),
    stepFree: legs.every(isLegStepFree),
    isRealtimeUnavailable: timedLegs.some(
      leg =>
        leg.kind === 'transit' &&
        live.unavailableFeedIds.includes(
          network.timetable.feeds[leg.run.route.feedIndex].id,
        ),
    ),
    fareEstimateCents: fares.some(fare => fare.cents === null)
      ? null
      : sumCents(fares),
    tickets: listTickets(fares),
    tags: [],
    otherRuns: [],
    legs,
  };
}
