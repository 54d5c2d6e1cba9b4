import { getDistanceMeters } from '../../../geometry/coordinate.js';
import type { TripCall } from '../../transit/timetable/tripRun.js';
import { isStopUsable } from '../tripSearch.js';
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

function isCallUsable(call: TripCall, isStepFree: boolean): boolean {
  return !call.isSkipped && isStopUsable(call.stop, isStepFree);
}

function hasCircularLeg(candidate: Candidate): boolean {
  return listTransitLegs(candidate).some(
    leg =>
      !leg.staysAboard &&
      isSameStop(getBoardingCall(leg), getAlightingCall(leg)),
  );
}

/** A later vehicle could have been boarded at the first stop. */
function isReturningToFirstStop(
  candidate: Candidate,
  isStepFree: boolean,
): boolean {
  const [firstLeg, ...laterLegs] = listTransitLegs(candidate);

  return laterLegs.some(leg =>
    [getBoardingCall(leg), ...listIntermediateCalls(leg)].some(
      call =>
        isSameStop(call, getBoardingCall(firstLeg)) &&
        call.canBoard &&
        isCallUsable(call, isStepFree),
    ),
  );
}

/** An earlier vehicle could have been left at the last stop. */
function isPassingLastStop(candidate: Candidate, isStepFree: boolean): boolean {
  const [lastLeg, ...earlierLegs] = listTransitLegs(candidate).reverse();

  return earlierLegs.some(leg =>
    [...listIntermediateCalls(leg), getAlightingCall(leg)].some(
      call =>
        isSameStop(call, getAlightingCall(lastLeg)) &&
        call.canAlight &&
        isCallUsable(call, isStepFree),
    ),
  );
}

/** The user walks to a stop that the vehicle just left reaches sooner. */
function isAlightingEarly({ legs }: Candidate, isStepFree: boolean): boolean {
  return legs.slice(1).some((walk, previousIndex) => {
    const leg = legs[previousIndex];
    if (
      leg.kind !== 'transit' ||
      !isWalk(walk) ||
      getDistanceMeters(walk.from, walk.to) <= 2 * SAME_STOP_METERS
    ) {
      return false;
    }

    return leg.run.calls
      .slice(leg.alightPosition + 1)
      .some(
        call =>
          call.arrivalSeconds - getAlightingCall(leg).arrivalSeconds <=
            walk.durationSeconds &&
          call.canAlight &&
          isCallUsable(call, isStepFree) &&
          getDistanceMeters(call.stop, walk.to) <= SAME_STOP_METERS,
      );
  });
}

export function hasDetour(candidate: Candidate, isStepFree: boolean): boolean {
  return (
    hasCircularLeg(candidate) ||
    isReturningToFirstStop(candidate, isStepFree) ||
    isPassingLastStop(candidate, isStepFree) ||
    isAlightingEarly(candidate, isStepFree)
  );
}
