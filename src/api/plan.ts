import { publicApi } from './clients';
import type { QueryParameters, Schemas } from './types';

export type PlanParameters = QueryParameters<'planTrip'>;

export async function fetchTripPlan(
  query: PlanParameters,
  signal: AbortSignal,
): Promise<Schemas['TripPlan']> {
  const response = await publicApi.get('/plan', { query, signal });
  return response.data;
}

export async function fetchItinerary(
  itineraryId: string,
): Promise<Schemas['Itinerary']> {
  const response = await publicApi.get('/itineraries/{id}', {
    path: { id: itineraryId },
  });
  return response.data;
}
