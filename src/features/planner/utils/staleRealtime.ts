import { MINUTE_MS } from '../../../constants/time';
import type { Itinerary } from '../types';

export const MAX_REALTIME_AGE_MS = 3 * MINUTE_MS;

interface QueryTimestamps {
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}

/** Once refreshes have failed for a while, "on time" becomes "scheduled". A known delay is kept. */
export function expireOnTimeStatus(
  itinerary: Itinerary,
  { dataUpdatedAt, errorUpdatedAt }: QueryTimestamps,
): Itinerary {
  if (errorUpdatedAt - dataUpdatedAt <= MAX_REALTIME_AGE_MS) {
    return itinerary;
  }
  return {
    ...itinerary,
    legs: itinerary.legs.map(leg =>
      leg.delayMin === 0 ? { ...leg, delayMin: null } : leg,
    ),
  };
}
