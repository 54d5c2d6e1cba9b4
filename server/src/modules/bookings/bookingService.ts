import { and, eq, gt, lte, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { bikeBookings } from '../../db/schema/bikeBookings.js';
import type { RentalStation } from '../../feeds/gbfs/types.js';
import { HttpProblem } from '../../http/problem.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import { lockUser, type SessionDependencies } from '../auth/authentication.js';
import {
  deleteExpiredBookingTimes,
  recordBookingTime,
} from './bookingLimit.js';
import {
  computeHoldPeriod,
  computeStartedHoldUntil,
  getBookingState,
  serializeBooking,
  type BookingRow,
} from './bookingRules.js';
import {
  computeReleaseBikeCount,
  countUnheldBikes,
  listHoldsByStation,
  type Hold,
} from '../../live/holds.js';
import type { BikeBooking, BookingRequest } from './schemas.js';

// How long after holdUntil a booking stays current, so that the app can show that it expired.
const RETENTION_MS = 15 * 60_000;

export interface BookingDependencies extends SessionDependencies {
  /** The feed's own counts, without holds subtracted. Undefined if unknown or stale. */
  findBikeStation(id: string): RentalStation | undefined;
}

function getRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_MS);
}

/** Throws 409 if the booking is still held, which rolls the deletion back. */
async function deletePreviousBooking(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const [row] = await transaction
    .delete(bikeBookings)
    .where(eq(bikeBookings.userId, userId))
    .returning();

  if (row && getBookingState(row, now) === 'held') {
    throw new HttpProblem(
      409,
      'booking_already_held',
      `The user already holds booking ${row.id}`,
    );
  }
}

/** Locks the station until `transaction` ends, and returns its holds. */
async function lockStationHolds(
  transaction: Transaction,
  stationId: string,
  now: Date,
): Promise<Hold[]> {
  await acquireAdvisoryLock(transaction, `bikeStation ${stationId}`);

  return (await listHoldsByStation(transaction, now)).get(stationId) ?? [];
}

export function createBooking(
  { database, clock, findBikeStation }: BookingDependencies,
  userId: string,
  { stationId, startAt }: BookingRequest,
): Promise<BikeBooking> {
  const now = clock.getCurrentTime();
  const holdPeriod = computeHoldPeriod(startAt ?? now, now);

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    await deletePreviousBooking(transaction, userId, now);
    await recordBookingTime(transaction, userId, now);

    const station = findBikeStation(stationId);
    if (!station?.isRenting) {
      throw new HttpProblem(
        409,
        'station_unavailable',
        `Station ${stationId} is unknown, is not renting or has no current status`,
      );
    }

    const holds = await lockStationHolds(transaction, stationId, now);
    if (countUnheldBikes(station.vehiclesAvailable, holds) === 0) {
      throw new HttpProblem(
        409,
        'no_bike_available',
        `Station ${stationId} has no bike to hold`,
      );
    }

    const { name, lat, lon, operator } = station;
    const [row] = await transaction
      .insert(bikeBookings)
      .values({
        userId,
        stationId,
        station: { name, lat, lon, operator },
        ...holdPeriod,
      })
      .returning();
    return serializeBooking(row, now);
  });
}

/** The bike stays subtracted until the feed has seen it leave. Without a feed, that is until holdUntil. */
async function computeStartChanges(
  transaction: Transaction,
  { stationId, holdUntil }: BookingRow,
  feedBikeCount: number | undefined,
  now: Date,
): Promise<Partial<BookingRow>> {
  const holds = await lockStationHolds(transaction, stationId, now);

  return {
    holdUntil: computeStartedHoldUntil(holdUntil, now),
    releaseBikeCount: computeReleaseBikeCount(feedBikeCount ?? 0, holds),
  };
}

/** Repeating a transition that has already happened succeeds, so that clients can retry. */
export function endHold(
  { database, clock, findBikeStation }: BookingDependencies,
  userId: string,
  id: string,
  targetState: 'started' | 'cancelled',
): Promise<BikeBooking> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const [row] = await transaction
      .select()
      .from(bikeBookings)
      .where(and(eq(bikeBookings.id, id), eq(bikeBookings.userId, userId)));
    if (!row) {
      throw new HttpProblem(
        404,
        'booking_not_found',
        `No booking has id ${id}`,
      );
    }

    const now = clock.getCurrentTime();
    const state = getBookingState(row, now);
    if (state === targetState) {
      return serializeBooking(row, now);
    }
    if (state !== 'held') {
      throw new HttpProblem(
        409,
        'booking_not_held',
        `Booking ${id} is ${state}`,
      );
    }

    const feedBikeCount = findBikeStation(row.stationId)?.vehiclesAvailable;
    const changes =
      targetState === 'started'
        ? await computeStartChanges(transaction, row, feedBikeCount, now)
        : {};
    const [updatedRow] = await transaction
      .update(bikeBookings)
      .set({ ...changes, state: targetState })
      .where(eq(bikeBookings.id, id))
      .returning();
    return serializeBooking(updatedRow, now);
  });
}

export async function findCurrentBooking(
  { database, clock }: SessionDependencies,
  userId: string,
): Promise<BikeBooking | null> {
  const now = clock.getCurrentTime();
  const [row] = await database
    .select()
    .from(bikeBookings)
    .where(
      and(
        eq(bikeBookings.userId, userId),
        ne(bikeBookings.state, 'cancelled'),
        gt(bikeBookings.holdUntil, getRetentionCutoff(now)),
      ),
    );
  return row ? serializeBooking(row, now) : null;
}

export async function deleteExpiredBookings(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .delete(bikeBookings)
    .where(lte(bikeBookings.holdUntil, getRetentionCutoff(now)));
  await deleteExpiredBookingTimes(database, now);
}
