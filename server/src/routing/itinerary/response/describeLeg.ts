import type {
  Connection,
  Leg,
  LegEndpoint,
  LegFare,
} from '../../../model/leg.js';
import { encodePolyline } from '../../../geometry/polyline.js';
import type { RequestContext } from '../context.js';
import {
  getAlightingCall,
  getBoardingCall,
  getDepartureSeconds,
  getEndSeconds,
  getLegMode,
  isBoarding,
  isOnLine,
  isWalk,
  sumDurations,
  type TimedLeg,
} from '../legs.js';
import { listLegObstacles } from '../obstacles.js';
import { TRANSFER_SLACK_SECONDS } from '../ranking/cost.js';
import { findStreetPath, getStreetProfile } from '../streets.js';
import type { Waypoint } from '../waypoints.js';
import {
  describeBooking,
  describeOperator,
  describeRental,
} from './describeService.js';
import { describeTrip } from './describeTrip.js';
import { formatInstant } from '../../../model/instant.js';
import { countClockMinutes } from './clockMinutes.js';

function getLegPath(
  context: RequestContext,
  leg: TimedLeg,
): Pick<Leg, 'geometry' | 'distanceMeters' | 'steps'> & {
  stopOffsetsMeters?: number[];
} {
  if (leg.kind === 'transit') {
    const legGeometry = context.network.legGeometries.getLegGeometry(
      leg.run.pattern,
      leg.boardPosition,
      leg.alightPosition,
    );
    return { ...legGeometry, steps: [] };
  }

  const profile = getStreetProfile(context, leg.kind);
  if (!profile) {
    return {
      geometry: encodePolyline([leg.from, leg.to]),
      distanceMeters: leg.distanceMeters,
      steps: [],
    };
  }

  const path = findStreetPath(context, leg, profile);
  if (!path) {
    throw new Error(`A ${leg.kind} leg has no path for the profile ${profile}`);
  }
  return {
    geometry: path.polyline,
    distanceMeters: path.distanceMeters,
    steps: profile === 'car' ? [] : path.steps,
  };
}

function describeEndpoint(
  {
    lat,
    lon,
    stopId,
    platformCode,
    wheelchairBoarding,
    poiId,
    poiType,
  }: Waypoint,
  isPlatformChanged: boolean,
): LegEndpoint {
  return {
    lat,
    lon,
    stopId,
    platformCode,
    isPlatformChanged,
    wheelchairBoarding,
    poiId,
    poiType,
  };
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
  const {
    geometry,
    distanceMeters,
    steps,
    stopOffsetsMeters = [],
  } = getLegPath(context, leg);
  const { lineId, line, delayMin, trip } = describeTrip(
    context,
    leg,
    legs.at(legIndex + 1),
    stopOffsetsMeters,
  );

  return {
    mode: getLegMode(leg),
    fromName: leg.from.name,
    toName: leg.to.name,
    from: describeEndpoint(
      leg.from,
      leg.kind === 'transit' && getBoardingCall(leg).isPlatformChanged,
    ),
    to: describeEndpoint(
      leg.to,
      leg.kind === 'transit' && getAlightingCall(leg).isPlatformChanged,
    ),
    startAt: formatInstant(leg.startSeconds),
    endAt: formatInstant(getEndSeconds(leg)),
    durationMin: Math.max(
      1,
      countClockMinutes(leg.startSeconds, getEndSeconds(leg)),
    ),
    distanceMeters,
    geometry,
    steps,
    obstacles: listLegObstacles(context, leg),
    connection: describeConnection(leg, legs.slice(0, legIndex)),
    rental: describeRental(context, leg, getDepartureSeconds(legs)),
    booking: describeBooking(context, leg),
    operator: describeOperator(context, leg),
    fare,
    alerts: [],
    lineId,
    line,
    delayMin,
    trip,
  };
}
