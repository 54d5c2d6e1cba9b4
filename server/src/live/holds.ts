import { and, gt, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { bikeBookings } from '../db/schema/bikeBookings.js';
import { groupBy } from '../utils/collections.js';

export type Hold = Pick<
  typeof bikeBookings.$inferSelect,
  'state' | 'releaseBikeCount'
>;

/** The held and started bookings that have not reached holdUntil, by station id. A station without any is absent. */
export async function listHoldsByStation(
  database: Database | Transaction,
  now: Date,
): Promise<Map<string, Hold[]>> {
  const { id, stationId, state, releaseBikeCount, holdUntil } = bikeBookings;
  const holds = await database
    .select({ stationId, state, releaseBikeCount })
    .from(bikeBookings)
    .where(and(ne(state, 'cancelled'), gt(holdUntil, now)))
    .orderBy(id);

  return groupBy(holds, hold => hold.stationId);
}

/** `feedBikeCount` minus the holds whose bike is still at the station. */
export function countUnheldBikes(
  feedBikeCount: number,
  holds: Hold[] = [],
): number {
  const holdCount = holds.filter(
    hold => feedBikeCount > hold.releaseBikeCount,
  ).length;

  return Math.max(0, feedBikeCount - holdCount);
}

/** GBFS identifies no docked bike, so one has left once the count has dropped for it and for each earlier start. */
export function computeReleaseBikeCount(
  feedBikeCount: number,
  holds: Hold[] = [],
): number {
  const startedHolds = holds.filter(hold => hold.state === 'started');

  return Math.max(0, countUnheldBikes(feedBikeCount, startedHolds) - 1);
}
