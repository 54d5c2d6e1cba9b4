import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { Departure, Line } from '../../../model/transit.js';
import type { TransitData } from '../realtime/types.js';
import type { Timetable } from '../timetable/types.js';
import { createDeparture } from './callDeparture.js';
import { listUpcomingCalls } from './upcomingCalls.js';

const NEARBY_COUNT_PER_DESTINATION = 2;
const MAX_NEARBY_COUNT = 12;

function listNextDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
  limitPerDestination: number,
): Departure[] {
  const upcomingCalls = listUpcomingCalls(data, groupIndex, {
    fromSeconds,
    toSeconds: fromSeconds + SECONDS_PER_DAY,
    limit,
    limitPerDestination,
  });
  const departures: Departure[] = [];
  const countByDestination = new Map<string, number>();
  // A headway line is one entry, for its current or next period.
  const headwayDestinations = new Set<string>();

  for (const { call, run } of upcomingCalls) {
    const { destinationKey } = call;
    const { headway } = run.trip;
    const count = countByDestination.get(destinationKey) ?? 0;
    if (
      count === limitPerDestination ||
      (headway && headwayDestinations.has(destinationKey))
    ) {
      continue;
    }

    departures.push(createDeparture(data.timetable, call, run));
    if (departures.length === limit) {
      break;
    }
    countByDestination.set(destinationKey, count + 1);
    if (headway) {
      headwayDestinations.add(destinationKey);
    }
  }

  return departures;
}

/** The next departures of a stop group within 24 h, cancelled ones included. */
export function listDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  limit: number,
): Departure[] {
  return listNextDepartures(data, groupIndex, fromSeconds, limit, limit);
}

/** The next two departures of each line and headsign, the soonest first. */
export function listNearbyDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
): Departure[] {
  return listNextDepartures(
    data,
    groupIndex,
    fromSeconds,
    MAX_NEARBY_COUNT,
    NEARBY_COUNT_PER_DESTINATION,
  );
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
