import { getDistanceMeters } from '../../../geometry/coordinate.js';
import type { TripCall } from '../../transit/timetable/tripRun.js';
import { isStopUsable, type SearchContext } from '../context.js';
import {
  getAlightingCall,
  getBoardingCall,
  isWalk,
  listIntermediateCalls,
  type TransitLeg,
} from '../legs.js';
import type { Candidate } from './candidate.js';

const SAME_STOP_METERS = 60;

function listTransitLegs({ legs }: Candidate): TransitLeg[] {
  return legs.filter(leg => leg.kind === 'transit');
}

function isSameStop(first: TripCall, second: TripCall): boolean {
  return first.stop.groupIndex === second.stop.groupIndex;
}

function isCallUsable(context: SearchContext, call: TripCall): boolean {
  return !call.isSkipped && isStopUsable(context, call.stop);
}

export function hasCircularRide(candidate: Candidate): boolean {
  return listTransitLegs(candidate).some(
    leg =>
      !leg.staysAboard &&
      isSameStop(getBoardingCall(leg), getAlightingCall(leg)),
  );
}

/** A later vehicle could have been boarded at the first stop. */
export function isReturningToFirstStop(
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
export function isRidingPastLastStop(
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
export function isAlightingEarly(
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
