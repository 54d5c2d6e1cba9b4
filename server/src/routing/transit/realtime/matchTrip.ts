import { listLineIds } from '../../../feeds/gtfs/routeTypes.js';
import { sortBy } from '../../../utils/aggregates.js';
import { groupBy } from '../../../utils/collections.js';
import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type {
  TripReference,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { listEquivalentTrips } from '../timetable/duplicateTrips.js';
import { toFrequencyTripId, toScopedId } from '../../../model/ids.js';
import { hasTripHash } from '../timetable/outsideTrips.js';
import { Run } from '../timetable/run.js';
import type { TransitData } from './types.js';

type MatchInput = TripReference & Pick<TripUpdate, 'stopTimeUpdates'>;

/** 0 while the run is scheduled to be under way. */
function getSecondsFromRun(run: Run, instantSeconds: number): number {
  const lastArrivalSeconds = run.getScheduledArrival(
    run.pattern.stops.length - 1,
  );
  return Math.max(
    0,
    run.getScheduledDeparture(0) - instantSeconds,
    instantSeconds - lastArrivalSeconds,
  );
}

function findFirstPredictedTime({
  stopTimeUpdates,
}: MatchInput): number | null {
  for (const { arrival, departure } of stopTimeUpdates) {
    const timeSeconds = departure.timeSeconds ?? arrival.timeSeconds;
    if (timeSeconds !== null) {
      return timeSeconds;
    }
  }
  return null;
}

/** Returns a function that finds the scheduled run that an update of the feed `feedId` is about. */
export function createTripMatcher(
  data: TransitData,
  feedId: string,
  nowSeconds: number,
): (update: MatchInput) => Run | null {
  const { patterns, routes, trips, outsideTripHashes } = data.timetable;
  const patternsByLineId = groupBy(
    patterns,
    pattern => routes[pattern.routeIndex].line.id,
  );

  function listTripIndexes({
    tripId,
    routeId,
    directionId,
    startSeconds,
  }: TripReference): number[] {
    const id = toScopedId(feedId, tripId);
    const tripIndexes = [id, toFrequencyTripId(id, startSeconds ?? -1)].flatMap(
      candidateId => listEquivalentTrips(data.timetable, candidateId),
    );
    if (tripIndexes.length > 0) {
      return tripIndexes;
    }
    if (hasTripHash(outsideTripHashes, id)) {
      return [];
    }

    return listLineIds(toScopedId(feedId, routeId))
      .flatMap(lineId => patternsByLineId.get(lineId) ?? [])
      .filter(
        pattern => directionId === null || pattern.directionId === directionId,
      )
      .flatMap(pattern =>
        pattern.tripIndexes.filter(
          index => trips[index].startSeconds === startSeconds,
        ),
      );
  }

  return update => {
    const today = Math.floor(nowSeconds / SECONDS_PER_DAY);
    const serviceDays =
      update.serviceDay === null
        ? [today - 2, today - 1, today, today + 1]
        : [update.serviceDay];

    const runs = listTripIndexes(update)
      .flatMap(tripIndex =>
        serviceDays.map(serviceDay => new Run(data, tripIndex, serviceDay)),
      )
      .filter(run => run.isInService() && run.trip.headway === null);
    if (runs.length <= 1) {
      return runs.at(0) ?? null;
    }

    const referenceSeconds = findFirstPredictedTime(update) ?? nowSeconds;
    const [nearestRun, nextRun] = sortBy(runs, run =>
      getSecondsFromRun(run, referenceSeconds),
    );

    // Two trips of one day can share a route, direction and start time.
    const isAmbiguous = nextRun.serviceDay === nearestRun.serviceDay;
    return isAmbiguous ? null : nearestRun;
  };
}
