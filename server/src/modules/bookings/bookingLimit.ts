import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { bikeBookingTimes } from '../../db/schema/bikeBookings.js';
import { HttpProblem } from '../../http/problem.js';

// Started and cancelled bookings count too: the server cannot tell whether a bike was taken.
const MAX_BOOKING_COUNT = 4;
const BOOKING_WINDOW_HOURS = 3;

function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - BOOKING_WINDOW_HOURS * 60 * 60_000);
}

/** Throws 409 at the limit, which keeps a user from holding a bike permanently. */
export async function recordBookingTime(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const bookingCount = await transaction.$count(
    bikeBookingTimes,
    and(
      eq(bikeBookingTimes.userId, userId),
      gt(bikeBookingTimes.bookedAt, getWindowStart(now)),
    ),
  );
  if (bookingCount >= MAX_BOOKING_COUNT) {
    throw new HttpProblem(
      409,
      'booking_limit_reached',
      `A user may make ${MAX_BOOKING_COUNT} bookings in ${BOOKING_WINDOW_HOURS} hours`,
    );
  }
  await transaction.insert(bikeBookingTimes).values({ userId, bookedAt: now });
}

export async function deleteExpiredBookingTimes(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .delete(bikeBookingTimes)
    .where(lte(bikeBookingTimes.bookedAt, getWindowStart(now)));
}
