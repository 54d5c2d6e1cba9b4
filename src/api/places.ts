import { publicApi } from './clients';
import type { QueryParameters, Schemas } from './types';

export async function searchPlaces(
  query: QueryParameters<'searchPlaces'>,
  signal: AbortSignal,
): Promise<Schemas['Place'][]> {
  const response = await publicApi.get('/places', { query, signal });
  return response.data.places;
}

export async function describeCoordinate(
  query: QueryParameters<'reverseGeocode'>,
  signal: AbortSignal,
): Promise<Schemas['CoordinateDescription']> {
  const response = await publicApi.get('/places/reverse', { query, signal });
  return response.data;
}
