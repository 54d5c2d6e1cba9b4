import { getServiceDayStart, isServiceActive } from '../../model/serviceDay.js';
import type { BookingRule, PriorDayTime } from './types.js';

/** Ends the count of notice days on a calendar that has too few of them. */
const MAX_NOTICE_DAY_COUNT = 366;

export interface BookedPickup {
  rule: BookingRule | null;
  serviceDay: number;
  timeZone: string;
  pickupSeconds: number;
}

function subtractNoticeDays(
  { rule, serviceDay }: BookedPickup,
  dayCount: number,
): number {
  const noticeService = rule?.noticeService;
  let day = serviceDay;
  let remainingCount = dayCount;

  while (remainingCount > 0 && serviceDay - day < MAX_NOTICE_DAY_COUNT) {
    day -= 1;
    if (!noticeService || isServiceActive(noticeService, day)) {
      remainingCount -= 1;
    }
  }

  return day;
}

function resolveNotice(
  pickup: BookedPickup,
  priorDayTime: PriorDayTime | null,
  noticeSeconds: number | null,
): number | null {
  if (priorDayTime) {
    const day = subtractNoticeDays(pickup, priorDayTime.dayCount);
    return getServiceDayStart(day, pickup.timeZone) + priorDayTime.timeSeconds;
  }

  return noticeSeconds === null ? null : pickup.pickupSeconds - noticeSeconds;
}

/** The first instant to book, in epoch seconds; null when the rule sets none. */
export function getBookingOpening(pickup: BookedPickup): number | null {
  const { rule } = pickup;
  return rule && resolveNotice(pickup, rule.opening, rule.maxNoticeSeconds);
}

/** The last instant to book, in epoch seconds; null when the rule needs no notice. */
export function getBookingDeadline(pickup: BookedPickup): number | null {
  const { rule } = pickup;
  return rule && resolveNotice(pickup, rule.closing, rule.minNoticeSeconds);
}

export function isBookable(pickup: BookedPickup, nowSeconds: number): boolean {
  return (
    nowSeconds <=
    Math.min(getBookingDeadline(pickup) ?? Infinity, pickup.pickupSeconds)
  );
}
