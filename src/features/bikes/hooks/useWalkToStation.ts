import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchTripPlan } from '../../../api/plan';
import type { Schemas } from '../../../api/types';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';

const MAX_WALK_METERS = 3000;

/** Undefined without a position, for a distant station, and when the request fails. */
export function useWalkToStation(
  station: Coordinate | undefined,
): Schemas['Leg'] | undefined {
  const position = useCurrentPosition().coordinate;
  const parameters =
    position &&
    station &&
    getDistanceMeters(position, station) <= MAX_WALK_METERS
      ? {
          fromLat: position.lat,
          fromLon: position.lon,
          toLat: station.lat,
          toLon: station.lon,
          modes: 'walk',
        }
      : null;

  const { data: plan } = useQuery({
    queryKey: ['walkToStation', parameters],
    queryFn: parameters
      ? ({ signal }) => fetchTripPlan(parameters, signal)
      : skipToken,
    staleTime: Infinity,
  });

  return plan?.itineraries.at(0)?.legs.at(0);
}
