import { deduplicateBy, sortBy, sumBy } from '../../../utils/aggregates.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import type { Network } from '../network.js';
import {
  isStopUsable,
  limitWalkSeconds,
  type TripSearch,
} from '../tripSearch.js';
import { getLegPriceCents } from '../fares.js';
import { type LegSpan, type RouteLeg, sumDurations } from '../legs.js';
import { getTransferSlackSeconds } from '../mobility.js';
import type { VehicleService } from '../modes/types.js';
import { listRoadsideObstacles } from '../obstacles.js';
import { getEffortCost, getPriceCost } from '../ranking/cost.js';
import {
  findReachableWaypoints,
  getWalkProfile,
  type ReachQuery,
  type Side,
} from '../streets.js';
import type { Waypoint } from '../waypoints.js';
import { type Feeder, findUsableStops } from './feeders.js';
import {
  listTerminals,
  listVehicleRoutes,
  listWalkLegs,
  shiftWindow,
  type StreetRoute,
} from './streetRoutes.js';

const MAX_VEHICLE_SECONDS = 30 * 60;
const MAX_HANDOVER_WALK_SECONDS = 5 * 60;
/** Spare time between the vehicle and the transit leg, unless the transfer slack is longer. */
const MIN_HANDOVER_SLACK_SECONDS = 3 * 60;
/** The share of the trip's distance that a private or rented vehicle may cover. */
const MAX_DISTANCE_SHARE = 0.6;
/** Train stops and other stops are counted apart, so that many bus stops never hide a station. */
const MAX_STOP_COUNT = 24;

/** A vehicle leg between a terminal and a stop, or a station near that stop. */
interface Handover {
  stopIndex: number;
  vehicleSpan: LegSpan;
  walkLegs: RouteLeg[];
}

function listHandovers(
  network: Network,
  search: TripSearch,
  service: VehicleService,
  root: Waypoint,
  side: Side,
): Handover[] {
  const area = side === 'access' ? service.dropOffArea : service.pickupArea;
  const vehicleQuery: ReachQuery = {
    root,
    side,
    profile: service.profile,
    maxDurationSeconds: MAX_VEHICLE_SECONDS,
  };
  const maxDistanceMeters = service.isPublicTransport
    ? Infinity
    : MAX_DISTANCE_SHARE * search.distanceMeters;
  const isInRange = (waypoint: Waypoint): boolean =>
    getDistanceMeters(root, waypoint) <= maxDistanceMeters;

  if (area.kind === 'zone') {
    return findUsableStops(network, search, vehicleQuery)
      .filter(({ target }) => isInRange(target) && area.contains(target))
      .filter(
        ({ target }) =>
          !search.isStepFree ||
          listRoadsideObstacles(network, target).length === 0,
      )
      .map(({ targetIndex, span }) => ({
        stopIndex: targetIndex,
        vehicleSpan: span,
        walkLegs: [],
      }));
  }

  const stations = area.stations.filter(
    station => isInRange(station) && isStopUsable(station, search.isStepFree),
  );
  return findReachableWaypoints(network, vehicleQuery, stations).flatMap(
    station =>
      findUsableStops(network, search, {
        root: station.target,
        side,
        profile: getWalkProfile(search.isStepFree),
        maxDurationSeconds: limitWalkSeconds(search, MAX_HANDOVER_WALK_SECONDS),
      }).map(walk => ({
        stopIndex: walk.targetIndex,
        vehicleSpan: station.span,
        walkLegs: listWalkLegs(search, walk.span),
      })),
  );
}

function createFeeder(
  network: Network,
  search: TripSearch,
  { legs, window }: StreetRoute,
  stopIndex: number,
  side: Side,
): Feeder {
  const slackSeconds = Math.max(
    MIN_HANDOVER_SLACK_SECONDS,
    getTransferSlackSeconds(search),
  );
  const durationSeconds = sumDurations(legs) + slackSeconds;
  const extraCost =
    getEffortCost(network, legs, search) +
    sumBy(legs, leg => getPriceCost(getLegPriceCents(network, leg)));

  return {
    stopIndex,
    durationSeconds,
    costSeconds: durationSeconds + extraCost,
    legs,
    // An egress starts with the slack, and an access ends with it.
    window: side === 'egress' ? shiftWindow(window, -slackSeconds) : window,
  };
}

function listServiceFeeders(
  network: Network,
  search: TripSearch,
  service: VehicleService,
  side: Side,
): Feeder[] {
  const terminalArea =
    side === 'access' ? service.pickupArea : service.dropOffArea;

  return listTerminals(network, search, terminalArea, side).flatMap(terminal =>
    listHandovers(network, search, service, terminal.waypoint, side).flatMap(
      ({ stopIndex, vehicleSpan, walkLegs }) => {
        const routes =
          side === 'access'
            ? listVehicleRoutes(
                service,
                terminal.walkLegs,
                vehicleSpan,
                walkLegs,
              )
            : listVehicleRoutes(
                service,
                walkLegs,
                vehicleSpan,
                terminal.walkLegs,
              );
        return routes.map(route =>
          createFeeder(network, search, route, stopIndex, side),
        );
      },
    ),
  );
}

function keepCheapestStops(network: Network, feeders: Feeder[]): Feeder[] {
  const cheapestFeeders = deduplicateBy(
    sortBy(feeders, feeder => feeder.costSeconds),
    feeder => `${feeder.stopIndex},${feeder.window?.latestStartSeconds}`,
  );
  const stopIndexes = [
    ...new Set(cheapestFeeders.map(feeder => feeder.stopIndex)),
  ];
  const isTrainStop = (stopIndex: number): boolean =>
    network.stopModes[stopIndex].has('train');
  const keptStopIndexes = new Set([
    ...stopIndexes.filter(isTrainStop).slice(0, MAX_STOP_COUNT),
    ...stopIndexes
      .filter(stopIndex => !isTrainStop(stopIndex))
      .slice(0, MAX_STOP_COUNT),
  ]);

  return cheapestFeeders.filter(feeder =>
    keptStopIndexes.has(feeder.stopIndex),
  );
}

export function listVehicleFeeders(
  network: Network,
  search: TripSearch,
  services: VehicleService[],
  side: Side,
): Feeder[] {
  const feeders = services
    .filter(service => service.uses.includes(side))
    .flatMap(service => listServiceFeeders(network, search, service, side));

  return keepCheapestStops(network, feeders);
}
