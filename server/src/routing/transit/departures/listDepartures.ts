import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { Departure, Line } from '../../../modules/stops/schemas.js';
import type { TransitData } from '../realtime/types.js';
import { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import { visitDepartures } from './departureIndex.js';
import {
  type BoardingCall,
  createDepartureTime,
  getDisplayedDeparture,
  toHeadwayMinutes,
} from './stopCalls.js';

/** A busy stop fills its list from the first of these, without reading the rest of the day. */
const LOOKAHEAD_STEPS_SECONDS = [
  600,
  1800,
  2 * 3600,
  6 * 3600,
  SECONDS_PER_DAY,
];
const NEARBY_COUNT_PER_DESTINATION = 2;
const MAX_NEARBY_COUNT = 12;

interface UpcomingCall {
  call: BoardingCall;
  run: Run;
  timeSeconds: number;
}

/** Sorted, for [fromSeconds, toSeconds). A headway period that has begun counts from fromSeconds. */
function listUpcomingCalls(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  toSeconds: number,
  isCallNeeded: (call: BoardingCall) => boolean,
): UpcomingCall[] {
  const upcomingCalls: UpcomingCall[] = [];

  function addIfInRange(call: BoardingCall, run: Run): void {
    const firstSeconds = getDisplayedDeparture(run, call.position);
    const lastSeconds = run.trip.headway
      ? firstSeconds + run.trip.headway.periodSeconds - 1
      : firstSeconds;

    if (
      run.status !== 'deleted' &&
      lastSeconds >= fromSeconds &&
      firstSeconds < toSeconds
    ) {
      upcomingCalls.push({
        call,
        run,
        timeSeconds: Math.max(firstSeconds, fromSeconds),
      });
    }
  }

  visitDepartures(
    data,
    groupIndex,
    fromSeconds,
    toSeconds,
    (call, tripIndex, serviceDay) => {
      if (isCallNeeded(call)) {
        addIfInRange(call, new Run(data, tripIndex, serviceDay));
      }
    },
  );

  return upcomingCalls.sort(
    (first, second) => first.timeSeconds - second.timeSeconds,
  );
}

function findNextCalls(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
  limitPerDestination: number,
): UpcomingCall[] {
  const nextCalls: UpcomingCall[] = [];
  const countByDestination = new Map<string, number>();
  // A headway line is one entry, for its current or next period.
  const headwayDestinations = new Set<string>();
  let stepStartSeconds = fromSeconds;

  const isCallNeeded = (call: BoardingCall): boolean =>
    countByDestination.get(call.destinationKey) !== limitPerDestination;

  for (const lookaheadSeconds of LOOKAHEAD_STEPS_SECONDS) {
    for (const upcoming of listUpcomingCalls(
      data,
      groupIndex,
      stepStartSeconds,
      fromSeconds + lookaheadSeconds,
      isCallNeeded,
    )) {
      const { destinationKey } = upcoming.call;
      const { headway } = upcoming.run.trip;
      const count = countByDestination.get(destinationKey) ?? 0;
      if (
        count === limitPerDestination ||
        (headway && headwayDestinations.has(destinationKey))
      ) {
        continue;
      }

      nextCalls.push(upcoming);
      if (nextCalls.length === limit) {
        return nextCalls;
      }
      countByDestination.set(destinationKey, count + 1);
      if (headway) {
        headwayDestinations.add(destinationKey);
      }
    }
    stepStartSeconds = fromSeconds + lookaheadSeconds;
  }

  return nextCalls;
}

function createDeparture(
  timetable: Timetable,
  { call: { pattern, position }, run }: UpcomingCall,
): Departure {
  const stop = timetable.stops[pattern.stops[position].stopIndex];
  const { headway } = run.trip;

  return Object.assign(createDepartureTime(run, position), {
    stopId: stop.id,
    lineId: timetable.routes[pattern.routeIndex].line.id,
    platformCode: stop.platformCode,
    headwayMin: headway && toHeadwayMinutes(headway.seconds),
  });
}

/** The next departures of a stop group within 24 h, cancelled ones included. */
export function listDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
): Departure[] {
  return findNextCalls(data, groupIndex, fromSeconds, limit, limit).map(call =>
    createDeparture(data.timetable, call),
  );
}

/** The next two departures of each line and headsign, the soonest first. */
export function listNearbyDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
): Departure[] {
  return findNextCalls(
    data,
    groupIndex,
    fromSeconds,
    MAX_NEARBY_COUNT,
    NEARBY_COUNT_PER_DESTINATION,
  ).map(call => createDeparture(data.timetable, call));
}

/** In display order. */
export function listGroupLines(
  timetable: Timetable,
  groupIndex: number,
): Line[] {
  return timetable.stopGroups[groupIndex].routeIndexes.map(
    routeIndex => timetable.routes[routeIndex].line,
  );
}
