import { groupBy } from '../../../collections.js';
import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { Departure, Line } from '../../../modules/stops/schemas.js';
import type { TransitData } from '../realtime/types.js';
import { listRuns, type Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import {
  type BoardingCall,
  createDepartureTime,
  getDisplayedDeparture,
  listBoardingCalls,
  toHeadwayMinutes,
} from './stopCalls.js';

/** A busy stop fills its list from the first of these, without reading the rest of the day. */
const LOOKAHEAD_STEPS_SECONDS = [900, 3600, 4 * 3600, SECONDS_PER_DAY];
const NEARBY_COUNT_PER_DESTINATION = 2;
const MAX_NEARBY_COUNT = 12;

interface UpcomingCall {
  call: BoardingCall;
  run: Run;
  timeSeconds: number;
}

function getDestinationKey({ pattern, headsign }: BoardingCall): string {
  return `${pattern.routeIndex} ${headsign}`;
}

/** A headway line is one entry, for its current or next period. */
function dropLaterHeadwayPeriods(
  upcomingCalls: UpcomingCall[],
): UpcomingCall[] {
  const headwayCalls = upcomingCalls.filter(({ run }) => run.trip.headway);
  const callsByDestination = groupBy(headwayCalls, ({ call }) =>
    getDestinationKey(call),
  );
  const laterCalls = new Set(
    [...callsByDestination.values()].flatMap(calls => calls.slice(1)),
  );

  return upcomingCalls.filter(upcoming => !laterCalls.has(upcoming));
}

function listUpcomingCalls(
  data: TransitData,
  calls: BoardingCall[],
  fromSeconds: number,
  toSeconds: number,
): UpcomingCall[] {
  const upcomingCalls: UpcomingCall[] = [];

  for (const call of calls) {
    for (const run of listRuns(
      data,
      call.patternIndex,
      fromSeconds,
      toSeconds,
    )) {
      const firstSeconds = getDisplayedDeparture(run, call.position);
      const lastSeconds = run.trip.headway
        ? firstSeconds + run.trip.headway.periodSeconds - 1
        : firstSeconds;

      if (
        run.status !== 'deleted' &&
        lastSeconds >= fromSeconds &&
        firstSeconds <= toSeconds
      ) {
        upcomingCalls.push({
          call,
          run,
          timeSeconds: Math.max(firstSeconds, fromSeconds),
        });
      }
    }
  }

  return dropLaterHeadwayPeriods(upcomingCalls.sort(compareTimes));
}

function compareTimes(first: UpcomingCall, second: UpcomingCall): number {
  return first.timeSeconds - second.timeSeconds;
}

function findNextCalls(
  data: TransitData,
  calls: BoardingCall[],
  fromSeconds: number,
  limit: number,
): UpcomingCall[] {
  let upcomingCalls: UpcomingCall[] = [];

  for (const lookaheadSeconds of LOOKAHEAD_STEPS_SECONDS) {
    upcomingCalls = listUpcomingCalls(
      data,
      calls,
      fromSeconds,
      fromSeconds + lookaheadSeconds,
    );
    if (upcomingCalls.length >= limit) {
      break;
    }
  }

  return upcomingCalls.slice(0, limit);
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
  const calls = findNextCalls(
    data,
    listBoardingCalls(data, groupIndex),
    fromSeconds,
    limit,
  );
  return calls.map(call => createDeparture(data.timetable, call));
}

/** The next two departures of each line and headsign, the soonest first. */
export function listNearbyDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
): Departure[] {
  const callsByDestination = groupBy(
    listBoardingCalls(data, groupIndex),
    getDestinationKey,
  );

  return [...callsByDestination.values()]
    .flatMap(calls =>
      findNextCalls(data, calls, fromSeconds, NEARBY_COUNT_PER_DESTINATION),
    )
    .sort(compareTimes)
    .slice(0, MAX_NEARBY_COUNT)
    .map(call => createDeparture(data.timetable, call));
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
