import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { Departure, Line } from '../../../modules/stops/schemas.js';
import type { TransitData } from '../realtime/types.js';
import type { Timetable } from '../timetable/types.js';
import { CallDeparture } from './callDeparture.js';
import { listUpcomingCalls, type UpcomingCall } from './upcomingCalls.js';

const NEARBY_COUNT_PER_DESTINATION = 2;
const MAX_NEARBY_COUNT = 12;

function findNextCalls(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
  limitPerDestination: number,
): UpcomingCall[] {
  const upcomingCalls = listUpcomingCalls(data, groupIndex, {
    fromSeconds,
    toSeconds: fromSeconds + SECONDS_PER_DAY,
    limit,
    limitPerDestination,
  });
  const nextCalls: UpcomingCall[] = [];
  const countByDestination = new Map<string, number>();
  // A headway line is one entry, for its current or next period.
  const headwayDestinations = new Set<string>();

  for (const upcoming of upcomingCalls) {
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
      break;
    }
    countByDestination.set(destinationKey, count + 1);
    if (headway) {
      headwayDestinations.add(destinationKey);
    }
  }

  return nextCalls;
}

function createDeparture(
  { stops }: Timetable,
  { call, run }: UpcomingCall,
): Departure {
  return new CallDeparture(
    call,
    run,
    stops[run.stops[call.position].stopIndex],
  );
}

/** The next departures of a stop group within 24 h, cancelled ones included. */
export function listDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
): Departure[] {
  return findNextCalls(data, groupIndex, fromSeconds, limit, limit).map(
    upcoming => createDeparture(data.timetable, upcoming),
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
  ).map(upcoming => createDeparture(data.timetable, upcoming));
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
