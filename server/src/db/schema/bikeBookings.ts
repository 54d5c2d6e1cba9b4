import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BookedStation } from '../../model/poi.js';
import { users } from './users.js';

/** `expired` is not stored: it is `held` with holdUntil in the past. */
export const bookingStateEnum = pgEnum('booking_state', [
  'held',
  'started',
  'cancelled',
]);

/** Each user's latest booking. A new booking replaces it, so no history of stations accumulates. */
export const bikeBookings = pgTable(
  'bike_bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .unique('bike_bookings_user_unique')
      .references(() => users.id, { onDelete: 'cascade' }),
    stationId: text().notNull(),
    /** Copied from the feed, so that the booking stays readable while the feed is down. */
    station: jsonb().$type<BookedStation>().notNull(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    holdUntil: timestamp({ withTimezone: true }).notNull(),
    state: bookingStateEnum().notNull().default('held'),
    /** The bike is subtracted from the station's count while the feed reports more bikes than this. */
    releaseBikeCount: integer().notNull().default(0),
  },
  table => [
    index('bike_bookings_hold_index')
      .on(table.holdUntil)
      .where(sql`${table.state} <> 'cancelled'`),
  ],
);

/** For the booking limit. Has no station, so that it records no movements. */
export const bikeBookingTimes = pgTable(
  'bike_booking_times',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    bookedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('bike_booking_times_user_index').on(table.userId)],
);
