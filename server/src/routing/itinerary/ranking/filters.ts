import type { Network } from '../network.js';
import type { PathFinder } from '../pathFinder.js';
import type { TripSearch } from '../tripSearch.js';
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
import type { LiveState } from '../types.js';
import {
  type Candidate,
  getDurationSeconds,
  hasDeparted,
  isDirect,
  isWalkOnly,
} from './candidate.js';
import { hasDetour } from './detourFilters.js';

const MAX_WAIT_SECONDS = 2 * 3600;
const MAX_SHARED_BIKE_SECONDS = 3600;
const MIN_TAXI_FEEDER_METERS = 1500;

/** A depart-at search shows past departures when it asks for them; an arrive-by search never does. */
export function isTooLateToLeave(
  candidate: Candidate,
  search: TripSearch,
): boolean {
  return search.isArriveBy && hasDeparted(candidate, search);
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

function hasLongWalk(
  { legs }: Candidate,
  { maxWalkSeconds }: TripSearch,
): boolean {
  return legs.some(leg => isWalk(leg) && leg.durationSeconds > maxWalkSeconds);
}

function hasUnavailableBike(
  { legs, departureSeconds }: Candidate,
  live: LiveState,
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

function hasLongSharedBikeLeg({ legs }: Candidate): boolean {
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
  network: Network,
  paths: PathFinder,
  search: TripSearch,
  candidate: Candidate,
): boolean {
  const walk = isWalkOnly(candidate)
    ? null
    : findDirectWalk(paths, search, getDurationSeconds(candidate));
  const hasObstacle = (legs: RouteLeg[]): boolean =>
    search.isStepFree && legs.some(leg => hasUnavoidableObstacle(network, leg));

  return (
    walk !== null && (!hasObstacle(walk.legs) || hasObstacle(candidate.legs))
  );
}

/** Returns the test that an itinerary must pass to be offered. */
export function createCandidateFilter(
  network: Network,
  live: LiveState,
  paths: PathFinder,
  search: TripSearch,
): (candidate: Candidate) => boolean {
  return candidate =>
    !isTooLateToLeave(candidate, search) &&
    !hasLongWait(candidate) &&
    !hasLongWalk(candidate, search) &&
    !hasUnavailableBike(candidate, live) &&
    !hasMinorTransitShare(candidate) &&
    !hasLongSharedBikeLeg(candidate) &&
    !hasShortTaxiFeeder(candidate) &&
    !hasDetour(candidate, search.isStepFree) &&
    // Last, because it may run a street search.
    !isSlowerThanWalking(network, paths, search, candidate);
}
