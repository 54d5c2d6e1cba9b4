import type { StartWindow } from '../../../feeds/gtfs-flex/flexSegments.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { PROFILE_SPEEDS_MPS } from '../../street/speeds.js';
import {
  getWalkTimeFactor,
  type Mobility,
  scaleWalkSeconds,
} from '../mobility.js';
import type { Network } from '../network.js';
import type { PathFinder } from '../pathFinder.js';
import {
  isStopUsable,
  limitWalkSeconds,
  type TripSearch,
} from '../tripSearch.js';
import {
  type LegSpan,
  type RouteLeg,
  sumDistances,
  sumDurations,
} from '../legs.js';
import {
  ANY_TIME,
  type VehicleArea,
  type VehicleService,
} from '../modes/types.js';
import {
  findReachableWaypoints,
  getWalkProfile,
  type Side,
} from '../streets.js';
import type { Waypoint } from '../waypoints.js';

const MAX_STATION_WALK_SECONDS = 12 * 60;
const MAX_STATION_COUNT = 2;
const MAX_DIRECT_VEHICLE_SECONDS = 2 * 3600;
const MIN_VEHICLE_METERS = 750;
const MIN_VEHICLE_TO_WALK_RATIO = 1.5;

/** Consecutive legs without a timetable, and when the first of them may start. */
export interface StreetRoute {
  legs: RouteLeg[];
  window: StartWindow;
}

/** Where a vehicle is taken near the origin or left near the destination. */
interface Terminal {
  waypoint: Waypoint;
  /** The walk between `waypoint` and that end of the trip; empty when there is none. */
  walkLegs: RouteLeg[];
}

/** Rounded up to whole minutes, so that the times shown add up and leave the user a margin. */
function createWalkLeg(mobility: Mobility, span: LegSpan): RouteLeg {
  return {
    kind: 'walk',
    from: span.from,
    to: span.to,
    distanceMeters: span.distanceMeters,
    slopePenaltySeconds: span.slopePenaltySeconds,
    durationSeconds:
      Math.ceil(scaleWalkSeconds(mobility, span.durationSeconds) / 60) * 60,
  };
}

/** One walk leg, or none when both ends of `span` are at the same position. */
export function listWalkLegs(mobility: Mobility, span: LegSpan): RouteLeg[] {
  return span.distanceMeters > 0 ? [createWalkLeg(mobility, span)] : [];
}

export function getTripEnd(
  { origin, destination }: TripSearch,
  side: Side,
): Waypoint {
  return side === 'access' ? origin : destination;
}

export function shiftWindow(
  window: StartWindow,
  shiftSeconds: number,
): StartWindow {
  return {
    earliestStartSeconds: window.earliestStartSeconds + shiftSeconds,
    latestStartSeconds: window.latestStartSeconds + shiftSeconds,
  };
}

export function listTerminals(
  network: Network,
  search: TripSearch,
  area: VehicleArea,
  side: Side,
): Terminal[] {
  const root = getTripEnd(search, side);
  if (area.kind === 'zone') {
    return area.contains(root) ? [{ waypoint: root, walkLegs: [] }] : [];
  }

  const profile = getWalkProfile(search.isStepFree);
  const maxDistanceMeters =
    MAX_STATION_WALK_SECONDS * PROFILE_SPEEDS_MPS[profile];
  const nearbyStations = area.stations.filter(
    station =>
      isStopUsable(station, search.isStepFree) &&
      getDistanceMeters(root, station) <= maxDistanceMeters,
  );

  return findReachableWaypoints(
    network,
    {
      root,
      side,
      profile,
      maxDurationSeconds: limitWalkSeconds(search, MAX_STATION_WALK_SECONDS),
      maxTargetCount: MAX_STATION_COUNT,
    },
    nearbyStations,
  ).map(({ target, span }) => ({
    waypoint: target,
    walkLegs: listWalkLegs(search, span),
  }));
}

/** The routes that use `service` over `span`, between two walks that may be empty. */
export function listVehicleRoutes(
  service: VehicleService,
  legsBefore: RouteLeg[],
  span: LegSpan,
  legsAfter: RouteLeg[],
): StreetRoute[] {
  // A shorter leg is not worth starting, or not worth the walks before and after it.
  const minDistanceMeters = Math.max(
    MIN_VEHICLE_METERS,
    MIN_VEHICLE_TO_WALK_RATIO * sumDistances([...legsBefore, ...legsAfter]),
  );
  if (span.distanceMeters < minDistanceMeters) {
    return [];
  }

  return service.listLegOptions(span).map(({ leg, window }) => ({
    legs: [...legsBefore, leg, ...legsAfter],
    window: shiftWindow(window, -sumDurations(legsBefore)),
  }));
}

export function listDirectRoutes(
  network: Network,
  paths: PathFinder,
  search: TripSearch,
  service: VehicleService,
): StreetRoute[] {
  if (!service.uses.includes('direct')) {
    return [];
  }

  const pickups = listTerminals(network, search, service.pickupArea, 'access');
  const dropOffs = listTerminals(
    network,
    search,
    service.dropOffArea,
    'egress',
  );

  return pickups.flatMap(pickup =>
    dropOffs.flatMap(dropOff => {
      const ends = { from: pickup.waypoint, to: dropOff.waypoint };
      const span = paths.findSpan(
        ends,
        service.profile,
        MAX_DIRECT_VEHICLE_SECONDS,
      );
      return span
        ? listVehicleRoutes(service, pickup.walkLegs, span, dropOff.walkLegs)
        : [];
    }),
  );
}

/** Null when walking the whole way takes longer than `maxDurationSeconds` or the search's maxWalkSeconds. */
export function findDirectWalk(
  paths: PathFinder,
  search: TripSearch,
  maxDurationSeconds: number,
): StreetRoute | null {
  const { origin, destination, distanceMeters, isStepFree } = search;
  const walkProfile = getWalkProfile(isStepFree);
  const maxProfileSeconds = limitWalkSeconds(
    search,
    maxDurationSeconds / getWalkTimeFactor(search),
  );
  if (distanceMeters / PROFILE_SPEEDS_MPS[walkProfile] > maxProfileSeconds) {
    return null;
  }

  // The search is unbounded so that its path answers every later call of this request.
  const span = paths.findSpan(
    { from: origin, to: destination },
    walkProfile,
    Infinity,
  );
  return span && span.durationSeconds <= maxProfileSeconds
    ? { legs: [createWalkLeg(search, span)], window: ANY_TIME }
    : null;
}
