import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { Departure, Line } from '../../../model/transit.js';
import type { TransitData } from '../realtime/types.js';
import type { Timetable } from '../timetable/types.js';
import { createDeparture } from './callDeparture.js';
import { type CallQuery, listUpcomingCalls } from './upcomingCalls.js';

const NEARBY_COUNT_PER_DESTINATION = 2;
const NEARBY_COUNT = 12;
/** Every line and headsign that leaves within this time is listed, even past NEARBY_COUNT. */
const NEARBY_COMPLETE_SECONDS = 2 * 3600;

function listNextDepartures(
  data: TransitData,
  groupIndex: number,
  query: CallQuery,
): Departure[] {
  const { limit, limitPerDestination } = query;
  const upcomingCalls = listUpcomingCalls(data, groupIndex, query);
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
  lineId?: string,
): Departure[] {
  return listNextDepartures(data, groupIndex, {
    fromSeconds,
    toSeconds: fromSeconds + SECONDS_PER_DAY,
    limit,
    limitPerDestination: limit,
    lineId,
  });
}

/** The soonest departures, two a line and headsign, then the next of each that they leave out. Sorted by time. */
export function listNearbyDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
): Departure[] {
  const soonestDepartures = listNextDepartures(data, groupIndex, {
    fromSeconds,
    toSeconds: fromSeconds + SECONDS_PER_DAY,
    limit: NEARBY_COUNT,
    limitPerDestination: NEARBY_COUNT_PER_DESTINATION,
  });
  if (soonestDepartures.length < NEARBY_COUNT) {
    return soonestDepartures;
  }

  const omittedDepartures = listNextDepartures(data, groupIndex, {
    fromSeconds,
    toSeconds: fromSeconds + NEARBY_COMPLETE_SECONDS,
    limit: Infinity,
    limitPerDestination: 1,
  }).filter(
    ({ lineId, headsign }) =>
      !soonestDepartures.some(
        listed => listed.lineId === lineId && listed.headsign === headsign,
      ),
  );
  return [...soonestDepartures, ...omittedDepartures];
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
