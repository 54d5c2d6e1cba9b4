import { getDistanceMeters } from '../../../geometry.js';
import type { TripCall } from '../../transit/timetable/tripRun.js';
import { isStopUsable, type SearchContext } from '../context.js';
import {
  getAlightingCall,
  getBoardingCall,
  getEndSeconds,
  isOnLine,
  isWalk,
  listIntermediateCalls,
  sumDistances,
  type TransitLeg,
} from '../legs.js';
import {
  isAvailabilityLive,
  isRentalAvailable,
} from '../modes/availability.js';
import { findDirectWalk } from '../search/streetRoutes.js';
import {
  type Candidate,
  getDurationSeconds,
  isDirect,
  isWalkOnly,
} from './candidate.js';

const MAX_WAIT_SECONDS = 2 * 3600;
const SAME_STOP_METERS = 60;
const MIN_TAXI_FEEDER_METERS = 1500;

/** True for an itinerary that must not be offered. */
type Filter = (candidate: Candidate, context: SearchContext) => boolean;

function listTransitLegs({ legs }: Candidate): TransitLeg[] {
  return legs.filter(leg => leg.kind === 'transit');
}

function isSameStop(first: TripCall, second: TripCall): boolean {
  return first.stop.groupIndex === second.stop.groupIndex;
}

function isCallUsable(context: SearchContext, call: TripCall): boolean {
  return !call.isSkipped && isStopUsable(context, call.stop);
}

function hasLongWait({ legs }: Candidate): boolean {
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

function hasShortTaxiFeeder(candidate: Candidate): boolean {
  return (
    !isDirect(candidate) &&
    candidate.legs.some(
      leg => leg.kind === 'taxi' && leg.distanceMeters < MIN_TAXI_FEEDER_METERS,
    )
  );
}

function hasCircularRide(candidate: Candidate): boolean {
  return listTransitLegs(candidate).some(
    leg =>
      !leg.staysAboard &&
      isSameStop(getBoardingCall(leg), getAlightingCall(leg)),
  );
}

/** A later vehicle could have been boarded at the first stop. */
function isReturningToFirstStop(
  candidate: Candidate,
  context: SearchContext,
): boolean {
  const [firstLeg, ...laterLegs] = listTransitLegs(candidate);

  return laterLegs.some(leg =>
    [getBoardingCall(leg), ...listIntermediateCalls(leg)].some(
      call =>
        isSameStop(call, getBoardingCall(firstLeg)) &&
        call.canBoard &&
        isCallUsable(context, call),
    ),
  );
}

/** An earlier vehicle could have been left at the last stop. */
function isRidingPastLastStop(
  candidate: Candidate,
  context: SearchContext,
): boolean {
  const [lastLeg, ...earlierLegs] = listTransitLegs(candidate).reverse();

  return earlierLegs.some(leg =>
    [...listIntermediateCalls(leg), getAlightingCall(leg)].some(
      call =>
        isSameStop(call, getAlightingCall(lastLeg)) &&
        call.canAlight &&
        isCallUsable(context, call),
    ),
  );
}

/** The rider walks to a stop that the vehicle just left reaches sooner. */
function isAlightingEarly(
  { legs }: Candidate,
  context: SearchContext,
): boolean {
  return legs.slice(1).some((walk, rideIndex) => {
    const ride = legs[rideIndex];
    if (
      ride.kind !== 'transit' ||
      !isWalk(walk) ||
      getDistanceMeters(walk.from, walk.to) <= 2 * SAME_STOP_METERS
    ) {
      return false;
    }

    return ride.run.calls
      .slice(ride.alightPosition + 1)
      .some(
        call =>
          call.arrivalSeconds - getAlightingCall(ride).arrivalSeconds <=
            walk.durationSeconds &&
          call.canAlight &&
          isCallUsable(context, call) &&
          getDistanceMeters(call.stop, walk.to) <= SAME_STOP_METERS,
      );
  });
}

function isSlowerThanWalking(
  candidate: Candidate,
  context: SearchContext,
): boolean {
  return (
    !isWalkOnly(candidate) &&
    findDirectWalk(context, getDurationSeconds(candidate)) !== null
  );
}

/** isSlowerThanWalking is last because it may run a street search. */
const FILTERS: Filter[] = [
  hasLongWait,
  hasUnavailableBike,
  hasMinorTransitShare,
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
