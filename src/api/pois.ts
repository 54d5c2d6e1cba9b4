import { publicClient } from './clients';
import type { QueryParameters, Schemas } from './types';

/** First element of every query key whose data holds bike counts, which a booking changes. */
export const POI_QUERY_KEY = 'pois';

export async function fetchNearbyPois(
  params: QueryParameters<'listPois'>,
): Promise<Schemas['PoiList']> {
  const response = await publicClient.get<Schemas['PoiList']>('/pois', {
    params,
  });
  return response.data;
}

export async function fetchPoi(poiId: string): Promise<Schemas['Poi']> {
  const response = await publicClient.get<Schemas['Poi']>(
    `/pois/${encodeURIComponent(poiId)}`,
  );
  return response.data;
}
