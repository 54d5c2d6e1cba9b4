import type { Database } from '../db/database.js';
import { deleteExpiredCodes } from '../modules/auth/emailCodes.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.js';
import { deleteExpiredThrottleEvents } from '../modules/auth/throttle.js';
import { deleteExpiredBookings } from '../modules/bookings/bookingService.js';
import { deleteUnusedDevices } from '../modules/devices/deviceService.js';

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
