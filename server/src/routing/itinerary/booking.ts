import type { BookedPickup } from '../../feeds/gtfs-flex/bookingPeriod.js';
import type { OnDemandBoarding } from '../transit/search/types.js';
import { getBoardingCall, type TimedLeg } from './legs.js';
import type { LiveState, PlannerData } from './types.js';

const BOOKING_DURATION_SECONDS = 5 * 60;

/** When a user who searches now can have completed a booking. */
export function getBookingTimeSeconds(live: LiveState): number {
  return live.nowSeconds + BOOKING_DURATION_SECONDS;
}

export function getTimetabledPickup(
  { timetable, flexFeeds }: PlannerData,
  { feedIndex, bookingRuleId, serviceDay, departureSeconds }: OnDemandBoarding,
): BookedPickup {
  const { id, timeZone } = timetable.feeds[feedIndex];
  const rules = flexFeeds.find(feed => feed.id === id)?.bookingRules;
  const rule = rules?.get(bookingRuleId ?? '') ?? null;

  return { rule, serviceDay, timeZone, pickupSeconds: departureSeconds };
}

/** Null for a leg that needs no booking. */
export function findBookedPickup(
  data: PlannerData,
  leg: TimedLeg,
): BookedPickup | null {
  if (leg.kind === 'flex') {
    return {
      rule: leg.segment.bookingRule,
      serviceDay: leg.serviceDay,
      timeZone: leg.segment.trip.timeZone,
      pickupSeconds: leg.startSeconds,
    };
  }
  if (leg.kind !== 'transit' || !getBoardingCall(leg).isOnDemand) {
    return null;
  }

  return getTimetabledPickup(data, {
    feedIndex: leg.run.route.feedIndex,
    bookingRuleId: getBoardingCall(leg).bookingRuleId,
    serviceDay: leg.run.serviceDay,
    departureSeconds: leg.startSeconds,
  });
}
