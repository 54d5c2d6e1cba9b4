import { publicClient } from './clients';
import type { QueryParameters, Schemas } from './types';

/** First element of the query keys of GET /stops/nearby. */
export const NEARBY_STOPS_QUERY_KEY = 'nearbyStops';
/** First element of the query keys of GET /stops/:id/departures. */
export const DEPARTURES_QUERY_KEY = 'departures';

export async function fetchNearbyStops(
  params: QueryParameters<'listNearbyStops'>,
): Promise<Schemas['NearbyStopList']> {
  const response = await publicClient.get<Schemas['NearbyStopList']>(
    '/stops/nearby',
    { params },
  );
  return response.data;
}

export async function fetchDepartures(
  stopId: string,
  limit: number,
  dateTime?: string,
): Promise<Schemas['DepartureList']> {
  const response = await publicClient.get<Schemas['DepartureList']>(
    `/stops/${encodeURIComponent(stopId)}/departures`,
    { params: { limit, dateTime } },
  );
  return response.data;
}

export async function fetchStopTimetable(
  stopId: string,
  serviceDate: string,
): Promise<Schemas['StopTimetable']> {
  const response = await publicClient.get<Schemas['StopTimetable']>(
    `/stops/${encodeURIComponent(stopId)}/timetable`,
    { params: { date: serviceDate } },
  );
  return response.data;
}
