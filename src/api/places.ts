import { publicClient } from './clients';
import type { QueryParameters, Schemas } from './types';

export async function searchPlaces(
  params: QueryParameters<'searchPlaces'>,
  signal: AbortSignal,
): Promise<Schemas['Place'][]> {
  const response = await publicClient.get<Schemas['PlaceList']>('/places', {
    params,
    signal,
  });
  return response.data.places;
}
