import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';

type BikeBooking = Schemas['BikeBooking'];

export const HOLD_DURATION_MIN = 15;
export const HOLD_DURATION_MS = HOLD_DURATION_MIN * MINUTE_MS;

/** The hold runs from confirmation, so a start 15 minutes ahead would coincide with its end. */
export const START_DELAYS_MIN = [0, 5, 10];

export function getBookingState(
  { state, holdUntil }: BikeBooking,
  now: Date,
): BikeBooking['state'] {
  return state === 'held' && now.getTime() >= Date.parse(holdUntil)
    ? 'expired'
    : state;
}

/** Clamped to the length of a hold, because `now` only estimates the server's time. */
export function getRemainingHoldMs(
  { holdUntil }: BikeBooking,
  now: Date,
): number {
  const remainingMs = Date.parse(holdUntil) - now.getTime();

  return Math.min(Math.max(remainingMs, 0), HOLD_DURATION_MS);
}

/** "12:34" */
export function formatCountdown(durationMs: number): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);

  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** An immediate start has no `startAt`, so that the server's clock decides. */
export function buildBookingRequest(
  stationId: string,
  startDelayMin: number,
  now: Date,
): Schemas['BookingRequest'] {
  if (startDelayMin === 0) {
    return { stationId };
  }
  return {
    stationId,
    startAt: new Date(now.getTime() + startDelayMin * MINUTE_MS).toISOString(),
  };
}
