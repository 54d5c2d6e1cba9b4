import {
  createDatedService,
  getServiceDayStart,
  SECONDS_PER_DAY,
} from '../../../feeds/gtfs/serviceDay.js';
import type {
  StopTimeUpdate,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../timetable/ids.js';
import type {
  PatternDefinition,
  TripDefinition,
} from '../timetable/scheduleBuilder.js';
import type { Timetable, TimetableFeed } from '../timetable/types.js';

interface AddedCall {
  stopIndex: number;
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface AddedTrip {
  serviceDay: number;
  pattern: PatternDefinition;
  trip: Omit<TripDefinition, 'patternIndex'>;
}

/** Empty if a stop is unknown, or has no time within a day of `nowSeconds`. */
function parseCalls(
  timetable: Timetable,
  feedId: string,
  updates: StopTimeUpdate[],
  nowSeconds: number,
): AddedCall[] {
  const calls: AddedCall[] = [];

  for (const { stopId, arrival, departure } of updates.filter(
    update => update.relationship === 'scheduled',
  )) {
    const stopIndex = timetable.stopIndexById.get(toScopedId(feedId, stopId));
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

/** Null unless the update has a trip id, a known route, and times at two or more known stops. */
export function defineAddedTrip(
  timetable: Timetable,
  feed: TimetableFeed,
  update: TripUpdate,
  nowSeconds: number,
): AddedTrip | null {
  const routeIndex = timetable.routeIndexById.get(
    toScopedId(feed.id, update.routeId),
  );
  const calls = parseCalls(
    timetable,
    feed.id,
    update.stopTimeUpdates,
    nowSeconds,
  );
  if (update.tripId === '' || routeIndex === undefined || calls.length < 2) {
    return null;
  }

  const lastPosition = calls.length - 1;
  const lastStop = timetable.stops[calls[lastPosition].stopIndex];
  const stops = calls.map(({ stopIndex }, position) => ({
    stopIndex,
    nodeIndex: stopIndex,
    stopSequence: position,
    headsign: timetable.stopGroups[lastStop.groupIndex].name,
    canBoard: position < lastPosition,
    canAlight: position > 0,
    isOnDemand: timetable.routes[routeIndex].line.mode === 'ondemand',
    bookingRuleId: null,
    hopIndex: null,
  }));
  const serviceDay =
    update.serviceDay ??
    findServiceDay(calls[0].departureSeconds, feed.timeZone);

  return {
    serviceDay,
    pattern: {
      routeIndex,
      directionId: update.directionId,
      wheelchairAccessible: 'unknown',
      stops,
    },
    trip: {
      id: toScopedId(feed.id, update.tripId),
      startSeconds:
        calls[0].departureSeconds -
        getServiceDayStart(serviceDay, feed.timeZone),
      headway: null,
      service: createDatedService([serviceDay]),
      times: calls,
    },
  };
}
