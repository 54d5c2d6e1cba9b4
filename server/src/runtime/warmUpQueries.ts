import type { PlanQuery } from '../model/itinerary.js';
import {
  getServiceDayStart,
  parseServiceDay,
  SECONDS_PER_DAY,
} from '../model/serviceDay.js';
import type { Timetable } from '../routing/transit/timetable/types.js';

const QUERY_COUNT = 500;
const ARRIVE_BY_INTERVAL = 5;
/** Two primes, so that successive queries start and end in different parts of the region. */
const ORIGIN_STRIDE = 7919;
const DESTINATION_STRIDE = 104_729;
/** About 100 m, so that each search has a walk at both ends. */
const STOP_OFFSET_DEGREES = 0.001;

/** Searches at noon today or, if the timetable has ended, on its last day. */
export function listWarmUpQueries(
  { stops, feeds }: Timetable,
  nowSeconds: number,
): PlanQuery[] {
  if (stops.length === 0) {
    return [];
  }

  const lastDays = feeds.map(
    feed => parseServiceDay(feed.lastServiceDate ?? '') ?? 0,
  );
  const today = Math.floor(nowSeconds / SECONDS_PER_DAY);
  const serviceDay = Math.min(today, Math.max(...lastDays));
  const noonSeconds =
    getServiceDayStart(serviceDay, feeds[0].timeZone) + SECONDS_PER_DAY / 2;

  return Array.from({ length: QUERY_COUNT }, (_, queryIndex) => {
    const origin = stops[(queryIndex * ORIGIN_STRIDE) % stops.length];
    const destination =
      stops[((queryIndex + 1) * DESTINATION_STRIDE) % stops.length];

    return {
      fromLat: origin.lat + STOP_OFFSET_DEGREES,
      fromLon: origin.lon,
      toLat: destination.lat,
      toLon: destination.lon + STOP_OFFSET_DEGREES,
      dateTime: new Date(noonSeconds * 1000),
      arriveBy: queryIndex % ARRIVE_BY_INTERVAL === 1,
      stepFree: false,
      hasOwnBike: false,
    };
  });
}
