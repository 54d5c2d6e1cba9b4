import { interpolatePath } from '../../src/routing/transit/vehicles/hopPaths.js';
import { toCoordinate } from '../sample-region/geometry/point.js';
import type { Trip } from '../sample-region/transit/trips.js';
import { VehiclePosition, type FeedEntity } from './feedMessage.js';
import {
  listCurrentRuns,
  type InjectedDelays,
  type SimulatedRun,
} from './simulatedRuns.js';

const { OccupancyStatus, VehicleStopStatus } = VehiclePosition;

/** A vehicle stands at a stop for this long before its departure. */
const DWELL_MIN = 0.25;
const OCCUPANCIES = [
  OccupancyStatus.MANY_SEATS_AVAILABLE,
  OccupancyStatus.FEW_SEATS_AVAILABLE,
  OccupancyStatus.STANDING_ROOM_ONLY,
];

function buildVehicleEntity({
  id,
  trip,
  descriptor,
  outcome,
  elapsedMin,
}: SimulatedRun): FeedEntity | undefined {
  if (typeof outcome !== 'number') {
    return undefined;
  }

  const { stops, shape } = trip.pattern;
  const travelledMin = elapsedMin - outcome / 60;
  const nextIndex = stops.findIndex(stop => stop.offsetMin > travelledMin);
  if (nextIndex <= 0) {
    return undefined;
  }

  const [from, to] = stops.slice(nextIndex - 1);
  const hop = shape.slice(
    shape.indexOf(from.site.node),
    shape.indexOf(to.site.node) + 1,
  );
  const drivingMin = to.offsetMin - from.offsetMin - DWELL_MIN;
  const fraction = Math.min(1, (travelledMin - from.offsetMin) / drivingMin);
  const { lat, lon } = interpolatePath(hop.map(toCoordinate), fraction);

  return {
    id,
    vehicle: {
      trip: descriptor,
      position: { latitude: lat, longitude: lon },
      currentStopSequence: nextIndex + 1,
      currentStatus:
        fraction === 1
          ? VehicleStopStatus.STOPPED_AT
          : VehicleStopStatus.IN_TRANSIT_TO,
      occupancyStatus: OCCUPANCIES[trip.startMin % OCCUPANCIES.length],
    },
  };
}

/** A position for each trip under way that buildTripUpdates predicts, with the same delay. */
export function buildVehiclePositions(
  trips: Trip[],
  now: Date,
  injectedDelays?: InjectedDelays,
): FeedEntity[] {
  return listCurrentRuns(trips, now, injectedDelays).flatMap(
    run => buildVehicleEntity(run) ?? [],
  );
}
