import type { SearchContext } from '../context.js';
import {
  getEndSeconds,
  isOnLine,
  isWalk,
  type RouteLeg,
  sumDistances,
} from '../legs.js';
import {
  isAvailabilityLive,
  isRentalAvailable,
} from '../modes/availability.js';
import { hasUnavoidableObstacle } from '../obstacles.js';
import { findDirectWalk } from '../search/streetRoutes.js';
import {
  type Candidate,
  getDurationSeconds,
  hasDeparted,
  isDirect,
  isWalkOnly,
} from './candidate.js';
import {
  hasCircularRide,
  isAlightingEarly,
  isReturningToFirstStop,
  isRidingPastLastStop,
} from './detourFilters.js';

const MAX_WAIT_SECONDS = 2 * 3600;
const MAX_SHARED_BIKE_SECONDS = 3600;
const MIN_TAXI_FEEDER_METERS = 1500;

/** True for an itinerary that must not be offered. */
type Filter = (candidate: Candidate, context: SearchContext) => boolean;

/** A depart-at search shows past departures when it asks for them; an arrive-by search never does. */
export function isTooLateToLeave(
  candidate: Candidate,
  context: SearchContext,
): boolean {
  return context.isArriveBy && hasDeparted(candidate, context);
}

export function hasLongWait({ legs }: Candidate): boolean {
  return legs
    .slice(1)
    .some(
      (leg, previousIndex) =>
        leg.startSeconds - getEndSeconds(legs[previousIndex]) >
        MAX_WAIT_SECONDS,
    );
}

function hasUnavailableBike(
  { legs, departureSeconds }: Candidate,
  { live }: SearchContext,
): boolean {
  const isLive = isAvailabilityLive(live, departureSeconds);
  return legs.some(
    leg =>
      leg.kind === 'sharedBike' &&
      !isRentalAvailable(live.rentals, leg, isLive),
  );
}

/** A bike, a car or a taxi that covers more of the trip than transit does could as well go all the way. */
function hasMinorTransitShare(candidate: Candidate): boolean {
  const feederLegs = candidate.legs.filter(
    leg => !isOnLine(leg) && !isWalk(leg),
  );
  return (
    !isDirect(candidate) &&
    sumDistances(feederLegs) > sumDistances(candidate.legs.filter(isOnLine))
  );
}

function hasLongSharedBikeRide({ legs }: Candidate): boolean {
  return legs.some(
    leg =>
      leg.kind === 'sharedBike' &&
      leg.durationSeconds > MAX_SHARED_BIKE_SECONDS,
  );
}

function hasShortTaxiFeeder(candidate: Candidate): boolean {
  return (
    !isDirect(candidate) &&
    candidate.legs.some(
      leg => leg.kind === 'taxi' && leg.distanceMeters < MIN_TAXI_FEEDER_METERS,
    )
  );
}

function isSlowerThanWalking(
  candidate: Candidate,
  context: SearchContext,
): boolean {
  const walk = isWalkOnly(candidate)
    ? null
    : findDirectWalk(context, getDurationSeconds(candidate));
  const hasObstacle = (legs: RouteLeg[]): boolean =>
    context.isStepFree &&
    legs.some(leg => hasUnavoidableObstacle(context, leg));

  return (
    walk !== null && (!hasObstacle(walk.legs) || hasObstacle(candidate.legs))
  );
}

/** isSlowerThanWalking is last because it may run a street search. */
const FILTERS: Filter[] = [
  isTooLateToLeave,
  hasLongWait,
  hasUnavailableBike,
  hasMinorTransitShare,
  hasLongSharedBikeRide,
  hasShortTaxiFeeder,
  hasCircularRide,
  isReturningToFirstStop,
  isRidingPastLastStop,
  isAlightingEarly,
  isSlowerThanWalking,
];

export function removePointless(
  context: SearchContext,
  candidates: Candidate[],
): Candidate[] {
  return candidates.filter(
    candidate => !FILTERS.some(isPointless => isPointless(candidate, context)),
  );
}
