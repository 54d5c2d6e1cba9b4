import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import {
  formatClockTime,
  formatDay,
  getDayOffset,
} from '../../../utils/dateFormat';
import { MINUTES_PER_HOUR } from '../../../utils/quantityFormat';
import type { Itinerary, Leg } from '../types';
import { isOwnBikeLeg, isTimetabledLeg, isVehicleLeg } from './legs';
import { getLegName } from './legText';
import { t, type TextFormat } from './translate';
import { formatInlineTime } from './tripTime';

export const COUNTDOWN_INTERVAL_MS = 15 * SECOND_MS;

/** The leg that sets the departure time: the first with a trip, else the first vehicle, else the walk. */
export function findBoardingLeg({ legs }: Itinerary): Leg {
  return (
    legs.find(leg => leg.trip !== null) ?? legs.find(isVehicleLeg) ?? legs[0]
  );
}

/** Whole minutes left before leaving; null without a timetable to catch within the hour. */
export function getMinutesUntilDeparture(
  itinerary: Itinerary,
  now: Date,
): number | null {
  const minutes = Math.floor(
    (Date.parse(itinerary.departAt) - now.getTime()) / MINUTE_MS,
  );

  if (
    !isTimetabledLeg(findBoardingLeg(itinerary)) ||
    hasDeparted(itinerary, now) ||
    minutes >= MINUTES_PER_HOUR
  ) {
    return null;
  }
  return Math.max(0, minutes);
}

/** "Leave in 4 min", "Leave now" or "Departed". */
export function describeCountdown(
  itinerary: Itinerary,
  now: Date,
  format: TextFormat,
): string | null {
  const minutes = getMinutesUntilDeparture(itinerary, now);

  if (minutes === null) {
    return hasDeparted(itinerary, now) ? t('departure.departed') : null;
  }
  return minutes === 0
    ? t('departure.leaveNow')
    : t('departure.leaveIn', { duration: format.formatDuration(minutes) });
}

/** The countdown, or the day when it is not today and the departure is not within the hour. */
export function describeWhenToLeave(
  itinerary: Itinerary,
  now: Date,
  format: TextFormat,
): string | null {
  return getMinutesUntilDeparture(itinerary, now) === null &&
    getDayOffset(itinerary.departAt, now) !== 0
    ? formatDay(itinerary.departAt, now, format.formatDate)
    : describeCountdown(itinerary, now, format);
}

/** "08:20 from Thermes", "Usual wait about 6 min at Pont Rouge" or "1.2 km on foot". */
export function describeBoarding(leg: Leg, format: TextFormat): string {
  const name = leg.fromName;
  const time = formatClockTime(leg.startAt);

  if (leg.mode === 'walk' || isOwnBikeLeg(leg)) {
    return t(leg.mode === 'walk' ? 'departure.walk' : 'departure.ownBike', {
      distance: format.formatDistance(leg.distanceMeters),
    });
  }
  if (leg.rental) {
    const key = leg.mode === 'bike' ? 'departure.bike' : 'departure.car';
    return name ? t(key, { name }) : getLegName(leg);
  }
  if (leg.trip?.headwayMin) {
    return t(
      leg.mode === 'carpool' ? 'departure.usualWait' : 'departure.headway',
      { duration: format.formatDuration(leg.trip.headwayMin), name },
    );
  }
  return name
    ? t('departure.boarding', { time, name })
    : t('departure.pickup', { time });
}

export function isBookingClosed(
  { deadlineAt }: Schemas['LegBooking'],
  now: Date,
): boolean {
  return deadlineAt !== null && now.getTime() > Date.parse(deadlineAt);
}

/** "Book by 07:30", "Booking closed: 07:30" or "Booking required". */
export function describeBookingDeadline(
  booking: Schemas['LegBooking'],
  now: Date,
  format: TextFormat,
): string {
  if (booking.deadlineAt === null) {
    return t('booking.required');
  }
  return t(
    isBookingClosed(booking, now) ? 'booking.closed' : 'booking.deadline',
    { time: formatInlineTime(booking.deadlineAt, now, format) },
  );
}

export function hasDeparted(itinerary: Itinerary, now: Date): boolean {
  const leg = findBoardingLeg(itinerary);

  return isTimetabledLeg(leg) && Date.parse(leg.startAt) < now.getTime();
}
