import type { Schemas } from '../../../api/types';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import type { GuidedTrip } from '../../../store/guidedTrip';
import type { Reminder } from '../../../types/reminder';
import { areDeeplyEqual } from '../../../utils/deepEquality';
import { getEndpointName, isSameEndpoint } from '../../../utils/endpoints';
import { getDistanceMeters } from '../../../utils/geometry';
import type { Itinerary } from '../types';
import {
  buildCommuteSearch,
  isImminent,
  type CommuteContext,
  type CommuteOccurrence,
} from '../utils/commutes';
import { findBoardingLeg } from '../utils/departureText';
import { isArrivalKnown } from '../utils/legs';

export const REMINDER_ID_PREFIX = 'reminder:';

const LEAD_TIME_MS = 5 * MINUTE_MS;
/** For a reminder that is requested within LEAD_TIME_MS of the departure. */
const SHORT_LEAD_TIME_MS = MINUTE_MS;
/** How long a reminder outlasts its trip, so that an occurrence is not planned twice. */
const RETENTION_MS = HOUR_MS;
/** A vehicle without realtime data can still be reported late after its scheduled time. */
const REFRESH_OVERRUN_MS = 15 * MINUTE_MS;
/** A timetable import or a closure can change an itinerary of a later day. */
const MAX_ITINERARY_AGE_MS = 12 * HOUR_MS;
const MAX_ORIGIN_DISTANCE_METERS = 300;

export function getTripReminderId({ id }: Itinerary): string {
  return `${REMINDER_ID_PREFIX}${id}`;
}

export function getCommuteReminderId({
  journey,
  timeMs,
}: CommuteOccurrence): string {
  return `${REMINDER_ID_PREFIX}${journey.id}:${timeMs}`;
}

export function isReminderPossible(
  { departAt }: Itinerary,
  nowMs: number,
): boolean {
  return Date.parse(departAt) - nowMs > SHORT_LEAD_TIME_MS;
}

export function getBoardingTimeMs(itinerary: Itinerary): number {
  return Date.parse(findBoardingLeg(itinerary).startAt);
}

export function buildTripReminder(
  { search, itinerary, updatedAtMs }: GuidedTrip,
  nowMs: number,
): Reminder {
  const isLastMinute = Date.parse(itinerary.departAt) - nowMs <= LEAD_TIME_MS;

  return {
    id: getTripReminderId(itinerary),
    name: getEndpointName(search.destination),
    search,
    itinerary,
    updatedAtMs,
    isOutdated: false,
    isSkipped: false,
    leadTimeMs: isLastMinute ? SHORT_LEAD_TIME_MS : LEAD_TIME_MS,
    commute: null,
    scheduledNotification: null,
    displayedNotification: null,
  };
}

export function buildCommuteReminder(
  occurrence: CommuteOccurrence,
  trip: GuidedTrip,
  nowMs: number,
): Reminder {
  const { journey, schedule, timeMs } = occurrence;

  return {
    ...buildTripReminder(trip, nowMs),
    id: getCommuteReminderId(occurrence),
    name: journey.label,
    commute: { id: journey.id, schedule, timeMs },
  };
}

/** `favourites` is undefined while the list is unknown, as after a session has expired. */
export function isObsolete(
  { itinerary, commute }: Reminder,
  favourites: Schemas['Favourite'][] | undefined,
  nowMs: number,
): boolean {
  const endMs = Math.max(Date.parse(itinerary.arriveAt), commute?.timeMs ?? 0);

  if (nowMs > endMs + RETENTION_MS) {
    return true;
  }
  if (!commute || !favourites) {
    return false;
  }

  const journey = favourites.find(({ id }) => id === commute.id);
  const schedule = journey?.kind === 'journey' ? journey.schedule : null;

  return !schedule || !areDeeplyEqual(schedule, commute.schedule);
}

export function shouldRefresh(
  { itinerary, updatedAtMs, isOutdated, commute }: Reminder,
  nowMs: number,
): boolean {
  if (isOutdated || nowMs > getBoardingTimeMs(itinerary) + REFRESH_OVERRUN_MS) {
    return false;
  }
  return (
    isImminent(Date.parse(itinerary.departAt), nowMs) ||
    (!commute && nowMs - updatedAtMs > MAX_ITINERARY_AGE_MS)
  );
}

export function isDisrupted({ itinerary, isOutdated }: Reminder): boolean {
  return isOutdated || !isArrivalKnown(itinerary);
}

/** Whether `occurrence` needs a new search, given the `reminder` that it has. */
export function shouldPlan(
  occurrence: CommuteOccurrence,
  reminder: Reminder | undefined,
  context: CommuteContext,
): boolean {
  const { position, nowMs } = context;

  if (!reminder) {
    return occurrence.timeMs > nowMs;
  }
  if (reminder.isSkipped) {
    return false;
  }
  if (reminder.displayedNotification) {
    return (
      reminder.displayedNotification.kind === 'disruption' &&
      isDisrupted(reminder)
    );
  }

  const { itinerary, search, updatedAtMs } = reminder;
  const { origin, options } = buildCommuteSearch(occurrence, context);
  const isSoon = isImminent(Date.parse(itinerary.departAt), nowMs);
  // A background fetch has no position, and must not undo a search that had one.
  const isOriginKept = isSoon && search.origin.kind === 'currentPosition';
  const start = origin.kind === 'place' && !isOriginKept ? origin : position;

  return (
    !areDeeplyEqual(options, search.options) ||
    (start !== null &&
      getDistanceMeters(start, itinerary.legs[0].from) >
        MAX_ORIGIN_DISTANCE_METERS) ||
    (!isSoon && nowMs - updatedAtMs > MAX_ITINERARY_AGE_MS)
  );
}

/** True while guidance leads to the destination of `reminder` at about its time. */
export function isGuided(
  { search, itinerary }: Reminder,
  guidedTrip: GuidedTrip | null,
): boolean {
  return (
    guidedTrip !== null &&
    isSameEndpoint(guidedTrip.search.destination, search.destination) &&
    Math.abs(
      Date.parse(guidedTrip.itinerary.departAt) -
        Date.parse(itinerary.departAt),
    ) <= HOUR_MS
  );
}
