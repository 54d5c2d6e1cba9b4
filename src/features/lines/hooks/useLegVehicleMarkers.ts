import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { MapMarker } from '../../../services';
import { buildVehicleMarker } from '../components/VehicleMarker';
import { isTripVehicle } from '../utils/vehicles';
import { useVehicles } from './useVehicles';

const MAX_TIME_BEFORE_BOARDING_MS = 60 * MINUTE_MS;
const MAX_TIME_AFTER_ALIGHTING_MS = 2 * MINUTE_MS;

/** A moving marker for the vehicle of each transit leg that is under way or starts soon. */
export function useLegVehicleMarkers(legs: Schemas['Leg'][]): MapMarker[] {
  const nowMs = useCurrentTime(MINUTE_MS).getTime();
  const trackedLegs = legs.flatMap(({ line, trip, startAt, endAt }) => {
    const isCurrent =
      nowMs >= Date.parse(startAt) - MAX_TIME_BEFORE_BOARDING_MS &&
      nowMs <= Date.parse(endAt) + MAX_TIME_AFTER_ALIGHTING_MS;
    return isCurrent && line && trip?.headwayMin === null ? { line, trip } : [];
  });
  const vehiclesByLeg = useVehicles(
    trackedLegs.map(({ line, trip }) => ({ lineId: line.id, tripId: trip.id })),
  );

  return trackedLegs.flatMap(({ line, trip }, index) =>
    vehiclesByLeg[index]
      .filter(vehicle => isTripVehicle(vehicle, trip))
      .map(vehicle => buildVehicleMarker(line, vehicle)),
  );
}
