import { publicApi } from './clients';
import type { QueryParameters, Schemas } from './types';

/** First element of the query keys of GET /stops/nearby. */
export const NEARBY_STOPS_QUERY_KEY = 'nearbyStops';
/** First element of the query keys of GET /stops/:id/departures. */
export const DEPARTURES_QUERY_KEY = 'departures';

export async function fetchNearbyStops(
  query: QueryParameters<'listNearbyStops'>,
): Promise<Schemas['NearbyStopList']> {
  const response = await publicApi.get('/stops/nearby', { query });
  return response.data;
}

export async function fetchDepartures(
  stopId: string,
  query: QueryParameters<'listDepartures'>,
): Promise<Schemas['DepartureList']> {
  const response = await publicApi.get('/stops/{id}/departures', {
    path: { id: stopId },
    query,
  });
  return response.data;
}

export async function fetchStopTimetable(
  stopId: string,
  serviceDate: string,
): Promise<Schemas['StopTimetable']> {
  const response = await publicApi.get('/stops/{id}/timetable', {
    path: { id: stopId },
    query: { date: serviceDate },
  });
  return response.data;
}
