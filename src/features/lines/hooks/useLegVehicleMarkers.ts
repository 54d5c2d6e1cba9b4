import type { Schemas } from '../../../api/types';
import { useIsMapHidden } from '../../../components/layout';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { MapMarker } from '../../../services';
import { buildVehicleMarker } from '../components/VehicleMarker';
import { isTripVehicle, VEHICLE_POLL_INTERVAL_MS } from '../utils/vehicles';
import { useVehicles } from './useVehicles';

const MAX_TIME_BEFORE_BOARDING_MS = 60 * MINUTE_MS;
const MAX_TIME_AFTER_ALIGHTING_MS = 2 * MINUTE_MS;
/** From this long before boarding, the user watches the vehicle approach. */
const APPROACH_DURATION_MS = 10 * MINUTE_MS;
const SLOW_POLL_INTERVAL_MS = 30 * SECOND_MS;

function getPollIntervalMs(timeToBoardingMs: number): number {
  return timeToBoardingMs >= 0 && timeToBoardingMs <= APPROACH_DURATION_MS
    ? VEHICLE_POLL_INTERVAL_MS
    : SLOW_POLL_INTERVAL_MS;
}

/** A moving marker for the vehicle of each transit leg that is under way or starts soon. Idle without a map. */
export function useLegVehicleMarkers(legs: Schemas['Leg'][]): MapMarker[] {
  const nowMs = useCurrentTime(MINUTE_MS).getTime();
  const isMapHidden = useIsMapHidden();
  const trackedLegs = (isMapHidden ? [] : legs).flatMap(
    ({ line, trip, startAt, endAt }) => {
      const isCurrent =
        nowMs >= Date.parse(startAt) - MAX_TIME_BEFORE_BOARDING_MS &&
        nowMs <= Date.parse(endAt) + MAX_TIME_AFTER_ALIGHTING_MS;
      return isCurrent && line && trip?.headwayMin === null
        ? { line, trip, startAt }
        : [];
    },
  );
  const vehiclesByLeg = useVehicles(
    trackedLegs.map(({ line, trip, startAt }) => ({
      lineId: line.id,
      tripId: trip.id,
      pollIntervalMs: getPollIntervalMs(Date.parse(startAt) - nowMs),
    })),
  );

  return trackedLegs.flatMap(({ line, trip }, index) =>
    vehiclesByLeg[index]
      .filter(vehicle => isTripVehicle(vehicle, trip))
      .map(vehicle => buildVehicleMarker(line, vehicle)),
  );
}
