import type {
  Connection,
  Leg,
  LegFare,
} from '../../../modules/plan/legSchema.js';
import { encodePolyline } from '../../../geometry/polyline.js';
import type { StreetPath } from '../../street/types.js';
import { getRideGeometry } from '../../transit/timetable/rideGeometry.js';
import type { RequestContext } from '../context.js';
import {
  getDepartureSeconds,
  getEndSeconds,
  getLegMode,
  isBoarding,
  isOnLine,
  isWalk,
  sumDurations,
  type TimedLeg,
} from '../legs.js';
import { TRANSFER_SLACK_SECONDS } from '../ranking/cost.js';
import { findStreetPath, getStreetProfile } from '../streets.js';
import { measureLengthMeters } from '../transitLeg.js';
import {
  describeBooking,
  describeOperator,
  describeRental,
} from './describeService.js';
import { describeTrip } from './describeTrip.js';
import { formatInstant } from '../../instant.js';
import { countClockMinutes } from './clockMinutes.js';

function getLegPath(
  context: RequestContext,
  leg: TimedLeg,
): Omit<StreetPath, 'durationSeconds'> {
  if (leg.kind === 'transit') {
    const { run, boardPosition, alightPosition } = leg;
    const coordinates = getRideGeometry(
      context.network.timetable,
      run.pattern,
      boardPosition,
      alightPosition,
    );
    return {
      coordinates,
      distanceMeters: measureLengthMeters(coordinates),
      steps: [],
    };
  }

  const profile = getStreetProfile(context, leg.kind);
  if (!profile) {
    return {
      coordinates: [leg.from, leg.to],
      distanceMeters: leg.distanceMeters,
      steps: [],
    };
  }

  const path = findStreetPath(context, leg, profile);
  if (!path) {
    throw new Error(`A ${leg.kind} leg has no path for the profile ${profile}`);
  }
  return profile === 'car' ? { ...path, steps: [] } : path;
}

/** Null unless `leg` leaves at a fixed time and follows another vehicle. */
function describeConnection(
  leg: TimedLeg,
  previousLegs: TimedLeg[],
): Connection | null {
  const vehicleIndex = previousLegs.findLastIndex(
    previousLeg => !isWalk(previousLeg),
  );
  const hasHeadway = leg.kind === 'transit' && leg.run.headwaySeconds !== null;
  if (vehicleIndex < 0 || !isOnLine(leg) || !isBoarding(leg) || hasHeadway) {
    return null;
  }

  const readySeconds =
    getEndSeconds(previousLegs[vehicleIndex]) +
    sumDurations(previousLegs.slice(vehicleIndex + 1));
  const waitSeconds = leg.startSeconds - readySeconds;
  const waitMin = Math.floor(waitSeconds / 60);

  if (waitSeconds < 0) {
    return { state: 'missed', waitMin };
  }
  return {
    state: waitSeconds < TRANSFER_SLACK_SECONDS ? 'tight' : 'ok',
    waitMin,
  };
}

export function describeLeg(
  context: RequestContext,
  legs: TimedLeg[],
  legIndex: number,
  fare: LegFare,
): Leg {
  const leg = legs[legIndex];
  const { name: fromName, ...from } = leg.from;
  const { name: toName, ...to } = leg.to;
  const { coordinates, distanceMeters, steps } = getLegPath(context, leg);

  return {
    mode: getLegMode(leg),
    fromName,
    toName,
    from,
    to,
    startAt: formatInstant(leg.startSeconds),
    endAt: formatInstant(getEndSeconds(leg)),
    durationMin: Math.max(
      1,
      countClockMinutes(leg.startSeconds, getEndSeconds(leg)),
    ),
    distanceMeters,
    geometry: encodePolyline(coordinates),
    steps,
    connection: describeConnection(leg, legs.slice(0, legIndex)),
    rental: describeRental(context, leg, getDepartureSeconds(legs)),
    booking: describeBooking(context, leg),
    operator: describeOperator(context, leg),
    fare,
    alerts: [],
    ...describeTrip(leg, legs.at(legIndex + 1)),
  };
}
