import type { Schemas } from '../../../api/types';
import type { SelectedTrip } from '../../../types/navigation';
import { getDistanceMeters } from '../../../utils/geometry';
import { getDepartureTiming } from '../../stops';
import type { Direction, RouteStop, Vehicle } from '../types';
import { findVehicleStopIndex, isTripVehicle } from './vehicles';

/** A trip as it was at `updatedAtMs`, with the departure from which the user opened it. */
export interface LoadedTrip {
  detail: Schemas['TripDetail'];
  selection: SelectedTrip;
  updatedAtMs: number;
}

/** By time first, which tells the two visits of a loop apart and survives a platform change. */
function findUserStopIndex({
  detail: { stopTimes },
  selection,
}: LoadedTrip): number {
  const simultaneousStops = stopTimes.filter(
    stop => Date.parse(stop.scheduledAt) === selection.scheduledAtMs,
  );
  const [nearestStop] = [
    ...(simultaneousStops.length > 0 ? simultaneousStops : stopTimes),
  ].sort(
    (first, second) =>
      getDistanceMeters(first, selection.stop) -
      getDistanceMeters(second, selection.stop),
  );
  return stopTimes.indexOf(nearestStop);
}

export function listDirectionStops(
  direction: Direction,
  vehicles: Vehicle[],
): RouteStop[] {
  const stopIndexes = vehicles.map(vehicle =>
    findVehicleStopIndex(direction, vehicle),
  );

  return direction.stops.map((stop, stopIndex) => ({
    ...stop,
    timing: null,
    isPassed: false,
    isUserStop: false,
    vehicles: vehicles.filter((_, index) => stopIndexes[index] === stopIndex),
  }));
}

/** A stop is passed once the vehicle is beyond it or, without a vehicle, once its predicted time is over. */
export function listTripStops(
  trip: LoadedTrip,
  lineVehicles: Vehicle[],
  now: Date,
): RouteStop[] {
  const { detail, selection, updatedAtMs } = trip;
  const hasExactTimes = detail.headwayMin === null;
  const userStopIndex = findUserStopIndex(trip);
  const vehicle = lineVehicles.find(
    candidate => hasExactTimes && isTripVehicle(candidate, selection),
  );

  return detail.stopTimes.map((stopTime, index) => {
    const { stopId, name, lat, lon } = stopTime;
    const timing = getDepartureTiming(stopTime, updatedAtMs, now);

    return {
      stopId,
      name,
      lat,
      lon,
      timing: hasExactTimes ? timing : null,
      isPassed: vehicle
        ? index < vehicle.stopIndex
        : timing.isRealtime && timing.departAtMs < now.getTime(),
      isUserStop: index === userStopIndex,
      vehicles: vehicle?.stopIndex === index ? [vehicle] : [],
    };
  });
}
