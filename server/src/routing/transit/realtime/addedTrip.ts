import {
  createDatedService,
  getServiceDayStart,
  SECONDS_PER_DAY,
} from '../../../model/serviceDay.js';
import type {
  StopTimeUpdate,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { Run } from '../timetable/run.js';
import type {
  PatternDefinition,
  TripDefinition,
} from '../timetable/scheduleBuilder.js';
import type {
  PatternStop,
  Timetable,
  TimetableFeed,
} from '../timetable/types.js';
import { isSameStation } from './platformChanges.js';

interface AddedCall {
  stopIndex: number;
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface AddedTrip {
  serviceDay: number;
  pattern: PatternDefinition;
  /** Its times are epoch seconds. */
  trip: Omit<TripDefinition, 'patternIndex'>;
  /** Set unless the trip replaces or copies a scheduled one. All its times are then predictions. */
  isNew?: true;
}

/** One for each position of the trip that `update` lists in full. */
export function listServedUpdates(update: TripUpdate): StopTimeUpdate[] {
  return update.stopTimeUpdates.filter(
    ({ relationship }) => relationship === 'scheduled',
  );
}

/** Empty if a stop is unknown, or has no time within a day of `nowSeconds`. */
function parseCalls(
  timetable: Timetable,
  feedId: string,
  update: TripUpdate,
  nowSeconds: number,
): AddedCall[] {
  const calls: AddedCall[] = [];

  for (const {
    stopId,
    assignedStopId,
    arrival,
    departure,
  } of listServedUpdates(update)) {
    const stopIndex = timetable.stopIndexById.get(
      toScopedId(feedId, stopId || assignedStopId),
    );
    const timeSeconds = arrival.timeSeconds ?? departure.timeSeconds;
    if (stopIndex === undefined || timeSeconds === null) {
      return [];
    }

    const arrivalSeconds = Math.max(
      timeSeconds,
      calls.at(-1)?.departureSeconds ?? 0,
    );
    calls.push({
      stopIndex,
      arrivalSeconds,
      departureSeconds: Math.max(arrivalSeconds, departure.timeSeconds ?? 0),
    });
  }

  return calls.every(
    call => Math.abs(call.departureSeconds - nowSeconds) <= SECONDS_PER_DAY,
  )
    ? calls
    : [];
}

/** The last service day that starts at or before `instantSeconds`. */
function findServiceDay(instantSeconds: number, timeZone: string): number {
  let serviceDay = Math.floor(instantSeconds / SECONDS_PER_DAY) + 1;
  while (getServiceDayStart(serviceDay, timeZone) > instantSeconds) {
    serviceDay -= 1;
  }
  return serviceDay;
}

/** A call at a station of `original` keeps its scheduled platform, rules and path. */
function listPatternStops(
  { stops, stopGroups, routes }: Timetable,
  calls: AddedCall[],
  original: PatternDefinition,
): PatternStop[] {
  const lastPosition = calls.length - 1;
  const headsign =
    stopGroups[stops[calls[lastPosition].stopIndex].groupIndex].name;
  const originalStops = calls.map(
    ({ stopIndex }) =>
      original.stops.find(stop => stop.stopIndex === stopIndex) ??
      original.stops.find(stop =>
        isSameStation(stops[stop.stopIndex], stops[stopIndex]),
      ),
  );

  return calls.map(({ stopIndex }, position) => {
    const stop = originalStops[position] ?? {
      stopIndex,
      nodeIndex: stopIndex,
      canBoard: true,
      canAlight: true,
      isOnDemand: routes[original.routeIndex].line.mode === 'ondemand',
      bookingRuleId: null,
      hopIndex: null,
    };
    const originalPosition = original.stops.findIndex(other => other === stop);
    const hasSameHop =
      original.stops.at(originalPosition + 1) ===
      originalStops.at(position + 1);

    return {
      ...stop,
      stopSequence: position,
      headsign,
      canBoard:
        position < lastPosition &&
        (stop.canBoard || stop === original.stops.at(-1)),
      canAlight: position > 0 && (stop.canAlight || originalPosition === 0),
      hopIndex: hasSameHop ? stop.hopIndex : null,
    };
  });
}

function createAddedTrip(
  timetable: Timetable,
  id: string,
  serviceDay: number,
  original: PatternDefinition,
  calls: AddedCall[],
): AddedTrip {
  const { routeIndex, directionId, wheelchairAccessible } = original;
  const { timeZone } = timetable.feeds[timetable.routes[routeIndex].feedIndex];

  return {
    serviceDay,
    pattern: {
      routeIndex,
      directionId,
      wheelchairAccessible,
      stops: listPatternStops(timetable, calls, original),
    },
    trip: {
      id,
      startSeconds:
        calls[0].departureSeconds - getServiceDayStart(serviceDay, timeZone),
      headway: null,
      service: createDatedService([serviceDay]),
      times: calls,
    },
  };
}

/** Null unless the update has a trip id, a known route, and times at two or more known stops. */
export function defineNewTrip(
  timetable: Timetable,
  feed: TimetableFeed,
  update: TripUpdate,
  nowSeconds: number,
): AddedTrip | null {
  const { tripId, routeId, directionId } = update;
  const routeIndex = timetable.routeIndexById.get(toScopedId(feed.id, routeId));
  const calls = parseCalls(timetable, feed.id, update, nowSeconds);
  if (tripId === '' || routeIndex === undefined || calls.length < 2) {
    return null;
  }

  return createAddedTrip(
    timetable,
    toScopedId(feed.id, tripId),
    update.serviceDay ??
      findServiceDay(calls[0].departureSeconds, feed.timeZone),
    { routeIndex, directionId, wheelchairAccessible: 'unknown', stops: [] },
    calls,
  );
}

/** The trip that runs in place of `run`, under its id. Null unless the update has times at two or more known stops. */
export function defineReplacementTrip(
  timetable: Timetable,
  { trip, serviceDay, pattern }: Run,
  update: TripUpdate,
  nowSeconds: number,
): AddedTrip | null {
  const feed = timetable.feeds[timetable.routes[pattern.routeIndex].feedIndex];
  const calls = parseCalls(timetable, feed.id, update, nowSeconds);

  return calls.length < 2
    ? null
    : createAddedTrip(timetable, trip.id, serviceDay, pattern, calls);
}
