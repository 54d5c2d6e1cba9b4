import { publicClient } from './clients';
import type { QueryParameters, Schemas } from './types';

export type PlanParameters = QueryParameters<'planTrip'>;

export async function fetchTripPlan(
  params: PlanParameters,
  signal: AbortSignal,
): Promise<Schemas['TripPlan']> {
  const response = await publicClient.get<Schemas['TripPlan']>('/plan', {
    params,
    signal,
  });
  return response.data;
}

export async function fetchItinerary(
  itineraryId: string,
): Promise<Schemas['Itinerary']> {
  const response = await publicClient.get<Schemas['Itinerary']>(
    `/itineraries/${encodeURIComponent(itineraryId)}`,
  );
  return response.data;
}
