import { useQueries } from '@tanstack/react-query';
import { fetchVehicles } from '../../../api/lines';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import type { Vehicle } from '../types';
import { isVehicleCurrent, VEHICLE_POLL_INTERVAL_MS } from '../utils/vehicles';

interface VehicleFilter {
  lineId: string;
  tripId?: string;
  pollIntervalMs?: number;
}

/** The current vehicles for each filter, polled while the screen is visible. */
export function useVehicles(filters: VehicleFilter[]): Vehicle[][] {
  const now = useCurrentTime(VEHICLE_POLL_INTERVAL_MS);
  const results = useQueries({
    subscribed: useIsScreenVisible(),
    queries: filters.map(({ lineId, tripId, pollIntervalMs }) => ({
      queryKey: ['vehicles', lineId, tripId],
      queryFn: () => fetchVehicles(lineId, tripId),
      refetchInterval: pollIntervalMs ?? VEHICLE_POLL_INTERVAL_MS,
      staleTime: 0,
    })),
  });

  return results.map(({ data }) =>
    (data?.vehicles ?? []).filter(vehicle => isVehicleCurrent(vehicle, now)),
  );
}
