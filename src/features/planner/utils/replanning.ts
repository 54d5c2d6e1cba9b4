import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import type { Itinerary, Leg, TripSearch, TripTime } from '../types';
import { listNamedLegs } from './legs';
import { t } from './translate';
import { DEFAULT_TRANSFER_SLACK_MIN } from './tripPreferences';
import type { TripProgress } from './tripProgress';

/**
 * The search that replaces `itinerary`: from where the user is or will next get off, with the
 * options and the deadline of `search`, which found it.
 */
export function buildReplanningSearch(
  search: TripSearch,
  itinerary: Itinerary,
  progress: TripProgress,
  now: Date,
): TripSearch {
  if (progress.kind === 'notStarted') {
    return { ...search, time: getInitialTime(search.time, itinerary, now) };
  }

  const legs = listNamedLegs(itinerary, search);
  const { transferSlackMin = DEFAULT_TRANSFER_SLACK_MIN } =
    search.options.preferences;
  const { origin, readyAt } = findNextOrigin(legs, progress, transferSlackMin);

  return {
    origin,
    // The position that was the destination is not where the user is now.
    destination:
      search.destination.kind === 'currentPosition'
        ? toPlace(t('form.searchTitles.destination'), legs[legs.length - 1].to)
        : search.destination,
    time: getRemainingTime(search.time, now, readyAt),
    options: search.options,
  };
}

/** A deadline that is still ahead, else the first moment to leave: `readyAt` if given, or now. */
export function getRemainingTime(
  time: TripTime,
  now: Date,
  readyAt?: string,
): TripTime {
  if (time.kind === 'arriveBy' && isAhead(time.dateTime, now)) {
    return {
      kind: 'arriveBy',
      dateTime: time.dateTime,
      earliestDepartAt: readyAt,
    };
  }
  return getSoonestTime(readyAt, now);
}

/** Leaves at `readyAt` while that is ahead, else now. */
export function getSoonestTime(
  readyAt: string | undefined,
  now: Date,
): TripTime {
  return readyAt && isAhead(readyAt, now)
    ? { kind: 'departAt', dateTime: readyAt }
    : { kind: 'now' };
}

/** Without a deadline, a trip more than an hour away is planned again for its own departure time. */
function getInitialTime(
  time: TripTime,
  { departAt }: Itinerary,
  now: Date,
): TripTime {
  if (time.kind === 'arriveBy') {
    return getRemainingTime(time, now, time.earliestDepartAt);
  }
  if (Date.parse(departAt) > now.getTime() + HOUR_MS) {
    return { kind: 'departAt', dateTime: departAt };
  }
  return getSoonestTime(time.kind === 'now' ? undefined : time.dateTime, now);
}

function findNextOrigin(
  legs: Leg[],
  progress: Exclude<TripProgress, { kind: 'notStarted' }>,
  transferSlackMin: number,
): { origin: Endpoint; readyAt?: string } {
  if (progress.kind === 'atPosition') {
    return { origin: CURRENT_POSITION };
  }
  if (progress.kind === 'atLegStart') {
    const { fromName, from } = legs[progress.legIndex];
    return { origin: toPlace(fromName, from) };
  }

  const { toName, to, endAt } = findAlightingLeg(legs, progress.legIndex);
  return {
    origin: toPlace(toName, to),
    readyAt: new Date(
      Date.parse(endAt) + transferSlackMin * MINUTE_MS,
    ).toISOString(),
  };
}

/** The last leg in the vehicle of `legs[legIndex]`. */
function findAlightingLeg(legs: Leg[], legIndex: number): Leg {
  const nextTrip = legs[legIndex + 1]?.trip;

  return nextTrip?.staysAboard && !nextTrip.cancelled
    ? findAlightingLeg(legs, legIndex + 1)
    : legs[legIndex];
}

function toPlace(name: string, { lat, lon }: Leg['from']): Endpoint {
  return toEndpoint({ name, locality: null, lat, lon });
}

function isAhead(instant: string, now: Date): boolean {
  return Date.parse(instant) > now.getTime();
}
