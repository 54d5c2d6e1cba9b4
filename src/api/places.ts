import { publicApi } from './clients';
import type { QueryParameters, Schemas } from './types';

export async function searchPlaces(
  query: QueryParameters<'searchPlaces'>,
  signal: AbortSignal,
): Promise<Schemas['Place'][]> {
  const response = await publicApi.get('/places', { query, signal });
  return response.data.places;
}
