import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchTripPlan } from '../../../api/plan';
import { SECOND_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import type { TripSearch } from '../../../types/trip';
import { buildPlanParameters, getSoonestTime } from '../../planner';
import type { AlternativesState, GuidanceSnapshot, Itinerary } from '../types';
import {
  buildAlternativeSearch,
  findAlightingLegIndex,
  selectAlternatives,
} from '../utils/tripSwitch';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** When the deadline can no longer be met, the alternatives are the soonest trips. */
async function fetchAlternatives(
  snapshot: GuidanceSnapshot,
  signal: AbortSignal,
): Promise<Itinerary[]> {
  async function fetchForSearch(search: TripSearch): Promise<Itinerary[]> {
    const parameters = buildPlanParameters(search, snapshot.position);
    // Grouped, the next run would be dropped with the one that the user cannot take.
    const plan =
      parameters &&
      (await fetchTripPlan({ ...parameters, groupRuns: false }, signal));

    return selectAlternatives(plan?.itineraries ?? [], snapshot);
  }

  const search = buildAlternativeSearch(snapshot);
  const itineraries = await fetchForSearch(search);

  if (itineraries.length > 0 || search.time.kind !== 'arriveBy') {
    return itineraries;
  }
  return fetchForSearch({
    ...search,
    time: getSoonestTime(
      search.time.earliestDepartAt,
      new Date(snapshot.nowMs),
    ),
  });
}

/** Idle without a problem. Each refresh searches from the position and the delay of that moment. */
export function useAlternatives(snapshot: GuidanceSnapshot): {
  alternatives: AlternativesState;
  retry: () => void;
} {
  const { problem } = snapshot.status;
  const { data, error, refetch } = useQuery({
    ...usePollingOptions(REFRESH_INTERVAL_MS),
    queryKey: [
      'alternatives',
      snapshot.trip.itinerary.id,
      problem,
      findAlightingLegIndex(snapshot),
    ],
    queryFn: problem
      ? ({ signal }) => fetchAlternatives(snapshot, signal)
      : skipToken,
    gcTime: 0,
  });
  // Results that could not be refreshed stay on offer until their first vehicle has left.
  const itineraries = data?.filter(({ legs }) =>
    legs.every(leg => !leg.trip || Date.parse(leg.startAt) > snapshot.nowMs),
  );

  function getState(): AlternativesState {
    if (error && !itineraries?.length) {
      return { status: 'error', error };
    }
    return itineraries
      ? { status: 'success', itineraries }
      : { status: 'searching' };
  }

  return { alternatives: getState(), retry: refetch };
}
