import { publicApi } from './clients';
import type { QueryParameters, Schemas } from './types';

/** First element of every query key whose data holds bike counts, which a booking changes. */
export const POI_QUERY_KEY = 'pois';

export async function fetchNearbyPois(
  query: QueryParameters<'listPois'>,
): Promise<Schemas['PoiList']> {
  const response = await publicApi.get('/pois', { query });
  return response.data;
}

export async function fetchPoi(poiId: string): Promise<Schemas['Poi']> {
  const response = await publicApi.get('/pois/{id}', { path: { id: poiId } });
  return response.data;
}
