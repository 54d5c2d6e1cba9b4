import type { Schemas } from '../../../api/types';
import { HOUR_MS } from '../../../constants/time';
import { getDepartureTiming } from '../../stops';
import type { Leg } from '../types';

const FOLLOWING_DEPARTURE_COUNT = 2;
/** A later departure is no fallback, and its clock time alone could be read as another day's. */
const MAX_WAIT_MS = 3 * HOUR_MS;

/** The times of the next trips after `leg` with its line and headsign. `departures` was fetched at `updatedAtMs`. */
export function listFollowingDepartureTimes(
  leg: Leg,
  departures: Schemas['Departure'][],
  updatedAtMs: number,
  now: Date,
): number[] {
  const minTimeMs = Math.max(Date.parse(leg.startAt), now.getTime());

  return departures
    .filter(
      ({ lineId, headsign, tripId, cancelled, headwayMin }) =>
        lineId === leg.lineId &&
        headsign === leg.trip?.headsign &&
        tripId !== leg.trip.id &&
        !cancelled &&
        headwayMin === null,
    )
    .map(
      departure => getDepartureTiming(departure, updatedAtMs, now).departAtMs,
    )
    .filter(timeMs => timeMs >= minTimeMs && timeMs <= minTimeMs + MAX_WAIT_MS)
    .sort((first, second) => first - second)
    .slice(0, FOLLOWING_DEPARTURE_COUNT);
}
