import { queryOptions } from '@tanstack/react-query';
import { HOUR_MS } from '../constants/time';
import { publicApi } from './clients';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';
import type { Schemas } from './types';

/** Every line of the region, kept across restarts. */
export const linesQueryOptions = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['lines'],
  queryFn: async () => (await publicApi.get('/lines')).data,
  staleTime: HOUR_MS,
});

export async function fetchLine(id: string): Promise<Schemas['LineDetail']> {
  const response = await publicApi.get('/lines/{id}', { path: { id } });
  return response.data;
}

export async function fetchVehicles(
  id: string,
  tripId?: string,
): Promise<Schemas['VehicleList']> {
  const response = await publicApi.get('/lines/{id}/vehicles', {
    path: { id },
    query: { tripId },
  });
  return response.data;
}

export async function fetchTrip(
  id: string,
  serviceDate: string,
): Promise<Schemas['TripDetail']> {
  const response = await publicApi.get('/trips/{id}', {
    path: { id },
    query: { serviceDate },
  });
  return response.data;
}
