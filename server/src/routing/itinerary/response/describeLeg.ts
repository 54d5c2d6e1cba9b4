import type {
  Connection,
  Leg,
  LegEndpoint,
  LegFare,
} from '../../../model/leg.js';
import { encodePolyline } from '../../../geometry/polyline.js';
import type { PathElevation } from '../../street/types.js';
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
import {
  DEFAULT_TRANSFER_SLACK_SECONDS,
  getTransferSlackSeconds,
  type Mobility,
} from '../mobility.js';
import type { Network } from '../network.js';
import { listOffPathObstacles } from '../obstacles.js';
import type { PathFinder } from '../pathFinder.js';
import type { LiveState } from '../types.js';
import type { Waypoint } from '../waypoints.js';
import {
  describeBooking,
  describeOperator,
  describeRental,
} from './describeService.js';
import { describeTrip } from './describeTrip.js';
import { countClockMinutes, formatInstant } from '../../../model/instant.js';

type LegPath = Pick<
  Leg,
  'geometry' | 'distanceMeters' | 'steps' | 'obstacles'
> & {
  stopOffsetsMeters?: number[];
  elevation?: PathElevation | null;
};

function getLegPath(
  network: Network,
  paths: PathFinder,
  leg: TimedLeg,
): LegPath {
  const obstacles = listOffPathObstacles(network, leg);
  if (leg.kind === 'transit') {
    const { geometry, distanceMeters, stopOffsetsMeters } =
      network.legGeometries.getLegGeometry(
        leg.run.pattern,
        leg.boardPosition,
        leg.alightPosition,
      );
    return {
      geometry,
      distanceMeters,
      stopOffsetsMeters,
      steps: [],
      obstacles,
    };
  }

  const profile = paths.getProfile(leg);
  if (!profile) {
    const geometry = encodePolyline([leg.from, leg.to]);
    return {
      geometry,
      distanceMeters: leg.distanceMeters,
      steps: [],
      obstacles,
    };
  }

  const path = paths.findPath(leg, profile);
  if (!path) {
    throw new Error(`A ${leg.kind} leg has no path for the profile ${profile}`);
  }
  return {
    geometry: path.polyline,
    distanceMeters: path.distanceMeters,
    steps: profile === 'car' ? [] : path.steps,
    obstacles: leg.kind === 'walk' ? path.obstacles : obstacles,
    elevation: profile === 'car' ? null : path.elevation,
  };
}

function describeEndpoint(
  waypoint: Waypoint,
  isPlatformChanged: boolean,
): LegEndpoint {
  return {
    lat: waypoint.lat,
    lon: waypoint.lon,
    stopId: waypoint.stopId,
    platformCode: waypoint.platformCode,
    wheelchairBoarding: waypoint.wheelchairBoarding,
    poiId: waypoint.poiId,
    poiType: waypoint.poiType,
    isPlatformChanged,
  };
}

/** Null unless `leg` leaves at a fixed time and follows another vehicle. */
function describeConnection(
  mobility: Mobility,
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

  const slackSeconds = Math.max(
    DEFAULT_TRANSFER_SLACK_SECONDS,
    getTransferSlackSeconds(mobility),
  );
  return { state: waitSeconds < slackSeconds ? 'tight' : 'ok', waitMin };
}

export function describeLeg(
  network: Network,
  live: LiveState,
  paths: PathFinder,
  legs: TimedLeg[],
  legIndex: number,
  fare: LegFare,
): Leg {
  const leg = legs[legIndex];
  const path = getLegPath(network, paths, leg);
  const { stopOffsetsMeters = [], elevation } = path;
  const { lineId, line, delayMin, trip } = describeTrip(
    live.overlay,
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
    connection: describeConnection(
      paths.mobility,
      leg,
      legs.slice(0, legIndex),
    ),
    rental: describeRental(live, leg, getDepartureSeconds(legs)),
    booking: describeBooking(network, leg, live.nowSeconds),
    operator: describeOperator(network, leg),
    fare,
    alerts: [],
    ascentMeters: elevation?.ascentMeters ?? null,
    descentMeters: elevation?.descentMeters ?? null,
    elevationProfile:
      elevation && getLegMode(leg) === 'bike' ? elevation.profile : null,
    geometry: path.geometry,
    distanceMeters: path.distanceMeters,
    steps: path.steps,
    obstacles: path.obstacles,
    lineId,
    line,
    delayMin,
    trip,
  };
}
