import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { PlanQuery, TripPlan } from '../../../model/itinerary.js';
import { getRequestedSeconds } from './cursor.js';

/**
 * The first departure time that the user can make. A search for a time more than a day ago has
 * no user: it reads a past timetable, and every departure counts.
 */
export function getMinDepartureSeconds(
  query: PlanQuery,
  nowSeconds: number,
): number {
  const isHistorical =
    getRequestedSeconds(query, nowSeconds) < nowSeconds - SECONDS_PER_DAY;

  return Math.max(
    isHistorical ? -Infinity : nowSeconds,
    query.earliestDepartAt
      ? Math.ceil(query.earliestDepartAt.getTime() / 1000)
      : -Infinity,
  );
}

/** The search that leaves as soon as possible; null when the deadline of `query` is not within a day of that. */
export function createSoonestQuery(
  query: PlanQuery,
  nowSeconds: number,
): PlanQuery | null {
  const departureSeconds = getMinDepartureSeconds(query, nowSeconds);
  const isDeadlineNear =
    getRequestedSeconds(query, nowSeconds) < departureSeconds + SECONDS_PER_DAY;

  return isDeadlineNear
    ? { ...query, arriveBy: false, dateTime: new Date(departureSeconds * 1000) }
    : null;
}

/** The first arrival of `soonestPlan`, if it is after the deadline of `query`. */
export function findLateArrival(
  soonestPlan: TripPlan,
  query: PlanQuery,
  nowSeconds: number,
): string | null {
  const arriveAt = soonestPlan.itineraries
    .map(itinerary => itinerary.arriveAt)
    .sort()
    .at(0);
  const deadlineMs = getRequestedSeconds(query, nowSeconds) * 1000;

  return arriveAt && Date.parse(arriveAt) > deadlineMs ? arriveAt : null;
}
