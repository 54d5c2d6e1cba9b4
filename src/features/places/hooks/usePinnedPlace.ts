import { useQuery } from '@tanstack/react-query';
import { describeCoordinate } from '../../../api/places';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import type { Coordinate } from '../../../types/geometry';
import { createPinnedPlace } from '../utils/pinnedPlace';

/** About 1 m. */
const DECIMAL_COUNT = 5;

export interface PinnedPlace {
  /** Null while it is being looked up. */
  place: Schemas['Place'] | null;
  /** True when the lookup failed, so that `place` is only a coordinate. */
  isAddressUnknown: boolean;
}

export function usePinnedPlace({ lat, lon }: Coordinate): PinnedPlace {
  const coordinate = {
    lat: Number(lat.toFixed(DECIMAL_COUNT)),
    lon: Number(lon.toFixed(DECIMAL_COUNT)),
  };
  const { data, isPending } = useQuery({
    queryKey: ['places', 'reverse', coordinate],
    queryFn: ({ signal }) => describeCoordinate(coordinate, signal),
    staleTime: MINUTE_MS,
  });

  return {
    place: isPending ? null : createPinnedPlace(coordinate, data),
    isAddressUnknown: !isPending && !data,
  };
}
