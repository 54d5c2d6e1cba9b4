import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type {
  VehiclePosition,
  VehiclePositionFeed,
} from '../../../feeds/gtfs-realtime/vehiclePositions.js';
import { getOrCreate, groupBy } from '../../../utils/collections.js';
import { createTripMatcher } from '../realtime/matchTrip.js';
import type { TransitData } from '../realtime/types.js';
import { removeFrequencySuffix, toScopedId } from '../../../model/ids.js';
import { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';

export interface MatchedPosition {
  run: Run;
  fix: VehiclePosition;
}

const headwayTripsByTimetable = new WeakMap<Timetable, Map<string, number[]>>();

/** The indexes of the headway periods that frequencies.txt gives to the trip `tripId`. */
function listHeadwayTrips(timetable: Timetable, tripId: string): number[] {
  const { trips } = timetable;
  const indexesById = getOrCreate(headwayTripsByTimetable, timetable, () =>
    groupBy(
      [...trips.keys()].filter(index => trips[index].headway),
      index => removeFrequencySuffix(trips[index].id),
    ),
  );
  return indexesById.get(tripId) ?? [];
}

function listRecentRuns(
  data: TransitData,
  tripIndexes: number[],
  nowSeconds: number,
): Run[] {
  const today = Math.floor(nowSeconds / SECONDS_PER_DAY);
  return tripIndexes
    .flatMap(tripIndex =>
      [today - 1, today, today + 1].map(day => new Run(data, tripIndex, day)),
    )
    .filter(run => run.isInService());
}

function findAddedRun(
  data: TransitData,
  tripId: string,
  nowSeconds: number,
): Run | undefined {
  const addedIndex = data.overlay.added.tripIndexById.get(tripId);
  const tripIndexes =
    addedIndex === undefined ? [] : [data.timetable.trips.length + addedIndex];
  return listRecentRuns(data, tripIndexes, nowSeconds).at(0);
}

function findHeadwayRun(
  data: TransitData,
  tripId: string,
  nowSeconds: number,
): Run | undefined {
  const tripIndexes = listHeadwayTrips(data.timetable, tripId);
  return listRecentRuns(data, tripIndexes, nowSeconds).find(
    run =>
      run.getDeparture(0) <= nowSeconds &&
      nowSeconds <= run.getLatestDeparture(run.stops.length - 1),
  );
}

/** The positions of one feed by route index, without those of unknown or cancelled trips. */
export function matchPositions(
  data: TransitData,
  feedId: string,
  { positions, timestampSeconds }: VehiclePositionFeed,
): Map<number, MatchedPosition[]> {
  const findScheduledRun = createTripMatcher(data, feedId, timestampSeconds);

  const matches = positions.flatMap(fix => {
    const tripId = toScopedId(feedId, fix.trip.tripId);
    const run =
      findAddedRun(data, tripId, timestampSeconds) ??
      findScheduledRun({ ...fix.trip, stopTimeUpdates: [] }) ??
      findHeadwayRun(data, tripId, timestampSeconds);
    return run?.status === 'running' ? { run, fix } : [];
  });
  return groupBy(matches, ({ run }) => run.pattern.routeIndex);
}
