import { fetchItinerary } from '../../../api/plan';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { getCurrentTimeMs } from '../../../store/clock';
import {
  setGuidedTrip,
  useGuidedTripStore,
  type GuidedTrip,
} from '../../../store/guidedTrip';
import type { Itinerary } from '../types';
import { appendItinerary, updateRetainedLegs } from '../utils/tripSwitch';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
/** Applies while the departure is more than an hour away. */
const EARLY_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface ItineraryRefresher {
  refreshIfDue(trip: GuidedTrip, nowMs: number): void;
  /** Makes the next refresh due at once. */
  expire(): void;
  getError(): Error | null;
}

async function fetchTrip(trip: GuidedTrip): Promise<GuidedTrip> {
  const { itinerary, retained, search } = trip;
  const updated = await fetchItinerary(itinerary.id);

  if (!retained) {
    return { ...trip, itinerary: updated, updatedAtMs: getCurrentTimeMs() };
  }

  const retainedPart: Itinerary = await fetchItinerary(retained.itineraryId)
    .then(source => updateRetainedLegs(itinerary, source))
    // The earlier itinerary may be gone, and only its delay is lost then.
    .catch(() => itinerary);

  return {
    ...trip,
    itinerary: appendItinerary(
      retainedPart,
      retained.legCount,
      updated,
      search,
    ),
    updatedAtMs: getCurrentTimeMs(),
  };
}

export function createItineraryRefresher(): ItineraryRefresher {
  let attemptedAtMs = -Infinity;
  let latestError: Error | null = null;

  async function refreshTrip(trip: GuidedTrip): Promise<void> {
    try {
      const updatedTrip = await fetchTrip(trip);

      // The user may have ended or switched the trip meanwhile.
      if (useGuidedTripStore.getState().trip === trip) {
        latestError = null;
        setGuidedTrip(updatedTrip);
      }
    } catch (error) {
      latestError = error instanceof Error ? error : new Error(String(error));
    }
  }

  return {
    refreshIfDue(trip, nowMs) {
      const intervalMs =
        Date.parse(trip.itinerary.departAt) - nowMs > HOUR_MS
          ? EARLY_REFRESH_INTERVAL_MS
          : REFRESH_INTERVAL_MS;

      // The absolute value also covers a clock that was corrected backwards.
      if (Math.abs(nowMs - attemptedAtMs) >= intervalMs) {
        attemptedAtMs = nowMs;
        refreshTrip(trip);
      }
    },
    expire() {
      attemptedAtMs = -Infinity;
    },
    getError: () => latestError,
  };
}
