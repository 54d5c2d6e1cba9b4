import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { SelectedTrip } from '../../../types/navigation';
import type { Direction, Vehicle } from '../types';

export const VEHICLE_POLL_INTERVAL_MS = 10 * SECOND_MS;

const MAX_VEHICLE_AGE_MS = 2 * MINUTE_MS;

export function isVehicleCurrent({ updatedAt }: Vehicle, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) < MAX_VEHICLE_AGE_MS;
}

export function isTripVehicle(
  vehicle: Vehicle,
  { id, serviceDate }: Pick<SelectedTrip, 'id' | 'serviceDate'>,
): boolean {
  return vehicle.tripId === id && vehicle.serviceDate === serviceDate;
}

/** The index of the stop at which `vehicle` stands or that it approaches; -1 if it is not on `direction`. */
export function findVehicleStopIndex(
  { stops }: Direction,
  { stopId, previousStopId }: Vehicle,
): number {
  const stopIds = stops.map(stop => stop.stopId);
  if (previousStopId === null) {
    return stopIds[0] === stopId ? 0 : -1;
  }

  const previousIndex = stopIds.indexOf(previousStopId);
  return previousIndex < 0 ? -1 : stopIds.indexOf(stopId, previousIndex + 1);
}
