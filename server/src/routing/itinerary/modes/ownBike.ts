import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import { memoizeLastCall } from '../../../utils/memoizeLastCall.js';
import type { Network } from '../network.js';
import { findReachableStops } from '../streets.js';
import { createPoiWaypoint, type Waypoint } from '../waypoints.js';
import {
  ANY_TIME,
  ANYWHERE,
  type ModeProvider,
  type VehicleService,
} from './types.js';

const MAX_PARKING_WALK_SECONDS = 4 * 60;

/** The nearest rack or box of each stop that has one. */
function listStopParkings(network: Network): Waypoint[] {
  const walks = network.bikeParkings.flatMap(parking =>
    findReachableStops(network, {
      root: createPoiWaypoint(parking, parking.type),
      side: 'access',
      profile: 'walk',
      maxDurationSeconds: MAX_PARKING_WALK_SECONDS,
    }),
  );
  const shortestWalks = deduplicateBy(
    sortBy(walks, walk => walk.span.durationSeconds),
    walk => walk.targetIndex,
  );

  return [...new Set(shortestWalks.map(walk => walk.span.from))];
}

function listServices(network: Network): VehicleService[] {
  const doorToDoor: VehicleService = {
    profile: 'bike',
    pickupArea: ANYWHERE,
    dropOffArea: ANYWHERE,
    uses: ['direct'],
    listLegOptions: span => [
      { leg: { kind: 'ownBike', ...span }, window: ANY_TIME },
    ],
  };
  const doorToParking: VehicleService = {
    ...doorToDoor,
    dropOffArea: { kind: 'stations', stations: listStopParkings(network) },
    uses: ['access'],
  };

  return [doorToDoor, doorToParking];
}

/** Finds the parkings on the first search with the user's own bike. */
export function createOwnBikeProvider(network: Network): ModeProvider {
  const getServices = memoizeLastCall(listServices);

  return ({ hasOwnBike }) => (hasOwnBike ? getServices(network) : []);
}
