import type { Moment } from 'moment';
import type { Schemas } from '../../../api/types';
import { HOUR_MS } from '../../../constants/time';
import { moment } from '../../../i18n/moment';
import type { Coordinate, Endpoint } from '../../../types/geometry';
import { toEndpoint } from '../../../utils/endpoints';
import { getDistanceMeters } from '../../../utils/geometry';
import type {
  Itinerary,
  TripOptions,
  TripPreferences,
  TripSearch,
} from '../types';
import { hasDeparted } from './departureText';
import { toTripOptions } from './favouriteJourneys';
import { isArrivalKnown } from './legs';
import { isModeEnabled } from './tripOptions';

const DAYS_PER_WEEK = 7;
/** Within it, a trip has realtime data, can be started, and leaves from where the user is. */
const IMMINENCE_WINDOW_MS = 2 * HOUR_MS;
/** How long a departure time stays current, for a user who leaves late. */
const LATE_DEPARTURE_WINDOW_MS = HOUR_MS;
/** The planner searches up to 24 h, but an itinerary further from the scheduled time is another trip. */
const MAX_SCHEDULE_DEVIATION_MS = 2 * HOUR_MS;
/** Covers a building and the error of an indoor position. */
const PLACE_RADIUS_METERS = 150;

type Favourite = Schemas['Favourite'];

/** One day's instance of a favourite journey with a schedule. */
export interface CommuteOccurrence {
  journey: Schemas['JourneyFavourite'];
  schedule: Schemas['JourneySchedule'];
  timeMs: number;
}

export interface CommuteContext {
  favourites: Favourite[];
  position: Coordinate | null;
  stepFreeDefault: boolean;
  preferences: TripPreferences;
  nowMs: number;
}

export function isImminent(timeMs: number, nowMs: number): boolean {
  return timeMs - nowMs <= IMMINENCE_WINDOW_MS;
}

export function isAtEndpoint(
  position: Coordinate | null,
  endpoint: Endpoint,
): boolean {
  return (
    position !== null &&
    endpoint.kind === 'place' &&
    getDistanceMeters(position, endpoint) <= PLACE_RADIUS_METERS
  );
}

/** The current occurrences and those of the next seven days, soonest first. */
export function listOccurrences(
  favourites: Favourite[],
  nowMs: number,
): CommuteOccurrence[] {
  const days = listDays(nowMs);

  return favourites
    .filter(favourite => favourite.kind === 'journey')
    .flatMap(journey => {
      const { schedule } = journey;
      return schedule
        ? listScheduleTimes(schedule, days, nowMs).map(timeMs => ({
            journey,
            schedule,
            timeMs,
          }))
        : [];
    })
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Skips an imminent occurrence whose destination the user has reached. */
export function findNextOccurrence({
  favourites,
  position,
  nowMs,
}: CommuteContext): CommuteOccurrence | undefined {
  return listOccurrences(favourites, nowMs).find(
    ({ journey, timeMs }) =>
      !isImminent(timeMs, nowMs) ||
      !isAtEndpoint(position, journey.journeyQuery.destination),
  );
}

export function buildCommuteSearch(
  occurrence: CommuteOccurrence,
  context: CommuteContext,
): TripSearch {
  const { journey, schedule, timeMs } = occurrence;

  return {
    origin: getCommuteOrigin(occurrence, context),
    destination: journey.journeyQuery.destination,
    time:
      timeMs <= context.nowMs
        ? { kind: 'now' }
        : { kind: schedule.kind, dateTime: new Date(timeMs).toISOString() },
    options: getSearchOptions(journey, context),
  };
}

/** The search of the next occurrence of `journey`, or one for now if it has no schedule. */
export function buildJourneySearch(
  journey: Schemas['JourneyFavourite'],
  context: CommuteContext,
): TripSearch {
  const occurrence = listOccurrences([journey], context.nowMs).at(0);
  const { origin, destination } = journey.journeyQuery;

  return occurrence
    ? buildCommuteSearch(occurrence, context)
    : {
        origin,
        destination,
        time: { kind: 'now' },
        options: getSearchOptions(journey, context),
      };
}

/** For a trip that the app suggests by itself. Options without bus and train are left as the user chose them. */
export function excludeHiredCars(options: TripOptions): TripOptions {
  return isModeEnabled('bus', options) || isModeEnabled('train', options)
    ? {
        ...options,
        modeChoices: { ...options.modeChoices, taxi: false, carshare: false },
      }
    : options;
}

/** The best of `itineraries` that can still be taken, near the time of `occurrence` if one is given. */
export function selectNextItinerary(
  itineraries: Itinerary[],
  now: Date,
  occurrence?: CommuteOccurrence,
): Itinerary | undefined {
  return itineraries.find(
    itinerary =>
      isArrivalKnown(itinerary) &&
      !hasDeparted(itinerary, now) &&
      Date.parse(itinerary.arriveAt) > now.getTime() &&
      (!occurrence || isNearScheduledTime(itinerary, occurrence)),
  );
}

function getSearchOptions(
  { journeyQuery }: Schemas['JourneyFavourite'],
  { stepFreeDefault, preferences }: CommuteContext,
): TripOptions {
  return { ...toTripOptions(journeyQuery, stepFreeDefault), preferences };
}

function isNearScheduledTime(
  { departAt, arriveAt }: Itinerary,
  { schedule, timeMs }: CommuteOccurrence,
): boolean {
  const itineraryTimeMs = Date.parse(
    schedule.kind === 'arriveBy' ? arriveAt : departAt,
  );

  return Math.abs(itineraryTimeMs - timeMs) <= MAX_SCHEDULE_DEVIATION_MS;
}

/** The start of each calendar day in the region's time zone that can have a current occurrence, up to a week from today. */
function listDays(nowMs: number): Moment[] {
  const day = moment(nowMs - LATE_DEPARTURE_WINDOW_MS).startOf('day');
  const lastDay = moment(nowMs).add(DAYS_PER_WEEK, 'days');
  const days: Moment[] = [];

  while (day.isSameOrBefore(lastDay)) {
    days.push(day.clone());
    day.add(1, 'day');
  }
  return days;
}

/** Sets the clock time on each of `days`, so that it holds across a daylight saving change. */
function listScheduleTimes(
  { weekdays, kind, time }: Schemas['JourneySchedule'],
  days: Moment[],
  nowMs: number,
): number[] {
  const [hour, minute] = time.split(':').map(Number);
  const minTimeMs =
    kind === 'departAt' ? nowMs - LATE_DEPARTURE_WINDOW_MS : nowMs;

  return days
    .filter(day => weekdays.includes(day.isoWeekday()))
    .map(day => day.clone().hour(hour).minute(minute).valueOf())
    .filter(timeMs => timeMs > minTimeMs);
}

/** The present position says little about tomorrow's, so Home replaces it, or Work on the way home. */
function getCommuteOrigin(
  { journey, timeMs }: CommuteOccurrence,
  { favourites, position, nowMs }: CommuteContext,
): Endpoint {
  const { origin, destination } = journey.journeyQuery;

  if (origin.kind === 'place' || (position && isImminent(timeMs, nowMs))) {
    return origin;
  }

  const places = favourites.filter(favourite => favourite.kind === 'place');
  const home = places.find(({ icon }) => icon === 'home');
  const usualPlace =
    home && isAtEndpoint(home, destination)
      ? places.find(({ icon }) => icon === 'work')
      : home;

  return usualPlace
    ? toEndpoint({ ...usualPlace, name: usualPlace.label })
    : origin;
}
