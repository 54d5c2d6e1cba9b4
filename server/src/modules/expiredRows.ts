import type { Database } from '../db/database.js';
import { deleteExpiredCodes } from './auth/emailCodes.js';
import { deleteExpiredSessions } from './auth/sessions.js';
import { deleteExpiredThrottleEvents } from './auth/throttle.js';
import { deleteExpiredBookings } from './bookings/bookingService.js';
import { deleteUnusedDevices } from './devices/deviceService.js';

/** Reclaims space only: every query already compares expiry times with the clock. */
export async function deleteExpiredRows(
  database: Database,
  now: Date,
): Promise<void> {
  await deleteExpiredSessions(database, now);
  await deleteUnusedDevices(database);
  await deleteExpiredCodes(database, now);
  await deleteExpiredThrottleEvents(database, now);
  await deleteExpiredBookings(database, now);
}
