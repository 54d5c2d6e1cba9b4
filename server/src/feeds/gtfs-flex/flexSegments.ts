import { getServiceDayStart, isServiceActive } from '../../model/serviceDay.js';
import { isBookable } from './bookingPeriod.js';
import type { BookingRule, FlexStopTime, FlexTrip } from './types.js';

/** Travel from one row of a trip to a later one. */
export interface FlexSegment {
  trip: FlexTrip;
  pickup: FlexStopTime;
  dropOff: FlexStopTime;
  bookingRule: BookingRule | null;
}

/** Inclusive bounds, in epoch seconds. */
export interface StartWindow {
  earliestStartSeconds: number;
  latestStartSeconds: number;
}

interface PickupQuery {
  serviceDay: number;
  durationSeconds: number;
  nowSeconds: number;
}

/** Segments between two timetabled rows are left to the timetable. */
export function listFlexSegments(trip: FlexTrip): FlexSegment[] {
  return trip.stopTimes.flatMap((pickup, pickupIndex) =>
    trip.stopTimes
      .slice(pickupIndex + 1)
      .filter(dropOff => pickup.canPickUp && dropOff.canDropOff)
      .filter(dropOff => !pickup.isTimetabled || !dropOff.isTimetabled)
      .map(dropOff => ({
        trip,
        pickup,
        dropOff,
        bookingRule: pickup.pickupRule ?? dropOff.dropOffRule,
      })),
  );
}

export function getFlexDuration(
  trip: FlexTrip,
  carDurationSeconds: number,
): number {
  return Math.round(
    trip.safeDurationFactor * carDurationSeconds +
      trip.safeDurationOffsetSeconds,
  );
}

/** The pickup times that can still be booked and keep both ends inside their windows; null if there are none. */
export function findPickupWindow(
  { trip, pickup, dropOff, bookingRule: rule }: FlexSegment,
  { serviceDay, durationSeconds, nowSeconds }: PickupQuery,
): StartWindow | null {
  if (!isServiceActive(trip.service, serviceDay)) {
    return null;
  }

  const { timeZone } = trip;
  const dayStartSeconds = getServiceDayStart(serviceDay, timeZone);
  const earliestStartSeconds = Math.max(
    dayStartSeconds + pickup.windowStartSeconds,
    dayStartSeconds + dropOff.windowStartSeconds - durationSeconds,
    nowSeconds + (rule?.minNoticeSeconds ?? 0),
  );
  const latestStartSeconds = Math.min(
    dayStartSeconds + pickup.windowEndSeconds,
    dayStartSeconds + dropOff.windowEndSeconds - durationSeconds,
  );

  const isOpen =
    earliestStartSeconds <= latestStartSeconds &&
    isBookable(
      { rule, serviceDay, timeZone, pickupSeconds: earliestStartSeconds },
      nowSeconds,
    );
  return isOpen ? { earliestStartSeconds, latestStartSeconds } : null;
}
