import { publicApi } from './clients';
import { createMemoryCache } from './memoryCache';
import type { QueryParameters, Schemas } from './types';

export type PlanParameters = QueryParameters<'planTrip'>;

const itinerariesById = createMemoryCache<Schemas['Itinerary']>();

export async function fetchTripPlan(
  query: PlanParameters,
  signal: AbortSignal,
): Promise<Schemas['TripPlan']> {
  const response = await publicApi.get('/plan', { query, signal });
  return response.data;
}

/** After the first call for `itineraryId`, the legs' paths are transferred only when they have changed. */
export async function fetchItinerary(
  itineraryId: string,
): Promise<Schemas['Itinerary']> {
  const previous = itinerariesById.get(itineraryId);
  const { data } = await publicApi.get('/itineraries/{id}', {
    path: { id: itineraryId },
    query: { pathVersion: previous?.pathVersion ?? '' },
  });
  const itinerary =
    previous?.pathVersion && previous.pathVersion === data.pathVersion
      ? restorePaths(data, previous)
      : data;

  itinerariesById.set(itineraryId, itinerary);
  return itinerary;
}

function restorePaths(
  itinerary: Schemas['Itinerary'],
  source: Schemas['Itinerary'],
): Schemas['Itinerary'] {
  const legs = itinerary.legs.map((leg, index) => {
    const { geometry, steps, elevationProfile } = source.legs[index];

    return { ...leg, geometry, steps, elevationProfile };
  });

  return { ...itinerary, legs };
}
