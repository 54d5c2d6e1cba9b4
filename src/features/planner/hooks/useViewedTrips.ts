import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useSearchHistoryStore } from '../store/searchHistory';
import type { ViewedTrip } from '../types';
import { useCachedItineraries } from './queries';

/** How long a trip is listed after its arrival time, in case it runs late. */
const GRACE_PERIOD_MS = HOUR_MS;

/** The opened trips that can still be of use, and that open without a connection. */
export function useViewedTrips(): ViewedTrip[] {
  const now = useCurrentTime(MINUTE_MS);
  const trips = useSearchHistoryStore(history => history.openedTrips);
  const itineraries = useCachedItineraries(trips.map(trip => trip.itineraryId));

  return trips.flatMap((trip, tripIndex) => {
    const itinerary = itineraries[tripIndex];

    return itinerary &&
      now.getTime() <= Date.parse(itinerary.arriveAt) + GRACE_PERIOD_MS
      ? { trip, itinerary }
      : [];
  });
}
